import type { ClockTime, IsoDate, Timestamp } from '../dates';

export const LIFE_STAGES = [
  'menstruating',
  'pregnant',
  'postpartum',
  'perimenopause',
  'menopause',
] as const;
export type LifeStage = (typeof LIFE_STAGES)[number];

export const DOSHAS = ['vata', 'pitta', 'kapha'] as const;
export type Dosha = (typeof DOSHAS)[number];

export const DIETS = [
  'vegetarian',
  'vegan',
  'jain',
  'eggs',
  'nonVegetarian',
] as const;
export type Diet = (typeof DIETS)[number];

export const SYMPTOMS = [
  'poorSleep',
  'lowEnergy',
  'irregularPeriods',
  'cramps',
  'stress',
  'moodSwings',
  'bloating',
  'headache',
  'backPain',
  'nausea',
  'hotFlashes',
] as const;
export type Symptom = (typeof SYMPTOMS)[number];

export const HEALTH_CONDITIONS = [
  'highBloodPressure',
  'heartCondition',
  'epilepsy',
  'recentSurgery',
  'backInjury',
  'kneeInjury',
  'hormonalContraception',
] as const;
export type HealthCondition = (typeof HEALTH_CONDITIONS)[number];

export interface Profile {
  id: string;
  ageYears: number;
  lifeStage: LifeStage;
  dosha: Dosha;
  wakeTime: ClockTime;
  sleepTime: ClockTime;
  diet: Diet;
  /** 1 (very poor) to 5 (very good). */
  sleepQuality: number;
  symptoms: Symptom[];
  conditions: HealthCondition[];
  /** 21 to 45; null for "longer or not sure" and for stages without cycles. */
  cycleLengthDays: number | null;
  isIrregular: boolean;
  createdAt: Timestamp;
}

/** The state from `date` on. The first change also covers all earlier dates. */
export interface LifeStageChange {
  date: IsoDate;
  lifeStage: LifeStage;
  usesHormonalContraception: boolean;
}

export function hasMenstrualCycles(lifeStage: LifeStage): boolean {
  return lifeStage === 'menstruating' || lifeStage === 'perimenopause';
}

export function isMaternalStage(lifeStage: LifeStage): boolean {
  return lifeStage === 'pregnant' || lifeStage === 'postpartum';
}
