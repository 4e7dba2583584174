import { pushDataSchema } from '@skipper/api';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { checkStaleSessions } from '../src/sessions/stale-check';
import { createPhone, createWatch, DRAGGING_FIX, HOLDING_FIX } from './support/api-client';
import { readPushes, readPushTypes, useTestServer } from './support/test-server';

const server = useTestServer();

test('a drag reaches 5 receivers, each with the id that polling returns', async () => {
  const platforms = ['android', 'ios', 'android', 'ios', 'android'];
  const { receivers, params, postFix } = await createWatch(server, platforms, { vesselName: 'Tern' });
  await postFix(DRAGGING_FIX);
  for (const receiver of receivers) {
    const pushes = await readPushes(receiver);
    expect(pushes).toMatchObject([{ title: 'Anchor dragging', body: 'Tern is 62 m from the anchor.' }]);
    const { id, distanceM } = v.parse(pushDataSchema, pushes[0].data);
    expect(distanceM).toBe(62);
    expect((await receiver.callApi('getSession', { params })).alerts).toMatchObject([{ id, isActive: true }]);
  }
});

test('without alarmId, each change to alarming is one alert, also when the post is duplicated', async () => {
  const { receiver, postFix } = await createWatch(server);
  await Promise.all([1, 2, 3].map(() => postFix(DRAGGING_FIX)));
  await postFix(HOLDING_FIX);
  await postFix(DRAGGING_FIX);
  expect(await readPushTypes(receiver)).toEqual(['anchor_drag', 'anchor_drag']);
});

test('every cause can be active at once, with its own text in the unit of the receiver', async () => {
  const { params, postFix } = await createWatch(server, []);
  const receiver = await createPhone(server, { platform: 'android', lengthUnit: 'ft' });
  await receiver.callApi('joinSession', { params });
  const causes = ['anchor_drag', 'gps_lost', 'drag_warning', 'shallow_water', 'high_wind', 'low_battery'];
  const alarms = causes.map((cause) => ({ alarmId: '1', cause }));
  await postFix({ ...DRAGGING_FIX, alarms, depthM: 2.1, windSpeedKn: 34.4, batteryLevel: 0.15 });
  expect(Object.fromEntries((await readPushes(receiver)).map((push) => [push.title, push.body]))).toEqual({
    'Anchor dragging': 'The boat is 203 ft from the anchor.',
    'Anchor may be dragging': 'The boat is 203 ft from the anchor.',
    'GPS lost': 'The boat has no good GPS fix, so dragging cannot be detected.',
    'Shallow water': 'The boat is in shallow water: 6.9 ft.',
    'High wind': 'The boat is in strong wind: 34 kn.',
    'Boat phone battery low': 'The boat has 15% phone battery left. The watch stops when it runs out.',
  });
  expect((await receiver.callApi('getSession', { params })).activeCauses).toEqual(causes);
});

test('a post with no fix raises GPS lost and does not refresh the old position', async () => {
  const { boat, receiver, params } = await createWatch(server);
  await server.advanceTime(120_000);
  await boat.callApi('postStatus', { params, body: { state: 'alarming', alarmCause: 'gps_lost' } });
  expect(await readPushTypes(receiver)).toEqual(['gps_lost']);
  expect((await receiver.callApi('getSession', { params })).lastFix.ageMs).toBeGreaterThanOrEqual(120_000);
});

test('an alarm that was raised and acknowledged offline is delivered once on reconnection', async () => {
  const { receiver, params, postFix } = await createWatch(server, ['ios']);
  const alarm = { alarmId: 'a', cause: 'anchor_drag', isActive: false, isAcknowledged: true, distanceM: 80 };
  await postFix({ ...HOLDING_FIX, alarms: [{ ...alarm, ageMs: 120_000 }] });
  await server.advanceTime(30_000);
  await postFix({ ...HOLDING_FIX, alarms: [{ ...alarm, ageMs: 150_000 }] });
  await postFix(HOLDING_FIX);
  expect(await readPushes(receiver)).toMatchObject([{ body: 'The boat was 80 m from the anchor.' }]);
  const { alerts } = await receiver.callApi('getSession', { params });
  expect(alerts).toMatchObject([{ type: 'anchor_drag', isActive: false, isAcknowledged: false }]);
  expect(alerts[0].ageMs).toBeGreaterThanOrEqual(150_000);
});

test('an alarm acknowledged aboard shows its cause until the cause clears', async () => {
  const { receiver, params, postFix } = await createWatch(server);
  await postFix({ ...DRAGGING_FIX, alarmId: 'a', alarmCause: 'gps_lost' });
  await postFix({ ...HOLDING_FIX, alarmId: 'a', alarmCause: 'gps_lost' });
  expect(await receiver.callApi('getSession', { params })).toMatchObject({
    state: 'armed',
    activeCauses: ['gps_lost'],
    alerts: [{ isActive: true, isAcknowledgedAboard: true }],
  });
  await postFix({ ...HOLDING_FIX, alarmId: 'a' });
  expect((await receiver.callApi('getSession', { params })).activeCauses).toEqual([]);
  expect(await readPushTypes(receiver)).toEqual(['gps_lost']);
});

test('an iPhone gets at most 10 repeats, and its acknowledgement stops them for that phone only', async () => {
  const { receivers, params, postFix } = await createWatch(server, ['ios', 'ios', 'android']);
  for (let postIndex = 0; postIndex < 13; postIndex++) {
    await postFix(DRAGGING_FIX);
    const [{ data }] = await readPushes(receivers[0]);
    if (postIndex === 2) await receivers[0].callApi('acknowledgeAlert', { params: { ...params, alertId: data.id } });
    await server.advanceTime(30_000);
  }
  const pushLists = await Promise.all(receivers.map(readPushes));
  expect(pushLists.map((pushes) => pushes.length)).toEqual([3, 11, 1]);
  expect(new Set(pushLists.flat().map((push) => push.data.id)).size).toBe(1);
  const sessions = await Promise.all(receivers.map((receiver) => receiver.callApi('getSession', { params })));
  expect(sessions.map((session) => session.alerts[0].isAcknowledged)).toEqual([true, false, false]);
  expect(sessions[0].state).toBe('alarming');
});

test('a phone that joins later gets the active alert and no past one', async () => {
  const { params, postFix } = await createWatch(server, []);
  await postFix({ ...DRAGGING_FIX, alarmCause: 'gps_lost' });
  await postFix(DRAGGING_FIX);
  const receiver = await createPhone(server, { platform: 'android' });
  expect((await receiver.callApi('joinSession', { params })).alerts).toMatchObject([{ type: 'anchor_drag' }]);
  await postFix(DRAGGING_FIX);
  expect(await readPushTypes(receiver)).toEqual(['anchor_drag']);
});

test('a receiver with no device token finds a cleared alarm by polling', async () => {
  const { receiver, params, postFix } = await createWatch(server, [undefined]);
  await postFix(DRAGGING_FIX);
  await postFix(HOLDING_FIX);
  expect((await receiver.callApi('getSession', { params })).alerts).toMatchObject([{ isActive: false }]);
});

test('3 minutes of silence cause one push, and the next post restarts the detection', async () => {
  const { receiver, params, postFix } = await createWatch(server, ['ios']);
  await server.advanceTime(170_000);
  expect(await readPushes(receiver)).toEqual([]);
  await server.advanceTime(10_000);
  await Promise.all([1, 2, 3].map(() => checkStaleSessions(server.context)));
  await server.advanceTime(600_000);
  const pushes = await readPushes(receiver);
  expect(pushes).toMatchObject([{ title: 'Boat phone silent' }]);
  expect(await receiver.callApi('getSession', { params })).toMatchObject({
    isStale: true,
    alerts: [{ id: pushes[0].data.id, type: 'boat_silent', isActive: true }],
  });
  await postFix(HOLDING_FIX);
  expect((await receiver.callApi('getSession', { params })).isStale).toBe(false);
  await server.advanceTime(180_000);
  expect(await readPushTypes(receiver)).toEqual(['boat_silent', 'boat_silent']);
  const { alerts } = await receiver.callApi('getSession', { params });
  expect(alerts.map((alert) => alert.isActive)).toEqual([true, false]);
});

test('a test alert reaches every receiver, and the owner sees who acknowledged it', async () => {
  const { boat, receivers, params } = await createWatch(server, ['android', 'ios', undefined]);
  const { alertId, pushCount } = await boat.callApi('sendTestAlert', { params });
  expect(pushCount).toBe(2);
  expect(await readPushes(receivers[1])).toMatchObject([{ title: 'Test alert', data: { id: alertId } }]);
  await receivers[1].callApi('acknowledgeAlert', { params: { ...params, alertId } });
  const session = await boat.callApi('getSession', { params });
  expect(session).toMatchObject({ state: 'armed', alerts: [{ acknowledgedReceiverIds: [session.receivers[1].id] }] });
  await receivers[0].callApi('sendTestAlert', { params });
  expect(await readPushes(receivers[0])).toHaveLength(2);
  expect(await readPushes(receivers[1])).toHaveLength(1);
});

test('a device token belongs to the phone that registered it last', async () => {
  const { receiver, postFix } = await createWatch(server);
  const reinstalledPhone = await createPhone(server);
  await reinstalledPhone.callApi('registerDevice', {
    body: { deviceToken: receiver.deviceToken, platform: 'android' },
  });
  await postFix(DRAGGING_FIX);
  expect(await readPushes(receiver)).toEqual([]);
});

test('/dev/pushes waits for a push, and keeps pushes until the phone polls', async () => {
  const { receiver, postFix } = await createWatch(server);
  async function pollPushes(query) {
    const search = new URLSearchParams({ deviceToken: receiver.deviceToken, ...query });
    return (await fetch(`${server.url}/dev/pushes?${search}`)).json();
  }
  const [first] = await Promise.all([pollPushes(), postFix(DRAGGING_FIX)]);
  expect(first.pushes).toMatchObject([{ title: 'Anchor dragging' }]);
  expect((await pollPushes({ cursor: first.cursor, timeoutMs: 0 })).pushes).toEqual([]);
  await fetch(`${server.url}/dev/advance-time`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ durationMs: 180_000 }),
  });
  await readPushes(receiver);
  expect((await pollPushes({ cursor: first.cursor })).pushes).toMatchObject([{ title: 'Boat phone silent' }]);
});

test('concurrent posts reach their own receivers, and a locked or refused session delays no other', async () => {
  const [lockedWatch, ...watches] = await Promise.all(Array.from({ length: 5 }, () => createWatch(server)));
  const createPost = (distanceM) => ({
    ...DRAGGING_FIX,
    alarms: [{ alarmId: `${distanceM}`, cause: 'anchor_drag', distanceM }],
  });
  const readDistances = async ({ receiver }) => (await readPushes(receiver)).map((push) => push.data.distanceM).sort();
  const transaction = await server.context.database.transaction();
  await transaction('remote_sessions').where(lockedWatch.params).forUpdate();
  const lockedPost = lockedWatch.postFix(createPost(99));
  const [refusedResponse] = await Promise.all([
    watches[0].receiver.sendRequest('postFix', { params: watches[0].params, body: createPost(98) }),
    ...watches.flatMap(({ postFix }, index) => [postFix(createPost(10 + index)), postFix(createPost(20 + index))]),
  ]).finally(() => transaction.commit());
  await lockedPost;
  expect(refusedResponse.errorCode).toBe('not_owner');
  for (const [index, watch] of watches.entries()) expect(await readDistances(watch)).toEqual([10 + index, 20 + index]);
  expect(await readDistances(lockedWatch)).toEqual([99]);
});
