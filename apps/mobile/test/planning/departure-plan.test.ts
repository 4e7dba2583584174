import { computeDistanceNm, DAY_MS, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { computeLightLevel } from '@skipper/geo/astronomy';
import { createAlmanacSource, findGateSchedule, getGateStatus } from '@skipper/tides';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAlmanac, createCosineSource, DAY, parseTimeMs } from '../../../../packages/tides/test/fixtures';
import { listPlanProblems } from '../../src/features/departure-window/departure-text';
import { describeGateArrival, describeWindAngle } from '../../src/features/passage/waypoint-text';
import { computeDeparturePlan } from '../../src/services/planning/departure-plan';
import { findLegWind } from '../../src/services/planning/leg-wind';

const nowMs = DAY.startMs;
const OPTIONS = { nowMs, requiresDaylight: false };
const SILL = { kind: 'depth', chartedDepthM: -4.2, draftM: 1.8, marginM: 0.5 };
const createRule = (extremeType, startOffsetMin, endOffsetMin) => ({
  kind: 'rule',
  extremeType,
  startOffsetMin,
  endOffsetMin,
});

function createSource(phaseMin = 0, extremeCount = 50) {
  const extremes = Array.from({ length: extremeCount }, (_, index) => ({
    timestampMs: nowMs - DAY_MS + (phaseMin + index * 373) * MINUTE_MS,
    heightM: 5 + (index % 2 === 0 ? 1 : -1) * (3 + Math.cos(index / 9)),
    type: index % 2 === 0 ? 'high' : 'low',
  }));
  return createAlmanacSource(createAlmanac(extremes));
}

const createGate = (name, condition, source = createSource()) => ({ id: name, name, condition, source });
const createPassage = (gates) => ({
  plannedSpeedKn: 5,
  waypoints: [
    { lat: 50, lon: -2 },
    { lat: 49.5, lon: -2, gates },
  ],
});
const listProblemTitles = (plan) => listPlanProblems(plan).map(({ title }) => title);

function searchByMinute({ waypoints, plannedSpeedKn }, gates, requiresDaylight) {
  let distanceNm = 0;
  const offsetsMs = waypoints.map((waypoint, index) => {
    distanceNm += computeDistanceNm(waypoints[index - 1] ?? waypoint, waypoint);
    return (distanceNm / plannedSpeedKn) * HOUR_MS;
  });
  const schedules = gates.map((gate) =>
    findGateSchedule(gate, { startMs: nowMs - DAY_MS, endMs: nowMs + 12 * DAY_MS }),
  );
  const ranges = { open: [], unknown: [], closed: [] };
  for (let timeMs = nowMs; timeMs <= nowMs + 7 * DAY_MS; timeMs += MINUTE_MS) {
    const states = gates.map(
      (gate, index) => getGateStatus(schedules[index], timeMs + offsetsMs[gate.waypointIndex]).state,
    );
    if (requiresDaylight && computeLightLevel(waypoints.at(-1), timeMs + offsetsMs.at(-1)) !== 'day')
      states.push('closed');
    const stateRanges = ranges[['closed', 'unknown'].find((state) => states.includes(state)) ?? 'open'];
    if (stateRanges.at(-1)?.endMs === timeMs - MINUTE_MS) stateRanges.at(-1).endMs = timeMs;
    else stateRanges.push({ startMs: timeMs, endMs: timeMs });
  }
  return ranges;
}

test('departure windows and unknown ranges equal a minute-by-minute search', () => {
  const createInteger = (min, max) => fc.integer({ min, max });
  const gateArbitrary = fc.record({
    waypointIndex: createInteger(0, 2),
    source: fc.tuple(createInteger(0, 745), fc.constantFrom(50, 50, 50, 17, 1)).map((args) => createSource(...args)),
    condition: fc.oneof(
      createInteger(-70, 10).map((depthDm) => ({ ...SILL, chartedDepthM: depthDm / 10 })),
      createInteger(11, 19).map((airDraftM) => ({
        kind: 'bridge',
        bridgeHeightM: 12,
        referenceLevelM: 9,
        airDraftM,
        marginM: 1,
      })),
      fc
        .tuple(fc.constantFrom('high', 'low'), createInteger(-360, 0), createInteger(1, 720))
        .map(([type, startMin, durationMin]) => createRule(type, startMin, startMin + durationMin)),
    ),
  });
  const inputArbitrary = fc.record({
    gates: fc.array(gateArbitrary, { maxLength: 4 }),
    offsets: fc.array(createInteger(0, 1000), { minLength: 3, maxLength: 3 }),
    plannedSpeedKn: createInteger(30, 120).map((tenths) => tenths / 10),
    requiresDaylight: fc.boolean(),
  });
  const outcomes = new Set();
  fc.assert(
    fc.property(inputArbitrary, ({ offsets, plannedSpeedKn, requiresDaylight, ...input }) => {
      const gates = input.gates.map((gate, index) => ({ ...gate, id: String(index), name: String(index) }));
      const waypoints = offsets.map((offset, index) => ({
        lat: 50 + offset / 1000,
        lon: -index / 3,
        gates: gates.filter(({ waypointIndex }) => waypointIndex === index),
      }));
      const plan = computeDeparturePlan({ waypoints, plannedSpeedKn }, gates, { nowMs, requiresDaylight });
      const expected = searchByMinute({ waypoints, plannedSpeedKn }, gates, requiresDaylight);
      expect(plan.windows).toEqual(expected.open);
      expect(plan.unknownRanges).toEqual(expected.unknown);
      const outcome = ['open', 'unknown', 'closed'].find((state) => expected[state].length > 0);
      expect(plan.blockingConstraints.length > 0).toBe(outcome === 'closed');
      outcomes.add(outcome);
    }),
    { numRuns: 150 },
  );
  expect(outcomes.size).toBe(3);
}, 60_000);

test('the gates that exclude every departure are named, without the others', () => {
  const gates = [
    createGate('Bar', { ...SILL, chartedDepthM: 5 }),
    createGate('Race', createRule('high', -60, 60)),
    createGate('Lock', createRule('low', -60, 60)),
    createGate('Sill', { ...SILL, chartedDepthM: -9 }),
  ];
  const findProblems = (attachedGates) =>
    listProblemTitles(computeDeparturePlan(createPassage(attachedGates), gates, OPTIONS));
  expect(findProblems(gates.slice(0, 2))).toEqual([]);
  expect(findProblems(gates.slice(0, 3))).toEqual(['Race and Lock rule out every departure']);
  expect(findProblems(gates)).toEqual(['Sill rules out every departure']);
});

test.each([
  { savedGates: [], expected: 'Deleted: Sill' },
  { savedGates: [createGate('Sill', SILL, null)], expected: 'Tides missing for Sill' },
])('no window is offered when $expected', ({ savedGates, expected }) => {
  const plan = computeDeparturePlan(createPassage([{ id: 'Sill', name: 'Sill' }]), savedGates, OPTIONS);
  expect(plan.windows).toEqual([]);
  expect(listProblemTitles(plan)).toEqual([expected]);
});

test.each([
  ['08:39', '09', '1 min early'],
  ['08:40', '09', 'open'],
  ['13:25', '09', 'open'],
  ['13:25:10', '09', '1 min late'],
  ['14:19', '09', '54 min late'],
  ['20:41', '09', '24 min early'],
  ['12:00', '10', 'not known'],
])('an arrival at %s on day %s is "%s"', (time, day, expected) => {
  const schedule = findGateSchedule(
    { condition: SILL, source: createCosineSource() },
    { ...DAY, endMs: nowMs + 2 * DAY_MS },
  );
  expect(describeGateArrival(schedule, parseTimeMs(time, day), 'UTC').status).toBe(expected);
});

test.each([
  [350, 35, '45° to starboard'],
  [10, 250, '120° to port'],
  [197, 197, 'dead ahead'],
  [197, 17, 'dead astern'],
])('on course %d a wind from %d is %s', (courseDeg, windFromDeg, expected) => {
  expect(describeWindAngle(courseDeg, windFromDeg)).toBe(expected);
});

test('findLegWind returns the strongest covered sample with its time and course', async () => {
  const leg = { from: { lat: 50, lon: 0 }, to: { lat: 49, lon: 0 }, startMs: 0, endMs: 8 * HOUR_MS };
  const createOutlook = (minimumLat) => ({
    sampleWinds: async (queries) =>
      queries.map(({ position, timeMs }) => (position.lat > minimumLat ? { windSpeedKn: timeMs / HOUR_MS } : null)),
  });
  expect(await findLegWind(createOutlook(48), leg)).toMatchObject({
    windSpeedKn: 8,
    courseDeg: expect.closeTo(180, 6),
    isLegCovered: true,
  });
  expect(await findLegWind(createOutlook(49.4), leg)).toMatchObject({ timeMs: 4 * HOUR_MS, isLegCovered: false });
  expect(await findLegWind(createOutlook(51), leg)).toBeNull();
});
