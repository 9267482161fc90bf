import type { Migration } from '../types';

export const cycleMigration: Migration = [];
