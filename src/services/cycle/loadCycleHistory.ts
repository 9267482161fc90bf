import { listBandChangeDates } from '../../database/bandRepository';
import { listNightVitals } from '../../database/nightVitalsRepository';
import { listPeriodsAround } from '../../database/periodRepository';
import {
  getProfile,
  listLifeStageChanges,
} from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/types';
import { getNightRange } from '../../domain/cycle/analyzeCycles';
import type { CycleHistory } from '../../domain/cycle/types';
import { LOOKBACK_PERIOD_COUNT } from '../../domain/cycle/usualLength';
import type { IsoDate } from '../../domain/dates';

/** Loads what `analyzeCycles` needs for the cycles that overlap `firstDate` to `lastDate`. */
export async function loadCycleHistory(
  sql: SqlExecutor,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<CycleHistory> {
  const periods = await listPeriodsAround(
    sql,
    firstDate,
    lastDate,
    LOOKBACK_PERIOD_COUNT,
  );
  const nightRange = getNightRange(periods, firstDate, lastDate);
  return {
    profile: await getProfile(sql),
    lifeStageChanges: await listLifeStageChanges(sql),
    periods,
    nights: nightRange
      ? await listNightVitals(sql, nightRange.firstDate, nightRange.lastDate)
      : [],
    bandChangeDates: await listBandChangeDates(sql),
  };
}
