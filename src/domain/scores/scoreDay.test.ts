import fc from 'fast-check';
import {
  buildPhase,
  evaluateValues,
  FIRST_DATE,
  repeatDay,
  type DayValues,
} from '../../../test/builders/buildObservedDays';
import { DAY_MS, getDayStart } from '../dates';
import type { ManualKind, ManualReading } from '../manual/types';
import { VITAL_KEYS } from '../vitals/types';
import { getScoreLevel } from './levels';

const USUAL_DAY = {
  rhr: 60,
  sleepingHr: 64,
  hrv: 45,
  spo2: 97,
  respRate: 15,
  skinTemp: 34,
  sleepMin: 420,
  sleepEfficiency: 0.9,
  deepMin: 70,
  remMin: 90,
};
const USUAL_WEEK = repeatDay(7, USUAL_DAY);

function scoreLastDay(days: DayValues[], manualReadings: ManualReading[] = []) {
  return evaluateValues(days).at(-1)!.computeScores(manualReadings);
}

/** `ageDays` counts back from FIRST_DATE; entries are oldest first. */
function buildEntries(
  kind: ManualKind,
  entries: [ageDays: number, value: number, diastolic?: number][],
): ManualReading[] {
  return entries.map(([ageDays, value, diastolic = null], id) => ({
    id,
    kind,
    value,
    diastolic,
    measuredAt: getDayStart(FIRST_DATE) - ageDays * DAY_MS,
  }));
}

describe('band scores', () => {
  it.each([
    [60, 100],
    [61, 88],
    [68, 0],
    [90, 0],
  ])(
    'scores a resting heart rate of %d as %d after a flat week',
    (rhr, expected) => {
      expect(scoreLastDay([...USUAL_WEEK, { rhr }]).cardiac.score).toBe(
        expected,
      );
    },
  );

  it.each([
    ['cardiac', { rhr: 58 }, 100],
    ['cardiac', { sleepingHr: 62 }, 75],
    ['cardiac', { sleepingHr: 66 }, 75],
    ['cardiac', { hrv: 54 }, 100],
    ['cardiac', { hrv: 36 }, 50],
    ['respiratory', { spo2: 99 }, 100],
    ['respiratory', { spo2: 95.8 }, 50],
    ['respiratory', { respRate: 14.5 }, 75],
    ['temperature', { skinTemp: 33.6 }, 50],
    ['temperature', { skinTemp: 34.4 }, 50],
    ['sleep', { sleepMin: 540 }, 100],
    ['sleep', { sleepEfficiency: 0.88 }, 75],
    ['sleep', { deepMin: 40, remMin: 120 }, 75],
    ['recovery', { sleepMin: 360, rhr: 62, hrv: 45 }, 75],
  ] as const)('scores %s for %o as %d', (profile, day, expected) => {
    expect(scoreLastDay([...USUAL_WEEK, day])[profile].score).toBe(expected);
  });

  it('rounds once, after the mean', () => {
    const day = { rhr: 61, sleepingHr: 64.12 };

    expect(scoreLastDay([...USUAL_WEEK, day]).cardiac.score).toBe(93);
  });

  it('gives the range in which an input is at the usual level', () => {
    const [input] = scoreLastDay([...USUAL_WEEK, { rhr: 63 }]).cardiac.inputs;

    expect(input?.comparison).toMatchObject({
      usualLow: 57.6,
      usualHigh: 62.4,
      level: 'slightlyOff',
    });
  });

  it('has no score for a profile without an input', () => {
    expect(scoreLastDay([...USUAL_WEEK, { rhr: 60 }]).sleep).toEqual({
      score: null,
      inputs: [],
    });
  });

  it.each([
    ['six days', USUAL_WEEK.slice(1), null],
    [
      'a day under 12 hours',
      [...USUAL_WEEK.slice(1), { wearMinutes: 719 }],
      null,
    ],
    ['a day of 12 hours', [...USUAL_WEEK.slice(1), { wearMinutes: 720 }], 100],
    ['days that end 21 days ago', [...USUAL_WEEK, ...repeatDay(21, null)], 100],
    [
      'days that end 22 days ago',
      [...USUAL_WEEK, ...repeatDay(22, null)],
      null,
    ],
  ])(
    'needs seven qualifying days among 28, given %s',
    (_, history, expected) => {
      const today = { rhr: 60, wearMinutes: 400 };

      expect(scoreLastDay([...history, today]).cardiac.score).toBe(expected);
    },
  );

  it('does not judge a new band against the previous one', () => {
    const today = { ...USUAL_DAY, bandIndex: 1 };

    expect(scoreLastDay([...USUAL_WEEK, today]).cardiac.score).toBeNull();
  });

  it('scores the expected luteal rise as usual', () => {
    const week = repeatDay(7, { ...USUAL_DAY, ...buildPhase('follicular') });
    const today = { ...buildPhase('luteal'), rhr: 64, hrv: 40.5 };

    expect(scoreLastDay([...week, today]).cardiac.score).toBe(100);
  });

  it.each([
    [14, true],
    [15, false],
  ])(
    'on day %d of an episode, excludes its days: %s',
    (dayCount, isExcluded) => {
      const days = [
        ...repeatDay(28, { rhr: 60 }),
        ...repeatDay(dayCount + 1, { rhr: 70 }),
      ];

      const [input] = scoreLastDay(days).cardiac.inputs;

      expect(input?.comparison?.usualValue === 60).toBe(isExcluded);
    },
  );

  it('gives null or an integer from 0 to 100 for any values', () => {
    const value = fc.oneof(
      fc.constantFrom(0, 60),
      fc.double({ min: 0, max: 1440, noNaN: true }),
    );
    const vitals = fc.record(
      Object.fromEntries(VITAL_KEYS.map(key => [key, value])),
      { requiredKeys: [] },
    );
    const phase = fc.constantFrom(
      {},
      buildPhase('luteal', { hasCompletedCycle: true }),
      buildPhase('follicular', { source: 'calendar' }),
      buildPhase('menstruation', { cycleDay: 1 }),
    );
    const day = fc.tuple(vitals, phase).map(([a, b]) => ({ ...a, ...b }));

    fc.assert(
      fc.property(fc.array(day, { minLength: 8, maxLength: 20 }), days => {
        for (const { score, inputs } of Object.values(scoreLastDay(days))) {
          expect(String(score)).toMatch(/^(null|100|\d\d?)$/);
          expect(
            inputs.flatMap(input => Object.values(input.comparison ?? {})),
          ).not.toContainEqual(NaN);
        }
      }),
    );
  });
});

describe('manual scores', () => {
  const EARLIER_ENTRIES: [number, number, number?][] = [
    [89, 120, 80],
    [30, 120, 80],
    [20, 120, 80],
  ];

  it('scores the latest entry of the week without a band', () => {
    const entries = buildEntries('bloodPressure', [
      ...EARLIER_ENTRIES,
      [6, 130, 80],
    ]);

    const { score, inputs } = scoreLastDay(
      [{ wearMinutes: 0 }],
      entries,
    ).circulatory;

    expect(score).toBe(75);
    expect(inputs).toMatchObject([
      { key: 'systolic', source: 'manual', date: '2026-12-26' },
      { key: 'diastolic', source: 'manual', date: '2026-12-26' },
    ]);
  });

  it('ignores an entry that is seven days old', () => {
    const entries = buildEntries('bloodPressure', [
      ...EARLIER_ENTRIES,
      [7, 130, 80],
    ]);

    expect(scoreLastDay([{}], entries).circulatory.inputs).toEqual([]);
  });

  it('shows but does not score an entry with two earlier ones in 90 days', () => {
    const entries = buildEntries('vo2max', [
      [90, 35],
      [30, 35],
      [20, 35],
      [0, 35],
    ]);

    expect(scoreLastDay([{}], entries).circulatory).toMatchObject({
      score: null,
      inputs: [{ key: 'vo2max', comparison: null }],
    });
  });

  it('compares glucose only with entries of the same kind', () => {
    const entries = [
      ...buildEntries('glucoseFasting', [
        [30, 90],
        [20, 90],
        [10, 90],
      ]),
      ...buildEntries('glucoseAfterMeal', [[0, 140]]),
    ];

    expect(scoreLastDay([{}], entries).circulatory.score).toBeNull();
  });

  it.each([
    ["the band's value when there is one", { rhr: 60 }, 'band', 60],
    ['manual values only when there is none', {}, 'manual', 80],
  ])('judges a pulse by %s', (_, today, source, usualValue) => {
    const entries = buildEntries('rhr', [
      [3, 80],
      [2, 80],
      [1, 80],
      [-7, 82],
    ]);

    const { inputs } = scoreLastDay([...USUAL_WEEK, today], entries).cardiac;

    expect(inputs).toMatchObject([{ source, comparison: { usualValue } }]);
  });
});

describe('getScoreLevel', () => {
  it.each([
    [70, 'usual'],
    [69, 'slightlyOff'],
    [50, 'slightlyOff'],
    [49, 'quiteOff'],
  ])('calls %d %s', (score, expected) => {
    expect(getScoreLevel(score)).toBe(expected);
  });
});
