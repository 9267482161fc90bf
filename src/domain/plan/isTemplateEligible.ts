import { LIBRARY_ITEMS } from '../../content/library';
import { isPracticeSafe } from '../practice/contraindications';
import type { Diet } from '../profile/types';
import type { DayConditions } from './dayConditions';
import {
  isDaylight,
  isDaySleeper,
  resolveTiming,
  type Routine,
} from './routine';
import type { FoodTrait, TaskTemplate } from './taskTemplate';
import type { TaskCategory } from './types';

const EXCLUDED_FOOD_TRAITS: Record<Diet, readonly FoodTrait[]> = {
  nonVegetarian: [],
  eggs: ['meat'],
  vegetarian: ['meat', 'egg'],
  vegan: ['meat', 'egg', 'dairy'],
  jain: ['meat', 'egg', 'root', 'fermented', 'sprouted'],
};

function isAllowed<Value>(
  allowedValues: readonly Value[] | undefined,
  value: Value,
): boolean {
  return !allowedValues || allowedValues.includes(value);
}

function fitsRoutine(
  { sleepsDuring, needsDaylight, timing }: TaskTemplate,
  routine: Routine,
): boolean {
  if (sleepsDuring && isDaySleeper(routine) !== (sleepsDuring === 'day')) {
    return false;
  }
  return (
    !needsDaylight || !timing || isDaylight(resolveTiming(timing, routine))
  );
}

function fitsDiet(
  { foodTraits = [], timing }: TaskTemplate,
  { diet, routine }: DayConditions,
): boolean {
  // Jain practice is to eat only between sunrise and sunset.
  if (
    diet === 'jain' &&
    timing &&
    !isDaylight(resolveTiming(timing, routine))
  ) {
    return false;
  }
  return !foodTraits.some(trait => EXCLUDED_FOOD_TRAITS[diet].includes(trait));
}

export function isTemplateEligible(
  template: TaskTemplate,
  category: TaskCategory,
  day: DayConditions,
): boolean {
  return (
    (template.minLevel ?? 1) <= day.level &&
    !(template.isDemanding && day.gentleReason) &&
    isAllowed(template.lifeStages, day.practitioner.lifeStage) &&
    !template.excludedLifeStages?.includes(day.practitioner.lifeStage) &&
    !template.excludedConditions?.some(condition =>
      day.practitioner.conditions.includes(condition),
    ) &&
    isAllowed(template.diets, day.diet) &&
    isAllowed(template.phases, day.phase) &&
    (!template.isPremenstrual || day.practitioner.isPremenstrual) &&
    isAllowed(template.seasons, day.season) &&
    (category !== 'nutrition' || fitsDiet(template, day)) &&
    fitsRoutine(template, day.routine) &&
    (!('practiceId' in template) ||
      isPracticeSafe(LIBRARY_ITEMS[template.practiceId], day.practitioner))
  );
}
