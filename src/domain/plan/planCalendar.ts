import { PROGRAMMES, type PlanWeek } from '../../content/plan/programmes';
import { addDays, countDaysBetween, type IsoDate } from '../dates';
import { PLAN_LENGTH_DAYS, type Plan } from './types';

const DAYS_PER_WEEK = 7;

export type PlanSpan = Pick<Plan, 'type' | 'startDate'>;

export function getLastPlanDate({ type, startDate }: PlanSpan): IsoDate {
  return addDays(startDate, PLAN_LENGTH_DAYS[type] - 1);
}

/** Returns 1 on the start date. */
export function getDayNumber({ startDate }: PlanSpan, date: IsoDate): number {
  return countDaysBetween(startDate, date) + 1;
}

/** Throws when `date` is outside the plan. */
export function getPlanWeek(
  plan: PlanSpan,
  date: IsoDate,
): PlanWeek & { weekNumber: number } {
  const weekNumber = Math.ceil(getDayNumber(plan, date) / DAYS_PER_WEEK);
  const week = PROGRAMMES[plan.type][weekNumber - 1];
  if (!week) {
    throw new RangeError(`Plan ${plan.type} has no week ${weekNumber}`);
  }
  return { ...week, weekNumber };
}

/** Returns `plan` with `date` as its current date and the status that follows. */
export function movePlanToDate(plan: Plan, date: IsoDate): Plan {
  const startDate = date < plan.startDate ? date : plan.startDate;
  const status = date > getLastPlanDate(plan) ? 'completed' : 'active';
  return { ...plan, startDate, status, currentDate: date };
}
