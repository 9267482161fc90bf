import type { IsoDate } from '../dates';
import type { Symptom } from '../profile/types';

export const FLOWS = ['none', 'spotting', 'light', 'medium', 'heavy'] as const;
export type Flow = (typeof FLOWS)[number];

export type CyclePhase = 'menstruation' | 'follicular' | 'ovulation' | 'luteal';
export type PhaseSource = 'temp' | 'calendar';

export interface CycleLog {
  date: IsoDate;
  flow: Flow;
  symptoms: Symptom[];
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
}
