import type { IsoDate } from '../dates';
import type { LifeStageChange, Profile, Symptom } from '../profile/types';
import type { DailyVitals } from '../vitals/types';

export const FLOWS = ['none', 'spotting', 'light', 'medium', 'heavy'] as const;
export type Flow = (typeof FLOWS)[number];

export const CYCLE_PHASES = [
  'menstruation',
  'follicular',
  'ovulation',
  'luteal',
] as const;
export type CyclePhase = (typeof CYCLE_PHASES)[number];
export type PhaseSource = 'temp' | 'calendar';

export interface CycleLog {
  date: IsoDate;
  flow: Flow;
  symptoms: Symptom[];
  /** Her answer after heavy flow: a pad an hour for 2 hours, or dizziness. */
  hasHeavyFlowWarning: boolean;
}

export type FlowLog = Pick<CycleLog, 'date' | 'flow'>;

export interface Period {
  startDate: IsoDate;
  /** The last logged light, medium or heavy day. */
  lastFlowDate: IsoDate;
  /** The first log without flow after `lastFlowDate`, within the assumed length. */
  noFlowDate: IsoDate | null;
}

export type NightVitals = Pick<DailyVitals, 'date' | 'skinTemp' | 'rhr'>;

/** The input of `analyzeCycles`. Every list is in ascending date order. */
export interface CycleHistory {
  profile: Pick<Profile, 'cycleLengthDays' | 'isIrregular'>;
  lifeStageChanges: readonly LifeStageChange[];
  periods: readonly Period[];
  nights: readonly NightVitals[];
  /** The dates on which a different band replaced the previous one. */
  bandChangeDates: readonly IsoDate[];
}

export interface ObservedCycle {
  startDate: IsoDate;
  lengthDays: number;
}

export interface UsualLength {
  days: number;
  /** How many days a cycle commonly differs from `days`, in each direction. */
  spreadDays: number;
  /** The number of cycles behind `days`; 0 for the profile's figure. */
  cycleCount: number;
}

export interface Ovulation {
  date: IsoDate;
  source: PhaseSource;
}

export interface Cycle {
  startDate: IsoDate;
  lastFlowDate: IsoDate;
  /** Later than `lastFlowDate` when the period's length is assumed. */
  periodEndDate: IsoDate;
  /** The day before the next period, or today in the latest cycle. */
  lastDate: IsoDate;
  /** Null in the latest cycle. */
  lengthDays: number | null;
  /** From the cycles before this one. */
  usualLength: UsualLength | null;
  /** Null with hormonal contraception, or without any basis for an estimate. */
  ovulation: Ovulation | null;
}

export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export interface PeriodPrediction extends DateRange {
  /** The likeliest start, between `firstDate` and `lastDate`. */
  expectedDate: IsoDate;
}

/** The cycle facts of one date that scores and alerts depend on. */
export interface PhaseDay {
  date: IsoDate;
  phase: CyclePhase;
  /** `temp` when skin temperature confirms this cycle's ovulation. */
  source: PhaseSource;
  /** 1 on the first day of the period. */
  cycleDay: number;
  /** True after 16 luteal days; such a day does not feed the luteal baseline. */
  isLutealOverdue: boolean;
  /** True when a whole cycle was observed before this day's cycle. */
  hasCompletedCycle: boolean;
}
