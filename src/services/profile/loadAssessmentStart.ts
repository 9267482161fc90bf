import { findLatestPeriod } from '../../database/periodRepository';
import { findActivePlan } from '../../database/planRepository';
import {
  findProfile,
  listLifeStageChanges,
} from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/types';
import type { IsoDate } from '../../domain/dates';
import type { PlanType } from '../../domain/plan/types';
import type {
  AssessmentAnswers,
  AssessmentDraft,
} from '../../domain/profile/assessment';
import { hasMenstrualCycles, type Profile } from '../../domain/profile/types';
import { getToday, type ServiceContext } from '../context';
import { loadCycleSummary } from '../cycle/loadCycleSummary';
import { readSetting } from '../settings';
import { ASSESSMENT_DRAFT_SETTING } from './onboardingSettings';

export interface AssessmentStart {
  draft: AssessmentDraft;
  isEditing: boolean;
  activePlanType: PlanType | null;
}

/** In a stage without cycles, only a period that she logged during that stage is offered. */
async function loadPeriodAnswers(
  sql: SqlExecutor,
  { lifeStage }: Profile,
  today: IsoDate,
): Promise<AssessmentAnswers> {
  if (hasMenstrualCycles(lifeStage)) {
    const { lastPeriodStart } = await loadCycleSummary(sql, today);
    return { lastPeriodStart };
  }
  const stageDate = (await listLifeStageChanges(sql)).at(-1)?.date ?? today;
  const startDate = (await findLatestPeriod(sql, today))?.startDate;
  return {
    lastPeriodStart: startDate && startDate > stageDate ? startDate : undefined,
    cycleLengthDays: undefined,
    isIrregular: undefined,
  };
}

/** Returns her profile as answers, or else the first assessment's saved draft. */
export async function loadAssessmentStart(
  context: ServiceContext,
): Promise<AssessmentStart> {
  const savedDraft = await readSetting(context, ASSESSMENT_DRAFT_SETTING);
  return context.database.read(async sql => {
    const profile = await findProfile(sql);
    if (!profile) {
      return {
        draft: savedDraft ?? { answers: {}, questionIndex: 0 },
        isEditing: false,
        activePlanType: null,
      };
    }
    const periodAnswers = await loadPeriodAnswers(
      sql,
      profile,
      getToday(context),
    );
    return {
      draft: { answers: { ...profile, ...periodAnswers }, questionIndex: 0 },
      isEditing: true,
      activePlanType: (await findActivePlan(sql))?.type ?? null,
    };
  });
}
