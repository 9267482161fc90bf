import {
  buildCycleHistory,
  buildNights,
} from '../../../test/builders/buildCycleHistory';
import { listDates } from '../dates';
import { listCalendarDays } from './calendarDays';
import type { CycleHistory } from './types';

function listAprilDays(history: CycleHistory, today: string) {
  return listCalendarDays(
    history,
    [],
    { firstDate: '2027-04-01', lastDate: '2027-04-30' },
    today,
  );
}

function listPeriodDates(history: CycleHistory, today: string) {
  return listAprilDays(history, today)
    .filter(day => day.phase === 'menstruation')
    .map(day => day.date);
}

describe('listCalendarDays', () => {
  const history = buildCycleHistory(['2027-03-11']);

  it('shows the predicted period', () => {
    expect(listPeriodDates(history, '2027-03-20')).toEqual(
      listDates('2027-04-08', '2027-04-12'),
    );
  });

  it('does not show 8 to 10 April as period days when the first flow comes on 11 April', () => {
    expect(
      listPeriodDates(
        buildCycleHistory(['2027-03-11', '2027-04-11']),
        '2027-04-20',
      ),
    ).toEqual(listDates('2027-04-11', '2027-04-15'));
  });

  it('moves a due period that is not logged to tomorrow', () => {
    expect(listPeriodDates(history, '2027-04-09')[0]).toBe('2027-04-10');
  });

  it('shows no future phase once the period is late', () => {
    expect(
      listAprilDays(history, '2027-04-15')
        .filter(day => day.phase)
        .at(-1)?.date,
    ).toBe('2027-04-15');
  });

  it('shows only the logged day as certain without temperatures', () => {
    const days = listAprilDays(buildCycleHistory(['2027-04-01']), '2027-04-20');

    expect(days.filter(day => !day.isEstimate).map(day => day.date)).toEqual([
      '2027-04-01',
    ]);
  });

  it('shows the past days of a confirmed cycle as certain', () => {
    const nights = buildNights('2027-04-01', [
      ...Array(14).fill(34.1),
      ...Array(6).fill(34.4),
    ]);
    const days = listAprilDays(
      buildCycleHistory(['2027-04-01'], { nights }),
      '2027-04-20',
    );

    expect(days.filter(day => !day.isEstimate).map(day => day.date)).toEqual([
      '2027-04-01',
      ...listDates('2027-04-06', '2027-04-20'),
    ]);
  });
});
