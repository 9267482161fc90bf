import { releaseNotificationClaim } from '../../database/alertRepository';
import type { AlertRecord, AlertRule } from '../../domain/alerts/types';
import { DAY_MS } from '../../domain/dates';
import { i18n } from '../../i18n';
import type { ServiceContext } from '../context';
import type { AlertNotification } from '../devices/notifier';
import {
  LANGUAGE_SETTING,
  NOTIFICATIONS_SETTING,
  PIN_SETTING,
  readSetting,
} from '../settings';

/** A lock screen is public: no text holds a value, and with the PIN on none names a vital. */
function selectWording(
  { finding, isFollowUp }: AlertRecord,
  hasPin: boolean,
): AlertRule | 'followUp' | 'discreet' | 'discreetUrgent' {
  if (hasPin) {
    return finding.rule === 'spo2Low' ? 'discreetUrgent' : 'discreet';
  }
  return isFollowUp ? 'followUp' : finding.rule;
}

async function composeNotification(
  context: ServiceContext,
  alert: AlertRecord,
): Promise<AlertNotification> {
  const t = i18n.getFixedT(await readSetting(context, LANGUAGE_SETTING));
  const hasPin = (await readSetting(context, PIN_SETTING)) !== null;
  const wording = selectWording(alert, hasPin);
  return {
    id: String(alert.id),
    title: t(`alerts.notification.${wording}.title`),
    body: t(`alerts.notification.${wording}.body`),
    channelName: t('alerts.title'),
  };
}

async function canNotify(context: ServiceContext): Promise<boolean> {
  return (
    (await readSetting(context, NOTIFICATIONS_SETTING)) &&
    (await context.notifier.getPermissionStatus()) === 'granted'
  );
}

/**
 * Notifies for each of `claimedAlerts` from the last 24 hours. An alert whose
 * notification fails is released, so that the next update tries it again.
 */
export async function notifyAlerts(
  context: ServiceContext,
  claimedAlerts: readonly AlertRecord[],
): Promise<void> {
  const earliestTime = context.clock.getTime() - DAY_MS;
  for (const alert of claimedAlerts) {
    try {
      if (alert.raisedAt >= earliestTime && (await canNotify(context))) {
        const notification = await composeNotification(context, alert);
        await context.notifier.schedule(notification);
      }
    } catch (error) {
      context.events.emit('error', error);
      await context.database.write(sql =>
        releaseNotificationClaim(sql, alert.id),
      );
    }
  }
}
