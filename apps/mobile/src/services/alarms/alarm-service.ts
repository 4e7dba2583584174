import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { AlarmSound } from '../../platform/alarm-player';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import { createEventChannel, type Subscribe } from '../runtime/event-channel';
import type { Lifecycle } from '../runtime/lifecycle';
import type { ReadonlyStore } from '../runtime/store';
import type { Ticker } from '../runtime/ticker';
import type { SettingsService } from '../settings/settings-service';
import { createAlarmOutput } from './alarm-output';
import { ALARM_PRIORITY, reduceAlarms, type Alarm, type AlarmAction, type AlarmDefinition } from './alarm-state';
import type { NotificationId, NotificationService } from './notification-service';

const SOUND_TEST_DURATION_MS = 3000;

const storedAlarmSchema = v.object({
  id: v.custom<NotificationId>((value) => typeof value === 'string'),
  title: v.string(),
  body: v.string(),
  sound: v.picklist(['alarm', 'warning']),
  priority: v.enum(ALARM_PRIORITY),
});

interface AlarmEvent {
  /** `raised` is a new cause, not the repeat of an acknowledged alarm. */
  readonly type: 'raised' | 'acknowledged';
  readonly alarm: AlarmDefinition;
}

export interface AlarmService {
  readonly store: ReadonlyStore<readonly Alarm[]>;
  /** Reports that the cause is present. While it lasts, further calls only update the text and the sound. */
  raiseAlarm(definition: AlarmDefinition): void;
  /** As raiseAlarm, for a cause that an earlier process has already reported: emits no `raised` event. */
  resumeAlarm(definition: AlarmDefinition): void;
  /** Reports that the cause has ended. A ringing alarm continues until it is acknowledged. */
  clearAlarmCause(id: string): void;
  /** Silences and removes the alarm, for a monitor that the user has stopped. */
  removeAlarm(id: string): void;
  acknowledgeAlarm(id: string): void;
  testSound(sound?: AlarmSound): void;
  /** Stops the sound and restores the volume, before the services stop. No later alarm sounds. */
  closeOutput(): Promise<void>;
  readonly subscribeToEvents: Subscribe<AlarmEvent>;
}

export function createAlarmService(dependencies: {
  platform: Platform;
  lifecycle: Lifecycle;
  notifications: NotificationService;
  ready: Promise<void>;
  settings: SettingsService;
  ticker: Ticker;
}): AlarmService {
  const { platform, lifecycle, notifications, ready, settings, ticker } = dependencies;
  const store = createStore<readonly Alarm[]>(() => []);
  const events = createEventChannel<AlarmEvent>(lifecycle, 'alarm');
  const setOutput = createAlarmOutput({ player: platform.alarmPlayer, lifecycle, ready, settings });
  const storedAlarms = settings.defineSetting({
    key: 'ringingAlarms',
    scope: 'device',
    schema: v.array(storedAlarmSchema),
    defaultValue: [],
    description: 'alarm state',
  });
  let soundTest: { sound: AlarmSound; cancelTimer: Unsubscribe } | null = null;
  let unsubscribeFromTicks: Unsubscribe | null = null;
  let isOutputClosed = false;

  function updateOutput(alarms = store.getState()): void {
    if (!isOutputClosed) void setOutput(alarms.find((alarm) => alarm.isRinging)?.sound ?? soundTest?.sound ?? null);
  }

  function stopSoundTest(): void {
    soundTest?.cancelTimer();
    soundTest = null;
    updateOutput();
  }

  function updateNotifications(ringingAlarms: Alarm[], previousRingingAlarms: Alarm[]): void {
    const startedAlarms = ringingAlarms.filter(
      (alarm) => !previousRingingAlarms.some(({ id, sound }) => id === alarm.id && sound === alarm.sound),
    );
    const stoppedAlarms = previousRingingAlarms.filter((alarm) => !ringingAlarms.some(({ id }) => id === alarm.id));
    for (const { id, title, body, sound } of startedAlarms) notifications.showNotification({ id, title, body, sound });
    for (const { id } of stoppedAlarms) notifications.cancelNotification(id);
    if (startedAlarms.length + stoppedAlarms.length > 0) storedAlarms.setValue(ringingAlarms);
  }

  function dispatchAction(action: AlarmAction): void {
    const previousAlarms = store.getState();
    const alarms = reduceAlarms(previousAlarms, action);
    if (alarms === previousAlarms && action.type !== 'tick') return;
    updateOutput(alarms);
    if (alarms === previousAlarms) return;
    const isRinging = (alarm: Alarm): boolean => alarm.isRinging;
    updateNotifications(alarms.filter(isRinging), previousAlarms.filter(isRinging));
    if (alarms.length > 0) {
      unsubscribeFromTicks ??= ticker.subscribeToTicks((now) => dispatchAction({ type: 'tick', ...now }));
    } else {
      unsubscribeFromTicks?.();
      unsubscribeFromTicks = null;
    }
    lifecycle.runTask('alarm store listener', () => store.setState(alarms, true));
  }

  const findAlarm = (id: string): Alarm | undefined => store.getState().find((alarm) => alarm.id === id);

  const service: AlarmService = {
    store,
    subscribeToEvents: events.addListener,
    raiseAlarm(definition) {
      const isNewCause = !findAlarm(definition.id)?.isCauseActive;
      service.resumeAlarm(definition);
      if (isNewCause) events.emitEvent({ type: 'raised', alarm: definition });
    },
    resumeAlarm: (definition) => dispatchAction({ type: 'raise', definition }),
    clearAlarmCause: (id) => dispatchAction({ type: 'clear', id }),
    removeAlarm: (id) => dispatchAction({ type: 'remove', id }),
    acknowledgeAlarm(id) {
      const alarm = findAlarm(id);
      if (!alarm?.isRinging) return;
      stopSoundTest();
      dispatchAction({ type: 'acknowledge', id, monotonicTimeMs: platform.clock.getMonotonicTimeMs() });
      events.emitEvent({ type: 'acknowledged', alarm });
    },
    closeOutput() {
      isOutputClosed = true;
      return setOutput(null);
    },
    testSound(sound = 'alarm') {
      soundTest?.cancelTimer();
      soundTest = { sound, cancelTimer: platform.clock.startTimer(stopSoundTest, SOUND_TEST_DURATION_MS) };
      updateOutput();
    },
  };

  notifications.subscribeToResponses(({ id, action }) => action === 'acknowledge' && service.acknowledgeAlarm(id));
  // An alarm that nobody acknowledged before the process died rings again. Its monitor reports the cause anew.
  void settings.loaded.then(() => {
    for (const definition of storedAlarms.getState().filter(({ id }) => !findAlarm(id))) {
      service.resumeAlarm(definition);
      service.clearAlarmCause(definition.id);
    }
  });
  return service;
}
