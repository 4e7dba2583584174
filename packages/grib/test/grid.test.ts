import { computeAngleDifferenceDeg, computeBearingDeg } from '@skipper/geo';
import { describe, expect, test } from 'vitest';
import { createGribForecast, decodeField, readGribFile, resampleGrid, sampleGrid } from '../src';
import { encodeGrib2Message, findSection } from './support/encode-grib2';
import { readFixture } from './support/fixtures';

const decodeMessage = async (bytes) => decodeField((await readGribFile(bytes)).fields[0]);
const createGrid = (parameter, grid, computeValue) =>
  decodeMessage(encodeGrib2Message({ parameter, grid, computeValue }));
const UNIT_CELL = { west: 0, east: 1, south: 0, north: 1, stepDeg: 1 };

describe.each(Object.entries(JSON.parse(readFixture('positions.generated.json'))))('%s', (name, coordinates) => {
  const positions = coordinates.map(([lat, lon]) => ({ lat, lon }));

  test('has its points where ecCodes has them, inside the summary area', async () => {
    const { fields, summary } = await readGribFile(readFixture(name));
    const grid = await decodeField(fields[0]);
    expect(positions.map((position) => sampleGrid(grid, position))).toEqual([...positions.keys()]);
    const { west, south, east, north } = summary.area;
    expect(east - west).toBeLessThan(30);
    for (const { lat, lon } of positions) {
      expect(Math.abs(computeAngleDifferenceDeg((west + east) / 2, lon))).toBeLessThan((east - west) / 2 + 0.002);
      expect(Math.abs(lat - (south + north) / 2)).toBeLessThan((north - south) / 2 + 0.002);
    }
  });

  test('rotates a wind along the grid diagonal to the true bearing of that diagonal', async () => {
    const vMessage = readFixture(name);
    if (name.endsWith('2')) findSection(vMessage, 4)[10] += 1;
    else vMessage[16] += 1;
    const file = await readGribFile(Buffer.concat([readFixture(name), vMessage]));
    const { windFromDeg } = await createGribForecast(file).sampleConditions(positions[6], file.summary.startTimeMs);
    // The rotated grids' rows run southward.
    const expectedDeg = computeBearingDeg(positions[6], positions[name.includes('rotated') ? 10 : 0]);
    expect(Math.abs(computeAngleDifferenceDeg(windFromDeg, expectedDeg))).toBeLessThan(0.7);
  });
});

test.each([...new Array(16).keys()].map((flags) => flags << 4))('reads scanning mode %d', async (mode) => {
  const [isWestward, isNorthward, isColumnMajor, isAlternating] = [0x80, 0x40, 0x20, 0x10].map((bit) => mode & bit);
  const lons = isWestward ? [3, 2, 1] : [1, 2, 3];
  const lats = isNorthward ? [1, 2] : [2, 1];
  const lines = isColumnMajor
    ? lons.map((lon) => lats.map((lat) => 10 * lat + lon))
    : lats.map((lat) => lons.map((lon) => 10 * lat + lon));
  const values = lines.flatMap((line, index) => (isAlternating && index % 2 ? line.reverse() : line));
  const message = encodeGrib2Message({
    parameter: 'windGust',
    grid: { west: 1, east: 3, south: 1, north: 2, stepDeg: 1 },
    computeValue: (_position, pointIndex) => values[pointIndex],
  });
  const section = findSection(message, 3);
  const anglesByOffset = { 46: lats[0], 50: lons[0], 55: lats[1], 59: lons[2] };
  for (const [offset, angleDeg] of Object.entries(anglesByOffset))
    section.writeUInt32BE(angleDeg * 1e6, Number(offset));
  section[71] = mode;
  const samples = resampleGrid(await decodeMessage(message), { lats: [1, 2], lons: [1, 2, 3] });
  expect([...samples]).toEqual([11, 12, 13, 21, 22, 23]);
});

test('interpolates bilinearly, and returns null outside the grid', async () => {
  const grid = await createGrid('windGust', UNIT_CELL, ({ lat, lon }) => 8 * lat + 4 * lon + 16 * lat * lon);
  expect(sampleGrid(grid, { lat: 0.25, lon: 0.5 })).toBe(6);
  expect(sampleGrid(grid, { lat: 1.01, lon: 0.5 })).toBeNull();
  expect(sampleGrid(grid, { lat: 0.5, lon: -0.01 })).toBeNull();
  expect(sampleGrid(grid, { lat: NaN, lon: 0.5 })).toBeNull();
});

test('samples across the antimeridian with either longitude convention', async () => {
  const area = { west: 170, east: 190, south: -20, north: -10, stepDeg: 1 };
  const grid = await createGrid('windGust', area, ({ lon }) => lon - 170);
  expect([...resampleGrid(grid, { lats: [-15], lons: [179.5, -180, -175, 185, -169] })]).toEqual([
    9.5,
    10,
    15,
    15,
    NaN,
  ]);
});

test('a global grid interpolates between its last and first column', async () => {
  const area = { west: 0, east: 350, south: -90, north: 90, stepDeg: 10 };
  const grid = await createGrid('windGust', area, ({ lon }) => lon / 10);
  expect(sampleGrid(grid, { lat: 0, lon: -2 })).toBeCloseTo(7);
});

test('interpolates 350° and 20° to 5°', async () => {
  const grid = await createGrid('waveDirection', UNIT_CELL, ({ lon }) => (lon === 0 ? 350 : 20));
  expect(sampleGrid(grid, { lat: 0.5, lon: 0.5 })).toBeCloseTo(5);
});

test('waves extend up to a masked point, and currents half-way to it', async () => {
  const computeValue = ({ lon }) => (lon === 0 ? 2 : null);
  const lattice = { lats: [0.5], lons: [0.4, 0.9, 1] };
  expect([...resampleGrid(await createGrid('waveHeight', UNIT_CELL, computeValue), lattice)]).toEqual([2, 2, NaN]);
  expect([...resampleGrid(await createGrid('currentU', UNIT_CELL, computeValue), lattice)]).toEqual([2, NaN, NaN]);
});

test('a sentinel such as 9999 m/s is sampled as missing', async () => {
  const grid = await createGrid('windU', UNIT_CELL, ({ lon }) => (lon === 0 ? 5 : 9999));
  expect([...resampleGrid(grid, { lats: [0], lons: [0.25, 1] })]).toEqual([5, NaN]);
});
