import { findLatestPlan, updatePlan } from '../../database/planRepository';
import { getProfile } from '../../database/profileRepository';
import { listTasks, upsertOpenTasks } from '../../database/taskRepository';
import { getWallet } from '../../database/taskTotalsRepository';
import type { SqlExecutor } from '../../database/types';
import {
  addDays,
  toIsoDate,
  type IsoDate,
  type Timestamp,
} from '../../domain/dates';
import type { UserConditions } from '../../domain/plan/dayConditions';
import { movePlanToDate } from '../../domain/plan/planCalendar';
import {
  selectNextPlanType,
  shouldSuggestSwitch,
} from '../../domain/plan/planSuggestion';
import { selectTasks, TASK_HISTORY_DAYS } from '../../domain/plan/selectTasks';
import type { Plan, PlanType, Task } from '../../domain/plan/types';
import type { Wallet } from '../../domain/plan/wallet';
import type { ServiceContext } from '../context';
import { loadDailySnapshot } from '../insights/loadDailySnapshot';
import {
  loadRestlessNightCount,
  loadUserConditions,
} from './loadUserConditions';

export interface PlanDay {
  plan: Plan;
  /** The tasks of `plan.currentDate`; empty once the plan is completed. */
  tasks: Task[];
  /** The stored tasks of the `TASK_HISTORY_DAYS` before that date. */
  earlierTasks: Task[];
  wallet: Wallet;
  user: UserConditions;
  /** True while the phone's date is before `plan.currentDate`; it locks the tasks. */
  isClockBehind: boolean;
  restlessNightCount: number;
  isSwitchSuggested: boolean;
  nextPlanType: PlanType;
}

async function advanceLatestPlan(
  sql: SqlExecutor,
  today: IsoDate,
): Promise<Plan | null> {
  const plan = await findLatestPlan(sql);
  if (!plan || today <= plan.currentDate) {
    return plan;
  }
  const advancedPlan = movePlanToDate(plan, today);
  await updatePlan(sql, advancedPlan);
  return advancedPlan;
}

/**
 * Advances the plan to today and stores today's tasks, so it needs a write
 * transaction. Open tasks are selected anew on each call, because a reading, a
 * log or a profile edit can make one unsuitable. Returns null without a plan.
 */
export async function openPlanDay(
  sql: SqlExecutor,
  now: Timestamp,
): Promise<PlanDay | null> {
  const today = toIsoDate(now);
  const plan = await advanceLatestPlan(sql, today);
  if (!plan) {
    return null;
  }
  const { currentDate } = plan;
  const profile = await getProfile(sql);
  // The plan needs today's scores only.
  const snapshot = await loadDailySnapshot(sql, now, 1);
  const user = await loadUserConditions(sql, profile, snapshot);
  const restlessNightCount = await loadRestlessNightCount(sql, snapshot);
  const history = await listTasks(
    sql,
    addDays(currentDate, -TASK_HISTORY_DAYS),
    currentDate,
  );
  const tasks =
    plan.status === 'active'
      ? selectTasks(plan, currentDate, user, history)
      : [];
  await upsertOpenTasks(sql, tasks);
  return {
    plan,
    tasks,
    earlierTasks: history.filter(task => task.date < currentDate),
    wallet: await getWallet(sql, currentDate),
    user,
    isClockBehind: today < currentDate,
    restlessNightCount,
    isSwitchSuggested: shouldSuggestSwitch(plan, restlessNightCount),
    nextPlanType: selectNextPlanType(plan.type, profile, restlessNightCount),
  };
}

export function loadPlanDay({
  database,
  clock,
}: ServiceContext): Promise<PlanDay | null> {
  return database.write(sql => openPlanDay(sql, clock.getTime()));
}
