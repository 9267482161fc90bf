import {
  clamp,
  computeMean,
  computeMedian,
  computeSum,
} from '../../statistics';
import type { Night } from './selectNights';
import { MIN_RISE_C } from './temperatureRule';

/** A rise is the rule's minimum or the typical one, and comes as a step or as a three-night ramp. */
const TYPICAL_RISE_C = 0.3;
const RISES_C = [MIN_RISE_C, TYPICAL_RISE_C];
const RAMP_NIGHT_COUNTS = [1, 3];

/** The previous luteal warmth fades over the first days of a period. */
const COOLING_DAY_COUNT = 2;

const MIN_NOISE_C = 0.04;
const CLIP_NOISE_MULTIPLE = 2;

/**
 * Independent noise has an sd of 0.89 times its mean successive difference.
 * Wrist temperature also drifts for days, so its variance is counted twice.
 */
const NOISE_PER_DIFFERENCE = 0.89 * Math.SQRT2;

/** Uses the differences between successive nights, less the one that may be the rise. */
function estimateNoise(nights: readonly Night[]): number {
  const differences = nights
    .slice(1)
    .map((night, index) =>
      Math.abs(night.skinTemp - (nights[index]?.skinTemp ?? NaN)),
    );
  const rise = Math.min(TYPICAL_RISE_C, Math.max(...differences));
  const meanDifference =
    (computeSum(differences) - rise) / (differences.length - 1);
  return Math.max(MIN_NOISE_C, NOISE_PER_DIFFERENCE * meanDifference);
}

/** Returns the temperatures around a mean of zero, with outliers clipped. */
function centerTemperatures(nights: readonly Night[], noise: number): number[] {
  const median = computeMedian(nights.map(night => night.skinTemp));
  const limit = Math.max(TYPICAL_RISE_C, CLIP_NOISE_MULTIPLE * noise);
  const clipped = nights.map(night =>
    clamp(night.skinTemp - median, -limit, limit),
  );
  const mean = computeMean(clipped);
  return clipped.map(value => value - mean);
}

/** Returns the log of the mean of the exponentials, which overflow on steady nights. */
function computeLogMeanExp(logs: readonly number[]): number {
  const maximum = Math.max(...logs);
  return (
    maximum + Math.log(computeMean(logs.map(log => Math.exp(log - maximum))))
  );
}

/**
 * Returns a function that gives the log of how much likelier `nights` are with
 * a rise after a cycle day than with no rise. `nights` has three or more items.
 */
export function createRiseLikelihood(
  nights: readonly Night[],
): (ovulationDay: number) => number {
  const noise = estimateNoise(nights);
  const fittedNights = nights.filter(
    night => night.cycleDay > COOLING_DAY_COUNT,
  );
  const temperatures = centerTemperatures(fittedNights, noise);

  return ovulationDay => {
    const logRatios: number[] = [];
    for (const rampNightCount of RAMP_NIGHT_COUNTS) {
      let levelSum = 0;
      let levelSquareSum = 0;
      let productSum = 0;
      fittedNights.forEach(({ cycleDay }, index) => {
        const level = clamp((cycleDay - ovulationDay) / rampNightCount, 0, 1);
        levelSum += level;
        levelSquareSum += level * level;
        productSum += level * (temperatures[index] ?? NaN);
      });
      const levelVariation =
        levelSquareSum - levelSum ** 2 / fittedNights.length;
      for (const rise of RISES_C) {
        // How far this rise lowers the sum of squared residuals below that of a flat line.
        const reduction = 2 * rise * productSum - rise ** 2 * levelVariation;
        logRatios.push(reduction / (2 * noise ** 2));
      }
    }
    return computeLogMeanExp(logRatios);
  };
}
