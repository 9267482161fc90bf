import type { Migration } from '../types';

export const plansMigration: Migration = [
  `CREATE TABLE plans (
    id INTEGER PRIMARY KEY,
    type TEXT NOT NULL,
    start_date TEXT NOT NULL,
    status TEXT NOT NULL,
    current_plan_date TEXT NOT NULL,
    switch_declined_date TEXT
  )`,
  // The key has no plan id, so a date pays for each category once, whichever
  // plan is active.
  `CREATE TABLE tasks (
    date TEXT NOT NULL,
    category TEXT NOT NULL,
    template_id TEXT NOT NULL,
    level INTEGER NOT NULL,
    time TEXT,
    reason TEXT,
    done_at INTEGER,
    PRIMARY KEY (date, category)
  ) WITHOUT ROWID`,
  // Derived from tasks: one row for each date that has a completed task.
  `CREATE TABLE task_totals (
    date TEXT PRIMARY KEY,
    total_done_count INTEGER NOT NULL,
    streak_days INTEGER NOT NULL
  ) WITHOUT ROWID`,
];
