import type { ask as source } from '../en/ask';
import type { Translation } from '../translation';

export const ask: Translation<typeof source> = {};
