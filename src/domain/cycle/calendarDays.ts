import { addDays, countDaysBetween, listDates, type IsoDate } from '../dates';
import { SYMPTOMS, type Symptom } from '../profile/types';
import { analyzeCycles, findCurrentCycle } from './analyzeCycles';
import { isCycleDate } from './lifeStages';
import { getCalendarOvulationDay } from './ovulation/calendarPrior';
import { ASSUMED_PERIOD_DAYS } from './periods';
import { findVisiblePhase } from './phases';
import { predictNextPeriod } from './predictNextPeriod';
import type {
  Cycle,
  CycleHistory,
  CycleLog,
  CyclePhase,
  DateRange,
} from './types';

export interface CalendarDay {
  date: IsoDate;
  phase: CyclePhase | null;
  /** False for a logged period, and for past days of a cycle that temperature confirms. */
  isEstimate: boolean;
  log: CycleLog | null;
}

/** `history` must also cover `today` when `range` lies in the future. */
export function listCalendarDays(
  history: CycleHistory,
  logs: readonly CycleLog[],
  { firstDate, lastDate }: DateRange,
  today: IsoDate,
): CalendarDay[] {
  const pastCycles = analyzeCycles(
    history,
    firstDate < today ? firstDate : today,
    today,
    lastDate,
  );
  const currentCycle = findCurrentCycle(history, pastCycles, today);
  const futureCycles = currentCycle
    ? projectCycles(currentCycle, today, lastDate)
    : [];
  const cycles = [...pastCycles, ...futureCycles];

  return listDates(firstDate, lastDate).map(date => {
    const log = logs.find(item => item.date === date) ?? null;
    const cycle = cycles.find(
      item => item.startDate <= date && date <= item.lastDate,
    );
    if (
      !cycle ||
      !isCycleDate(history.lifeStageChanges, cycle.startDate, date)
    ) {
      return { date, phase: null, isEstimate: false, log };
    }
    const phase = findVisiblePhase(cycle, date);
    const isKnown =
      phase === 'menstruation'
        ? date <= cycle.lastFlowDate
        : cycle.ovulation?.source === 'temp';
    return {
      date,
      phase,
      isEstimate: phase !== null && (date > today || !isKnown),
      log,
    };
  });
}

/** Returns the symptoms logged on `days`, the most frequent first. */
export function countSymptomDays(
  days: readonly CalendarDay[],
): { symptom: Symptom; dayCount: number }[] {
  return SYMPTOMS.map(symptom => ({
    symptom,
    dayCount: days.filter(day => day.log?.symptoms.includes(symptom)).length,
  }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount);
}

/** Returns the rest of `cycle` and the cycles that are expected to start by `lastDate`. */
function projectCycles(
  cycle: Cycle,
  today: IsoDate,
  lastDate: IsoDate,
): Cycle[] {
  const expectedDate = predictNextPeriod(cycle, today)?.expectedDate;
  if (!expectedDate) {
    return [{ ...cycle, lastDate: cycle.periodEndDate }];
  }
  // Today is a period day only when she logs it.
  let startDate = expectedDate > today ? expectedDate : addDays(today, 1);
  const cycles = [{ ...cycle, lastDate: addDays(startDate, -1) }];
  // Without a usual length, only the period after a confirmed ovulation is predicted.
  const lengthDays =
    cycle.usualLength?.days ?? countDaysBetween(startDate, lastDate) + 1;
  const ovulationDay =
    cycle.ovulation &&
    getCalendarOvulationDay({
      dayCount: 0,
      isComplete: false,
      usualLength: cycle.usualLength,
    });
  for (; startDate <= lastDate; startDate = addDays(startDate, lengthDays)) {
    cycles.push({
      ...cycle,
      startDate,
      periodEndDate: addDays(startDate, ASSUMED_PERIOD_DAYS - 1),
      lastDate: addDays(startDate, lengthDays - 1),
      ovulation: ovulationDay
        ? { date: addDays(startDate, ovulationDay - 1), source: 'calendar' }
        : null,
    });
  }
  return cycles;
}
