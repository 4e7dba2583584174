import { expect, test, vi } from 'vitest';
import { createFakePushSender } from '../dev/fakes';
import { createWatch, DRAGGING_FIX, HOLDING_FIX } from './support/api-client';
import { POLL_OPTIONS, useTestServer } from './support/test-server';

const RETRY = { outcome: 'retry', reason: 'test' };
const sendFunctionByToken = new Map();
const server = useTestServer({
  overrides: {
    pushSender: {
      ...createFakePushSender(),
      sendPush: (message) => sendFunctionByToken.get(message.deviceToken)(message),
    },
  },
});

/** Creates a watch whose receivers share one scripted send function, which succeeds by default. */
async function createScriptedWatch(platforms) {
  const watch = await createWatch(server, platforms);
  const sendPush = vi.fn(async () => ({ outcome: 'sent' }));
  for (const { deviceToken } of watch.receivers) sendFunctionByToken.set(deviceToken, sendPush);
  const { database } = server.context;
  const { id } = await database('remote_sessions').where(watch.params).first();
  const listJobs = () => database('pgboss.job').whereRaw("data ->> 'sessionId' = ?", [id]);
  const waitForJobs = () =>
    vi.waitUntil(async () => (await listJobs()).length === 0, { ...POLL_OPTIONS, interval: 200 });
  return { ...watch, sendPush, listJobs, waitForJobs };
}

test.concurrent('sends that hang delay no other boat, and are retried after the timeout', async () => {
  const slowWatch = await createScriptedWatch(Array(5).fill('android'));
  const otherWatch = await createScriptedWatch(['android', 'ios']);
  for (let index = 0; index < 5; index++) slowWatch.sendPush.mockReturnValueOnce(new Promise(() => {}));
  await slowWatch.postFix(DRAGGING_FIX);
  await vi.waitUntil(() => slowWatch.sendPush.mock.calls.length === 5, POLL_OPTIONS);
  await otherWatch.postFix(DRAGGING_FIX);
  await otherWatch.waitForJobs();
  expect(otherWatch.sendPush).toHaveBeenCalledTimes(2);
  expect(await slowWatch.listJobs()).toMatchObject(Array(5).fill({ state: 'active', retry_count: 0 }));
  await slowWatch.waitForJobs();
  expect(slowWatch.sendPush).toHaveBeenCalledTimes(10);
});

test.concurrent('a provider that fails twice delivers, although the alarm was acknowledged aboard', async () => {
  const { sendPush, postFix, waitForJobs } = await createScriptedWatch();
  sendPush.mockResolvedValueOnce(RETRY).mockRejectedValueOnce(new Error('provider failure'));
  await postFix(DRAGGING_FIX);
  await postFix(HOLDING_FIX);
  await waitForJobs();
  expect(sendPush).toHaveBeenCalledTimes(3);
  expect(sendPush.mock.lastCall[0].data).toMatchObject({ id: sendPush.mock.calls[0][0].data.id, distanceM: 62 });
});

test.concurrent('a push is retried 3 times, with or without Retry-After', async () => {
  const { sendPush, postFix, waitForJobs } = await createScriptedWatch();
  sendPush.mockResolvedValue({ ...RETRY, retryAfterMs: 0 }).mockResolvedValueOnce(RETRY);
  await postFix(DRAGGING_FIX);
  await waitForJobs();
  expect(sendPush).toHaveBeenCalledTimes(4);
});

test.concurrent('Retry-After defers the job', async () => {
  const { sendPush, postFix, listJobs } = await createScriptedWatch();
  sendPush.mockResolvedValue({ ...RETRY, retryAfterMs: 600_000 });
  await postFix(DRAGGING_FIX);
  const job = await vi.waitUntil(async () => (await listJobs()).find(({ data }) => data.priorRetryCount), POLL_OPTIONS);
  expect(job.start_after - job.created_on).toBeCloseTo(600_000, -3);
});

test.concurrent('a retry is dropped once the watch has ended', async () => {
  const { boat, params, sendPush, postFix, waitForJobs } = await createScriptedWatch();
  sendPush.mockImplementationOnce(() => boat.callApi('endSession', { params }).then(() => RETRY));
  await postFix(DRAGGING_FIX);
  await waitForJobs();
  expect(sendPush.mock.calls.map(([message]) => message.data.type)).toEqual(['anchor_drag', 'watch_ended']);
});

test.concurrent.each([
  { result: { outcome: 'unregistered' }, canReceivePush: false },
  { result: { outcome: 'rejected', reason: 'test' }, canReceivePush: true },
])('$result.outcome is not retried and leaves canReceivePush=$canReceivePush', async ({ result, canReceivePush }) => {
  const { boat, params, sendPush, postFix, waitForJobs } = await createScriptedWatch();
  sendPush.mockResolvedValue(result);
  await postFix(DRAGGING_FIX);
  await waitForJobs();
  expect(sendPush).toHaveBeenCalledTimes(1);
  expect((await boat.callApi('getSession', { params })).receivers).toMatchObject([{ canReceivePush }]);
});
