import { savePairedBand } from '../../database/bandRepository';
import type { SqlExecutor } from '../../database/types';
import { advanceSyncPositions } from '../../domain/band/syncPositions';
import type { PairedBand } from '../../domain/band/types';
import type { Timestamp } from '../../domain/dates';
import type { ReadingBatch } from '../../domain/readings/types';
import { isMisdated } from '../../domain/readings/validateBatch';
import type { BandHistory } from '../devices/bandLink';
import { storeReadingBatch } from '../insights/storeReadingBatch';

/** Stores her part of `batch`, and returns `band` with its hints updated. */
async function importBatch(
  sql: SqlExecutor,
  band: PairedBand,
  batch: ReadingBatch,
  now: Timestamp,
): Promise<{ band: PairedBand; hasMisdatedRows: boolean }> {
  // Misdated rows pass on to validation, which counts and drops them.
  const isIncluded = (time: Timestamp): boolean =>
    time >= band.importFrom || isMisdated(time, now);
  const readings = batch.readings.filter(row => isIncluded(row.measuredAt));
  const sleepSessions = batch.sleepSessions.filter(row =>
    isIncluded(row.startedAt),
  );
  const { misdatedCount, lastReadingAt } = await storeReadingBatch(
    sql,
    { ...batch, readings, sleepSessions },
    now,
  );
  const hasMisdatedRows = misdatedCount > 0;
  return {
    hasMisdatedRows,
    band: {
      ...band,
      lastReadingAt:
        lastReadingAt === null
          ? band.lastReadingAt
          : Math.max(lastReadingAt, band.lastReadingAt ?? 0),
      lastMisdatedAt: hasMisdatedRows ? now : band.lastMisdatedAt,
    },
  };
}

export async function storeLiveBatch(
  sql: SqlExecutor,
  band: PairedBand,
  batch: ReadingBatch,
  now: Timestamp,
): Promise<void> {
  const imported = await importBatch(sql, band, batch, now);
  await savePairedBand(sql, { ...imported.band, lastSyncAt: now });
}

/**
 * Stores `history`, which was requested at `readAt`, together with the sync
 * positions, so that a position never runs ahead of the stored data.
 */
export async function storeHistory(
  sql: SqlExecutor,
  band: PairedBand,
  { batch, incompleteSeries, battery }: BandHistory,
  { readAt, now }: { readAt: Timestamp; now: Timestamp },
): Promise<void> {
  const imported = await importBatch(sql, band, batch, now);
  // A phone clock that is ahead would skip what the band records until then.
  const position = Math.min(
    readAt,
    imported.band.lastReadingAt ?? band.pairedAt,
  );
  await savePairedBand(sql, {
    ...imported.band,
    battery: battery ?? band.battery,
    lastSyncAt: now,
    syncPositions: imported.hasMisdatedRows
      ? band.syncPositions
      : advanceSyncPositions(band, incompleteSeries, position),
  });
}
