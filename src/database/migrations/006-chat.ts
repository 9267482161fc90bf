import type { Migration } from '../types';

export const chatMigration: Migration = [
  `CREATE TABLE chat_exchanges (
    id INTEGER PRIMARY KEY,
    asked_at INTEGER NOT NULL,
    question TEXT NOT NULL,
    reply TEXT NOT NULL,
    reading_notice TEXT
  )`,
];
