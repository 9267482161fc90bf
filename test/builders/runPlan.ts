import { listDates } from '../../src/domain/dates';
import type { UserConditions } from '../../src/domain/plan/dayConditions';
import { getLastPlanDate } from '../../src/domain/plan/planCalendar';
import { selectTasks } from '../../src/domain/plan/selectTasks';
import type { Plan, Task, TaskCategory } from '../../src/domain/plan/types';

/** Returns `earlierTasks` followed by the tasks of every day of `plan`. */
export function runPlan(
  plan: Plan,
  user: UserConditions,
  earlierTasks: Task[] = [],
): Task[] {
  const tasks = [...earlierTasks];
  for (const date of listDates(plan.startDate, getLastPlanDate(plan))) {
    tasks.push(...selectTasks(plan, date, user, tasks));
  }
  return tasks;
}

export function listTemplateIds(
  tasks: Task[],
  category: TaskCategory,
): string[] {
  return tasks
    .filter(task => task.category === category)
    .map(task => task.templateId);
}
