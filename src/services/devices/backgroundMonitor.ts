/** The text of the ongoing notification that Android shows for the service. */
export interface MonitorNotification {
  channelName: string;
  title: string;
  body: string;
}

/** Keeps the process and its timers running while the app is closed. */
export interface BackgroundMonitor {
  /** Starts the service, or replaces its text when it already runs. */
  start(notification: MonitorNotification): Promise<void>;
  stop(): Promise<void>;
}
