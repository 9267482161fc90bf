import { findLatestPeriod } from '../../database/periodRepository';
import type { SqlExecutor } from '../../database/types';
import { analyzeCycles } from '../../domain/cycle/analyzeCycles';
import { MAX_ANALYZED_DAYS } from '../../domain/cycle/ovulation/selectNights';
import { listPhaseDays } from '../../domain/cycle/phases';
import type { CycleHistory, PhaseDay } from '../../domain/cycle/types';
import { addDays, countDaysBetween, type IsoDate } from '../../domain/dates';
import { loadCycleHistory } from './loadCycleHistory';

/** Returns the days from `firstDate` to `today` that have a phase, oldest first. */
export async function loadPhaseDays(
  sql: SqlExecutor,
  firstDate: IsoDate,
  today: IsoDate,
): Promise<PhaseDay[]> {
  return derivePhaseDays(
    await loadCycleHistory(sql, firstDate, today),
    firstDate,
    today,
  );
}

/** `history` comes from `loadCycleHistory` for the same dates. */
export function derivePhaseDays(
  history: CycleHistory,
  firstDate: IsoDate,
  today: IsoDate,
): PhaseDay[] {
  const cycles = analyzeCycles(history, firstDate, today);
  return listPhaseDays(history, cycles, firstDate, today);
}

/**
 * Returns the first date whose phase can differ after a change on
 * `changedDate`. A period logged on that date completes the cycle before it.
 */
export async function findEarliestAffectedDate(
  sql: SqlExecutor,
  changedDate: IsoDate,
): Promise<IsoDate> {
  const period = await findLatestPeriod(sql, addDays(changedDate, -1));
  return period &&
    countDaysBetween(period.startDate, changedDate) <= MAX_ANALYZED_DAYS
    ? period.startDate
    : changedDate;
}
