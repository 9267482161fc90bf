import type {
  Dosha,
  HealthCondition,
  LifeStage,
  Symptom,
} from '../profile/types';

export const ASANA_IDS = [
  'sukhasana',
  'tadasana',
  'balasana',
  'bhujangasana',
  'vrikshasana',
  'marjariasana',
  'baddhaKonasana',
  'vajrasana',
  'parvatasana',
  'trikonasana',
  'virabhadrasana',
  'setuBandhasana',
  'paschimottanasana',
  'pavanamuktasana',
  'shavasana',
] as const;

export const PRANAYAMA_IDS = [
  'anulomVilom',
  'bhramari',
  'udarShvasan',
  'dirgha',
  'samaVritti',
  'dirghaRechaka',
  'udgeeth',
  'ujjayi',
  'sheetali',
  'sheetkari',
  'chandraBhedana',
  'suryaBhedana',
  'nadiShodhana',
  'kapalbhati',
  'bhastrika',
] as const;

export const YAMA_IDS = [
  'ahimsa',
  'satya',
  'asteya',
  'brahmacharya',
  'aparigraha',
] as const;

export const NIYAMA_IDS = [
  'shaucha',
  'santosha',
  'tapas',
  'svadhyaya',
  'ishvaraPranidhana',
] as const;

export const PRACTICE_IDS = [
  ...ASANA_IDS,
  ...PRANAYAMA_IDS,
  ...YAMA_IDS,
  ...NIYAMA_IDS,
] as const;
export type PracticeId = (typeof PRACTICE_IDS)[number];

/** What a suggested practice is meant to support. */
export type PracticeGoal =
  | 'sleep'
  | 'calm'
  | 'rest'
  | 'energy'
  | 'cooling'
  | 'breath'
  | 'circulation'
  | 'periodComfort';

/** The facts about her today that decide which practices suit her. */
export interface PractitionerState {
  ageYears: number;
  lifeStage: LifeStage;
  dosha: Dosha;
  conditions: readonly HealthCondition[];
  /** From the profile and from recent cycle logs. */
  symptoms: readonly Symptom[];
  isMenstruating: boolean;
  hasSafetyNotice: boolean;
}
