import type { advice as source } from '../en/advice';
import type { Translation } from '../translation';

export const advice: Translation<typeof source> = {};
