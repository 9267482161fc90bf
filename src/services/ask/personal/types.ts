import type { TFunction } from 'i18next';
import type { SqlExecutor } from '../../../database/types';
import type { Timestamp } from '../../../domain/dates';
import type { Language } from '../../../domain/language';
import type { Formats } from '../../../i18n/formats';

export interface Wording extends Formats {
  language: Language;
  t: TFunction;
}

/** Writes the loaded facts as paragraphs in one language. */
type DescribeAnswer = (wording: Wording) => string[];

export type LoadAnswer = (
  sql: SqlExecutor,
  now: Timestamp,
) => Promise<DescribeAnswer>;
