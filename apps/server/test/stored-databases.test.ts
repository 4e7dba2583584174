import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { padNumber } from '@skipper/geo';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, executeStatement } from '../dev/databases';
import { migrationSource } from '../migrations';
import { callEndpoint } from './support/api-client';
import { readPushes, startTestServer } from './support/test-server';

// database-NNN.sql is the output of pg_dump --inserts after migration NNN, and is never edited.
// database-NNN.json holds the clock's time, and the responses of the server that wrote the database.
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');
const dumpNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.sql'));
const readFixture = (name) => readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8');

test('the latest migration has a dump', async () => {
  expect(dumpNames).toContain(`database-${padNumber((await migrationSource.getMigrations()).length, 3)}.sql`);
});

test.each(dumpNames)('%s is migrated, answers as it did, and delivers its pending push', async (dumpName) => {
  const { timeMs, requests, pendingPush } = JSON.parse(readFixture(dumpName.replace('.sql', '.json')));
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  await executeStatement(databaseUrl, readFixture(dumpName));
  const server = await startTestServer({ databaseUrl, startTimeMs: timeMs });

  expect(await server.context.database('knex_migrations')).toHaveLength((await migrationSource.getMigrations()).length);
  for (const { name, request, expected } of requests) {
    expect((await callEndpoint(server, name, request)).body, name).toMatchObject(expected);
  }
  expect(await readPushes({ server, deviceToken: pendingPush.deviceToken })).toMatchObject([pendingPush]);
});
