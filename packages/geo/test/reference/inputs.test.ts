import { describe, expect, test } from 'vitest';
import { readReferenceJson } from '../../../../test-support/reference-data';
import * as geo from '../../src';

const QUANTITY_PARSERS = {
  length: ({ text, defaultUnit }) => ({ lengthM: geo.parseLengthM(text, defaultUnit) }),
  chartedDepth: ({ text, defaultUnit }) => ({ depthM: geo.parseChartedDepthM(text, defaultUnit) }),
  tideHeight: ({ text, defaultUnit }) => ({ heightM: geo.parseTideHeightM(text, defaultUnit) }),
  distance: ({ text, defaultUnit }) => ({ distanceNm: geo.parseDistanceNm(text, defaultUnit) }),
  speed: ({ text, defaultUnit }) => ({ speedKn: geo.parseSpeedKn(text, defaultUnit) }),
  duration: ({ text }) => ({ durationMin: geo.parseDurationMin(text) }),
  clockTime: ({ text }) => geo.parseClockTime(text),
  localTime: ({ text, date, timeZone }) => ({
    timestamp: new Date(geo.parseLocalTimeMs(text, date, timeZone)).toISOString().replace('.000', ''),
  }),
  bearing: ({ text }) => geo.parseBearing(text),
  pressure: ({ text, defaultUnit }) => ({ pressureHpa: geo.parsePressureHpa(text, defaultUnit) }),
  scope: ({ text }) => ({ ratio: geo.parseScopeRatio(text) }),
};

function expectWithin(actual, expected, tolerance) {
  if (typeof expected === 'number') expect(Math.abs((actual ?? NaN) - expected)).toBeLessThanOrEqual(tolerance);
  else expect(actual).toBe(expected);
}

function expectResult(parseText, { expected, error }) {
  if (error) return expect(parseText).toThrow(geo.InputError);
  const actual = parseText();
  expect(Object.keys(actual)).toEqual(Object.keys(expected));
  for (const key of Object.keys(expected)) expectWithin(actual[key], expected[key], 1e-6);
}

test.each(readReferenceJson('inputs/coordinates.json'))('parseCoordinates($text)', (testCase) => {
  expectResult(() => geo.parseCoordinates(testCase.text), testCase);
});

test.each(readReferenceJson('inputs/quantities.json'))('the $kind parser reads $text', (testCase) => {
  expectResult(() => QUANTITY_PARSERS[testCase.kind](testCase), testCase);
});

describe('geodesy matches GeographicLib', () => {
  const { inverse, direct } = readReferenceJson('inputs/geodesy.json');

  test.each(inverse)('inverse: $name', ({ from, to, expected }) => {
    const rhumbLine = geo.computeRhumbLine(from, to);
    expectWithin(geo.computeDistanceNm(from, to), expected.distanceNm, 1e-6);
    expectWithin(geo.computeBearingDeg(from, to), expected.initialBearingDeg, 1e-4);
    expectWithin(rhumbLine.distanceNm, expected.rhumbDistanceNm, 1e-6);
    expectWithin(rhumbLine.bearingDeg, expected.rhumbBearingDeg, 1e-4);
  });

  test.each(direct)('direct: $name', ({ from, bearingDeg, distanceM, expected }) => {
    const destination = geo.computeDestination(from, bearingDeg, distanceM);
    expectWithin(destination.lat, expected.lat, 1e-7);
    expectWithin(destination.lon, expected.lon, 1e-7);
  });
});
