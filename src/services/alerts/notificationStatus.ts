import type { ServiceContext } from '../context';
import { expectPermissionDialog } from '../pin/permissionDialog';
import { NOTIFICATIONS_SETTING, readSetting, writeSetting } from '../settings';

/** `on` only when an alert would reach her; `blocked` by the phone's own settings. */
export type NotificationStatus = 'on' | 'off' | 'blocked';

export async function loadNotificationStatus(
  context: ServiceContext,
): Promise<NotificationStatus> {
  const isEnabled = await readSetting(context, NOTIFICATIONS_SETTING);
  const permission = await context.notifier.getPermissionStatus();
  if (permission === 'denied') {
    return 'blocked';
  }
  return isEnabled && permission === 'granted' ? 'on' : 'off';
}

/** Her choice is kept under a refusal, so that allowing it later is enough. */
export async function setNotificationsEnabled(
  context: ServiceContext,
  isEnabled: boolean,
): Promise<NotificationStatus> {
  const { notifier } = context;
  if (isEnabled && (await notifier.getPermissionStatus()) !== 'granted') {
    expectPermissionDialog(context);
    await notifier.requestPermission();
  }
  await writeSetting(context, NOTIFICATIONS_SETTING, isEnabled);
  return loadNotificationStatus(context);
}
