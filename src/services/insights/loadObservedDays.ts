import { listBandChangeDates } from '../../database/bandRepository';
import { listLifeStageChanges } from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/types';
import { observeDays } from '../../domain/baseline/observeDays';
import type { ObservedDay } from '../../domain/baseline/types';
import type { IsoDate } from '../../domain/dates';
import type { DailyVitals } from '../../domain/vitals/types';
import { loadPhaseDays } from '../cycle/loadPhaseDays';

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
  return observeDays(days, await loadPhaseDays(sql, firstDay.date, today), {
    lifeStageChanges: await listLifeStageChanges(sql),
    bandChangeDates: await listBandChangeDates(sql),
  });
}
