import {
  deleteCycleLog,
  upsertCycleLogs,
} from '../../database/cycleLogRepository';
import type { SqlExecutor } from '../../database/types';
import type { CycleLog } from '../../domain/cycle/types';
import type { IsoDate } from '../../domain/dates';
import type { SafetyNotice } from '../../domain/safety/types';
import { getToday, type ServiceContext } from '../context';
import { updateDailyInsights } from '../insights/updateDailyInsights';
import { loadBleedingNotices } from './loadBleedingNotices';
import { updatePeriods } from './updatePeriods';

/** Replaces the log of `log.date`, and returns the notices that it raises. Rejects a future date. */
export async function saveCycleLog(
  context: ServiceContext,
  log: CycleLog,
): Promise<SafetyNotice[]> {
  const today = getToday(context);
  if (log.date > today) {
    throw new RangeError('log.date is later than today');
  }
  const notices = await changeLog(context, log.date, sql =>
    upsertCycleLogs(sql, [log]),
  );
  return notices.filter(
    ({ kind, date }) => date === log.date && kind !== 'absentPeriod',
  );
}

export async function removeCycleLog(
  context: ServiceContext,
  date: IsoDate,
): Promise<void> {
  await changeLog(context, date, sql => deleteCycleLog(sql, date));
}

/** Returns the notices that are active after the change. */
async function changeLog(
  context: ServiceContext,
  date: IsoDate,
  writeLog: (sql: SqlExecutor) => Promise<void>,
): Promise<SafetyNotice[]> {
  const notices = await context.database.write(async sql => {
    await writeLog(sql);
    await updatePeriods(sql, date);
    return loadBleedingNotices(sql, getToday(context));
  });
  // The log is stored, so a failure here is not a failed save; the scores stay marked as stale.
  await updateDailyInsights(context, ['cycle']).catch(error => {
    context.events.emit('error', error);
    context.events.emit('change', ['cycle']);
  });
  return notices;
}
