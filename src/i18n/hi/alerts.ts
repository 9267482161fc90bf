import type { alerts as source } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof source> = {};
