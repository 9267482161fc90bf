import { parseTypedNumber } from '../numberInput';
import { PHYSICAL_RANGES } from '../readings/validateBatch';
import type { ManualKind, ManualMeasurement } from './types';

interface Range {
  min: number;
  max: number;
}

const GLUCOSE_RANGE = { min: 20, max: 600 };
const DIASTOLIC_RANGE = { min: 30, max: 160 };

const VALUE_RANGES: Record<ManualKind, Range> = {
  bloodPressure: { min: 60, max: 260 },
  glucoseFasting: GLUCOSE_RANGE,
  glucoseAfterMeal: GLUCOSE_RANGE,
  rhr: PHYSICAL_RANGES.rhr,
  spo2: PHYSICAL_RANGES.spo2,
  respRate: PHYSICAL_RANGES.respRate,
  vo2max: { min: 10, max: 80 },
};

export interface ManualEntry {
  kind: ManualKind;
  valueText: string;
  diastolicText: string;
}

export type FieldError =
  | { cause: 'missing' | 'notANumber' | 'glucoseUnit' | 'notBelowSystolic' }
  | ({ cause: 'outOfRange'; value: number } & Range);

export interface EntryErrors {
  value?: FieldError;
  diastolic?: FieldError;
}

function parseField(text: string, range: Range): number | FieldError {
  const value = parseTypedNumber(text);
  if (value === null) {
    return { cause: text.trim() === '' ? 'missing' : 'notANumber' };
  }
  if (range === GLUCOSE_RANGE && value > 0 && value < range.min) {
    return { cause: 'glucoseUnit' };
  }
  return value >= range.min && value <= range.max
    ? value
    : { cause: 'outOfRange', value, ...range };
}

export function parseManualEntry({
  kind,
  valueText,
  diastolicText,
}: ManualEntry): { measurement: ManualMeasurement } | { errors: EntryErrors } {
  const value = parseField(valueText, VALUE_RANGES[kind]);
  const diastolic =
    kind === 'bloodPressure'
      ? parseField(diastolicText, DIASTOLIC_RANGE)
      : null;
  const diastolicError =
    typeof diastolic === 'number' ? undefined : (diastolic ?? undefined);

  if (typeof value !== 'number') {
    return { errors: { value, diastolic: diastolicError } };
  }
  if (diastolic !== null && typeof diastolic !== 'number') {
    return { errors: { diastolic } };
  }
  if (diastolic !== null && diastolic >= value) {
    return { errors: { diastolic: { cause: 'notBelowSystolic' } } };
  }
  return { measurement: { kind, value, diastolic } };
}

/** An oxygen value that is too low to store still needs the urgent notice. */
export function isDangerouslyLowOxygen(
  kind: ManualKind,
  { value: error }: EntryErrors,
): boolean {
  return (
    kind === 'spo2' && error?.cause === 'outOfRange' && error.value < error.min
  );
}
