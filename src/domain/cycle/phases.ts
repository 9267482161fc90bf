import { countDaysBetween, listDates, type IsoDate } from '../dates';
import { isCycleDate } from './lifeStages';
import type { Cycle, CycleHistory, CyclePhase, PhaseDay } from './types';

const MAX_EXPECTED_LUTEAL_DAYS = 16;

function getPhase(
  { periodEndDate, ovulation }: Cycle,
  date: IsoDate,
): CyclePhase {
  if (date <= periodEndDate) {
    return 'menstruation';
  }
  if (!ovulation || date < ovulation.date) {
    return 'follicular';
  }
  return date === ovulation.date ? 'ovulation' : 'luteal';
}

/** Without an ovulation, the days after the period have no phase to show. */
export function findVisiblePhase(
  cycle: Cycle,
  date: IsoDate,
): CyclePhase | null {
  const phase = getPhase(cycle, date);
  return cycle.ovulation || phase === 'menstruation' ? phase : null;
}

export function getPhaseDay(cycle: Cycle, date: IsoDate): PhaseDay {
  const phase = getPhase(cycle, date);
  const { ovulation } = cycle;
  return {
    date,
    phase,
    source: ovulation?.source ?? 'calendar',
    cycleDay: countDaysBetween(cycle.startDate, date) + 1,
    isLutealOverdue:
      phase === 'luteal' &&
      ovulation !== null &&
      countDaysBetween(ovulation.date, date) > MAX_EXPECTED_LUTEAL_DAYS,
    hasCompletedCycle: (cycle.usualLength?.cycleCount ?? 0) > 0,
  };
}

/** Returns the days of `cycles` from `firstDate` to `lastDate` on which she had a cycle. */
export function listPhaseDays(
  { lifeStageChanges }: CycleHistory,
  cycles: readonly Cycle[],
  firstDate: IsoDate,
  lastDate: IsoDate,
): PhaseDay[] {
  return cycles.flatMap(cycle =>
    listDates(
      cycle.startDate > firstDate ? cycle.startDate : firstDate,
      cycle.lastDate < lastDate ? cycle.lastDate : lastDate,
    )
      .filter(date => isCycleDate(lifeStageChanges, cycle.startDate, date))
      .map(date => getPhaseDay(cycle, date)),
  );
}
