import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { startDevelopmentServer } from '../../dev/development-server';
import { createLogger } from '../../src/logger';

export const POLL_OPTIONS = { timeout: 45_000, interval: 20 };

async function startRecordingServer(options = {}) {
  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  return { ...(await startDevelopmentServer({ ...options, overrides: { logger, ...options.overrides } })), logLines };
}

/** Starts one server for a test file. The returned object is populated before the first test. */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startRecordingServer(options)));
  afterAll(() => server.stopServer?.());
  return server;
}

/** Starts a server for one test. A concurrent test passes its own onTestFinished. */
export async function startTestServer(options, registerCleanup = onTestFinished) {
  const server = await startRecordingServer(options);
  registerCleanup(server.stopServer);
  return server;
}

export async function waitForEmptyPushQueues(server) {
  const listJobs = () => server.context.database('pgboss.job').whereLike('name', 'push-%').select('state');
  await vi.waitFor(async () => expect(await listJobs()).toEqual([]), POLL_OPTIONS);
}

/** Returns phone's pushes once every enqueued push has been handled, so an absent push is conclusive. */
export async function readPushes(phone) {
  await waitForEmptyPushQueues(phone.server);
  return phone.server.pushSender.getPushes(phone.deviceToken);
}

export async function readPushTypes(phone) {
  return (await readPushes(phone)).map((push) => push.data.type);
}

/** Returns the rows, as text, of every table in the given schemas. */
export async function readAllTables(server, schemas = ['public', 'pgboss']) {
  const { database } = server.context;
  const tables = await database('pg_tables').whereIn('schemaname', schemas).select('schemaname', 'tablename');
  const rowsByTable = {};
  for (const { schemaname, tablename } of tables) {
    const { rows } = await database.raw('SELECT CAST(item AS text) AS text FROM ??.?? AS item', [
      schemaname,
      tablename,
    ]);
    rowsByTable[tablename] = rows.map((row) => row.text);
  }
  return rowsByTable;
}
