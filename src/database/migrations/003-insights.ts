import type { Migration } from '../types';

export const insightsMigration: Migration = [];
