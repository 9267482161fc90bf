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

  const getLikelihood = createRiseLikelihood(nights);
  const prior = listCandidates(timing);
  const posterior = prior.map(({ cycleDay, weight }) => ({
    cycleDay,
    weight: weight * (getLikelihood(cycleDay) + NO_RISE_ODDS),
  }));
  const cycleDay = findMedianDay(posterior);
  const bayesFactor = sumWeights(posterior) / sumWeights(prior) - NO_RISE_ODDS;

  if (
    bayesFactor >= MIN_BAYES_FACTOR &&
    meetsTemperatureRule(nights, cycleDay)
  ) {
    return { cycleDay, source: 'temp' };
  }
  return calendarDay === null ? null : { cycleDay, source: 'calendar' };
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
