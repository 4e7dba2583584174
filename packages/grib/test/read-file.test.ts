import { gzipSync } from 'node:zlib';
import { Zip, ZipDeflate, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { decodeField, GRIB_LIMITS, readGribFile } from '../src';
import { DEFAULT_REFERENCE_TIME_MS, encodeGrib2Message, findSection } from './support/encode-grib2';
import { readFixture } from './support/fixtures';
import { encodeForecastFile } from './support/forecast-file';

const FILE = encodeForecastFile();
const FIELD_COUNT = 35;
const encodeRain = (options = {}) =>
  encodeGrib2Message({ parameter: 'precipitationRate', computeValue: ({ lat }) => lat / 1e5, ...options });
const expectErrorCode = (bytes, code) => expect(readGribFile(bytes)).rejects.toMatchObject({ name: 'GribError', code });

function createStreamedZip(bytes) {
  const chunks = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('forecast');
  archive.add(entry);
  entry.push(bytes, true);
  archive.end();
  return Buffer.concat(chunks);
}

test('summarizes a file', async () => {
  const { summary, problems } = await readGribFile(FILE);
  const stepTimesMs = [0, 6, 12, 18, 24].map((hour) => DEFAULT_REFERENCE_TIME_MS + hour * 3_600_000);
  expect(problems).toEqual([]);
  expect(summary).toEqual({
    sourceName: 'GFS',
    referenceTimeMs: DEFAULT_REFERENCE_TIME_MS,
    area: { west: -10, south: 45, east: 0, north: 52 },
    stepTimesMs,
    startTimeMs: stepTimesMs[0],
    endTimeMs: stepTimesMs[4],
    layers: ['wind', 'gust', 'pressure', 'waves'],
  });
});

test('the area of grids on both sides of the antimeridian crosses it', async () => {
  const messages = [
    encodeRain({ grid: { west: -178, east: -170, south: 0, north: 5, stepDeg: 1 } }),
    encodeRain({ grid: { west: 170, east: 175, south: -5, north: 2, stepDeg: 1 }, parameter: 'windGust' }),
  ];
  const { summary } = await readGribFile(Buffer.concat(messages));
  expect(summary.area).toEqual({ west: 170, south: -5, east: 190, north: 5 });
});

describe('containers', () => {
  const bzip2File = readFixture('gust-100-steps.bz2');

  test.each([
    ['surrounding text', Buffer.concat([Buffer.from('Your GRIB file:\r\n'), FILE, Buffer.from('End of GRIB file')])],
    ['gzip', gzipSync(FILE)],
    ['gzip with two members', Buffer.concat([gzipSync(FILE.subarray(0, 999)), gzipSync(FILE.subarray(999))])],
    ['gzip with trailing bytes', Buffer.concat([gzipSync(FILE), Buffer.alloc(512)])],
    ['gzip with a trailing line break', Buffer.concat([gzipSync(FILE), Buffer.from('\r\n')])],
    ['zip', zipSync({ directory: {}, 'readme.txt': Buffer.from('Fair winds'), forecast: FILE })],
    ['zip without compression', zipSync({ forecast: FILE }, { level: 0 })],
    ['zip with data descriptors', createStreamedZip(FILE)],
    ['zip of gzip', zipSync({ 'forecast.gz': gzipSync(FILE) })],
  ])('reads %s', async (_name, bytes) => {
    const { fields, problems } = await readGribFile(bytes);
    expect([fields.length, problems]).toEqual([FIELD_COUNT, []]);
  });

  test('reads bzip2 with several blocks and streams', async () => {
    const { fields, problems } = await readGribFile(Buffer.concat([bzip2File, bzip2File]));
    expect([fields.length, problems]).toEqual([100, []]);
    expect((await decodeField(fields[99])).values[63]).toBe(31.5);
  });

  test.each([
    ['plain', FILE],
    ['gzip', gzipSync(FILE)],
    ['zip', zipSync({ forecast: FILE })],
    ['bzip2', bzip2File],
  ])('a truncated %s file keeps its complete messages', async (_name, bytes) => {
    const { fields, problems } = await readGribFile(bytes.subarray(0, Math.floor(bytes.length * 0.7)));
    expect(fields.length).toBeGreaterThan(10);
    expect(problems).toMatchObject([{ code: 'truncated' }]);
  });

  test.each([
    ['gzip', gzipSync(FILE, { level: 0 })],
    ['zip', zipSync({ forecast: FILE }, { level: 0 })],
    ['bzip2', Buffer.from(bzip2File)],
  ])('a %s file with one wrong bit is refused', async (_name, bytes) => {
    bytes[400] ^= 1;
    await expectErrorCode(bytes, 'corrupt-archive');
  });
});

describe('unusable parts', () => {
  test.each([
    [5, 10, 200, { code: 'unsupported-packing', featureName: 'run-length' }],
    [3, 13, 40, { code: 'unsupported-grid', featureName: 'Gaussian' }],
    [3, 13, 77, { code: 'unsupported-grid', featureName: 'GRIB 2 template 3.77' }],
    [4, 17, 3, { code: 'unsupported-time-unit' }],
    [1, 14, 13, { code: 'corrupt-message' }],
  ])('section %d with offset %d set to %d gives %j', async (sectionNumber, offset, value, expected) => {
    const message = encodeRain({ forecastHour: 1 });
    findSection(message, sectionNumber)[offset] = value;
    const { fields, problems } = await readGribFile(Buffer.concat([message, FILE, message]));
    expect(fields).toHaveLength(FIELD_COUNT);
    expect(problems).toMatchObject([{ ...expected, count: 2 }]);
    await expect(readGribFile(message)).rejects.toMatchObject(expected);
  });

  test('messages after an incomplete one are read', async () => {
    const { fields, problems } = await readGribFile(Buffer.concat([encodeRain().subarray(0, 100), FILE]));
    expect(fields).toHaveLength(FIELD_COUNT);
    expect(problems).toMatchObject([{ code: 'corrupt-message' }]);
  });

  test('a second area for the same parameter and time is reported', async () => {
    const otherArea = encodeRain({ grid: { west: 10, east: 12, south: 0, north: 2, stepDeg: 1 } });
    const { problems } = await readGribFile(Buffer.concat([encodeRain(), encodeRain(), otherArea]));
    expect(problems).toMatchObject([{ code: 'additional-grid', count: 1 }]);
  });

  test.each([
    ['empty-file', Buffer.alloc(0)],
    ['not-grib', Buffer.from('There was an error in your GRIB request')],
    ['not-grib', Buffer.from('Subject: GRIB\r\n')],
    ['not-grib', zipSync({ 'photo.jpg': Buffer.alloc(100) })],
    ['no-supported-parameters', encodeRain({ parameter: 'windU', level: [100, 85_000] })],
    ['no-supported-parameters', encodeRain({ parameter: 'windU', level: [103, 100] })],
  ])('rejects with %s', (code, bytes) => expectErrorCode(bytes, code));
});

describe('limits', () => {
  test('file size', () => expectErrorCode(new Uint8Array(GRIB_LIMITS.maxFileByteCount + 1), 'file-too-large'));

  test('decompressed size', () => {
    const member = gzipSync(Buffer.alloc(GRIB_LIMITS.maxDecompressedByteCount / 10));
    return expectErrorCode(Buffer.concat(new Array(50).fill(member)), 'decompressed-too-large');
  });

  test('archive entries', () => {
    const entries = new Array(GRIB_LIMITS.maxArchiveEntryCount + 1).fill(Buffer.of(1));
    return expectErrorCode(zipSync({ ...entries }, { level: 0 }), 'too-many-entries');
  });

  test('grid points', () => {
    const message = encodeRain();
    const section = findSection(message, 3);
    section.writeUInt32BE(60_000 ** 2, 6);
    section.writeUInt32BE(60_000, 30);
    section.writeUInt32BE(60_000, 34);
    return expectErrorCode(message, 'grid-too-large');
  });

  test('field count', () => {
    const messages = new Array(GRIB_LIMITS.maxFieldCount + 1).fill(readFixture('grid-rotated.grib1'));
    return expectErrorCode(Buffer.concat(messages), 'too-many-fields');
  });
});

describe('long work', () => {
  const largeFile = gzipSync(Buffer.concat(new Array(60).fill(FILE)), { level: 0 });

  test('reports increasing progress and yields', async () => {
    const fractions = [];
    let yieldCount = 0;
    const yieldControl = async () => void yieldCount++;
    await readGribFile(largeFile, { onProgress: (fraction) => fractions.push(fraction), yieldControl });
    expect(yieldCount).toBeGreaterThan(10);
    expect(new Set(fractions).size).toBeGreaterThan(10);
    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  test('stops at the first yield after cancellation', async () => {
    const controller = new AbortController();
    let yieldCount = 0;
    const yieldControl = async () => void (++yieldCount === 2 && controller.abort());
    const result = readGribFile(largeFile, { signal: controller.signal, yieldControl });
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(yieldCount).toBe(2);
  });
});
