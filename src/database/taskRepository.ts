import type { IsoDate, Timestamp } from '../domain/dates';
import type { Task, TaskKey } from '../domain/plan/types';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './types';

/** Returns the tasks of both dates and those between, ordered by date. */
export function listTasks(
  sql: SqlExecutor,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<Task[]> {
  return sql.execute(
    `SELECT date, category, template_id AS templateId, level, time, reason,
       done_at AS doneAt
     FROM tasks WHERE date BETWEEN ? AND ? ORDER BY date`,
    [firstDate, lastDate],
  );
}

/** Leaves a completed task as it is, and writes no row that is unchanged. */
export function upsertOpenTasks(
  sql: SqlExecutor,
  tasks: readonly Task[],
): Promise<void> {
  return insertRows(
    sql,
    'INSERT INTO tasks (date, category, template_id, level, time, reason)',
    tasks.map(task => [
      task.date,
      task.category,
      task.templateId,
      task.level,
      task.time,
      task.reason,
    ]),
    `ON CONFLICT (date, category) DO UPDATE
     SET (template_id, level, time, reason) =
       (excluded.template_id, excluded.level, excluded.time, excluded.reason)
     WHERE done_at IS NULL AND (template_id, level, time, reason) IS NOT
       (excluded.template_id, excluded.level, excluded.time, excluded.reason)`,
  );
}

/** Returns false when the task is absent or already in the requested state. */
export async function updateTaskDoneAt(
  sql: SqlExecutor,
  { date, category }: TaskKey,
  doneAt: Timestamp | null,
): Promise<boolean> {
  const rows = await sql.execute(
    `UPDATE tasks SET done_at = ?
     WHERE date = ? AND category = ? AND (done_at IS NULL) = ?
     RETURNING date`,
    [doneAt, date, category, Number(doneAt !== null)],
  );
  return rows.length > 0;
}
