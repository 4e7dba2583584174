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

test.each([
  { ageMs: 4 * MINUTE_MS, accuracyM: 5, delayMs: 2000, expectedLat: 50 },
  { ageMs: 180 * MINUTE_MS, accuracyM: 5, delayMs: 2000, expectedLat: 50.3 },
  { ageMs: 6 * MINUTE_MS, accuracyM: 5, delayMs: 7 * MINUTE_MS, expectedLat: 50 },
  { ageMs: 0, accuracyM: 900, delayMs: 2000, expectedLat: 50.3 },
  { ageMs: 0, accuracyM: 60, delayMs: MINUTE_MS, expectedLat: 50 },
])(
  'a mark with ageMs=$ageMs and accuracyM=$accuracyM, then a fix after $delayMs ms, targets lat=$expectedLat',
  async ({ ageMs, accuracyM, delayMs, expectedLat }) => {
    const phone = await startPhoneWithoutFix();
    await phone.simulator.emitFix({ lat: 50, lon: -2, accuracyM });
    await phone.simulator.advanceTime(ageMs);
    phone.services.mob.markPosition();
    await phone.simulator.advanceTime(delayMs);
    await phone.simulator.emitFix({ lat: 50.3, lon: -2, accuracyM: 5 });
    expect(listPositions(phone).map(([lat]) => lat)).toEqual([50, 50.3]);
    expect(getTargetMark(getEvent(phone)).position.lat).toBe(expectedLat);
  },
);

test('taps made before the database loads join the stored event', async () => {
  const phone = await startPhoneWithoutFix();
  await markAt(phone, 50);
  await phone.simulator.setPhoneState({ isDatabaseFailing: true });
  await phone.restartApp();
  await markAt(phone, 50.1);
  await phone.simulator.setPhoneState({ isDatabaseFailing: false });
  await markAt(phone, 50.2);
  await phone.simulator.advanceTime(30_000);
  expect(getTargetMark(getEvent(phone)).position.lat).toBe(50);
  await phone.restartApp();
  expect(listPositions(phone).map(([lat]) => lat)).toEqual([50, 50.1, 50.2]);
  phone.services.mob.closeEvent();
  await phone.restartApp();
  expect(getEvent(phone)).toBeNull();
});
