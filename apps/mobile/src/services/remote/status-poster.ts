import { POST_INTERVAL_MS } from '@skipper/api';
import { SECOND_MS } from '@skipper/geo';
import type { DeviceStatus } from '../../platform/device';
import type { Unsubscribe } from '../../platform/subscription';
import type { AnchorMonitor } from '../anchor/anchor-monitor';
import type { CoreServices } from '../create-core-services';
import { computeAgeMs, getInstant } from '../runtime/time';
import type { BoatAlarmLog } from './boat-alarm-log';

const RETRY_DELAY_MS = 15 * SECOND_MS;
const ALARM_RETRY_DELAY_MS = 3 * SECOND_MS;

export type PosterDependencies = Pick<CoreServices, 'alarms' | 'lifecycle' | 'platform'> & { anchor: AnchorMonitor };

/** Posts the boat's status every POST_INTERVAL_MS and at once when it changes. onResult gets the error of a failure. */
export function startStatusPoster(
  { alarms, anchor, lifecycle, platform }: PosterDependencies,
  { code, alarmLog, onResult }: { code: string; alarmLog: BoatAlarmLog; onResult: (error: unknown) => void },
): Unsubscribe {
  const { clock, remoteSessionClient } = platform;
  let battery: Partial<Pick<DeviceStatus, 'batteryLevel' | 'isCharging'>> = {};
  let cancelTimer: Unsubscribe | undefined;
  let postedSummary = '';
  let postCount = 0;
  let isStopped = false;

  async function readBattery(): Promise<void> {
    const { batteryLevel, isCharging } = await platform.device.getStatus();
    battery = { batteryLevel, isCharging };
  }

  function summarizeStatus(): string {
    const { watch, fix } = anchor.store.getState();
    const alarmStates = alarmLog.listAlarms().map((alarm) => [alarm.alarmId, alarm.isActive, alarm.isAcknowledged]);
    return JSON.stringify([watch?.lat, watch?.lon, watch?.radiusM, fix !== null, alarmStates]);
  }

  async function sendStatus(): Promise<void> {
    const { watch, fix } = anchor.store.getState();
    const boatAlarms = alarmLog.listAlarms();
    const status = {
      ...battery,
      state: boatAlarms.some((alarm) => !alarm.isAcknowledged) ? 'alarming' : 'armed',
      anchor: watch && { lat: watch.lat, lon: watch.lon },
      radiusM: watch?.radiusM,
      alarms: boatAlarms,
    } as const;
    if (fix) {
      const { lat, lon, accuracyM } = fix;
      const body = { ...status, lat, lon, accuracyM, fixAgeMs: computeAgeMs(fix.measuredAt, getInstant(clock)) };
      await remoteSessionClient.callEndpoint('postFix', { params: { code }, body });
    } else {
      await remoteSessionClient.callEndpoint('postStatus', { params: { code }, body: status });
    }
    alarmLog.confirmAlarms(boatAlarms);
  }

  // Posts may overlap, so that a stalled one never delays an alarm.
  async function postStatus(): Promise<void> {
    if (isStopped) return;
    const postNumber = ++postCount;
    postedSummary = summarizeStatus();
    schedulePost(POST_INTERVAL_MS);
    const error = await sendStatus().catch((reason: unknown) => reason);
    if (isStopped) return;
    if (postNumber < postCount) {
      // This post may have arrived after a newer one, and replaced its state.
      if (!error) schedulePost(ALARM_RETRY_DELAY_MS);
      return;
    }
    if (error) schedulePost(alarmLog.listAlarms().length > 0 ? ALARM_RETRY_DELAY_MS : RETRY_DELAY_MS);
    onResult(error);
  }

  function postWithBattery(): void {
    // The timer posts without a new reading if this one stalls.
    cancelTimer = clock.startTimer(() => void postStatus(), SECOND_MS);
    lifecycle.runTask('postStatus', () => readBattery().then(postStatus));
  }

  function schedulePost(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(postWithBattery, delayMs);
  }

  // Deferred, so that the store updates and the event of one alarm cause one post.
  const handleChange = (): void =>
    void Promise.resolve().then(() => (summarizeStatus() === postedSummary ? undefined : postStatus()));
  const subscriptions = [
    alarms.store.subscribe(handleChange),
    anchor.store.subscribe((state, previous) => (state.watch !== previous.watch || !previous.fix) && handleChange()),
  ];
  postWithBattery();
  return () => {
    isStopped = true;
    cancelTimer?.();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
