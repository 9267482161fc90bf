/** The text of the ongoing notification that Android shows for the service. */
export interface MonitorNotification {
  channelName: string;
  title: string;
  body: string;
}

/** Keeps the process and its timers running while the app is closed. */
export interface BackgroundMonitor {
  /** Schedules the system's syncs and starts the service, or replaces its text. */
  start(notification: MonitorNotification): Promise<void>;
  stop(): Promise<void>;
  /**
   * Sets what the system's periodic job runs, also after a reboot. The CPU stays
   * awake until `task` resolves.
   */
  setScheduledTask(task: () => Promise<void>): void;
  /** Keeps the CPU awake for 30 seconds. No timer advances while it is suspended. */
  acquireWakeLock(): void;
}
