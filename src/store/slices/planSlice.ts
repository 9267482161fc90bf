import type { PlanSpan } from '../../domain/plan/planCalendar';
import type { PlanType } from '../../domain/plan/types';
import type { ServiceContext } from '../../services/context';
import {
  acceptPhoneDate,
  declinePlanSwitch,
  switchPlan,
} from '../../services/plan/changePlan';
import {
  loadPlanSummary,
  type PlanSummary,
} from '../../services/plan/loadPlanSummary';
import { loadPlanDay, type PlanDay } from '../../services/plan/openPlanDay';
import {
  setTaskDone,
  type TaskUpdate,
  type TaskUpdateResult,
} from '../../services/plan/setTaskDone';
import { callService, serviceApi } from '../serviceApi';
import { withoutReloadRenders } from '../withoutReloadRenders';

const planQueries = serviceApi.injectEndpoints({
  endpoints: build => ({
    planDay: build.query<PlanDay | null, void>({
      queryFn: callService(loadPlanDay),
      providesTags: ['plan', 'profile', 'cycle', 'insights', 'manualReadings'],
    }),
    planSummary: build.query<PlanSummary, PlanSpan>({
      queryFn: callService(loadPlanSummary),
      providesTags: ['plan', 'cycle', 'insights'],
    }),
  }),
});

const planApi = planQueries.injectEndpoints({
  endpoints: build => ({
    setTaskDone: build.mutation<TaskUpdateResult, TaskUpdate>({
      queryFn: callService(setTaskDone),
      // The checkbox must respond at once, even while a band sync holds the database.
      onQueryStarted(
        { category, isDone },
        { dispatch, extra, queryFulfilled },
      ) {
        const patch = dispatch(
          planQueries.util.updateQueryData('planDay', undefined, planDay => {
            const task = planDay?.tasks.find(
              candidate => candidate.category === category,
            );
            if (task) {
              task.doneAt = isDone
                ? (extra as ServiceContext).clock.getTime()
                : null;
            }
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    switchPlan: build.mutation<void, PlanType>({
      queryFn: callService(switchPlan),
    }),
    declinePlanSwitch: build.mutation<void, void>({
      queryFn: callService(declinePlanSwitch),
    }),
    acceptPhoneDate: build.mutation<void, void>({
      queryFn: callService(acceptPhoneDate),
    }),
  }),
});

export const usePlanDayQuery = withoutReloadRenders(planApi.usePlanDayQuery);
export const {
  usePlanSummaryQuery,
  useSetTaskDoneMutation,
  useSwitchPlanMutation,
  useDeclinePlanSwitchMutation,
  useAcceptPhoneDateMutation,
} = planApi;
