import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import type {
  BackgroundMonitor,
  MonitorNotification,
} from '../services/devices/backgroundMonitor';
import { bluetoothPermissions } from './bluetoothPermissions';

const MONITOR_ID = 'band-monitor';
/** Must equal TASK_KEY in BandSyncJobService.kt. */
const SYNC_TASK_KEY = 'SyncBand';

/** BandMonitorModule.kt */
interface BandMonitorModule {
  scheduleSyncJob(): void;
  cancelSyncJob(): void;
  acquireWakeLock(): void;
}

async function displayServiceNotification({
  channelName,
  title,
  body,
}: MonitorNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: MONITOR_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: MONITOR_ID,
    title,
    body,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
      ongoing: true,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.SECRET,
      pressAction: { id: 'default' },
    },
  });
}

function createAndroidMonitor(): BackgroundMonitor {
  const nativeModule: BandMonitorModule = NativeModules.BandMonitor;
  let finishTask: (() => void) | null = null;
  let isStarted = false;
  let deferredNotification: MonitorNotification | null = null;

  // React Native runs timers in the background only while a headless task is
  // pending, so this task stays pending for as long as the service runs.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  async function startService(
    notification: MonitorNotification,
  ): Promise<void> {
    // Android ends the process when this service starts without a Bluetooth
    // permission, and refuses to start it from the background.
    if (!(await bluetoothPermissions.check())) {
      return;
    }
    nativeModule.scheduleSyncJob();
    const isVisible = AppState.currentState === 'active';
    deferredNotification = isVisible ? null : notification;
    if (isVisible) {
      isStarted = true;
      await displayServiceNotification(notification);
    }
  }

  AppState.addEventListener('change', state => {
    if (state === 'active' && deferredNotification) {
      void startService(deferredNotification);
    }
  });

  return {
    start: startService,
    async stop() {
      nativeModule.cancelSyncJob();
      deferredNotification = null;
      if (isStarted) {
        isStarted = false;
        await notifee.stopForegroundService();
        finishTask?.();
      }
    },
    setScheduledTask: task =>
      AppRegistry.registerHeadlessTask(SYNC_TASK_KEY, () => task),
    acquireWakeLock: () => nativeModule.acquireWakeLock(),
  };
}

/** Call once, outside React, so that the task exists before the service starts. */
export function createNativeBackgroundMonitor(): BackgroundMonitor {
  if (Platform.OS === 'android') {
    return createAndroidMonitor();
  }
  // iOS has no service: the bluetooth-central background mode wakes the app.
  return {
    start: async () => undefined,
    stop: async () => undefined,
    setScheduledTask: () => undefined,
    acquireWakeLock: () => undefined,
  };
}
