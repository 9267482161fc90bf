import { listDailyVitals } from '../../database/dailyVitalsRepository';
import type { SqlExecutor } from '../../database/types';
import { CYCLE_PHASES } from '../../domain/cycle/types';
import { addDays } from '../../domain/dates';
import {
  getGentleReason,
  type UserConditions,
} from '../../domain/plan/dayConditions';
import {
  countRestlessNights,
  SLEEP_REVIEW_DAYS,
} from '../../domain/plan/planSuggestion';
import type { Profile } from '../../domain/profile/types';
import type { DailySnapshot } from '../../domain/scores/types';
import { loadPractitionerState } from '../practice/loadPractitionerState';

export async function loadUserConditions(
  sql: SqlExecutor,
  { wakeTime, sleepTime, diet }: Profile,
  { date, scores }: DailySnapshot,
): Promise<UserConditions> {
  const practitioner = await loadPractitionerState(sql, date);
  return {
    practitioner,
    routine: { wakeTime, sleepTime },
    diet,
    phase:
      CYCLE_PHASES.find(phase => phase === practitioner.cycleStatus) ?? null,
    gentleReason: getGentleReason(practitioner, scores.recovery.score),
  };
}

/** Returns 0 until the baseline is ready. A night that may continue is left out. */
export async function loadRestlessNightCount(
  sql: SqlExecutor,
  { date, baseline, isSleepPending }: DailySnapshot,
): Promise<number> {
  if (!baseline.isReady) {
    return 0;
  }
  const lastDate = isSleepPending ? addDays(date, -1) : date;
  return countRestlessNights(
    await listDailyVitals(sql, addDays(date, 1 - SLEEP_REVIEW_DAYS), lastDate),
  );
}
