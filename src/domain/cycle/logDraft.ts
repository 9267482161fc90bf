import { SYMPTOMS } from '../profile/types';
import type { CycleLog } from './types';

/** The symptoms that describe one day. */
export const DAILY_SYMPTOMS = SYMPTOMS.filter(
  symptom => symptom !== 'irregularPeriods',
);

export type LogDraft = Pick<CycleLog, 'date'> & Partial<CycleLog>;

/**
 * Returns null while the flow must still be chosen. Symptoms alone mean no
 * flow, except on a period day, where that would end the period unasked.
 */
export function completeLogDraft(
  { date, flow, symptoms = [], hasHeavyFlowWarning = false }: LogDraft,
  isPeriodDay: boolean,
): CycleLog | null {
  if (!flow && (isPeriodDay || symptoms.length === 0)) {
    return null;
  }
  return {
    date,
    flow: flow ?? 'none',
    symptoms,
    hasHeavyFlowWarning: flow === 'heavy' && hasHeavyFlowWarning,
  };
}
