import { gzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { encodeForecastFile } from '../../../../packages/grib/test/support/forecast-file';
import { hasGribSignature } from '../../src/services/grib/grib-signature';
import { startTestPhone } from '../support/test-phone';
import { importGribFile } from './import-file';

const FILE_BYTES = encodeForecastFile();

test('an imported file opens after a restart, replaces its duplicate, and is deleted with its copy', async () => {
  const phone = await startTestPhone();
  await importGribFile(phone, gzipSync(FILE_BYTES), 'attachment');
  const fileId = await importGribFile(phone, gzipSync(FILE_BYTES), 'attachment');
  await phone.restartApp();
  const { grib } = phone.services;
  expect(await grib.files.loadResult()).toMatchObject([{ id: fileId, fileName: 'attachment' }]);
  expect((await grib.openFile(fileId)).record.summary.layers).toEqual(['wind', 'gust', 'pressure', 'waves']);
  await grib.deleteFile(fileId);
  await expect(grib.openFile(fileId)).rejects.toThrow('has been deleted');
  expect(await phone.host.blobStorage.listPaths()).toEqual([]);
});

test('a truncated file opens its complete messages and names the loss', async () => {
  const phone = await startTestPhone();
  const fileId = await importGribFile(phone, FILE_BYTES.subarray(0, FILE_BYTES.length / 2));
  const file = await phone.services.grib.openFile(fileId);
  expect(file.record.summary.stepTimesMs).toHaveLength(3);
  expect(file.describeProblems()).toEqual([expect.stringContaining('cut short')]);
});

test.each([
  { bytes: '', expected: 'The file is empty' },
  { bytes: 'Dear skipper', expected: 'not a GRIB file' },
  { bytes: FILE_BYTES.subarray(0, 100), expected: 'cut short' },
  { bytes: encodeForecastFile({ computeWeather: () => ({ windU: 5 }) }), expected: 'nothing to draw' },
  { bytes: FILE_BYTES, options: { signal: AbortSignal.abort() }, expected: 'Cancelled' },
  { bytes: FILE_BYTES, state: { freeBytes: 100 }, expected: 'ENOSPC' },
])('a rejected import leaves nothing stored: $expected', async ({ bytes, options, state = {}, expected }) => {
  const phone = await startTestPhone();
  await phone.simulator.setPhoneState(state);
  await expect(importGribFile(phone, bytes, 'a.grb', options)).rejects.toThrow(expected);
  expect(await phone.services.grib.files.loadResult()).toEqual([]);
  expect(await phone.host.blobStorage.listPaths()).toEqual([]);
});

test('an oversized file is rejected before it is copied', async () => {
  const { services } = await startTestPhone();
  const file = { uri: 'unreadable', name: 'a.grb', sizeBytes: 200_000_001 };
  await expect(services.grib.importFile(file)).rejects.toThrow('larger than 200 MB');
});

test('hasGribSignature decides by content', () => {
  const email = Buffer.concat([Buffer.from('Subject: GRIB file\n\n'), FILE_BYTES]);
  const gpx = Buffer.from('<gpx><name>GRIB route</name></gpx>');
  const backup = zipSync({ 'tables/vessels/0.json': new Uint8Array(1) });
  const files = [FILE_BYTES, email, gzipSync(FILE_BYTES), zipSync({ a: FILE_BYTES }), gpx, backup];
  expect(files.map(hasGribSignature)).toEqual([true, true, true, true, false, false]);
});
