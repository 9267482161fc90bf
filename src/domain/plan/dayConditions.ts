import type { CyclePhase } from '../cycle/types';
import type { IsoDate } from '../dates';
import type { PractitionerState } from '../practice/types';
import type { Diet } from '../profile/types';
import { getScoreLevel } from '../scores/levels';
import { getPlanWeek, type PlanSpan } from './planCalendar';
import type { Routine } from './routine';
import type { GentleReason, Season, TaskLevel, WeekTheme } from './types';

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

function getSeason(date: IsoDate): Season {
  const month = Number(date.slice(5, 7));
  if (month === 12 || month <= 2) {
    return 'winter';
  }
  if (month <= 6) {
    return 'summer';
  }
  return month <= 9 ? 'monsoon' : 'autumn';
}

/** The plan never assigns level 3 in these cases, even where it is not contraindicated. */
function getMaxLevel({
  practitioner,
  gentleReason,
}: UserConditions): TaskLevel {
  if (gentleReason) {
    return 1;
  }
  const { lifeStage, isMenstruating, ageYears } = practitioner;
  const isLimited =
    lifeStage === 'pregnant' ||
    lifeStage === 'postpartum' ||
    isMenstruating ||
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
