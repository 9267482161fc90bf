import { listDates, type IsoDate } from '../dates';
import { getLastPlanDate } from './planCalendar';
import { listDoneTasks } from './summarizeTasks';
import type { Plan, Task } from './types';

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
  function getState(date: IsoDate): DayProgress['state'] {
    if (date >= plan.currentDate) {
      return date === plan.currentDate ? 'today' : 'future';
    }
    const tasks = earlierTasks.filter(task => task.date === date);
    const doneCount = listDoneTasks(tasks).length;
    if (doneCount === 0) {
      return 'missed';
    }
    return doneCount < tasks.length ? 'partial' : 'complete';
  }

  return listDates(plan.startDate, getLastPlanDate(plan)).map(
    (date, index) => ({ date, dayNumber: index + 1, state: getState(date) }),
  );
}
