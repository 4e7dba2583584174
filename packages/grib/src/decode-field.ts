import { convertToGribError, createCorruptMessageError } from './errors';
import type { GridGeometry } from './grid/geometry';
import type { GribGrid } from './grid/sample-grid';
import type { GribField } from './message/field';
import { createCcsdsDecoder } from './packing/ccsds';
import { createComplexDecoder } from './packing/complex';
import type { ChunkDecoder, PackedData } from './packing/packed-data';
import { createSimpleDecoder } from './packing/simple';
import { runTask, WORK_UNITS_PER_SLICE, type GribTaskOptions, type Task } from './task';

const CHUNK_VALUE_COUNT = WORK_UNITS_PER_SLICE / 2;
const MAX_BITS_PER_VALUE = 32;

let pngModule: typeof import('./packing/png') | undefined;
let jpeg2000Module: typeof import('./packing/jpeg2000/decoder') | undefined;

async function createChunkDecoder(data: PackedData, values: Float32Array, task: Task): Promise<ChunkDecoder> {
  switch (data.packing) {
    case 'simple':
      return createSimpleDecoder(data, values);
    case 'complex':
      return createComplexDecoder(data, values);
    case 'ccsds':
      return createCcsdsDecoder(data, values);
    case 'png':
      pngModule ??= await import('./packing/png');
      return pngModule.createPngDecoder(data, values, task);
    case 'jpeg2000':
      jpeg2000Module ??= await import('./packing/jpeg2000/decoder');
      return jpeg2000Module.createJpeg2000Decoder(data, values, task);
  }
}

async function unpackValues(data: PackedData, values: Float32Array, task: Task): Promise<void> {
  try {
    const decodeChunk = await createChunkDecoder(data, values, task);
    let index = 0;
    while (index < values.length) {
      const startIndex = index;
      index = decodeChunk(startIndex, Math.min(values.length, startIndex + CHUNK_VALUE_COUNT));
      await task.reportWork(index - startIndex, index / values.length);
    }
  } catch (error) {
    // A read past the payload throws RangeError, and the PNG codec throws its own types.
    throw convertToGribError(error, 'corrupt-message', `corrupt ${data.packing} data`);
  }
}

function countPresentPoints(bitmap: Uint8Array, pointCount: number): number {
  if (bitmap.length * 8 < pointCount) {
    throw createCorruptMessageError(`the bitmap has ${bitmap.length * 8} bits for pointCount=${pointCount}`);
  }
  let presentCount = 0;
  for (let index = 0; index < pointCount; index += 8) {
    let bits = bitmap[index >>> 3]!;
    if (index + 8 > pointCount) bits >>>= index + 8 - pointCount;
    if (bits === 0xff) presentCount += 8;
    else for (; bits !== 0; bits &= bits - 1) presentCount++;
  }
  return presentCount;
}

/** Moves packed values, in place and last first, to their points in [startIndex, endIndex). Returns the rest's count. */
function expandBitmapRange(
  values: Float32Array,
  bitmap: Uint8Array,
  startIndex: number,
  endIndex: number,
  packedCount: number,
): number {
  let remainingCount = packedCount;
  for (let index = endIndex - 1; index >= startIndex; index--) {
    values[index] = bitmap[index >>> 3]! & (0x80 >>> (index & 7)) ? values[--remainingCount]! : NaN;
  }
  return remainingCount;
}

async function reorderToRowMajor(values: Float32Array, geometry: GridGeometry, task: Task): Promise<Float32Array> {
  const { columns, rows, isColumnMajor, isAlternating } = geometry;
  if (!isColumnMajor && !isAlternating) return values;
  const lineLength = isColumnMajor ? rows.count : columns.count;
  const rowMajorValues = isColumnMajor ? new Float32Array(values.length) : values;
  for (let lineIndex = 0; lineIndex * lineLength < values.length; lineIndex++) {
    const line = values.subarray(lineIndex * lineLength, (lineIndex + 1) * lineLength);
    if (isAlternating && lineIndex % 2 === 1) line.reverse();
    if (isColumnMajor) {
      for (let row = 0; row < lineLength; row++) rowMajorValues[row * columns.count + lineIndex] = line[row]!;
    }
    await task.reportWork(lineLength, 1);
  }
  return rowMajorValues;
}

export async function decodeGrid({ parameter, geometry, packedData }: GribField, task: Task): Promise<GribGrid> {
  const { bitmap, bitsPerValue, valueCount } = packedData;
  const pointCount = geometry.columns.count * geometry.rows.count;
  let packedCount = bitmap ? countPresentPoints(bitmap, pointCount) : pointCount;
  if (valueCount !== null && valueCount !== packedCount) {
    throw createCorruptMessageError(`valueCount=${valueCount} differs from the grid's ${packedCount} present points`);
  }
  if (bitsPerValue > MAX_BITS_PER_VALUE) {
    throw createCorruptMessageError(`bitsPerValue=${bitsPerValue} exceeds ${MAX_BITS_PER_VALUE}`);
  }
  const values = new Float32Array(pointCount);
  if (packedCount > 0) await unpackValues(packedData, values.subarray(0, packedCount), task);
  for (let endIndex = pointCount; bitmap && endIndex > packedCount; endIndex -= CHUNK_VALUE_COUNT) {
    const startIndex = Math.max(0, endIndex - CHUNK_VALUE_COUNT);
    packedCount = expandBitmapRange(values, bitmap, startIndex, endIndex, packedCount);
    await task.reportWork(endIndex - startIndex, 1);
  }
  return { parameter, geometry, values: await reorderToRowMajor(values, geometry, task) };
}

export function decodeField(field: GribField, options: GribTaskOptions = {}): Promise<GribGrid> {
  return runTask(options, (task) => decodeGrid(field, task));
}
