import type { AssessmentDraft } from '../../domain/profile/assessment';
import type { Profile } from '../../domain/profile/types';
import {
  loadAssessmentStart,
  type AssessmentStart,
} from '../../services/profile/loadAssessmentStart';
import {
  loadOnboardingStage,
  type OnboardingStage,
} from '../../services/profile/loadOnboardingStage';
import { loadProfile } from '../../services/profile/loadProfile';
import { ASSESSMENT_DRAFT_SETTING } from '../../services/profile/onboardingSettings';
import {
  saveProfile,
  type ProfileUpdate,
} from '../../services/profile/saveProfile';
import { readSetting, writeSetting } from '../../services/settings';
import { callService, serviceApi } from '../serviceApi';
import { withoutReloadRenders } from '../withoutReloadRenders';

const profileApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    onboardingStage: build.query<OnboardingStage, void>({
      queryFn: callService(loadOnboardingStage),
      providesTags: ['profile', 'settings'],
    }),
    profile: build.query<Profile | null, void>({
      queryFn: callService(loadProfile),
      providesTags: ['profile'],
    }),
    assessmentStart: build.query<AssessmentStart, void>({
      queryFn: callService(loadAssessmentStart),
      // The screen copies it into its own state, so each visit needs a new read.
      keepUnusedDataFor: 0,
    }),
    assessmentDraft: build.query<AssessmentDraft | null, void>({
      queryFn: callService(context =>
        readSetting(context, ASSESSMENT_DRAFT_SETTING),
      ),
      providesTags: ['settings'],
    }),
    saveAssessmentDraft: build.mutation<void, AssessmentDraft | null>({
      queryFn: callService((context, draft) =>
        writeSetting(context, ASSESSMENT_DRAFT_SETTING, draft),
      ),
    }),
    saveProfile: build.mutation<void, ProfileUpdate>({
      queryFn: callService(saveProfile),
    }),
  }),
});

export const useOnboardingStageQuery = withoutReloadRenders(
  profileApi.useOnboardingStageQuery,
);
export const useProfileQuery = withoutReloadRenders(profileApi.useProfileQuery);
export const {
  useAssessmentStartQuery,
  useAssessmentDraftQuery,
  useSaveAssessmentDraftMutation,
  useSaveProfileMutation,
} = profileApi;
