import { findProfile } from '../../database/profileRepository';
import type { ServiceContext } from '../context';
import { readSetting } from '../settings';
import { ASSESSMENT_DRAFT_SETTING } from './onboardingSettings';

export type OnboardingStage = 'welcome' | 'assessment' | 'result' | 'finished';

export async function loadOnboardingStage(
  context: ServiceContext,
): Promise<OnboardingStage> {
  const profile = await context.database.read(findProfile);
  const draft = await readSetting(context, ASSESSMENT_DRAFT_SETTING);
  if (profile) {
    return draft ? 'result' : 'finished';
  }
  return draft ? 'assessment' : 'welcome';
}
