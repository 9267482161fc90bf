import { selectPlanType } from './selectPlanType';

it.each(['poorSleep', 'lowEnergy', 'irregularPeriods'] as const)(
  'assigns the Reversal Plan for %s',
  symptom => {
    expect(selectPlanType({ symptoms: [symptom], sleepQuality: 5 })).toBe(
      'reversal42',
    );
  },
);

it.each([
  [2, 'reversal42'],
  [3, 'enhancement21'],
])('assigns sleep quality %i to %s', (sleepQuality, expectedType) => {
  expect(selectPlanType({ symptoms: [], sleepQuality })).toBe(expectedType);
});

it('assigns the Enhancement Plan for other symptoms', () => {
  expect(
    selectPlanType({ symptoms: ['cramps', 'stress'], sleepQuality: 4 }),
  ).toBe('enhancement21');
});
