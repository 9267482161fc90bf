import fc from 'fast-check';
import { sampleNoise } from '../../../../dev/fakes/band/planFakeDay';
import {
  buildCycleHistory,
  buildNights,
} from '../../../../test/builders/buildCycleHistory';
import { addDays, countDaysBetween } from '../../dates';
import { computeMean } from '../../statistics';
import { analyzeCycles } from '../analyzeCycles';
import type { CycleHistory } from '../types';

const START_DATE = '2027-03-01';

function repeatValue(value: number | null, count: number): (number | null)[] {
  return Array(count).fill(value);
}

/** Returns the estimate at the end of each cycle day that has an item in `temperatures`. */
function replayCycle(
  temperatures: (number | null)[],
  overrides: Partial<CycleHistory> = {},
) {
  const history = buildCycleHistory([START_DATE], {
    nights: buildNights(START_DATE, temperatures),
    ...overrides,
  });
  return temperatures.map((_, index) => {
    const { ovulation } = analyzeCycles(
      history,
      START_DATE,
      addDays(START_DATE, index),
    )[0]!;
    return {
      cycleDay: index + 1,
      ovulationDay:
        ovulation && countDaysBetween(START_DATE, ovulation.date) + 1,
      isConfirmed: ovulation?.source === 'temp',
    };
  });
}

function findConfirmation(
  temperatures: (number | null)[],
  overrides?: Partial<CycleHistory>,
) {
  return replayCycle(temperatures, overrides).find(day => day.isConfirmed);
}

/** Returns 28 nights with noise of sd `noiseSd` and a rise of `riseC` after day 15. */
function buildNoisyCycle(
  seed: number,
  noiseSd: number,
  riseC: number,
): number[] {
  return Array.from(
    { length: 28 },
    (_, index) =>
      34 +
      (index >= 15 ? riseC : 0) +
      (noiseSd / 0.41) * sampleNoise(index, seed),
  );
}

const SEEDS = Array.from({ length: 100 }, (_, seed) => seed);

describe('a noiseless series', () => {
  it('confirms any step on its third high night, with ovulation on the day before the first', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 6, max: 40 }),
        fc.integer({ min: 20, max: 70 }),
        (ovulationDay, hundredths) => {
          const temperatures = [
            ...repeatValue(34.1, ovulationDay),
            ...repeatValue(34.1 + hundredths / 100, 3),
          ];

          expect(findConfirmation(temperatures)).toMatchObject({
            cycleDay: ovulationDay + 3,
            ovulationDay,
          });
        },
      ),
    );
  });

  it('confirms 34.1 to 34.3 despite floating-point rounding', () => {
    expect(
      findConfirmation([...repeatValue(34.1, 14), ...repeatValue(34.3, 3)]),
    ).toMatchObject({ cycleDay: 17 });
  });

  it('never confirms a step of 0.19', () => {
    expect(
      findConfirmation([...repeatValue(34.1, 14), ...repeatValue(34.29, 14)]),
    ).toBeUndefined();
  });

  it('dates a three-night ramp from its first warmer night', () => {
    expect(
      findConfirmation([...repeatValue(34, 12), 34.11, 34.22, 34.33]),
    ).toMatchObject({ cycleDay: 15, ovulationDay: 12 });
  });

  it('keeps the confirmed day through weeks of warm nights', () => {
    expect(
      replayCycle([...repeatValue(34.1, 12), ...repeatValue(34.4, 45)]).at(-1),
    ).toMatchObject({
      ovulationDay: 12,
      isConfirmed: true,
    });
  });

  it('confirms across missing nights', () => {
    const temperatures = [
      ...repeatValue(34.1, 9),
      null,
      null,
      34.1,
      34.1,
      34.4,
      null,
      34.4,
      34.4,
    ];

    expect(findConfirmation(temperatures)).toMatchObject({
      cycleDay: 17,
      ovulationDay: 13,
    });
  });

  it('confirms without a known cycle length', () => {
    const profile = { cycleLengthDays: null, isIrregular: false };

    expect(
      findConfirmation([...repeatValue(34.1, 45), ...repeatValue(34.3, 3)], {
        profile,
      }),
    ).toMatchObject({ ovulationDay: 45 });
  });

  it('stays near the calendar day when the nights stay flat', () => {
    const errors = replayCycle(repeatValue(34.1, 28)).map(day =>
      Math.abs(day.ovulationDay! - 14),
    );

    expect(Math.max(...errors)).toBeLessThanOrEqual(3);
  });
});

describe('any series', () => {
  it('yields a day within the cycle', () => {
    const nightArbitrary = fc.oneof(
      fc.constantFrom(null, 34.1, 34.7),
      fc.double({ min: 30, max: 40, noNaN: true }),
    );
    const runsArbitrary = fc.array(
      fc.tuple(nightArbitrary, fc.integer({ min: 1, max: 45 })),
      { minLength: 1, maxLength: 4 },
    );
    fc.assert(
      fc.property(runsArbitrary, runs => {
        const nights = buildNights(START_DATE, [
          ...runs.flatMap(([value, count]) => repeatValue(value, count)),
          ...repeatValue(null, 10),
        ]);
        const nextStart = addDays(START_DATE, nights.length);
        const [cycle] = analyzeCycles(
          buildCycleHistory([START_DATE, nextStart], { nights }),
          START_DATE,
          nextStart,
        );

        expect(
          cycle!.ovulation!.date > START_DATE &&
            cycle!.ovulation!.date < nextStart,
        ).toBe(true);
      }),
    );
  });
});

describe('a noisy series', () => {
  it('confirms from six steady nights and three high ones', () => {
    const temperatures = [
      ...repeatValue(null, 7),
      34.05,
      34.15,
      34.1,
      34.04,
      34.16,
      34.1,
      34.35,
      34.3,
      34.38,
    ];

    expect(findConfirmation(temperatures)).toMatchObject({
      cycleDay: 16,
      ovulationDay: 13,
    });
  });

  it('rarely confirms noise that has no rise', () => {
    const confirmations = SEEDS.filter(
      seed => replayCycle(buildNoisyCycle(seed, 0.4, 0)).at(-1)!.isConfirmed,
    );

    expect(confirmations.length).toBeLessThanOrEqual(10);
  });

  it('confirms most rises that exceed the noise', () => {
    const confirmations = SEEDS.filter(
      seed => replayCycle(buildNoisyCycle(seed, 0.2, 0.33)).at(-1)!.isConfirmed,
    );

    expect(confirmations.length).toBeGreaterThanOrEqual(85);
  });

  it('finds the day within one day on average when the calendar is five days off', () => {
    const profile = { cycleLengthDays: 34, isIrregular: false };
    const errors = SEEDS.map(seed =>
      Math.abs(
        replayCycle(buildNoisyCycle(seed, 0.1, 0.33), { profile }).at(-1)!
          .ovulationDay! - 15,
      ),
    );

    expect(computeMean(errors)).toBeLessThanOrEqual(1);
  });
});

describe('a rise that is not ovulation', () => {
  it.each([
    ['a sudden fever', [35.1, 35.3, 35.2, 35]],
    ['a fever that rises and fades', [34.6, 35.3, 35.1, 34.7, 34.4]],
    ['one hot night', [35.6]],
  ])('does not confirm %s', (_, fever) => {
    expect(
      findConfirmation([
        ...repeatValue(34.1, 13),
        ...fever,
        ...repeatValue(34.1, 8),
      ]),
    ).toBeUndefined();
  });

  it('does not confirm a mild fever with a raised pulse', () => {
    const temperatures = [...repeatValue(34.1, 13), ...repeatValue(34.6, 4)];
    const nights = buildNights(START_DATE, temperatures).map(
      (night, index) => ({ ...night, rhr: index < 13 ? 60 : 67 }),
    );

    expect(findConfirmation(temperatures, { nights })).toBeUndefined();
  });

  it('still confirms a rise with the usual luteal pulse', () => {
    const temperatures = [...repeatValue(34.1, 13), ...repeatValue(34.5, 3)];
    const nights = buildNights(START_DATE, temperatures).map(
      (night, index) => ({ ...night, rhr: index < 13 ? 60 : 64 }),
    );

    expect(findConfirmation(temperatures, { nights })).toMatchObject({
      ovulationDay: 13,
    });
  });

  it('finds the ovulation that follows a fever', () => {
    const temperatures = [
      ...repeatValue(34.1, 7),
      ...repeatValue(35.2, 3),
      ...repeatValue(34.1, 7),
      ...repeatValue(34.4, 3),
    ];

    expect(findConfirmation(temperatures)).toMatchObject({
      cycleDay: 20,
      ovulationDay: 17,
    });
  });

  it('does not confirm the offset of a new band', () => {
    expect(
      findConfirmation([...repeatValue(34.1, 13), ...repeatValue(34.5, 10)], {
        bandChangeDates: ['2027-03-14'],
      }),
    ).toBeUndefined();
  });
});
