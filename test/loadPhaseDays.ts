import type { SqlExecutor } from '../src/database/types';
import { listDates, type IsoDate } from '../src/domain/dates';
import { loadObservedDays } from '../src/services/insights/loadObservedDays';

/** Returns the phases that the scores use from `firstDate` to `today`; a date without one is absent. */
export async function loadPhaseDays(
  sql: SqlExecutor,
  firstDate: IsoDate,
  today: IsoDate,
) {
  const days = listDates(firstDate, today).map(date => ({
    date,
    wearMinutes: 0,
  }));
  const observedDays = await loadObservedDays(sql, days, today);
  return observedDays.flatMap(day => day.cycle ?? []);
}
