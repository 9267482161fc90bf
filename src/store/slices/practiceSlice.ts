import type {
  PracticeGoal,
  PracticeId,
  PractitionerState,
} from '../../domain/practice/types';
import { getToday, type Topic } from '../../services/context';
import { loadPractitionerState } from '../../services/practice/loadPractitionerState';
import { loadSuggestedPractice } from '../../services/practice/loadSuggestedPractice';
import { callService, serviceApi } from '../serviceApi';
import { withoutReloadRenders } from '../withoutReloadRenders';

const PRACTITIONER_TOPICS: Topic[] = ['profile', 'cycle', 'manualReadings'];

const practiceApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    practitionerState: build.query<PractitionerState, void>({
      queryFn: callService(context =>
        context.database.read(sql =>
          loadPractitionerState(sql, getToday(context)),
        ),
      ),
      providesTags: PRACTITIONER_TOPICS,
    }),
    suggestedPractice: build.query<PracticeId | null, PracticeGoal>({
      queryFn: callService((context, goal) =>
        context.database.read(sql =>
          loadSuggestedPractice(sql, goal, getToday(context)),
        ),
      ),
      providesTags: PRACTITIONER_TOPICS,
    }),
  }),
});

export const usePractitionerStateQuery = withoutReloadRenders(
  practiceApi.usePractitionerStateQuery,
);
export const useSuggestedPracticeQuery = withoutReloadRenders(
  practiceApi.useSuggestedPracticeQuery,
);
