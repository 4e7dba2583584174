// Migrates the previous fixture, adds rows through the API, and writes fixtures/database-NNN.{sql,json}.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { padNumber } from '@skipper/geo';
import { createTemporaryDatabase, executeStatement } from '../../dev/databases';
import { startDevelopmentServer } from '../../dev/development-server';
import { migrationSource } from '../../migrations';
import { createWatch } from './api-client';

const getFixtureUrl = (version, extension) =>
  new URL(`../fixtures/database-${padNumber(version, 3)}.${extension}`, import.meta.url);

/** Writes the rows that the latest migration makes possible, and returns the requests that depend on them. */
async function addLatestRows(server) {
  const { boat, receiver, params } = await createWatch(server);
  const [{ id: receiverId }] = (await boat.callApi('getSession', { params })).receivers;
  await boat.callApi('removeReceiver', { params: { ...params, receiverId } });
  return [{ name: 'joinSession', request: { token: receiver.token, params }, expected: { code: 'receiver_removed' } }];
}

const version = (await migrationSource.getMigrations()).length;
const fixture = JSON.parse(readFileSync(getFixtureUrl(version - 1, 'json'), 'utf8'));
const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const setPushTime = (time) =>
  executeStatement(databaseUrl, `UPDATE pgboss.job SET start_after = '${time}' WHERE name LIKE 'push-%'`);
try {
  await executeStatement(databaseUrl, readFileSync(getFixtureUrl(version - 1, 'sql'), 'utf8'));
  // The pending pushes must still be pending in the new dump.
  await setPushTime('9999-01-01');
  const server = await startDevelopmentServer({ databaseUrl, startTimeMs: fixture.timeMs });
  fixture.requests.push(...(await addLatestRows(server).finally(server.stopServer)));
  await setPushTime('2020-01-01');
  const dump = execFileSync(
    'pg_dump',
    ['--inserts', '--no-owner', '--exclude-table-data=pgboss.instance', databaseUrl],
    { encoding: 'utf8' },
  );
  // Removes comments, empty lines and the meta-commands that only psql accepts.
  writeFileSync(getFixtureUrl(version, 'sql'), dump.replace(/^(--.*|\\.*)?\n/gm, ''), { flag: 'wx' });
  writeFileSync(getFixtureUrl(version, 'json'), JSON.stringify(fixture), { flag: 'wx' });
} finally {
  await dropDatabase();
}
