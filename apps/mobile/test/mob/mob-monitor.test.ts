import { MINUTE_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import { getTargetMark } from '../../src/services/mob/mob-state';
import { startTestPhone } from '../support/test-phone';

async function startPhoneWithoutFix() {
  const phone = await startTestPhone();
  await phone.simulator.runScenario('no-fix');
  await phone.simulator.setPermission('location', true);
  return phone;
}

async function markAt(phone, lat) {
  await phone.simulator.emitFix({ lat, lon: -2, accuracyM: 5 });
  phone.services.mob.markPosition();
}

const getEvent = (phone) => phone.services.mob.store.getState();
const listPositions = (phone) =>
  getEvent(phone).marks.map(({ position }) => position && [position.lat, position.fixOffsetMs]);

test('with no fix the time is saved, and the first fix is attached, also after a restart', async () => {
  const phone = await startPhoneWithoutFix();
  phone.services.mob.markPosition();
  expect(listPositions(phone)).toEqual([null]);
  await phone.simulator.advanceTime(20_000);
  await phone.restartApp();
  await phone.simulator.emitFix({ lat: 50, lon: -2, accuracyM: 5 });
  await phone.simulator.emitFix({ lat: 51, lon: -2, accuracyM: 5 });
  expect(listPositions(phone)).toEqual([[50, 20_000]]);
});

test('an old fix stays the target, and the first new fix is stored beside it', async () => {
  const phone = await startPhoneWithoutFix();
  await phone.simulator.emitFix({ lat: 50, lon: -2, accuracyM: 5 });
  await phone.simulator.advanceTime(4 * MINUTE_MS);
  phone.services.mob.markPosition();
  await phone.simulator.advanceTime(3000);
  await phone.simulator.emitFix({ lat: 50.01, lon: -2, accuracyM: 5 });
  await phone.restartApp();
  expect(listPositions(phone)).toEqual([
    [50, -240_000],
    [50.01, 3000],
  ]);
  expect(getTargetMark(getEvent(phone)).position.lat).toBe(50);
});

test.each([
  { intervalMs: 20_000, targetLat: 50 },
  { intervalMs: 61 * MINUTE_MS, targetLat: 51 },
])('a second tap after $intervalMs ms keeps both marks and steers to $targetLat', async ({ intervalMs, targetLat }) => {
  const phone = await startPhoneWithoutFix();
  await markAt(phone, 50);
  await phone.simulator.advanceTime(intervalMs);
  await markAt(phone, 51);
  expect(listPositions(phone)).toEqual([
    [50, 0],
    [51, 0],
  ]);
  expect(getTargetMark(getEvent(phone)).position.lat).toBe(targetLat);
});

test('a closed event does not return after a restart', async () => {
  const phone = await startPhoneWithoutFix();
  await markAt(phone, 50);
  phone.services.mob.closeEvent();
  await phone.restartApp();
  expect(getEvent(phone)).toBeNull();
});
