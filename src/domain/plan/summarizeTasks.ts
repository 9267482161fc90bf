import { TASK_CATEGORIES, type Task, type TaskCategory } from './types';
import { accumulateTotals, COINS_PER_TASK } from './wallet';

export interface TaskSummary {
  activeDayCount: number;
  longestStreakDays: number;
  coins: number;
  categories: { category: TaskCategory; doneCount: number }[];
}

export function listDoneTasks(tasks: readonly Task[]): Task[] {
  return tasks.filter(task => task.doneAt !== null);
}

/** `tasks` is ordered by date. */
export function summarizeTasks(tasks: readonly Task[]): TaskSummary {
  const doneTasks = listDoneTasks(tasks);
  const activeDates = [...new Set(doneTasks.map(task => task.date))];
  const totals = accumulateTotals(
    null,
    activeDates.map(date => ({ date, doneCount: 1 })),
  );
  return {
    activeDayCount: activeDates.length,
    longestStreakDays: Math.max(0, ...totals.map(day => day.streakDays)),
    coins: doneTasks.length * COINS_PER_TASK,
    categories: TASK_CATEGORIES.map(category => ({
      category,
      doneCount: doneTasks.filter(task => task.category === category).length,
    })),
  };
}
