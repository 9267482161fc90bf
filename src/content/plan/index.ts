import type { Localized } from '../../domain/language';
import type { TaskTemplate } from '../../domain/plan/taskTemplate';
import type { Task, TaskCategory } from '../../domain/plan/types';
import { LIBRARY_ITEMS } from '../library';
import { BREATHING_TASKS } from './breathingTasks';
import { NUTRITION_TASKS } from './nutritionTasks';
import { PRANAYAMA_TASKS, YOGA_TASKS } from './practiceTasks';
import { SLEEP_TASKS } from './sleepTasks';

export const TASK_CATALOGUE: Record<TaskCategory, readonly TaskTemplate[]> = {
  yoga: YOGA_TASKS,
  pranayama: PRANAYAMA_TASKS,
  nutrition: NUTRITION_TASKS,
  breathing: BREATHING_TASKS,
  sleep: SLEEP_TASKS,
};

export function getTaskTemplate({ category, templateId }: Task): TaskTemplate {
  const template = TASK_CATALOGUE[category].find(({ id }) => id === templateId);
  if (!template) {
    throw new Error(
      `Category ${category} has no template with id ${templateId}`,
    );
  }
  return template;
}

export function getTaskTitle(task: Task): Localized {
  const template = getTaskTemplate(task);
  return 'practiceId' in template
    ? LIBRARY_ITEMS[template.practiceId].title
    : template.title;
}
