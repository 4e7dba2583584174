import { readdirSync, statSync } from 'node:fs';
import { computeDistanceNm, DAY_MS, HOUR_MS, normalizeSearchText } from '@skipper/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveConstituent } from '../scripts/constituent-definitions';
import {
  CURVE_STEP_MS,
  CURVE_TOLERANCE_M,
  findCurrentEvents,
  findNearestStation,
  findTideExtremes,
  loadCurrentStations,
  loadTideDataCredits,
  loadTideStations,
  predictHeightM,
  predictVelocityKn,
  sampleCurrentCurve,
  sampleTideCurve,
  searchStations,
  sortStationsByDistance,
} from '../src';
import { DAY } from './fixtures';

const stations = await loadTideStations();
const currentStations = await loadCurrentStations();
const getStation = (stationId) => stations.find(({ id }) => id === stationId);
const stationArbitrary = fc.nat(stations.length - 1).map((index) => stations[index]);
const timestampArbitrary = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2060, 0) });

test('the assets hold every station in under 2 MB, with credits', async () => {
  const directoryUrl = new URL('../src/data/', import.meta.url);
  const sizeBytes = readdirSync(directoryUrl).reduce(
    (sum, name) => sum + statSync(new URL(name, directoryUrl)).size,
    0,
  );
  expect([stations.length, currentStations.length]).toEqual([4927, 2561]);
  expect(sizeBytes).toBeLessThan(2e6);
  const [{ text }] = await loadTideDataCredits();
  expect(stations.every(({ attribution }) => text.includes(attribution))).toBe(true);
  expect(text).not.toContain('BY-NC');
});

test('every tide station gives finite heights and alternating, ordered extremes', () => {
  const faultyStations = stations.filter((station) => {
    const extremes = findTideExtremes(station, DAY.startMs, DAY.startMs + 15 * DAY_MS);
    const isOrdered = extremes
      .slice(1)
      .every((next, index) => next.timestampMs > extremes[index].timestampMs && next.type !== extremes[index].type);
    const heights = [...extremes.map(({ heightM }) => heightM), ...sampleTideCurve(station, DAY).values];
    return extremes.length < 15 || !isOrdered || !heights.every(Number.isFinite);
  });
  expect(faultyStations.map(({ id }) => id)).toEqual([]);
});

test('every current station gives finite velocities and ordered events', () => {
  const faultyStations = currentStations.filter((station) => {
    const events = findCurrentEvents(station, DAY);
    const isOrdered = events.slice(1).every((next, index) => next.timestampMs >= events[index].timestampMs);
    return (
      !isOrdered ||
      ![predictVelocityKn(station, DAY.startMs), ...sampleCurrentCurve(station, DAY).values].every(Number.isFinite)
    );
  });
  expect(faultyStations.map(({ id }) => id)).toEqual([]);
});

test('every harmonic curve is within CURVE_TOLERANCE_M of the exact sum, across a year boundary', () => {
  const range = { startMs: Date.UTC(2029, 0) - 7 * HOUR_MS, endMs: Date.UTC(2029, 0) + 7 * HOUR_MS };
  const errorsM = stations
    .filter(({ offsets }) => !offsets)
    .map((station) => {
      const { startMs, values } = sampleTideCurve(station, range);
      return Math.max(
        ...values.map((value, index) => Math.abs(value - predictHeightM(station, startMs + index * CURVE_STEP_MS))),
      );
    });
  expect(Math.max(...errorsM)).toBeLessThan(CURVE_TOLERANCE_M / 2);
});

test.each([
  ['ticon/newlyn-new-gbr-bodc', 4.315, true],
  ['kartverket/BGO', 0.527, false],
])('%s agrees with an independent implementation', (stationId, expectedM, isEstimated) => {
  expect(Math.abs(predictHeightM(getStation(stationId), Date.UTC(2027, 5)) - expectedM)).toBeLessThan(0.003);
  expect(getStation(stationId).isEstimated).toBe(isEstimated);
});

test.each([
  ['Port Isaac', 50.59, -4.83],
  ['Severn Bridge', 51.57, -2.7],
  ['Brighton', 50.81, -0.1],
  ['Hastings Pier', 50.85, 0.57],
  ['Teignmouth Pier', 50.54, -3.49],
  ['West Bay Harbour', 50.71, -2.76],
  ['Scarborough', 54.28, -0.39],
])('the British station named %s lies at that port', (name, lat, lon) => {
  const station = stations.find((candidate) => candidate.name === name && candidate.id.includes('-gbr-'));
  expect(computeDistanceNm(station, { lat, lon })).toBeLessThan(1);
});

test('the name of every other estimated station agrees with its id, except two ids that are gauge codes', () => {
  const getPrefix = (text) =>
    normalizeSearchText(text)
      .replace(/[^a-z]/g, '')
      .slice(0, 3);
  const renamedStations = stations.filter(
    ({ isEstimated, id, name }) => isEstimated && getPrefix(id.split(/[/-]/)[1]) !== getPrefix(name),
  );
  expect(renamedStations.map(({ name }) => name)).toEqual(['Chattogram', 'Ogasawara']);
});

test('extremes lie on the curve and do not depend on how the range is split', () => {
  fc.assert(
    fc.property(stationArbitrary, timestampArbitrary, fc.nat(2 * DAY_MS), (station, startMs, splitOffsetMs) => {
      const [splitMs, endMs] = [startMs + splitOffsetMs, startMs + 2 * DAY_MS];
      const extremes = findTideExtremes(station, startMs, endMs);
      const joinedExtremes = [
        ...findTideExtremes(station, startMs, splitMs),
        ...findTideExtremes(station, splitMs, endMs),
      ];
      expect(joinedExtremes).toHaveLength(extremes.length);
      extremes.forEach(({ timestampMs, heightM }, index) => {
        expect(Math.abs(joinedExtremes[index].timestampMs - timestampMs)).toBeLessThanOrEqual(1);
        expect(predictHeightM(station, timestampMs)).toBeCloseTo(heightM, 4);
      });
    }),
  );
});

test('an invalid or excessive range is refused', () => {
  expect(() => predictHeightM(stations[0], NaN)).toThrow('timestampMs');
  for (const endMs of [NaN, -1, 1e15]) expect(() => findTideExtremes(stations[0], 0, endMs)).toThrow('endMs');
});

test.each([
  ['TROMSO', 'Tromsø'],
  ['  dover   united kingdom ', 'Dover'],
  ['néwlyn', 'Newlyn'],
  ['st malo', 'Saint Malo'],
  ['lymington', 'Lymington'],
])('searchStations ranks the expected station first for %j', (query, expectedName) => {
  expect(searchStations(stations, query)[0].name).toBe(expectedName);
});

test('searchStations returns nothing for an unknown name, and everything for punctuation', () => {
  expect(searchStations(stations, 'zzzz')).toEqual([]);
  expect(searchStations(stations, '.*(')).toHaveLength(stations.length);
});

test('the nearest station equals an exhaustive search', () => {
  const positionArbitrary = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(positionArbitrary, (position) => {
      const expectedNm = Math.min(...stations.map((station) => computeDistanceNm(position, station)));
      expect(findNearestStation(stations, position).distanceNm).toBe(expectedNm);
      expect(computeDistanceNm(position, sortStationsByDistance(stations, position)[0])).toBeCloseTo(expectedNm, 2);
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['MK3', [3, -2, 3, 0, 0]],
  ['2MK6', [6, -4, 6, 0, 0]],
  ['2MK3', [3, -4, 3, 0, 0]],
  ['M8', [8, -8, 8, 0, 0]],
  ['lam2', [2, -1, 0, 1, 0]],
])('resolveConstituent derives the argument of %s', (name, expectedCoefficients) => {
  expect(resolveConstituent(name).coefficients).toEqual(expectedCoefficients);
});

test('resolveConstituent rejects an unknown name', () => {
  expect(() => resolveConstituent('MS7')).toThrow('MS7');
});

test.each(['PCT2286', 'PCT2071', 'ACT1466', 'PCT2006', 'ACT8811', 'PCT4416'])(
  'subordinate current station %s, whose offsets are very unequal, has slack water between flood and ebb',
  (stationCode) => {
    const station = currentStations.find(({ id }) => id === `noaa/${stationCode}`);
    const events = findCurrentEvents(station, { startMs: Date.UTC(2027, 5, 1), endMs: Date.UTC(2027, 6, 1) });
    expect(events.length).toBeGreaterThan(100);
    expect(events.map(({ type }) => type).join(' ')).not.toMatch(/flood ebb|ebb flood/);
  },
);
