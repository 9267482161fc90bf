import { listDates, type IsoDate } from '../dates';
import { getLastPlanDate } from './planCalendar';
import { listDoneTasks } from './summarizeTasks';
import { TASK_CATEGORIES, type Plan, type Task } from './types';

export interface DayProgress {
  date: IsoDate;
  dayNumber: number;
  state: 'missed' | 'partial' | 'complete' | 'today' | 'future';
}

/** Returns one entry for each day of `plan`. */
export function listDayProgress(
  plan: Plan,
  earlierTasks: readonly Task[],
): DayProgress[] {
  const doneTasks = listDoneTasks(earlierTasks);

  function getState(date: IsoDate): DayProgress['state'] {
    if (date >= plan.currentDate) {
      return date === plan.currentDate ? 'today' : 'future';
    }
    const doneCount = doneTasks.filter(task => task.date === date).length;
    if (doneCount === 0) {
      return 'missed';
    }
    return doneCount < TASK_CATEGORIES.length ? 'partial' : 'complete';
  }

  return listDates(plan.startDate, getLastPlanDate(plan)).map(
    (date, index) => ({ date, dayNumber: index + 1, state: getState(date) }),
  );
}

/** Returns the stored tasks of `date` in category order; none for a day that she did not open. */
export function listTasksOfDate(tasks: readonly Task[], date: IsoDate): Task[] {
  return TASK_CATEGORIES.flatMap(category =>
    tasks.filter(task => task.date === date && task.category === category),
  );
}
