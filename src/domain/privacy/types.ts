import type { IsoDate } from '../dates';

export type StoredKind =
  | 'bandDays'
  | 'manualReadings'
  | 'cycleDays'
  | 'completedTasks'
  | 'alerts'
  | 'questions';

/** How much of each kind the database holds. */
export interface DataSummary extends Record<StoredKind, number> {
  byteCount: number;
  firstBandDate: IsoDate | null;
}
