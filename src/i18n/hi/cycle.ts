import type { cycle as source } from '../en/cycle';
import type { Translation } from '../translation';

export const cycle: Translation<typeof source> = {};
