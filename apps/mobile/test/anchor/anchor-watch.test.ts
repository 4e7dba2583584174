import { HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import {
  acknowledgeAlarms,
  ANCHOR,
  armWatch,
  emitFixesAt,
  listNotificationTitles,
  listRingingTitles,
} from '../../../../test-support/anchoring';
import { startTestPhone } from '../support/test-phone';

async function startArmedPhone(options?) {
  const phone = await startTestPhone(options);
  expect(await armWatch(phone)).toBe(true);
  return phone;
}

const listIssueTitles = ({ services }) => services.anchorReadiness.store.getState().map((issue) => issue.title);

test('an alarm rings on after the boat is back inside, also across a restart', async () => {
  const phone = await startArmedPhone();
  await emitFixesAt(phone, 60);
  await emitFixesAt(phone, 10);
  await phone.restartApp();
  expect(listRingingTitles(phone)).toEqual(['Anchor dragging']);
  await acknowledgeAlarms(phone);
  expect(phone.services.alarms.store.getState()).toEqual([]);
  expect(phone.hardware.speaker.output.getState()).toEqual({ sound: null, isVibrating: false });
});

test('ringing raises the volume and restores it, also across a restart', async () => {
  const phone = await startArmedPhone({ state: { volume: 0.3 } });
  await emitFixesAt(phone, 60);
  expect(phone.state.getState().volume).toBe(1);
  await phone.restartApp();
  await phone.simulator.respondToNotification({ id: 'anchor-alarm/dragging', action: 'acknowledge' });
  expect(phone.state.getState().volume).toBe(0.3);
});

test.each([
  ['inaccurate', (nowMs) => ({ accuracyM: 51, timestampMs: nowMs })],
  ['repeated', (_, startMs) => ({ timestampMs: startMs })],
  ['out of order', (nowMs, startMs) => ({ timestampMs: startMs - (nowMs - startMs) / 100 })],
  ['at 0°, 0°', (nowMs) => ({ lat: 0, lon: 0, timestampMs: nowMs })],
])('GPS is lost after 2 min of fixes that are %s', async (_, createValues) => {
  const phone = await startArmedPhone();
  const startMs = phone.time.getTimeMs();
  for (let stepIndex = 0; stepIndex < 24; stepIndex++) {
    expect(listRingingTitles(phone)).toEqual([]);
    await phone.simulator.advanceTime(5000);
    await phone.simulator.emitFix({ ...ANCHOR, accuracyM: 5, ...createValues(phone.time.getTimeMs(), startMs) });
  }
  expect(listRingingTitles(phone)).toEqual(['GPS lost']);
});

test.each([HOUR_MS, -HOUR_MS])('a clock change of %d ms raises no false alarm and hides no drag', async (offsetMs) => {
  const phone = await startArmedPhone();
  await phone.simulator.runScenario('swing-at-anchor');
  await phone.simulator.setPhoneState({ wallClockOffsetMs: offsetMs });
  await phone.simulator.advanceTime(3 * MINUTE_MS);
  expect(listNotificationTitles(phone)).toEqual([]);
  await emitFixesAt(phone, 60);
  expect(listRingingTitles(phone)).toEqual(['Anchor dragging']);
});

test('the watchdog rings after the process dies, and a restart resumes the watch with its track', async () => {
  const phone = await startArmedPhone();
  await phone.simulator.runScenario('swing-at-anchor');
  await phone.simulator.advanceTime(25 * MINUTE_MS);
  await phone.simulator.setAppState('terminated');
  await phone.simulator.advanceTime(90_000);
  expect(listNotificationTitles(phone)).toEqual(['Anchor watch stopped']);
  await phone.simulator.setAppState('foreground');
  expect(phone.services.anchorTrack.getState()).toHaveLength(150);
  await phone.simulator.advanceTime(5 * MINUTE_MS);
  await emitFixesAt(phone, 60);
  expect(listNotificationTitles(phone)).toEqual(['Anchor watch stopped', 'Anchor dragging']);
});

test('a headless restart that gets no background session does not postpone the watchdog', async () => {
  const phone = await startArmedPhone();
  await phone.simulator.setAppState('terminated');
  await phone.simulator.setAppState('background');
  await phone.simulator.advanceTime(90_000);
  expect(listNotificationTitles(phone)).toEqual(['Anchor watch stopped']);
});

test('ending the watch saves one anchorage and leaves no timer, subscription or notification', async () => {
  const phone = await startTestPhone();
  const idleSubscriptions = phone.listSubscriptions();
  await armWatch(phone, { depthM: 7, rodeM: 60 });
  await emitFixesAt(phone, 60);
  phone.services.anchor.endWatch();
  await phone.simulator.setAppState('background');
  expect(await phone.services.anchorages.queryAnchorages().loadResult()).toMatchObject([
    { depthM: 7, rodeM: 60, alarmCount: 1 },
  ]);
  expect(phone.simulator.getAlarmOutput().isPlaying).toBe(false);
  expect(phone.state.getState().scheduledNotifications).toEqual([]);
  expect(phone.hardware.gps.getMode()).toEqual({ isWatchingPosition: false, backgroundSession: null });
  expect(phone.listSubscriptions()).toEqual(idleSubscriptions);
});

test('an anchor that is dropped and not armed gets a reminder after 10 min, and no alarm', async () => {
  const phone = await startTestPhone();
  phone.services.anchor.dropAnchor(ANCHOR, { radiusM: 40 });
  await phone.simulator.advanceTime(10 * MINUTE_MS);
  expect(listNotificationTitles(phone)).toEqual(['Anchor alarm not armed']);
});

test.each([
  [{ permissions: { backgroundLocation: false } }, 'Background location is not allowed', false],
  [{ isLocationPrecise: false }, 'Location is only approximate', false],
  [{ permissions: { notifications: false } }, 'Notifications are blocked', true],
  [{ volume: 0.1 }, 'Volume is low', true],
  [{ isBatteryOptimized: true }, 'Battery optimisation is on', true],
  [{ batteryLevel: 0.25 }, 'Battery is low', true],
])('arming with %j reports "%s" and returns %s', async (state, title, isArmed) => {
  const phone = await startTestPhone({ state });
  expect(await armWatch(phone)).toBe(isArmed);
  expect(listIssueTitles(phone)).toEqual([title]);
});

test('readiness is checked every minute, and a battery at 15% alerts once', async () => {
  const phone = await startArmedPhone();
  await phone.simulator.runScenario('swing-at-anchor');
  await phone.simulator.setPhoneState({ batteryLevel: 0.16, volume: 0 });
  await phone.simulator.advanceTime(MINUTE_MS);
  expect([listIssueTitles(phone), listRingingTitles(phone)]).toEqual([['Volume is low', 'Battery is low'], []]);
  await phone.simulator.setBatteryLevel(0.15);
  await phone.simulator.advanceTime(MINUTE_MS);
  await acknowledgeAlarms(phone);
  await phone.simulator.advanceTime(5 * MINUTE_MS);
  expect(listNotificationTitles(phone)).toEqual(['Battery low']);
});

test('one wild fix raises no alarm and stays out of the track', async () => {
  const phone = await startArmedPhone();
  for (const distanceM of [20, 370_000, 20, 20]) {
    await phone.simulator.advanceTime(10_000);
    await emitFixesAt(phone, distanceM, 1);
  }
  expect(listRingingTitles(phone)).toEqual([]);
  expect(phone.services.anchorTrack.getState().map((point) => point.lon.toFixed(2))).toEqual(['7.30', '7.30']);
});

test.each(['sqlDriver', 'notificationScheduler', 'alarmPlayer.getVolume', 'alarmPlayer.setVibration'])(
  'the alarm sounds when every %s call throws',
  async (callPrefix) => {
    const phone = await startArmedPhone();
    phone.subscribeToPlatformCalls((callName) => {
      if (callName.startsWith(callPrefix)) throw new Error('injected failure');
    });
    await emitFixesAt(phone, 60);
    expect(phone.simulator.getAlarmOutput().isPlaying).toBe(true);
  },
);

test('what a full disk refused is reported, and saved when there is space again', async () => {
  const phone = await startTestPhone();
  await phone.simulator.setFreeDiskSpace(0);
  await armWatch(phone);
  await emitFixesAt(phone, 60);
  expect(phone.services.persistence.store.getState().unsavedDescriptions).toContain('anchor watch');
  phone.services.anchor.endWatch();
  await phone.simulator.setFreeDiskSpace(1e9);
  await phone.simulator.advanceTime(30_000);
  expect(phone.services.persistence.store.getState().unsavedDescriptions).toEqual([]);
  expect(await phone.services.anchorages.queryAnchorages().loadResult()).toMatchObject([{ alarmCount: 1 }]);
});

test('a database that cannot be opened is reported, and its watch resumes when it can', async () => {
  const phone = await startArmedPhone();
  await phone.simulator.setPhoneState({ isDatabaseFailing: true });
  await phone.restartApp();
  expect(phone.services.persistence.store.getState().hasLoadFailed).toBe(true);
  await phone.simulator.setPhoneState({ isDatabaseFailing: false });
  await phone.simulator.advanceTime(30_000);
  await emitFixesAt(phone, 60);
  expect(listRingingTitles(phone)).toEqual(['Anchor dragging']);
});

test('the watchdog rings when the screen goes off before the background session starts', async () => {
  const phone = await startTestPhone();
  await phone.services.permissions.requestAlarmPermissions();
  phone.services.anchor.dropAnchor(ANCHOR, { radiusM: 40 });
  await phone.simulator.setAppState('background');
  phone.services.anchor.armWatch();
  await phone.simulator.setAppState('terminated');
  await phone.simulator.advanceTime(90_000);
  expect(listNotificationTitles(phone)).toEqual(['Anchor watch stopped']);
});

test('a watchdog that is acknowledged without resuming the watch rings again', async () => {
  const phone = await startArmedPhone();
  await phone.simulator.setAppState('terminated');
  await phone.simulator.advanceTime(90_000);
  await phone.simulator.setAppState('background');
  await phone.simulator.respondToNotification({ id: 'anchor-alarm/watchdog', action: 'acknowledge' });
  await phone.simulator.setAppState('terminated');
  await phone.simulator.advanceTime(90_000);
  expect(listNotificationTitles(phone)).toEqual(['Anchor watch stopped', 'Anchor watch stopped']);
});

test.each([
  ['deleting all data', (phone) => phone.services.deletion.deleteAllData()],
  ['a restart', (phone) => phone.restartApp()],
])('%s during a sound restores the volume', async (_, interruptSound) => {
  const phone = await startArmedPhone({ state: { volume: 0.3 } });
  phone.services.alarms.testSound();
  await phone.waitUntilIdle();
  await interruptSound(phone);
  expect(phone.state.getState().volume).toBe(0.3);
  expect(phone.hardware.speaker.output.getState()).toEqual({ sound: null, isVibrating: false });
});
