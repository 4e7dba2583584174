import { describe, expect, test, vi } from 'vitest';
import { createAndroidNotificationScheduler } from '../../src/platform/native/android/notification-scheduler';
import { createIosNotificationScheduler } from '../../src/platform/native/ios/notification-scheduler';
import { createNativePushReceiver } from '../../src/platform/native/push-receiver';
import { createAsyncStubs, createListenerStub, createLoggerStub, flushPromises } from './library-stubs';

const WATCHDOG = { id: 'watchdog', title: 'Anchor watch stopped', body: 'Depth <2 m', sound: 'alarm' };

function createNotificationsStub(lastResponse = null) {
  const pendingRequests = new Map();
  return {
    ...createAsyncStubs(
      'setNotificationChannelAsync',
      'setNotificationCategoryAsync',
      'dismissNotificationAsync',
      'registerTaskAsync',
    ),
    AndroidImportance: { MAX: 'max', HIGH: 'high' },
    AndroidAudioUsage: { ALARM: 'alarm' },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    pendingRequests,
    scheduleNotificationAsync: async (request) => pendingRequests.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => pendingRequests.delete(identifier),
    addNotificationReceivedListener: createListenerStub(),
    addNotificationResponseReceivedListener: createListenerStub(),
    addPushTokenListener: createListenerStub(),
    getLastNotificationResponse: () => lastResponse,
  };
}

describe('Android scheduler', () => {
  function createFixture(notifications = createNotificationsStub()) {
    const notifee = createAsyncStubs(
      'onBackgroundEvent',
      'onForegroundEvent',
      'getInitialNotification',
      'displayNotification',
      'createTriggerNotification',
      'cancelTriggerNotification',
      'cancelDisplayedNotification',
    );
    const notifyKit = {
      default: notifee,
      AlarmType: { SET_ALARM_CLOCK: 'alarmClock' },
      AndroidCategory: { ALARM: 'alarm' },
      AndroidImportance: { HIGH: 4 },
      AndroidVisibility: { PUBLIC: 1 },
      EventType: { PRESS: 1, ACTION_PRESS: 2 },
      TriggerType: { TIMESTAMP: 'timestamp' },
    };
    const clock = { getTimeMs: () => 1_000_000 };
    return {
      notifee,
      notifications,
      scheduler: createAndroidNotificationScheduler({ clock, logger: createLoggerStub(), notifications, notifyKit }),
    };
  }

  test('schedules a looping alarm clock on a channel with alarm usage', async () => {
    const { notifee, notifications, scheduler } = createFixture();
    await scheduler.scheduleNotification(WATCHDOG, 90_000);
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('alarm', {
      name: 'Alarms',
      importance: 'max',
      sound: 'alarm.wav',
      audioAttributes: { usage: 'alarm' },
      enableVibrate: true,
      vibrationPattern: [0, 800, 400],
    });
    expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
      {
        id: 'watchdog',
        body: 'Depth &lt;2 m',
        android: {
          channelId: 'alarm',
          category: 'alarm',
          loopSound: true,
          actions: [{ pressAction: { id: 'acknowledge' } }],
        },
      },
      { type: 'timestamp', timestamp: 1_090_000, alarmManager: { type: 'alarmClock' } },
    ]);
  });

  test('retries failed channel creation before it shows an ordinary notification', async () => {
    const notifications = createNotificationsStub();
    notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error('unavailable'));
    const { notifee, scheduler } = createFixture(notifications);
    await scheduler.showNotification({ ...WATCHDOG, sound: null });
    expect(notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual([
      'alarm',
      'alarm',
      'warning',
      'default',
    ]);
    expect(notifee.displayNotification.mock.lastCall[0].android).toEqual({
      channelId: 'default',
      smallIcon: 'notification_icon',
    });
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('watchdog');
  });

  test('holds a background acknowledgement until a listener subscribes, and ignores a dismissal', async () => {
    const { notifee, scheduler } = createFixture();
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await handleEvent({ type: 0, detail: { notification: WATCHDOG } });
    const task = handleEvent({ type: 2, detail: { notification: WATCHDOG, pressAction: { id: 'acknowledge' } } });
    const listener = vi.fn();
    scheduler.subscribeToResponses(listener);
    await task;
    expect(listener).toHaveBeenCalledExactlyOnceWith({ id: 'watchdog', action: 'acknowledge' });
  });
});

describe('iOS scheduler', () => {
  test('schedules ten time-sensitive repeats, which a later process can replace and cancel', async () => {
    const notifications = createNotificationsStub();
    const createScheduler = () => createIosNotificationScheduler(notifications, createLoggerStub());
    await createScheduler().scheduleNotification(WATCHDOG, 90_000);
    const requests = [...notifications.pendingRequests.values()];
    expect(requests.map(({ trigger }) => trigger.seconds)).toEqual([90, 120, 150, 180, 210, 240, 270, 300, 330, 360]);
    expect(requests[9].content).toMatchObject({
      sound: 'alarm.wav',
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: 'scheduledAlarm',
    });
    await createScheduler().showNotification({ ...WATCHDOG, sound: null });
    expect([...notifications.pendingRequests.values()]).toMatchObject([{ trigger: null }]);
    await createScheduler().cancelNotification('watchdog');
    expect(notifications.pendingRequests.size).toBe(0);
  });

  test('reports the response that launched the process under the original id', async () => {
    const request = { identifier: 'watchdog#3', content: { data: { localNotificationId: 'watchdog' } } };
    const notifications = createNotificationsStub({ actionIdentifier: 'acknowledge', notification: { request } });
    const listener = vi.fn();
    createIosNotificationScheduler(notifications, createLoggerStub()).subscribeToResponses(listener);
    await flushPromises();
    expect(listener).toHaveBeenCalledExactlyOnceWith({ id: 'watchdog', action: 'acknowledge' });
  });
});

describe('push receiver', () => {
  test.each([
    { dataString: '{"code":"A"}', handleMessage: async () => undefined, expectedDismissals: [['remote-A']] },
    { dataString: '{"code":"B"}', handleMessage: () => Promise.reject(new Error('failed')), expectedDismissals: [] },
    { dataString: '{', handleMessage: async () => undefined, expectedDismissals: [] },
  ])('dismisses $expectedDismissals for $dataString', async ({ dataString, handleMessage, expectedDismissals }) => {
    const notifications = createNotificationsStub();
    const taskManager = { defineTask: vi.fn() };
    createNativePushReceiver(notifications, taskManager, createLoggerStub()).subscribeToMessages(handleMessage);
    const [taskName, runTask] = taskManager.defineTask.mock.lastCall;
    await runTask({ data: { data: { dataString, tag: 'remote-A' } } });
    expect(notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
    expect(notifications.dismissNotificationAsync.mock.calls).toEqual(expectedDismissals);
  });

  test('delivers the push that launched the process, no local notification, and each token once', async () => {
    const createNotification = (trigger) => ({
      request: { identifier: 'remote-A', trigger, content: { data: { code: 'A' } } },
    });
    const notifications = createNotificationsStub({ notification: createNotification({ type: 'push' }) });
    const receiver = createNativePushReceiver(notifications, null, createLoggerStub());
    const listener = vi.fn();
    receiver.subscribeToMessages(listener);
    receiver.subscribeToDeviceToken(listener);
    notifications.addNotificationReceivedListener.mock.lastCall[0](createNotification(null));
    await flushPromises();
    for (const data of ['token', 'token']) notifications.addPushTokenListener.mock.lastCall[0]({ data });
    expect(listener.mock.calls).toEqual([[{ code: 'A' }], ['token']]);
  });
});
