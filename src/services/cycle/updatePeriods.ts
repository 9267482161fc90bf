import { listFlowLogs } from '../../database/cycleLogRepository';
import {
  findLatestPeriod,
  replacePeriods,
} from '../../database/periodRepository';
import type { SqlExecutor } from '../../database/types';
import { derivePeriods } from '../../domain/cycle/periods';
import { addDays, type IsoDate } from '../../domain/dates';
import { markInsightsStale } from '../insights/markInsightsStale';

/** Call it in the transaction that changes logs, with the earliest changed date. */
export async function updatePeriods(
  sql: SqlExecutor,
  changedDate: IsoDate,
): Promise<void> {
  const previousPeriod = await findLatestPeriod(sql, addDays(changedDate, -1));
  const firstDate = previousPeriod?.startDate ?? changedDate;
  await replacePeriods(
    sql,
    firstDate,
    derivePeriods(await listFlowLogs(sql, firstDate)),
  );
  await markInsightsStale(sql, changedDate);
}
