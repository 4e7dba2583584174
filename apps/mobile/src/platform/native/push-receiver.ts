import type { Notification, NotificationTaskPayload } from 'expo-notifications';
import type { Logger } from '../logger';
import type { PushReceiver } from '../push-receiver';
import { createBufferedEmitter, createUnsubscribe } from './subscriptions';

const TASK_NAME = 'background-push';

/** taskManager is null on iOS, where an alert push runs no JavaScript. Must be called synchronously at start-up. */
export function createNativePushReceiver(
  notifications: typeof import('expo-notifications'),
  taskManager: typeof import('expo-task-manager') | null,
  logger: Logger,
): PushReceiver {
  const messages = createBufferedEmitter<unknown>();

  /** The system's notification stays when a listener fails, because nothing has replaced it. */
  async function deliverMessage(readData: () => unknown, identifier: unknown): Promise<void> {
    try {
      await messages.emitEvent(readData());
      if (typeof identifier === 'string') await notifications.dismissNotificationAsync(identifier);
    } catch (error) {
      logger.logError(`Handling a push failed: identifier=${String(identifier)}`, error);
    }
  }

  function handleNotification(notification: Notification | undefined): void {
    if (!notification) return;
    const { content, identifier, trigger } = notification.request;
    if (trigger && 'type' in trigger && trigger.type === 'push') void deliverMessage(() => content.data, identifier);
  }

  if (taskManager) {
    taskManager.defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data: payload, error }) => {
      if (error) logger.logError(`Task ${TASK_NAME} failed: code=${error.code}`, error);
      else if ('data' in payload)
        await deliverMessage(() => JSON.parse(payload.data.dataString ?? ''), payload.data.tag);
    });
    notifications
      .registerTaskAsync(TASK_NAME)
      .catch((error: unknown) => logger.logError('registerTaskAsync failed', error));
  }
  notifications.addNotificationReceivedListener(handleNotification);
  notifications.addNotificationResponseReceivedListener(({ notification }) => handleNotification(notification));
  handleNotification(notifications.getLastNotificationResponse()?.notification);

  return {
    getDeviceToken: async () => String((await notifications.getDevicePushTokenAsync()).data),
    subscribeToDeviceToken(listener) {
      // getDevicePushTokenAsync emits the token too, so a listener that calls it would otherwise loop.
      let previousToken: string | null = null;
      return createUnsubscribe(
        notifications.addPushTokenListener(({ data }) => {
          if (data === previousToken) return;
          previousToken = String(data);
          listener(previousToken);
        }),
      );
    },
    subscribeToMessages: messages.addListener,
  };
}
