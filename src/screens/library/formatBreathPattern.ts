import type { TFunction } from 'i18next';
import type { BreathPattern } from '../../domain/practice/types';

/** "In 4 · Out 6 · 18 rounds". */
export function formatBreathPattern(
  t: TFunction,
  pattern: BreathPattern,
): string {
  return [
    t('library.breathing.inhaleCount', { count: pattern.inhaleSeconds }),
    ...(pattern.holdSeconds
      ? [t('library.breathing.holdCount', { count: pattern.holdSeconds })]
      : []),
    t('library.breathing.exhaleCount', { count: pattern.exhaleSeconds }),
    t('library.breathing.roundCount', { count: pattern.roundCount }),
  ].join(' · ');
}
