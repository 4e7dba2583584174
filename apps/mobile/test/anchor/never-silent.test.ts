import { computeDestination } from '@skipper/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { acknowledgeAlarms, ANCHOR, armWatch } from '../../../../test-support/anchoring';
import { startTestPhone } from '../support/test-phone';

const createStep = (type, values = {}, weight = 1) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...values }),
});
const stepArbitrary = fc.oneof(
  createStep('fix', { distanceM: fc.constantFrom(10, 48, 75, 300, 300), accuracyM: fc.constantFrom(3, 3, 40, 80) }, 8),
  createStep('gap', { seconds: fc.integer({ min: 1, max: 130 }) }, 3),
  createStep('acknowledge', {}, 2),
  createStep('edit', { radiusM: fc.constantFrom(20, 40, 100) }),
  createStep('clock', { offsetMs: fc.integer({ min: -7_200_000, max: 7_200_000 }) }),
  createStep('restart'),
  createStep('background'),
);

/** Applies step to the phone, and to a model of the rule that shares no code with the app. */
async function runStep(phone, model, step) {
  const isOutside = ({ distanceM, accuracyM }) => distanceM > model.radiusM + Math.min(accuracyM, 30);
  if (step.type === 'gap') await phone.simulator.advanceTime(step.seconds * 1000);
  if (step.type === 'clock') await phone.simulator.setPhoneState({ wallClockOffsetMs: step.offsetMs });
  if (step.type === 'background') await phone.simulator.setAppState('background');
  if (step.type === 'fix') {
    await phone.simulator.advanceTime(1000);
    await phone.simulator.emitFix({ ...computeDestination(ANCHOR, 0, step.distanceM), accuracyM: step.accuracyM });
    if (step.accuracyM > 50) return;
    Object.assign(model, { fix: step, timeoutStartMs: phone.time.getTimeMs() });
    model.outsideCount = isOutside(step) ? model.outsideCount + 1 : 0;
  }
  if (step.type === 'acknowledge' && phone.simulator.getAlarmOutput().isPlaying) {
    model.acknowledgedMs = phone.time.getTimeMs();
    await acknowledgeAlarms(phone);
  }
  if (step.type === 'edit') {
    model.radiusM = step.radiusM;
    if (model.fix && !isOutside(model.fix)) model.outsideCount = 0;
    phone.services.anchor.adjustWatch({ radiusM: step.radiusM });
  }
  if (step.type === 'restart') {
    // A restart keeps a cause that is established, and starts counting again toward one that is not.
    if (model.outsideCount < 3) model.outsideCount = 0;
    if (phone.time.getTimeMs() - model.timeoutStartMs < 120_000) model.timeoutStartMs = phone.time.getTimeMs();
    model.fix = null;
    await phone.simulator.runScenario('no-fix');
    await phone.restartApp();
  }
}

test('a boat outside the circle, or without GPS, is silent only for 60 s after an acknowledgement', async () => {
  const checkCounts = { dragging: 0, gpsLost: 0 };
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }), async (steps) => {
    const phone = await startTestPhone();
    await armWatch(phone);
    const timeoutStartMs = phone.time.getTimeMs();
    const model = { radiusM: 40, outsideCount: 0, fix: null, timeoutStartMs, acknowledgedMs: -Infinity };
    for (const step of steps) {
      await runStep(phone, model, step);
      await phone.waitUntilIdle();
      const nowMs = phone.time.getTimeMs();
      const cause = model.outsideCount >= 3 ? 'dragging' : nowMs - model.timeoutStartMs >= 120_000 && 'gpsLost';
      if (!cause || nowMs - model.acknowledgedMs < 60_000) continue;
      checkCounts[cause]++;
      expect(phone.simulator.getAlarmOutput().isPlaying, cause).toBe(true);
    }
    expect(phone.loggedErrors).toEqual([]);
  });
  await fc.assert(property, { numRuns: 100 });
  expect(Math.min(checkCounts.dragging, checkCounts.gpsLost)).toBeGreaterThan(20);
});
