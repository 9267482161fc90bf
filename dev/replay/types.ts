import type { AlertRule } from '../../src/domain/alerts/types';
import type {
  CyclePhase,
  Flow,
  PhaseSource,
} from '../../src/domain/cycle/types';
import type { IsoDate } from '../../src/domain/dates';
import type { LifeStage } from '../../src/domain/profile/types';
import type { ScoreProfile } from '../../src/domain/scores/types';

export interface InputDay {
  date: IsoDate;
  flow?: Flow | null;
  skinTemp?: number | null;
  rhr?: number | null;
  hrv?: number | null;
  spo2?: number | null;
  respRate?: number | null;
  sleepMin?: number | null;
  awakeMin?: number | null;
}

export interface InputSubject {
  subjectId: string;
  lifeStage: LifeStage;
  cycleLengthDays: number | null;
  /** Dates ascend and may have gaps. */
  days: InputDay[];
}

/** What is known at the end of one input day. */
export interface OutputDay {
  date: IsoDate;
  phase: CyclePhase | null;
  ovulationDate: IsoDate | null;
  ovulationSource: PhaseSource | null;
  nextPeriodDate: IsoDate | null;
  scores: Record<ScoreProfile, number | null>;
  alertRules: AlertRule[];
}

export interface OutputSubject {
  subjectId: string;
  days: OutputDay[];
  /** The view after the last day. */
  cycles: { startDate: IsoDate; ovulationDate: IsoDate | null }[];
}
