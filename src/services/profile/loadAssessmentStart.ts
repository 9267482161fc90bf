import { findActivePlan } from '../../database/planRepository';
import { findProfile } from '../../database/profileRepository';
import type { PlanType } from '../../domain/plan/types';
import type { AssessmentDraft } from '../../domain/profile/assessment';
import { hasMenstrualCycles } from '../../domain/profile/types';
import { getToday, type ServiceContext } from '../context';
import { loadCycleSummary } from '../cycle/loadCycleSummary';
import { readSetting } from '../settings';
import { ASSESSMENT_DRAFT_SETTING } from './onboardingSettings';

export interface AssessmentStart {
  draft: AssessmentDraft;
  isEditing: boolean;
  activePlanType: PlanType | null;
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
    const { lastPeriodStart } = await loadCycleSummary(sql, getToday(context));
    const periodAnswers = hasMenstrualCycles(profile.lifeStage)
      ? { lastPeriodStart }
      : { cycleLengthDays: undefined, isIrregular: undefined };
    return {
      draft: { answers: { ...profile, ...periodAnswers }, questionIndex: 0 },
      isEditing: true,
      activePlanType: (await findActivePlan(sql))?.type ?? null,
    };
  });
}
