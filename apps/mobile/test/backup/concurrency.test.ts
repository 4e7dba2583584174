import { expect, test, vi } from 'vitest';
import { createBackupService } from '../../src/services/backup/backup-service';
import { addPhoto, expectMediaConsistency, listEntries, startLogbookPhone } from '../logbook/support/logbook-phone';
import { insertSeason } from '../logbook/support/sample-logbook.mts';
import { createBackup, readTables, restoreBackup } from './backup-phone';

/** Runs task at the first SQL statement that matches pattern, and returns the statements from then on. */
function runAtStatement(phone, pattern: RegExp, task: () => unknown) {
  const statements = [];
  phone.subscribeToPlatformCalls((callName, [sql]) => {
    if (callName !== 'sqlDriver.executeStatement' || (statements.length === 0 && !pattern.test(sql))) return;
    if (statements.push(sql) === 1) task();
  });
  return statements;
}

const findMarkIndex = (statements) => statements.findIndex((sql) => sql.startsWith('insert into "mob_marks"'));

async function startSeasonPhone(entryCount = 1500) {
  const phone = await startLogbookPhone();
  await insertSeason(phone, 2, entryCount);
  return phone;
}

test('a MOB mark is saved within a few statements during a backup, which stays restorable', async () => {
  const phone = await startSeasonPhone();
  const { mob, voyages } = phone.services;
  const statements = runAtStatement(phone, /from "log_entries" where rowid/, () => {
    mob.markPosition();
    voyages.startVoyage('Started during the backup');
  });
  const bytes = await createBackup(phone);
  expect(findMarkIndex(statements)).toSatisfy((index) => index > 0 && index < 12);

  const newPhone = await startLogbookPhone();
  expect(await restoreBackup(newPhone, bytes)).toMatchObject({ type: 'restored', voyageCount: 2, entryCount: 1502 });
});

test('a backup leaves out the marks of a MOB event that it does not hold', async () => {
  const phone = await startSeasonPhone(2);
  runAtStatement(phone, /from "voyages" where rowid/, phone.services.mob.markPosition);
  const newPhone = await startLogbookPhone();
  expect((await restoreBackup(newPhone, await createBackup(phone))).type).toBe('restored');
  expect(await readTables(newPhone)).toMatchObject({ mob_events: [], mob_marks: [] });
});

test('a photo that is deleted after its row was read is complete in the backup', async () => {
  const phone = await startLogbookPhone();
  await addPhoto(phone, 'Dawn');
  const [entry] = await listEntries(phone);
  runAtStatement(phone, /from "log_entries" where rowid/, () => phone.services.logbook.deleteEntry(entry));
  const newPhone = await startLogbookPhone();
  await restoreBackup(newPhone, await createBackup(phone));
  expect([await expectMediaConsistency(phone), await expectMediaConsistency(newPhone)]).toEqual([0, 2]);
});

test('a MOB mark rolls a restore back, and is saved within a few statements', async () => {
  const bytes = await createBackup(await startSeasonPhone());
  const phone = await startLogbookPhone();
  const statements = runAtStatement(phone, /^insert into "log_entries"/, phone.services.mob.markPosition);
  expect((await restoreBackup(phone, bytes)).message).toContain('man-overboard');
  expect(await listEntries(phone)).toMatchObject([{ title: 'Man overboard' }]);
  expect(findMarkIndex(statements)).toSatisfy((index) => index > 0 && index < 12);
});

test('a slow copy of the picked file shows progress, and Cancel does not wait for it', async () => {
  const phone = await startLogbookPhone();
  const { platform } = phone.services;
  let finishCopy;
  async function importFile(_uri, path) {
    await platform.fileStore.writeBytes(path, new Uint8Array(500));
    await new Promise((resolve) => (finishCopy = resolve));
    await platform.fileStore.writeBytes(path, new Uint8Array(1000));
  }
  const fileStore = { ...platform.fileStore, importFile };
  const backup = createBackupService({ ...phone.services, platform: { ...platform, fileStore } });
  const job = backup.restoreFromFile({ uri: 'content://backup', name: 'backup.zip', sizeBytes: 1000 });
  await vi.waitUntil(() => finishCopy);
  await phone.simulator.advanceTime(250);
  expect(backup.store.getState().job.fraction).toBe(0.25);
  backup.cancelJob();
  await phone.simulator.advanceTime(250);
  await job;
  expect(backup.store.getState().result).toEqual({ type: 'cancelled' });
  finishCopy();
  expect(await expectMediaConsistency(phone)).toBe(0);
});
