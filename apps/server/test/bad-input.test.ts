import { randomUUID } from 'node:crypto';
import { ENDPOINTS } from '@skipper/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ANCHOR, createWatch, DRAGGING_FIX, HOLDING_FIX } from './support/api-client';
import { useTestServer, waitForEmptyPushQueues } from './support/test-server';

const server = useTestServer();

const ALARM = { alarmId: 'a', cause: 'high_wind', isActive: true, isAcknowledged: false, ageMs: 1, distanceM: 1 };
const READINGS = { anchor: ANCHOR, radiusM: 40, batteryLevel: 1, isCharging: true, depthM: 3, windSpeedKn: 9 };
const VALID_BODIES = {
  requestSignInCode: { email: 'a@example.org' },
  verifySignInCode: { email: 'a@example.org', code: '123456' },
  registerDevice: { deviceToken: 'token', platform: 'ios', lengthUnit: 'ft', allowsCriticalAlerts: true },
  activatePremium: { receipt: 'receipt' },
  createSession: { watchId: 'a', vesselName: 'Tern', anchor: ANCHOR, radiusM: 40, rememberReceivers: true },
  updateSession: { rememberReceivers: true },
  postFix: { ...DRAGGING_FIX, ...READINGS, fixAgeMs: 1, alarms: [ALARM, ALARM] },
  postStatus: { state: 'alarming', ...READINGS, alarmId: 'a', alarmCause: 'gps_lost' },
  joinSession: { name: 'Anna' },
};
const EDGE_VALUES = [
  ...[undefined, null, true, [], {}, -1, 0.5, 5e-324, 1e13, 1e308],
  ...['', 'a\0b', '\ud800', '\\u0000', `'"\\?:a$1{,}`, 'x'.repeat(3000)],
];

function listPaths(value) {
  if (typeof value !== 'object') return [];
  return Object.keys(value).flatMap((key) => [[key], ...listPaths(value[key]).map((path) => [key, ...path])]);
}

function replaceValue(request, path, value) {
  const copy = JSON.parse(JSON.stringify(request));
  const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[path.at(-1)] =
    path[0] === 'body' ? value : `${typeof value === 'string' ? value : JSON.stringify(value)}`.toWellFormed();
  return copy;
}

const endpointsWithInput = Object.keys(ENDPOINTS).filter((name) => {
  const { params, query, body } = ENDPOINTS[name];
  return params || query || body;
});

test.each(endpointsWithInput)('%s never answers 500, whatever one field holds', async (name) => {
  const { boat, receiver, params } = await createWatch(server);
  const endpoint = ENDPOINTS[name];
  expect(name in VALID_BODIES).toBe('body' in endpoint);
  const paramNames = Object.keys(endpoint.params?.entries ?? {});
  const validRequest = {
    params: Object.fromEntries(paramNames.map((key) => [key, params[key] ?? randomUUID()])),
    ...(endpoint.query && { query: { lat: '1', lon: '1', days: '1' } }),
    ...(endpoint.body && { body: VALID_BODIES[name] }),
  };
  const paths = listPaths(validRequest).filter((path) => (path.length > 1 || path[0] === 'body') && path[2] !== '1');

  async function checkRequest(path, value) {
    const phone = name === 'joinSession' || name === 'acknowledgeAlert' ? receiver : boat;
    const { status, errorCode, body } = await phone.sendRequest(name, replaceValue(validRequest, path, value));
    if (body.message !== 'no forecast run is current') expect(status, `${path}`).toBeLessThan(500);
    if (errorCode === 'invalid_request') expect(body.field).toBeTruthy();
  }

  for (const path of paths) await Promise.all(EDGE_VALUES.map((value) => checkRequest(path, value)));
  const valueArbitrary = fc.oneof(fc.jsonValue(), fc.double(), fc.string({ unit: 'binary' }), fc.string());
  await fc.assert(fc.asyncProperty(fc.constantFrom(...paths), valueArbitrary, checkRequest), { numRuns: 30 });
  await waitForEmptyPushQueues(server);
  await boat.callApi('getSession', { params });
});

test.each([
  { change: { lat: 91 }, message: 'lat must be a number from -90 to 90' },
  { change: { lon: '7.3' }, message: 'lon must be a number from -180 to 180' },
  { change: { accuracyM: undefined }, message: 'accuracyM is required' },
  { change: { state: 'asleep' }, message: 'state must be ("idle" | "armed" | "alarming" | "ended")' },
  { change: { alarms: [{ cause: 'gps_lost' }] }, message: 'alarms.0.alarmId is required' },
])('a fix is refused with "$message"', async ({ change, message }) => {
  const { boat, params } = await createWatch(server, []);
  const response = await boat.sendRequest('postFix', { params, body: { ...HOLDING_FIX, ...change } });
  expect(response).toMatchObject({ status: 400, body: { message, field: message.split(' ')[0] } });
});

test.each([
  { name: 'truncated JSON', body: '{"radiusM":', expected: 400 },
  { name: 'an overflowing number', body: '{"radiusM":1e999}', expected: 400 },
  { name: 'a __proto__ key', body: '{"__proto__":{"a":1}}', expected: 400 },
  { name: 'deep nesting', body: `{"anchor":${'['.repeat(15_000)}${']'.repeat(15_000)}}`, expected: 400 },
  { name: 'invalid UTF-8', body: new Uint8Array([0xff, 0xfe, 0]), expected: 400 },
  { name: 'a 40 kB body', body: JSON.stringify({ vesselName: 'x'.repeat(40_000) }), expected: 413 },
  { name: 'a text body', body: 'a', contentType: 'text/plain', expected: 415 },
  { name: 'a malformed URL', path: '/sessions/%ff/join', expected: 400 },
  { name: 'an unknown path', path: '/unknown', expected: 404 },
])('$name gets status $expected with an error code', async ({ path = '/sessions', body, contentType, expected }) => {
  const { boat } = await createWatch(server, []);
  const headers = { authorization: `Bearer ${boat.token}`, 'content-type': contentType ?? 'application/json' };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  expect(response.status).toBe(expected);
  expect((await response.json()).code).toMatch(/^[a-z_]+$/);
});

test('the OpenAPI document describes every endpoint from its schemas', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const operationIds = Object.values(paths).flatMap((item) =>
    Object.values(item).map(({ operationId }) => operationId),
  );
  expect(operationIds.sort()).toEqual(Object.keys(ENDPOINTS).sort());
  const { parameters, requestBody } = paths['/sessions/{code}/fix'].post;
  expect(parameters).toMatchObject([{ name: 'code', in: 'path', required: true }]);
  expect(requestBody.content['application/json'].schema).toMatchObject({
    required: ['lat', 'lon', 'accuracyM', 'state'],
    properties: { lat: { type: 'number', minimum: -90, maximum: 90 } },
  });
});
