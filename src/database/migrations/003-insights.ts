import type { Migration } from '../types';

export const insightsMigration: Migration = [
  // `id` packs the instant and the metric into the rowid, so the table needs no index.
  `CREATE TABLE readings (
    id INTEGER PRIMARY KEY,
    scaled_value INTEGER NOT NULL,
    coverage_min INTEGER NOT NULL
  )`,
  `CREATE TABLE sleep_sessions (
    started_at INTEGER PRIMARY KEY,
    ended_at INTEGER NOT NULL,
    rem_min REAL NOT NULL,
    deep_min REAL NOT NULL,
    light_min REAL NOT NULL,
    awake_min REAL NOT NULL
  )`,
  `CREATE TABLE daily_vitals (
    date TEXT PRIMARY KEY,
    wear_minutes INTEGER NOT NULL,
    steps INTEGER,
    night_ended_at INTEGER,
    rhr REAL,
    sleeping_hr REAL,
    hrv REAL,
    spo2 REAL,
    resp_rate REAL,
    skin_temp REAL,
    sleep_min REAL,
    sleep_efficiency REAL,
    deep_min REAL,
    rem_min REAL
  ) WITHOUT ROWID`,
  // The episodes that are open at the end of each evaluated date, as JSON.
  `CREATE TABLE daily_episodes (
    date TEXT PRIMARY KEY,
    episodes TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE insights_progress (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    stale_date TEXT,
    evaluated_date TEXT
  )`,
  `CREATE TABLE alerts (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    raised_at INTEGER NOT NULL,
    last_date TEXT NOT NULL,
    finding TEXT NOT NULL,
    is_follow_up INTEGER NOT NULL,
    is_seen INTEGER NOT NULL DEFAULT 0,
    is_dismissed INTEGER NOT NULL DEFAULT 0,
    is_notification_pending INTEGER NOT NULL DEFAULT 1
  )`,
  'CREATE INDEX alerts_by_status ON alerts (is_dismissed, raised_at DESC, id DESC)',
  'CREATE INDEX alerts_by_last_date ON alerts (last_date)',
  'CREATE INDEX alerts_unseen ON alerts (id) WHERE is_seen = 0',
  'CREATE INDEX alerts_to_notify ON alerts (id) WHERE is_notification_pending = 1',
];
