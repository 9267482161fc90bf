import type { LibraryItem, PracticeId } from '../../domain/practice/types';
import { ASANAS } from './asanas';
import { NIYAMAS } from './niyamas';
import { PRANAYAMA } from './pranayama';
import { YAMAS } from './yamas';

export const LIBRARY_ITEMS: Record<PracticeId, LibraryItem> = {
  ...ASANAS,
  ...PRANAYAMA,
  ...YAMAS,
  ...NIYAMAS,
};
