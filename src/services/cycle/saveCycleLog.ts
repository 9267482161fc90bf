import {
  deleteCycleLog,
  upsertCycleLogs,
} from '../../database/cycleLogRepository';
import type { SqlExecutor } from '../../database/types';
import type { CycleLog } from '../../domain/cycle/types';
import type { IsoDate } from '../../domain/dates';
import { getToday, type ServiceContext } from '../context';
import { updateDailyInsights } from '../insights/updateDailyInsights';
import { updatePeriods } from './updatePeriods';

/** Replaces the log of `log.date`. Rejects a future date. */
export async function saveCycleLog(
  context: ServiceContext,
  log: CycleLog,
): Promise<void> {
  const today = getToday(context);
  if (log.date > today) {
    throw new RangeError('log.date is later than today');
  }
  await changeLog(context, log.date, sql => upsertCycleLogs(sql, [log]));
}

export function removeCycleLog(
  context: ServiceContext,
  date: IsoDate,
): Promise<void> {
  return changeLog(context, date, sql => deleteCycleLog(sql, date));
}

async function changeLog(
  context: ServiceContext,
  date: IsoDate,
  writeLog: (sql: SqlExecutor) => Promise<void>,
): Promise<void> {
  await context.database.write(async sql => {
    await writeLog(sql);
    await updatePeriods(sql, date);
  });
  context.events.emit('change', ['cycle']);
  // The log is stored, so a failure here is not a failed save; the scores stay marked as stale.
  await updateDailyInsights(context).catch(error =>
    context.events.emit('error', error),
  );
}
