import type { LifeStage } from '../../domain/profile/types';
import type { ask } from '../../i18n/en/ask';

export type Starter = keyof typeof ask.starters;

export const STARTERS: Record<LifeStage, readonly Starter[]> = {
  menstruating: ['lastNightSleep', 'nextPeriod', 'cramps', 'iron'],
  pregnant: ['lastNightSleep', 'pregnancyFood', 'pregnancyExercise', 'nausea'],
  postpartum: [
    'lastNightSleep',
    'breastfeeding',
    'postpartumExercise',
    'stress',
  ],
  perimenopause: ['lastNightSleep', 'nextPeriod', 'hotFlashes', 'menopause'],
  menopause: ['lastNightSleep', 'hotFlashes', 'bones', 'stress'],
};
