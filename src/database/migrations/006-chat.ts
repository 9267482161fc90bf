import type { Migration } from '../types';

export const chatMigration: Migration = [];
