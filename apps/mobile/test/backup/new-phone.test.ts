import { zipSync } from 'fflate';
import { expect } from 'vitest';
import { hasBackupSignature } from '../../src/services/backup/zip-reader';
import { getMediaPath, listMediaFileNames } from '../../src/services/media/media-paths';
import { expectMediaConsistency, listEntries } from '../logbook/support/logbook-phone';
import { insertSeason } from '../logbook/support/sample-logbook.mts';
import { test } from '../support/server-fixture';
import { createBackup, restoreBackup } from './backup-phone';

const EMAIL = 'ann@example.org';

async function signIn({ services }, server) {
  await services.platform.authClient.requestSignInCode(EMAIL);
  await services.account.verifySignInCode(EMAIL, /\d{6}/.exec(server.mailSender.getLastMail(EMAIL).text)[0]);
}

test('a season and Premium move to the other platform, and the logbook outlives the old phone’s deletion', async ({
  server,
  startPhone,
}) => {
  const oldPhone = await startPhone({ os: 'android' });
  await oldPhone.services.account.purchasePremium();
  await signIn(oldPhone, server);
  await insertSeason(oldPhone, 42, 1500);
  const rows = await oldPhone.simulator.executeSql(
    "update log_entries set type = 'photo', media_name = id || '.jpg' where rowid % 5 = 0 returning media_name",
  );
  const paths = rows.flat().flatMap(listMediaFileNames).map(getMediaPath);
  for (const path of paths) await oldPhone.host.blobStorage.setBlob(path, new Blob([path]));

  const phone = await startPhone({ os: 'ios' });
  expect(await restoreBackup(phone, await createBackup(oldPhone))).toMatchObject({ voyageCount: 42, entryCount: 1500 });
  expect(phone.services.account.store.getState().isPremium).toBe(false);
  await signIn(phone, server);
  expect(phone.services.account.store.getState().isPremium).toBe(true);
  expect(phone.state.getState().ownsPremium).toBe(false);

  await oldPhone.services.deletion.deleteAllData();
  await oldPhone.restartApp();
  await phone.restartApp();
  expect([await listEntries(oldPhone), await oldPhone.host.blobStorage.listPaths()]).toEqual([[], []]);
  expect(phone.services.account.store.getState().email).toBeNull();
  expect(await listEntries(phone)).toHaveLength(1500);
  expect(await expectMediaConsistency(phone)).toBe(600);
  for (const path of paths) expect(await (await phone.host.blobStorage.getBlob(path)).text()).toBe(path);
}, 60_000);

test('a backup is told from other zip files by its first bytes', async ({ startPhone }) => {
  expect(hasBackupSignature(await createBackup(await startPhone()))).toBe(true);
  expect(hasBackupSignature(zipSync({ 'wind.grb': new Uint8Array(8) }))).toBe(false);
});
