import type {
  BackgroundMonitor,
  MonitorNotification,
} from '../../src/services/devices/backgroundMonitor';

export interface FakeBackgroundMonitor extends BackgroundMonitor {
  /** Null while the service is stopped. */
  notification: MonitorNotification | null;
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
  };
  return monitor;
}
