import type { Migration } from '../types';

export const bandMigration: Migration = [];
