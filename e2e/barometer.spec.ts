import { HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { expect, test } from './support/fixtures';

test('background logging reports a fast fall, and an offset leaves the tendency unchanged', async ({ openPhone }) => {
  const phone = await openPhone({ state: { scenario: null, pressureHpa: 1025.1 } });
  await phone.tapButtons('Barometer');
  await expect(phone.getText('No tendency yet')).toBeVisible();
  await phone.getSwitch('Log in the background').click();
  await phone.simulator.setAppState('background');
  for (let interval = 1; interval <= 12; interval++) {
    await phone.simulator.setPressure(1025.1 - interval / 4);
    await phone.simulator.advanceTime(15 * MINUTE_MS);
  }
  expect(await phone.simulator.getNotifications()).toMatchObject([{ title: 'Pressure falling fast' }]);

  await phone.simulator.setAppState('foreground');
  await phone.restartApp();
  await phone.tapButtons('Barometer, 1022.1 hPa, sensor, Falling fast');
  await phone.fillFields({ Offset: '2,0' });
  await phone.tapButtons('Save');
  await expect(phone.getReadout('Pressure, 1024.1 hectopascals')).toBeVisible();
  await expect(phone.getText('−3.0 hPa in 3 h')).toBeVisible();
});

test('a phone without a sensor shows labelled forecast pressure, and no value offline', async ({ openPhone }) => {
  const phone = await openPhone({ state: { pressureHpa: null } });
  await phone.tapButtons('Barometer, No sensor', 'Allow location');
  await phone.simulator.emitFix({ lat: 50.15, lon: -5.02, accuracyM: 5 });
  await expect(phone.getReadout('Forecast pressure')).toBeVisible();
  await phone.simulator.setNetworkOnline(false);
  await phone.simulator.advanceTime(HOUR_MS);
  await expect(phone.getReadout('Forecast pressure')).toBeHidden();
  await expect(phone.getText('No sensor')).toBeVisible();
});
