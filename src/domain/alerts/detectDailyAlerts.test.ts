import {
  buildPhase,
  evaluateValues,
  FIRST_DATE,
  repeatDay,
  type DayValues,
} from '../../../test/builders/buildObservedDays';
import { countDaysBetween } from '../dates';

/** Mean 60, sd 3. */
const RHR_WEEK = [57, 63, 57, 63, 57, 63, 60].map(rhr => ({ rhr }));
const USUAL = { rhr: 60, skinTemp: 34, respRate: 15, hrv: 45 };
const STRAINED = { rhr: 67, skinTemp: 34.5, respRate: 16, hrv: 36 };
const LUTEAL_VALUES = { rhr: 64, skinTemp: 34.3, respRate: 15.4, hrv: 40.5 };
const RAISED = { rhr: 70 };

/** Returns each alert as `rule@index`, where the first of `days` has index 0. */
function listAlerts(history: DayValues[], days: DayValues[]): string[] {
  return evaluateValues([...history, ...days])
    .flatMap(result => result.alerts)
    .map(({ date, finding, isFollowUp }) => {
      const index = countDaysBetween(FIRST_DATE, date) - history.length;
      return `${isFollowUp ? 'followUp' : finding.rule}@${index}`;
    });
}

function getLastFinding(days: DayValues[]) {
  return evaluateValues(days)
    .flatMap(result => result.alerts)
    .at(-1)?.finding;
}

describe('rhrHigh', () => {
  it('excludes the three evaluated days from a seven-day baseline', () => {
    expect(listAlerts(RHR_WEEK, repeatDay(3, { rhr: 66 }))).toEqual([
      'rhrHigh@2',
    ]);
  });

  it('gives her figure and her usual one', () => {
    const days = [...RHR_WEEK, { rhr: 65 }, { rhr: 66 }, { rhr: 70 }];

    expect(getLastFinding(days)).toMatchObject({
      departure: { value: 67, usualValue: 60 },
    });
  });

  it.each([
    ['two raised days', [RAISED, RAISED, { rhr: 60 }]],
    ['values at the threshold', repeatDay(3, { rhr: 64.5 })],
    ['a run with a missing day', [RAISED, RAISED, null, RAISED]],
    ['low values', repeatDay(3, { rhr: 45 })],
  ])('ignores %s', (_, days) => {
    expect(listAlerts(RHR_WEEK, days)).toEqual([]);
  });

  it('waits for seven baseline days', () => {
    expect(listAlerts(RHR_WEEK.slice(1), repeatDay(3, RAISED))).toEqual([]);
  });

  it.each([
    [66, []],
    [70, ['rhrHigh@2']],
  ])('judges %d bpm against the luteal baseline', (rhr, expected) => {
    const week = RHR_WEEK.map(day => ({ ...day, ...buildPhase('follicular') }));

    expect(
      listAlerts(week, repeatDay(3, { rhr, ...buildPhase('luteal') })),
    ).toEqual(expected);
  });
});

describe('sleepLow', () => {
  const NIGHT = { sleepMin: 420, sleepEfficiency: 0.9 };
  const SHORT = { ...NIGHT, sleepMin: 360 };
  const BROKEN = { ...NIGHT, sleepEfficiency: 0.8 };
  const WEEK = repeatDay(7, NIGHT);

  it.each([
    ['two short nights in a row', [SHORT, SHORT], ['sleepLow@1']],
    ['two short nights of three', [SHORT, NIGHT, SHORT], ['sleepLow@2']],
    ['two broken nights', [BROKEN, BROKEN], ['sleepLow@1']],
    ['two short nights of four', [SHORT, NIGHT, NIGHT, SHORT], []],
    ['one short and one broken night', [SHORT, BROKEN], []],
    ['one short and one unknown night', [SHORT, { rhr: 60 }], []],
  ])('judges %s', (_, days, expected) => {
    expect(listAlerts(WEEK, days)).toEqual(expected);
  });

  it('averages only the short nights', () => {
    expect(getLastFinding([...WEEK, SHORT, NIGHT, SHORT])).toMatchObject({
      departure: { key: 'sleepMin', value: 360, usualValue: 420 },
    });
  });
});

describe('multipleVitals', () => {
  const HISTORY = repeatDay(14, USUAL);

  it('fires on the second night of a clear departure', () => {
    expect(listAlerts(HISTORY, repeatDay(4, STRAINED))).toEqual([
      'multipleVitals@1',
    ]);
  });

  it('names only the vitals that departed', () => {
    const day = { ...USUAL, skinTemp: 34.5, respRate: 16 };

    expect(getLastFinding([...HISTORY, ...repeatDay(3, day)])).toMatchObject({
      departures: [
        { key: 'skinTemp', value: 34.5, usualValue: 34 },
        { key: 'respRate', value: 16, usualValue: 15 },
      ],
    });
  });

  it('works on a band that measures only heart rate and HRV', () => {
    const history = repeatDay(14, { rhr: 60, hrv: 45 });

    expect(listAlerts(history, repeatDay(2, { rhr: 67, hrv: 36 }))).toEqual([
      'multipleVitals@1',
    ]);
  });

  it('is not blinded by two extreme nights in the baseline', () => {
    const extreme = { rhr: 95, skinTemp: 37, respRate: 22, hrv: 12 };
    const history = [extreme, extreme, ...HISTORY];

    expect(listAlerts(history, [STRAINED, STRAINED])).toEqual([
      'multipleVitals@1',
    ]);
  });

  it.each([
    ['temperature alone', repeatDay(4, { ...USUAL, skinTemp: 38 })],
    ['HRV alone', repeatDay(4, { ...USUAL, hrv: 10 })],
    [
      'one extreme night',
      [{ rhr: 95, skinTemp: 38, respRate: 25, hrv: 10 }, USUAL],
    ],
    [
      'a restful change',
      repeatDay(4, { rhr: 52, skinTemp: 33, respRate: 13, hrv: 70 }),
    ],
  ])('ignores %s', (_, days) => {
    expect(listAlerts(HISTORY, days)).toEqual([]);
  });
});

describe('while ovulation is unconfirmed', () => {
  const ESTIMATED = buildPhase('follicular', { source: 'calendar' });

  it.each([
    ['the calendar says follicular', ESTIMATED],
    ['no period is logged', { canOvulate: true }],
  ])('takes a luteal pattern for an ovulation when %s', (_, phase) => {
    const history = repeatDay(9, { ...USUAL, ...phase });

    expect(
      listAlerts(history, repeatDay(12, { ...LUTEAL_VALUES, ...phase })),
    ).toEqual([]);
  });

  it('flags the same pattern in a woman without cycles', () => {
    expect(
      listAlerts(repeatDay(9, USUAL), repeatDay(3, LUTEAL_VALUES)),
    ).toEqual(['multipleVitals@2']);
  });

  it.each([
    ['a raised pulse alone', { ...USUAL, rhr: 65 }, 'rhrHigh@2'],
    ['a departure beyond the luteal rise', STRAINED, 'multipleVitals@2'],
  ])('still flags %s', (_, values, expected) => {
    const history = repeatDay(9, { ...USUAL, ...ESTIMATED });

    expect(
      listAlerts(history, repeatDay(3, { ...values, ...ESTIMATED })),
    ).toEqual([expected]);
  });
});

describe('episodes', () => {
  const HISTORY = repeatDay(28, { rhr: 60, sleepMin: 420 });
  const SHORT = { sleepMin: 300 };
  const RESTED = { sleepMin: 420 };

  it('raises one alert and one follow-up however long it lasts', () => {
    expect(listAlerts(HISTORY, repeatDay(40, RAISED))).toEqual([
      'rhrHigh@2',
      'followUp@9',
    ]);
  });

  it('stays open through one day on which the condition is false', () => {
    const days = [SHORT, RESTED, SHORT, RESTED, SHORT];

    expect(listAlerts(HISTORY, days)).toEqual(['sleepLow@2']);
  });

  it('closes after two days on which the condition is false', () => {
    const days = [SHORT, SHORT, RESTED, RESTED, SHORT, SHORT];

    expect(listAlerts(HISTORY, days)).toEqual(['sleepLow@1', 'sleepLow@5']);
  });

  it('stays open across a day without the band', () => {
    const days = [...repeatDay(3, RAISED), null, ...repeatDay(3, RAISED)];

    expect(listAlerts(HISTORY, days)).toEqual(['rhrHigh@2']);
  });

  it('ends after more than a week without data', () => {
    const days = [SHORT, SHORT, ...repeatDay(8, null), SHORT, SHORT];

    expect(listAlerts(HISTORY, days)).toEqual(['sleepLow@1', 'sleepLow@11']);
  });

  it('shares one episode between rhrHigh and multipleVitals', () => {
    const days = [
      ...repeatDay(3, { ...USUAL, rhr: 67 }),
      ...repeatDay(3, STRAINED),
    ];

    expect(listAlerts(repeatDay(14, USUAL), days)).toEqual(['rhrHigh@2']);
  });

  it('keeps sleep and vitals episodes apart', () => {
    expect(listAlerts(HISTORY, repeatDay(3, { ...RAISED, ...SHORT }))).toEqual([
      'sleepLow@1',
      'rhrHigh@2',
    ]);
  });
});
