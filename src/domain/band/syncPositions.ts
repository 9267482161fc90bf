import { getDayStart, HOUR_MS, toIsoDate, type Timestamp } from '../dates';
import { BAND_SERIES, type BandSeries, type PairedBand } from './types';

/** A band stores an hour's totals late, so the last hours are read again. */
const OVERLAP_MS = 3 * HOUR_MS;

/**
 * Returns the time from which each series must be read: the start of its last
 * synced day, because that day's steps and sleep can still have grown.
 */
export function getSyncStarts({
  syncPositions,
  importFrom,
}: Pick<PairedBand, 'syncPositions' | 'importFrom'>): Record<
  BandSeries,
  Timestamp
> {
  const entries = BAND_SERIES.map(series => {
    const position = syncPositions[series];
    const start =
      position === undefined
        ? 0
        : getDayStart(toIsoDate(position - OVERLAP_MS));
    return [series, Math.max(start, importFrom)];
  });
  return Object.fromEntries(entries);
}

/** Moves every supported series that is not in `incompleteSeries` to `position`. */
export function advanceSyncPositions(
  { syncPositions, supportedMetrics }: PairedBand,
  incompleteSeries: readonly BandSeries[],
  position: Timestamp,
): PairedBand['syncPositions'] {
  const entries = supportedMetrics
    .filter(series => !incompleteSeries.includes(series))
    .map(series => [series, position]);
  return { ...syncPositions, ...Object.fromEntries(entries) };
}
