import { NO_EPISODES } from '../../src/domain/alerts/episodes';
import type { ObservedDay } from '../../src/domain/baseline/types';
import type { CyclePhase, PhaseDay } from '../../src/domain/cycle/types';
import { addDays } from '../../src/domain/dates';
import { evaluateDays } from '../../src/domain/insights/evaluateDay';

export const FIRST_DATE = '2027-01-01';

/** Null is a date without data. */
export type DayValues = Partial<ObservedDay> | null;

/** Returns fully worn days without a cycle, one per date from FIRST_DATE on. */
export function buildObservedDays(values: readonly DayValues[]): ObservedDay[] {
  return values.flatMap((dayValues, index) =>
    dayValues
      ? {
          date: addDays(FIRST_DATE, index),
          wearMinutes: 1440,
          cycle: null,
          canOvulate: false,
          bandIndex: 0,
          ...dayValues,
        }
      : [],
  );
}

export function repeatDay(count: number, values: DayValues): DayValues[] {
  return Array<DayValues>(count).fill(values);
}

/** Returns the cycle fields of a day in a first cycle with confirmed ovulation. */
export function buildPhase(
  phase: CyclePhase,
  overrides: Partial<PhaseDay> = {},
) {
  const cycle: PhaseDay = {
    date: FIRST_DATE,
    phase,
    source: 'temp',
    cycleDay: 10,
    isLutealOverdue: false,
    hasCompletedCycle: false,
    ...overrides,
  };
  return { cycle, canOvulate: true };
}

export function evaluateValues(values: readonly DayValues[]) {
  return evaluateDays(buildObservedDays(values), FIRST_DATE, NO_EPISODES);
}
