import { buildPlan } from '../../../test/builders/buildPlan';
import { buildProfile } from '../../../test/builders/buildProfile';
import {
  countRestlessNights,
  selectNextPlanType,
  shouldRepeatPlan,
  shouldSuggestSwitch,
} from './planSuggestion';

it('counts only known nights below an efficiency of 0.80', () => {
  const days = [0.79, 0.8, undefined, 0.6].map(sleepEfficiency => ({
    date: '2027-01-11',
    wearMinutes: 900,
    sleepEfficiency,
  }));

  expect(countRestlessNights(days)).toBe(2);
});

it.each([
  ['enhancement21', 3, false],
  ['enhancement21', 4, true],
  ['reversal42', 7, false],
] as const)(
  'on %s with %i restless nights, suggests a switch: %s',
  (type, nightCount, expected) => {
    expect(shouldSuggestSwitch(buildPlan({ type }), nightCount)).toBe(expected);
  },
);

it.each([
  ['2027-01-17', false],
  ['2027-01-18', true],
])(
  'declined on 11 January, suggests a switch on %s: %s',
  (currentDate, expected) => {
    const plan = buildPlan({
      type: 'enhancement21',
      switchDeclinedDate: '2027-01-11',
      currentDate,
    });

    expect(shouldSuggestSwitch(plan, 5)).toBe(expected);
  },
);

it.each([
  [0, 'enhancement21'],
  [4, 'reversal42'],
])(
  'after the Reversal Plan with %i restless nights, offers %s',
  (nightCount, expectedType) => {
    expect(
      selectNextPlanType(
        'reversal42',
        buildProfile({ symptoms: ['poorSleep'] }),
        nightCount,
      ),
    ).toBe(expectedType);
  },
);

it.each([
  ['reversal42', 20, true],
  ['reversal42', 21, false],
  ['enhancement21', 0, false],
] as const)(
  'repeats %s after %i active days: %s',
  (type, activeDayCount, expected) => {
    expect(shouldRepeatPlan(type, activeDayCount)).toBe(expected);
  },
);
