import { MINUTE_MS, SECOND_MS } from '@skipper/geo';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/subscription';
import { ALARM_PRIORITY, type AlarmDefinition } from '../alarms/alarm-state';
import type { CoreServices } from '../create-core-services';
import type { ReadonlyStore } from '../runtime/store';
import { getInstant, type Instant } from '../runtime/time';

export const WATCH_ALARM_TOOL_ID = 'watch-alarm';
export const MINIMUM_INTERVAL_MIN = 5;
export const MAXIMUM_INTERVAL_MIN = 60;
const ESCALATION_DELAY_MS = MINUTE_MS;
/** Shortly before this process rings a stage itself, it withdraws that stage's scheduled notification. */
const HANDOVER_MS = 2 * SECOND_MS;
const CLOCK_CHANGE_THRESHOLD_MS = SECOND_MS / 2;

const RINGING_ALARM: AlarmDefinition = {
  id: 'watch-alarm/ringing',
  title: 'Watch alarm',
  body: 'Time to look around.',
  sound: 'warning',
  priority: ALARM_PRIORITY.caution,
};
const ESCALATED_ALARM: AlarmDefinition = {
  ...RINGING_ALARM,
  title: 'Watch alarm not answered',
  body: 'Nobody has answered for a minute. Check the watchkeeper.',
  sound: 'alarm',
  priority: ALARM_PRIORITY.monitoringLost,
};
const STAGES = [
  { alarm: RINGING_ALARM, delayMs: 0, notificationId: 'watch-alarm/due' },
  { alarm: ESCALATED_ALARM, delayMs: ESCALATION_DELAY_MS, notificationId: 'watch-alarm/overdue' },
] as const;

const intervalSchema = v.pipe(v.number(), v.minValue(MINIMUM_INTERVAL_MIN), v.maxValue(MAXIMUM_INTERVAL_MIN));

export interface WatchAlarmMonitor {
  /** When the alarm rings next, or rang. null while it is off. */
  readonly store: ReadonlyStore<Instant | null>;
  readonly intervalMin: ReadonlyStore<number>;
  /** Starts a full interval, also when one is running or ringing. */
  startInterval(intervalMin?: number): void;
  stopAlarm(): void;
}

export function createWatchAlarmMonitor(
  dependencies: Pick<
    CoreServices,
    'alarms' | 'location' | 'notifications' | 'permissions' | 'platform' | 'settings' | 'ticker'
  >,
): WatchAlarmMonitor {
  const { alarms, location, notifications, permissions, settings, ticker } = dependencies;
  const { clock } = dependencies.platform;
  const store = createStore<Instant | null>(() => null);
  const intervalMin = settings.defineSetting({
    key: 'watchIntervalMin',
    scope: 'user',
    schema: intervalSchema,
    defaultValue: 20,
  });
  const storedDeadlineMs = settings.defineSetting({
    key: 'watchDeadlineMs',
    scope: 'device',
    schema: v.nullable(v.number()),
    defaultValue: null,
    description: 'watch alarm',
  });
  const scheduledIds = new Set<string>();
  let subscriptions: Unsubscribe[] = [];

  function setRemainingTime(remainingMs: number): void {
    const now = getInstant(clock);
    store.setState({ timeMs: now.timeMs + remainingMs, monotonicTimeMs: now.monotonicTimeMs + remainingMs });
    storedDeadlineMs.setValue(now.timeMs + remainingMs);
    for (const { alarm, delayMs, notificationId } of STAGES) {
      notifications.cancelNotification(notificationId);
      if (remainingMs + delayMs <= HANDOVER_MS) continue;
      notifications.scheduleNotification({ ...alarm, id: notificationId }, remainingMs + delayMs);
      scheduledIds.add(notificationId);
    }
    if (subscriptions.length > 0) return;
    subscriptions = [
      location.requestBackgroundSession({ title: 'Watch alarm', needsFixes: false }),
      ticker.subscribeToTicks(handleTick),
    ];
  }

  function handleTick(now: Instant): void {
    const deadline = store.getState();
    if (!deadline) return;
    const monotonicRemainingMs = deadline.monotonicTimeMs - now.monotonicTimeMs;
    const wallRemainingMs = deadline.timeMs - now.timeMs;
    // Without a background session the phone can sleep, which stops the monotonic clock.
    const canSleep = permissions.store.getState().backgroundLocation !== 'granted';
    const remainingMs = canSleep ? Math.min(monotonicRemainingMs, wallRemainingMs) : monotonicRemainingMs;
    const dueStage = STAGES.filter(({ delayMs }) => remainingMs + delayMs <= 0).at(-1);
    if (dueStage) alarms.raiseAlarm(dueStage.alarm);
    // The stored deadline and the system's schedule are wall clock times, so they move with a change of that clock.
    if (Math.abs(wallRemainingMs - monotonicRemainingMs) > CLOCK_CHANGE_THRESHOLD_MS) setRemainingTime(remainingMs);
    for (const { delayMs, notificationId } of STAGES) {
      if (remainingMs + delayMs <= HANDOVER_MS && scheduledIds.delete(notificationId))
        notifications.cancelNotification(notificationId);
    }
  }

  function startInterval(nextIntervalMin = intervalMin.getState()): void {
    if (nextIntervalMin !== intervalMin.getState()) intervalMin.setValue(v.parse(intervalSchema, nextIntervalMin));
    alarms.removeAlarm(RINGING_ALARM.id);
    setRemainingTime(nextIntervalMin * MINUTE_MS);
  }

  alarms.subscribeToEvents(({ type, alarm }) => {
    if (type === 'acknowledged' && alarm.id === RINGING_ALARM.id && store.getState()) startInterval();
  });
  notifications.subscribeToResponses(({ id, action }) => {
    if (action === 'acknowledge' && STAGES.some((stage) => stage.notificationId === id) && store.getState())
      startInterval();
  });
  void settings.loaded.then(() => {
    const deadlineMs = storedDeadlineMs.getState();
    if (deadlineMs === null || store.getState()) return;
    setRemainingTime(Math.min(deadlineMs - clock.getTimeMs(), intervalMin.getState() * MINUTE_MS));
    handleTick(getInstant(clock));
  });

  return {
    store,
    intervalMin,
    startInterval,
    stopAlarm() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      for (const { notificationId } of STAGES) notifications.cancelNotification(notificationId);
      alarms.removeAlarm(RINGING_ALARM.id);
      store.setState(null);
      storedDeadlineMs.setValue(null);
    },
  };
}
