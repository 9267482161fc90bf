import { addDays, type IsoDate } from '../domain/dates';
import {
  accumulateTotals,
  COINS_PER_TASK,
  getStreakDays,
  type DoneCount,
  type TaskTotals,
  type Wallet,
} from '../domain/plan/wallet';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './types';

async function findLatestTotals(
  sql: SqlExecutor,
  lastDate: IsoDate,
): Promise<TaskTotals | null> {
  const [totals] = await sql.execute<TaskTotals>(
    `SELECT date, total_done_count AS totalDoneCount, streak_days AS streakDays
     FROM task_totals WHERE date <= ? ORDER BY date DESC LIMIT 1`,
    [lastDate],
  );
  return totals ?? null;
}

/** Coins include dates after `today`, which exist when the clock was set back. */
export async function getWallet(
  sql: SqlExecutor,
  today: IsoDate,
): Promise<Wallet> {
  const [latest] = await sql.execute<Pick<TaskTotals, 'totalDoneCount'>>(
    'SELECT total_done_count AS totalDoneCount FROM task_totals ORDER BY date DESC LIMIT 1',
  );
  return {
    coins: (latest?.totalDoneCount ?? 0) * COINS_PER_TASK,
    streakDays: getStreakDays(await findLatestTotals(sql, today), today),
  };
}

/** Derives the totals of `firstDate` and every later date from the completed tasks. */
export async function rebuildTaskTotals(
  sql: SqlExecutor,
  firstDate: IsoDate,
): Promise<void> {
  const previous = await findLatestTotals(sql, addDays(firstDate, -1));
  const doneCounts = await sql.execute<DoneCount>(
    `SELECT date, COUNT(*) AS doneCount FROM tasks
     WHERE date >= ? AND done_at IS NOT NULL GROUP BY date ORDER BY date`,
    [firstDate],
  );
  await sql.execute('DELETE FROM task_totals WHERE date >= ?', [firstDate]);
  await insertRows(
    sql,
    'INSERT INTO task_totals (date, total_done_count, streak_days)',
    accumulateTotals(previous, doneCounts).map(totals => [
      totals.date,
      totals.totalDoneCount,
      totals.streakDays,
    ]),
  );
}
