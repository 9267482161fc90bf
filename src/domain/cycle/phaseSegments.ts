import { countDaysBetween } from '../dates';
import type { Cycle, CyclePhase } from './types';

interface PhaseSegment {
  /** Null for the days after a period when no ovulation is shown. */
  phase: CyclePhase | null;
  dayCount: number;
}

/** Divides the first `lengthDays` of `cycle` into its phases, in order. */
export function listPhaseSegments(
  { startDate, periodEndDate, ovulation }: Cycle,
  lengthDays: number,
): PhaseSegment[] {
  const ovulationDay =
    ovulation && countDaysBetween(startDate, ovulation.date) + 1;
  const lastDays: [CyclePhase | null, number][] = [
    ['menstruation', countDaysBetween(startDate, periodEndDate) + 1],
  ];
  if (ovulationDay === null) {
    lastDays.push([null, lengthDays]);
  } else {
    lastDays.push(
      ['follicular', ovulationDay - 1],
      ['ovulation', ovulationDay],
      ['luteal', lengthDays],
    );
  }

  const segments: PhaseSegment[] = [];
  let coveredDays = 0;
  for (const [phase, lastDay] of lastDays) {
    const dayCount = Math.min(lastDay, lengthDays) - coveredDays;
    if (dayCount > 0) {
      segments.push({ phase, dayCount });
      coveredDays += dayCount;
    }
  }
  return segments;
}
