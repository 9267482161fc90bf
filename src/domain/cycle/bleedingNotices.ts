import { addDays, countDaysBetween, type IsoDate } from '../dates';
import {
  hasMenstrualCycles,
  type LifeStage,
  type LifeStageChange,
} from '../profile/types';
import type { BleedingNoticeKind, SafetyNotice } from '../safety/types';
import { findStageOn, isCycleDate } from './lifeStages';
import type { CycleLog, Period } from './types';

const MAX_USUAL_PERIOD_DAYS = 8;
export const ABSENT_PERIOD_DAYS = 90;

/** How many days after its log a notice stays active. */
const ACTIVE_DAYS = {
  heavyFlow: 1,
  bleedingInPregnancy: 3,
  longPeriod: 7,
  bleedingAfterMenopause: 14,
} satisfies Partial<Record<BleedingNoticeKind, number>>;

type LogNoticeKind = keyof typeof ACTIVE_DAYS;

const BLEEDING_KIND_BY_STAGE: Partial<Record<LifeStage, LogNoticeKind>> = {
  pregnant: 'bleedingInPregnancy',
  menopause: 'bleedingAfterMenopause',
};

/** Returns the date of the oldest log that can raise a notice on `today`. */
export function getFirstNoticeDate(today: IsoDate): IsoDate {
  return addDays(today, -Math.max(...Object.values(ACTIVE_DAYS)));
}

/** Returns the notices that are active on `today`, at most one of each kind, the urgent ones first. */
export function detectBleedingNotices(
  logs: readonly CycleLog[],
  latestPeriod: Period | null,
  changes: readonly LifeStageChange[],
  today: IsoDate,
): SafetyNotice[] {
  const lifeStage = findStageOn(changes, today)?.lifeStage;
  if (!lifeStage) {
    return [];
  }
  const bleedingLog = logs
    .filter(
      ({ date, flow }) =>
        flow !== 'none' && findStageOn(changes, date)?.lifeStage === lifeStage,
    )
    .at(-1);
  const heavyLog = logs
    .filter(log => log.flow === 'heavy' && log.hasHeavyFlowWarning)
    .at(-1);
  const notices = [
    ...listIfActive('heavyFlow', heavyLog?.date, today),
    ...listIfActive(
      BLEEDING_KIND_BY_STAGE[lifeStage],
      bleedingLog?.date,
      today,
    ),
  ];
  return hasMenstrualCycles(lifeStage) &&
    latestPeriod &&
    isCycleDate(changes, latestPeriod.startDate, today)
    ? [...notices, ...detectPeriodNotices(latestPeriod, today)]
    : notices;
}

function detectPeriodNotices(
  { startDate, lastFlowDate }: Period,
  today: IsoDate,
): SafetyNotice[] {
  if (countDaysBetween(startDate, lastFlowDate) + 1 > MAX_USUAL_PERIOD_DAYS) {
    const notices = listIfActive('longPeriod', lastFlowDate, today);
    if (notices.length > 0) {
      return notices;
    }
  }
  return countDaysBetween(startDate, today) >= ABSENT_PERIOD_DAYS
    ? [{ kind: 'absentPeriod', date: startDate }]
    : [];
}

function listIfActive(
  kind: LogNoticeKind | undefined,
  date: IsoDate | undefined,
  today: IsoDate,
): SafetyNotice[] {
  return kind && date && countDaysBetween(date, today) <= ACTIVE_DAYS[kind]
    ? [{ kind, date }]
    : [];
}
