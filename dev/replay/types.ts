import type { AlertRule } from '../../src/domain/alerts/types';
import type { CyclePhase, PhaseSource } from '../../src/domain/cycle/types';
import type { IsoDate } from '../../src/domain/dates';
import type { ScoreProfile } from '../../src/domain/scores/types';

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
