import type { PairedBand } from '../../domain/band/types';
import type { Timestamp } from '../../domain/dates';
import type { BandInfo } from '../devices/bandLink';

/** Returns `band` with what it reported about itself on connecting. */
export function applyBandInfo(
  band: PairedBand,
  { supportedMetrics, memoryDays, clockResetAt }: BandInfo,
  now: Timestamp,
): PairedBand {
  // A reset under a phone clock that was ahead must not block imports until that date.
  const isOutdated = clockResetAt !== null && band.importFrom > now;
  return {
    ...band,
    supportedMetrics,
    memoryDays,
    importFrom: Math.max(isOutdated ? 0 : band.importFrom, clockResetAt ?? 0),
    lastMisdatedAt: clockResetAt ?? band.lastMisdatedAt,
  };
}
