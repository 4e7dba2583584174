import type { Unsubscribe } from './subscription';

export interface PushReceiver {
  /** The FCM or APNs token. Rejects when the build has no push configuration. */
  getDeviceToken(): Promise<string>;
  subscribeToDeviceToken(listener: (deviceToken: string) => void): Unsubscribe;
  /**
   * Delivers the unvalidated data object of each push that reaches JavaScript: on arrival, in Android's background
   * task, or on a tap. One push can be delivered twice. The listener posts the app's own notification, so the adapter
   * dismisses the system's copy once the listener has resolved; the background task lasts until then.
   */
  subscribeToMessages(listener: (data: unknown) => Promise<void>): Unsubscribe;
}
