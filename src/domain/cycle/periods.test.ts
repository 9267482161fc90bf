import fc from 'fast-check';
import { buildCycleLog } from '../../../test/builders/buildCycleHistory';
import { addDays, listDates } from '../dates';
import { derivePeriods, getPeriodEndDate } from './periods';
import { FLOWS, type CycleLog } from './types';

const buildFlowDays = (firstDate: string, lastDate: string) =>
  listDates(firstDate, lastDate).map(date => buildCycleLog(date));
const listStarts = (logs: CycleLog[]) =>
  derivePeriods(logs).map(period => period.startDate);

describe('derivePeriods', () => {
  it('joins medium flow on 3 and 4 March and light flow on 7 March into one period', () => {
    const logs = [
      ...buildFlowDays('2027-03-03', '2027-03-04'),
      buildCycleLog('2027-03-07', 'light'),
    ];

    expect(derivePeriods(logs)).toMatchObject([
      { startDate: '2027-03-03', lastFlowDate: '2027-03-07' },
    ]);
  });

  it('starts no period on a headache or on spotting', () => {
    const logs = [
      ...buildFlowDays('2027-03-01', '2027-03-05'),
      buildCycleLog('2027-03-10', 'none', ['headache']),
      buildCycleLog('2027-03-15', 'spotting'),
      buildCycleLog('2027-03-29'),
    ];

    expect(listStarts(logs)).toEqual(['2027-03-01', '2027-03-29']);
  });

  it.each([
    ['2027-03-05', '2027-03-05'],
    ['2027-03-06', '2027-03-01'],
  ])(
    'with flow on 1 March and on %s, ends the period on %s',
    (secondDate, lastFlowDate) => {
      expect(
        derivePeriods([buildCycleLog('2027-03-01'), buildCycleLog(secondDate)]),
      ).toMatchObject([{ lastFlowDate }]);
    },
  );

  it.each([
    ['2027-03-10', 1],
    ['2027-03-11', 2],
  ])(
    'with flow on 1 March and on %s, finds %i periods',
    (secondDate, periodCount) => {
      expect(
        derivePeriods([buildCycleLog('2027-03-01'), buildCycleLog(secondDate)]),
      ).toHaveLength(periodCount);
    },
  );

  it('keeps two weeks of daily flow as one period', () => {
    expect(listStarts(buildFlowDays('2027-03-01', '2027-03-14'))).toEqual([
      '2027-03-01',
    ]);
  });

  it('starts no period within three days of bleeding between periods', () => {
    const logs = [
      buildCycleLog('2027-03-01'),
      ...buildFlowDays('2027-03-09', '2027-03-12'),
    ];

    expect(listStarts(logs)).toEqual(['2027-03-01']);
  });

  it('derives the same periods from the logs that follow any start', () => {
    const flowsArbitrary = fc.array(
      fc.option(fc.constantFrom(...FLOWS), { freq: 2 }),
      { size: 'medium' },
    );
    fc.assert(
      fc.property(flowsArbitrary, flows => {
        const logs = flows.flatMap((flow, index) =>
          flow ? buildCycleLog(addDays('2027-01-01', index), flow) : [],
        );
        const periods = derivePeriods(logs);

        periods.forEach(({ startDate }, index) => {
          expect(
            derivePeriods(logs.filter(log => log.date >= startDate)),
          ).toEqual(periods.slice(index));
        });
      }),
    );
  });
});

describe('getPeriodEndDate', () => {
  const getEndDate = (logs: CycleLog[], today: string) =>
    getPeriodEndDate(derivePeriods(logs)[0]!, today);

  it('assumes five days for a lone start', () => {
    expect(getEndDate([buildCycleLog('2027-03-01')], '2027-03-20')).toBe(
      '2027-03-05',
    );
  });

  it('ends the assumed days before a log without flow', () => {
    const logs = [
      buildCycleLog('2027-03-01'),
      buildCycleLog('2027-03-04', 'none'),
    ];

    expect(getEndDate(logs, '2027-03-04')).toBe('2027-03-03');
  });

  it('continues a running period that she has not yet logged today', () => {
    expect(
      getEndDate(buildFlowDays('2027-03-01', '2027-03-02'), '2027-03-03'),
    ).toBe('2027-03-05');
  });

  it('ends a past period on its last logged day', () => {
    expect(
      getEndDate(buildFlowDays('2027-03-01', '2027-03-03'), '2027-03-06'),
    ).toBe('2027-03-03');
  });
});
