import {
  computeBaseline,
  computeShiftedBaseline,
  computeZScore,
} from '../baseline/computeBaseline';
import { computeSum } from '../statistics';
import { listMeasurements, type BaselineSelector, type Run } from './runs';

/**
 * Returns the luteal-shifted baseline for a day whose cycle has no confirmed
 * ovulation, since the calendar can be wrong; otherwise the phase baseline.
 */
export const computeGuardedBaseline: BaselineSelector = (key, day, days) => {
  const isUnconfirmed = day.canOvulate && day.cycle?.source !== 'temp';
  return (
    (isUnconfirmed ? computeShiftedBaseline(key, days) : null) ??
    computeBaseline(key, day, days)
  );
};

function computeDistance(run: Run, getBaseline: BaselineSelector): number {
  const squares = (['skinTemp', 'respRate', 'hrv'] as const)
    .flatMap(key => listMeasurements(run, key, getBaseline))
    .map(({ value, baseline }) => computeZScore(value, baseline) ** 2);
  return computeSum(squares);
}

/**
 * True when ovulation is unconfirmed but the run's temperature, breathing and
 * HRV are nearer to the luteal-shifted baseline than to the phase baseline.
 */
export function resemblesLutealRise(run: Run): boolean {
  return (
    computeDistance(run, computeGuardedBaseline) <
    computeDistance(run, computeBaseline)
  );
}
