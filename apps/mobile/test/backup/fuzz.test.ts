import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { FORMAT_VERSION } from '../../src/services/backup/backup-format';
import { listEntries, startLogbookPhone } from '../logbook/support/logbook-phone';

const files = unzipSync(readFileSync(new URL(`fixtures/format-version-${FORMAT_VERSION}.zip`, import.meta.url)));
const readPage = (path) => JSON.parse(strFromU8(files[path]));
const cells = Object.keys(files)
  .filter((path) => path.startsWith('tables/'))
  .flatMap((path) => readPage(path).columns.map((column) => ({ path, column })));
const valueArbitrary = fc.oneof(fc.constantFrom(null, '', '[]', -1, 0.5, 1e300, true), fc.jsonValue({ maxDepth: 2 }));

// The archive is valid, so unlike a flipped bit the value gets past the checksums.
test('a backup with any value in one cell is refused, or restores to data that loads', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.constantFrom(...cells)), valueArbitrary, async ({ path, column }, value) => {
      const page = readPage(path);
      page.rows[0][page.columns.indexOf(column)] = value;
      const phone = await startLogbookPhone();
      phone.filesToPick.push(new File([zipSync({ ...files, [path]: strToU8(JSON.stringify(page)) })], 'backup.zip'));
      await phone.services.backup.restoreFromFile();
      const isRestored = phone.services.backup.store.getState().result.type === 'restored';
      await phone.restartApp();

      const { anchorages, passages, recordings, tideGates, voyages } = phone.services;
      const queries = [anchorages.queryAnchorages(), passages.queryPassages(), recordings.queryRecordings()];
      for (const query of [...queries, tideGates.gatesQuery, voyages.queryVoyages()]) await query.loadResult();
      expect(await listEntries(phone)).toHaveLength(isRestored ? 5 : 0);
      expect(phone.loggedErrors).toEqual([]);
    }),
    { numRuns: 40 },
  );
});
