import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatClockTime, getDayRange, getIsoDate, HOUR_MS, roundToMinuteMs } from '../src';
import { computeLightLevel, computeMoonDay, computeSunDay, findNightIntervals } from '../src/astronomy';
import { convertMagneticToTrueDeg, convertTrueToMagneticDeg, isMagneticModelExpired } from '../src/magnetic';
import { findTimeZone } from '../src/time-zone';
import { positionArbitrary, timestampArbitrary } from './arbitraries';

const TONGA = { lat: -18.65, lon: -173.98333 };
const ORKNEY = { lat: 59, lon: -3 };
const SVALBARD = { lat: 78.22, lon: 15.65 };

test.each([
  [TONGA, '2027-07-01', 'sunriseMs', '07:09'],
  [TONGA, '2027-07-01', 'sunsetMs', '18:10'],
  [ORKNEY, '2027-06-21', 'sunriseMs', '03:59'],
  [ORKNEY, '2027-06-21', 'sunsetMs', '22:29'],
  [ORKNEY, '2027-06-21', 'civilDuskMs', '23:56'],
])('at %j on %s, %s is %s local time', (position, isoDate, eventName, expected) => {
  const timeZone = findTimeZone(position);
  const timestampMs = roundToMinuteMs(computeSunDay(position, isoDate, timeZone)[eventName]);
  expect([getIsoDate(timestampMs, timeZone), formatClockTime(timestampMs, timeZone)]).toEqual([isoDate, expected]);
});

test.each([
  [ORKNEY, '2027-06-21', { darkestLevel: 'nautical', nauticalDuskMs: null }],
  [SVALBARD, '2027-06-21', { darkestLevel: 'day', sunsetMs: null, daylightMs: 24 * HOUR_MS }],
  [SVALBARD, '2027-12-21', { brightestLevel: 'nautical', sunriseMs: null, daylightMs: 0 }],
])('computeSunDay describes the light at %j on %s', (position, isoDate, expected) => {
  expect(computeSunDay(position, isoDate, findTimeZone(position))).toMatchObject(expected);
});

test('light bands and night intervals partition the local day and agree with the altitude of the sun', () => {
  const sumDurationsMs = (ranges) => ranges.reduce((sumMs, range) => sumMs + Math.abs(range.endMs - range.startMs), 0);
  fc.assert(
    fc.property(positionArbitrary, timestampArbitrary, (position, timestampMs) => {
      fc.pre(Math.abs(position.lat) < 88);
      const timeZone = findTimeZone(position);
      const isoDate = getIsoDate(timestampMs, timeZone);
      const { startMs, endMs } = getDayRange(isoDate, timeZone);
      const { lightBands, daylightMs } = computeSunDay(position, isoDate, timeZone);
      expect(sumDurationsMs(lightBands)).toBe(endMs - startMs);
      expect(sumDurationsMs(findNightIntervals(position, startMs, endMs))).toBe(endMs - startMs - daylightMs);
      for (const band of lightBands.filter((candidate) => candidate.endMs - candidate.startMs > 600_000)) {
        expect(computeLightLevel(position, (band.startMs + band.endMs) / 2)).toBe(band.level);
      }
    }),
    { numRuns: 500 },
  );
});

test('a principal phase is named on its local day only, and the hemispheres see opposite sides lit', () => {
  // First quarter: 2027-01-15T20:34Z (US Naval Observatory).
  expect(computeMoonDay(ORKNEY, '2027-01-15', 'UTC')).toMatchObject({
    phaseName: 'first-quarter',
    illuminatedSide: 'right',
  });
  expect(computeMoonDay(TONGA, '2027-01-15', 'UTC+13')).toMatchObject({
    phaseName: 'waxing-crescent',
    illuminatedSide: 'left',
  });
});

test('005°M with 15° W variation is 350°T', () => {
  expect(convertMagneticToTrueDeg(5, -15)).toBe(350);
  expect(convertTrueToMagneticDeg(350, -15)).toBe(5);
});

test('the magnetic model expires at the start of 2030', () => {
  expect([Date.UTC(2030, 0) - 1, Date.UTC(2030, 0)].map(isMagneticModelExpired)).toEqual([false, true]);
});
