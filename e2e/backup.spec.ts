import { readFile } from 'node:fs/promises';
import { insertSeason } from '../apps/mobile/test/logbook/support/sample-logbook.mts';
import { downloadFile, insertPhotos } from '../apps/mobile/test/logbook/support/sample-media.mts';
import { expect, test } from './support/fixtures';
import { addVessel, armAlarm } from './support/test-boat';

test('a free user moves a season to a phone of the other platform, and searches and prints it offline', async ({
  openPhone,
  page,
}) => {
  const time = '2027-10-10T12:00:00Z';
  const oldPhone = await openPhone({ time, state: { isOnline: false } });
  await insertSeason(oldPhone, 42, 1500, { 400: 'Changed the Impeller', 1499: 'Ærø <2 m & shoaling' });
  await insertPhotos(oldPhone, 'rowid > 1450 and rowid % 5 = 0');
  await addVessel(oldPhone);
  await armAlarm(oldPhone);
  await oldPhone.tapButtons('Back', 'Settings', 'Make or restore a backup');
  await expect(oldPhone.getButton('Restore from file')).toBeDisabled();
  const buffer = await readFile(await downloadFile(oldPhone, 'Create backup'));
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer };
  await oldPhone.tapButtons('Back', 'Delete my data');
  await expect(oldPhone.getText('shares the account, it loses the account')).toBeVisible();

  const phone = await openPhone({ time, state: { isOnline: false, os: 'ios' } });
  await phone.tapButtons('Logbook', 'Add first entry');
  await phone.fillFields({ 'Entry text': 'Written on the new phone' });
  await phone.tapButtons('Save');
  await phone.getButton('Add entry').waitFor();
  await phone.tapButtons('Back', 'Settings', 'Make or restore a backup');
  await phone.pickFile('Restore from file', { ...file, buffer: buffer.subarray(0, buffer.length / 2) });
  await expect(phone.getText('damaged or incomplete')).toBeVisible();
  await phone.pickFile('Restore from file', file);
  await phone.getText('42 voyages and 1501 entries').waitFor({ timeout: 60_000 });
  await phone.page.evaluate(
    (text) => window.simulator.openFile(new File([Uint8Array.from(text, (byte) => byte.charCodeAt(0))], 'attachment')),
    buffer.toString('latin1'),
  );
  await phone.tapButtons('Restore this file');
  await phone.getText('already had everything').waitFor();

  await phone.tapButtons('Back', 'Back', 'Back');
  await expect(phone.getText('Halcyon')).toBeVisible();
  await expect(phone.getButton('Anchorage History, 1')).toBeVisible();
  await phone.restartApp();
  await phone.tapButtons('Anchor Alarm');
  await expect(phone.getButton('Drop anchor here')).toBeVisible();
  await phone.tapButtons('Back', 'Logbook');
  for (const text of ['1502 entries', 'Season 2027 · 42 voyages', 'Written on the new phone'])
    await expect(phone.getText(text)).toBeVisible();

  const rows = await phone.simulator.executeSql('select media_name from log_entries where media_name not null');
  const widths = await phone.page.evaluate(async (mediaNames) => {
    const responses = await Promise.all(
      mediaNames.map((name) => caches.match(`/${encodeURIComponent(`documents/media/${name}`)}`)),
    );
    return Promise.all(responses.map(async (response) => (await createImageBitmap(await response.blob())).width));
  }, rows.flat());
  expect(widths).toEqual(Array(10).fill(128));

  await phone.fillFields({ Search: 'impeller' });
  await expect(phone.getText('May 2027')).toBeVisible();
  await expect(phone.getButton('Entry at')).toHaveCount(1);
  await phone.fillFields({ Search: '' });
  await phone.tapButtons('Voyages', 'Cruise 42');
  await expect(phone.getText('35 entries')).toBeVisible();

  await phone.tapButtons('Export');
  await page.setContent(await readFile(await downloadFile(phone, 'PDF'), 'utf8'));
  await expect(page.locator('tbody tr')).toHaveCount(35);
  await expect(page.locator('tbody tr').last()).toContainText('Ærø <2 m & shoaling');
  expect(await page.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth))).toEqual(
    Array(7).fill(128),
  );
});
