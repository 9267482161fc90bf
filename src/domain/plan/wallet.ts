import { addDays, type IsoDate } from '../dates';

export const COINS_PER_TASK = 10;

export interface Wallet {
  coins: number;
  streakDays: number;
}

export interface DoneCount {
  date: IsoDate;
  doneCount: number;
}

/** The running totals at the end of a date that has a completed task. */
export interface TaskTotals {
  date: IsoDate;
  totalDoneCount: number;
  streakDays: number;
}

/** A streak stands until a whole day is missed. `totals` is the latest up to `date`. */
export function getStreakDays(
  totals: TaskTotals | null,
  date: IsoDate,
): number {
  return totals && totals.date >= addDays(date, -1) ? totals.streakDays : 0;
}

/** Continues `previous` over `doneCounts`, which are positive and ordered by date. */
export function accumulateTotals(
  previous: TaskTotals | null,
  doneCounts: readonly DoneCount[],
): TaskTotals[] {
  let latest = previous;
  return doneCounts.map(({ date, doneCount }) => {
    latest = {
      date,
      totalDoneCount: (latest?.totalDoneCount ?? 0) + doneCount,
      streakDays: getStreakDays(latest, date) + 1,
    };
    return latest;
  });
}
