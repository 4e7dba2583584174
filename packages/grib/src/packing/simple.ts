import { createDataView, MAX_SINGLE_READ_BIT_COUNT, readBits } from '../bytes';
import { assertPayloadBitCount, type ChunkDecoder, type PackedData } from './packed-data';

function decodeRange(data: PackedData, values: Float32Array, startIndex: number, endIndex: number): number {
  const { bitsPerValue } = data;
  const { offset, factor } = data.scaling;
  const view = createDataView(data.payload);
  if (bitsPerValue === 0) {
    values.fill(offset, startIndex, endIndex);
  } else if (bitsPerValue > MAX_SINGLE_READ_BIT_COUNT) {
    for (let index = startIndex; index < endIndex; index++) {
      values[index] = offset + factor * readBits(view, index * bitsPerValue, bitsPerValue);
    }
  } else {
    // readBits is inlined here and in the other packings' inner loops, because Hermes does not inline calls.
    const shift = 32 - bitsPerValue;
    let bitOffset = startIndex * bitsPerValue;
    for (let index = startIndex; index < endIndex; index++, bitOffset += bitsPerValue) {
      values[index] = offset + factor * ((view.getInt32(bitOffset >>> 3) << (bitOffset & 7)) >>> shift);
    }
  }
  return endIndex;
}

/** GRIB 1 simple packing and GRIB 2 template 5.0. */
export function createSimpleDecoder(data: PackedData, values: Float32Array): ChunkDecoder {
  assertPayloadBitCount(data.payload, values.length * data.bitsPerValue);
  return (startIndex, endIndex) => decodeRange(data, values, startIndex, endIndex);
}
