import assert from 'node:assert/strict';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@skipper/geo';
import fc from 'fast-check';
import { armWatch, emitFixesAt, listNotificationTitles, listRingingTitles } from '../../../../test-support/anchoring';
import { startTestPhone } from '../support/test-phone';

const WATCH_INTERVAL_MS = 5 * MINUTE_MS;
/** Timers and fixes come this far apart during an incident, and between incidents. */
const INCIDENT_STEP_MS = 15 * SECOND_MS;
const QUIET_STEP_MS = 85 * SECOND_MS;
const QUIET_PERIOD_MS = 40 * QUIET_STEP_MS;
const NORMAL_STATE = {
  isOnline: true,
  freeBytes: 1e9,
  permissions: { location: true, backgroundLocation: true, notifications: true },
};
const CAUSES_BY_TITLE = { 'Anchor dragging': 'anchor_drag', 'GPS lost': 'gps_lost' };

const incidentArbitrary = fc.record({
  quietPeriodCount: fc.integer({ min: 1, max: 24 }),
  hasDrag: fc.boolean(),
  hasGpsLoss: fc.boolean(),
  hasMob: fc.boolean(),
  processFault: fc.constantFrom('none', 'none', 'background', 'restart', 'death'),
  revokedPermission: fc.constantFrom(null, null, null, 'location', 'backgroundLocation', 'notifications'),
  state: fc.record({
    isOnline: fc.boolean(),
    freeBytes: fc.constantFrom(1e9, 1e9, 0),
    wallClockOffsetMs: fc.integer({ min: -3 * HOUR_MS, max: 3 * HOUR_MS }),
    timeZone: fc.constantFrom('UTC', 'Europe/Paris', 'Pacific/Tongatapu', 'America/St_Johns'),
  }),
});

/** Answers as the server does for a boat phone, and records the alarms that it is sent. */
function createRecordingServer() {
  const causesByAlarmId = new Map();
  async function handleRequest(url, { body }) {
    if (url.endsWith('/auth/anonymous')) return Response.json({ uid: 'boat', token: 'token' });
    if (url.endsWith('/sessions')) return Response.json({ code: 'ABC234' });
    for (const { alarmId, cause } of JSON.parse(body ?? '{}').alarms ?? []) causesByAlarmId.set(alarmId, cause);
    return { ok: true, status: 204 };
  }
  return { causesByAlarmId, host: { serverUrl: 'http://server.test', fetch: handleRequest } };
}

async function advanceInSteps(phone, durationMs, stepMs) {
  const endMs = phone.time.getTimeMs() + durationMs;
  while (phone.time.runNextTimers(endMs, stepMs)) await phone.waitUntilIdle();
}

/** The app is dead for the whole time, which costs nothing to simulate. The system must have told the skipper. */
async function runOutage(phone, periodCount) {
  phone.services.watchAlarm.startInterval(20);
  await phone.simulator.setPhoneState({ deliveredNotifications: [] });
  await phone.simulator.setAppState('terminated');
  await advanceInSteps(phone, periodCount * QUIET_PERIOD_MS, QUIET_PERIOD_MS);
  assert.deepEqual(listNotificationTitles(phone).sort(), [
    'Anchor watch stopped',
    'Watch alarm',
    'Watch alarm not answered',
  ]);
  await phone.simulator.setAppState('foreground');
  await phone.simulator.setPhoneState({ deliveredNotifications: [] });
}

async function runQuietPeriods(phone, periodCount) {
  await phone.simulator.setPhoneState({ deliveredNotifications: [] });
  for (let periodIndex = 0; periodIndex < periodCount; periodIndex++) {
    phone.services.watchAlarm.startInterval(60);
    await advanceInSteps(phone, QUIET_PERIOD_MS, QUIET_STEP_MS);
  }
  assert.deepEqual(listNotificationTitles(phone), [], 'false alarm');
}

async function runProcessDeath(phone) {
  await phone.simulator.setAppState('terminated');
  await phone.simulator.advanceTime(90 * SECOND_MS);
  assert.deepEqual(listNotificationTitles(phone), ['Anchor watch stopped']);
  await phone.simulator.advanceTime(WATCH_INTERVAL_MS - 90 * SECOND_MS);
  assert.equal(listNotificationTitles(phone).at(-1), 'Watch alarm');
  await phone.simulator.setAppState('foreground');
}

/** Returns the titles of the anchor alarms that must have rung. */
async function runIncident(phone, { hasDrag, hasGpsLoss, hasMob, processFault, revokedPermission, state }) {
  const { simulator } = phone;
  phone.services.watchAlarm.startInterval(WATCH_INTERVAL_MS / MINUTE_MS);
  await simulator.setPhoneState({ ...state, freeBytes: NORMAL_STATE.freeBytes });
  await simulator.advanceTime(SECOND_MS);
  await simulator.setPhoneState(state);
  if (processFault === 'death') await runProcessDeath(phone);
  if (processFault === 'background') await simulator.setAppState('background');
  if (revokedPermission) await simulator.setPermission(revokedPermission, false);
  if (hasMob) phone.services.mob.markPosition();
  if (hasDrag) await emitFixesAt(phone, 100);
  await simulator.runScenario(hasGpsLoss ? 'no-fix' : 'swing-at-anchor');
  await advanceInSteps(phone, WATCH_INTERVAL_MS + MINUTE_MS, INCIDENT_STEP_MS);
  // What a full disk refused is reported as not saved, and cannot survive a restart.
  if (processFault === 'restart' && state.freeBytes > 0) await phone.restartApp();

  const hasFixes =
    revokedPermission !== 'location' && !(revokedPermission === 'backgroundLocation' && processFault === 'background');
  const titles = [hasDrag && hasFixes && 'Anchor dragging', (hasGpsLoss || !hasFixes) && 'GPS lost'].filter(Boolean);
  assert.deepEqual(listRingingTitles(phone).sort(), [...titles, 'Watch alarm not answered']);
  for (let ringingCount = titles.length + 1; ringingCount > 0; ringingCount--) {
    assert.deepEqual([listRingingTitles(phone).length, simulator.getAlarmOutput().isPlaying], [ringingCount, true]);
    const { id } = phone.services.alarms.store.getState().find((alarm) => alarm.isRinging);
    await simulator.respondToNotification({ id, action: 'acknowledge' });
  }
  assert.equal(simulator.getAlarmOutput().isPlaying, false);

  await simulator.setPhoneState(NORMAL_STATE);
  await simulator.setAppState('foreground');
  await emitFixesAt(phone, 20);
  await simulator.runScenario('swing-at-anchor');
  phone.services.mob.closeEvent();
  await advanceInSteps(phone, MINUTE_MS, INCIDENT_STEP_MS);
  return titles;
}

async function startMonitors(phone) {
  await armWatch(phone);
  await phone.services.remotePublisher.startSharing();
  await phone.services.voyages.startVoyage('Month');
  phone.services.barometer.isLogging.setValue(true);
  await phone.simulator.runScenario('swing-at-anchor');
}

async function stopMonitors({ services, simulator }) {
  services.anchor.endWatch();
  services.watchAlarm.stopAlarm();
  services.barometer.isLogging.setValue(false);
  await services.voyages.endVoyage();
  await simulator.advanceTime(MINUTE_MS);
}

/**
 * Runs the anchor watch, sharing, a voyage, the watch alarm and the barometer together through seeded incidents.
 * With hasOutages the app is dead between incidents, which runs far faster.
 * Throws on a missed or false alarm, a lost record, or a timer or subscription that outlives its monitor.
 */
export async function simulateMonth(seed: number, { dayCount = 30, hasOutages = false } = {}) {
  const server = createRecordingServer();
  const phone = await startTestPhone({
    host: server.host,
    state: { ...NORMAL_STATE, os: seed % 2 ? 'android' : 'ios' },
  });
  const idleSubscriptions = phone.listSubscriptions();
  const countRows = async (source) => (await phone.simulator.executeSql(`SELECT count(*) FROM ${source}`))[0][0];
  const totals = { incidentCount: 0, alarmCount: 0, mobCount: 0 };
  await startMonitors(phone);

  for (const incident of fc.sample(incidentArbitrary, { seed, numRuns: 30 * dayCount, unbiased: true })) {
    if (phone.time.getTimeMs() - phone.host.startTimeMs >= dayCount * DAY_MS) break;
    try {
      await (hasOutages ? runOutage : runQuietPeriods)(phone, incident.quietPeriodCount);
      server.causesByAlarmId.clear();
      const titles = await runIncident(phone, incident);
      assert.deepEqual(
        [...server.causesByAlarmId.values()].sort(),
        titles.map((title) => CAUSES_BY_TITLE[title]),
      );
      totals.incidentCount++;
      totals.alarmCount += titles.length;
      totals.mobCount += Number(incident.hasMob);
      assert.equal(await countRows('anchor_alarms'), totals.alarmCount, 'anchor alarm records');
      assert.equal(await countRows("log_entries WHERE type = 'alarm'"), totals.alarmCount, 'alarm entries');
      assert.equal(await countRows('mob_events WHERE recovered_at_ms IS NOT NULL'), totals.mobCount, 'MOB events');
    } catch (error) {
      throw new Error(`seed=${seed} failed at incident ${totals.incidentCount}: ${JSON.stringify(incident)}`, {
        cause: error,
      });
    }
  }

  await stopMonitors(phone);
  assert.ok(
    (await countRows("log_entries WHERE type = 'hourly'")) >= (hasOutages ? 1 : 23 * dayCount - totals.incidentCount),
    'hourly entries',
  );
  assert.deepEqual(phone.listSubscriptions(), idleSubscriptions);
  assert.deepEqual(
    [phone.state.getState().scheduledNotifications, phone.hardware.gps.getMode().backgroundSession],
    [[], null],
  );
  return totals;
}
