import { DAY_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import { ANCHOR, createPhone, createPremiumPhone, createWatch, DRAGGING_FIX, HOLDING_FIX } from './support/api-client';
import { readAllTables, readPushes, readPushTypes, useTestServer } from './support/test-server';

const server = useTestServer();

test('a free account cannot create a session', async () => {
  const phone = await createPhone(server);
  expect(await phone.sendRequest('createSession')).toMatchObject({ status: 403, errorCode: 'premium_required' });
});

test('the minimal request bodies pair a phone and alert it', async () => {
  const boat = await createPremiumPhone(server);
  const receiver = await createPhone(server, { platform: 'android' });
  const params = await boat.callApi('createSession');
  await receiver.callApi('joinSession', { params: { code: params.code.toLowerCase().replace(/.../, '$& ') } });
  await boat.callApi('postFix', { params, body: DRAGGING_FIX });
  expect(await readPushes(receiver)).toMatchObject([
    { title: 'Anchor dragging', data: { type: 'anchor_drag', ...params, lat: 43.700558, lon: 7.3, distanceM: null } },
  ]);
});

test('codes have no lookalike characters', async () => {
  const boat = await createPremiumPhone(server);
  for (let index = 0; index < 40; index++) {
    expect((await boat.callApi('createSession')).code).toMatch(/^[^0O1ILSZG8U\W]{6}$/);
  }
});

test('a receiver reads the boat, with ages on the server clock', async () => {
  const { receiver, params, postFix } = await createWatch(server, ['ios'], { vesselName: "Ærø's <Tern>" });
  await postFix({ ...HOLDING_FIX, fixAgeMs: 100_000, batteryLevel: 0.62, isCharging: false, radiusM: 71 });
  await server.advanceTime(60_000);
  const session = await receiver.callApi('getSession', { params });
  expect(session).toMatchObject({
    role: 'receiver',
    vesselName: "Ærø's <Tern>",
    state: 'armed',
    isStale: false,
    anchor: ANCHOR,
    radiusM: 71,
    distanceM: 11.1,
    batteryLevel: 0.62,
    lastFix: { lat: 43.7001, lon: 7.3, accuracyM: 5 },
  });
  expect(session.updateAgeMs).toBeGreaterThanOrEqual(60_000);
  expect(session.lastFix.ageMs).toBeGreaterThanOrEqual(session.updateAgeMs + 100_000);
});

test('only the owner writes, and an unpaired phone cannot tell the code from an unknown one', async () => {
  const { boat, receiver, params } = await createWatch(server);
  const unpairedPhone = await createPremiumPhone(server);
  const [{ id: receiverId }] = (await boat.callApi('getSession', { params })).receivers;
  const ownerRequests = {
    postFix: { params, body: DRAGGING_FIX },
    postStatus: { params, body: { state: 'armed' } },
    endSession: { params },
    updateSession: { params, body: { rememberReceivers: true } },
    removeReceiver: { params: { ...params, receiverId } },
  };
  for (const [name, request] of Object.entries(ownerRequests)) {
    expect((await receiver.sendRequest(name, request)).errorCode, name).toBe('not_owner');
  }
  const { body: unknownCodeError } = await unpairedPhone.sendRequest('getSession', { params: { code: '000000' } });
  expect(unknownCodeError.code).toBe('session_not_found');
  for (const [name, request] of Object.entries({
    ...ownerRequests,
    getSession: { params },
    sendTestAlert: { params },
  })) {
    expect((await unpairedPhone.sendRequest(name, request)).body, name).toEqual(unknownCodeError);
  }
  expect((await boat.sendRequest('joinSession', { params })).errorCode).toBe('own_session');
  expect(await readPushes(receiver)).toEqual([]);
});

test('12 concurrent joins admit 5 receivers, and a repeated join is idempotent', async () => {
  const { boat, params } = await createWatch(server, []);
  const phones = await Promise.all(Array.from({ length: 12 }, () => createPhone(server)));
  const responses = await Promise.all(phones.map((phone) => phone.sendRequest('joinSession', { params })));
  expect(responses.filter((response) => response.errorCode === 'session_full')).toHaveLength(7);
  await phones[responses.findIndex((response) => response.status === 200)].callApi('joinSession', { params });
  expect((await boat.callApi('getSession', { params })).receivers).toHaveLength(5);
});

test('the owner sees who is watching, and a receiver sees only itself', async () => {
  const { boat, receiver, params } = await createWatch(server, ['ios', undefined]);
  const joinedSession = await receiver.callApi('joinSession', { params, body: { name: ' Anna ' } });
  expect(joinedSession.receivers).toMatchObject([{ name: 'Anna' }]);
  expect((await boat.callApi('getSession', { params })).receivers).toMatchObject([
    { name: 'Anna', platform: 'ios', canReceivePush: true },
    { name: null, platform: null, canReceivePush: false },
  ]);
});

test('a receiver that was removed or has left loses access and gets no alert', async () => {
  const { boat, receivers, params, postFix } = await createWatch(server, ['android', 'android']);
  const [{ id: receiverId }] = (await receivers[0].callApi('getSession', { params })).receivers;
  await boat.callApi('removeReceiver', { params: { ...params, receiverId } });
  await receivers[1].callApi('leaveSession', { params });
  await postFix(DRAGGING_FIX);
  expect(await readPushes(receivers[0])).toMatchObject([{ data: { endReason: 'receiver_removed' } }]);
  expect(await readPushes(receivers[1])).toEqual([]);
  for (const receiver of receivers) expect((await receiver.sendRequest('getSession', { params })).status).toBe(404);
  expect((await receivers[0].sendRequest('joinSession', { params })).errorCode).toBe('receiver_removed');
  expect((await receivers[1].sendRequest('joinSession', { params })).status).toBe(200);
});

test.each(['endSession', 'postFix'])('%s ends the watch: one notice, no positions, an expired code', async (name) => {
  const { boat, receiver, params, postFix } = await createWatch(server);
  await postFix({ ...DRAGGING_FIX, lat: 12.3456789, anchor: { lat: 12.3456781, lon: 7.3 } });
  await readPushes(receiver);
  const request = { params, body: name === 'postFix' ? { ...HOLDING_FIX, state: 'ended' } : undefined };
  await boat.callApi(name, request);
  await boat.callApi(name, request);
  await server.advanceTime(600_000);
  expect(await readPushTypes(receiver)).toEqual(['anchor_drag', 'watch_ended']);
  expect(await receiver.callApi('getSession', { params })).toMatchObject({
    state: 'ended',
    endReason: 'ended',
    isStale: false,
    lastFix: null,
    anchor: null,
    alerts: [],
  });
  expect(JSON.stringify(await readAllTables(server))).not.toContain('12.345678');
  expect((await (await createPhone(server)).sendRequest('joinSession', { params })).errorCode).toBe('session_ended');
  expect((await boat.sendRequest('postFix', { params, body: HOLDING_FIX })).status).toBe(410);
});

test('a retried creation returns the same code, and a new watchId ends the previous session', async () => {
  const { boat, receiver, params } = await createWatch(server, ['android'], { watchId: 'watch-1' });
  expect(await boat.callApi('createSession', { body: { watchId: 'watch-1' } })).toEqual(params);
  const request = { body: { watchId: 'watch-2' } };
  const [first, second] = await Promise.all([1, 2].map(() => boat.callApi('createSession', request)));
  expect(first).toEqual(second);
  expect(await readPushTypes(receiver)).toEqual(['watch_ended']);
  expect((await receiver.sendRequest('getSession', { params: first })).status).toBe(404);
});

test('remembered receivers discover the next watch and are alerted by it, a month later too', async () => {
  const { boat, receivers, params } = await createWatch(server, ['android', 'ios']);
  await boat.callApi('updateSession', { params, body: { rememberReceivers: true } });
  await boat.callApi('endSession', { params });
  await receivers[1].callApi('leaveSession', { params });
  await server.advanceTime(30 * DAY_MS);
  await readPushes(receivers[0]);
  const nextParams = await boat.callApi('createSession');
  expect((await receivers[0].callApi('listSessions')).sessions).toMatchObject([
    { ...nextParams, role: 'receiver', state: 'idle', rememberReceivers: true },
    { ...params, state: 'ended' },
  ]);
  expect((await readPushes(receivers[0])).at(-1).data).toMatchObject({ type: 'watch_started', ...nextParams });
  await boat.callApi('postFix', { params: nextParams, body: DRAGGING_FIX });
  expect(await readPushTypes(receivers[0])).toEqual(['watch_ended', 'watch_started', 'anchor_drag']);
  expect(await readPushTypes(receivers[1])).toEqual(['watch_ended']);
});

test('rememberReceivers=false discards the remembered receivers', async () => {
  const { boat } = await createWatch(server, ['android'], { watchId: 'watch-1', rememberReceivers: true });
  await boat.callApi('createSession', { body: { watchId: 'watch-2', rememberReceivers: false } });
  const params = await boat.callApi('createSession', { body: { watchId: 'watch-3', rememberReceivers: true } });
  expect((await boat.callApi('getSession', { params })).receivers).toEqual([]);
});

test('an abandoned session ends after 7 days and is deleted after 7 more', async () => {
  const { receiver, params } = await createWatch(server);
  await server.advanceTime(7 * DAY_MS);
  expect(await receiver.callApi('getSession', { params })).toMatchObject({ endReason: 'expired', lastFix: null });
  expect((await readPushes(receiver)).at(-1).data.endReason).toBe('expired');
  await server.advanceTime(7 * DAY_MS);
  expect((await receiver.sendRequest('getSession', { params })).status).toBe(404);
});
