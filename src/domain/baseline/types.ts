import type { PhaseDay } from '../cycle/types';
import type { DailyVitals } from '../vitals/types';

/** A day's vitals with the cycle facts that select its baseline. */
export interface ObservedDay extends DailyVitals {
  /** Null when the date has no phase. */
  cycle: PhaseDay | null;
  /** False in life stages without cycles and with hormonal contraception. */
  canOvulate: boolean;
  /** How many times she had changed bands by this date. */
  bandIndex: number;
}

export interface Baseline {
  /** The values that `mean` and `sd` describe. */
  values: readonly number[];
  mean: number;
  /** Never below the input's floor, so always positive. */
  sd: number;
  /** True for the luteal baseline, own or shifted. */
  isLuteal: boolean;
}
