import type { CycleStatus } from '../cycle/summarizeCycle';
import type { Localized } from '../language';
import type {
  Dosha,
  HealthCondition,
  LifeStage,
  Symptom,
} from '../profile/types';
import type { Season } from '../seasons';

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

export const PRACTICE_GOALS = [
  'sleep',
  'calm',
  'rest',
  'energy',
  'cooling',
  'breath',
  'circulation',
  'periodComfort',
] as const;

/** What a suggested practice is meant to support. */
export type PracticeGoal = (typeof PRACTICE_GOALS)[number];

export type PracticeKind = 'asana' | 'pranayama' | 'yama' | 'niyama';

export type PracticeIntensity = 'gentle' | 'moderate' | 'vigorous';

/** A physical demand of a practice that can make it unsuitable. */
export type PracticeDemand =
  | 'forcefulBreathing'
  | 'heatingBreath'
  | 'breathRetention'
  | 'prone'
  | 'supine'
  | 'twist'
  | 'backbend'
  | 'deepBend'
  | 'abdominalPressure'
  | 'balance'
  | 'inversion'
  | 'groinStretch'
  | 'crossLegged'
  | 'kneeLoad';

export type Nostril = 'left' | 'right';

export interface BreathPattern {
  inhaleSeconds: number;
  /** Retention after each inhalation. */
  holdSeconds?: number;
  exhaleSeconds: number;
  roundCount: number;
  /**
   * The inhaling nostril of each breath in one round; she exhales through the
   * other. Without it a round is one breath through both nostrils.
   */
  inhaleNostrils?: readonly Nostril[];
}

export interface PracticeStep extends Localized {
  /** The time that the voice guide leaves for doing this step. */
  pauseSeconds: number;
  /** True when the voice guide then sounds every round of `breathPattern`. */
  isPaced?: boolean;
}

export interface LibraryItem {
  id: PracticeId;
  kind: PracticeKind;
  title: Localized;
  /** The traditional `title` in everyday words. */
  meaning: Localized;
  /** The length of the voice guide, rounded. */
  durationMinutes: number;
  intensity: PracticeIntensity;
  demands: readonly PracticeDemand[];
  symptomTags: readonly Symptom[];
  /** The doshas that tradition recommends it for. */
  doshaTags: readonly Dosha[];
  /** The main goal comes first. */
  goalTags: readonly [PracticeGoal, ...PracticeGoal[]];
  /** When present, the app assigns or suggests it only in these seasons. */
  seasons?: readonly Season[];
  breathPattern?: BreathPattern;
  steps: readonly PracticeStep[];
  /** The first is short enough for a list row. */
  benefits: readonly [Localized, ...Localized[]];
  cautions: readonly Localized[];
}

/** False for a yama or niyama, which is a reflection. */
export function isPhysicalPractice({
  kind,
}: Pick<LibraryItem, 'kind'>): boolean {
  return kind === 'asana' || kind === 'pranayama';
}

/** Positions within the audio file of one practice. */
export interface VoiceGuideTiming {
  durationSeconds: number;
  /** One ascending value per step. */
  stepStartSeconds: readonly number[];
}

/** The facts about her today that decide which practices suit her. */
export interface PractitionerState {
  ageYears: number;
  lifeStage: LifeStage;
  dosha: Dosha;
  conditions: readonly HealthCondition[];
  /** From the profile and from recent cycle logs. */
  symptoms: readonly Symptom[];
  isMenstruating: boolean;
  /** Null without a current cycle. While it is `late`, she may be pregnant. */
  cycleStatus: CycleStatus | null;
  /** True in the last days before her predicted period. */
  isPremenstrual: boolean;
  hasSafetyNotice: boolean;
  /** True while a safety notice rules out all exercise. */
  needsMedicalCare: boolean;
}
