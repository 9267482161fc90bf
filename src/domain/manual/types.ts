import type { Timestamp } from '../dates';

export const MANUAL_KINDS = [
  'bloodPressure',
  'glucoseFasting',
  'glucoseAfterMeal',
  'rhr',
  'spo2',
  'respRate',
  'vo2max',
] as const;
export type ManualKind = (typeof MANUAL_KINDS)[number];

export interface ManualMeasurement {
  kind: ManualKind;
  /** For `bloodPressure`, the systolic value. */
  value: number;
  /** Null for every kind except `bloodPressure`. */
  diastolic: number | null;
}

export interface ManualReading extends ManualMeasurement {
  id: number;
  measuredAt: Timestamp;
}
