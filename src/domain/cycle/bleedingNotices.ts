import { addDays, countDaysBetween, type IsoDate } from '../dates';
import {
  hasMenstrualCycles,
  type LifeStage,
  type LifeStageChange,
} from '../profile/types';
import type { BleedingNoticeKind, SafetyNotice } from '../safety/types';
import { findStageOn, isCycleDate } from './lifeStages';
import type { CycleLog, FlowLog, Period } from './types';

const MAX_USUAL_PERIOD_DAYS = 8;
export const ABSENT_PERIOD_DAYS = 90;

/** How many days after its log a notice stays active. */
const ACTIVE_DAYS = {
  heavyFlow: 1,
  bleedingInPregnancy: 7,
  longPeriod: 7,
  bleedingAfterMenopause: 14,
} satisfies Partial<Record<BleedingNoticeKind, number>>;

type LogNoticeKind = keyof typeof ACTIVE_DAYS;

const BLEEDING_KIND_BY_STAGE: Partial<Record<LifeStage, LogNoticeKind>> = {
  pregnant: 'bleedingInPregnancy',
  menopause: 'bleedingAfterMenopause',
};

/** The question about heavy flow concerns the present, so an older log is not asked it. */
export function needsHeavyFlowQuestion(
  { date, flow }: FlowLog,
  today: IsoDate,
): boolean {
  return (
    flow === 'heavy' && countDaysBetween(date, today) <= ACTIVE_DAYS.heavyFlow
  );
}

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
  const bleedingLog = logs.filter(log => log.flow !== 'none').at(-1);
  const heavyLog = logs
    .filter(log => log.flow === 'heavy' && log.hasHeavyFlowWarning)
    .at(-1);
  const hasFlowEased = logs.at(-1)?.flow !== 'heavy';
  const notices = [
    ...(hasFlowEased ? [] : listIfActive('heavyFlow', heavyLog?.date, today)),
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
  const periodDays = countDaysBetween(startDate, lastFlowDate) + 1;
  const longNotices =
    periodDays > MAX_USUAL_PERIOD_DAYS
      ? listIfActive('longPeriod', lastFlowDate, today)
      : [];
  return longNotices.length === 0 &&
    countDaysBetween(startDate, today) >= ABSENT_PERIOD_DAYS
    ? [{ kind: 'absentPeriod', date: startDate }]
    : longNotices;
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
