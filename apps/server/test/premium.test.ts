import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@skipper/geo';
import { expect, test, vi } from 'vitest';
import { ProviderError } from '../src/errors';
import { createReceiptRejectedError } from '../src/premium/purchase-verifier';
import { createPhone, HOLDING_FIX } from './support/api-client';
import { POLL_OPTIONS, useTestServer } from './support/test-server';

const statusByReceipt = new Map();
const acknowledgePurchase = vi.fn(async () => {});
const server = useTestServer({
  overrides: {
    purchaseVerifier: {
      identifyPurchase: async (receipt) => ({ store: 'test_store', storePurchaseId: receipt }),
      async getPurchaseStatus({ storePurchaseId }) {
        const status = statusByReceipt.get(storePurchaseId);
        if (status instanceof Error) throw status;
        return { state: 'active', expiresAtMs: null, ...status };
      },
      acknowledgePurchase,
    },
  },
});

const getTimeMs = () => server.context.clock.getTimeMs();
const isPremium = async (phone) => (await phone.callApi('getAccount')).entitlement.premium;

async function activatePurchase(status, receipt = randomUUID()) {
  statusByReceipt.set(receipt, status);
  const phone = await createPhone(server);
  return { phone, receipt, response: await phone.sendRequest('activatePremium', { body: { receipt } }) };
}

test.each([
  [{ state: 'inactive' }, 'receipt_rejected'],
  [{ expiresAtMs: 1 }, 'receipt_rejected'],
  [{ state: 'pending' }, 'purchase_pending'],
  [new ProviderError('store outage'), 'unavailable'],
])('status %o answers %s and leaves the free tier', async (status, expected) => {
  const { phone, response } = await activatePurchase(status);
  expect(response.errorCode).toBe(expected);
  expect(await isPremium(phone)).toBe(false);
});

test('a renewal is found at the expiry; a lapse blocks new sessions but not the running one', async () => {
  const expiresAtMs = getTimeMs() + HOUR_MS;
  const { phone, receipt, response } = await activatePurchase({ expiresAtMs });
  expect(response.body).toEqual({
    premium: true,
    expiresAt: new Date(expiresAtMs).toISOString(),
    source: 'test_store',
  });
  const params = await phone.callApi('createSession', { body: { watchId: 'a' } });
  statusByReceipt.set(receipt, { expiresAtMs: expiresAtMs + HOUR_MS });
  await server.advanceTime(HOUR_MS);
  expect(await isPremium(phone)).toBe(true);
  await server.advanceTime(HOUR_MS);
  expect((await phone.sendRequest('createSession', { body: { watchId: 'b' } })).errorCode).toBe('premium_required');
  expect(await phone.callApi('createSession', { body: { watchId: 'a' } })).toEqual(params);
  await phone.callApi('postFix', { params, body: HOLDING_FIX });
  await (await createPhone(server)).callApi('joinSession', { params });

  statusByReceipt.set(receipt, { expiresAtMs: expiresAtMs + 30 * DAY_MS });
  await server.advanceTime(DAY_MS);
  expect(await isPremium(phone)).toBe(true);
});

test.each([{ state: 'inactive' }, createReceiptRejectedError('refund')])(
  'the daily check revokes on %o',
  async (status) => {
    const { phone, receipt } = await activatePurchase({});
    statusByReceipt.set(receipt, status);
    await server.advanceTime(DAY_MS);
    expect(await isPremium(phone)).toBe(false);
  },
);

test('a store outage does not revoke within 30 days of the expiry', async () => {
  const { phone, receipt } = await activatePurchase({ expiresAtMs: getTimeMs() + HOUR_MS });
  statusByReceipt.set(receipt, new ProviderError('store outage'));
  expect((await phone.sendRequest('activatePremium', { body: { receipt } })).status).toBe(503);
  await server.advanceTime(30 * DAY_MS);
  expect(await isPremium(phone)).toBe(true);
  await server.advanceTime(HOUR_MS);
  expect(await isPremium(phone)).toBe(false);
});

test('one purchase entitles its 5 most recent accounts, and survives the deletion of one', async () => {
  const receipt = randomUUID();
  const phones = [];
  for (let index = 0; index < 6; index++) {
    if (index === 5) await phones[0].callApi('activatePremium', { body: { receipt } });
    phones.push((await activatePurchase({}, receipt)).phone);
  }
  await phones.pop().callApi('deleteAccount');
  expect(await Promise.all(phones.map(isPremium))).toEqual([true, false, true, true, true]);
});

test('a replaced purchase is revoked and cannot be activated again', async () => {
  const { phone, receipt } = await activatePurchase({});
  await activatePurchase({ replacedPurchaseId: receipt });
  expect((await phone.sendRequest('activatePremium', { body: { receipt } })).errorCode).toBe('receipt_rejected');
  expect(await isPremium(phone)).toBe(false);
});

test('a failed acknowledgement does not fail the activation, and is retried', async () => {
  acknowledgePurchase.mockRejectedValueOnce(new ProviderError('store outage'));
  expect((await activatePurchase({ needsAcknowledgement: true })).response.body.premium).toBe(true);
  await expect.poll(() => acknowledgePurchase.mock.calls, POLL_OPTIONS).toHaveLength(2);
});
