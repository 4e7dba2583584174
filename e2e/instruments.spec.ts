import { MINUTE_MS } from '@skipper/geo';
import { expect, test } from './support/fixtures';

test('the sounder fills the depth fields, and the chosen GPS allowance is remembered', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButtons('Allow location', 'Boat instruments');
  await phone.fillFields({ 'Gateway address': 'gateway.test', 'Shallower than': '3' });
  await phone.tapButtons('Connect');
  await phone.simulator.advanceTime(2000);
  await expect(phone.getReadout('Depth, 7.0 metres')).toBeVisible();
  await phone.tapButtons('Back', 'Scope Calculator');
  await expect(phone.getText('Sounder + 0.5 m')).toBeVisible();

  await phone.tapButtons('Use in alarm');
  await expect(phone.getField('Radius')).toHaveValue('40');
  await phone.getRadio('With GPS allowance').click();
  await phone.tapButtons('Back', 'Use in alarm');
  await expect(phone.getField('Radius')).toHaveValue('59');
  await phone.tapButtons('Drop anchor here', 'Arm');
  await phone.simulator.setPhoneState({ sounderDepthM: 2 });
  await phone.simulator.advanceTime(10_000);
  await expect(phone.getText('Depth 2.5 m · limit 3.0 m')).toBeVisible();
});

test('the outlook keeps the last sounder reading after the instruments are switched off', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButtons('Boat instruments');
  await phone.fillFields({ 'Gateway address': 'gateway.test' });
  await phone.tapButtons('Connect', 'Back', "Tonight's outlook");
  await phone.fillFields({ 'Depth now': '12' });
  await phone.simulator.setPhoneState({ wallClockOffsetMs: 11 * MINUTE_MS });
  await phone.simulator.advanceTime(15_000);
  await expect(phone.getField('Depth now')).toHaveValue('7');
  await phone.simulator.setPhoneState({ isGatewayOnline: false });
  await phone.simulator.advanceTime(20_000);
  await expect(phone.getText('Was 7.0 m at 19:53')).toBeVisible();
});
