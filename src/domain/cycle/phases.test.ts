import {
  buildCycleHistory,
  buildNights,
  buildStageChange,
} from '../../../test/builders/buildCycleHistory';
import { analyzeCycles } from './analyzeCycles';
import { listPhaseDays } from './phases';
import { listPhaseSegments } from './phaseSegments';
import type { CycleHistory } from './types';

const START_DATE = '2027-03-01';

function listDays(history: CycleHistory, today: string) {
  return listPhaseDays(
    history,
    analyzeCycles(history, START_DATE, today),
    START_DATE,
    today,
  );
}

describe('listPhaseDays', () => {
  it('places one ovulation day at cycle length minus 14 without temperatures', () => {
    expect(
      listDays(buildCycleHistory([START_DATE]), '2027-03-28').map(
        day => day.phase,
      ),
    ).toEqual([
      ...Array(5).fill('menstruation'),
      ...Array(8).fill('follicular'),
      'ovulation',
      ...Array(14).fill('luteal'),
    ]);
  });

  it('uses the observed length once the next period is logged', () => {
    const days = listDays(
      buildCycleHistory([START_DATE, '2027-04-02']),
      '2027-04-02',
    );

    expect(days.find(day => day.phase === 'ovulation')).toMatchObject({
      cycleDay: 18,
      source: 'calendar',
    });
  });

  it('marks the luteal phase as overdue from its 17th day', () => {
    const days = listDays(buildCycleHistory([START_DATE]), '2027-04-10');

    expect(days.find(day => day.isLutealOverdue)).toMatchObject({
      date: '2027-03-31',
      phase: 'luteal',
    });
  });

  it('knows a completed cycle from the second period on', () => {
    const days = listDays(
      buildCycleHistory([START_DATE, '2027-03-29']),
      '2027-03-30',
    );

    expect(days.find(day => day.hasCompletedCycle)?.date).toBe('2027-03-29');
  });

  it('shows no ovulation with hormonal contraception, even after a rise', () => {
    const history = buildCycleHistory([START_DATE], {
      lifeStageChanges: [buildStageChange(START_DATE, 'menstruating', true)],
      nights: buildNights(START_DATE, [
        ...Array(14).fill(34.1),
        ...Array(10).fill(34.4),
      ]),
    });

    expect(
      new Set(listDays(history, '2027-03-24').map(day => day.phase)),
    ).toEqual(new Set(['menstruation', 'follicular']));
  });

  it.each(['pregnant', 'postpartum', 'menopause'] as const)(
    'ends the phases when she becomes %s',
    lifeStage => {
      const history = buildCycleHistory([START_DATE], {
        lifeStageChanges: [
          buildStageChange(START_DATE, 'menstruating'),
          buildStageChange('2027-04-05', lifeStage),
        ],
      });

      expect(listDays(history, '2027-05-01').at(-1)?.date).toBe('2027-04-04');
    },
  );

  it('ignores a period after today, as when the clock is set back', () => {
    const days = listDays(
      buildCycleHistory([START_DATE, '2027-03-25']),
      '2027-03-20',
    );

    expect(days).toEqual(
      listDays(buildCycleHistory([START_DATE]), '2027-03-20'),
    );
  });
});

describe('listPhaseSegments', () => {
  const cycle = analyzeCycles(
    buildCycleHistory([START_DATE]),
    START_DATE,
    START_DATE,
  )[0]!;

  it('divides a cycle into its four phases', () => {
    expect(
      listPhaseSegments(cycle, 28).map(segment => segment.dayCount),
    ).toEqual([5, 8, 1, 14]);
  });

  it('omits the phases that a long period covers', () => {
    expect(
      listPhaseSegments({ ...cycle, periodEndDate: '2027-03-15' }, 28),
    ).toEqual([
      { phase: 'menstruation', dayCount: 15 },
      { phase: 'luteal', dayCount: 13 },
    ]);
  });
});
