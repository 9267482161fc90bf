import {
  insertConfirmedLongCycle,
  listConfirmedLongCycles,
} from '../../database/periodRepository';
import {
  buildCycleOverview,
  type CycleOverview,
} from '../../domain/cycle/cycleOverview';
import type { IsoDate } from '../../domain/dates';
import type { SafetyNotice } from '../../domain/safety/types';
import { getToday, type ServiceContext } from '../context';
import { loadBleedingNotices } from './loadBleedingNotices';
import { loadCycleHistory } from './loadCycleHistory';

export interface CycleScreenData extends CycleOverview {
  notices: SafetyNotice[];
}

export function loadCycleOverview(
  context: ServiceContext,
): Promise<CycleScreenData> {
  const today = getToday(context);
  return context.database.read(async sql => ({
    ...buildCycleOverview(
      await loadCycleHistory(sql, today, today),
      await listConfirmedLongCycles(sql),
      today,
    ),
    notices: await loadBleedingNotices(sql, today),
  }));
}

/** Records that no period is missing from the cycle that began on `startDate`. */
export async function confirmLongCycle(
  context: ServiceContext,
  startDate: IsoDate,
): Promise<void> {
  await context.database.write(sql => insertConfirmedLongCycle(sql, startDate));
  context.events.emit('change', ['cycle']);
}
