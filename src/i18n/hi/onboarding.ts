import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof source> = {};
