import {
  buildObservedDays,
  buildPhase,
  repeatDay,
  type DayValues,
} from '../../../test/builders/buildObservedDays';
import type { VitalKey } from '../vitals/types';
import { computeBaseline } from './computeBaseline';

const FOLLICULAR = buildPhase('follicular');
const LUTEAL = buildPhase('luteal');
const LATER_LUTEAL = buildPhase('luteal', { hasCompletedCycle: true });
const TWO_PHASES = [
  ...repeatDay(5, { ...FOLLICULAR, rhr: 60, sleepMin: 400 }),
  ...repeatDay(5, { ...LUTEAL, rhr: 66, sleepMin: 440 }),
];

function getBaseline(key: VitalKey, history: DayValues[], day: DayValues) {
  const days = buildObservedDays([...history, day]);
  return computeBaseline(key, days.at(-1)!, days.slice(0, -1));
}

describe('computeBaseline', () => {
  it('uses the mean and the sample sd', () => {
    const history = [57, 63, 57, 63, 57, 63, 60].map(rhr => ({ rhr }));

    expect(getBaseline('rhr', history, { rhr: 70 })).toMatchObject({
      mean: 60,
      sd: 3,
    });
  });

  it.each([
    ['rhr', 2],
    ['sleepingHr', 2],
    ['hrv', 4.5],
    ['spo2', 0.6],
    ['respRate', 0.5],
    ['skinTemp', 0.2],
    ['sleepMin', 30],
    ['deepMin', 15],
    ['remMin', 15],
    ['sleepEfficiency', 0.02],
  ] as const)('floors the sd of a flat %s at %d', (key, floor) => {
    const day = { [key]: 1 };

    expect(getBaseline(key, repeatDay(7, day), day)?.sd).toBe(floor);
  });

  it('has no baseline for a metric with three values', () => {
    const history = [...repeatDay(3, { hrv: 45 }), ...repeatDay(4, {})];

    expect(getBaseline('hrv', history, { hrv: 45 })).toBeNull();
  });

  it.each([
    ['rhr', 60, 64],
    ['sleepingHr', 62, 66],
    ['skinTemp', 34, 34.3],
    ['hrv', 50, 45],
    ['respRate', 15, 15.4],
  ] as const)('shifts %s from %d to %d when luteal', (key, usual, expected) => {
    const history = repeatDay(7, { ...FOLLICULAR, [key]: usual });

    const baseline = getBaseline(key, history, { ...LUTEAL, [key]: usual });

    expect(baseline?.mean).toBeCloseTo(expected);
  });

  it.each([
    ['a non-luteal day', FOLLICULAR, 60],
    ['a luteal day of the first cycle', LUTEAL, 64],
    ['a luteal day once a cycle is known', LATER_LUTEAL, 66],
    ['a day of a life stage without cycles', {}, 63],
  ])('selects the baseline for %s', (_, phase, expected) => {
    expect(getBaseline('rhr', TWO_PHASES, { ...phase, rhr: 70 })?.mean).toBe(
      expected,
    );
  });

  it('does not correct sleep for the phase', () => {
    const day = { ...LATER_LUTEAL, sleepMin: 400 };

    expect(getBaseline('sleepMin', TWO_PHASES, day)?.mean).toBe(420);
  });

  it('uses all days unshifted with fewer than five non-luteal ones', () => {
    const history = TWO_PHASES.slice(1, -1);

    expect(getBaseline('rhr', history, { ...LUTEAL, rhr: 70 })?.mean).toBe(63);
  });

  it('keeps overdue days out of the luteal baseline', () => {
    const overdue = buildPhase('luteal', { isLutealOverdue: true });
    const history = [...TWO_PHASES, ...repeatDay(5, { ...overdue, rhr: 80 })];

    expect(
      getBaseline('rhr', history, { ...LATER_LUTEAL, rhr: 70 })?.mean,
    ).toBe(66);
  });

  it.each([
    [2, 65, 64],
    [2, 61, 60],
    [3, 65, 60],
  ])('judges period day %d at %d bpm against %d', (cycleDay, rhr, expected) => {
    const day = { ...buildPhase('menstruation', { cycleDay }), rhr };

    expect(getBaseline('rhr', TWO_PHASES, day)?.mean).toBe(expected);
  });
});
