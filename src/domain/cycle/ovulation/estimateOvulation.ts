import { computeSum } from '../../statistics';
import type { PhaseSource } from '../types';
import {
  getCalendarOvulationDay,
  listCandidates,
  type Candidate,
  type CycleTiming,
} from './calendarPrior';
import { createRiseLikelihood } from './riseLikelihood';
import type { Night } from './selectNights';
import { LOW_NIGHT_COUNT, meetsTemperatureRule } from './temperatureRule';

/** A rise must explain her nights this many times better than a flat series. */
const MIN_BAYES_FACTOR = 2;

/** The odds that an ovulation leaves no visible rise. They keep a flat cycle near its calendar day. */
const NO_RISE_ODDS = 0.5;

interface OvulationEstimate {
  cycleDay: number;
  source: PhaseSource;
}

/** docs/cycle.md describes the steps and their measured accuracy. */
export function estimateOvulation(
  nights: readonly Night[],
  timing: CycleTiming,
): OvulationEstimate | null {
  const calendarDay = getCalendarOvulationDay(timing);
  if (nights.length < LOW_NIGHT_COUNT) {
    return calendarDay === null
      ? null
      : { cycleDay: calendarDay, source: 'calendar' };
  }

  const { cycleDay, bayesFactor } = weighCandidates(
    listCandidates(timing),
    createRiseLikelihood(nights),
  );
  if (
    bayesFactor >= MIN_BAYES_FACTOR &&
    meetsTemperatureRule(nights, cycleDay)
  ) {
    return { cycleDay, source: 'temp' };
  }
  return calendarDay === null ? null : { cycleDay, source: 'calendar' };
}

/** Returns the posterior median, and how much better a rise on any day fits than no rise. */
function weighCandidates(
  prior: readonly Candidate[],
  getLogLikelihood: (cycleDay: number) => number,
): { cycleDay: number; bayesFactor: number } {
  const logLikelihoods = prior.map(({ cycleDay }) =>
    getLogLikelihood(cycleDay),
  );
  // Dividing every likelihood by the largest keeps the weights finite.
  const logScale = Math.max(0, ...logLikelihoods);
  const noRiseWeight = NO_RISE_ODDS * Math.exp(-logScale);
  const posterior = prior.map(({ cycleDay, weight }, index) => ({
    cycleDay,
    weight:
      weight *
      (Math.exp((logLikelihoods[index] ?? NaN) - logScale) + noRiseWeight),
  }));
  return {
    cycleDay: findMedianDay(posterior),
    bayesFactor:
      (Math.exp(logScale) * sumWeights(posterior)) / sumWeights(prior) -
      NO_RISE_ODDS,
  };
}

function sumWeights(candidates: readonly Candidate[]): number {
  return computeSum(candidates.map(candidate => candidate.weight));
}

function findMedianDay(candidates: readonly Candidate[]): number {
  let remainingWeight = sumWeights(candidates) / 2;
  for (const { cycleDay, weight } of candidates) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) {
      return cycleDay;
    }
  }
  throw new Error('candidates is empty');
}
