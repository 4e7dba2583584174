import { sign, X509Certificate } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DEVELOPMENT_RECEIPT } from '../dev/development-receipt';
import { ProviderError } from '../src/errors';
import { createAppStoreVerifier } from '../src/premium/app-store';
import { createGooglePlayVerifier } from '../src/premium/google-play';
import { combineStoreVerifiers } from '../src/premium/purchase-verifier';
import { createCertificate, generateEcKeys } from './support/certificates';
import { startGoogleMock } from './support/google-mock';
import { startHttpMock, writeReply } from './support/loopback';

const EXPIRY_MS = Date.UTC(2040, 0, 1);
const REJECTION = { code: 'receipt_rejected' };

describe('Google Play', () => {
  const KEY = { store: 'google_play', storePurchaseId: 'token.AO-J1_x' };
  const BASE_PATH = '/androidpublisher/v3/applications/org.example.skipper/purchases';
  const lineItems = [{ productId: 'premium', expiryTime: '2040-01-01T00:00:00Z' }];

  async function createVerifier(reply, type = 'subscription') {
    const { requests, options } = await startGoogleMock(reply);
    const product = { id: 'premium', type };
    const googlePlay = createGooglePlayVerifier({ ...options, packageName: 'org.example.skipper', product });
    return { requests, ...combineStoreVerifiers({ googlePlay, appStore: null }) };
  }

  test.each([
    ['ACTIVE', 'active'],
    ['IN_GRACE_PERIOD', 'active'],
    ['CANCELED', 'active'],
    ['PENDING', 'pending'],
    ['ON_HOLD', 'inactive'],
    ['PAUSED', 'inactive'],
    ['EXPIRED', 'inactive'],
  ])('a subscription in state %s is %s', async (name, state) => {
    const verifier = await createVerifier({ body: { subscriptionState: `SUBSCRIPTION_STATE_${name}`, lineItems } });
    expect(await verifier.identifyPurchase(KEY.storePurchaseId)).toEqual(KEY);
    expect(await verifier.getPurchaseStatus(KEY)).toEqual({
      state,
      expiresAtMs: EXPIRY_MS,
      needsAcknowledgement: false,
    });
    expect(verifier.requests[1].url).toBe(`${BASE_PATH}/subscriptionsv2/tokens/token.AO-J1_x`);
  });

  test('reports a pending acknowledgement and a replaced purchase', async () => {
    const body = {
      subscriptionState: '',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      linkedPurchaseToken: 'old',
      lineItems,
    };
    const verifier = await createVerifier({ body });
    expect(await verifier.getPurchaseStatus(KEY)).toMatchObject({
      needsAcknowledgement: true,
      replacedPurchaseId: 'old',
    });
  });

  test.each([
    ['subscription', 'subscriptions'],
    ['one-time', 'products'],
  ])('acknowledges a %s purchase', async (type, collection) => {
    const verifier = await createVerifier({ status: 204, body: '' }, type);
    await verifier.acknowledgePurchase(KEY);
    const url = `${BASE_PATH}/${collection}/premium/tokens/token.AO-J1_x:acknowledge`;
    expect(verifier.requests[1]).toMatchObject({ method: 'POST', url });
  });

  test.each([
    [0, 'active'],
    [1, 'inactive'],
    [2, 'pending'],
  ])('a one-time purchase with purchaseState=%i is %s', async (purchaseState, state) => {
    const verifier = await createVerifier({ body: { purchaseState, acknowledgementState: 0 } }, 'one-time');
    expect(await verifier.getPurchaseStatus(KEY)).toEqual({ state, expiresAtMs: null, needsAcknowledgement: true });
  });

  test.each([
    { status: 400 },
    { status: 404 },
    { status: 410 },
    { body: { subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE', lineItems: [{ productId: 'other' }] } },
  ])('%j rejects the receipt', async (reply) => {
    await expect((await createVerifier(reply)).getPurchaseStatus(KEY)).rejects.toMatchObject(REJECTION);
  });

  test.each([...[401, 403, 429, 500, 503].map((status) => ({ status })), { body: '<html>' }, 'hang', 'reset'])(
    '%j is a provider error',
    async (reply) => {
      await expect((await createVerifier(reply)).getPurchaseStatus(KEY)).rejects.toThrow(ProviderError);
    },
  );

  test.each(['..', 'a/../b', 'a?b', 'a#b'])('receipt=%s never becomes part of a URL', async (receipt) => {
    await expect((await createVerifier({})).identifyPurchase(receipt)).rejects.toMatchObject(REJECTION);
  });
});

describe('App Store', () => {
  const KEY = { store: 'app_store', storePurchaseId: '1000' };
  const TRANSACTION = {
    bundleId: 'org.example.skipper',
    environment: 'Production',
    productId: 'premium',
    originalTransactionId: '1000',
    expiresDate: EXPIRY_MS,
    signedDate: Date.UTC(2026, 0, 1),
  };
  const convertToDer = ({ cert }) => new X509Certificate(cert).raw;

  function createChain(extensions = []) {
    const authority = { extname: 'basicConstraints', cA: true };
    const createMarker = (oid) => ({ extname: `1.2.840.113635.100.6.${oid}`, extn: '0500' });
    const root = createCertificate('root', [authority]);
    const intermediate = createCertificate('intermediate', [authority, createMarker('2.1'), ...extensions], root);
    return [createCertificate('leaf', [createMarker('11.1'), ...extensions], intermediate), intermediate, root];
  }
  const trustedChain = createChain();

  function signPayload(changes, chain = trustedChain) {
    const header = { alg: 'ES256', x5c: chain.map((certificate) => convertToDer(certificate).toString('base64')) };
    const parts = [header, { ...TRANSACTION, ...changes }];
    const input = parts.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
    const signature = sign('sha256', Buffer.from(input), { key: chain[0].key, dsaEncoding: 'ieee-p1363' });
    return `${input}.${signature.toString('base64url')}`;
  }

  async function createVerifier(reply, options) {
    const mock = await startHttpMock((_request, response) => writeReply(response, reply));
    onTestFinished(mock.stopMock);
    const appStore = createAppStoreVerifier({
      productionUrl: `${mock.url}/production`,
      sandboxUrl: `${mock.url}/sandbox`,
      signingKey: generateEcKeys().privateKey,
      keyId: 'KEY',
      issuerId: 'ISSUER',
      bundleId: TRANSACTION.bundleId,
      appAppleId: 1,
      rootCertificates: [convertToDer(trustedChain[2])],
      enableOnlineChecks: false,
      product: { id: 'premium', type: 'subscription' },
      timeoutMs: reply === 'hang' ? 300 : 10_000,
      ...options,
    });
    return { requests: mock.requests, ...combineStoreVerifiers({ appStore, googlePlay: null }), appStore };
  }

  function createStatusReply(status, changes) {
    const signedTransactionInfo = signPayload(changes);
    const signedRenewalInfo = signPayload({ ...changes, gracePeriodExpiresDate: EXPIRY_MS + 1000 });
    const item = { originalTransactionId: '1000', status, signedTransactionInfo, signedRenewalInfo };
    return { body: { data: [{ lastTransactions: [{ ...item, originalTransactionId: '999', status: 1 }, item] }] } };
  }

  test.each([
    ['Production', 'app_store', '/production'],
    ['Sandbox', 'app_store_sandbox', '/sandbox'],
  ])('checks a %s receipt in its own environment', async (environment, store, pathPrefix) => {
    const verifier = await createVerifier(createStatusReply(1, { environment }));
    const key = await verifier.identifyPurchase(signPayload({ environment, expiresDate: 1 }));
    expect(key).toEqual({ store, storePurchaseId: '1000' });
    expect(await verifier.getPurchaseStatus(key)).toEqual({ state: 'active', expiresAtMs: EXPIRY_MS });
    expect(verifier.requests[0].url).toContain(`${pathPrefix}/inApps/v1/subscriptions/1000`);
  });

  test.each([
    ['another product', signPayload({ productId: 'other' })],
    ['another app', signPayload({ bundleId: 'org.example.other' })],
    ['the Xcode environment', signPayload({ environment: 'Xcode' })],
    ['an untrusted chain', signPayload({}, createChain())],
    ['no signature', signPayload().replace(/[^.]+$/, '')],
    ['the development server', DEVELOPMENT_RECEIPT],
  ])('rejects a receipt of %s', async (_name, receipt) => {
    await expect((await createVerifier({})).appStore.identifyPurchase(receipt)).rejects.toMatchObject(REJECTION);
  });

  test('an unreachable OCSP responder is a provider error', async () => {
    const responder = await startHttpMock((_request, response) => writeReply(response, 'reset'));
    onTestFinished(responder.stopMock);
    const chain = createChain([{ extname: 'authorityInfoAccess', array: [{ ocsp: responder.url }] }]);
    const verifier = await createVerifier({}, { enableOnlineChecks: true, rootCertificates: [convertToDer(chain[2])] });
    await expect(verifier.identifyPurchase(signPayload({}, chain))).rejects.toThrow(ProviderError);
  });

  test.each([
    [2, {}, { state: 'inactive' }],
    [3, {}, { state: 'inactive' }],
    [4, {}, { state: 'active', expiresAtMs: EXPIRY_MS + 1000 }],
    [5, {}, { state: 'inactive' }],
    [1, { revocationDate: 1 }, { state: 'inactive' }],
    [1, { productId: 'other' }, { state: 'inactive' }],
  ])('subscription status %i with %j is %j', async (status, changes, expected) => {
    const verifier = await createVerifier(createStatusReply(status, changes));
    expect(await verifier.getPurchaseStatus(KEY)).toMatchObject(expected);
  });

  test.each([
    [undefined, 'active'],
    [1, 'inactive'],
  ])('a one-time purchase with revocationDate=%s is %s', async (revocationDate, state) => {
    const body = { signedTransactionInfo: signPayload({ revocationDate, expiresDate: undefined }) };
    const verifier = await createVerifier({ body }, { product: { id: 'premium', type: 'one-time' } });
    expect(await verifier.getPurchaseStatus(KEY)).toEqual({ state, expiresAtMs: null });
  });

  test('an unknown transaction rejects the receipt', async () => {
    const verifier = await createVerifier({ status: 404, body: { errorCode: 4040010 } });
    await expect(verifier.getPurchaseStatus(KEY)).rejects.toMatchObject(REJECTION);
  });

  test.each([{ status: 401 }, { status: 429 }, { status: 500 }, { status: 404, body: { errorCode: 4040006 } }, 'hang'])(
    '%j is a provider error',
    async (reply) => {
      await expect((await createVerifier(reply)).getPurchaseStatus(KEY)).rejects.toThrow(ProviderError);
    },
  );
});
