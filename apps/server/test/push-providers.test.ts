import { once } from 'node:events';
import http2 from 'node:http2';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ProviderError } from '../src/errors';
import { createApnsProvider } from '../src/push/apns';
import { createFcmProvider } from '../src/push/fcm';
import { createLoopbackCertificate, generateEcKeys } from './support/certificates';
import { startGoogleMock } from './support/google-mock';
import { writeReply } from './support/loopback';

const DATA = { id: 'alert-1', type: 'anchor_drag', code: 'ABC234', lat: 43.7, lon: 7.3, distanceM: 62 };
const MESSAGE = { deviceToken: 'a1b2c3', allowsCriticalAlerts: false, title: 'Title', body: 'Ærø', data: DATA };

describe('FCM', () => {
  const createErrorReply = (status, errorCode, headers) => ({
    status,
    headers,
    body: { error: { details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }] } },
  });

  test('sends a high-priority data message, and reuses its access token', async () => {
    const { requests, options } = await startGoogleMock({});
    const provider = createFcmProvider(options);
    expect(await provider.sendPush(MESSAGE)).toEqual({ outcome: 'sent' });
    await provider.sendPush({ ...MESSAGE, data: { ...DATA, type: 'watch_ended' } });
    const path = '/v1/projects/skipper-test/messages:send';
    expect(requests.map((request) => request.url)).toEqual(['/token', path, path]);
    expect(requests[1].headers.authorization).toBe('Bearer access-1');
    expect(JSON.parse(requests[1].body).message).toEqual({
      token: 'a1b2c3',
      android: { priority: 'HIGH', ttl: '300s' },
      data: {
        title: 'Title',
        message: 'Ærø',
        channelId: 'alarm',
        tag: 'remote-ABC234-anchor_drag',
        body: JSON.stringify(DATA),
      },
    });
    expect(JSON.parse(requests[2].body).message.data.channelId).toBe('default');
  });

  test.each([
    [createErrorReply(404, 'UNREGISTERED'), { outcome: 'unregistered' }],
    [{ status: 404 }, { outcome: 'rejected' }],
    [createErrorReply(400, 'INVALID_ARGUMENT'), { outcome: 'rejected' }],
    [{ status: 401 }, { outcome: 'rejected', reason: expect.stringContaining('configuration') }],
    [
      createErrorReply(403, 'SENDER_ID_MISMATCH'),
      { outcome: 'rejected', reason: expect.stringContaining('configuration') },
    ],
    [createErrorReply(429, 'QUOTA_EXCEEDED'), { outcome: 'retry', retryAfterMs: 60_000 }],
    [createErrorReply(429, 'QUOTA_EXCEEDED', { 'retry-after': '7' }), { outcome: 'retry', retryAfterMs: 7000 }],
    [createErrorReply(500, 'INTERNAL', { 'retry-after': 'soon' }), { outcome: 'retry', retryAfterMs: undefined }],
    [{ status: 502, body: '<html>Bad Gateway</html>' }, { outcome: 'retry' }],
    [
      createErrorReply(503, 'UNAVAILABLE', { 'retry-after': new Date(Date.now() + 36e6).toUTCString() }),
      { outcome: 'retry', retryAfterMs: expect.closeTo(36e6, -6) },
    ],
  ])('classifies %j', async (reply, expected) => {
    const { options } = await startGoogleMock(reply);
    expect(await createFcmProvider(options).sendPush(MESSAGE)).toMatchObject(expected);
  });

  test.each([['hang'], ['reset'], [{}, { status: 400, body: { error: 'invalid_grant' } }]])(
    'throws a ProviderError, which is retried, on %j %j',
    async (reply, tokenReply) => {
      const { options } = await startGoogleMock(reply, tokenReply);
      await expect(createFcmProvider(options).sendPush(MESSAGE)).rejects.toThrow(ProviderError);
    },
  );
});

describe('APNs', () => {
  const { key, cert } = createLoopbackCertificate();

  async function startApnsMock(reply, replyAfterReconnection = reply) {
    const requests = [];
    const sessions = [];
    const server = http2.createSecureServer({ key, cert }, async (request, response) => {
      requests.push({ headers: request.headers, body: await json(request) });
      writeReply(response, request.stream.session === sessions[0] ? reply : replyAfterReconnection);
    });
    server.on('session', (session) => sessions.push(session));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const provider = createApnsProvider({
      baseUrl: `https://127.0.0.1:${server.address().port}`,
      token: { key: generateEcKeys().privateKey, keyId: 'KEY', teamId: 'TEAM' },
      bundleId: 'org.example.skipper',
      timeoutMs: reply === 'hang' ? 2000 : 10_000,
      ca: cert,
    });
    onTestFinished(async () => {
      await provider.close();
      server.close();
      sessions.forEach((session) => session.destroy());
    });
    return { requests, provider };
  }

  test('sends a time-sensitive alert, a critical one where granted, and a plain notice', async () => {
    const { requests, provider } = await startApnsMock({ body: '' });
    expect(await provider.sendPush(MESSAGE)).toEqual({ outcome: 'sent' });
    await provider.sendPush({ ...MESSAGE, allowsCriticalAlerts: true });
    await provider.sendPush({ ...MESSAGE, allowsCriticalAlerts: true, data: { ...DATA, type: 'watch_ended' } });
    expect(requests[0].headers).toMatchObject({
      ':path': '/3/device/a1b2c3',
      'apns-topic': 'org.example.skipper',
      'apns-push-type': 'alert',
      'apns-collapse-id': 'remote-ABC234-anchor_drag',
      authorization: expect.stringMatching(/^bearer eyJ/),
    });
    expect(requests[0].body).toEqual({
      aps: { alert: { title: 'Title', body: 'Ærø' }, sound: 'alarm.wav', 'interruption-level': 'time-sensitive' },
      body: DATA,
    });
    expect(requests[1].body.aps).toMatchObject({ sound: { critical: 1, volume: 1 }, 'interruption-level': 'critical' });
    expect(requests[2].body.aps.sound).toBe('default');
  });

  test.each([
    [410, 'Unregistered', 'unregistered'],
    [410, 'ExpiredToken', 'unregistered'],
    [400, 'BadDeviceToken', 'rejected'],
    [400, 'DeviceTokenNotForTopic', 'rejected'],
    [403, 'ExpiredProviderToken', 'retry'],
    [403, 'InvalidProviderToken', 'rejected'],
    [413, 'PayloadTooLarge', 'rejected'],
    [429, 'TooManyRequests', 'retry'],
    [500, 'InternalServerError', 'retry'],
    [503, 'ServiceUnavailable', 'retry'],
  ])('%i %s is %s, after one request', async (status, reason, expected) => {
    const { requests, provider } = await startApnsMock({ status, body: { reason } });
    expect((await provider.sendPush(MESSAGE)).outcome).toBe(expected);
    expect(requests).toHaveLength(1);
  });

  test.each(['hang', 'reset'])('%s is retried on a new connection', async (reply) => {
    const { provider } = await startApnsMock(reply, { body: '' });
    expect((await provider.sendPush(MESSAGE)).outcome).toBe('retry');
    expect((await provider.sendPush(MESSAGE)).outcome).toBe('sent');
  });

  test('a device token stays one path segment', async () => {
    const { requests, provider } = await startApnsMock({ body: '' });
    await provider.sendPush({ ...MESSAGE, deviceToken: '../a?b' });
    expect(requests[0].headers[':path']).toBe('/3/device/..%2Fa%3Fb');
  });
});
