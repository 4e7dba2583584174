import { readFile } from 'node:fs/promises';
import { DEPARTURE, simulateLegs, storeEntitlement } from '../apps/mobile/test/logbook/support/sample-logbook.mts';
import { createPhotoFile, downloadFile } from '../apps/mobile/test/logbook/support/sample-media.mts';
import { expect, test } from './support/fixtures';
import { armAlarm, emitFixesAt } from './support/test-boat';

const FIX_INTERVAL_MS = 20 * 60_000;

async function sailInBackground(phone, from, ...legs) {
  await phone.simulator.setAppState('background');
  const position = await simulateLegs(phone, legs, from, FIX_INTERVAL_MS);
  await phone.simulator.setAppState('foreground');
  return position;
}

test('the first entry survives an alarm, MOB and a restart as a draft, and is then edited and deleted', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tapButtons('Logbook');
  await expect(phone.getText('Your log starts here')).toBeVisible();
  await phone.tapButtons('Add first entry');
  await phone.fillFields({ 'Entry text': 'Half a sen' });
  await phone.tapButtons('Back', 'Back');
  await armAlarm(phone);
  await phone.tapButtons('Back', 'Logbook', 'Continue draft');
  await emitFixesAt(phone, 80);
  await phone.tapButtons('Acknowledge');
  await emitFixesAt(phone, 5);
  await phone.tapButtons('MOB', 'Recovered', 'Confirm');
  await expect(phone.getField('Entry text')).toHaveValue('Half a sen');
  await phone.simulator.advanceTime(1000);
  await phone.restartApp();
  await phone.tapButtons('Logbook', 'Add entry');
  await expect(phone.getField('Entry text')).toHaveValue('Half a sen');

  await phone.tapButtons('Save', 'Entry at 19:42, Half a sen', 'Edit entry');
  await phone.fillFields({ 'Entry text': 'A whole sentence' });
  await phone.tapButtons('Save');
  await expect(phone.getText('A whole sentence')).toBeVisible();
  await phone.tapButtons('Delete entry', 'Confirm');
  await expect(phone.getText('4 entries')).toBeVisible();
  await expect(phone.getText('Man overboard recovered')).toBeVisible();
  await expect(phone.getButton('Continue draft')).toBeHidden();

  // react-native-web delivers layout events by setTimeout. These arrive after a search has shortened the list.
  await phone.fillFields({ Search: 'absent' });
  await phone.getText('No entries found').waitFor();
  const flushTimers = await phone.page.evaluateHandle(() => {
    const [startTimer, callbacks] = [window.setTimeout, []];
    window.setTimeout = (callback, delayMs) => (delayMs ? startTimer(callback, delayMs) : -callbacks.push(callback));
    return () => callbacks.forEach((callback) => callback());
  });
  await phone.fillFields({ Search: '' });
  await phone.getText('Man overboard recovered').hover();
  await phone.fillFields({ Search: 'Anchored' });
  await expect(phone.getButton('Entry at')).toHaveCount(1);
  await expect(flushTimers.evaluate((runCallbacks) => runCallbacks())).resolves.toBeUndefined();
});

test('a day with a stop at anchor is one voyage of 32 nm, with a backdated entry on its track', async ({
  openPhone,
}) => {
  const phone = await openPhone({ time: '2027-06-09T08:00:00Z', state: { isOnline: false } });
  await phone.simulator.emitFix({ ...DEPARTURE, accuracyM: 5 });
  await phone.tapButtons('Logbook', 'Start voyage');
  await phone.fillFields({ Name: 'Fowey to St Mawes' });
  await phone.tapButtons('Start voyage');
  await expect(phone.getText('Voyage started')).toBeVisible();
  const anchorage = await sailInBackground(phone, DEPARTURE, [4, 5, 180], [2, 0, 0]);
  await phone.tapButtons('Add entry');
  await phone.fillFields({ 'Entry text': 'Reefed', 'Entry time': '11:20' });
  await phone.tapButtons('Save');
  await sailInBackground(phone, anchorage, [1, 0, 0], [2, 6, 270]);
  await phone.fillFields({ Search: 'reefed' });
  await expect(phone.getButton('Entry at 11:20, Reefed, 50°00.34′N 004°36.00′W')).toBeVisible();

  await phone.tapButtons('Open voyage', 'End voyage', 'Confirm');
  for (const label of ['Distance, 32.0 nautical miles', 'Under way, 6:00 hours', 'Average, 5.3 knots']) {
    await expect(phone.getReadout(label)).toBeVisible();
  }
  await phone.tapButtons('Export');
  const html = await readFile(await downloadFile(phone, 'PDF'), 'utf8');
  expect(html.match(/(?<=>)\d\d:\d\d(?=<)/g).join(' ')).toBe(
    '09:00 10:00 11:00 11:20 12:00 13:00 14:00 15:00 16:00 17:00 18:00 18:00',
  );
  await phone.tapButtons('Back', 'Delete voyage', 'Keep entries', 'Confirm');
  await expect(phone.getText('12 entries')).toBeVisible();
});

test('adding a photo needs Premium, and it still opens after Premium lapses and waits for a tap at night', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tapButtons('Logbook', 'Add first entry', 'Take photo');
  await phone.pickFile('Buy Premium', createPhotoFile());
  await phone.getButton('Remove photo').waitFor();
  await phone.simulator.emitFix({ lat: 50, lon: -2, accuracyM: 4 });
  await phone.tapButtons('Save');
  await phone.getButton('Open photo').waitFor();
  await expect(phone.getText('50°00.00′N 002°00.00′W')).toBeVisible();

  await phone.simulator.setPhoneState({ ownsPremium: false });
  await storeEntitlement(phone, false);
  await phone.restartApp();
  await phone.tapButtons('Night theme', 'Logbook', 'Entry at');
  await phone.getButton('Share photo').waitFor();
  await expect(phone.page.locator('#phone img')).toHaveCount(0);
  await phone.tapButtons('Show photo');
  await expect(phone.page.locator('#phone img')).toHaveJSProperty('naturalWidth', 128);
});

test('a snapshot takes one tap, and a voice note is kept until it can be transcribed', async ({ openPhone }) => {
  const phone = await openPhone({
    state: { permissions: { location: true }, transcription: { failure: 'unsupported' } },
  });
  await phone.simulator.emitFix({ lat: 50, lon: -2, accuracyM: 4, cogDeg: 212, sogKn: 4.8 });
  await phone.tapButtons('Snapshot');
  await expect(phone.getReadout('Pressure, 1013 hectopascals')).toBeVisible();
  await expect(phone.getReadout('Heading, unknown')).toBeVisible();
  await phone.fillFields({ Note: 'Noon position' });
  await phone.simulator.setAppState('background');
  await phone.simulator.setAppState('foreground');
  await phone.tapButtons('Share position', 'Done', 'Voice Recorder', 'Record');
  expect((await phone.simulator.getPhoneState()).sharedTexts[0]).toContain('50°00.00′N 002°00.00′W');

  await phone.simulator.advanceTime(12_000);
  await phone.tapButtons('Back', 'Recording · 00:12', 'Stop', 'Transcribe');
  await expect(phone.getText('can’t transcribe offline')).toBeVisible();
  await phone.tapButtons('Play');
  await phone.simulator.advanceTime(3000);
  await phone.simulator.setPhoneState({ transcription: { text: 'Shook out the reef' } });
  await phone.tapButtons('Pause, 00:03', 'Transcribe');
  await expect(phone.getField('Transcript')).toHaveValue('Shook out the reef');
  await phone.fillFields({ Transcript: 'Shook out both reefs' });
  await phone.tapButtons('Save', 'Open logbook');
  for (const text of ['2 entries', 'Shook out both reefs', 'Noon position'])
    await expect(phone.getText(text)).toBeVisible();
});
