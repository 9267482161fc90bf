import type { SqlExecutor } from '../../database/types';
import { observeDays } from '../../domain/baseline/observeDays';
import type { ObservedDay } from '../../domain/baseline/types';
import type { IsoDate } from '../../domain/dates';
import type { DailyVitals } from '../../domain/vitals/types';
import { loadCycleHistory } from '../cycle/loadCycleHistory';
import { derivePhaseDays } from '../cycle/loadPhaseDays';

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
  const phaseDays = derivePhaseDays(history, firstDay.date, today);
  return observeDays(days, phaseDays, history);
}
