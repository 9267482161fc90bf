import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { DataSummary } from '../../domain/privacy/types';
import {
  loadNotificationStatus,
  setNotificationsEnabled,
  type NotificationStatus,
} from '../../services/alerts/notificationStatus';
import {
  clearErrorLog,
  loadErrorLog,
  type ErrorLogEntry,
} from '../../services/errorLog/errorLog';
import {
  deleteAllData,
  isDeletionPending,
} from '../../services/privacy/deleteAllData';
import { loadDataSummary } from '../../services/privacy/loadDataSummary';
import { callService, serviceApi } from '../serviceApi';

function waitForOtherCalls({
  dispatch,
  endpoint,
}: BaseQueryApi): Promise<unknown> {
  const { getRunningQueriesThunk, getRunningMutationsThunk } = serviceApi.util;
  return Promise.all([
    ...dispatch(getRunningQueriesThunk()),
    ...dispatch(getRunningMutationsThunk()).filter(
      mutation => mutation.arg.endpointName !== endpoint,
    ),
  ]);
}

export const {
  useNotificationStatusQuery,
  useSetNotificationsEnabledMutation,
  useDataSummaryQuery,
  useErrorLogQuery,
  useClearErrorLogMutation,
  useIsDeletionPendingQuery,
  useDeleteAllDataMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    notificationStatus: build.query<NotificationStatus, void>({
      queryFn: callService(loadNotificationStatus),
      providesTags: ['settings'],
    }),
    setNotificationsEnabled: build.mutation<NotificationStatus, boolean>({
      queryFn: callService(setNotificationsEnabled),
    }),
    dataSummary: build.query<DataSummary, void>({
      queryFn: callService(loadDataSummary),
      // Only a sync can change it while its screen is open, and each visit reads it anew.
      providesTags: ['insights'],
      keepUnusedDataFor: 0,
    }),
    errorLog: build.query<ErrorLogEntry[], void>({
      queryFn: callService(loadErrorLog),
      providesTags: ['errorLog'],
    }),
    clearErrorLog: build.mutation<void, void>({
      queryFn: callService(clearErrorLog),
    }),
    // It has no tag: it tells whether the launch found an unfinished deletion.
    isDeletionPending: build.query<boolean, void>({
      queryFn: callService(isDeletionPending),
    }),
    deleteAllData: build.mutation<void, void>({
      queryFn: (argument, api) =>
        callService<void, void>(context =>
          deleteAllData(context, () => waitForOtherCalls(api)),
        )(argument, api),
    }),
  }),
});
