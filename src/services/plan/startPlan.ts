import {
  findActivePlan,
  insertPlan,
  updatePlan,
} from '../../database/planRepository';
import type { SqlExecutor } from '../../database/types';
import type { IsoDate } from '../../domain/dates';
import { getLastPlanDate } from '../../domain/plan/planCalendar';
import type { PlanType } from '../../domain/plan/types';

/** Ends the active plan, if any. The caller emits the `plan` topic. */
export async function startPlan(
  sql: SqlExecutor,
  type: PlanType,
  today: IsoDate,
): Promise<void> {
  const previous = await findActivePlan(sql);
  if (previous) {
    const status =
      today > getLastPlanDate(previous) ? 'completed' : 'abandoned';
    await updatePlan(sql, { ...previous, status });
  }
  await insertPlan(sql, type, today);
}
