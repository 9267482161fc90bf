import type { BandSeries } from '../../domain/band/types';
import {
  loadBandStatus,
  type BandStatus,
} from '../../services/band/loadBandStatus';
import { syncBand } from '../../services/band/syncBand';
import { unpairBand } from '../../services/band/unpairBand';
import { callService, serviceApi } from '../serviceApi';

export const {
  useBandStatusQuery,
  useSyncBandMutation,
  useUnpairBandMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    bandStatus: build.query<BandStatus, void>({
      queryFn: callService(loadBandStatus),
      providesTags: ['band'],
    }),
    syncBand: build.mutation<void, void>({ queryFn: callService(syncBand) }),
    unpairBand: build.mutation<void, void>({
      queryFn: callService(unpairBand),
    }),
  }),
});

/** Unlike the whole status, this does not change with each step of a sync. Undefined while loading. */
export function useBandMetrics(): BandSeries[] | null | undefined {
  return useBandStatusQuery(undefined, {
    selectFromResult: ({ data }) => ({
      metrics: data && (data.device?.supportedMetrics ?? null),
    }),
  }).metrics;
}
