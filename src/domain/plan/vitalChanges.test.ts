import type { ObservedDay } from '../baseline/types';
import type { CyclePhase } from '../cycle/types';
import { listDates } from '../dates';
import type { DailyVitals } from '../vitals/types';
import { isChangeMeaningful, listVitalChanges } from './vitalChanges';

function buildWeek(
  vitals: Partial<DailyVitals>,
  phase?: CyclePhase,
): ObservedDay[] {
  return listDates('2027-01-01', '2027-01-07').map(date => ({
    date,
    bandIndex: 0,
    wearMinutes: 1200,
    canOvulate: phase !== undefined,
    cycle: phase
      ? {
          date,
          phase,
          source: 'calendar',
          cycleDay: 10,
          isLutealOverdue: false,
          hasCompletedCycle: false,
        }
      : null,
    ...vitals,
  }));
}

it.each([
  [{ sleepMin: 380 }, { sleepMin: 425 }, 'better'],
  [{ sleepMin: 380 }, { sleepMin: 395 }, 'steady'],
  [{ rhr: 64 }, { rhr: 60 }, 'better'],
  [{ rhr: 64 }, { rhr: 68 }, 'worse'],
])('calls a change from %j to %j %s', (baseline, final, trend) => {
  expect(listVitalChanges(buildWeek(baseline), buildWeek(final))).toMatchObject(
    [{ trend }],
  );
});

it('does not call the luteal rise a change', () => {
  const changes = listVitalChanges(
    buildWeek({ rhr: 60 }, 'follicular'),
    buildWeek({ rhr: 64 }, 'luteal'),
  );

  expect(changes).toEqual([
    { key: 'rhr', baselineValue: 64, finalValue: 64, trend: 'steady' },
  ]);
});

it('does not credit the plan with the fall after a luteal baseline', () => {
  expect(
    listVitalChanges(
      buildWeek({ rhr: 64 }, 'luteal'),
      buildWeek({ rhr: 60 }, 'follicular'),
    ),
  ).toEqual([]);
});

it('reports nothing from three final days', () => {
  expect(
    listVitalChanges(
      buildWeek({ rhr: 64 }),
      buildWeek({ rhr: 58 }).slice(0, 3),
    ),
  ).toEqual([]);
});

it.each([
  ['rhr', 'pregnant', false],
  ['hrv', 'postpartum', false],
  ['sleepMin', 'pregnant', true],
  ['rhr', 'menopause', true],
] as const)(
  'a change of %s in stage %s is meaningful: %s',
  (key, lifeStage, expected) => {
    expect(isChangeMeaningful({ key }, lifeStage)).toBe(expected);
  },
);
