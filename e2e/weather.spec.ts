import { DAY_MS, MINUTE_MS } from '@skipper/geo';
import { ingestFromBucket, startForecastBucket } from '../apps/server/test/support/forecast-bucket';
import { expect, test } from './support/fixtures';

const FALMOUTH_FIX = { lat: 50.15, lon: -5.02, accuracyM: 5 };
const permissions = { location: true };

test('a forecast travels from the bucket through PostgreSQL and HTTP to the screen', async ({ openPhone, server }) => {
  const phone = await openPhone({ serverUrl: server.url, state: { permissions, usesServerForecast: true } });
  await phone.simulator.emitFix(FALMOUTH_FIX);
  await phone.tapButtons('Weather');
  await expect(phone.getText('The forecast service is unavailable')).toBeVisible();

  const bucket = await startForecastBucket({ runTimesMs: [Date.parse('2027-06-09T12:00:00Z')], spacingDeg: 10 });
  await ingestFromBucket(server, bucket).finally(bucket.stopMock);
  await phone.tapButtons('Retry');
  await expect(phone.getText('NOAA GFS · run 6 h 42 min ago')).toBeVisible();
  await expect(phone.getReadout('Wind, 19 knots, force 5')).toBeVisible();
  await expect(phone.getText('From SW 217°T')).toBeVisible();
  await expect(phone.getText('1.5 m · 8 s · from WSW')).toBeVisible();
  await expect(phone.getReadout('01:00')).toHaveAccessibleName(
    '01:00, from SW, wind 19 knots, gusts 29 knots, force 5, waves 1.5 metres, pressure 1012 hectopascals',
  );

  const lastDay = phone.page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last();
  await expect(lastDay).toHaveAccessibleName(/^Sat 12 June/);
  await phone.tapButtons('See 7 days', 'Buy Premium');
  await expect(lastDay).toHaveAccessibleName(/^Wed 16 June/);

  await phone.simulator.setPhoneState({ usesServerForecast: false });
  await phone.tapButtons('Update now');
  await expect(phone.getText('Sample data · run')).toBeVisible();
});

test('offline, a stored forecast shows its age and position until it ends', async ({ openPhone }) => {
  const phone = await openPhone({ state: { scenario: null } });
  await phone.tapButtons('Weather', 'Choose position');
  await phone.fillFields({ Position: '50 09 N 5 01,2 W' });
  await phone.tapButtons('Show forecast');
  await expect(phone.getText('Sample data · run')).toBeVisible();
  await phone.getRadio('Thu 10 June').click();
  await expect(phone.getReadout('Gusts, 30 knots')).toBeVisible();
  await phone.tapButtons('Back');
  await expect(phone.getButton('Weather, 16 kn, SW, building, Sample data')).toBeVisible();

  await phone.simulator.setPhoneState({ permissions, isOnline: false, wallClockOffsetMs: 2 * DAY_MS });
  await phone.restartApp();
  await phone.simulator.emitFix({ ...FALMOUTH_FIX, lat: 46.15 });
  await expect(phone.getButton('Weather')).toHaveAccessibleName('Weather');
  await phone.tapButtons('Weather');
  await expect(phone.getText('Offline · forecast from 2 d ago')).toBeVisible();
  await expect(phone.getText('50°09.00′N 005°01.20′W')).toBeVisible();
  await expect(phone.getText('for a place 240 nm away')).toBeVisible();
  await expect(phone.getRadio('Thu 10 June')).toBeHidden();

  await phone.simulator.setPhoneState({ wallClockOffsetMs: 3 * DAY_MS });
  await phone.simulator.advanceTime(MINUTE_MS);
  await expect(phone.getText('The stored forecast has ended')).toBeVisible();
  await expect(phone.getReadout('Wind')).toBeHidden();
  await phone.simulator.setNetworkOnline(true);
  await phone.tapButtons('Retry');
  // Only the phone's clock was moved, so the source's new forecast also lies in its past.
  await expect(phone.getText('Check the phone’s date')).toBeVisible();
});
