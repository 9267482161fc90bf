import { findStageOn } from '../cycle/lifeStages';
import type { CycleHistory, PhaseDay } from '../cycle/types';
import { hasMenstrualCycles } from '../profile/types';
import type { DailyVitals } from '../vitals/types';
import type { ObservedDay } from './types';

/** Joins each day's vitals with its phase, life stage and band. */
export function observeDays(
  days: readonly DailyVitals[],
  phaseDays: readonly PhaseDay[],
  {
    lifeStageChanges,
    bandChangeDates,
  }: Pick<CycleHistory, 'lifeStageChanges' | 'bandChangeDates'>,
): ObservedDay[] {
  const phasesByDate = new Map(phaseDays.map(day => [day.date, day]));
  return days.map(day => {
    const stage = findStageOn(lifeStageChanges, day.date);
    return {
      cycle: phasesByDate.get(day.date) ?? null,
      canOvulate:
        stage !== undefined &&
        hasMenstrualCycles(stage.lifeStage) &&
        !stage.usesHormonalContraception,
      bandIndex: bandChangeDates.filter(date => date <= day.date).length,
      ...day,
    };
  });
}
