import type { AlertRecord } from '../../domain/alerts/types';
import {
  ALERT_PAGE_SIZE,
  countUnreadAlerts,
  dismissAlert,
  loadAlert,
  loadAlertPage,
  markAlertsSeen,
} from '../../services/alerts/alertList';
import {
  answerNotificationPrompt,
  isNotificationPromptDue,
} from '../../services/alerts/notificationPrompt';
import { callService, serviceApi } from '../serviceApi';

export const {
  useAlertPagesInfiniteQuery,
  useAlertQuery,
  useUnreadAlertCountQuery,
  useMarkAlertsSeenMutation,
  useDismissAlertMutation,
  useIsNotificationPromptDueQuery,
  useAnswerNotificationPromptMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    alertPages: build.infiniteQuery<AlertRecord[], void, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, pageIndex) =>
          page.length === ALERT_PAGE_SIZE ? pageIndex + 1 : undefined,
      },
      queryFn: callService((context, { pageParam }) =>
        loadAlertPage(context, pageParam),
      ),
      providesTags: ['alerts'],
    }),
    alert: build.query<AlertRecord | null, number>({
      queryFn: callService(loadAlert),
      providesTags: ['alerts'],
    }),
    unreadAlertCount: build.query<number, void>({
      queryFn: callService(countUnreadAlerts),
      providesTags: ['alerts'],
    }),
    markAlertsSeen: build.mutation<void, void>({
      queryFn: callService(markAlertsSeen),
    }),
    dismissAlert: build.mutation<void, number>({
      queryFn: callService(dismissAlert),
    }),
    isNotificationPromptDue: build.query<boolean, void>({
      queryFn: callService(isNotificationPromptDue),
      // Pairing changes 'insights'; 'band' also changes with each step of a sync.
      providesTags: ['settings', 'insights'],
    }),
    answerNotificationPrompt: build.mutation<void, { isAccepted: boolean }>({
      queryFn: callService(answerNotificationPrompt),
    }),
  }),
});
