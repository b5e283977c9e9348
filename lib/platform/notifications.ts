export type NotificationAccess = "granted" | "undetermined" | "denied";

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationsAdapter {
  /** Creates or renames Android's channel. Call it before the other functions. */
  registerChannel(name: string): Promise<void>;
  /** Never shows a prompt. */
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system prompt if it can still be shown. */
  requestAccess(): Promise<void>;
  /** Presents `notification` now, with sound and vibration. */
  present(notification: LocalNotification): Promise<void>;
  /** The system delivers `notification` at `atMs`, whether or not JavaScript runs. */
  schedule(notification: LocalNotification, atMs: number): Promise<void>;
  cancelScheduled(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: () => void): () => void;
  /** Null where scheduled notifications are exact without a setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
