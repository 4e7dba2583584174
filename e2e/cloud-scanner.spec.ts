import { storeEntitlement } from '../apps/mobile/test/logbook/support/sample-logbook.mts';
import { createPhotoFile } from '../apps/mobile/test/logbook/support/sample-media.mts';
import { expect, test } from './support/fixtures';

test('the bundled model turns a photo into a log entry offline, with the photo only for Premium', async ({
  openPhone,
}) => {
  const phone = await openPhone({ state: { isOnline: false } });
  await phone.tapButtons('Cloud Scanner');
  await phone.pickFile(
    'Take photo',
    createPhotoFile(() => [3, 3, 5]),
  );
  await expect(phone.getText('Too dark')).toBeVisible();
  await phone.pickFile('Choose photo', { ...createPhotoFile(), buffer: Buffer.from('not a photo') });
  await expect(phone.getText('Couldn’t read this file')).toBeVisible();
  await expect(phone.getButton('Save')).toBeHidden();

  await phone.pickFile('Take photo', createPhotoFile());
  await expect(phone.page.getByRole('radio', { name: /^[\w ]+, <?\d+%/ })).toHaveCount(3);
  await phone.tapButtons('Other types');
  await phone.getRadio('Nimbostratus').click();
  await phone.tapButtons('Save');
  await expect(phone.getText('Saved to the logbook')).toBeVisible();

  await storeEntitlement(phone, true);
  await phone.restartApp();
  await phone.tapButtons('Cloud Scanner');
  await phone.pickFile('Choose photo', createPhotoFile());
  await phone.tapButtons('Save');
  await expect(phone.getText('Saved to the logbook')).toBeVisible();
  await phone.tapButtons('Back', 'Logbook');
  await expect(phone.getText('Sky: Nimbostratus, by eye')).toBeVisible();
  await expect(phone.getText(/Scanner: [\w ]+ \d+%/)).toHaveCount(2);
  await expect(phone.getButton('Open photo')).toHaveCount(1);
});
