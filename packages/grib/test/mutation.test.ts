import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createGribForecast, decodeField, GRIB_LIMITS, GribError, readGribFile } from '../src';
import { listFixtures, readFixture } from './support/fixtures';
import { encodeForecastFile } from './support/forecast-file';

const RUN_COUNT = Number(process.env.MUTATION_RUN_COUNT ?? 200);
const HEADER_BYTE_COUNT = 260;
const MAX_YIELD_COUNT = 2000;
const MAX_RESIDENT_KILOBYTES = 1_000_000;

const smallFile = encodeForecastFile({ forecastHours: [0] });
const seedFiles = [
  ['complex packing', smallFile],
  ['gzip', gzipSync(smallFile)],
  ['zip', zipSync({ forecast: smallFile }, { mtime: Date.UTC(2026, 0, 1) })],
  ...listFixtures(/\.(grib[12]|bz2)$/).map((name) => [name, readFixture(name)]),
];

function createMutationArbitrary(bytes) {
  const createOffset = (limit) => fc.noBias(fc.nat(Math.min(limit, bytes.length - 1)));
  // The second range reaches past the fixtures' bitmap, into the codec's own header.
  const offset = fc.oneof(createOffset(HEADER_BYTE_COUNT), createOffset(3 * HEADER_BYTE_COUNT), createOffset(Infinity));
  const byte = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(255));
  const edits = fc.array(fc.tuple(offset, byte, fc.constantFrom(1, 1, 2, 4)), { minLength: 1, maxLength: 3 });
  return fc.tuple(edits, fc.oneof({ arbitrary: fc.constant(bytes.length), weight: 9 }, createOffset(Infinity)));
}

function rethrowForeignError(error) {
  if (!(error instanceof GribError)) throw error;
}

async function exerciseReader(bytes) {
  let yieldCount = 0;
  const options = { yieldControl: async () => void yieldCount++ };
  const file = await readGribFile(bytes, options).catch(rethrowForeignError);
  for (const field of file?.fields ?? []) {
    const grid = await decodeField(field, options).catch(rethrowForeignError);
    expect(grid?.values.length ?? 0).toBeLessThanOrEqual(GRIB_LIMITS.maxGridPointCount);
  }
  if (file) {
    const { area, stepTimesMs } = file.summary;
    expect([...Object.values(area), ...stepTimesMs].every(Number.isFinite)).toBe(true);
    await createGribForecast(file).sampleSeries({ lat: area.north, lon: area.west }, stepTimesMs, options);
  }
  expect(yieldCount).toBeLessThan(MAX_YIELD_COUNT);
}

test.each(seedFiles)('mutations of %s take bounded work and memory, and throw only GribError', async (_name, bytes) => {
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(bytes), ([edits, length]) => {
      const mutatedBytes = new Uint8Array(bytes);
      for (const [offset, byte, count] of edits) mutatedBytes.fill(byte, offset, offset + count);
      return exerciseReader(mutatedBytes.subarray(0, length));
    }),
    { numRuns: RUN_COUNT },
  );
  expect(process.resourceUsage().maxRSS).toBeLessThan(MAX_RESIDENT_KILOBYTES);
});
