import type { band as source } from '../en/band';
import type { Translation } from '../translation';

export const band: Translation<typeof source> = {};
