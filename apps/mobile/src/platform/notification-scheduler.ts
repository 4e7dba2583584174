import type { AlarmSound } from './alarm-player';
import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** Showing or scheduling an id again replaces the earlier notification, whether pending or delivered. */
  readonly id: string;
  readonly title: string;
  readonly body: string;
  /**
   * A sound makes it an alarm: it has an Acknowledge action and rings until cancelled, as far as the system allows.
   * null is an ordinary notification.
   */
  readonly sound: AlarmSound | null;
}

export interface NotificationResponse {
  /** LocalNotification.id, also for a repeat that the adapter scheduled under a derived identifier. */
  readonly id: string;
  readonly action: 'open' | 'acknowledge';
}

/** Calls that return a promise never overlap. */
export interface NotificationScheduler {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Delivers the notification after delayMs, at least 1000, even if the process has died. */
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes the pending and the delivered notification with this id, also one from an earlier process. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Includes the response that launched the process and responses in the background. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
