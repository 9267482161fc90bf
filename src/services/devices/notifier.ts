import type { PermissionStatus } from './permissionStatus';

export interface AlertNotification {
  /** The id of the alert that the notification opens. */
  id: string;
  title: string;
  body: string;
  /** What Android's notification settings call these notifications. */
  channelName: string;
}

export interface Notifier {
  schedule(notification: AlertNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports each tap, and the one that launched the app. Returns the unsubscribe function. */
  onOpen(listener: (id: string) => void): () => void;
}
