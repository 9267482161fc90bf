import type { PracticeId } from '../practice/types';
import type { ScoreProfile } from '../scores/types';

/** A question about her own data. */
export type PersonalIntent =
  | `${ScoreProfile}Score`
  | 'todaySummary'
  | 'lastNightSleep'
  | 'steps'
  | 'nextPeriod'
  | 'lastPeriod'
  | 'cycleDay'
  | 'todayTasks'
  | 'coinsAndStreak'
  | 'bandBattery'
  | 'dosha';

export type RefusalReason =
  'medicine' | 'diagnosis' | 'report' | 'sexSelection';

export type QuestionMatch =
  | { kind: 'entry'; entryId: string }
  | { kind: 'practice'; practiceId: PracticeId }
  /** `entryId` explains the same topic in general. */
  | { kind: 'personal'; intent: PersonalIntent; entryId: string }
  | { kind: 'refusal'; reason: RefusalReason }
  | { kind: 'noAnswer'; relatedEntryIds: string[] };
