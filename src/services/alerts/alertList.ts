import {
  countUnseenAlerts,
  findAlert,
  listAlerts,
  markAlertDismissed,
  markAllAlertsSeen,
} from '../../database/alertRepository';
import type { AlertRecord } from '../../domain/alerts/types';
import type { ServiceContext } from '../context';

export const ALERT_PAGE_SIZE = 20;
const MAX_UNREAD_COUNT = 99;

export function loadAlertPage(
  { database }: ServiceContext,
  pageIndex: number,
): Promise<AlertRecord[]> {
  return database.read(sql =>
    listAlerts(sql, pageIndex * ALERT_PAGE_SIZE, ALERT_PAGE_SIZE),
  );
}

export function loadAlert(
  { database }: ServiceContext,
  id: number,
): Promise<AlertRecord | null> {
  return database.read(sql => findAlert(sql, id));
}

export function countUnreadAlerts({
  database,
}: ServiceContext): Promise<number> {
  return database.read(sql => countUnseenAlerts(sql, MAX_UNREAD_COUNT));
}

/** Clears the unread count, so that the next alert stands out. */
export async function markAlertsSeen({
  database,
  events,
}: ServiceContext): Promise<void> {
  if (await database.write(markAllAlertsSeen)) {
    events.emit('change', ['alerts']);
  }
}

/** Moves the alert to Earlier and takes its notification out of the tray. */
export async function dismissAlert(
  { database, events, notifier }: ServiceContext,
  id: number,
): Promise<void> {
  await database.write(sql => markAlertDismissed(sql, id));
  events.emit('change', ['alerts']);
  await notifier.cancel(String(id));
}
