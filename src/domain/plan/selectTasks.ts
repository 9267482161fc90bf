import { LIBRARY_ITEMS } from '../../content/library';
import { TASK_CATALOGUE } from '../../content/plan';
import { addDays, countDaysBetween, listDates, type IsoDate } from '../dates';
import { needsChair } from '../practice/contraindications';
import { computeSum } from '../statistics';
import {
  getDayConditions,
  type DayConditions,
  type UserConditions,
} from './dayConditions';
import { isTemplateEligible } from './isTemplateEligible';
import { listTemplateMatches } from './listTemplateMatches';
import type { PlanSpan } from './planCalendar';
import { resolveTiming } from './routine';
import { listDoneTasks } from './summarizeTasks';
import type { TaskTemplate } from './taskTemplate';
import {
  PLAN_LENGTH_DAYS,
  TASK_CATEGORIES,
  type Plan,
  type Task,
  type TaskCategory,
} from './types';

/** How far back selection looks. It also covers every day of the longest plan. */
export const TASK_HISTORY_DAYS = PLAN_LENGTH_DAYS.reversal42;

const EXERCISE_CATEGORIES: readonly TaskCategory[] = [
  'yoga',
  'pranayama',
  'breathing',
];

/** Returns, for each template id, the number of days between its last use and `date`. */
function countUnusedDays(
  history: readonly Task[],
  category: TaskCategory,
  date: IsoDate,
): Map<string, number> {
  return new Map(
    history
      .filter(task => task.category === category && task.date < date)
      .map(task => [
        task.templateId,
        Math.min(countDaysBetween(task.date, date) - 1, TASK_HISTORY_DAYS),
      ]),
  );
}

/** The meal already shown on `date` stays while it is eligible, because she may have planned it. */
function listCandidates(
  category: TaskCategory,
  date: IsoDate,
  day: DayConditions,
  history: readonly Task[],
): TaskTemplate[] {
  const templates = TASK_CATALOGUE[category].filter(template =>
    isTemplateEligible(template, category, day),
  );
  const shownMeal = history.find(
    task => task.date === date && task.category === 'nutrition',
  );
  const keptTemplate = templates.find(({ id }) => id === shownMeal?.templateId);
  return keptTemplate ? [keptTemplate] : templates;
}

/**
 * A weighted rotation: priority is the squared unused days times the weight, so
 * a fitting task returns sooner without crowding out the rest, and yesterday's
 * comes last.
 */
function selectTask(
  category: TaskCategory,
  date: IsoDate,
  day: DayConditions,
  history: readonly Task[],
): Task {
  const unusedDays = countUnusedDays(history, category, date);
  const { template, matches } = listCandidates(category, date, day, history)
    .map(candidate => {
      const candidateMatches = listTemplateMatches(candidate, day);
      const weight =
        1 + computeSum(candidateMatches.map(match => match.weight));
      const priority =
        (unusedDays.get(candidate.id) ?? TASK_HISTORY_DAYS) ** 2 * weight;
      return { template: candidate, matches: candidateMatches, priority };
    })
    .reduce((best, next) => (next.priority > best.priority ? next : best));
  const gentleReason = EXERCISE_CATEGORIES.includes(category)
    ? day.gentleReason
    : null;
  const isOnChair =
    'practiceId' in template &&
    needsChair(LIBRARY_ITEMS[template.practiceId], day.practitioner);
  return {
    date,
    category,
    templateId: template.id,
    level: day.level,
    time: template.timing ? resolveTiming(template.timing, day.routine) : null,
    reason: isOnChair ? 'chair' : (gentleReason ?? matches[0]?.reason ?? null),
    doneAt: null,
  };
}

/**
 * Returns one task per category, and no new exercise while she needs medical
 * care. `history` is ordered by date; a task in it that is done on `date` is
 * returned unchanged.
 */
export function selectTasks(
  plan: PlanSpan,
  date: IsoDate,
  user: UserConditions,
  history: readonly Task[],
): Task[] {
  const day = getDayConditions(plan, date, user);
  const doneTasks = listDoneTasks(history).filter(task => task.date === date);
  return TASK_CATEGORIES.flatMap(category => {
    const isWithheld =
      user.practitioner.needsMedicalCare &&
      EXERCISE_CATEGORIES.includes(category);
    return (
      doneTasks.find(task => task.category === category) ??
      (isWithheld ? [] : selectTask(category, date, day, history))
    );
  });
}

/** Returns the tasks that a later `date` would have, given ordinary days until then. */
export function previewTasks(
  plan: Plan,
  date: IsoDate,
  user: UserConditions,
  history: readonly Task[],
): Task[] {
  const ordinaryUser = { ...user, phase: null, gentleReason: null };
  const tasks = [...history];
  for (const nextDate of listDates(addDays(plan.currentDate, 1), date)) {
    tasks.push(...selectTasks(plan, nextDate, ordinaryUser, tasks));
  }
  return tasks.filter(task => task.date === date);
}
