import type { Migration } from '../types';
import { profileMigration } from './001-profile';
import { bandMigration } from './002-band';
import { insightsMigration } from './003-insights';
import { cycleMigration } from './004-cycle';
import { plansMigration } from './005-plans';
import { chatMigration } from './006-chat';

/** Append only: a migration's index plus one is the schema version it produces. */
export const MIGRATIONS: readonly Migration[] = [
  profileMigration,
  bandMigration,
  insightsMigration,
  cycleMigration,
  plansMigration,
  chatMigration,
];
