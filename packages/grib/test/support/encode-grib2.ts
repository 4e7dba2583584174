import { countBits, encodeInteger, findRange, packBits } from './bit-writer';
import { encodeComplexPacking } from './encode-complex';

/** [discipline, category, number, level type, level, decimal digits kept]. */
const PARAMETER_CODES = {
  windU: [0, 2, 2, 103, 10, 2],
  windV: [0, 2, 3, 103, 10, 2],
  windSpeed: [0, 2, 1, 103, 10, 2],
  windDirection: [0, 2, 0, 103, 10, 1],
  windGust: [0, 2, 22, 1, 0, 2],
  pressureMsl: [0, 3, 1, 101, 0, 0],
  waveHeight: [10, 0, 3, 1, 0, 2],
  waveDirection: [10, 0, 10, 1, 0, 1],
  wavePeriod: [10, 0, 11, 1, 0, 2],
  windWaveHeight: [10, 0, 5, 1, 0, 2],
  swellHeight: [10, 0, 8, 1, 0, 2],
  precipitation: [0, 1, 8, 1, 0, 2],
  precipitationRate: [0, 1, 7, 1, 0, 7],
  currentU: [10, 1, 2, 160, 0, 3],
  currentV: [10, 1, 3, 160, 0, 3],
};

export const DEFAULT_REFERENCE_TIME_MS = Date.UTC(2026, 5, 1);
const DEFAULT_GRID = { west: -10, south: 45, east: 0, north: 52, stepDeg: 0.5 };

export interface Grib2MessageOptions {
  parameter: keyof typeof PARAMETER_CODES;
  /** Returns the value in SI units, or null for a missing point. */
  computeValue: (position: { lat: number; lon: number }, pointIndex: number) => number | null;
  /** east exceeds 180 across the antimeridian. Rows run from north to south, as in GFS. */
  grid?: typeof DEFAULT_GRID;
  referenceTimeMs?: number;
  forecastHour?: number;
  /** Makes the field an accumulation (or, for a rate, a mean) from this hour to forecastHour. */
  intervalStartHour?: number;
  /** [type, value] of code table 4.5. */
  level?: [number, number];
  /** 'simple' marks missing points in a bitmap, and 'complex' by missing value codes. */
  packing?: 'simple' | 'complex';
  differencingOrder?: 0 | 1 | 2;
}

function encodeSection(sectionNumber: number, ...parts: (readonly number[] | Uint8Array)[]): Buffer {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from([...encodeInteger(body.length + 5, 4), sectionNumber]), body]);
}

function encodeTimestamp(timestampMs: number): number[] {
  const date = new Date(timestampMs);
  const year = encodeInteger(date.getUTCFullYear(), 2);
  return [...year, date.getUTCMonth() + 1, date.getUTCDate(), date.getUTCHours(), date.getUTCMinutes(), 0];
}

function encodeSimplePacking(integers: readonly number[]) {
  const bitCount = countBits(findRange(integers)[1]);
  const payload = packBits(integers.filter((value) => !Number.isNaN(value)).map((value) => [value, bitCount]));
  return { template: 0, parameters: [bitCount, 0], payload };
}

/** Encodes one field on a regular grid as a GRIB 2 message from NOAA's GFS. */
export function encodeGrib2Message(options: Grib2MessageOptions): Buffer {
  const { parameter, computeValue, intervalStartHour, forecastHour = 0, packing = 'complex' } = options;
  const { referenceTimeMs = DEFAULT_REFERENCE_TIME_MS, differencingOrder = 2 } = options;
  const { west, south, east, north, stepDeg } = options.grid ?? DEFAULT_GRID;
  const [discipline, category, number, defaultLevelType, defaultLevel, digitCount] = PARAMETER_CODES[parameter];
  const [levelType, level] = options.level ?? [defaultLevelType, defaultLevel];
  const columnCount = Math.round((east - west) / stepDeg) + 1;
  const rowCount = Math.round((north - south) / stepDeg) + 1;
  const scaledValues = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const lat = north - Math.floor(index / columnCount) * stepDeg;
    const lon = west + (index % columnCount) * stepDeg;
    return Math.round((computeValue({ lat, lon }, index) ?? NaN) * 10 ** digitCount);
  });
  const [referenceValue] = findRange(scaledValues);
  const integers = scaledValues.map((value) => value - referenceValue);
  const hasBitmap = packing === 'simple' && integers.some(Number.isNaN);
  const valueCount = hasBitmap ? integers.filter((value) => !Number.isNaN(value)).length : integers.length;
  const { template, parameters, payload } =
    packing === 'simple' ? encodeSimplePacking(integers) : encodeComplexPacking(integers, differencingOrder);
  // As in NCEP's encoder, the reference value of a constant simple field is not decimally scaled.
  const storedReferenceValue =
    template === 0 && payload.length === 0 ? referenceValue / 10 ** digitCount : referenceValue;
  const encodeAngles = (...anglesDeg: number[]) => anglesDeg.flatMap((angleDeg) => encodeInteger(angleDeg * 1e6, 4));
  const hasInterval = intervalStartHour !== undefined;
  const interval = hasInterval
    ? [
        [...encodeTimestamp(referenceTimeMs + forecastHour * 3_600_000), 1, 0, 0, 0, 0],
        [parameter === 'precipitation' ? 1 : 0, 2, 1, ...encodeInteger(forecastHour - intervalStartHour, 4)],
        [255, 0, 0, 0, 0],
      ]
    : [];
  const sections = Buffer.concat([
    encodeSection(1, [0, 7, 0, 0, 2, 1, 1], encodeTimestamp(referenceTimeMs), [0, 1]),
    encodeSection(
      3,
      [0, ...encodeInteger(integers.length, 4), 0, 0, 0, 0, 6, ...new Uint8Array(15)],
      [...encodeInteger(columnCount, 4), ...encodeInteger(rowCount, 4), ...new Uint8Array(8)],
      [...encodeAngles(north, (west + 360) % 360), 48, ...encodeAngles(south, (east + 360) % 360, stepDeg, stepDeg), 0],
    ),
    encodeSection(
      4,
      [0, 0, 0, hasInterval ? 8 : 0, category, number, 2, 0, 96, 0, 0, 0, 1],
      encodeInteger(intervalStartHour ?? forecastHour, 4),
      [levelType, 0, ...encodeInteger(level, 4), 255, 0, 0, 0, 0, 0],
      ...interval,
    ),
    encodeSection(
      5,
      [...encodeInteger(valueCount, 4), 0, template],
      Buffer.from(Float32Array.of(storedReferenceValue).buffer).swap32(),
      [0, 0, 0, digitCount, ...parameters],
    ),
    hasBitmap
      ? encodeSection(6, [0], packBits(integers.map((value) => [Number.isNaN(value) ? 0 : 1, 1])))
      : encodeSection(6, [255]),
    encodeSection(7, payload),
  ]);
  const indicator = Buffer.from([0, 0, discipline, 2, 0, 0, 0, 0, ...encodeInteger(sections.length + 20, 4)]);
  return Buffer.concat([Buffer.from('GRIB'), indicator, sections, Buffer.from('7777')]);
}

/** Returns a view of the first section of message with sectionNumber, through which a test can modify it. */
export function findSection(message: Buffer, sectionNumber: number): Buffer {
  let offset = 16;
  while (message[offset + 4] !== sectionNumber) offset += message.readUInt32BE(offset);
  return message.subarray(offset, offset + message.readUInt32BE(offset));
}
