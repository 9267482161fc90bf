import { countDaysBetween, type IsoDate } from '../dates';
import { hasMenstrualCycles, type LifeStageChange } from '../profile/types';

/** She updates her life stage some time after her periods return. */
const MAX_STAGE_UPDATE_DELAY_DAYS = 45;

/** Returns the changes that are in effect on any day from `firstDate` to `lastDate`. */
function listStagesBetween(
  changes: readonly LifeStageChange[],
  firstDate: IsoDate,
  lastDate: IsoDate,
): LifeStageChange[] {
  return changes.filter((change, index) => {
    const next = changes[index + 1];
    return (
      (index === 0 || change.date <= lastDate) &&
      (!next || next.date > firstDate)
    );
  });
}

export function findStageOn(
  changes: readonly LifeStageChange[],
  date: IsoDate,
): LifeStageChange | undefined {
  return listStagesBetween(changes, date, date)[0];
}

export function hasContraceptionBetween(
  changes: readonly LifeStageChange[],
  firstDate: IsoDate,
  lastDate: IsoDate,
): boolean {
  return listStagesBetween(changes, firstDate, lastDate).some(
    stage => stage.usesHormonalContraception,
  );
}

/**
 * Whether `date` counts as a day of the cycle that began on `startDate`. The
 * last period before a pregnancy does not resume when her cycles do.
 */
export function isCycleDate(
  changes: readonly LifeStageChange[],
  startDate: IsoDate,
  date: IsoDate,
): boolean {
  const stages = listStagesBetween(changes, startDate, date);
  return (
    stages.length > 0 &&
    stages.every(({ lifeStage }, index) => {
      const next = stages[index + 1];
      return (
        hasMenstrualCycles(lifeStage) ||
        (next &&
          countDaysBetween(startDate, next.date) <= MAX_STAGE_UPDATE_DELAY_DAYS)
      );
    })
  );
}

/** Whether one stage with cycles covers every day from `startDate` until `nextStartDate`. */
export function isWithinOneCyclingStage(
  changes: readonly LifeStageChange[],
  startDate: IsoDate,
  nextStartDate: IsoDate,
): boolean {
  return changes.some(({ date, lifeStage }, index) => {
    const next = changes[index + 1];
    return (
      hasMenstrualCycles(lifeStage) &&
      (index === 0 || date <= startDate) &&
      (!next || next.date >= nextStartDate)
    );
  });
}
