import type { IsoDate } from '../dates';
import { hasMenstrualCycles, type Symptom } from '../profile/types';
import { analyzeCycles, findCurrentCycle } from './analyzeCycles';
import { findStageOn } from './lifeStages';
import { isPeriodFlow } from './periods';
import { getPhaseDay } from './phases';
import { predictNextPeriod } from './predictNextPeriod';
import type {
  Cycle,
  CycleHistory,
  CycleLog,
  PeriodPrediction,
  PhaseDay,
} from './types';

/** Symptoms logged on today and the two days before still count as current. */
export const RECENT_LOG_DAYS = 3;

export interface CycleSummary {
  /** Null without a known period, and in a life stage without cycles. */
  cycle: Cycle | null;
  today: PhaseDay | null;
  lastPeriodStart: IsoDate | null;
  /** Null when the period is late or her cycle length is unknown. */
  nextPeriod: PeriodPrediction | null;
  usualLengthDays: number | null;
  usesHormonalContraception: boolean;
  isMenstruating: boolean;
  recentSymptoms: Symptom[];
}

export function summarizeCycle(
  history: CycleHistory,
  recentLogs: readonly CycleLog[],
  today: IsoDate,
): CycleSummary {
  const stage = findStageOn(history.lifeStageChanges, today);
  const cycle = findCurrentCycle(
    history,
    analyzeCycles(history, today, today),
    today,
  );
  const phaseDay = cycle && getPhaseDay(cycle, today);
  const hasFlowToday = recentLogs.some(
    ({ date, flow }) => date === today && isPeriodFlow(flow),
  );
  return {
    cycle,
    today: phaseDay,
    lastPeriodStart: cycle?.startDate ?? null,
    nextPeriod: cycle && predictNextPeriod(cycle, today),
    usualLengthDays: cycle?.usualLength?.days ?? null,
    usesHormonalContraception:
      stage !== undefined &&
      hasMenstrualCycles(stage.lifeStage) &&
      stage.usesHormonalContraception,
    isMenstruating: hasFlowToday || phaseDay?.phase === 'menstruation',
    recentSymptoms: [...new Set(recentLogs.flatMap(log => log.symptoms))],
  };
}
