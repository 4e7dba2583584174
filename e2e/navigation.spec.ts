import { readFileSync } from 'node:fs';
import { HOUR_MS, MINUTE_MS, parseCoordinates, parseGpx } from '@skipper/geo';
import { enterAlmanac } from './support/almanac';
import { CHANNEL_CROSSING_FILE } from './support/channel-crossing';
import { expect, test } from './support/fixtures';

test('a Channel crossing is imported, planned and followed', async ({ openPhone }) => {
  const phone = await openPhone({ time: '2027-06-09T04:00:00Z', state: { permissions: { location: true } } });
  await phone.simulator.emitFix({ ...parseCoordinates('50 38N 1 39W'), accuracyM: 5 });
  // Opening the outlook stores a forecast for the Needles.
  await phone.tapButtons("Tonight's outlook");
  await phone.tapButtons('Back', 'Tide Gate', 'Buy Premium', 'Choose tide station');
  await enterAlmanac(phone, { Name: 'Dover' }, [['1630', '6.5']]);
  await phone.getRadio('Time rule').click();
  await phone.fillFields({ Opens: '0040', Closes: '0200', Name: 'The Race' });
  await phone.getRadio('Before').first().click();
  await phone.tapButtons('Save');
  await expect(phone.getText('Saved in My gates')).toBeVisible();
  await phone.tapButtons('Back', 'Tide Gate', 'Change station');
  await enterAlmanac(phone, { Name: 'St Peter Port' }, [
    ['1102', '9.2'],
    ['1714', '1'],
    ['2327', '9.2'],
    ['0540', '1'],
  ]);
  await phone.getRadio('Dries').click();
  await phone.fillFields({ 'Charted depth': '4.2', Draft: '1.8', Name: 'Marina sill' });
  await phone.tapButtons('Save');
  await expect(phone.getText('Saved in My gates')).toBeVisible();

  await phone.tapButtons('Back', 'Passage/ETA');
  await phone.pickFile('Import GPX', {
    ...CHANNEL_CROSSING_FILE,
    buffer: CHANNEL_CROSSING_FILE.buffer.subarray(0, 300),
  });
  await expect(phone.getText('Nothing was imported')).toBeVisible();
  await phone.tapButtons('Back');
  await phone.pickFile('Import GPX', CHANNEL_CROSSING_FILE);
  await phone.tapButtons('To Guernsey');
  await phone.fillFields({ 'Planned speed': '5,5', 'Departure time': '0600' });
  await expect(phone.getReadout('Total distance, 80.7 nautical miles')).toBeVisible();
  await expect(phone.getButton('2. Alderney Race, 197°T · 56.4 nm')).toContainText('ETA 16:15 UTC+1');
  await expect(phone.getButton('3. Little Russel, 229°T · 19.8 nm')).toContainText('ETA 19:51');
  await phone.getButton('3. Little Russel').scrollIntoViewIfNeeded();
  await expect(phone.getButton('4. St Peter Port, 218°T · 4.6 nm')).toContainText('ETA 20:41');
  await expect(phone.getReadout('Wind SW 10 kn · 28° to starboard')).toContainText('part of the leg has no forecast');

  async function attachGate(waypointLabel, gateName) {
    await phone.tapButtons(waypointLabel);
    await phone.getSwitch(gateName).click();
    await phone.tapButtons('Save');
  }
  await attachGate('2. Alderney Race', 'The Race');
  await expect(phone.getReadout('The Race: open, Passable 15:50–18:30 UTC+1')).toBeVisible();
  await phone.tapButtons('Departure window');
  await expect(phone.getButton('Leave between')).toHaveText([/05:36 and 08:15/]);
  await expect(phone.getText('Tides missing for The Race')).toBeVisible();
  await phone.tapButtons('Back');
  await attachGate('4. St Peter Port', 'Marina sill');
  await expect(phone.getReadout('Marina sill: 24 min early, Passable 21:05–01:50')).toBeVisible();
  await phone.tapButtons('Departure window');
  await expect(phone.getButton('Leave between 06:25 and 08:15')).toBeVisible();
  await phone.getSwitch('Arrive in daylight').click();
  await expect(phone.getButton('Leave between')).toHaveText([/06:25 and 06:3\d/]);
  await phone.tapButtons('Leave between');
  await expect(phone.getField('Departure time')).toHaveValue('06:25');

  await phone.simulator.setPhoneState({ wallClockOffsetMs: 7 * HOUR_MS });
  const boat = { ...parseCoordinates('50 10N 1 42W'), accuracyM: 5 };
  await phone.simulator.emitFix({ ...boat, sogKn: 6 });
  await phone.tapButtons('Start');
  for (const label of ['To go, 54.0', 'ETA, 21:00', 'Bearing, 209', 'Distance, 29.6'])
    await expect(phone.getReadout(label)).toBeVisible();
  await expect(phone.getButton('2. Alderney Race')).toContainText('ETA 16:56');
  await expect(phone.getReadout('The Race: open')).toBeVisible();
  await phone.simulator.setPhoneState({ timeZone: 'Europe/Paris' });
  await phone.simulator.advanceTime(5000);
  await expect(phone.getButton('2. Alderney Race')).toContainText('ETA 17:56 UTC+2');
  await phone.simulator.advanceTime(MINUTE_MS);
  await phone.simulator.setPhoneState({ wallClockOffsetMs: 7 * HOUR_MS - 65_000 });
  await phone.simulator.emitFix({ ...boat, sogKn: 4 });
  await expect(phone.getButton('2. Alderney Race')).toContainText('ETA 20:24 UTC+2');
  await expect(phone.getReadout('The Race: 54 min late, Passable 16:50–19:30 UTC+2')).toBeVisible();
  await expect(phone.getReadout('Next gate, The Race: 54 min late')).toBeInViewport();
  await phone.simulator.advanceTime(MINUTE_MS);
  await phone.simulator.emitFix({ ...boat, sogKn: 0.4 });
  await expect(phone.getText('ETA unavailable')).toBeVisible();
  await expect(phone.getReadout('The Race: not known')).toBeVisible();
});

test('an ocean passage has its great circle, rhumb line and a dated ETA, and exports', async ({ openPhone }) => {
  const phone = await openPhone({ state: { timeZone: 'UTC', isOnline: false } });
  const [falmouth, horta] = ['50°08′N 005°01′W', '38 32n 28 37w'];
  await phone.tapButtons('Bearing & Distance');
  await phone.fillFields({ From: falmouth, To: horta });
  for (const label of ['Bearing, 244', 'Distance, 1221.3', 'Reciprocal, 064', 'Magnetic, 244'])
    await expect(phone.getReadout(label)).toBeVisible();
  await expect(phone.getText('Rhumb line: 1225.6 nm on 235°T')).toBeVisible();

  await phone.tapButtons('Back', 'Passage/ETA', 'New passage', 'Add waypoint');
  await phone.fillFields({ Name: 'Horta <&>', Position: horta });
  await phone.tapButtons('Save', 'Add waypoint', 'Move earlier');
  await phone.fillFields({ Name: 'Falmouth', Position: falmouth });
  await phone.tapButtons('Save');
  await phone.fillFields({ 'Planned speed': '6.5', 'Departure date': '1 june', 'Departure time': '9:00' });
  await expect(phone.getReadout('ETA, 04:54')).toBeVisible();
  await expect(phone.getText('Wed 9 June · UTC')).toBeVisible();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tapButtons('Export GPX')]);
  expect(parseGpx(readFileSync(await download.path(), 'utf8')).routes[0].points).toMatchObject([
    { name: 'Falmouth' },
    { name: 'Horta <&>' },
  ]);
});

test('sun times are in the zone of the position, with unusual days in words', async ({ openPhone }) => {
  const phone = await openPhone();
  async function expectDay(position, date, readouts) {
    await phone.tapButtons('Choose date');
    await phone.fillFields({ Position: position, Date: date });
    await phone.tapButtons('Show day');
    for (const label of readouts) await expect(phone.getReadout(label)).toBeVisible();
  }
  await phone.tapButtons('Sun & Moon');
  await expectDay('18 39S 173 59W', '1 July 2027', ['Sunrise, 07:09', 'Sunset, 18:10']);
  await expectDay('59N 3W', '21 June', ['Sunrise, 03:59', 'Sunset, 22:29', 'Civil dusk, 23:56']);
  await expect(phone.getText('Nautical twilight lasts all night')).toBeVisible();
  await expectDay('78N 15E', '21 June', ['Sunset, unknown']);
  await expect(phone.getText('Sun up all day')).toBeVisible();
});

test('the watch alarm counts down, restarts early, rings and escalates', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButtons('Watch Alarm', 'Start');
  await phone.simulator.advanceTime(MINUTE_MS);
  await expect(phone.getReadout('Time left, 19:00')).toBeVisible();
  await phone.tapButtons("I'm awake");
  await phone.simulator.setAppState('background');
  await phone.simulator.advanceTime(HOUR_MS / 3);
  expect(await phone.simulator.getAlarmOutput()).toEqual({ isPlaying: true });
  await phone.simulator.advanceTime(MINUTE_MS);
  await phone.simulator.setAppState('foreground');
  await expect(phone.getText('Watch alarm not answered')).toBeVisible();
  await phone.tapButtons('Acknowledge');
  await expect(phone.getReadout('Time left, 20:00')).toBeVisible();
});
