import { findLatestPlan, updatePlan } from '../../database/planRepository';
import type { IsoDate } from '../../domain/dates';
import { movePlanToDate } from '../../domain/plan/planCalendar';
import type { Plan, PlanType } from '../../domain/plan/types';
import { getToday, type ServiceContext } from '../context';
import { startPlan } from './startPlan';

async function changeLatestPlan(
  context: ServiceContext,
  change: (plan: Plan, today: IsoDate) => Plan,
): Promise<void> {
  await context.database.write(async sql => {
    const plan = await findLatestPlan(sql);
    if (plan) {
      await updatePlan(sql, change(plan, getToday(context)));
    }
  });
  context.events.emit('change', ['plan']);
}

export async function switchPlan(
  context: ServiceContext,
  type: PlanType,
): Promise<void> {
  await context.database.write(sql => startPlan(sql, type, getToday(context)));
  context.events.emit('change', ['plan']);
}

export function declinePlanSwitch(context: ServiceContext): Promise<void> {
  return changeLatestPlan(context, (plan, today) => ({
    ...plan,
    switchDeclinedDate: today,
  }));
}

/** Moves the plan back to today, after it was opened under a date in the future. */
export function acceptPhoneDate(context: ServiceContext): Promise<void> {
  return changeLatestPlan(context, movePlanToDate);
}
