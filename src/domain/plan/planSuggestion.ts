import { countDaysBetween } from '../dates';
import type { Profile } from '../profile/types';
import type { DailyVitals } from '../vitals/types';
import { selectPlanType } from './selectPlanType';
import { PLAN_LENGTH_DAYS, type Plan, type PlanType } from './types';

export const SLEEP_REVIEW_DAYS = 7;
const MIN_RESTLESS_NIGHTS = 4;
const LOW_SLEEP_EFFICIENCY = 0.8;

/** `days` are the last `SLEEP_REVIEW_DAYS`; a missing night does not count. */
export function countRestlessNights(days: readonly DailyVitals[]): number {
  return days.filter(
    ({ sleepEfficiency }) =>
      sleepEfficiency !== undefined && sleepEfficiency < LOW_SLEEP_EFFICIENCY,
  ).length;
}

/** A declined suggestion returns only when none of the same nights is left in the review. */
export function shouldSuggestSwitch(
  plan: Plan,
  restlessNightCount: number,
): boolean {
  const { type, status, currentDate, switchDeclinedDate } = plan;
  const isDeclined =
    switchDeclinedDate !== null &&
    countDaysBetween(switchDeclinedDate, currentDate) < SLEEP_REVIEW_DAYS;
  return (
    type === 'enhancement21' &&
    status === 'active' &&
    !isDeclined &&
    restlessNightCount >= MIN_RESTLESS_NIGHTS
  );
}

export function selectNextPlanType(
  completedType: PlanType,
  profile: Profile,
  restlessNightCount: number,
): PlanType {
  if (restlessNightCount >= MIN_RESTLESS_NIGHTS) {
    return 'reversal42';
  }
  return completedType === 'reversal42'
    ? 'enhancement21'
    : selectPlanType(profile);
}

/** A Reversal Plan followed on fewer than half its days is worth another try. */
export function shouldRepeatPlan(
  type: PlanType,
  activeDayCount: number,
): boolean {
  return type === 'reversal42' && activeDayCount < PLAN_LENGTH_DAYS[type] / 2;
}
