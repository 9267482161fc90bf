import type { manual as source } from '../en/manual';
import type { Translation } from '../translation';

export const manual: Translation<typeof source> = {};
