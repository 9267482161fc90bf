import type { Migration } from '../types';

export const profileMigration: Migration = [
  `CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    age_years INTEGER NOT NULL,
    life_stage TEXT NOT NULL,
    dosha TEXT NOT NULL,
    wake_time TEXT NOT NULL,
    sleep_time TEXT NOT NULL,
    diet TEXT NOT NULL,
    sleep_quality INTEGER NOT NULL,
    symptoms TEXT NOT NULL,
    conditions TEXT NOT NULL,
    cycle_length_days INTEGER,
    is_irregular INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  `CREATE TABLE life_stage_changes (
    date TEXT PRIMARY KEY,
    life_stage TEXT NOT NULL,
    uses_hormonal_contraception INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE manual_readings (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    measured_at INTEGER NOT NULL,
    value REAL NOT NULL,
    diastolic REAL
  )`,
  'CREATE INDEX manual_readings_by_time ON manual_readings (measured_at)',
];
