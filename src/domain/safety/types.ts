import type { IsoDate } from '../dates';
import type { ManualReading } from '../manual/types';

export type ReadingNoticeKind =
  | 'bloodPressureSevere'
  | 'bloodPressureMaternalSevere'
  | 'bloodPressureMaternalHigh'
  | 'bloodPressureHigh'
  | 'bloodPressureLow'
  | 'glucoseVeryLow'
  | 'glucoseLow'
  | 'glucoseHigh'
  | 'glucoseVeryHigh'
  | 'spo2Low'
  | 'spo2VeryLow'
  | 'pulseOutOfRange'
  | 'breathingOutOfRange';

export type BleedingNoticeKind =
  | 'bleedingInPregnancy'
  | 'bleedingAfterMenopause'
  | 'heavyFlow'
  | 'longPeriod'
  | 'absentPeriod';

export type SafetyNoticeKind = ReadingNoticeKind | BleedingNoticeKind;

/** Raised by a fixed threshold, so it needs neither a baseline nor a band. */
export interface SafetyNotice {
  kind: SafetyNoticeKind;
  /** The date of the reading or log that raised it. */
  date: IsoDate;
  /** Absent for a bleeding notice. */
  reading?: ManualReading;
}

const URGENT_KINDS: readonly SafetyNoticeKind[] = [
  'bloodPressureSevere',
  'bloodPressureMaternalSevere',
  'glucoseVeryLow',
  'glucoseVeryHigh',
  'spo2VeryLow',
  'bleedingInPregnancy',
  'heavyFlow',
];

export function isUrgentNotice(kind: SafetyNoticeKind): boolean {
  return URGENT_KINDS.includes(kind);
}
