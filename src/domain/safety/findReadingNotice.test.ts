import { findReadingNotice } from './findReadingNotice';

it.each([
  [139, 89, 'menstruating', null],
  [140, 80, 'menstruating', 'bloodPressureHigh'],
  [130, 90, 'menopause', 'bloodPressureHigh'],
  [180, 80, 'menstruating', 'bloodPressureSevere'],
  [150, 120, 'menstruating', 'bloodPressureSevere'],
  [140, 80, 'pregnant', 'bloodPressureMaternalHigh'],
  [160, 80, 'postpartum', 'bloodPressureMaternalSevere'],
  [150, 110, 'pregnant', 'bloodPressureMaternalSevere'],
  [90, 60, 'menstruating', null],
  [89, 60, 'menstruating', 'bloodPressureLow'],
] as const)(
  'gives %d/%d while %s the notice %s',
  (value, diastolic, lifeStage, expected) => {
    expect(
      findReadingNotice({ kind: 'bloodPressure', value, diastolic }, lifeStage),
    ).toBe(expected);
  },
);

it.each([
  ['glucoseFasting', 53, 'glucoseVeryLow'],
  ['glucoseFasting', 70, 'glucoseLow'],
  ['glucoseFasting', 125, null],
  ['glucoseFasting', 126, 'glucoseHigh'],
  ['glucoseAfterMeal', 199, null],
  ['glucoseAfterMeal', 240, 'glucoseHigh'],
  ['glucoseAfterMeal', 241, 'glucoseVeryHigh'],
  ['spo2', 92, null],
  ['spo2', 88, 'spo2Low'],
  ['spo2', 87, 'spo2VeryLow'],
  ['rhr', 39, 'pulseOutOfRange'],
  ['rhr', 120, null],
  ['respRate', 25, 'breathingOutOfRange'],
  ['vo2max', 10, null],
] as const)('gives %s %d the notice %s', (kind, value, expected) => {
  expect(
    findReadingNotice({ kind, value, diastolic: null }, 'menstruating'),
  ).toBe(expected);
});

it.each([
  ['glucoseFasting', 92],
  ['glucoseAfterMeal', 140],
] as const)('lowers the %s threshold to %d in pregnancy', (kind, value) => {
  expect(findReadingNotice({ kind, value, diastolic: null }, 'pregnant')).toBe(
    'glucoseHigh',
  );
});
