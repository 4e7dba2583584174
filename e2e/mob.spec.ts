import { expect, test } from './support/fixtures';

test('MOB saves in one tap in airplane mode, keeps a draft, guides back and survives a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone({ state: { isOnline: false } });
  await phone.tapButtons('Allow location', 'Night theme', 'Vessels', 'Add vessel');
  await phone.fillFields({ Name: 'Half a na' });
  await phone.simulator.emitFix({ lat: 50, lon: -2, accuracyM: 5 });
  await phone.tapButtons('MOB');
  await expect(phone.getText('50°00.00′N 002°00.00′W')).toBeVisible();
  await expect(phone.getText('marked 18:42:00 UTC')).toBeVisible();
  await expect(phone.getText('North up')).toBeVisible();

  await phone.simulator.emitFix({ lat: 50 + 0.05 / 60, lon: -(1 + 59.85 / 60), accuracyM: 5, cogDeg: 63, sogKn: 6 });
  await expect(phone.getReadout('Distance, 201 metres')).toBeVisible();
  await expect(phone.getReadout('Bearing, 243 degrees true')).toBeVisible();
  await expect(phone.getText('Dead astern')).toBeVisible();
  await phone.tapButtons('Back');
  await expect(phone.getField('Name')).toHaveValue('Half a na');

  await phone.simulator.advanceTime(134_000);
  await phone.restartApp();
  await expect(phone.getReadout('Elapsed, 02:14')).toBeVisible();
  await phone.tapButtons('Recovered', 'MOB');
  await phone.getRadio('Mark 2').click();
  await expect(phone.getReadout('Distance, 0 metres')).toBeVisible();
  await phone.tapButtons('Recovered', 'Confirm');
  await expect(phone.getButton('Settings')).toBeVisible();
  await expect(phone.getButton('Man overboard')).toBeHidden();
});
