import { lowerStaleDate } from '../../database/insightsRepository';
import type { SqlExecutor } from '../../database/types';
import type { IsoDate } from '../../domain/dates';

/**
 * Records that an input of `changedDate` changed. Call it in the transaction
 * that makes the change, so that an interrupted update is completed by the next.
 */
export function markInsightsStale(
  sql: SqlExecutor,
  changedDate: IsoDate,
): Promise<void> {
  return lowerStaleDate(sql, changedDate);
}
