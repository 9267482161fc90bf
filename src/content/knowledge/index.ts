import { APP_ENTRIES } from './app';
import { AYURVEDA_ENTRIES } from './ayurveda';
import { BODY_ENTRIES } from './body';
import { DIGESTION_ENTRIES } from './digestion';
import { MENOPAUSE_ENTRIES } from './menopause';
import { MIND_ENTRIES } from './mind';
import { MOVEMENT_ENTRIES } from './movement';
import { NUTRITION_ENTRIES } from './nutrition';
import { PERIOD_ENTRIES } from './periods';
import { POSTPARTUM_ENTRIES } from './postpartum';
import { PREGNANCY_ENTRIES } from './pregnancy';
import { REPRODUCTIVE_HEALTH_ENTRIES } from './reproductiveHealth';
import { SCORE_ENTRIES } from './scores';
import { SLEEP_ENTRIES } from './sleep';
import type { KnowledgeEntry } from './types';

/** Of two entries that match a question equally well, the earlier one wins. */
export const KNOWLEDGE_ENTRIES: readonly KnowledgeEntry[] = [
  ...PERIOD_ENTRIES,
  ...REPRODUCTIVE_HEALTH_ENTRIES,
  ...PREGNANCY_ENTRIES,
  ...POSTPARTUM_ENTRIES,
  ...MENOPAUSE_ENTRIES,
  ...SLEEP_ENTRIES,
  ...MIND_ENTRIES,
  ...DIGESTION_ENTRIES,
  ...NUTRITION_ENTRIES,
  ...BODY_ENTRIES,
  ...AYURVEDA_ENTRIES,
  ...MOVEMENT_ENTRIES,
  ...SCORE_ENTRIES,
  ...APP_ENTRIES,
];

export function findKnowledgeEntry(id: string): KnowledgeEntry | undefined {
  return KNOWLEDGE_ENTRIES.find(entry => entry.id === id);
}
