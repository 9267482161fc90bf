import type { PairedBand } from '../domain/band/types';
import type { IsoDate } from '../domain/dates';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './types';

type JsonColumn = 'supportedMetrics' | 'syncPositions';
type PairedBandRow = Omit<PairedBand, JsonColumn> & Record<JsonColumn, string>;

export async function findPairedBand(
  sql: SqlExecutor,
): Promise<PairedBand | null> {
  const [row] = await sql.execute<PairedBandRow>(
    `SELECT id, name, battery, supported_metrics AS supportedMetrics,
      memory_days AS memoryDays, paired_at AS pairedAt,
      import_from AS importFrom, sync_positions AS syncPositions,
      last_sync_at AS lastSyncAt, last_reading_at AS lastReadingAt,
      last_misdated_at AS lastMisdatedAt
    FROM paired_band`,
  );
  if (!row) {
    return null;
  }
  return {
    ...row,
    supportedMetrics: JSON.parse(row.supportedMetrics),
    syncPositions: JSON.parse(row.syncPositions),
  };
}

/** Replaces the paired band; there is at most one. */
export async function savePairedBand(
  sql: SqlExecutor,
  band: PairedBand,
): Promise<void> {
  await deletePairedBand(sql);
  await insertRows(
    sql,
    `INSERT INTO paired_band (id, name, battery, supported_metrics, memory_days,
      paired_at, import_from, sync_positions, last_sync_at, last_reading_at,
      last_misdated_at)`,
    [
      [
        band.id,
        band.name,
        band.battery,
        JSON.stringify(band.supportedMetrics),
        band.memoryDays,
        band.pairedAt,
        band.importFrom,
        JSON.stringify(band.syncPositions),
        band.lastSyncAt,
        band.lastReadingAt,
        band.lastMisdatedAt,
      ],
    ],
  );
}

export async function deletePairedBand(sql: SqlExecutor): Promise<void> {
  await sql.execute('DELETE FROM paired_band');
}

/** Gives a band a new id without starting a new period, because its sensors are the same. */
export async function replaceBandId(
  sql: SqlExecutor,
  oldId: string,
  newId: string,
): Promise<void> {
  await sql.execute('UPDATE paired_band SET id = ? WHERE id = ?', [
    newId,
    oldId,
  ]);
  await sql.execute('UPDATE band_periods SET band_id = ? WHERE band_id = ?', [
    newId,
    oldId,
  ]);
}

/** Records that `bandId` supplies the readings from `firstDate` on. */
export async function recordBandPeriod(
  sql: SqlExecutor,
  bandId: string,
  firstDate: IsoDate,
): Promise<void> {
  await sql.execute('DELETE FROM band_periods WHERE first_date >= ?', [
    firstDate,
  ]);
  await sql.execute(
    `INSERT INTO band_periods (first_date, band_id) SELECT ?, ?
    WHERE ? IS NOT (SELECT band_id FROM band_periods ORDER BY first_date DESC LIMIT 1)`,
    [firstDate, bandId, bandId],
  );
}

/**
 * Returns each date on which one band replaced another, oldest first. Values
 * on the two sides of such a date come from different sensors.
 */
export async function listBandChangeDates(
  sql: SqlExecutor,
): Promise<IsoDate[]> {
  const rows = await sql.execute<{ firstDate: IsoDate }>(
    'SELECT first_date AS firstDate FROM band_periods ORDER BY first_date',
  );
  return rows.slice(1).map(row => row.firstDate);
}
