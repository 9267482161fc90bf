import type { LifeStage } from '../../domain/profile/types';
import type { ask } from '../../i18n/en/ask';

export type Starter = keyof typeof ask.starters;

const STAGE_STARTERS: Record<LifeStage, readonly Starter[]> = {
  menstruating: ['nextPeriod', 'cramps', 'iron'],
  pregnant: ['pregnancyFood', 'pregnancyExercise', 'nausea'],
  postpartum: ['breastfeeding', 'postpartumExercise', 'stress'],
  perimenopause: ['nextPeriod', 'hotFlashes', 'menopause'],
  menopause: ['hotFlashes', 'bones', 'stress'],
};

export function listStarters(
  lifeStage: LifeStage,
  hasBand: boolean,
): Starter[] {
  return [
    hasBand ? 'lastNightSleep' : 'poorSleep',
    ...STAGE_STARTERS[lifeStage],
  ];
}
