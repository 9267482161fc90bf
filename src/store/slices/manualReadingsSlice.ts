import type {
  ManualMeasurement,
  ManualReading,
} from '../../domain/manual/types';
import {
  addManualReading,
  loadManualReadings,
  removeManualReading,
} from '../../services/manual/manualReadings';
import { callService, serviceApi } from '../serviceApi';

export const {
  useManualReadingsQuery,
  useAddManualReadingMutation,
  useRemoveManualReadingMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    manualReadings: build.query<ManualReading[], number>({
      queryFn: callService(loadManualReadings),
      providesTags: ['manualReadings'],
    }),
    addManualReading: build.mutation<void, ManualMeasurement>({
      queryFn: callService(addManualReading),
    }),
    removeManualReading: build.mutation<void, number>({
      queryFn: callService(removeManualReading),
    }),
  }),
});
