import { countDaysBetween, type IsoDate } from '../dates';
import { hasMenstrualCycles, type Symptom } from '../profile/types';
import { analyzeCycles, findCurrentCycle } from './analyzeCycles';
import { findStageOn } from './lifeStages';
import { isPeriodFlow } from './periods';
import { findVisiblePhase, getPhaseDay } from './phases';
import { countLateDays, predictNextPeriod } from './predictNextPeriod';
import type {
  Cycle,
  CycleHistory,
  CycleLog,
  CyclePhase,
  PeriodPrediction,
  PhaseDay,
} from './types';

/** Symptoms logged on today and the two days before still count as current. */
export const RECENT_LOG_DAYS = 3;

const PREMENSTRUAL_DAYS = 6;

/** The phase as she sees it: `between` has no ovulation to divide it, and `late` is past the due range. */
export type CycleStatus = CyclePhase | 'between' | 'late';

export interface CycleState {
  /** Null without a known period, and in a life stage without cycles. */
  cycle: Cycle | null;
  today: PhaseDay | null;
  status: CycleStatus | null;
  lastPeriodStart: IsoDate | null;
  /** Null when the period is late or her cycle length is unknown. */
  nextPeriod: PeriodPrediction | null;
  /** The days since the end of the due range; 0 when the period is not late. */
  lateDays: number;
  usualLengthDays: number | null;
  usesHormonalContraception: boolean;
}

export interface CycleSummary extends CycleState {
  isMenstruating: boolean;
  isPremenstrual: boolean;
  recentSymptoms: Symptom[];
}

export function getCycleState(
  history: CycleHistory,
  today: IsoDate,
): CycleState {
  const stage = findStageOn(history.lifeStageChanges, today);
  const cycle = findCurrentCycle(
    history,
    analyzeCycles(history, today, today),
    today,
  );
  const lateDays = cycle ? countLateDays(cycle, today) : 0;
  return {
    cycle,
    today: cycle && getPhaseDay(cycle, today),
    status: cycle && getStatus(cycle, today, lateDays),
    lastPeriodStart: cycle?.startDate ?? null,
    nextPeriod: cycle && predictNextPeriod(cycle, today),
    lateDays,
    usualLengthDays: cycle?.usualLength?.days ?? null,
    usesHormonalContraception:
      stage !== undefined &&
      hasMenstrualCycles(stage.lifeStage) &&
      stage.usesHormonalContraception,
  };
}

export function summarizeCycle(
  history: CycleHistory,
  recentLogs: readonly CycleLog[],
  today: IsoDate,
): CycleSummary {
  const state = getCycleState(history, today);
  const hasFlowToday = recentLogs.some(
    ({ date, flow }) => date === today && isPeriodFlow(flow),
  );
  return {
    ...state,
    isMenstruating: hasFlowToday || state.status === 'menstruation',
    isPremenstrual:
      state.nextPeriod !== null &&
      countDaysBetween(today, state.nextPeriod.expectedDate) <=
        PREMENSTRUAL_DAYS,
    recentSymptoms: [...new Set(recentLogs.flatMap(log => log.symptoms))],
  };
}

function getStatus(
  cycle: Cycle,
  today: IsoDate,
  lateDays: number,
): CycleStatus {
  const phase = findVisiblePhase(cycle, today) ?? 'between';
  return lateDays > 0 && phase !== 'menstruation' ? 'late' : phase;
}
