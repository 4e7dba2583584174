import { computeDestination, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { enterAlmanac } from './support/almanac';
import { expect, test } from './support/fixtures';
import { addVessel, ANCHOR, armAlarm, emitFixesAt } from './support/test-boat';

test('three fixes outside the circle ring until acknowledged, and again after 60 s', async ({ openPhone }) => {
  const phone = await openPhone();
  await armAlarm(phone);
  await expect(phone.getText('Rings beyond 45 m')).toBeVisible();
  await emitFixesAt(phone, 60, 2);
  expect(await phone.simulator.getAlarmOutput()).toEqual({ isPlaying: false });
  await emitFixesAt(phone, 60, 1);
  expect(await phone.simulator.getAlarmOutput()).toEqual({ isPlaying: true });
  await expect(phone.getText('Anchor dragging')).toBeVisible();

  await phone.tapButtons('Acknowledge');
  await expect(phone.getText('Still dragging')).toBeVisible();
  await expect(phone.getText('Armed 19:42')).toBeVisible();
  await phone.simulator.advanceTime(59_000);
  expect(await phone.simulator.getAlarmOutput()).toEqual({ isPlaying: false });
  await phone.simulator.advanceTime(1000);
  await expect(phone.getButton('Acknowledge')).toBeVisible();
});

test('a drag in the background gives a notification and sound, and rings on after a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await armAlarm(phone);
  await phone.simulator.setAppState('background');
  await phone.simulator.runScenario('drag-anchor');
  await phone.simulator.advanceTime(30_000);
  expect(await phone.simulator.getAlarmOutput()).toEqual({ isPlaying: true });
  expect(await phone.simulator.getNotifications()).toEqual([
    { title: 'Anchor dragging', body: '50 m from anchor · limit 40 m' },
  ]);
  await phone.restartApp();
  await expect(phone.getButton('Acknowledge')).toBeVisible();
});

test('arming is refused without background location, and names other risks', async ({ openPhone }) => {
  const phone = await openPhone({ state: { permissions: { backgroundLocation: false }, volume: 0.2 } });
  await phone.tapButtons('Anchor Alarm', 'Drop anchor here', 'Arm');
  await expect(phone.getText('Cannot arm: background location is not allowed.')).toBeVisible();
  await expect(phone.getText('Not armed')).toBeVisible();
  await phone.simulator.setPermission('backgroundLocation', true);
  await phone.tapButtons('Arm');
  await expect(phone.getButton('End watch')).toBeVisible();
  await expect(phone.getText('Volume is low')).toBeVisible();
  await phone.tapButtons('Test sound');
  await expect.poll(phone.simulator.getAlarmOutput).toEqual({ isPlaying: true });
});

test('a night at anchor, from the scope to the history', async ({ openPhone }) => {
  const phone = await openPhone();
  const boat = { lat: 49 + 25.5 / 60, lon: -(2 + 21.6 / 60), accuracyM: 5 };
  const anchor = computeDestination(boat, 250, 45);
  async function expectFigures(swingLabel) {
    for (const label of [
      'Rode needed, 49.6',
      `${swingLabel}, 60.4`,
      'Most depth, 11.2',
      'Least depth, 3.0',
      'Under keel, 1.2',
    ])
      await expect(phone.getReadout(`${label} metres`)).toBeVisible();
  }
  async function setElapsedTime(wallClockOffsetMs) {
    await phone.simulator.setPhoneState({ wallClockOffsetMs });
    await emitFixesAt(phone, 45, 3, anchor);
  }
  await addVessel(phone);
  await phone.simulator.emitFix(boat);
  await phone.tapButtons('Scope Calculator');
  await phone.tapButtons('Choose tide station');
  // The tide is 5.0 m at 19:42, midway between the second and third entries.
  await enterAlmanac(phone, { Name: 'Sark' }, [
    ['1030', '9'],
    ['1642', '0.8'],
    ['2242', '9.2'],
    ['0434', '1'],
    ['1100', '9'],
  ]);
  await phone.fillFields({ Depth: '5,5' });
  await phone.tapButtons('Use predicted tide');
  await expect(phone.getField('Tide rise')).toHaveValue('4.2');
  await expect(phone.getText('Aground by 0.3 m at low water')).toBeVisible();
  await expect(phone.getText('If your sounder reads below the keel, add the draft of 1.8 m')).toBeVisible();
  await phone.fillFields({ Depth: '7', 'Scope ratio': '5' });
  await expect(phone.getText('2 m more than you carry')).toBeVisible();
  await phone.fillFields({ 'Scope ratio': '4:1' });
  await expectFigures('Swing radius');

  await phone.tapButtons('Use in alarm');
  await expect(phone.getField('Radius')).toHaveValue('60.6');
  await phone.fillFields({ Bearing: '250', Distance: '45' });
  await phone.tapButtons('Place anchor by bearing', 'Arm');
  await expect(phone.getText('49°25.492′N 002°21.635′W')).toBeVisible();
  await emitFixesAt(phone, 45, 3, anchor);
  await expect(phone.getReadout('Distance to anchor, 45 metres, holding')).toBeVisible();

  await phone.tapButtons("Tonight's outlook");
  await expectFigures('Widest swing');
  await expect(phone.getReadout('Gusts to 30 kn at 04:00')).toBeVisible();
  await expect(phone.getReadout('Wind veers 90°')).toContainText('SW to NW: you will lie SE of the anchor');
  await phone.tapButtons('Back');
  await phone.simulator.setNetworkOnline(false);
  await setElapsedTime(3 * HOUR_MS);
  await phone.tapButtons("Tonight's outlook");
  await expect(phone.getField('Depth now')).toHaveValue('11.2');
  await expect(phone.getText('Was 7.0 m at 19:42')).toBeVisible();
  await expectFigures('Widest swing');
  await expect(phone.getReadout('Gusts to 30 kn at 04:00')).toBeVisible();
  await phone.fillFields({ 'Depth now': '9.7' });
  await expect(phone.getText('Aground by 0.3 m at 04:34')).toBeVisible();
  await phone.fillFields({ 'Depth now': '11.7' });
  await expect(phone.getReadout('Let out 2 m more chain')).toBeVisible();
  await phone.tapButtons('Rode out 49.6 m');

  await setElapsedTime(6 * HOUR_MS + 18 * MINUTE_MS);
  await phone.tapButtons('Adjust');
  await phone.fillFields({ 'Rode out': '60' });
  await phone.tapButtons('Save');
  await expect(phone.getText('Rings beyond 76 m')).toBeVisible();
  await setElapsedTime(7 * HOUR_MS + 28 * MINUTE_MS);
  await emitFixesAt(phone, 80, 3, anchor);
  await phone.tapButtons('Acknowledge', 'End watch', 'Cancel', 'End watch', 'Confirm', 'Back', 'Back');

  await phone.tapButtons('Anchorage History', '49°25.49′N');
  await expect(phone.getReadout('Depth, 7.0 metres')).toBeVisible();
  await expect(phone.getReadout('Rode, 60 metres')).toBeVisible();
  await expect(phone.getText('Anchor dragging, 80 m from the anchor')).toBeVisible();
  await phone.fillFields({ Name: 'Dixcart Bay', Notes: 'Sand <good>' });
  await phone.tapButtons('Back', 'Dixcart Bay');
  await expect(phone.getField('Notes')).toHaveValue('Sand <good>');
  await phone.tapButtons('Delete anchorage', 'Confirm');
  await expect(phone.getText('No anchorages yet')).toBeVisible();
});

test('the anchor pin can be dragged', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.simulator.emitFix({ ...ANCHOR, accuracyM: 5 });
  await phone.tapButtons('Anchor Alarm', 'Drop anchor here');
  const { mouse } = phone.page;
  const { x, y } = await phone.page.getByLabel('Anchor pin').boundingBox();
  await mouse.move(x + 28, y + 28);
  await mouse.down();
  await mouse.move(x + 88, y + 28, { steps: 12 });
  await mouse.up();
  await phone.tapButtons('Arm');
  await expect(phone.getReadout('Anchor bears, 090 degrees true')).toBeVisible();
});

test('an anchor placed on 005°M with 15° W variation bears 350°T', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.simulator.emitFix({ lat: 44.4, lon: -68.2, accuracyM: 5 });
  await phone.tapButtons('Anchor Alarm');
  await phone.getRadio('Magnetic').click();
  await phone.fillFields({ Bearing: '005', Distance: '30' });
  await phone.tapButtons('Place anchor by bearing', 'Arm');
  await expect(phone.getReadout('Anchor bears, 350 degrees true')).toBeVisible();
});

test('a circle across the date line holds', async ({ openPhone }) => {
  const phone = await openPhone();
  await armAlarm(phone, { lat: -16.8, lon: 179 + 59.99 / 60 });
  await emitFixesAt(phone, 0, 3, { lat: -16.8, lon: -(179 + 59.99 / 60) });
  await expect(phone.getReadout('Distance to anchor, 35 metres, holding')).toBeVisible();
});

test('with a full disk the alarm rings and the app says what is not saved', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.simulator.setFreeDiskSpace(0);
  await armAlarm(phone);
  await expect(phone.getText(/Not saved: .*anchor watch/)).toBeVisible();
  await emitFixesAt(phone, 60);
  await phone.tapButtons('MOB');
  await expect(phone.getReadout('Distance, 0 metres')).toBeVisible();
  await expect(phone.getText(/Not saved: .*MOB position/)).toBeVisible();
  await phone.tapButtons('Acknowledge');
});

test('a screen that throws leaves the monitor, the alarm screen and MOB working', async ({ openPhone }) => {
  const phone = await openPhone();
  await armAlarm(phone);
  // Fault injection: formatting the invalid date of this anchorage throws, and React logs that error.
  await phone.page.evaluate(() => {
    const logError = console.error;
    console.error = (...args) => String(args[0]).includes('date is invalid') || logError(...args);
    const { getUTCMonth } = Date.prototype;
    Date.prototype.getUTCMonth = function () {
      if (Number.isNaN(this.getTime())) throw new RangeError('date is invalid');
      return getUTCMonth.call(this);
    };
  });
  await phone.simulator.executeSql(
    `INSERT INTO anchor_watches (id, updated_at_ms, name, notes, lat, lon, radius_m, dropped_at_ms, armed_at_ms, ended_at_ms)
     VALUES ('corrupt', 0, 'Corrupt', '', 50, -5, 40, 9e15, 9e15, 9e15)`,
  );
  await phone.tapButtons('Back', 'Anchorage History');
  await expect(phone.getText('This screen could not be shown')).toBeVisible();
  await emitFixesAt(phone, 60, 3);
  expect(await phone.simulator.getAlarmOutput()).toEqual({ isPlaying: true });
  await expect(phone.getText('Anchor dragging')).toBeVisible();
  await phone.tapButtons('Acknowledge');
  await expect(phone.getText('Still dragging')).toBeVisible();
  await phone.tapButtons('MOB');
  await expect(phone.getReadout('Distance, 0 metres')).toBeVisible();
});
