import type { Migration } from '../types';

export const bandMigration: Migration = [
  `CREATE TABLE paired_band (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    battery INTEGER,
    supported_metrics TEXT NOT NULL,
    memory_days INTEGER NOT NULL,
    paired_at INTEGER NOT NULL,
    import_from INTEGER NOT NULL,
    sync_positions TEXT NOT NULL,
    last_sync_at INTEGER NOT NULL,
    last_reading_at INTEGER,
    last_misdated_at INTEGER
  )`,
  `CREATE TABLE band_periods (
    first_date TEXT PRIMARY KEY,
    band_id TEXT NOT NULL
  ) WITHOUT ROWID`,
];
