export interface LocalNotification {
  title: string;
  body: string;
  /** The archive that a tap opens. */
  archiveId: string;
}

export interface Notifications {
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts where the system still allows it. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  addTapListener(listener: (archiveId: string) => void): () => void;
}
