import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { createTapBuffer } from '../services/alerts/createTapBuffer';
import type { AlertNotification, Notifier } from '../services/devices/notifier';
import type { PermissionStatus } from '../services/devices/permissionStatus';
import { colors } from '../theme';

const CHANNEL_ID = 'alerts';

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function toPermissionStatus(settings: NotificationSettings): PermissionStatus {
  return PERMISSION_STATUSES[settings.authorizationStatus];
}

async function displayAlert({
  id,
  title,
  body,
  channelName,
}: AlertNotification): Promise<void> {
  // Creating an existing channel only renames it, so its name follows her language.
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id,
    title,
    body,
    data: { alertId: id },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.primary,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PRIVATE,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Call once, outside React: it registers the library's only background event handler. */
export function createNativeNotifier(): Notifier {
  const taps = createTapBuffer();

  function reportTap(notification: Notification | undefined): void {
    // The band's foreground-service notification has no alert.
    const alertId = notification?.data?.alertId;
    if (typeof alertId === 'string') {
      taps.emit(alertId);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  void notifee
    .getInitialNotification()
    .then(initial => reportTap(initial?.notification));

  return {
    schedule: displayAlert,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelDisplayedNotifications(),
    getPermissionStatus: async () =>
      toPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermissionStatus(await notifee.requestPermission()),
    onOpen: taps.subscribe,
  };
}
