import { gzipSync } from 'node:zlib';
import { DAY_MS, SECOND_MS } from '@skipper/geo';
import { encodeForecastFile } from '../packages/grib/test/support/forecast-file';
import { expect, test } from './support/fixtures';

const METERS_PER_SECOND_PER_KNOT = 1852 / 3600;
const FALMOUTH_FIX = { lat: 50.15, lon: -5.02, accuracyM: 5 };
const state = { isOnline: false, permissions: { location: true } };
/** A westerly of 10 kn at the run's start that increases by 1 kn an hour. */
const FILE_BYTES = encodeForecastFile({
  referenceTimeMs: Date.parse('2027-06-09T12:00:00Z'),
  computeWeather: ({ lat }, hour) => ({
    windU: (10 + hour) * METERS_PER_SECOND_PER_KNOT,
    windV: 0,
    pressureMsl: 106_000 - 100 * lat,
    waveHeight: 2.5,
  }),
});

test('an imported file opens offline at now, steps, plays, and still opens without Premium', async ({ openPhone }) => {
  const phone = await openPhone({ state });
  await phone.simulator.emitFix(FALMOUTH_FIX);
  await phone.tapButtons('GRIB Viewer', 'Import GRIB file');
  await phone.pickFile('Buy Premium', { name: 'attachment', mimeType: 'text/plain', buffer: gzipSync(FILE_BYTES) });
  await expect(phone.getReadout('Wind at the boat, 17 knots from W')).toBeVisible();
  await phone.tapButtons('Next step', 'Play');
  await expect(phone.getReadout('Wind at the boat, 22 knots')).toBeVisible();
  await phone.simulator.advanceTime(SECOND_MS);
  await expect(phone.getReadout('Wind at the boat, 28 knots')).toBeVisible();

  await phone.tapButtons('Pause', 'Layers');
  // A retried click scrolls the sheet's host, which a phone cannot do, and the sheet then covers the map.
  await phone.getRadio('Waves').dispatchEvent('click');
  await phone.page.getByRole('img', { name: 'Waves map' }).click();
  await expect(phone.getReadout('Waves at 48')).toHaveAccessibleName(/2\.5 metres$/);
  await phone.tapButtons('Meteogram');
  await expect(phone.getReadout('Wind, 28 knots, force 7')).toBeVisible();

  await phone.simulator.executeSql("DELETE FROM device_settings WHERE id = 'account'");
  await phone.simulator.setPhoneState({ ownsPremium: false, wallClockOffsetMs: DAY_MS });
  await phone.restartApp();
  await phone.tapButtons('GRIB Viewer, Expired');
  await expect(phone.getButton('Import GRIB file (Premium)')).toBeVisible();
  await expect(phone.getButton('attachment, expired')).toContainText('45°N–52°N, 10°W–0°');
  await phone.tapButtons('attachment');
  await expect(phone.getReadout('Wind at')).toHaveAccessibleName(/10 knots from W$/);
  await expect(phone.getText('Expired')).toBeVisible();
  await phone.tapButtons('Back', 'Delete attachment', 'Confirm');
  await expect(phone.getText('No GRIB files yet')).toBeVisible();
});

test('"Open with" imports the complete part of a truncated file, and other content is refused', async ({
  openPhone,
}) => {
  const phone = await openPhone({ state });
  await phone.page.evaluate(
    (bytes) => window.simulator.openFile(new File([Uint8Array.from(bytes)], 'partial.grb')),
    [...FILE_BYTES.subarray(0, -20)],
  );
  await phone.tapButtons('Buy Premium');
  await expect(phone.getReadout('Wind at')).toHaveAccessibleName(/17 knots/);
  await expect(phone.getText('The file is cut short')).toBeVisible();
  await phone.tapButtons('Back', 'GRIB Viewer');
  await phone.pickFile('Import GRIB file', { name: 'mail.grb', mimeType: 'text/plain', buffer: Buffer.from('Hello') });
  await expect(phone.getText('This is not a GRIB file.')).toBeVisible();
});

test('the Saildocs request follows the map and the choices', async ({ openPhone }) => {
  const phone = await openPhone({ state });
  await phone.simulator.emitFix({ ...FALMOUTH_FIX, lat: -17, lon: 179.5 });
  await phone.tapButtons('GRIB Viewer', 'Request by e-mail');
  await phone.getRadio('0.5°').click();
  await expect(phone.getText('Too large for e-mail by HF radio')).toBeVisible();
  await phone.tapButtons('Zoom in');
  await expect(phone.getText('Small enough for e-mail by HF radio')).toBeVisible();
  await phone.getSwitch('Gusts').click();
  await phone.tapButtons('Copy request', 'Send request');
  expect((await phone.simulator.getPhoneState()).sharedTexts).toEqual([
    expect.stringMatching(/^send gfs:2\dS,1\dS,17\dE,17\dW\|0\.5,0\.5\|0,6\.\.72\|WIND,GUST,PRMSL$/),
    expect.stringMatching(/^mailto:query@saildocs\.com\?subject=GRIB&body=send/),
  ]);
});
