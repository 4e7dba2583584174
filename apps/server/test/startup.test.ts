import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases';
import { DEVELOPMENT_RECEIPT } from '../dev/development-receipt';
import { parseServerConfig } from '../src/config';
import { createProviders } from '../src/providers';
import { createPhone } from './support/api-client';
import { createLoopbackCertificate } from './support/certificates';
import { spawnEntryPoint } from './support/child-process';
import { SERVICE_ACCOUNT } from './support/google-mock';
import { startHttpMock } from './support/loopback';

const DATABASE_URL = 'postgres://127.0.0.1/unused';
const readRootFile = (name) => readFileSync(path.resolve(import.meta.dirname, '../../..', name), 'utf8');

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL must be set'],
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must be a postgres:// URL'],
  [{ PORT: '80a' }, 'PORT must be an integer from 0 to 65535'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must be a comma-separated list'],
  [{ SMTP_HOST: '127.0.0.1' }, 'SMTP_FROM must be set'],
  [{ APNS_KEY_ID: 'KEY' }, 'APNS_KEY_FILE must be set; APNS_TEAM_ID must be set'],
  [{ FCM_SERVICE_ACCOUNT_FILE: 'missing.json' }, 'FCM_SERVICE_ACCOUNT_FILE must name a readable JSON file'],
  [{ APP_STORE_ENVIRONMENT: 'Xcode' }, 'APP_STORE_ENVIRONMENT must be one of production, sandbox'],
  [{ APP_STORE_ENVIRONMENT: 'LocalTesting' }, 'APP_STORE_ENVIRONMENT must be one of production, sandbox'],
  [{ FORECAST_WAVE_PATH: 'wave.grib2' }, 'FORECAST_WAVE_PATH must contain {date}, {hour} and {step}'],
])('%j is refused', (environment, expected) => {
  expect(() => parseServerConfig({ DATABASE_URL, ...environment })).toThrow(expected);
});

test('.env.example configures every provider, and it and the docs name every setting', async () => {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'skipper-config-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const environment = parseEnv(readRootFile('.env.example').replace(/^# (?=\w+=)/gm, ''));
  const { key, cert } = createLoopbackCertificate();
  const serviceAccount = JSON.stringify({
    project_id: 'a',
    client_email: 'b',
    private_key: SERVICE_ACCOUNT.privateKey,
  });
  for (const name of Object.keys(environment).filter((name) => name.includes('_FILE'))) {
    environment[name] = path.join(directory, name);
    writeFileSync(environment[name], name.includes('ACCOUNT') ? serviceAccount : name.includes('KEY') ? key : cert);
  }
  const serverConfig = parseServerConfig(environment);
  const settingNames = Object.entries(serverConfig).flatMap(([name, value]) =>
    /^[A-Z]/.test(name) ? name : Object.keys(value),
  );
  expect(Object.keys(environment)).toEqual(expect.arrayContaining(settingNames));
  for (const name of settingNames) expect(readRootFile('docs/server.md')).toContain(`\`${name}\``);
  // Construction opens no connection.
  const { pushSender } = createProviders(serverConfig);
  expect(['android', 'ios'].every(pushSender.supportsPlatform)).toBe(true);
  await pushSender.close();
});

test.concurrent('production reports missing providers, answers unavailable, and stops on SIGTERM', async (context) => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  context.onTestFinished(dropDatabase);
  const child = spawnEntryPoint('src/main.ts', { DATABASE_URL: databaseUrl, PORT: '0' }, context.onTestFinished);
  const server = { url: await child.waitForOutput(/http:[^"]+/) };
  const phone = await createPhone(server);
  for (const [name, body] of [
    ['activatePremium', { receipt: DEVELOPMENT_RECEIPT }],
    ['registerDevice', { deviceToken: 'a', platform: 'android' }],
    ['registerDevice', { deviceToken: 'a', platform: 'ios' }],
    ['requestSignInCode', { email: 'a@example.org' }],
  ]) {
    expect((await phone.sendRequest(name, { body })).errorCode, name).toBe('unavailable');
  }
  expect((await fetch(`${server.url}/dev/pushes?deviceToken=a`)).status).toBe(404);
  expect(await child.sendSignal('SIGTERM')).toBe(0);
  const logEntries = child
    .getOutput()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(logEntries.flatMap((entry) => entry.provider ?? []).join()).toBe(
    'FCM,APNS,SMTP,APP_STORE,GOOGLE_PLAY,FORECAST_SOURCE_URL',
  );
});

test.concurrent('the development server prints one line when PostgreSQL does not answer', async (context) => {
  const mock = await startHttpMock(() => {});
  context.onTestFinished(mock.stopMock);
  const environment = { DATABASE_URL: `${mock.url.replace('http://', 'postgres://user:secret@')}/skipper`, PORT: '0' };
  const child = spawnEntryPoint('dev/main.ts', environment, context.onTestFinished);
  expect(await child.exitCode).toBe(1);
  expect(child.getOutput()).toMatch(/^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ .* set DATABASE_URL\.\n$/);
});
