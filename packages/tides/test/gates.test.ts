import { DAY_MS } from '@skipper/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeClearance,
  createAlmanacSource,
  createStationSource,
  CURVE_STEP_MS,
  findGateSchedule,
  findLeastShortfall,
  getGateStatus,
  loadTideStations,
  padRange,
} from '../src';
import { createAlmanac, createCosineSource, DAY, formatTime, parseTimeMs } from './fixtures';

const SILL = { kind: 'depth', chartedDepthM: -4.2, draftM: 1.8, marginM: 0.5 } as const;
const RULE = { kind: 'rule', extremeType: 'high', startOffsetMin: -40, endOffsetMin: 120 } as const;
const describeWindows = ({ windows }) =>
  windows.map(({ startMs, endMs }) => `${formatTime(startMs)} ${formatTime(endMs)}`);

test('the windows of a sill are rounded inward and continue over midnight', () => {
  const schedule = findGateSchedule({ condition: SILL, source: createCosineSource() }, padRange(DAY, DAY_MS));
  expect(describeWindows(schedule)).toEqual(['08T20:15 09T01:00', '09T08:40 09T13:25', '09T21:05 10T01:50']);
  expect(getGateStatus(schedule, parseTimeMs('13:25')).state).toBe('open');
  expect(getGateStatus(schedule, parseTimeMs('13:26'))).toMatchObject({
    state: 'closed',
    nextWindow: schedule.windows[2],
  });
  expect(getGateStatus(schedule, parseTimeMs('03:00', '10'))).toEqual({
    state: 'closed',
    nextWindow: null,
    knownUntilMs: parseTimeMs('05:35', '10'),
  });
  expect(getGateStatus(schedule, parseTimeMs('12:00', '10')).state).toBe('unknown');
});

test('a window that the range or the data cuts has no known end there', () => {
  const { windows } = findGateSchedule({ condition: SILL, source: createCosineSource() }, DAY);
  expect(windows.map(({ isStartKnown, isEndKnown }) => [isStartKnown, isEndKnown])).toEqual([
    [false, true],
    [true, true],
    [true, false],
  ]);
  const source = createAlmanacSource(createAlmanac(createCosineSource().findExtremes(DAY).slice(0, 2)));
  expect(findGateSchedule({ condition: SILL, source }, DAY).windows).toEqual([
    { startMs: parseTimeMs('08:40'), endMs: parseTimeMs('11:00'), isStartKnown: true, isEndKnown: false },
  ]);
});

test('a neap tide leaves the sill 0.1 m short', () => {
  const source = createCosineSource(6.4, 3.8);
  expect(findGateSchedule({ condition: SILL, source }, DAY)).toMatchObject({ windows: [], unknownRanges: [] });
  expect(findLeastShortfall(SILL, source, DAY)).toMatchObject({ heightM: 6.4, shortfallM: 0.1 });
});

test('a rule needs only one high water, and is unknown near the next', () => {
  const source = createAlmanacSource(createAlmanac([{ type: 'high', timestampMs: parseTimeMs('16:30'), heightM: 6 }]));
  const schedule = findGateSchedule({ condition: RULE, source }, DAY);
  expect(describeWindows(schedule)).toEqual(['09T15:50 09T18:30']);
  const states = ['04:30', '15:49', '15:50', '18:30', '19:24'].map(
    (time) => getGateStatus(schedule, parseTimeMs(time)).state,
  );
  expect(states).toEqual(['unknown', 'closed', 'open', 'open', 'closed']);
  expect(() => findGateSchedule({ condition: { ...RULE, endOffsetMin: -60 }, source }, DAY)).toThrow(
    'endOffsetMin=-60',
  );
});

test('a gate with no source is unknown', () => {
  expect(getGateStatus(findGateSchedule({ condition: SILL, source: null }, DAY), DAY.startMs).state).toBe('unknown');
});

test('the windows at a station equal computeClearance at every sample', async () => {
  const stations = await loadTideStations();
  fc.assert(
    fc.property(
      fc.noBias(fc.nat(stations.length - 1)),
      fc.nat(288),
      fc.boolean(),
      (stationIndex, limitIndex, isBridge) => {
        const source = createStationSource(stations[stationIndex]);
        const heightM = source.predictHeightM(DAY.startMs + limitIndex * CURVE_STEP_MS);
        const condition = isBridge
          ? { kind: 'bridge', bridgeHeightM: 20, referenceLevelM: heightM, airDraftM: 19, marginM: 1 }
          : { ...SILL, chartedDepthM: 2.3 - heightM };
        const schedule = findGateSchedule({ condition, source }, DAY);
        for (let timestampMs = DAY.startMs; timestampMs <= DAY.endMs; timestampMs += CURVE_STEP_MS) {
          const { isSufficient } = computeClearance(condition, source.predictHeightM(timestampMs), source.allowanceM);
          expect(getGateStatus(schedule, timestampMs).state).toBe(isSufficient ? 'open' : 'closed');
        }
      },
    ),
    { numRuns: 40 },
  );
});
