import { expect, test } from 'vitest';
import { computePercentile } from '../../../../benchmarks/harness/measure';
import { readReferenceJson } from '../../../../test-support/reference-data';
import { MINUTE_MS } from '../../src';
import { computeMoonDay, computeMoonPhase, computeSunDay } from '../../src/astronomy';
import { computeVariationDeg } from '../../src/magnetic';

const { days, nauticalTwilight, moonPhases, moonIllumination } = readReferenceJson('tides/sun-moon.json');

function expectWithinOneMinute(eventName, errorsMin) {
  const percentileMin = computePercentile(errorsMin, 0.95);
  const unmatchedCount = errorsMin.filter((errorMin) => errorMin > 2).length;
  console.info(
    `${eventName}: p95=${percentileMin.toFixed(2)} min, count=${errorsMin.length}, unmatched=${unmatchedCount}`,
  );
  expect(percentileMin).toBeLessThanOrEqual(1);
  // The reference rounds to the minute, which moves an event just before midnight to the next date.
  expect(unmatchedCount).toBeLessThanOrEqual(2);
}

test.each([
  ['sunriseMs', 'sun', 'rise', computeSunDay],
  ['sunsetMs', 'sun', 'set', computeSunDay],
  ['civilDawnMs', 'sun', 'civilDawn', computeSunDay],
  ['civilDuskMs', 'sun', 'civilDusk', computeSunDay],
  ['moonriseMs', 'moon', 'rise', computeMoonDay],
  ['moonsetMs', 'moon', 'set', computeMoonDay],
])('%s is within 1 min of the US Naval Observatory at p95', (eventName, body, referenceName, computeDay) => {
  const errorsMin = days.flatMap((day) => {
    const actualMs = computeDay(day, day.dateUtc, 'UTC')[eventName];
    const expectedTimesMs = day[body][referenceName].map((time) => Date.parse(`${day.dateUtc}T${time}Z`));
    if (actualMs === null) return expectedTimesMs.map(() => Infinity);
    return Math.min(...expectedTimesMs.map((expectedMs) => Math.abs(actualMs - expectedMs) / MINUTE_MS));
  });
  expectWithinOneMinute(eventName, errorsMin);
});

test('nautical twilight is within 1 min of JPL Horizons at p95', () => {
  const errorsMin = nauticalTwilight.map(([lat, lon, isoTime, eventName]) => {
    const sunDay = computeSunDay({ lat, lon }, isoTime.slice(0, 10), 'UTC');
    return (
      Math.abs(sunDay[eventName === 'dawn' ? 'nauticalDawnMs' : 'nauticalDuskMs'] - Date.parse(isoTime)) / MINUTE_MS
    );
  });
  expectWithinOneMinute('nautical twilight', errorsMin);
});

test('polar days and nights match', () => {
  const visibilities = { normal: 'rises-or-sets', alwaysUp: 'always-up', alwaysDown: 'always-down' };
  for (const day of days) {
    const { darkestLevel, brightestLevel } = computeSunDay(day, day.dateUtc, 'UTC');
    expect(darkestLevel === 'day').toBe(day.sun.state === 'alwaysUp');
    expect(brightestLevel !== 'day').toBe(day.sun.state === 'alwaysDown');
    expect(computeMoonDay(day, day.dateUtc, 'UTC').visibility).toBe(visibilities[day.moon.state]);
  }
});

test('moon phases and illumination match', () => {
  for (const [isoTime, expectedName] of moonPhases) {
    const { phaseName } = computeMoonDay({ lat: 0, lon: 0 }, isoTime.slice(0, 10), 'UTC');
    expect(phaseName.replace('-q', 'Q')).toBe(expectedName);
  }
  for (const [isoTime, expectedFraction] of moonIllumination) {
    expect(computeMoonPhase(Date.parse(isoTime)).illuminatedFraction).toBeCloseTo(expectedFraction, 3);
  }
});

test('variation matches the WMM2025 test values', () => {
  for (const [decimalYear, altitudeKm, lat, lon, expectedDeg] of readReferenceJson('tides/wmm2025-test-values.json')
    .values) {
    const year = Math.floor(decimalYear);
    const timestampMs = Date.UTC(year, 0) + (decimalYear - year) * (Date.UTC(year + 1, 0) - Date.UTC(year, 0));
    expect(computeVariationDeg({ lat, lon }, timestampMs, altitudeKm)).toBeCloseTo(expectedDeg, 2);
  }
});
