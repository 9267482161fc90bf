import type { AssessmentDraft } from '../../domain/profile/assessment';
import type { Setting } from '../settings';

/**
 * The first assessment, from the accepted disclaimer until she leaves the
 * result screen. It lets an interrupted onboarding resume.
 */
export const ASSESSMENT_DRAFT_SETTING: Setting<AssessmentDraft | null> = {
  key: 'assessmentDraft',
  defaultValue: null,
};
