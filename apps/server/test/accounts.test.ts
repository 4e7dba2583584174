import { HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import {
  callEndpoint,
  createEmailAddress,
  createPhone,
  createPremiumPhone,
  createWatch,
  DRAGGING_FIX,
  HOLDING_FIX,
  requestSignInCode,
  signIn,
} from './support/api-client';
import { readAllTables, readPushTypes, startTestServer, useTestServer } from './support/test-server';

const server = useTestServer();
const repeatCall = (count, operation) => Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
const countErrors = (responses, errorCode) => responses.filter((response) => response.errorCode === errorCode).length;
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

test.each([undefined, 'unknown-token'])('token=%s is unauthorized', async (token) => {
  expect(await callEndpoint(server, 'getAccount', { token })).toMatchObject({ status: 401, errorCode: 'unauthorized' });
});

test('a new address upgrades the anonymous account, and its code is single use', async () => {
  const phone = await createPhone(server);
  const code = await requestSignInCode(phone, ' Skipper@Example.org');
  const request = { body: { email: 'skipper@example.ORG', code: code.replace(/.../, '$& ') } };
  expect(await phone.callApi('verifySignInCode', request)).toEqual({
    uid: phone.uid,
    token: phone.token,
    email: 'skipper@example.org',
    entitlement: { premium: false, expiresAt: null, source: null },
  });
  expect((await phone.sendRequest('verifySignInCode', request)).errorCode).toBe('sign_in_code_expired');
});

test.each([
  { wrongCount: 4, elapsedMs: 9 * MINUTE_MS, expected: undefined },
  { wrongCount: 5, elapsedMs: 0, expected: 'sign_in_code_expired' },
  { wrongCount: 0, elapsedMs: 10 * MINUTE_MS, expected: 'sign_in_code_expired' },
])('after $wrongCount parallel wrong codes and $elapsedMs ms the error is $expected', async (row) => {
  const phone = await createPhone(server);
  const email = createEmailAddress();
  const code = await requestSignInCode(phone, email);
  const wrongRequest = { body: { email, code: getWrongCode(code) } };
  await repeatCall(row.wrongCount, () => phone.sendRequest('verifySignInCode', wrongRequest));
  await server.advanceTime(row.elapsedMs);
  expect((await phone.sendRequest('verifySignInCode', { body: { email, code } })).errorCode).toBe(row.expected);
});

test('a code is valid only for its address and for the phone that requested it', async () => {
  const [phone, otherPhone] = await repeatCall(2, () => createPhone(server));
  const email = createEmailAddress();
  const code = await requestSignInCode(phone, email);
  const otherAddressRequest = { body: { email: createEmailAddress(), code } };
  expect((await phone.sendRequest('verifySignInCode', otherAddressRequest)).errorCode).toBe('sign_in_code_invalid');
  expect((await otherPhone.sendRequest('verifySignInCode', { body: { email, code } })).status).toBe(400);
});

test('a known address takes over the sessions, pairings and entitlement of the anonymous account', async () => {
  const email = createEmailAddress();
  const firstPhone = await createPhone(server, { platform: 'android' });
  await signIn(firstPhone, email);
  const { boat, params, postFix } = await createWatch(server);
  const otherWatch = await createWatch(server, []);
  await boat.callApi('joinSession', { params: otherWatch.params });

  expect(await signIn(boat, email)).toMatchObject({ uid: firstPhone.uid, entitlement: { premium: true } });
  expect((await firstPhone.callApi('getAccount')).entitlement.premium).toBe(true);
  expect((await boat.callApi('getSession', { params: otherWatch.params })).role).toBe('receiver');
  expect((await firstPhone.callApi('getSession', { params })).role).toBe('owner');
  expect(JSON.stringify(await readAllTables(server))).not.toContain(boat.uid);

  expect((await firstPhone.callApi('joinSession', { params })).role).toBe('receiver');
  await postFix(DRAGGING_FIX);
  expect(await readPushTypes(firstPhone)).toEqual(['anchor_drag']);
  await firstPhone.callApi('leaveSession', { params });
  expect((await boat.callApi('getSession', { params })).state).toBe('alarming');
});

test('signing in with a second address leaves the first account and its entitlement intact', async () => {
  const phone = await createPremiumPhone(server);
  const firstEmail = createEmailAddress();
  await signIn(phone, firstEmail);
  expect((await signIn(phone, createEmailAddress())).entitlement.premium).toBe(false);
  expect(await signIn(phone, firstEmail)).toMatchObject({ uid: phone.uid, entitlement: { premium: true } });
});

test('the database holds no token or sign-in code, and the log no secret, address or position', async () => {
  const { boat, receiver, params, postFix } = await createWatch(server);
  const email = createEmailAddress();
  const code = await requestSignInCode(boat, email);
  await postFix(DRAGGING_FIX);
  await boat.sendRequest('getWeather', { query: { lat: DRAGGING_FIX.lat, lon: 7.3 } });
  await fetch(`${server.url}/unknown/${params.code}`);
  await fetch(`${server.url}/sessions/${params.code}%ff`);
  await readPushTypes(receiver);
  const err = await server.context.database.raw('SELECT CAST(? AS uuid)', [email]).catch((error) => error);
  server.context.logger.error({ err }, 'query failed');

  const { phones, sign_in_codes: signInCodes } = await readAllTables(server);
  for (const secret of [boat.token, code]) {
    const hex = Buffer.from(secret).toString('hex');
    expect([...phones, ...signInCodes].join()).not.toMatch(new RegExp(`\\b${secret}\\b|${hex}`));
  }
  const log = server.logLines.join();
  expect(log).toContain('"route":"/sessions/:code/fix"');
  expect(log).toContain('"code":"22P02"');
  for (const secret of [boat.token, receiver.deviceToken, params.code, `"${code}"`, '@example.org', '43.700']) {
    expect(log).not.toContain(secret);
  }
});

test('failed joins are limited per phone across two servers, and block neither the marina nor fixes', async () => {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  const { params } = await createWatch(server, []);
  const ipAddress = '192.0.2.1';
  const phone = await createPremiumPhone(server, { ipAddress });
  const ownParams = await phone.callApi('createSession');
  const request = { token: phone.token, ipAddress, params: { code: '000000' } };
  await callEndpoint(server, 'joinSession', request);
  const responses = await repeatCall(209, (index) =>
    callEndpoint(index % 2 ? server : secondServer, 'joinSession', request),
  );
  await secondServer.stopServer();
  expect(countErrors(responses, 'session_not_found')).toBe(9);
  const limitedResponse = await phone.sendRequest('joinSession', { params });
  expect(limitedResponse.status).toBe(429);
  expect(Number(limitedResponse.headers.get('retry-after'))).toBe(limitedResponse.body.retryAfterSeconds);

  await repeatCall(50, () => phone.callApi('postFix', { params: ownParams, body: HOLDING_FIX }));
  const neighbor = await createPhone(server, { ipAddress });
  for (let index = 0; index < 12; index++) await neighbor.callApi('joinSession', { params });
  await server.advanceTime(15 * MINUTE_MS);
  await phone.callApi('joinSession', { params });
});

test('one IPv6 network creates 600 accounts an hour', async () => {
  const createAccount = (ipAddress) => callEndpoint(server, 'createAnonymousAccount', { ipAddress });
  const responses = [];
  for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
    responses.push(...(await repeatCall(61, (index) => createAccount(`2001:db8:ffff:1::${index}`))));
  }
  expect(countErrors(responses, 'rate_limited')).toBe(10);
  expect((await createAccount('2001:db8:ffff:2::1')).status).toBe(200);
  await server.advanceTime(HOUR_MS);
  expect((await createAccount('2001:db8:ffff:1::1')).status).toBe(200);
});

test('mail is limited per phone and per recipient', async () => {
  const phones = await repeatCall(5, () => createPhone(server));
  const requestMail = (phone, email) => phone.sendRequest('requestSignInCode', { body: { email } });
  expect(countErrors(await repeatCall(6, () => requestMail(phones[4], createEmailAddress())), 'rate_limited')).toBe(1);
  const email = createEmailAddress();
  expect(countErrors(await repeatCall(16, (index) => requestMail(phones[index % 4], email)), 'rate_limited')).toBe(1);
});
