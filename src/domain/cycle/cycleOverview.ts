import { addDays, countDaysBetween, type IsoDate } from '../dates';
import { ADULT_AGE_YEARS } from '../practice/contraindications';
import { computeMedian } from '../statistics';
import { ABSENT_PERIOD_DAYS } from './bleedingNotices';
import { findStageOn, hasContraceptionBetween } from './lifeStages';
import {
  MAX_ANALYZED_DAYS,
  selectNights,
  type Night,
} from './ovulation/selectNights';
import { HIGH_NIGHT_COUNT, LOW_NIGHT_COUNT } from './ovulation/temperatureRule';
import { getCycleState, type CycleState } from './summarizeCycle';
import type { Cycle, CycleHistory, ObservedCycle } from './types';
import {
  listCountedLengths,
  listDoubleCycles,
  listObservedCycles,
} from './usualLength';

const PREGNANCY_TEST_LATE_DAYS = 7;
const MENOPAUSE_DAYS = 365;

/** The usual limits of a cycle's length and of its variation. */
const MIN_USUAL_CYCLE_DAYS = 21;
const MAX_USUAL_CYCLE_DAYS = 38;
const MAX_USUAL_VARIATION_DAYS = 9;
const MIN_CYCLES_FOR_VARIATION = 3;

/** What to say while her next period has not been logged. */
export type DelayPrompt = 'missedLog' | 'pregnancyTest' | 'menopause';

type CyclePattern = 'irregular' | 'long' | 'short';

/** What the current cycle's phases rest on; `watching` has enough nights but no clear rise. */
export type PhaseEvidence =
  | 'confirmed'
  | 'watching'
  | 'tooEarly'
  | 'fewNights'
  | 'unknownLength'
  | 'contraception';

export interface SuspectedMissedLog extends ObservedCycle {
  /** The middle of the cycle, where the missing period would start. */
  likelyDate: IsoDate;
}

export interface CycleOverview extends CycleState {
  delayPrompt: DelayPrompt | null;
  pattern: CyclePattern | null;
  evidence: PhaseEvidence | null;
  /** The latest cycle of twice her usual length that she has not confirmed. */
  suspectedMissedLog: SuspectedMissedLog | null;
  /** The starts of the cycles that are left out of her usual length for being twice as long. */
  doubleCycleStarts: IsoDate[];
  countedLengths: number[];
  hasPastCycles: boolean;
  /** The nights of the current cycle that the ovulation estimate uses. */
  nights: Night[];
}

export function buildCycleOverview(
  history: CycleHistory,
  confirmedLongStarts: readonly IsoDate[],
  today: IsoDate,
): CycleOverview {
  const state = getCycleState(history, today);
  const periodCount = history.periods.filter(
    period => period.startDate <= today,
  ).length;
  const observedCycles = listObservedCycles(history, periodCount - 1);
  const doubleCycles = listDoubleCycles(observedCycles);
  const countedLengths = listCountedLengths(observedCycles);
  const suspectedCycle = doubleCycles
    .filter(cycle => !confirmedLongStarts.includes(cycle.startDate))
    .at(-1);
  const { cycle, today: phaseDay } = state;
  const nights =
    cycle && phaseDay
      ? selectNights(
          history,
          cycle.startDate,
          Math.min(phaseDay.cycleDay, MAX_ANALYZED_DAYS),
        )
      : [];
  return {
    ...state,
    // Her past cycles keep their usual length in a life stage without cycles.
    usualLengthDays:
      countedLengths.length > 0
        ? Math.round(computeMedian(countedLengths))
        : state.usualLengthDays,
    delayPrompt: findDelayPrompt(history, state, today),
    pattern: cycle && findPattern(history, state, countedLengths),
    suspectedMissedLog:
      cycle && suspectedCycle
        ? {
            ...suspectedCycle,
            likelyDate: addDays(
              suspectedCycle.startDate,
              Math.round(suspectedCycle.lengthDays / 2),
            ),
          }
        : null,
    doubleCycleStarts: doubleCycles.map(({ startDate }) => startDate),
    countedLengths,
    hasPastCycles: observedCycles.length > 0,
    evidence: cycle && getEvidence(history, cycle, nights),
    nights,
  };
}

/** Long and varying cycles are usual in the first years of periods. */
export function adjustPatternForAge(
  pattern: CyclePattern,
  ageYears: number,
): CyclePattern | 'adolescent' {
  return pattern !== 'short' && ageYears < ADULT_AGE_YEARS
    ? 'adolescent'
    : pattern;
}

function getEvidence(
  { lifeStageChanges }: CycleHistory,
  cycle: Cycle,
  nights: readonly Night[],
): PhaseEvidence {
  if (
    hasContraceptionBetween(lifeStageChanges, cycle.startDate, cycle.lastDate)
  ) {
    return 'contraception';
  }
  if (!cycle.ovulation) {
    return 'unknownLength';
  }
  if (cycle.ovulation.source === 'temp') {
    return 'confirmed';
  }
  if (nights.length < LOW_NIGHT_COUNT) {
    return 'fewNights';
  }
  return countDaysBetween(cycle.ovulation.date, cycle.lastDate) <
    HIGH_NIGHT_COUNT
    ? 'tooEarly'
    : 'watching';
}

function findDelayPrompt(
  { lifeStageChanges }: CycleHistory,
  { cycle, today: phaseDay, lateDays }: CycleState,
  today: IsoDate,
): DelayPrompt | null {
  if (!cycle || !phaseDay || phaseDay.phase === 'menstruation') {
    return null;
  }
  const elapsedDays = countDaysBetween(cycle.startDate, today);
  if (
    elapsedDays >= MENOPAUSE_DAYS &&
    findStageOn(lifeStageChanges, today)?.lifeStage === 'perimenopause'
  ) {
    return 'menopause';
  }
  if (
    lateDays >= PREGNANCY_TEST_LATE_DAYS ||
    elapsedDays >= ABSENT_PERIOD_DAYS
  ) {
    return 'pregnancyTest';
  }
  return lateDays > 0 || phaseDay.isLutealOverdue ? 'missedLog' : null;
}

function findPattern(
  { profile }: CycleHistory,
  { usualLengthDays, usesHormonalContraception }: CycleState,
  lengths: readonly number[],
): CyclePattern | null {
  // Contraception sets its own bleeding pattern.
  if (usesHormonalContraception || usualLengthDays === null) {
    return null;
  }
  if (usualLengthDays < MIN_USUAL_CYCLE_DAYS) {
    return 'short';
  }
  if (usualLengthDays > MAX_USUAL_CYCLE_DAYS) {
    return 'long';
  }
  const isIrregular =
    Math.max(...lengths) - Math.min(...lengths) > MAX_USUAL_VARIATION_DAYS ||
    (profile.isIrregular && lengths.length < MIN_CYCLES_FOR_VARIATION);
  return isIrregular ? 'irregular' : null;
}
