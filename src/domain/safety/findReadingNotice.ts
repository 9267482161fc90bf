import type { ManualMeasurement } from '../manual/types';
import { isMaternalStage, type LifeStage } from '../profile/types';
import type { ReadingNoticeKind } from './types';

function findPressureNotice(
  systolic: number,
  diastolic: number,
  lifeStage: LifeStage,
): ReadingNoticeKind | null {
  const isMaternal = isMaternalStage(lifeStage);
  if (isMaternal && (systolic >= 160 || diastolic >= 110)) {
    return 'bloodPressureMaternalSevere';
  }
  if (systolic >= 180 || diastolic >= 120) {
    return 'bloodPressureSevere';
  }
  if (systolic >= 140 || diastolic >= 90) {
    return isMaternal ? 'bloodPressureMaternalHigh' : 'bloodPressureHigh';
  }
  return systolic < 90 ? 'bloodPressureLow' : null;
}

function findGlucoseNotice(
  glucose: number,
  highThreshold: number,
): ReadingNoticeKind | null {
  if (glucose <= 70) {
    return glucose < 54 ? 'glucoseVeryLow' : 'glucoseLow';
  }
  if (glucose > 240) {
    return 'glucoseVeryHigh';
  }
  return glucose >= highThreshold ? 'glucoseHigh' : null;
}

/** Applies the fixed thresholds, which catch a dangerous value that is usual for her. */
export function findReadingNotice(
  { kind, value, diastolic }: ManualMeasurement,
  lifeStage: LifeStage,
): ReadingNoticeKind | null {
  switch (kind) {
    case 'bloodPressure':
      return findPressureNotice(value, diastolic ?? 0, lifeStage);
    case 'glucoseFasting':
      return findGlucoseNotice(value, lifeStage === 'pregnant' ? 92 : 126);
    case 'glucoseAfterMeal':
      return findGlucoseNotice(value, lifeStage === 'pregnant' ? 140 : 200);
    case 'spo2':
      if (value < 88) {
        return 'spo2VeryLow';
      }
      return value < 92 ? 'spo2Low' : null;
    case 'rhr':
      return value < 40 || value > 120 ? 'pulseOutOfRange' : null;
    case 'respRate':
      return value < 8 || value > 24 ? 'breathingOutOfRange' : null;
    case 'vo2max':
      return null;
  }
}
