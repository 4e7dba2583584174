import { escapeElementText } from '@skipper/geo';
import type { Event, Notification } from 'react-native-notify-kit';
import type { AlarmSound } from '../../alarm-player';
import type { Clock } from '../../clock';
import type { Logger } from '../../logger';
import type { LocalNotification, NotificationResponse, NotificationScheduler } from '../../notification-scheduler';
import { createBufferedEmitter } from '../subscriptions';
import { ALARM_VIBRATION_PATTERN_MS } from '../vibration';

/** A channel's id is the name of its sound. The server's pushes name 'alarm' and DEFAULT_CHANNEL_ID. */
const CHANNEL_NAMES: Record<AlarmSound, string> = { alarm: 'Alarms', warning: 'Warnings' };
const DEFAULT_CHANNEL_ID = 'default';
const ACKNOWLEDGE_ACTION_ID = 'acknowledge';

interface NotificationDependencies {
  readonly clock: Clock;
  readonly logger: Logger;
  readonly notifications: typeof import('expo-notifications');
  readonly notifyKit: typeof import('react-native-notify-kit');
}

/** Only expo-notifications can give a channel alarm usage, and only notify-kit can loop a sound. */
export function createAndroidNotificationScheduler(dependencies: NotificationDependencies): NotificationScheduler {
  const { clock, logger, notifications, notifyKit } = dependencies;
  const notifee = notifyKit.default;
  const responses = createBufferedEmitter<NotificationResponse>();
  let hasChannels = false;

  async function ensureChannels(): Promise<void> {
    if (hasChannels) return;
    for (const [sound, name] of Object.entries(CHANNEL_NAMES)) {
      await notifications.setNotificationChannelAsync(sound, {
        name,
        importance: notifications.AndroidImportance.MAX,
        sound: `${sound}.wav`,
        audioAttributes: { usage: notifications.AndroidAudioUsage.ALARM },
        enableVibrate: true,
        vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
      });
    }
    await notifications.setNotificationChannelAsync(DEFAULT_CHANNEL_ID, {
      name: 'Reminders and updates',
      importance: notifications.AndroidImportance.HIGH,
    });
    hasChannels = true;
  }

  function convertNotification({ id, title, body, sound }: LocalNotification): Notification {
    const android = { channelId: sound ?? DEFAULT_CHANNEL_ID, smallIcon: 'notification_icon' };
    const alarmOptions = sound && {
      category: notifyKit.AndroidCategory.ALARM,
      visibility: notifyKit.AndroidVisibility.PUBLIC,
      loopSound: true,
      lightUpScreen: true,
      actions: [{ title: 'Acknowledge', pressAction: { id: ACKNOWLEDGE_ACTION_ID } }],
      // Android 7 has no channels and reads these two from the notification.
      sound,
      importance: notifyKit.AndroidImportance.HIGH,
    };
    return {
      id,
      title: convertTextToHtml(title),
      body: convertTextToHtml(body),
      android: { ...android, ...alarmOptions },
    };
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const id = detail.notification?.id;
    if (id === undefined || (type !== notifyKit.EventType.PRESS && type !== notifyKit.EventType.ACTION_PRESS)) return;
    await responses.emitEvent({
      id,
      action: detail.pressAction?.id === ACKNOWLEDGE_ACTION_ID ? 'acknowledge' : 'open',
    });
  }

  const logResponseError = (error: unknown): void => logger.logError('Handling a notification response failed', error);

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event).catch(logResponseError));
  notifee
    .getInitialNotification()
    .then((detail) => detail && handleEvent({ type: notifyKit.EventType.PRESS, detail }))
    .catch(logResponseError);
  ensureChannels().catch((error: unknown) => logger.logError('Creating the notification channels failed', error));

  return {
    async showNotification(notification) {
      await ensureChannels();
      await notifee.displayNotification(convertNotification(notification));
      await notifee.cancelTriggerNotification(notification.id);
    },
    async scheduleNotification(notification, delayMs) {
      await ensureChannels();
      await notifee.cancelDisplayedNotification(notification.id);
      await notifee.createTriggerNotification(convertNotification(notification), {
        type: notifyKit.TriggerType.TIMESTAMP,
        timestamp: Math.round(clock.getTimeMs() + delayMs),
        alarmManager: {
          type: notification.sound
            ? notifyKit.AlarmType.SET_ALARM_CLOCK
            : notifyKit.AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
        },
      });
    },
    cancelNotification: (id) => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToResponses: responses.addListener,
  };
}

/** notify-kit parses the title and body as HTML. */
function convertTextToHtml(text: string): string {
  return escapeElementText(text).replace(/\n/g, '<br>');
}
