import type { SqlExecutor } from '../../database/types';
import { observeDays } from '../../domain/baseline/observeDays';
import type { ObservedDay } from '../../domain/baseline/types';
import { analyzeCycles } from '../../domain/cycle/analyzeCycles';
import { listPhaseDays } from '../../domain/cycle/phases';
import type { IsoDate } from '../../domain/dates';
import type { DailyVitals } from '../../domain/vitals/types';
import { loadCycleHistory } from '../cycle/loadCycleHistory';

/** Adds the phases as known on `today` to `days`, which is oldest first. */
export async function loadObservedDays(
  sql: SqlExecutor,
  days: readonly DailyVitals[],
  today: IsoDate,
): Promise<ObservedDay[]> {
  const [firstDay] = days;
  if (!firstDay) {
    return [];
  }
  const history = await loadCycleHistory(sql, firstDay.date, today);
  const cycles = analyzeCycles(history, firstDay.date, today);
  const phaseDays = listPhaseDays(history, cycles, firstDay.date, today);
  return observeDays(days, phaseDays, history);
}
