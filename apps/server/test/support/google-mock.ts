import { generateKeyPairSync } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { startHttpMock, writeReply } from './loopback';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const SERVICE_ACCOUNT = {
  projectId: 'skipper-test',
  email: 'server@example.org',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

/** Starts a mock of Google's token endpoint and of one API, and returns the options that address it. */
export async function startGoogleMock(reply, tokenReply = { body: { access_token: 'access-1', expires_in: 3600 } }) {
  const mock = await startHttpMock(({ url }, response) => writeReply(response, url === '/token' ? tokenReply : reply));
  onTestFinished(mock.stopMock);
  const options = {
    baseUrl: mock.url,
    serviceAccount: SERVICE_ACCOUNT,
    fetchToken: (_url, { method, headers, body, signal }) =>
      fetch(`${mock.url}/token`, { method, headers, body, signal }),
    timeoutMs: reply === 'hang' ? 500 : 10_000,
  };
  return { requests: mock.requests, options };
}
