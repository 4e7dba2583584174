import { roundToMinuteMs } from '@skipper/geo';
import { expect, test } from 'vitest';
import {
  createAlmanacSource,
  findHeightBounds,
  findHeightCrossings,
  formatTimeOffset,
  parseTimeOffsetMin,
  validateAlmanac,
} from '../src';
import { createAlmanac, createCosineSource, DAY, formatTime, parseTimeMs } from './fixtures';

const createExtreme = (type, clockTime, heightM, day?) => ({ type, timestampMs: parseTimeMs(clockTime, day), heightM });
const TIME_COLUMNS = { firstTimeMin: 0, firstDifferenceMin: -20, secondTimeMin: 360, secondDifferenceMin: 10 };
const SECONDARY_PORT = {
  high: { ...TIME_COLUMNS, springHeightM: 6.8, springDifferenceM: -0.6, neapHeightM: 5.2, neapDifferenceM: -0.2 },
  low: { ...TIME_COLUMNS, springHeightM: 0.8, springDifferenceM: 0, neapHeightM: 2, neapDifferenceM: 0.3 },
};

test.each([
  ['high', '03:00', 6, '09T02:55', 5.6],
  ['high', '22:00', 7.2, '09T21:50', 6.5],
  ['low', '18:00', 1.2, '09T18:10', 1.3],
])('secondary port differences move the %s water at %s', (type, clockTime, heightM, expectedTime, expectedM) => {
  // London's summer time must not shift the table's columns.
  for (const tableTimeZone of ['UTC', 'Europe/London']) {
    const almanac = createAlmanac([createExtreme(type, clockTime, heightM)], {
      secondaryPort: SECONDARY_PORT,
      tableTimeZone,
    });
    validateAlmanac(almanac);
    const [extreme] = createAlmanacSource(almanac).findExtremes(DAY);
    expect(formatTime(extreme.timestampMs)).toBe(expectedTime);
    expect(extreme.heightM).toBeCloseTo(expectedM, 6);
  }
});

test('there is no height outside the entries or across omitted ones', () => {
  const source = createAlmanacSource(
    createAlmanac([
      createExtreme('high', '06:00', 5),
      createExtreme('low', '00:00', 1),
      createExtreme('low', '00:40', 1, '10'),
    ]),
  );
  expect(source.predictHeightM(parseTimeMs('02:00'))).toBeCloseTo(2, 9);
  expect(source.predictHeightM(parseTimeMs('06:00'))).toBe(5);
  expect(source.predictHeightM(DAY.startMs - 1)).toBeNull();
  expect(source.predictHeightM(parseTimeMs('06:01'))).toBeNull();
  expect(findHeightBounds(source, DAY)).toBeNull();
  expect(findHeightCrossings(source, 3, DAY).map(({ type }) => type)).toEqual(['rising']);
});

test('findHeightCrossings returns the times of a height', () => {
  const describeCrossings = (heightM) =>
    findHeightCrossings(createCosineSource(), heightM, DAY).map(
      ({ timestampMs, type }) => `${formatTime(roundToMinuteMs(timestampMs))} ${type}`,
    );
  expect(describeCrossings(6.5)).toEqual([
    '09T01:02 falling',
    '09T08:37 rising',
    '09T13:27 falling',
    '09T21:02 rising',
  ]);
  expect(describeCrossings(9.2)).toEqual(['09T11:02 high', '09T23:27 high']);
  expect(describeCrossings(9.201)).toEqual([]);
});

test('findHeightBounds includes the ends of the range', () => {
  const { lowest, highest } = findHeightBounds(createCosineSource(), {
    startMs: parseTimeMs('10:00'),
    endMs: parseTimeMs('13:00'),
  });
  expect(highest.heightM).toBe(9.2);
  expect(lowest.heightM).toBeCloseTo(7.33, 2);
});

test.each([
  ['at least one', []],
  ['must be the higher', [createExtreme('high', '03:00', 1), createExtreme('low', '09:00', 5)]],
  ['less than an hour', [createExtreme('high', '03:00', 5), createExtreme('low', '03:00', 1)]],
  ['too close', [createExtreme('high', '03:00', 5), createExtreme('high', '09:00', 1)]],
])('validateAlmanac reports "%s"', (expectedMessage, extremes) => {
  expect(() => validateAlmanac(createAlmanac(extremes))).toThrow(expectedMessage);
});

test.each([
  ['different columns', { secondTimeMin: 720 }],
  ['MHWS must be higher', { neapHeightM: 6.8 }],
])('validateAlmanac reports "%s" for a secondary port', (expectedMessage, changes) => {
  const secondaryPort = { ...SECONDARY_PORT, high: { ...SECONDARY_PORT.high, ...changes } };
  expect(() => validateAlmanac(createAlmanac([createExtreme('high', '03:00', 6)], { secondaryPort }))).toThrow(
    expectedMessage,
  );
});

test.each([
  ['−0:40', -40],
  ['-0040', -40],
  ['+0130', 90],
  ['1,30', 90],
  ['40', 40],
  ['2 h', 120],
  ['5 min', 5],
  ['0', 0],
])('parseTimeOffsetMin reads %s', (text, expectedMin) => {
  expect(parseTimeOffsetMin(text)).toBe(expectedMin);
  expect(parseTimeOffsetMin(formatTimeOffset(expectedMin))).toBe(expectedMin);
});

test.each(['2', '130', '1.5', '0075', '-'])('parseTimeOffsetMin refuses %s', (text) => {
  expect(() => parseTimeOffsetMin(text)).toThrow('minutes');
});
