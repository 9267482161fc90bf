import {
  buildCycleHistory,
  buildNights,
  buildStageChange,
} from '../../../test/builders/buildCycleHistory';
import { addDays } from '../dates';
import { adjustPatternForAge, buildCycleOverview } from './cycleOverview';
import type { CycleHistory } from './types';

function getOverview(
  starts: string[],
  today: string,
  overrides?: Partial<CycleHistory>,
) {
  return buildCycleOverview(buildCycleHistory(starts, overrides), [], today);
}

function getOverviewAfterLengths(
  lengths: number[],
  overrides?: Partial<CycleHistory>,
) {
  const starts = lengths.reduce(
    (dates, length) => [...dates, addDays(dates.at(-1)!, length)],
    ['2026-01-01'],
  );
  return getOverview(starts, starts.at(-1)!, overrides);
}

const UNKNOWN_LENGTH = {
  profile: { cycleLengthDays: null, isIrregular: false },
};

describe('usual length', () => {
  it('is the median of the last six cycles', () => {
    expect(
      getOverviewAfterLengths([40, 40, 40, 27, 28, 30, 30, 31, 35]).cycle
        ?.usualLength?.days,
    ).toBe(30);
  });

  it('is the profile figure only without an observed cycle', () => {
    expect(
      [[], [33]].map(
        lengths => getOverviewAfterLengths(lengths).usualLengthDays,
      ),
    ).toEqual([28, 33]);
  });

  it('is 60, with a prediction, for starts 58, 62 and 60 days apart', () => {
    expect(getOverviewAfterLengths([58, 62, 60])).toMatchObject({
      usualLengthDays: 60,
      nextPeriod: { expectedDate: '2026-08-29' },
      suspectedMissedLog: null,
    });
  });

  it('has a range of a week each way after one irregular 60-day cycle', () => {
    const profile = { cycleLengthDays: null, isIrregular: true };

    expect(
      getOverviewAfterLengths([60], { profile }).cycle?.usualLength?.spreadDays,
    ).toBe(7);
  });

  it('leaves out a cycle that spans a change of contraception', () => {
    const lifeStageChanges = [
      buildStageChange('2026-01-01', 'menstruating'),
      buildStageChange('2026-02-10', 'menstruating', true),
    ];

    expect(
      getOverviewAfterLengths([30, 44], { lifeStageChanges }).countedLengths,
    ).toEqual([30]);
  });
});

describe('a cycle of twice the usual length', () => {
  const starts = ['2027-01-01', '2027-01-29', '2027-02-26', '2027-04-23'];

  it('is left out of the prediction', () => {
    expect(getOverview(starts, '2027-04-25')).toMatchObject({
      usualLengthDays: 28,
      nextPeriod: {
        firstDate: '2027-05-19',
        expectedDate: '2027-05-21',
        lastDate: '2027-05-23',
      },
    });
  });

  it('raises a question about a missed log', () => {
    expect(getOverview(starts, '2027-04-25').suspectedMissedLog).toEqual({
      startDate: '2027-02-26',
      lengthDays: 56,
      likelyDate: '2027-03-26',
    });
  });

  it('raises no question once she has answered it', () => {
    expect(
      buildCycleOverview(
        buildCycleHistory(starts),
        ['2027-02-26'],
        '2027-04-25',
      ).suspectedMissedLog,
    ).toBeNull();
  });

  it('counts while she has fewer than three cycles', () => {
    expect(getOverviewAfterLengths([28, 56]).countedLengths).toEqual([28, 56]);
  });
});

describe('next period', () => {
  it('moves three days with its start', () => {
    const dates = ['2027-05-02', '2027-05-05'].map(
      start => getOverview([start], '2027-05-10').nextPeriod?.expectedDate,
    );

    expect(dates).toEqual(['2027-05-30', '2027-06-02']);
  });

  it('never begins in the past', () => {
    expect(getOverview(['2027-03-01'], '2027-03-30').nextPeriod).toEqual({
      firstDate: '2027-03-30',
      expectedDate: '2027-03-30',
      lastDate: '2027-03-31',
    });
  });

  it('is not predicted 150 days after the last start', () => {
    expect(getOverview(['2027-02-01'], '2027-07-01')).toMatchObject({
      status: 'late',
      nextPeriod: null,
    });
  });

  it('has a wider range when her cycles vary', () => {
    expect(
      getOverviewAfterLengths([24, 41, 33, 26, 37]).cycle?.usualLength
        ?.spreadDays,
    ).toBe(7);
  });

  it('is not predicted while her cycle length is unknown', () => {
    expect(
      getOverview(['2027-03-01'], '2027-03-20', UNKNOWN_LENGTH),
    ).toMatchObject({
      status: 'between',
      nextPeriod: null,
      evidence: 'unknownLength',
    });
  });

  it('follows a late confirmed ovulation instead of becoming overdue', () => {
    const nights = buildNights('2027-03-01', [
      ...Array(24).fill(34.1),
      ...Array(8).fill(34.4),
    ]);

    expect(getOverview(['2027-03-01'], '2027-04-01', { nights })).toMatchObject(
      {
        status: 'luteal',
        nextPeriod: { expectedDate: '2027-04-05' },
      },
    );
  });
});

describe('delay prompt', () => {
  it.each([
    ['2027-03-30', null],
    ['2027-03-31', 'missedLog'],
    ['2027-04-06', 'missedLog'],
    ['2027-04-07', 'pregnancyTest'],
  ])('after a start on 1 March, is on %s %s', (today, expected) => {
    expect(getOverview(['2027-03-01'], today).delayPrompt).toBe(expected);
  });

  it('mentions menopause after a year in perimenopause', () => {
    const lifeStageChanges = [buildStageChange('2026-01-01', 'perimenopause')];

    expect(
      getOverview(['2026-03-01'], '2027-03-01', { lifeStageChanges })
        .delayPrompt,
    ).toBe('menopause');
  });
});

describe('across a pregnancy', () => {
  const starts = ['2026-01-01', '2026-01-30', '2026-02-28'];
  const lifeStageChanges = [
    buildStageChange('2026-01-01', 'menstruating'),
    buildStageChange('2026-04-10', 'pregnant'),
    buildStageChange('2026-12-05', 'postpartum'),
    buildStageChange('2027-05-04', 'menstruating'),
  ];
  const birthBleedingDate = '2026-12-05';

  it.each(['2026-06-01', '2027-02-01', '2027-05-04'])(
    'predicts nothing and reports no delay on %s',
    today => {
      expect(
        getOverview([...starts, birthBleedingDate], today, {
          lifeStageChanges,
        }),
      ).toMatchObject({
        today: null,
        nextPeriod: null,
        delayPrompt: null,
      });
    },
  );

  it('keeps the usual length of 29 days when a period returns before she updates her stage', () => {
    expect(
      getOverview([...starts, birthBleedingDate, '2027-05-01'], '2027-05-10', {
        lifeStageChanges,
      }),
    ).toMatchObject({
      usualLengthDays: 29,
      today: { cycleDay: 10 },
      nextPeriod: { expectedDate: '2027-05-30' },
    });
  });
});

describe('pattern', () => {
  it.each([
    [[28, 30, 27], null],
    [[28, 38], 'irregular'],
    [[24, 41, 33], 'irregular'],
    [[58, 62, 60], 'long'],
    [[44, 62, 75], 'long'],
    [[19, 20, 19], 'short'],
  ])('of lengths %j is %s', (lengths, expected) => {
    expect(getOverviewAfterLengths(lengths).pattern).toBe(expected);
  });
});

describe('evidence', () => {
  it.each([
    [5, 'fewNights'],
    [12, 'tooEarly'],
    [24, 'watching'],
  ])('after %i flat nights is %s', (nightCount, expected) => {
    const nights = buildNights('2027-03-01', Array(nightCount).fill(34.1));

    expect(
      getOverview(['2027-03-01'], nights.at(-1)!.date, { nights }).evidence,
    ).toBe(expected);
  });
});

it.each([
  ['long', 15, 'adolescent'],
  ['irregular', 17, 'adolescent'],
  ['short', 15, 'short'],
  ['long', 18, 'long'],
] as const)(
  'presents a %s pattern at age %i as %s',
  (pattern, ageYears, expected) => {
    expect(adjustPatternForAge(pattern, ageYears)).toBe(expected);
  },
);
