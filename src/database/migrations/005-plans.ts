import type { Migration } from '../types';

export const plansMigration: Migration = [];
