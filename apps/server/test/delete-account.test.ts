import { expect, test, vi } from 'vitest';
import { createFakePurchaseVerifier, createFakePushSender } from '../dev/fakes';
import {
  createEmailAddress,
  createPhone,
  createWatch,
  DRAGGING_FIX,
  requestSignInCode,
  signIn,
} from './support/api-client';
import { POLL_OPTIONS, readAllTables, readPushes, startTestServer } from './support/test-server';

/** Every other table must hold a row of the account below before the deletion, and no row after it. */
const IMPERSONAL_TABLE_PATTERN = /^(knex_migrations|stale_check_state$|forecast_(runs|tiles))/;

test('deleting an account leaves no row in any table and no job in any queue', async () => {
  // The providers defer every push and fail every acknowledgement, so that jobs are pending at the deletion.
  const sendPush = vi.fn(async () => ({ outcome: 'retry', reason: 'test', retryAfterMs: 600_000 }));
  const server = await startTestServer({
    overrides: {
      pushSender: { ...createFakePushSender(), sendPush },
      purchaseVerifier: {
        ...createFakePurchaseVerifier(),
        getPurchaseStatus: async () => ({ state: 'active', expiresAtMs: null, needsAcknowledgement: true }),
        acknowledgePurchase: () => Promise.reject(new Error('test')),
      },
    },
  });
  const { database } = server.context;
  const { boat, receivers, params, postFix } = await createWatch(server, ['android', 'ios', undefined]);
  const [{ id: receiverId }] = (await receivers[2].callApi('getSession', { params })).receivers;
  await boat.callApi('removeReceiver', { params: { ...params, receiverId } });
  const email = createEmailAddress();
  for (const phone of [boat, ...receivers]) await signIn(phone, email);
  await requestSignInCode(boat, email);
  await postFix(DRAGGING_FIX);
  const listJobs = () => database('pgboss.job').whereNotNull('data').whereNot('name', 'like', '%pgboss%');
  await expect.poll(() => listJobs().whereRaw("data ->> 'priorRetryCount' = '1'"), POLL_OPTIONS).toHaveLength(2);
  expect(await listJobs()).toHaveLength(3);
  const readPersonalTables = async () =>
    Object.entries(await readAllTables(server, ['public'])).filter(([name]) => !IMPERSONAL_TABLE_PATTERN.test(name));
  // A counter per network or recipient must outlive the account, or deletion would reset the limit.
  await database('rate_limits').whereNull('phone_id').delete();
  for (const [name, rows] of await readPersonalTables())
    expect(rows, `this test must populate ${name}`).not.toEqual([]);

  await boat.callApi('deleteAccount');

  for (const [name, rows] of await readPersonalTables()) expect(rows, name).toEqual([]);
  expect(await listJobs()).toEqual([]);
  const remainingText = JSON.stringify(await readAllTables(server));
  for (const identifier of [boat.uid, email, params.code]) expect(remainingText).not.toContain(identifier);
  for (const phone of [boat, ...receivers]) expect((await phone.sendRequest('getAccount')).status).toBe(401);
});

test('receivers are told when the owner deletes the account, and other accounts keep their data', async () => {
  const server = await startTestServer();
  const { boat, receiver, params } = await createWatch(server);
  const otherWatch = await createWatch(server, []);
  const otherReceiver = await createPhone(server);
  for (const phone of [boat, otherReceiver]) await phone.callApi('joinSession', { params: otherWatch.params });

  await boat.callApi('deleteAccount');

  expect(await readPushes(receiver)).toMatchObject([
    { title: 'Watch ended', data: { ...params, endReason: 'account_deleted', lat: null } },
  ]);
  expect((await receiver.sendRequest('getSession', { params })).errorCode).toBe('session_not_found');
  expect(JSON.stringify(await readAllTables(server))).not.toContain(params.code);
  expect((await otherWatch.boat.callApi('getSession', { params: otherWatch.params })).receivers).toHaveLength(1);
});
