import {
  computeBaseline,
  computeShiftedBaseline,
} from '../baseline/computeBaseline';
import type { Baseline, ObservedDay } from '../baseline/types';
import type { VitalKey } from '../vitals/types';

/** True when `day` may be luteal or not, whatever the calendar estimates. */
function isOvulationUncertain(day: ObservedDay): boolean {
  return day.canOvulate && day.cycle?.source !== 'temp';
}

/**
 * Returns the phase baseline or, while ovulation is unconfirmed, the
 * luteal-shifted one if a departure from that is harder to reach.
 */
export function computeGuardedBaseline(
  key: VitalKey,
  day: ObservedDay,
  baselineDays: readonly ObservedDay[],
): Baseline | null {
  const baseline = computeBaseline(key, day, baselineDays);
  if (!baseline || !isOvulationUncertain(day)) {
    return baseline;
  }
  const shifted = computeShiftedBaseline(key, baselineDays);
  const direction = key === 'hrv' ? -1 : 1;
  return shifted && direction * (shifted.mean - baseline.mean) > 0
    ? shifted
    : baseline;
}
