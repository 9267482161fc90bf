import { findActivePlan } from '../../database/planRepository';
import { updateTaskDoneAt } from '../../database/taskRepository';
import { rebuildTaskTotals } from '../../database/taskTotalsRepository';
import type { SqlExecutor } from '../../database/types';
import { toIsoDate, type Timestamp } from '../../domain/dates';
import type { TaskKey } from '../../domain/plan/types';
import type { ServiceContext } from '../context';

/** Names the requested state instead of toggling, so that a repeat changes nothing. */
export interface TaskUpdate extends TaskKey {
  isDone: boolean;
}

export type TaskUpdateResult = 'changed' | 'unchanged' | 'locked';

async function applyTaskUpdate(
  sql: SqlExecutor,
  update: TaskUpdate,
  now: Timestamp,
): Promise<TaskUpdateResult> {
  const plan = await findActivePlan(sql);
  if (update.date !== toIsoDate(now) || update.date !== plan?.currentDate) {
    return 'locked';
  }
  if (!(await updateTaskDoneAt(sql, update, update.isDone ? now : null))) {
    return 'unchanged';
  }
  await rebuildTaskTotals(sql, update.date);
  return 'changed';
}

export async function setTaskDone(
  { database, clock, haptics, events }: ServiceContext,
  update: TaskUpdate,
): Promise<TaskUpdateResult> {
  const now = clock.getTime();
  const result = await database.write(sql => applyTaskUpdate(sql, update, now));
  if (result === 'changed' && update.isDone) {
    haptics.signalSuccess();
  }
  // Also after 'locked', which means that the screen shows an outdated day.
  events.emit('change', ['plan']);
  return result;
}
