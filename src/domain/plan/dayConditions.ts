import type { CyclePhase } from '../cycle/types';
import type { IsoDate } from '../dates';
import { ADULT_AGE_YEARS } from '../practice/contraindications';
import type { PractitionerState } from '../practice/types';
import { isMaternalStage, type Diet } from '../profile/types';
import { getScoreLevel } from '../scores/levels';
import { getSeason, type Season } from '../seasons';
import { getPlanWeek, type PlanSpan } from './planCalendar';
import type { Routine } from './routine';
import type { GentleReason, TaskLevel, WeekTheme } from './types';

/** The facts about her that decide a day's tasks. */
export interface UserConditions {
  practitioner: PractitionerState;
  routine: Routine;
  diet: Diet;
  phase: CyclePhase | null;
  gentleReason: GentleReason | null;
}

export interface DayConditions extends UserConditions {
  season: Season;
  theme: WeekTheme;
  level: TaskLevel;
}

const MIN_OLDER_AGE_YEARS = 60;

export function getGentleReason(
  { hasSafetyNotice }: PractitionerState,
  recoveryScore: number | null,
): GentleReason | null {
  if (hasSafetyNotice) {
    return 'safetyNotice';
  }
  return recoveryScore !== null && getScoreLevel(recoveryScore) !== 'usual'
    ? 'lowRecovery'
    : null;
}

/** The plan assigns less than the library allows, because she did not choose the task. */
function getMaxLevel({
  practitioner,
  gentleReason,
}: UserConditions): TaskLevel {
  const { lifeStage, conditions, cycleStatus, ageYears } = practitioner;
  if (gentleReason || conditions.includes('recentSurgery')) {
    return 1;
  }
  const isLimited =
    isMaternalStage(lifeStage) ||
    practitioner.isMenstruating ||
    practitioner.isPremenstrual ||
    cycleStatus === 'late' ||
    ageYears < ADULT_AGE_YEARS ||
    ageYears >= MIN_OLDER_AGE_YEARS;
  return isLimited ? 2 : 3;
}

export function getDayConditions(
  plan: PlanSpan,
  date: IsoDate,
  user: UserConditions,
): DayConditions {
  const { theme, level } = getPlanWeek(plan, date);
  const maxLevel = getMaxLevel(user);
  return {
    ...user,
    season: getSeason(date),
    theme,
    level: level > maxLevel ? maxLevel : level,
  };
}
