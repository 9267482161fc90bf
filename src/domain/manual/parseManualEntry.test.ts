import { parseManualEntry } from './parseManualEntry';
import type { ManualKind } from './types';

function parseEntry(kind: ManualKind, valueText: string, diastolicText = '') {
  return parseManualEntry({ kind, valueText, diastolicText });
}

it('parses a blood pressure in Devanagari digits', () => {
  expect(parseEntry('bloodPressure', '१२०', ' ८० ')).toEqual({
    measurement: { kind: 'bloodPressure', value: 120, diastolic: 80 },
  });
});

it.each([
  ['spo2', '70'],
  ['spo2', '100'],
  ['glucoseFasting', '600'],
  ['vo2max', '10'],
] as const)('accepts the bound of %s at %s', (kind, text) => {
  expect(parseEntry(kind, text)).toHaveProperty(
    'measurement.value',
    Number(text),
  );
});

it.each([
  ['rhr', '', 'missing'],
  ['rhr', '72 bpm', 'notANumber'],
  ['rhr', '221', 'outOfRange'],
  ['rhr', '9'.repeat(400), 'outOfRange'],
  ['glucoseFasting', '5,4', 'glucoseUnit'],
] as const)(
  'names the cause of a bad %s entry (case %#)',
  (kind, text, cause) => {
    expect(parseEntry(kind, text)).toHaveProperty('errors.value.cause', cause);
  },
);

it('refuses a diastolic value that is not below the systolic one', () => {
  expect(parseEntry('bloodPressure', '90', '90')).toEqual({
    errors: { diastolic: { cause: 'notBelowSystolic' } },
  });
});

it('reports both blood pressure fields at once', () => {
  expect(parseEntry('bloodPressure', '', 'x')).toEqual({
    errors: { value: { cause: 'missing' }, diastolic: { cause: 'notANumber' } },
  });
});
