import type { Migration } from '../types';

export const cycleMigration: Migration = [
  `CREATE TABLE cycle_logs (
    date TEXT PRIMARY KEY,
    flow TEXT NOT NULL,
    symptoms TEXT NOT NULL,
    has_heavy_flow_warning INTEGER NOT NULL,
    is_from_assessment INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  // Derived from cycle_logs on every write, so that no read scans the logs.
  `CREATE TABLE periods (
    start_date TEXT PRIMARY KEY,
    last_flow_date TEXT NOT NULL,
    no_flow_date TEXT
  ) WITHOUT ROWID`,
  // The cycles for which she answered that no period is missing from the log.
  'CREATE TABLE confirmed_long_cycles (start_date TEXT PRIMARY KEY) WITHOUT ROWID',
];
