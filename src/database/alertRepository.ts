import type { AlertRecord, NewAlertRecord } from '../domain/alerts/types';
import type { IsoDate } from '../domain/dates';
import { insertRows } from './insertRows';
import type { SqlExecutor, SqlValue } from './types';

const ALERT_COLUMNS = `id, kind, raised_at AS raisedAt, last_date AS lastDate, finding,
  is_follow_up AS isFollowUp, is_dismissed AS isDismissed`;

type AlertRow = Omit<AlertRecord, 'finding' | 'isFollowUp' | 'isDismissed'> & {
  finding: string;
  isFollowUp: number;
  isDismissed: number;
};

async function queryAlerts(
  sql: SqlExecutor,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<AlertRecord[]> {
  const rows = await sql.execute<AlertRow>(statement, parameters);
  return rows.map(row => ({
    ...row,
    finding: JSON.parse(row.finding),
    isFollowUp: row.isFollowUp === 1,
    isDismissed: row.isDismissed === 1,
  }));
}

/** Returns one page of the Alerts list: undismissed before dismissed, each newest first. */
export function listAlerts(
  sql: SqlExecutor,
  offset: number,
  limit: number,
): Promise<AlertRecord[]> {
  return queryAlerts(
    sql,
    `SELECT ${ALERT_COLUMNS} FROM alerts
     ORDER BY is_dismissed, raised_at DESC, id DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

/** Returns the alerts whose condition held on or after `date`, in any order. */
export function listAlertsActiveSince(
  sql: SqlExecutor,
  date: IsoDate,
): Promise<AlertRecord[]> {
  return queryAlerts(
    sql,
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE last_date >= ?`,
    [date],
  );
}

export async function findAlert(
  sql: SqlExecutor,
  id: number,
): Promise<AlertRecord | null> {
  const [record] = await queryAlerts(
    sql,
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE id = ?`,
    [id],
  );
  return record ?? null;
}

/** Counts at most `limit` alerts, so the cost does not grow with history. */
export async function countUnseenAlerts(
  sql: SqlExecutor,
  limit: number,
): Promise<number> {
  const [row] = await sql.execute<{ count: number }>(
    'SELECT count(*) AS count FROM (SELECT 1 FROM alerts WHERE is_seen = 0 LIMIT ?)',
    [limit],
  );
  return row?.count ?? 0;
}

/** Each new alert awaits `claimPendingNotifications`. */
export function insertAlerts(
  sql: SqlExecutor,
  records: readonly NewAlertRecord[],
): Promise<void> {
  return insertRows(
    sql,
    'INSERT INTO alerts (kind, raised_at, last_date, finding, is_follow_up)',
    records.map(record => [
      record.kind,
      record.raisedAt,
      record.lastDate,
      JSON.stringify(record.finding),
      Number(record.isFollowUp),
    ]),
  );
}

export async function updateAlertLastDate(
  sql: SqlExecutor,
  { id, lastDate }: AlertRecord,
): Promise<void> {
  await sql.execute('UPDATE alerts SET last_date = ? WHERE id = ?', [
    lastDate,
    id,
  ]);
}

export async function markAlertDismissed(
  sql: SqlExecutor,
  id: number,
): Promise<void> {
  await sql.execute(
    'UPDATE alerts SET is_seen = 1, is_dismissed = 1, is_notification_pending = 0 WHERE id = ?',
    [id],
  );
}

/** Returns false when every alert was seen already. */
export async function markAllAlertsSeen(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.execute(
    'UPDATE alerts SET is_seen = 1 WHERE is_seen = 0 RETURNING id',
  );
  return rows.length > 0;
}

/** Returns the alerts that await a notification, and clears that flag on them. */
export function claimPendingNotifications(
  sql: SqlExecutor,
): Promise<AlertRecord[]> {
  return queryAlerts(
    sql,
    `UPDATE alerts SET is_notification_pending = 0
     WHERE is_notification_pending = 1 RETURNING ${ALERT_COLUMNS}`,
  );
}

export async function releaseNotificationClaim(
  sql: SqlExecutor,
  id: number,
): Promise<void> {
  await sql.execute(
    'UPDATE alerts SET is_notification_pending = 1 WHERE id = ?',
    [id],
  );
}
