import type {
  PracticeTemplate,
  TaskTiming,
} from '../../domain/plan/taskTemplate';
import type { TaskLevel, WeekTheme } from '../../domain/plan/types';
import {
  ASANA_IDS,
  PRANAYAMA_IDS,
  type LibraryItem,
  type PracticeGoal,
  type PracticeId,
} from '../../domain/practice/types';
import { LIBRARY_ITEMS } from '../library';

const INTENSITY_LEVELS: Record<LibraryItem['intensity'], TaskLevel> = {
  gentle: 1,
  moderate: 2,
  vigorous: 3,
};

const GOAL_THEMES: Record<PracticeGoal, WeekTheme> = {
  sleep: 'rest',
  rest: 'rest',
  periodComfort: 'rest',
  calm: 'calm',
  cooling: 'calm',
  energy: 'strength',
  circulation: 'nourishment',
  breath: 'rhythm',
};

const BEDTIME_PRACTICE_IDS: readonly PracticeId[] = [
  'shavasana',
  'baddhaKonasana',
  'bhramari',
  'dirghaRechaka',
  'udgeeth',
  'chandraBhedana',
];

function toTemplate(
  practiceId: PracticeId,
  wakingTiming: TaskTiming,
  bedTiming: TaskTiming,
): PracticeTemplate {
  const { intensity, goalTags, symptomTags, doshaTags, seasons } =
    LIBRARY_ITEMS[practiceId];
  return {
    id: practiceId,
    practiceId,
    timing: BEDTIME_PRACTICE_IDS.includes(practiceId)
      ? bedTiming
      : wakingTiming,
    minLevel: INTENSITY_LEVELS[intensity],
    seasons,
    themes: goalTags.map(goal => GOAL_THEMES[goal]),
    symptoms: symptomTags,
    doshas: doshaTags,
  };
}

export const YOGA_TASKS = ASANA_IDS.map(id =>
  toTemplate(id, { afterWakingMin: 20 }, { beforeBedMin: 50 }),
);

export const PRANAYAMA_TASKS = PRANAYAMA_IDS.map(id =>
  toTemplate(id, { afterWakingMin: 30 }, { beforeBedMin: 40 }),
);
