import type { ScoreLevel } from './types';

export const MIN_USUAL_SCORE = 70;
const MIN_SLIGHTLY_OFF_SCORE = 50;

export function getScoreLevel(score: number): ScoreLevel {
  if (score >= MIN_USUAL_SCORE) {
    return 'usual';
  }
  return score >= MIN_SLIGHTLY_OFF_SCORE ? 'slightlyOff' : 'quiteOff';
}
