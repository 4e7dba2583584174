import { createDataView, MAX_SINGLE_READ_BIT_COUNT, readBits } from '../bytes';
import { assertPayloadBitCount, type ChunkDecoder, type PackedData } from './packed-data';

function decodeRange(data: PackedData, values: Float32Array, startIndex: number, endIndex: number): number {
  const { bitsPerValue } = data;
  const { offset, factor } = data.scaling;
  const view = createDataView(data.payload);
  let index = startIndex | 0;
  if (bitsPerValue === 16 || 2 * bitsPerValue <= MAX_SINGLE_READ_BIT_COUNT) {
    // One read yields two values.
    const pairBitCount = (2 * bitsPerValue) | 0;
    const mask = (1 << bitsPerValue) - 1;
    for (let bitOffset = Math.imul(index, bitsPerValue); index < endIndex - 1; index += 2, bitOffset += pairBitCount) {
      const pair = view.getInt32(bitOffset >>> 3) >> (32 - pairBitCount - (bitOffset & 7));
      values[index] = offset + factor * ((pair >> bitsPerValue) & mask);
      values[index + 1] = offset + factor * (pair & mask);
    }
  }
  for (; index < endIndex; index++)
    values[index] = offset + factor * readBits(view, index * bitsPerValue, bitsPerValue);
  return endIndex;
}

/** GRIB 1 simple packing and GRIB 2 template 5.0. */
export function createSimpleDecoder(data: PackedData, values: Float32Array): ChunkDecoder {
  assertPayloadBitCount(data.payload, values.length * data.bitsPerValue);
  return (startIndex, endIndex) => decodeRange(data, values, startIndex, endIndex);
}
