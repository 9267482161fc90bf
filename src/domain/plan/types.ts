import type { IsoDate } from '../dates';

export const PLAN_TYPES = ['reversal42', 'enhancement21'] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

export const PLAN_LENGTH_DAYS: Record<PlanType, number> = {
  reversal42: 42,
  enhancement21: 21,
};

export type PlanStatus = 'active' | 'completed' | 'abandoned';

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
