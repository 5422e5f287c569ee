export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void;
  /**
   * Asks the system to keep the app running in the background until the returned function is
   * called. Leases may overlap. When the system refuses, work continues in the foreground only.
   */
  acquireBackgroundLease(): () => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
