import { derivePeriods } from '../../src/domain/cycle/periods';
import type {
  CycleHistory,
  CycleLog,
  Flow,
  NightVitals,
} from '../../src/domain/cycle/types';
import { addDays, type IsoDate } from '../../src/domain/dates';
import type {
  LifeStage,
  LifeStageChange,
  Symptom,
} from '../../src/domain/profile/types';

export function buildCycleLog(
  date: IsoDate,
  flow: Flow = 'medium',
  symptoms: Symptom[] = [],
): CycleLog {
  return { date, flow, symptoms, hasHeavyFlowWarning: false };
}

export function buildStageChange(
  date: IsoDate,
  lifeStage: LifeStage,
  usesHormonalContraception = false,
): LifeStageChange {
  return { date, lifeStage, usesHormonalContraception };
}

/** Returns consecutive nights from `firstDate`; null is a night without a temperature. */
export function buildNights(
  firstDate: IsoDate,
  temperatures: readonly (number | null)[],
): NightVitals[] {
  return temperatures.map((skinTemp, index) => ({
    date: addDays(firstDate, index),
    skinTemp: skinTemp ?? undefined,
  }));
}

/** Returns the history of a menstruating woman who logged only the first day of each period. */
export function buildCycleHistory(
  starts: readonly IsoDate[],
  overrides: Partial<CycleHistory> = {},
): CycleHistory {
  return {
    profile: { cycleLengthDays: 28, isIrregular: false },
    lifeStageChanges: [buildStageChange('2020-01-01', 'menstruating')],
    periods: derivePeriods(starts.map(date => buildCycleLog(date))),
    nights: [],
    bandChangeDates: [],
    ...overrides,
  };
}
