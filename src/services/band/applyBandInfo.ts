import type { PairedBand } from '../../domain/band/types';
import type { BandInfo } from '../devices/bandLink';

/** Returns `band` with what it reported about itself on connecting. */
export function applyBandInfo(
  band: PairedBand,
  { supportedMetrics, memoryDays, clockResetAt }: BandInfo,
): PairedBand {
  return {
    ...band,
    supportedMetrics,
    memoryDays,
    importFrom: Math.max(band.importFrom, clockResetAt ?? 0),
    lastMisdatedAt: clockResetAt ?? band.lastMisdatedAt,
  };
}
