import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { encode } from 'fast-png';
import { expect, test } from 'vitest';
import { decodeField, readGribFile } from '../src';
import { encodeGrib2Message, findSection } from './support/encode-grib2';
import {
  computeImageValue,
  computePackingFixtureValue,
  computeWideRowValue,
  listFixtures,
  readFixture,
} from './support/fixtures';

async function decodeValues(bytes) {
  const { fields } = await readGribFile(bytes);
  return (await decodeField(fields[0])).values;
}

const roundToHundredths = (values) => Array.from(values, (value) => Math.round(value * 100) + 0);

test.each(listFixtures(/^packing-/))('decodes %s, written by ecCodes', async (name) => {
  const expected = Float32Array.from({ length: 64 * 40 }, (_, index) => computePackingFixtureValue(index) ?? NaN);
  expect(await decodeValues(readFixture(name))).toEqual(expected);
});

test('simple and complex packing round-trip any values, with and without missing points', async () => {
  const integer = fc.integer({ min: -9000, max: 9000 });
  const createRuns = (value) => fc.array(fc.tuple(value, fc.integer({ min: 1, max: 30 })), { maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(createRuns(integer), createRuns(fc.option(integer, { nil: NaN }))),
      fc.constantFrom(['simple', 0], ['complex', 0], ['complex', 1], ['complex', 2]),
      async (runs, [packing, differencingOrder]) => {
        const expected = [...runs.flatMap(([value, length]) => new Array(length).fill(value)), 1, 2];
        const message = encodeGrib2Message({
          parameter: 'windU',
          packing,
          differencingOrder,
          grid: { west: 0, east: (expected.length - 1) / 4, south: 0, north: 0, stepDeg: 0.25 },
          computeValue: (_position, pointIndex) => expected[pointIndex] / 100,
        });
        expect(roundToHundredths(await decodeValues(message))).toEqual(expected);
      },
    ),
    { numRuns: 300 },
  );
});

test.each(['simple', 'complex'])('%s packing keeps its state across chunks', async (packing) => {
  const computeInteger = (pointIndex) => (pointIndex % 1001 === 7 ? NaN : (pointIndex * 7) % 3001);
  const grid = { west: 0, east: 359, south: -90, north: 90, stepDeg: 1 };
  const computeValue = (_position, pointIndex) => computeInteger(pointIndex) / 100;
  const values = await decodeValues(encodeGrib2Message({ parameter: 'windU', packing, grid, computeValue }));
  expect(roundToHundredths(values).findIndex((value, index) => !Object.is(value, computeInteger(index)))).toBe(-1);
});

test.each([
  ['simple', 12.5],
  ['complex', 12.5],
  ['simple', NaN],
  ['complex', NaN],
])('%s packing decodes a field that is %d everywhere', async (packing, value) => {
  const values = await decodeValues(encodeGrib2Message({ parameter: 'windU', packing, computeValue: () => value }));
  expect([...new Set(values)]).toEqual([value]);
});

test('a data section shorter than its header states is corrupt', async () => {
  const message = encodeGrib2Message({ parameter: 'windU', packing: 'simple', computeValue: ({ lat }) => lat });
  findSection(message, 5)[19] += 1;
  await expect(decodeValues(message)).rejects.toMatchObject({ code: 'corrupt-message' });
});

test('decodes a JPEG 2000 row of more than 65,535 samples, as in global wave fields', async () => {
  const values = await decodeValues(readFixture('wide-row-jpeg2000.bin'));
  expect(values.findIndex((value, index) => !Object.is(value, computeWideRowValue(index) ?? NaN))).toBe(-1);
  expect(values.filter((value) => value >= 0).length).toBeGreaterThan(65_535);
});

test('decodes a two-dimensional JPEG 2000 image of odd size', async () => {
  const expected = Float32Array.from({ length: 135 * 71 }, (_, index) => computeImageValue(index));
  expect(await decodeValues(readFixture('image-jpeg2000.grib2'))).toEqual(expected);
});

test('a JPEG 2000 feature outside the supported profile is named', async () => {
  const message = readFixture('image-jpeg2000.grib2');
  const codestream = findSection(message, 7);
  codestream[codestream.indexOf(Buffer.of(0xff, 0x52)) + 13] = 0;
  await expect(decodeValues(message)).rejects.toMatchObject({ featureName: 'JPEG 2000 with lossy wavelet' });
});

/** Returns a message of 360 x 181 points whose values are the samples of png. */
function createPngMessage(png) {
  const grid = { west: 0, east: 359, south: -90, north: 90, stepDeg: 1 };
  const header = encodeGrib2Message({ parameter: 'pressureMsl', packing: 'simple', grid, computeValue: () => 0 });
  findSection(header, 5).fill(41, 10, 11).fill(16, 19, 20);
  findSection(header, 7).writeUInt32BE(5 + png.length);
  header.writeUInt32BE(header.length + png.length, 12);
  return Buffer.concat([header.subarray(0, -4), png, header.subarray(-4)]);
}

test('decodes a large PNG, and refuses one whose data inflates past its size', async () => {
  let seed = 1;
  const data = Uint16Array.from({ length: 360 * 181 }, () => (seed = (seed * 48_271) % 2_147_483_647));
  const png = Buffer.from(encode({ width: 360, height: 181, depth: 16, channels: 1, data }));
  expect(await decodeValues(createPngMessage(png))).toEqual(Float32Array.from(data));
  png.set(deflateSync(Buffer.alloc(20_000_000)), png.indexOf('IDAT') + 4);
  await expect(decodeValues(createPngMessage(png))).rejects.toThrow(/too long/);
});
