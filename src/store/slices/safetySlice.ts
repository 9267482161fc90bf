import type { SafetyNotice } from '../../domain/safety/types';
import { loadOverdueRechecks } from '../../services/safety/loadOverdueRechecks';
import {
  acknowledgeNotice,
  isNoticeAcknowledged,
} from '../../services/safety/noticeAcknowledgement';
import { callService, serviceApi } from '../serviceApi';

export const {
  useOverdueRechecksQuery,
  useIsNoticeAcknowledgedQuery,
  useAcknowledgeNoticeMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    overdueRechecks: build.query<SafetyNotice[], void>({
      queryFn: callService(loadOverdueRechecks),
      providesTags: ['manualReadings', 'profile'],
    }),
    isNoticeAcknowledged: build.query<boolean, SafetyNotice>({
      queryFn: callService(isNoticeAcknowledged),
      providesTags: ['settings'],
    }),
    acknowledgeNotice: build.mutation<void, SafetyNotice>({
      queryFn: callService(acknowledgeNotice),
    }),
  }),
});
