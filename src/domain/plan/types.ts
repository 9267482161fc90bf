import type { CyclePhase } from '../cycle/types';
import type { ClockTime, IsoDate, Timestamp } from '../dates';
import type { Dosha, LifeStage, Symptom } from '../profile/types';
import type { Season } from '../seasons';

export const PLAN_TYPES = ['reversal42', 'enhancement21'] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

export const PLAN_LENGTH_DAYS: Record<PlanType, number> = {
  reversal42: 42,
  enhancement21: 21,
};

type PlanStatus = 'active' | 'completed' | 'abandoned';

export interface Plan {
  id: number;
  type: PlanType;
  startDate: IsoDate;
  status: PlanStatus;
  /** The latest date on which the plan was opened. Earlier dates are locked. */
  currentDate: IsoDate;
  /** When she last declined the suggestion to switch plans. */
  switchDeclinedDate: IsoDate | null;
}

export const TASK_CATEGORIES = [
  'yoga',
  'pranayama',
  'nutrition',
  'breathing',
  'sleep',
] as const;
export type TaskCategory = (typeof TASK_CATEGORIES)[number];

/** The difficulty of a plan week. A gentle day is always at level 1. */
export type TaskLevel = 1 | 2 | 3;

export type WeekTheme =
  'rhythm' | 'rest' | 'nourishment' | 'calm' | 'strength' | 'reflection';

export type GentleReason = 'safetyNotice' | 'lowRecovery';

/** The fact about her that counted most when a task was selected. */
export type TaskReason =
  | GentleReason
  | LifeStage
  | CyclePhase
  | Symptom
  | Season
  | Dosha
  | 'theme'
  | 'chair';

export interface TaskKey {
  date: IsoDate;
  category: TaskCategory;
}

export interface Task extends TaskKey {
  templateId: string;
  level: TaskLevel;
  /** Null for a task that suits any time of day. */
  time: ClockTime | null;
  reason: TaskReason | null;
  doneAt: Timestamp | null;
}
