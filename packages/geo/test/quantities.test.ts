import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as geo from '../src';

test.each([
  ['parseLengthM', '6½', 'ft', 1.9812],
  ['parseLengthM', '6¹⁄₂ ft', 'm', 1.9812],
  ['parseDistanceNm', '1852 fathoms', 'nm', 1.8288],
  ['parseLengthM', '6-1/2 FEET', 'm', 1.9812],
  ['parseLengthM', '¾ fathom', 'm', 1.3716],
  ['parseLengthM', `6'-6''`, 'm', 1.9812],
  ['parseLengthM', '6′ 6½″', 'm', 1.9939],
  ['parseLengthM', '6 ft. 6 in.', 'm', 1.9812],
  ['parseLengthM', '6 feet and 6 inches', 'm', 1.9812],
  ['parseLengthM', '78"', 'm', 1.9812],
  ['parseLengthM', '1m05', 'ft', 1.05],
  ['parseLengthM', '1 m 5 cm', 'ft', 1.05],
  ['parseLengthM', ',5', 'm', 0.5],
  ['parseLengthM', '1.200', 'm', 1.2],
  ['parseLengthM', '\u200e٢٫٥\u00a0Meters', 'ft', 2.5],
  ['parseChartedDepthM', 'dr. 0,8', 'm', -0.8],
  ['parseChartedDepthM', 'dries .5', 'm', -0.5],
  ['parseChartedDepthM', '1.2m (dries)', 'ft', -1.2],
  ['parseTideHeightM', `–1'6"`, 'm', -0.4572],
  ['parseDistanceNm', '1852 Metres', 'nm', 1],
  ['parseDistanceNm', '2 nautical miles', 'km', 2],
  ['parseDistanceNm', '2 miles', 'nm', 2],
  ['parseDistanceNm', '1 M 3 cables', 'km', 1.3],
  ['parseDistanceNm', '1.852', 'km', 1],
  ['parseSpeedKn', '1.852 KPH', 'kn', 1],
  ['parseSpeedKn', '1852 metres per second', 'kn', 3600],
  ['parsePressureHpa', '101.3 kPa', 'inHg', 1013],
  ['parsePressureHpa', '750', 'mmHg', 999.918],
  ['parseDurationMin', '1:30:30', undefined, 90.5],
  ['parseDurationMin', '1 day, 2 hours and 5 minutes', undefined, 1565],
  ['parseDurationMin', '½ h', undefined, 30],
  ['parseScopeRatio', '5 to 1', undefined, 5],
  ['parseScopeRatio', '4½:1', undefined, 4.5],
  ['parseScopeRatio', '×4', undefined, 4],
  ['parseSignedNumber', '−2,5', undefined, -2.5],
])('%s(%j, %s) returns %d', (parserName, text, defaultUnit, expected) => {
  expect(geo[parserName](text, defaultUnit)).toBeCloseTo(expected, 9);
});

test.each([
  ['parseLengthM', '12,500 m', 'm', /12500 or 12.5/],
  ['parseLengthM', '1,200.5', 'm', /not a number/],
  ['parseLengthM', '0x10', 'm', /not a number/],
  ['parseLengthM', 'Infinity', 'm', /not a number/],
  ['parseLengthM', '4₂', 'm', /not a number/],
  ['parseLengthM', '1 200', 'm', /more than one/],
  ['parseLengthM', '5m-60', 'm', /more than one/],
  ['parseLengthM', '5 m 6 m', 'm', /more than one/],
  ['parseLengthM', '6.5 ft 3', 'm', /more than one/],
  ['parseLengthM', '1m5', 'm', /two digits/],
  ['parseLengthM', '61/2', 'ft', /fraction/],
  ['parseLengthM', '1/0', 'ft', /fraction/],
  ['parseLengthM', '2 fm 6 ft', 'm', /Feet must be less than 6/],
  ['parseLengthM', '−2', 'm', /negative/],
  ['parseChartedDepthM', '-1 drying', 'm', /not both/],
  ['parseChartedDepthM', '1.2-', 'm', /not a number/],
  ['parseTideHeightM', '--1', 'm', /not a number/],
  ['parseDistanceNm', '2 miles', 'km', /nautical or statute/],
  ['parsePressureHpa', '1013', 'inHg', /25.2 and 32.4 inHg/],
  ['parseDurationMin', '1:5', undefined, /two digits/],
  ['parseScopeRatio', '5:2', undefined, /must be 1/],
  ['parseScopeRatio', '0.5:1', undefined, /below 1/],
  ['parseBearing', '-5', undefined, /negative/],
  ['parseBearing', '045 C', undefined, /not a bearing/],
])('%s(%j, %s) throws %s', (parserName, text, defaultUnit, expectedMessage) => {
  expect(() => geo[parserName](text, defaultUnit)).toThrow(expectedMessage);
});

test.each([
  ['east', 90, 'true'],
  ['South-West', 225, 'true'],
  ['nnw mag', 337.5, 'magnetic'],
  ['005º(M)', 5, 'magnetic'],
  ['187,44 degrees true', 187.44, 'true'],
])('parseBearing(%j) returns %d %s', (text, bearingDeg, reference) => {
  expect(geo.parseBearing(text)).toEqual({ bearingDeg, reference });
});

test('parseLengthM inverts formatFeetAndInches', () => {
  fc.assert(
    fc.property(fc.nat(2000), (inches) => {
      expect(geo.parseLengthM(geo.formatFeetAndInches(inches * 0.0254), 'm')).toBeCloseTo(inches * 0.0254, 9);
    }),
  );
});

const FRAGMENTS = `0|1|12|59|60|180|1013|.|,| | |-|+|/|:|°|'|"|½|m|ft|h|N|S|E|W|lat|lon|dries|utc|pm|jun|geo:|?q=|%E2|\n`;
const textArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.string({ unit: fc.constantFrom(...FRAGMENTS.split('|')), maxLength: 9 }) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const isNonNegative = (value) => Number.isFinite(value) && value >= 0;

test.each([
  ['parseCoordinates', [], geo.isValidPosition],
  ['parseLengthM', ['ft'], isNonNegative],
  ['parseChartedDepthM', ['m'], Number.isFinite],
  ['parseTideHeightM', ['m'], Number.isFinite],
  ['parseDistanceNm', ['nm'], isNonNegative],
  ['parseSpeedKn', ['kn'], isNonNegative],
  ['parsePressureHpa', ['hPa'], (pressureHpa) => pressureHpa >= 850 && pressureHpa <= 1100],
  ['parseDurationMin', [], isNonNegative],
  ['parseBearing', [], ({ bearingDeg }) => bearingDeg >= 0 && bearingDeg < 360],
  ['parseScopeRatio', [], (ratio) => ratio >= 1],
  ['parseSignedNumber', [], Number.isFinite],
  ['parseClockTime', [], ({ minuteOfDay }) => minuteOfDay >= 0 && minuteOfDay <= 1440],
  ['parseLocalTimeMs', ['2027-10-31', 'Europe/London'], Number.isFinite],
  ['parseDate', ['2027-06-09'], (isoDate) => /^\d{4}-\d\d-\d\d$/.test(isoDate)],
])('%s returns a valid value or throws InputError for any text', (parserName, otherArguments, isValid) => {
  expect(() => geo[parserName]('1 '.repeat(1e6), ...otherArguments)).toThrow(/too long/);
  fc.assert(
    fc.property(textArbitrary, (text) => {
      try {
        return isValid(geo[parserName](text, ...otherArguments));
      } catch (error) {
        return error instanceof geo.InputError && !/undefined|NaN/.test(error.message);
      }
    }),
    { numRuns: 3000 },
  );
});
