import { createTapBuffer } from '../../src/services/alerts/createTapBuffer';
import type {
  AlertNotification,
  Notifier,
} from '../../src/services/devices/notifier';
import type { PermissionStatus } from '../../src/services/devices/permissionStatus';

export interface FakeNotifier extends Notifier {
  /** Every scheduled notification, oldest first, including cancelled ones. */
  notifications: AlertNotification[];
  /** The ids of the notifications that are still in the tray. */
  displayedIds: Set<string>;
  setPermissionStatus(status: PermissionStatus): void;
  /** Taps a notification. Without a listener, the tap is a cold start. */
  openNotification(id: string): void;
}

/** An `undetermined` permission becomes `granted` when it is requested. */
export function createFakeNotifier(): FakeNotifier {
  const notifications: AlertNotification[] = [];
  const displayedIds = new Set<string>();
  const taps = createTapBuffer();
  let permissionStatus: PermissionStatus = 'granted';

  return {
    notifications,
    displayedIds,
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    openNotification(id) {
      displayedIds.delete(id);
      taps.emit(id);
    },
    async schedule(notification) {
      notifications.push(notification);
      displayedIds.add(notification.id);
    },
    cancel: async id => void displayedIds.delete(id),
    cancelAll: async () => displayedIds.clear(),
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') {
        permissionStatus = 'granted';
      }
      return permissionStatus;
    },
    onOpen: taps.subscribe,
  };
}
