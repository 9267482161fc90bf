import { NO_EPISODES } from '../domain/alerts/episodes';
import type { OpenEpisodes } from '../domain/alerts/types';
import type { IsoDate } from '../domain/dates';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './types';

interface InsightsProgress {
  /** The earliest date whose inputs changed since the last evaluation. */
  staleDate: IsoDate | null;
  /** The date on which the last evaluation ran. */
  evaluatedDate: IsoDate | null;
}

export async function getInsightsProgress(
  sql: SqlExecutor,
): Promise<InsightsProgress> {
  const [row] = await sql.execute<InsightsProgress>(
    'SELECT stale_date AS staleDate, evaluated_date AS evaluatedDate FROM insights_progress',
  );
  return row ?? { staleDate: null, evaluatedDate: null };
}

export async function saveInsightsProgress(
  sql: SqlExecutor,
  { staleDate, evaluatedDate }: InsightsProgress,
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO insights_progress VALUES (1, ?, ?)',
    [staleDate, evaluatedDate],
  );
}

/** Sets the stale date to `date` unless it is already earlier. */
export async function lowerStaleDate(
  sql: SqlExecutor,
  date: IsoDate,
): Promise<void> {
  await sql.execute(
    `INSERT INTO insights_progress (id, stale_date) VALUES (1, ?)
     ON CONFLICT (id) DO UPDATE SET stale_date = excluded.stale_date
     WHERE stale_date IS NULL OR stale_date > excluded.stale_date`,
    [date],
  );
}

/** Returns the episodes that were open after the last evaluated day before `date`. */
export async function getEpisodesBefore(
  sql: SqlExecutor,
  date: IsoDate,
): Promise<OpenEpisodes> {
  const [row] = await sql.execute<{ episodes: string }>(
    'SELECT episodes FROM daily_episodes WHERE date < ? ORDER BY date DESC LIMIT 1',
    [date],
  );
  return row ? JSON.parse(row.episodes) : NO_EPISODES;
}

/** Replaces every row from `firstDate` on with `days`. */
export async function replaceDailyEpisodes(
  sql: SqlExecutor,
  firstDate: IsoDate,
  days: readonly { date: IsoDate; episodes: OpenEpisodes }[],
): Promise<void> {
  await sql.execute('DELETE FROM daily_episodes WHERE date >= ?', [firstDate]);
  await insertRows(
    sql,
    'INSERT INTO daily_episodes (date, episodes)',
    days.map(day => [day.date, JSON.stringify(day.episodes)]),
  );
}
