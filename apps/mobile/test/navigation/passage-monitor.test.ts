import { HOUR_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import { advanceProgress } from '../../src/services/navigation/passage-progress';
import { startTestPhone } from '../support/test-phone';

/** Nautical miles east and north of the equator at 179°55′E, so that the route crosses the date line. */
const createPosition = (eastNm, northNm) => ({ lat: northNm / 60, lon: ((360 + (eastNm - 5) / 60) % 360) - 180 });
const ROUND_TRIP = Object.entries({ A: [0, 0], B: [10, 0], C: [10, 10], D: [0, 0] }).map(([id, offset]) => ({
  id,
  name: id,
  ...createPosition(...offset),
}));

async function startPassage() {
  const phone = await startTestPhone({ state: { permissions: { location: true } } });
  const moveBoat = (eastNm, northNm, sogKn = 5) =>
    phone.simulator.emitFix({ ...createPosition(eastNm, northNm), accuracyM: 5, sogKn });
  await moveBoat(0, 0);
  phone.services.passageMonitor.startPassage(
    await phone.services.passages.createPassage({ name: 'Trip', waypoints: ROUND_TRIP }),
  );
  await phone.simulator.advanceTime(HOUR_MS);
  return { phone, moveBoat, getState: () => phone.services.passageMonitor.store.getState() };
}

test.each([
  ['at the start', [0, 0.1], 'B'],
  ['before the start', [-3, 0], 'A'],
  ['beside the second leg', [11, 5], 'C'],
])('a boat %s first steers to %j: %s', (_, offset, targetId) => {
  expect(advanceProgress(ROUND_TRIP, null, createPosition(...offset)).targetId).toBe(targetId);
});

test('a waypoint passed abeam advances the leg; a step back holds; both survive a restart', async () => {
  const { phone, moveBoat, getState } = await startPassage();
  await moveBoat(9.97, -0.5);
  expect(getState().progress.targetId).toBe('B');
  await moveBoat(10.03, -0.5);
  await phone.restartApp();
  expect(getState().progress.targetId).toBe('C');
  phone.services.passageMonitor.selectTarget('B');
  await phone.restartApp();
  await moveBoat(10.05, -0.5);
  expect(getState().progress.targetId).toBe('B');
});

test('one wild fix changes no leg', async () => {
  const { moveBoat, getState } = await startPassage();
  for (const eastNm of [3, 200, 3, 3]) await moveBoat(eastNm, 0);
  expect(getState().progress.targetId).toBe('B');
});

test('SOG that swings between 4 and 8 kn averages 6 kn', async () => {
  const { phone, moveBoat, getState } = await startPassage();
  for (let second = 0; second < 90; second++) {
    await phone.simulator.advanceTime(1000);
    await moveBoat(3, 0, 6 + 2 * Math.sin(second));
  }
  expect(getState().smoothedSogKn).toBeCloseTo(6, 0.8);
});

test.each([
  [0.5, 'B'],
  [5, 'D'],
])('a boat that is on the last leg after %d h in the background steers to %s', async (hourCount, targetId) => {
  const { phone, moveBoat, getState } = await startPassage();
  await moveBoat(3, 0);
  await phone.simulator.setAppState('background');
  await phone.simulator.advanceTime(hourCount * HOUR_MS);
  await moveBoat(3, 3);
  await phone.simulator.setAppState('foreground');
  expect(getState().progress.targetId).toBe(targetId);
});
