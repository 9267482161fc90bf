import type { Profile, Symptom } from '../profile/types';
import type { PlanType } from './types';

const REVERSAL_SYMPTOMS: readonly Symptom[] = [
  'poorSleep',
  'lowEnergy',
  'irregularPeriods',
];
const MAX_POOR_SLEEP_QUALITY = 2;

export function selectPlanType({
  symptoms,
  sleepQuality,
}: Pick<Profile, 'symptoms' | 'sleepQuality'>): PlanType {
  const needsReversal =
    sleepQuality <= MAX_POOR_SLEEP_QUALITY ||
    symptoms.some(symptom => REVERSAL_SYMPTOMS.includes(symptom));
  return needsReversal ? 'reversal42' : 'enhancement21';
}
