import { findWindShifts } from '@skipper/anchor';
import { DAY_MS, HOUR_MS } from '@skipper/geo';
import { createAlmanacSource } from '@skipper/tides';
import { expect, test } from 'vitest';
import { createAlmanac, parseTimeMs } from '../../../../packages/tides/test/fixtures';
import { createOutlookFormatter, listAdvice, listDataGaps } from '../../src/features/outlook/outlook-advice';
import { createUnitFormatter, DEFAULT_UNIT_PREFERENCES } from '../../src/format/unit-formatter';
import { computeAnchorOutlook } from '../../src/services/planning/anchor-outlook';
import { resolveDepartureMs, resolveStay } from '../../src/services/planning/stay-service';
import { startTestPhone } from '../support/test-phone';

const nowMs = parseTimeMs('19:42');
const formatter = createOutlookFormatter(createUnitFormatter(DEFAULT_UNIT_PREFERENCES), nowMs, 'UTC');
/** 5.0 m at nowMs. */
const source = createAlmanacSource(
  createAlmanac([
    { timestampMs: parseTimeMs('16:42'), heightM: 0.8, type: 'low' },
    { timestampMs: parseTimeMs('22:42'), heightM: 9.2, type: 'high' },
    { timestampMs: parseTimeMs('04:34', '10'), heightM: 1, type: 'low' },
    { timestampMs: parseTimeMs('11:00', '10'), heightM: 9, type: 'high' },
  ]),
);
const vessel = { lengthM: 11, draftM: 1.8, bowHeightM: 1.2, rodeLengthM: 60, rodeType: 'chain', defaultScope: 4 };
const range = { startMs: nowMs, endMs: parseTimeMs('09:00', '10') };
const createSounding = (depthM) => ({ depthM, measuredAtMs: nowMs });
const createWindPoints = (...samples) =>
  samples.map((sample, index) => ({
    timestampMs: parseTimeMs('20:00') + index * HOUR_MS,
    sample: sample && {
      windSpeedKn: 10,
      gustKn: 14,
      windFromDeg: 225,
      source: { kind: 'forecast', runTimeMs: nowMs },
      ...sample,
    },
  }));
const computeOutlook = (overrides = {}) =>
  computeAnchorOutlook({
    range,
    source,
    vessel,
    sounding: createSounding(7),
    rodeM: 49.6,
    marginM: 1,
    watch: null,
    stationDistanceNm: null,
    windPoints: createWindPoints({}, {}),
    ...overrides,
  });
const listTitles = (items) => items.map(({ title }) => title);

test('a night in an 8 m range has its rode, swing and clearance, and no advice', () => {
  const outlook = computeOutlook();
  expect(outlook.highWater).toMatchObject({ depthM: 11.2, requiredRodeM: 49.6 });
  expect(outlook.lowWater).toEqual({ depthM: 3, clearanceM: 1.2, swingRadiusM: expect.closeTo(60.4, 1) });
  expect([...listAdvice(outlook, formatter), ...listDataGaps(outlook, formatter)]).toEqual([]);
});

test('a depth is reduced from the time of its measurement', () => {
  const outlook = computeOutlook({ range: { ...range, startMs: parseTimeMs('22:42') } });
  expect([outlook.highWater.depthM, outlook.lowWater.depthM]).toEqual([11.2, 3]);
});

test('the allowance of a source raises high water and lowers low water', () => {
  const outlook = computeOutlook({ source: { ...source, allowanceM: 0.5 } });
  expect([outlook.highWater.requiredRodeM, outlook.lowWater.clearanceM]).toEqual([51.6, 0.7]);
});

test.each([
  ['Aground by 0.3 m at 04:34', { sounding: createSounding(5.5) }],
  ['Aground at 04:34', { sounding: createSounding(3), vessel: { ...vessel, draftM: null } }],
  ['Only 0.9 m under the keel at 04:34', { sounding: createSounding(6.7) }],
  ['Let out 2 m more chain', { rodeM: 47.6 }],
  ['Needs 2 m more chain than you carry', { vessel: { ...vessel, defaultScope: 5 } }],
  ['Widen the alarm circle to 61 m', { watch: { radiusM: 60 } }],
  ['Gusts to 25 kn at 21:00', { windPoints: createWindPoints({}, { gustKn: 25 }) }],
  ['Wind veers 90° around 21:00', { windPoints: createWindPoints({}, { windFromDeg: 275 }, { windFromDeg: 315 }) }],
])('advice: %s', (expected, overrides) => {
  expect(listTitles(listAdvice(computeOutlook(overrides), formatter))).toEqual([expected]);
});

test.each([
  ['No depth', { sounding: null }],
  [
    'Depth is 2 d old',
    { sounding: { depthM: 7, measuredAtMs: nowMs - 2 * DAY_MS }, source: { ...source, predictHeightM: () => 5 } },
  ],
  ['No sounder offset', { sounding: { depthM: 7, measuredAtMs: nowMs, sounder: { hasOffset: false } } }],
  ['No rode', { rodeM: null }],
  ['No draft', { vessel: { ...vessel, draftM: null } }],
  ['No tide', { source: null }],
  ['Tides missing for Test port', { range: { ...range, endMs: parseTimeMs('11:01', '10') } }],
  ['Tides missing for Test port', { sounding: { depthM: 7, measuredAtMs: parseTimeMs('16:00') } }],
  ['Test port is 16 nm away', { source: { ...source, station: {} }, stationDistanceNm: 16 }],
  ['No wind forecast', { windPoints: createWindPoints(null, null) }],
  ['Wind forecast is incomplete', { windPoints: createWindPoints({}, null) }],
  ['No gust forecast', { windPoints: createWindPoints({ gustKn: null }) }],
  [
    'GRIB file is 19 h old',
    { windPoints: createWindPoints({ source: { kind: 'grib', runTimeMs: nowMs - 19 * HOUR_MS } }) },
  ],
])('data gap: %s', (expected, overrides) => {
  expect(listTitles(listDataGaps(computeOutlook(overrides), formatter))).toEqual([expected]);
});

test.each([
  { directionsDeg: [200, 244, 200], expected: [] },
  { directionsDeg: [340, 10, 0, 40], expected: [60] },
  { directionsDeg: [220, 170, 160, 230, 300], expected: [-60, 140] },
  { directionsDeg: [0, 90, 180], windSpeedKn: 4, expected: [] },
])('findWindShifts returns $expected for $directionsDeg', ({ directionsDeg, windSpeedKn = 10, expected }) => {
  const winds = directionsDeg.map((windFromDeg, timestampMs) => ({ timestampMs, windFromDeg, windSpeedKn }));
  expect(findWindShifts(winds).map(({ rotationDeg }) => rotationDeg)).toEqual(expected);
});

test('a past departure is replaced by the next 09:00 that is at least 4 h away', () => {
  expect(resolveDepartureMs(nowMs + 1, nowMs, 'UTC')).toBe(nowMs + 1);
  expect(resolveDepartureMs(nowMs, nowMs, 'Europe/London')).toBe(parseTimeMs('08:00', '10'));
  expect(resolveDepartureMs(null, parseTimeMs('02:00'), 'UTC')).toBe(parseTimeMs('09:00'));
  expect(resolveDepartureMs(null, parseTimeMs('08:00'), 'UTC')).toBe(parseTimeMs('09:00', '10'));
});

test('a sounding survives a restart, and applies neither elsewhere nor to a later watch', async () => {
  const phone = await startTestPhone({ time: '2027-06-09T19:42:00Z', state: { scenario: null } });
  const position = { lat: 50, lon: -5 };
  const getSounding = (watch, boatPosition) =>
    resolveStay(phone.services.stay.store.getState(), watch, boatPosition).sounding;
  phone.services.anchor.dropAnchor(position, { radiusM: 50 });
  phone.services.stay.updateStay({ sounding: createSounding(7) });
  await phone.simulator.advanceTime(60_000);
  await phone.restartApp();
  expect(getSounding(phone.services.anchor.store.getState().watch, position)).toEqual(createSounding(7));
  expect(getSounding(null, { ...position, lat: 50.01 })).toBeNull();
  expect(getSounding({ droppedAtMs: nowMs + 2 * HOUR_MS }, position)).toBeNull();
  phone.services.anchor.endWatch();
  expect(getSounding(null, position)).toBeNull();
});
