import type { CalendarDay } from '../../domain/cycle/calendarDays';
import type { CycleSummary } from '../../domain/cycle/summarizeCycle';
import type { CycleLog } from '../../domain/cycle/types';
import type { IsoDate } from '../../domain/dates';
import type { SafetyNotice } from '../../domain/safety/types';
import { getToday } from '../../services/context';
import { loadCycleMonth } from '../../services/cycle/loadCycleMonth';
import {
  confirmLongCycle,
  loadCycleOverview,
  type CycleScreenData,
} from '../../services/cycle/loadCycleOverview';
import { loadCycleSummary } from '../../services/cycle/loadCycleSummary';
import {
  loadPastCycles,
  type PastCyclePage,
} from '../../services/cycle/loadPastCycles';
import {
  removeCycleLog,
  saveCycleLog,
} from '../../services/cycle/saveCycleLog';
import { callService, serviceApi } from '../serviceApi';
import { withoutReloadRenders } from '../withoutReloadRenders';

/** Phases follow the logs, the life stage and the nightly temperatures. */
const PHASE_TOPICS = ['cycle', 'profile', 'insights'] as const;

const cycleApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    cycleSummary: build.query<CycleSummary, void>({
      queryFn: callService(context =>
        context.database.read(sql => loadCycleSummary(sql, getToday(context))),
      ),
      providesTags: PHASE_TOPICS,
    }),
    cycleOverview: build.query<CycleScreenData, void>({
      queryFn: callService(loadCycleOverview),
      providesTags: PHASE_TOPICS,
    }),
    cycleMonth: build.query<CalendarDay[], IsoDate>({
      queryFn: callService(loadCycleMonth),
      providesTags: PHASE_TOPICS,
    }),
    pastCycles: build.query<PastCyclePage, IsoDate>({
      queryFn: callService(loadPastCycles),
      providesTags: PHASE_TOPICS,
    }),
    saveCycleLog: build.mutation<SafetyNotice[], CycleLog>({
      queryFn: callService(saveCycleLog),
    }),
    removeCycleLog: build.mutation<void, IsoDate>({
      queryFn: callService(removeCycleLog),
    }),
    confirmLongCycle: build.mutation<void, IsoDate>({
      queryFn: callService(confirmLongCycle),
    }),
  }),
});

export const useCycleSummaryQuery = withoutReloadRenders(
  cycleApi.useCycleSummaryQuery,
);
export const useCycleOverviewQuery = withoutReloadRenders(
  cycleApi.useCycleOverviewQuery,
);
export const useCycleMonthQuery = withoutReloadRenders(
  cycleApi.useCycleMonthQuery,
);
export const {
  usePastCyclesQuery,
  useSaveCycleLogMutation,
  useRemoveCycleLogMutation,
  useConfirmLongCycleMutation,
} = cycleApi;
