import { insertRows } from '../apps/mobile/test/logbook/support/sample-logbook.mts';
import { expect, test } from './support/fixtures';
import { armAlarm, emitFixesAt } from './support/test-boat';

test('a screen shows the present state after it was covered or in the background', async ({ openPhone }) => {
  const phone = await openPhone({ state: { staysMountedInBackground: true } });
  await armAlarm(phone);
  await phone.tapButtons('MOB');
  await emitFixesAt(phone, 20, 1);
  await phone.tapButtons('Recovered', 'Confirm');
  await expect(phone.getReadout('Distance to anchor, 20 metres')).toBeInViewport();

  await phone.simulator.setAppState('background');
  await emitFixesAt(phone, 30, 1);
  await phone.simulator.setPhoneState({ timeZone: 'Europe/Paris' });
  await expect(phone.getReadout('Distance to anchor, 20 metres')).toBeVisible();
  await phone.simulator.setAppState('foreground');
  await expect(phone.getReadout('Distance to anchor, 30 metres')).toBeVisible();
  await expect(phone.getText('Armed 20:42')).toBeVisible();

  await phone.simulator.setAppState('background');
  await phone.simulator.advanceTime(45_000);
  await phone.simulator.setAppState('foreground');
  await expect(phone.getText('Holding')).toBeHidden();
});

test("scrolling a control into view does not move a map's sheet", async ({ openPhone }) => {
  const phone = await openPhone();
  await armAlarm(phone);
  const handle = phone.getButton('Resize panel');
  await handle.click({ trial: true });
  const initialBox = await handle.boundingBox();
  await handle.evaluate((element) => element.scrollIntoView());
  expect(await handle.boundingBox()).toEqual(initialBox);
});

test('the Voice Recorder renders a screenful of 500 recordings, also while it is covered', async ({ openPhone }) => {
  const phone = await openPhone();
  const rows = Array.from({ length: 500 }, (_, index) => ({
    id: `recording-${index}`,
    updated_at_ms: index,
    recorded_at_ms: index,
    duration_ms: 5000,
    waveform: '123',
    transcript: `Note ${index}`,
  }));
  await insertRows(phone, 'voice_recordings', rows);
  await phone.tapButtons('Voice Recorder');
  await expect(phone.getField('Transcript')).toHaveValue('Note 499');
  const renderedRows = phone.page.locator('[aria-label$="not in the logbook"]');
  await renderedRows.first().click();
  await expect(phone.getField('Transcript')).toHaveValue('Note 498');
  await phone.tapButtons('MOB', 'Recovered');
  expect(await renderedRows.count()).toBeLessThan(30);
});
