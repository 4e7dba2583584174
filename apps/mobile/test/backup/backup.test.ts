import { readFileSync } from 'node:fs';
import { getTableName } from 'drizzle-orm';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { armWatch, emitFixesAt } from '../../../../test-support/anchoring';
import { BACKUP_TABLES, EXCLUDED_TABLES } from '../../src/services/backup/backup-tables';
import { createColumnSchemas, getPrimaryKeyColumns } from '../../src/services/backup/table-metadata';
import {
  addNote,
  addPhoto,
  expectMediaConsistency,
  listEntries,
  runWithFault,
  startLogbookPhone,
} from '../logbook/support/logbook-phone';
import { insertRows, simulateLegs, storeEntitlement } from '../logbook/support/sample-logbook.mts';
import { createBackup, readTables, restoreBackup, TABLE_NAMES } from './backup-phone';

/** Holds the signatures of zip records, at which a reader that searches for them would end the file. */
const PHOTO_CONTENT = 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06';

function editArchive(bytes, editFiles) {
  const files = Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, content]) => [
      path,
      path.endsWith('.json') ? JSON.parse(strFromU8(content)) : content,
    ]),
  );
  editFiles(files);
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, content]) => [
        path,
        content instanceof Uint8Array ? content : strToU8(JSON.stringify(content)),
      ]),
    ),
  );
}

const addVessel = ({ services }, name) => services.vessels.saveVessel({ name, rodeType: 'chain', draftM: 1.9812 });

/** A Premium phone with an open voyage, an armed watch and an open MOB event. */
async function startUsedPhone() {
  const phone = await startLogbookPhone();
  await storeEntitlement(phone, true);
  await phone.restartApp();
  const { mob, preferences, voiceRecorder, voyages } = phone.services;
  preferences.units.setValue({ ...preferences.units.getState(), length: 'ft' });
  await addVessel(phone, 'Halcyon');
  const waypoints = JSON.stringify([{ id: 'race', name: 'Alderney Race', lat: 49.7, lon: -2.1 }]);
  await insertRows(phone, 'passages', [
    { id: 'passage', updated_at_ms: 0, name: 'Channel', planned_speed_kn: 5.5, waypoints },
  ]);
  await insertRows(phone, 'tide_almanacs', [
    {
      id: 'almanac',
      updated_at_ms: 0,
      name: 'Dover',
      time_zone: 'UTC',
      table_time_zone: 'UTC',
      extremes: [{ timestampMs: 0, heightM: 6.5, type: 'high' }],
    },
  ]);
  const condition = { kind: 'depth', chartedDepthM: -4.2, draftM: 1.8, marginM: 0.5 };
  await insertRows(phone, 'tide_gates', [
    {
      id: 'gate',
      updated_at_ms: 0,
      name: 'Sill',
      source_reference: { kind: 'almanac', id: 'almanac' },
      condition,
      follows_vessel: 1,
    },
  ]);
  await voyages.startVoyage('Fowey to St Mawes');
  await simulateLegs(phone, [[0.5, 5, 200]]);
  await addPhoto(phone, 'Ærø ⛵', PHOTO_CONTENT);
  await voiceRecorder.startRecording();
  await phone.simulator.advanceTime(100);
  await voiceRecorder.stopRecording();
  await armWatch(phone);
  await emitFixesAt(phone, 80);
  mob.markPosition();
  await phone.simulator.advanceTime(61_000);
  return phone;
}

let backupBytes;
beforeAll(async () => {
  backupBytes = await createBackup(await startUsedPhone());
});

test('every table is either backed up or listed as excluded', async () => {
  const { simulator } = await startLogbookPhone();
  const rows = await simulator.executeSql(
    "select name from pragma_table_list where type = 'table' and name not like 'sqlite_%'",
  );
  expect([...TABLE_NAMES, ...EXCLUDED_TABLES.map(getTableName)].sort()).toEqual(rows.flat().sort());
  for (const { table } of BACKUP_TABLES) {
    expect(getPrimaryKeyColumns(table)).not.toEqual([]);
    expect(() => createColumnSchemas(table)).not.toThrow();
  }
});

test('a backup holds no device state', () => {
  expect(strFromU8(backupBytes, true)).not.toMatch(/entitlement|token|device_settings/i);
});

// The fixture is never regenerated: it fails when a schema change would lock users out of their old backups.
test('a backup of format version 1 is restored', async () => {
  const phone = await startLogbookPhone();
  const result = await restoreBackup(phone, readFileSync(new URL('fixtures/format-version-1.zip', import.meta.url)));
  expect(result).toEqual({ type: 'restored', voyageCount: 1, entryCount: 5, hasChanges: true });
  expect(await expectMediaConsistency(phone)).toBe(3);
});

describe('a restore', () => {
  test('brings everything closed, and keeps the entries and the active vessel of the phone', async () => {
    const phone = await startLogbookPhone({ os: 'ios' });
    await addVessel(phone, 'Tern');
    await addNote(phone, 'Written on the new phone');
    expect(await restoreBackup(phone, backupBytes)).toMatchObject({ type: 'restored', voyageCount: 1, entryCount: 5 });
    expect(phone.services.preferences.units.getState().length).toBe('ft');
    await phone.restartApp();

    const { account, anchor, anchorages, mob, vessels, voyages } = phone.services;
    expect([anchor.store.getState().watch, mob.store.getState(), voyages.store.getState()]).toEqual([null, null, null]);
    expect(account.store.getState().isPremium).toBe(false);
    expect(vessels.store.getState().vessels).toMatchObject([
      { name: 'Halcyon', isActive: false, draftM: 1.9812 },
      { name: 'Tern', isActive: true },
    ]);
    expect(await anchorages.queryAnchorages().loadResult()).toMatchObject([{ alarmCount: 1 }]);
    expect(await voyages.queryVoyages().loadResult()).toMatchObject([{ distanceNm: expect.closeTo(2.5, 2) }]);
    expect(await listEntries(phone)).toHaveLength(6);
    const [photo] = await listEntries(phone, { searchText: 'aero ⛵' });
    expect(await (await phone.host.blobStorage.getBlob(`documents/media/${photo.mediaName}`)).text()).toBe(
      PHOTO_CONTENT,
    );

    const tables = await readTables(phone);
    expect(String(tables.passages)).toContain('Alderney Race');
    expect(await restoreBackup(phone, backupBytes)).toMatchObject({ type: 'restored', hasChanges: false });
    expect(await readTables(phone)).toEqual(tables);
    expect(await expectMediaConsistency(phone)).toBe(3);

    const thirdPhone = await startLogbookPhone();
    await restoreBackup(thirdPhone, await createBackup(phone));
    expect(await readTables(thirdPhone)).toEqual(tables);
  });

  test.each([
    { offsetMs: 1, expectedText: 'edited', expectedMarkCount: 2 },
    { offsetMs: -1, expectedText: 'Ærø ⛵', expectedMarkCount: 1 },
  ])(
    'keeps the later row with its child list when the phone is $offsetMs ms ahead',
    async ({ offsetMs, expectedText, expectedMarkCount }) => {
      const phone = await startLogbookPhone();
      await restoreBackup(phone, backupBytes);
      await phone.simulator.executeSql(`
      update log_entries set text = 'edited', updated_at_ms = updated_at_ms + ${offsetMs};
      update mob_events set updated_at_ms = updated_at_ms + ${offsetMs};
      insert into mob_marks (id, updated_at_ms, event_id, mark_index, marked_at_ms, is_awaiting_fix)
        select 'second', 0, id, 1, 0, 0 from mob_events`);
      await restoreBackup(phone, backupBytes);
      expect((await listEntries(phone)).find(({ type }) => type === 'photo').text).toBe(expectedText);
      expect((await readTables(phone)).mob_marks).toHaveLength(expectedMarkCount);
    },
  );

  test('leaves the open voyage of the same phone running, and a file that two rows share', async () => {
    const phone = await startUsedPhone();
    const bytes = await createBackup(phone);
    const { anchor, mob, recordings, voyages } = phone.services;
    expect((await restoreBackup(phone, bytes)).message).toContain('man-overboard');
    mob.closeEvent();
    expect((await restoreBackup(phone, bytes)).message).toContain('anchor watch');
    anchor.endWatch();
    const [recording] = await recordings.queryRecordings().loadResult();
    await recordings.saveToLogbook(recording);
    expect((await restoreBackup(phone, bytes)).type).toBe('restored');
    expect(voyages.store.getState()).toMatchObject({ endedAtMs: null });
    await recordings.deleteRecording(recording);
    expect(await expectMediaConsistency(phone)).toBe(3);
  });

  test('gives a column that the backup lacks its default', async () => {
    const phone = await startLogbookPhone();
    const bytes = editArchive(backupBytes, ({ 'tables/log_entries/0.json': { columns, rows } }) => {
      for (const key of ['title', 'lat']) {
        const index = columns.indexOf(key);
        for (const values of [columns, ...rows]) values.splice(index, 1);
      }
    });
    await restoreBackup(phone, bytes);
    expect(await listEntries(phone)).toMatchObject(Array(5).fill({ title: '', lat: null }));
  });
});

describe('changes nothing', () => {
  async function expectNoChange(task) {
    const phone = await startLogbookPhone();
    await addPhoto(phone, 'mine');
    const tables = await readTables(phone);
    const result = await task(phone);
    expect(await readTables(phone)).toEqual(tables);
    expect(await expectMediaConsistency(phone)).toBe(2);
    return result;
  }

  const setValue = (tableName, key, value) => (files) => {
    const { columns, rows } = files[`tables/${tableName}/0.json`];
    rows[0][columns.indexOf(key)] = value;
  };

  test.each([
    ['a newer version', (files) => files['manifest.json'].formatVersion++, 'newer version'],
    ['an unknown table', (files) => (files['tables/crew/0.json'] = {}), 'newer version'],
    ['an unknown column', (files) => files['tables/vessels/0.json'].columns.push('__proto__'), 'newer version'],
    [
      'an excluded table',
      (files) => (files['tables/device_settings/0.json'] = files['tables/user_settings/0.json']),
      'newer version',
    ],
    ['a path outside its directory', (files) => (files['media/../../skipper.jpg'] = new Uint8Array(1)), 'not safe'],
    ['an absolute path', (files) => (files['/photo.jpg'] = new Uint8Array(1)), 'not safe'],
    ['a row with a path', setValue('log_entries', 'mediaName', '../other.jpg'), 'damaged'],
    ['a value of the wrong type', setValue('log_entries', 'occurredAtMs', 'noon'), 'damaged'],
    ['a time out of range', setValue('log_entries', 'occurredAtMs', 1e300), 'damaged'],
    ['an invalid track', setValue('voyage_track_chunks', 'outline', '[1,"x"'), 'damaged'],
    ['an invalid route', setValue('passages', 'waypoints', [{ lat: 'north' }]), 'damaged'],
    ['a row with no parent', setValue('log_entries', 'voyageId', 'absent'), 'damaged'],
    ['a missing file', (files) => delete files['tables/vessels/0.json'], 'damaged'],
    ['no manifest', (files) => delete files['manifest.json'], 'not a Boat Skipper Toolbox backup'],
  ])('for a file with %s', async (_, editFiles, expected) => {
    const result = await expectNoChange((phone) => restoreBackup(phone, editArchive(backupBytes, editFiles)));
    expect(result.message).toContain(expected);
  });

  test('with too little space', async () => {
    const result = await expectNoChange((phone) =>
      phone.simulator.setFreeDiskSpace(20e6).then(() => restoreBackup(phone, backupBytes)),
    );
    expect(result.message).toContain('Not enough storage');
  });

  test('when a restore or a backup is cancelled', () =>
    expectNoChange(async (phone) => {
      const { backup } = phone.services;
      backup.store.subscribe(({ job }) => job?.fraction > 0.7 && backup.cancelJob());
      expect(await restoreBackup(phone, backupBytes)).toEqual({ type: 'cancelled' });
      await backup.createBackup();
      expect(backup.store.getState().result).toEqual({ type: 'cancelled' });
      expect(await phone.services.platform.fileStore.listFiles('cache/')).toEqual([]);
    }));

  test('for any truncation', () =>
    expectNoChange((phone) =>
      fc.assert(
        fc.asyncProperty(fc.integer({ min: 2, max: backupBytes.length - 1 }), async (byteCount) => {
          expect((await restoreBackup(phone, backupBytes.slice(0, byteCount))).message).toContain('incomplete');
        }),
      ),
    ));
});

describe('restores all or nothing', () => {
  async function loadOutcomes() {
    const phone = await startLogbookPhone();
    const emptyTables = await readTables(phone);
    await restoreBackup(phone, backupBytes);
    return [emptyTables, await readTables(phone)];
  }

  test('with any one bit flipped', async () => {
    const [emptyTables, restoredTables] = await loadOutcomes();
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(backupBytes.length * 8 - 1)), async (bitIndex) => {
        const phone = await startLogbookPhone();
        const bytes = backupBytes.slice();
        bytes[bitIndex >> 3] ^= 1 << (bitIndex & 7);
        const { type } = await restoreBackup(phone, bytes);
        expect(await readTables(phone)).toEqual(type === 'restored' ? restoredTables : emptyTables);
        await expectMediaConsistency(phone);
        expect(phone.loggedErrors).toEqual([]);
      }),
      { numRuns: 40 },
    );
  }, 60_000);

  test('when the process ends at any platform call', async () => {
    const phone = await startLogbookPhone();
    await addPhoto(phone, 'mine');
    const initialTables = await readTables(phone);
    const observedTables = [];
    for (let [callIndex, isDone] = [0, false]; !isDone; callIndex++) {
      isDone = !(await runWithFault(phone, 'termination', callIndex, () => restoreBackup(phone, backupBytes)))
        .hasFaultOccurred;
      observedTables.push(await readTables(phone));
      expect(await listEntries(phone, { searchText: 'mine' })).toHaveLength(1);
      if ((await expectMediaConsistency(phone)) === 2) continue;
      // The restore is reverted, so that the next attempt makes the same calls.
      await phone.simulator.executeSql(`
        insert into pending_media select media_name from log_entries where media_name not null union select media_name from voice_recordings;
        ${TABLE_NAMES.map((name) => `delete from ${name} ${name === 'log_entries' ? "where text != 'mine'" : ''}`).join(';')}`);
      await phone.restartApp();
    }
    expect(observedTables.length).toBeGreaterThan(30);
    expect(observedTables.at(-1).log_entries).toHaveLength(6);
    for (const tables of observedTables) expect([initialTables, observedTables.at(-1)]).toContainEqual(tables);
  }, 60_000);
});
