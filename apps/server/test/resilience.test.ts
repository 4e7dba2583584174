import { once } from 'node:events';
import net from 'node:net';
import { expect, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases';
import { createFakePushSender } from '../dev/fakes';
import { callEndpoint, createWatch, DRAGGING_FIX, HOLDING_FIX } from './support/api-client';
import { spawnEntryPoint } from './support/child-process';
import { POLL_OPTIONS, readPushes, readPushTypes, startTestServer } from './support/test-server';

const waitUntil = (predicate) => vi.waitUntil(predicate, POLL_OPTIONS);

async function createDatabaseUrl(onTestFinished) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  return databaseUrl;
}

/** Starts a TCP proxy to the test's own database. While it is disconnected, it drops every connection. */
async function startDatabaseProxy(databaseUrl, onTestFinished) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isConnected = true;
  const proxy = net.createServer((client) => {
    if (!isConnected) return client.destroy();
    const upstream = net.connect(target);
    for (const socket of [client, upstream]) sockets.add(socket.on('error', () => {}));
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  });
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    databaseUrl: url.href,
    /** Leaves the current connections open, and forwards nothing more on them. */
    suspendConnections: () => sockets.forEach((socket) => socket.unpipe().resume()),
    setConnected(value) {
      isConnected = value;
      if (!value) sockets.forEach((socket) => socket.destroy());
    },
  };
}

test.concurrent('a second process delivers the pushes of a process that was killed', async ({ onTestFinished }) => {
  const databaseUrl = await createDatabaseUrl(onTestFinished);
  const child = spawnEntryPoint('test/support/hanging-server.ts', { DATABASE_URL: databaseUrl }, onTestFinished);
  const url = await child.waitForOutput(/http:\S+/);
  const { receivers, postFix } = await createWatch({ url }, ['android', 'ios', 'android', 'ios', 'android']);
  await postFix(DRAGGING_FIX);
  await child.waitForOutput(/(push in flight\n){5}/);
  const server = await startTestServer({ databaseUrl }, onTestFinished);
  await child.sendSignal('SIGKILL');
  for (const receiver of receivers) expect(await readPushTypes({ ...receiver, server })).toEqual(['anchor_drag']);

  // The surviving process also takes over the schedule: no call below runs the stale check.
  await server.context.database('remote_sessions').update({ updated_at: new Date(Date.now() - 180_000) });
  await waitUntil(() => server.pushSender.getPushes(receivers[0].deviceToken).at(-1).data.type === 'boat_silent');
});

test.concurrent('a lost database connection answers 503 and loses no alert', async ({ onTestFinished }) => {
  const proxy = await startDatabaseProxy(await createDatabaseUrl(onTestFinished), onTestFinished);
  const pushSender = createFakePushSender();
  // The connection drops during the first send, which fails, so that its outcome cannot be recorded.
  const sendPush = vi.fn(pushSender.sendPush).mockImplementationOnce(async () => {
    await waitUntil(() => hasPosted);
    proxy.setConnected(false);
    throw new Error('provider failure');
  });
  const overrides = { pushSender: { ...pushSender, sendPush } };
  const server = await startTestServer({ databaseUrl: proxy.databaseUrl, overrides }, onTestFinished);
  const { boat, receiver, params, postFix } = await createWatch(server);
  let hasPosted = false;
  await postFix(DRAGGING_FIX);
  hasPosted = true;
  await waitUntil(() => server.logLines.some((line) => line.includes('push worker error')));

  expect((await boat.sendRequest('postFix', { params, body: DRAGGING_FIX })).errorCode).toBe('unavailable');
  expect((await callEndpoint(server, 'getHealth')).status).toBe(503);
  proxy.setConnected(true);
  await waitUntil(async () => (await callEndpoint(server, 'getHealth')).status === 200);
  await waitUntil(() => pushSender.getPushes(receiver.deviceToken).length === 1);
});

test.concurrent('a database connection that stops answering is replaced', async ({ onTestFinished }) => {
  const proxy = await startDatabaseProxy(await createDatabaseUrl(onTestFinished), onTestFinished);
  const server = await startTestServer({ databaseUrl: proxy.databaseUrl }, onTestFinished);
  const { boat, receiver, params } = await createWatch(server);
  proxy.suspendConnections();
  const postFixes = () =>
    Promise.all(
      [1, 2, 3, 4].map(async () => (await boat.sendRequest('postFix', { params, body: DRAGGING_FIX })).status),
    );
  // A post that times out in a batch is retried alone, and can succeed on a new connection.
  for (const status of await postFixes()) expect([204, 503]).toContain(status);
  await waitUntil(async () => (await postFixes()).includes(204));
  await waitUntil(() => server.pushSender.getPushes(receiver.deviceToken).length === 1);
});

test.concurrent('after an outage, only a boat that does not resume is reported silent', async ({ onTestFinished }) => {
  const databaseUrl = await createDatabaseUrl(onTestFinished);
  // The two servers also migrate the empty database concurrently.
  const oldServers = await Promise.all([1, 2].map(() => startTestServer({ databaseUrl }, onTestFinished)));
  const [resumingWatch, silentWatch] = await Promise.all(oldServers.map((server) => createWatch(server)));
  await Promise.all(oldServers.map((server) => server.stopServer()));

  const server = await startTestServer({ databaseUrl, startTimeMs: Date.now() + 600_000 }, onTestFinished);
  for (const phone of [resumingWatch.boat, resumingWatch.receiver, silentWatch.receiver]) phone.server = server;
  await server.advanceTime(55_000);
  await resumingWatch.postFix(HOLDING_FIX);
  expect((await silentWatch.receiver.callApi('getSession', { params: silentWatch.params })).isStale).toBe(true);
  await server.advanceTime(10_000);
  expect(await readPushes(resumingWatch.receiver)).toEqual([]);
  expect(await readPushTypes(silentWatch.receiver)).toEqual(['boat_silent']);
});

test('shutdown waits for a push in flight', async ({ onTestFinished }) => {
  const events = [];
  let finishSend;
  const sendPush = () => new Promise((resolve) => (finishSend = resolve)).finally(() => events.push('sent'));
  const pushSender = { ...createFakePushSender(), sendPush, close: async () => events.push('closed') };
  const server = await startTestServer({ overrides: { pushSender } }, onTestFinished);
  await (await createWatch(server)).postFix(DRAGGING_FIX);
  await waitUntil(() => finishSend !== undefined);
  const stopped = server.stopServer();
  await waitUntil(() => callEndpoint(server, 'getHealth').then(() => false, Boolean));
  finishSend({ outcome: 'sent' });
  await stopped;
  expect(events).toEqual(['sent', 'closed']);
});
