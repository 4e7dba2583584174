import type {
  LocalNotification,
  NotificationResponse,
  NotificationScheduler,
} from '../../platform/notification-scheduler';
import { createCallQueue } from '../runtime/call-queue';
import { createEventChannel, type Subscribe } from '../runtime/event-channel';
import type { Lifecycle } from '../runtime/lifecycle';

const MINIMUM_DELAY_MS = 1000;

/** `TOOL_ID/NAME`. A tap on the notification opens that tool. */
export type NotificationId = `${string}/${string}`;

export interface ToolNotification extends LocalNotification {
  readonly id: NotificationId;
}

/** Queues calls to the scheduler in order. A failure is logged and never reaches the caller. */
export interface NotificationService {
  showNotification(notification: ToolNotification): void;
  scheduleNotification(notification: ToolNotification, delayMs: number): void;
  cancelNotification(id: string): void;
  /** Resolves when the calls made so far have ended. */
  flushNotifications(): Promise<void>;
  /** Responses are delivered once the services have loaded their state. */
  readonly subscribeToResponses: Subscribe<NotificationResponse>;
}

export function getToolId(notificationId: string): string {
  return notificationId.split('/')[0] ?? '';
}

export function createNotificationService(dependencies: {
  scheduler: NotificationScheduler;
  lifecycle: Lifecycle;
  ready: Promise<void>;
}): NotificationService {
  const { scheduler, lifecycle, ready } = dependencies;
  const enqueueCall = createCallQueue(lifecycle);
  const responses = createEventChannel<NotificationResponse>(lifecycle, 'notification response');

  function cancelNotification(id: string): void {
    void enqueueCall(`cancelNotification id=${id}`, () => scheduler.cancelNotification(id));
  }

  lifecycle.addCleanup(
    scheduler.subscribeToResponses((response) => {
      if (response.action === 'acknowledge') cancelNotification(response.id);
      void ready.then(() => responses.emitEvent(response));
    }),
  );
  return {
    cancelNotification,
    flushNotifications: () => enqueueCall('flushNotifications', () => Promise.resolve()),
    subscribeToResponses: responses.addListener,
    showNotification(notification) {
      void enqueueCall(`showNotification id=${notification.id}`, () => scheduler.showNotification(notification));
    },
    scheduleNotification(notification, delayMs) {
      void enqueueCall(`scheduleNotification id=${notification.id}`, () =>
        scheduler.scheduleNotification(notification, Math.max(delayMs, MINIMUM_DELAY_MS)),
      );
    },
  };
}
