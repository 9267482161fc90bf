import type { safety as source } from '../en/safety';
import type { Translation } from '../translation';

export const safety: Translation<typeof source> = {};
