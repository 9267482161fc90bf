import type { IsoDate } from '../domain/dates';
import type { Plan, PlanType } from '../domain/plan/types';
import type { SqlExecutor } from './types';

/** The latest plan is active or completed; only a replaced plan is abandoned. */
export async function findLatestPlan(sql: SqlExecutor): Promise<Plan | null> {
  const [plan] = await sql.execute<Plan>(
    `SELECT id, type, start_date AS startDate, status,
       current_plan_date AS currentDate,
       switch_declined_date AS switchDeclinedDate
     FROM plans ORDER BY id DESC LIMIT 1`,
  );
  return plan ?? null;
}

export async function findActivePlan(sql: SqlExecutor): Promise<Plan | null> {
  const plan = await findLatestPlan(sql);
  return plan?.status === 'active' ? plan : null;
}

export async function insertPlan(
  sql: SqlExecutor,
  type: PlanType,
  startDate: IsoDate,
): Promise<void> {
  await sql.execute(
    `INSERT INTO plans (type, start_date, status, current_plan_date)
     VALUES (?, ?, 'active', ?)`,
    [type, startDate, startDate],
  );
}

export async function updatePlan(sql: SqlExecutor, plan: Plan): Promise<void> {
  await sql.execute(
    `UPDATE plans SET start_date = ?, status = ?, current_plan_date = ?,
       switch_declined_date = ?
     WHERE id = ?`,
    [
      plan.startDate,
      plan.status,
      plan.currentDate,
      plan.switchDeclinedDate,
      plan.id,
    ],
  );
}
