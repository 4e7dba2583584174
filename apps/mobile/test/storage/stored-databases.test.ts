import { readFileSync } from 'node:fs';
import { MINUTE_MS } from '@skipper/geo';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { describe, expect, test } from 'vitest';
import { acknowledgeAlarms, emitFixesAt, listRingingTitles } from '../../../../test-support/anchoring';
import { createWasmSqlDriver } from '../../dev/fakes/fake-sql-driver';
import migrations from '../../src/db/migrations.generated.json';
import { startTestPhone } from '../support/test-phone';
import { readStoredState } from './read-stored-state';

// generate-fixture.mts writes the fixture of each user_version. The database file is never edited.
describe.each(migrations.map((_, index) => index + 1))('a database of version %d', (version) => {
  const readFixture = (extension) =>
    readFileSync(new URL(`fixtures/database-${version}.${extension}`, import.meta.url));
  const { time, expected } = JSON.parse(readFixture('json'));

  async function startStoredPhone(host = {}) {
    const { capi, oo1 } = await initializeSqlite();
    // The file is in the memory of this WebAssembly instance.
    capi.sqlite3_js_posix_create_file('skipper.db', new Uint8Array(readFixture('sqlite')));
    const sqlDriver = createWasmSqlDriver(Promise.resolve(new oo1.DB('skipper.db')));
    const permissions = { location: true, backgroundLocation: true, notifications: true };
    const state = { scenario: null, isOnline: false, volume: 1, permissions, secrets: { 'session-token': 'token' } };
    return startTestPhone({ time, state, host: { sqlDriver, ...host } });
  }

  test('opens with every record and setting', async () => {
    const phone = await startStoredPhone();
    expect(await readStoredState(phone)).toMatchObject(expected);
    expect(await phone.simulator.executeSql('PRAGMA user_version')).toEqual([[migrations.length]]);
    expect(phone.loggedErrors).toEqual([]);
  });

  test('resumes its alarms and monitors', async () => {
    const postedAlarms = [];
    // Polls of the paired boat get no response, which the resumed receiver must report.
    async function recordPost(url, { body }) {
      if (!body || !url.includes(expected.sharedCode)) throw new Error(`no response for url=${url}`);
      postedAlarms.push(...JSON.parse(body).alarms);
      return { ok: true, status: 204 };
    }
    const phone = await startStoredPhone({ serverUrl: 'http://server.test', fetch: recordPost });
    const { simulator } = phone;
    expect(listRingingTitles(phone)).toEqual(['Anchor dragging', 'Anchor dragging']);
    expect(simulator.getAlarmOutput().isPlaying).toBe(true);
    await acknowledgeAlarms(phone);
    expect(phone.state.getState().volume).toBe(0.9);

    await simulator.setNetworkOnline(true);
    await emitFixesAt(phone, 10);
    await simulator.runScenario('sail-passage');
    await simulator.advanceTime(14.5 * MINUTE_MS);
    expect(listRingingTitles(phone)).toEqual(['Anchor dragging', 'This phone is offline', 'Watch alarm']);
    expect(readFixture('sqlite').includes(postedAlarms[0].alarmId), 'the unsent alarm keeps its id').toBe(true);
    await simulator.advanceTime(MINUTE_MS);
    const { voyages, pressureReadings } = await readStoredState(phone);
    expect(voyages.store.distanceNm).toBeGreaterThan(expected.voyages.store.distanceNm + 1);
    expect(pressureReadings.length).toBeGreaterThan(expected.pressureReadings.length);
  });
});
