import { DAY_MS, HOUR_MS } from '@skipper/geo';
import { enterAlmanac } from './support/almanac';
import { CHANNEL_CROSSING_FILE } from './support/channel-crossing';
import { expect, test } from './support/fixtures';
import { addVessel, ANCHOR } from './support/test-boat';

test('the outlook is clear only while its data is complete and recent', async ({ openPhone }) => {
  const phone = await openPhone({ time: '2027-06-10T18:42:00Z', state: { permissions: { location: true } } });
  await addVessel(phone);
  await phone.simulator.emitFix({ ...ANCHOR, accuracyM: 5 });
  await phone.tapButtons("Tonight's outlook");
  for (const label of ['No depth', 'No rode', 'No tide']) await expect(phone.getReadout(label)).toBeVisible();
  await phone.fillFields({ 'Depth now': '5', 'Rode out': '40' });
  await expect(phone.getText('Nothing to change')).toBeHidden();
  await phone.tapButtons('Choose tide station');
  await enterAlmanac(phone, { Name: 'Falmouth' }, [
    ['1900', '3'],
    ['0300', '2'],
    ['1100', '3'],
  ]);
  await expect(phone.getText('Nothing to change before 09:00')).toBeVisible();
  await phone.simulator.setPhoneState({ wallClockOffsetMs: 7 * HOUR_MS });
  await phone.simulator.advanceTime(15_000);
  await expect(phone.getField('Depth now')).toHaveValue('4');
  await expect(phone.getText('Was 5.0 m at 19:42')).toBeVisible();

  await phone.simulator.setPhoneState({ isOnline: false, wallClockOffsetMs: 26 * HOUR_MS });
  await phone.restartApp();
  await phone.simulator.emitFix({ ...ANCHOR, accuracyM: 5 });
  await phone.tapButtons("Tonight's outlook", 'Get forecast');
  for (const label of ['Depth is 1 d 2 h old', 'Tides missing for Falmouth', 'Forecast is 1 d 8 h old'])
    await expect(phone.getReadout(label)).toBeVisible();
  await expect(phone.getText('The server is unavailable')).toBeVisible();
  await expect(phone.getField('Depth now')).toHaveValue('');
  await expect(phone.getText('Nothing to change')).toBeHidden();
});

test('an attached gate is still checked after Premium lapses, and is named after its deletion', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ serverUrl: server.url });
  const entitlement = { premium: true, expiresAt: '2027-07-09T00:00:00Z', source: 'development' };
  await phone.page.route('**/premium/activate', (route) => route.fulfill({ json: entitlement }));
  await phone.tapButtons('Passage/ETA');
  await phone.pickFile('Import GPX', CHANNEL_CROSSING_FILE);
  await phone.tapButtons('To Guernsey');
  await phone.fillFields({ 'Departure time': '2100' });
  await phone.tapButtons('1. Needles', 'New gate', 'Buy Premium', 'Choose tide station');
  await enterAlmanac(phone, { Name: 'Portsmouth' }, [['2000', '4.5']]);
  await phone.getRadio('Time rule').click();
  await phone.fillFields({ Opens: '0030', Closes: '0200', Name: 'Hurst' });
  await phone.tapButtons('Save');
  await expect(phone.getText('Saved in My gates')).toBeVisible();
  await phone.tapButtons('Back');
  await phone.getSwitch('Hurst').click();
  await phone.tapButtons('Save');
  await expect(phone.getReadout('Hurst: open')).toBeVisible();

  await phone.simulator.setPhoneState({ isOnline: false, ownsPremium: false, wallClockOffsetMs: 500 * DAY_MS });
  await phone.restartApp();
  await phone.tapButtons('Passage/ETA', 'To Guernsey');
  await expect(phone.getReadout('Hurst: open')).toBeVisible();
  await phone.tapButtons('Departure window');
  await expect(phone.getButton('Buy Premium')).toBeVisible();
  await phone.tapButtons('Back', 'Back', 'Back', 'Tides', 'My gates', 'Hurst', 'Delete', 'Confirm');
  await expect(phone.getText('No saved gates')).toBeVisible();
  await phone.tapButtons('Back', 'Back', 'Passage/ETA', 'To Guernsey');
  await expect(phone.getReadout('Hurst: gate deleted')).toBeVisible();
});
