import { SECOND_MS } from '@skipper/geo';
import type { NotificationResponse as SystemResponse } from 'expo-notifications';
import type { Logger } from '../../logger';
import type { LocalNotification, NotificationResponse, NotificationScheduler } from '../../notification-scheduler';
import { createBufferedEmitter } from '../subscriptions';

// iOS plays a sound once, so an alarm is a series of notifications. It keeps the 64 pending ones that are due first.
const ALARM_REPEAT_COUNT = 10;
const ALARM_REPEAT_INTERVAL_MS = 30_000;
const ACKNOWLEDGE_ACTION_ID = 'acknowledge';
const RINGING_CATEGORY_ID = 'ringingAlarm';
/** It can be delivered after the process has died, and JavaScript restarts only if the action opens the app. */
const SCHEDULED_CATEGORY_ID = 'scheduledAlarm';

function listIdentifiers(id: string): string[] {
  return Array.from({ length: ALARM_REPEAT_COUNT }, (_, repeatIndex) => `${id}#${repeatIndex}`);
}

export function createIosNotificationScheduler(
  notifications: typeof import('expo-notifications'),
  logger: Logger,
): NotificationScheduler {
  const responses = createBufferedEmitter<NotificationResponse>();

  function handleResponse(response: SystemResponse | null): void {
    const id = response?.notification.request.content.data?.localNotificationId;
    if (typeof id !== 'string') return;
    responses
      .emitEvent({ id, action: response?.actionIdentifier === ACKNOWLEDGE_ACTION_ID ? 'acknowledge' : 'open' })
      .catch((error: unknown) => logger.logError(`Handling a notification response failed: id=${id}`, error));
  }

  async function dismissDelivered(id: string): Promise<void> {
    await Promise.all(listIdentifiers(id).map((identifier) => notifications.dismissNotificationAsync(identifier)));
  }

  async function cancelPending(identifiers: readonly string[]): Promise<void> {
    await Promise.all(identifiers.map((identifier) => notifications.cancelScheduledNotificationAsync(identifier)));
  }

  /** Replaces pending requests in place, so that a watchdog is never unscheduled during its refresh. */
  async function scheduleNotification({ id, title, body, sound }: LocalNotification, delayMs: number): Promise<void> {
    const identifiers = listIdentifiers(id);
    const unusedIdentifiers = identifiers.splice(sound ? ALARM_REPEAT_COUNT : 1);
    const alarmContent = sound && {
      sound: `${sound}.wav`,
      interruptionLevel: 'timeSensitive' as const,
      categoryIdentifier: delayMs === 0 ? RINGING_CATEGORY_ID : SCHEDULED_CATEGORY_ID,
    };
    await dismissDelivered(id);
    await Promise.all(
      identifiers.map((identifier, repeatIndex) => {
        const seconds = Math.ceil((delayMs + repeatIndex * ALARM_REPEAT_INTERVAL_MS) / SECOND_MS);
        return notifications.scheduleNotificationAsync({
          identifier,
          content: { title, body, sound: true, data: { localNotificationId: id }, ...alarmContent },
          trigger: seconds === 0 ? null : { type: notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds },
        });
      }),
    );
    await cancelPending(unusedIdentifiers);
  }

  for (const categoryId of [RINGING_CATEGORY_ID, SCHEDULED_CATEGORY_ID]) {
    const options = { opensAppToForeground: categoryId === SCHEDULED_CATEGORY_ID };
    notifications
      .setNotificationCategoryAsync(categoryId, [
        { identifier: ACKNOWLEDGE_ACTION_ID, buttonTitle: 'Acknowledge', options },
      ])
      .catch((error: unknown) => logger.logError(`setNotificationCategoryAsync failed: id=${categoryId}`, error));
  }
  notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(notifications.getLastNotificationResponse());

  return {
    showNotification: (notification) => scheduleNotification(notification, 0),
    scheduleNotification,
    async cancelNotification(id) {
      await cancelPending(listIdentifiers(id));
      await dismissDelivered(id);
    },
    async cancelAllNotifications() {
      await notifications.cancelAllScheduledNotificationsAsync();
      await notifications.dismissAllNotificationsAsync();
    },
    subscribeToResponses: responses.addListener,
  };
}
