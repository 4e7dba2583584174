import { createNanoEvents } from 'nanoevents';
import type {
  LocalNotification,
  NotificationResponse,
  NotificationScheduler,
} from '../../src/platform/notification-scheduler';
import type { Unsubscribe } from '../../src/platform/subscription';
import type { FakeContext } from './phone-host';

const MAXIMUM_DELIVERED_COUNT = 200;

interface FakeNotifications {
  readonly scheduler: NotificationScheduler;
  /** Appends to deliveredNotifications, which is a history: cancelling removes nothing from it. */
  deliverNotification(notification: LocalNotification): void;
  respondToNotification(response: NotificationResponse): void;
}

export function createFakeNotificationScheduler({ state, time }: FakeContext): FakeNotifications {
  const events = createNanoEvents<{ response: (response: NotificationResponse) => void }>();
  const timers = new Map<string, Unsubscribe>();

  function cancelPending(id: string): void {
    timers.get(id)?.();
    if (!timers.delete(id)) return;
    state.setState((last) => ({
      scheduledNotifications: last.scheduledNotifications.filter((entry) => entry.id !== id),
    }));
  }

  function deliverNotification({ id, title, body, sound }: LocalNotification): void {
    cancelPending(id);
    const entry = { id, title, body, sound, deliveredAtMs: time.getTimeMs() };
    state.setState((last) => ({
      deliveredNotifications: [...last.deliveredNotifications, entry].slice(-MAXIMUM_DELIVERED_COUNT),
    }));
  }

  function startDeliveryTimer(entry: LocalNotification & { dueMs: number }): void {
    timers.set(
      entry.id,
      time.startTimer(() => deliverNotification(entry), entry.dueMs - time.getTimeMs()),
    );
  }

  state.getState().scheduledNotifications.forEach(startDeliveryTimer);
  return {
    deliverNotification,
    respondToNotification: (response) => events.emit('response', response),
    scheduler: {
      async showNotification(notification) {
        if (state.getState().permissions.notifications) deliverNotification(notification);
      },
      async scheduleNotification(notification, delayMs) {
        if (!(delayMs >= 1000)) throw new RangeError(`delayMs must be at least 1000, received ${delayMs}`);
        cancelPending(notification.id);
        if (state.getState().permissions.notifications === false) return;
        const entry = { ...notification, dueMs: time.getTimeMs() + delayMs };
        state.setState((last) => ({ scheduledNotifications: [...last.scheduledNotifications, entry] }));
        startDeliveryTimer(entry);
      },
      cancelNotification: async (id) => cancelPending(id),
      cancelAllNotifications: async () => [...timers.keys()].forEach(cancelPending),
      subscribeToResponses: (listener) => events.on('response', listener),
    },
  };
}
