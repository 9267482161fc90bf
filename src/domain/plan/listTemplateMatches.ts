import type { CyclePhase } from '../cycle/types';
import type { DayConditions } from './dayConditions';
import type { TaskTemplate } from './taskTemplate';
import type { TaskReason, WeekTheme } from './types';

interface TemplateMatch {
  /** Null for a match that is too loose to be shown to her. */
  reason: TaskReason | null;
  weight: number;
}

const PHASE_THEMES: Record<CyclePhase, WeekTheme> = {
  menstruation: 'rest',
  follicular: 'strength',
  ovulation: 'strength',
  luteal: 'calm',
};

/** Returns the ways in which an eligible `template` suits the day, most specific first. */
export function listTemplateMatches(
  template: TaskTemplate,
  day: DayConditions,
): TemplateMatch[] {
  const {
    lifeStages,
    phases,
    seasons,
    themes = [],
    symptoms = [],
    doshas = [],
  } = template;
  const symptom = day.practitioner.symptoms.find(candidate =>
    symptoms.includes(candidate),
  );
  const matches: (TemplateMatch | false | null | undefined)[] = [
    lifeStages && { reason: day.practitioner.lifeStage, weight: 2 },
    phases && { reason: day.phase, weight: 3 },
    symptom && { reason: symptom, weight: 0.8 },
    seasons && { reason: day.season, weight: 0.5 },
    themes.includes(day.theme) && { reason: 'theme', weight: 1.5 },
    doshas.includes(day.practitioner.dosha) && {
      reason: day.practitioner.dosha,
      weight: 0.4,
    },
    day.phase &&
      themes.includes(PHASE_THEMES[day.phase]) && { reason: null, weight: 0.5 },
  ];
  return matches.filter(match => !!match);
}
