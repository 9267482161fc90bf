import type { CyclePhase } from '../cycle/types';
import type { Localized } from '../language';
import type { PracticeId } from '../practice/types';
import type {
  Diet,
  Dosha,
  HealthCondition,
  LifeStage,
  Symptom,
} from '../profile/types';
import type { Season } from '../seasons';
import type { TaskLevel, WeekTheme } from './types';

/** What some diet excludes. `root` includes onion, garlic and ginger. */
export type FoodTrait =
  'dairy' | 'egg' | 'meat' | 'root' | 'fermented' | 'sprouted';

export type TaskTiming = { afterWakingMin: number } | { beforeBedMin: number };

interface TemplateRules {
  /** Stored with each task, so a released id is never removed or reused. */
  id: string;
  timing?: TaskTiming;
  /** The first level at which the task appears; 1 when absent. */
  minLevel?: TaskLevel;
  /** Withholds the task on a gentle day. */
  isDemanding?: boolean;
  excludedLifeStages?: readonly LifeStage[];
  excludedConditions?: readonly HealthCondition[];

  // Restrictions: when present, the task is only for these cases.
  lifeStages?: readonly LifeStage[];
  diets?: readonly Diet[];
  phases?: readonly CyclePhase[];
  isPremenstrual?: boolean;
  seasons?: readonly Season[];
  sleepsDuring?: 'night' | 'day';
  needsDaylight?: boolean;
  foodTraits?: readonly FoodTrait[];

  // Preferences: a match makes the task come sooner and more often.
  themes?: readonly WeekTheme[];
  symptoms?: readonly Symptom[];
  doshas?: readonly Dosha[];
}

export interface PracticeTemplate extends TemplateRules {
  practiceId: PracticeId;
}

export interface HabitTemplate extends TemplateRules {
  title: Localized;
  instruction: Localized;
}

export interface BreathingTemplate extends HabitTemplate {
  inhaleSeconds: number;
  exhaleSeconds: number;
}

export type TaskTemplate = PracticeTemplate | HabitTemplate | BreathingTemplate;
