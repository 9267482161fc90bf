import { clamp } from '../../statistics';
import type { UsualLength } from '../types';

/** The temperature rule needs six nights before the rise. */
const FIRST_OVULATION_DAY = 6;
const CALENDAR_LUTEAL_DAYS = 14;

/** The luteal phase averages 13 days in a 28-day cycle and takes 0.3 of each further day. */
const REFERENCE_CYCLE_DAYS = 28;
const REFERENCE_LUTEAL_DAYS = 13;
const LUTEAL_DAYS_PER_CYCLE_DAY = 0.3;
const MIN_MEAN_LUTEAL_DAYS = 11;
const MAX_MEAN_LUTEAL_DAYS = 15;
const MIN_LUTEAL_DAYS = 3;

const COMPLETED_SCALE_DAYS = 1.8;
const MIN_ONGOING_SCALE_DAYS = 2.4;
/** "Longer or not sure" says little, so a tight curve would pull a late ovulation early. */
const UNKNOWN_LENGTH: UsualLength = { days: 40, spreadDays: 20, cycleCount: 0 };

/** The share of its weight that a day keeps when the period is overdue after it, as in a pregnancy. */
const OVERDUE_WEIGHT = 0.05;

export interface CycleTiming {
  /** The cycle days so far, or all of them when `isComplete`. */
  dayCount: number;
  /** True once the next period is logged. */
  isComplete: boolean;
  usualLength: UsualLength | null;
}

export interface Candidate {
  cycleDay: number;
  weight: number;
}

/** Returns cycle length minus 14, or null when no length is known. */
export function getCalendarOvulationDay({
  dayCount,
  isComplete,
  usualLength,
}: CycleTiming): number | null {
  const lengthDays = isComplete ? dayCount : usualLength?.days;
  return lengthDays === undefined
    ? null
    : Math.max(FIRST_OVULATION_DAY, lengthDays - CALENDAR_LUTEAL_DAYS);
}

/** Weighs each possible ovulation day by the calendar alone. The weights are not normalised. */
export function listCandidates({
  dayCount,
  isComplete,
  usualLength,
}: CycleTiming): Candidate[] {
  const { days, spreadDays } = usualLength ?? UNKNOWN_LENGTH;
  const centerDay = getMeanOvulationDay(isComplete ? dayCount : days);
  const scaleDays = isComplete
    ? COMPLETED_SCALE_DAYS
    : Math.max(MIN_ONGOING_SCALE_DAYS, 0.75 * spreadDays);
  const lastDay = isComplete
    ? dayCount - MIN_LUTEAL_DAYS
    : Math.max(dayCount, days);
  const candidates: Candidate[] = [];
  for (let cycleDay = FIRST_OVULATION_DAY; cycleDay <= lastDay; cycleDay++) {
    const density = getHeavyTailedDensity((cycleDay - centerDay) / scaleDays);
    candidates.push({
      cycleDay,
      weight: isComplete
        ? density
        : density * getNoPeriodWeight(dayCount - cycleDay),
    });
  }
  return candidates;
}

function getMeanOvulationDay(lengthDays: number): number {
  const lutealDays =
    REFERENCE_LUTEAL_DAYS +
    LUTEAL_DAYS_PER_CYCLE_DAY * (lengthDays - REFERENCE_CYCLE_DAYS);
  return (
    lengthDays - clamp(lutealDays, MIN_MEAN_LUTEAL_DAYS, MAX_MEAN_LUTEAL_DAYS)
  );
}

/** Student's t with 4 degrees of freedom, so that clear evidence can overrule the calendar. */
function getHeavyTailedDensity(deviation: number): number {
  return (1 + deviation ** 2 / 4) ** -2.5;
}

/** Approximates the chance that no period has come `lutealDays` after ovulation. */
function getNoPeriodWeight(lutealDays: number): number {
  return OVERDUE_WEIGHT + 1 / (1 + 2 ** (lutealDays - MAX_MEAN_LUTEAL_DAYS));
}
