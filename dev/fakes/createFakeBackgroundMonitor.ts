import type {
  BackgroundMonitor,
  MonitorNotification,
} from '../../src/services/devices/backgroundMonitor';

export interface FakeBackgroundMonitor extends BackgroundMonitor {
  /** Null while the service is stopped. */
  notification: MonitorNotification | null;
  /** Runs the task, as the system's periodic job does. */
  runScheduledTask(): Promise<void>;
}

export function createFakeBackgroundMonitor(): FakeBackgroundMonitor {
  const monitor: FakeBackgroundMonitor = {
    notification: null,
    async start(notification) {
      monitor.notification = notification;
    },
    async stop() {
      monitor.notification = null;
    },
    runScheduledTask: async () => undefined,
    setScheduledTask(task) {
      monitor.runScheduledTask = task;
    },
    acquireWakeLock: () => undefined,
  };
  return monitor;
}
