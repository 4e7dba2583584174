import { expect, test } from 'vitest';
import { acknowledgeAlarms, armWatch, emitFixesAt, listNotificationTitles } from '../../../../test-support/anchoring';
import { startTestPhone } from '../support/test-phone';

async function startSettledPhone(values) {
  const phone = await startTestPhone();
  await armWatch(phone, { radiusM: 62, depthM: 5, boatLengthM: 10, ...values });
  await moveBoat(phone, 33, 33);
  return phone;
}

/** Moves the boat evenly in 30 min. */
async function moveBoat(phone, startDistanceM, endDistanceM) {
  for (let stepIndex = 1; stepIndex <= 180; stepIndex++) {
    await phone.simulator.advanceTime(10_000);
    await emitFixesAt(phone, startDistanceM + ((endDistanceM - startDistanceM) * stepIndex) / 180, 1);
  }
}

test('a creeping anchor gives the warning with its own sound, and the alarm although the warning was dismissed', async () => {
  const phone = await startSettledPhone({ rodeM: 30 });
  await moveBoat(phone, 33, 55);
  expect(phone.hardware.speaker.output.getState().sound).toBe('warning');
  await acknowledgeAlarms(phone);
  await moveBoat(phone, 55, 70);
  expect(phone.hardware.speaker.output.getState().sound).toBe('alarm');
  expect(listNotificationTitles(phone)).toEqual(['Anchor may be dragging', 'Anchor dragging']);
});

test.each([
  ['more rode was entered', { rodeM: 30 }, (services) => services.anchor.adjustWatch({ rodeM: 52 })],
  ['the warning is off', { rodeM: 30 }, (services) => services.anchorOptions.isDragWarningEnabled.setValue(false)],
  ['the rode is unknown', {}, () => {}],
])('there is no warning when %s', async (_, values, prepareServices) => {
  const phone = await startSettledPhone(values);
  prepareServices(phone.services);
  await moveBoat(phone, 33, 33);
  await moveBoat(phone, 33, 55);
  expect(listNotificationTitles(phone)).toEqual([]);
});
