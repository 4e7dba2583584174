// GRIB 2 template 5.42: the adaptive Rice coder of CCSDS 121.0-B.
import { createDataView, MAX_SINGLE_READ_BIT_COUNT, readBits } from '../bytes';
import { createCorruptMessageError, createUnsupportedError } from '../errors';
import { readUnsigned } from '../message/octets';
import { assertPayloadBitCount, type ChunkDecoder, type PackedData } from './packed-data';

const FLAGS = { isSigned: 1, isPreprocessed: 8, isRestricted: 16, isIntervalPadded: 32 };
const BLOCK_SIZES = [8, 16, 32, 64];
const MAX_BLOCKS_PER_INTERVAL = 4096;
const BLOCKS_PER_SEGMENT = 64;
/** The zero-block count that stands for the remainder of the segment. */
const REMAINDER_OF_SEGMENT = 5;

interface Stream {
  readonly view: DataView;
  readonly bitsPerValue: number;
  readonly optionBitCount: number;
  readonly blockSize: number;
  readonly isPreprocessed: boolean;
  /** The codes of one reference sample interval. */
  readonly codes: Int32Array;
  bitOffset: number;
}

function consumeBits(stream: Stream, bitCount: number): number {
  const value = readBits(stream.view, stream.bitOffset, bitCount);
  stream.bitOffset += bitCount;
  return value;
}

/** Reads fundamental sequences (runs of 0 bits, each ended by a 1 bit) and stores their lengths in codes. */
function decodeUnaryCodes(stream: Stream, startIndex: number, endIndex: number): void {
  const { view, codes } = stream;
  const { clz32 } = Math;
  let codeBitOffset = stream.bitOffset;
  let bitOffset = codeBitOffset;
  let index = startIndex;
  while (index < endIndex) {
    let bits = view.getInt32(bitOffset >>> 3) << (bitOffset & 7);
    if (bits === 0) bitOffset += MAX_SINGLE_READ_BIT_COUNT;
    while (bits !== 0 && index < endIndex) {
      const zeroCount = clz32(bits);
      bits = (bits << zeroCount) << 1;
      bitOffset += zeroCount;
      codes[index++] = bitOffset - codeBitOffset;
      codeBitOffset = ++bitOffset;
    }
  }
  stream.bitOffset = bitOffset;
}

/** Shifts each code left by bitCount and fills its low bits from the stream. */
function appendLowBits(stream: Stream, startIndex: number, endIndex: number, bitCount: number): void {
  const { view, codes } = stream;
  if (bitCount > MAX_SINGLE_READ_BIT_COUNT) {
    for (let index = startIndex; index < endIndex; index++) {
      codes[index] = (codes[index]! << bitCount) | consumeBits(stream, bitCount);
    }
    return;
  }
  const shift = 32 - bitCount;
  let { bitOffset } = stream;
  for (let index = startIndex; index < endIndex; index++, bitOffset += bitCount) {
    codes[index] = (codes[index]! << bitCount) | ((view.getInt32(bitOffset >>> 3) << (bitOffset & 7)) >>> shift);
  }
  stream.bitOffset = bitOffset;
}

/** Each unary code is the Cantor pairing of two codes. A reference sample replaces the first of its pair. */
function decodeSecondExtension(stream: Stream, startIndex: number, endIndex: number): void {
  const { codes } = stream;
  for (let index = startIndex; index < endIndex; index++) {
    decodeUnaryCodes(stream, index, index + 1);
    const sum = Math.floor((Math.sqrt(8 * codes[index]! + 1) - 1) / 2);
    const second = codes[index]! - (sum * (sum + 1)) / 2;
    if (index % 2 === 0) codes[index++] = sum - second;
    codes[index] = second;
  }
}

/** Returns the index after the run of all-zero blocks. */
function decodeZeroBlocks(stream: Stream, blockStartIndex: number, startIndex: number): number {
  const { codes, blockSize } = stream;
  decodeUnaryCodes(stream, startIndex, startIndex + 1);
  let blockCount = codes[startIndex]! + 1;
  if (blockCount === REMAINDER_OF_SEGMENT) {
    blockCount = BLOCKS_PER_SEGMENT - ((blockStartIndex / blockSize) % BLOCKS_PER_SEGMENT);
  } else if (blockCount > REMAINDER_OF_SEGMENT) {
    blockCount--;
  }
  const endIndex = Math.min(codes.length, blockStartIndex + blockCount * blockSize);
  codes.fill(0, startIndex, endIndex);
  return endIndex;
}

function decodeIntervalCodes(stream: Stream, codeCount: number): void {
  const { codes, blockSize, bitsPerValue, optionBitCount } = stream;
  const uncompressedOption = (1 << optionBitCount) - 1;
  let blockStartIndex = 0;
  while (blockStartIndex < codeCount) {
    const option = consumeBits(stream, optionBitCount);
    const isSecondExtension = option === 0 && consumeBits(stream, 1) === 1;
    let startIndex = blockStartIndex;
    let endIndex = blockStartIndex + blockSize;
    if (startIndex === 0 && stream.isPreprocessed) codes[startIndex++] = consumeBits(stream, bitsPerValue);
    if (isSecondExtension) {
      decodeSecondExtension(stream, startIndex, endIndex);
    } else if (option === 0) {
      endIndex = decodeZeroBlocks(stream, blockStartIndex, startIndex);
    } else if (option === uncompressedOption) {
      for (let index = startIndex; index < endIndex; index++) codes[index] = consumeBits(stream, bitsPerValue);
    } else {
      decodeUnaryCodes(stream, startIndex, endIndex);
      if (option > 1) appendLowBits(stream, startIndex, endIndex, option - 1);
    }
    blockStartIndex = endIndex;
  }
}

/** Inverts the unit-delay predictor and its error mapping, and scales the samples into values. */
function reconstructSamples(stream: Stream, data: PackedData, values: Float32Array): void {
  const { codes } = stream;
  const { offset, factor } = data.scaling;
  const valueCount = values.length;
  if (!stream.isPreprocessed) {
    for (let index = 0; index < valueCount; index++) values[index] = offset + factor * (codes[index]! >>> 0);
    return;
  }
  const unusedBitCount = 32 - stream.bitsPerValue;
  let sample = codes[0]!;
  values[0] = offset + factor * (sample >>> 0);
  for (let index = 1; index < valueCount; index++) {
    const code = codes[index]!;
    // mask is the maximum sample in the upper half of the range, so mask ^ sample is the distance to the nearer bound.
    const mask = ((sample << unusedBitCount) >> 31) >>> unusedBitCount;
    const isSignedError = (code >>> 1) + (code & 1) <= (mask ^ sample);
    sample = isSignedError ? (sample + ((code >>> 1) ^ -(code & 1))) | 0 : mask ^ code;
    values[index] = offset + factor * (sample >>> 0);
  }
}

function getOptionBitCount(bitsPerValue: number, flags: number): number {
  if (bitsPerValue > 8) return bitsPerValue > 16 ? 5 : 4;
  if (bitsPerValue > 4 || !(flags & FLAGS.isRestricted)) return 3;
  return bitsPerValue > 2 ? 2 : 1;
}

export function createCcsdsDecoder(data: PackedData, values: Float32Array): ChunkDecoder {
  const { representation, bitsPerValue, payload } = data;
  const flags = readUnsigned(representation, 22);
  const blockSize = readUnsigned(representation, 23);
  const blocksPerInterval = readUnsigned(representation, 24, 2);
  if (flags & FLAGS.isSigned) throw createUnsupportedError('packing', 'CCSDS with signed samples');
  if (!BLOCK_SIZES.includes(blockSize) || blocksPerInterval < 1 || blocksPerInterval > MAX_BLOCKS_PER_INTERVAL) {
    throw createCorruptMessageError(`invalid CCSDS blockSize=${blockSize} or blocksPerInterval=${blocksPerInterval}`);
  }
  const stream: Stream = {
    view: createDataView(payload),
    bitsPerValue,
    optionBitCount: getOptionBitCount(bitsPerValue, flags),
    blockSize,
    isPreprocessed: (flags & FLAGS.isPreprocessed) !== 0,
    codes: new Int32Array(blockSize * Math.min(blocksPerInterval, Math.ceil(values.length / blockSize))),
    bitOffset: 0,
  };
  return (startIndex, endIndex) => {
    let index = startIndex;
    while (index < endIndex) {
      const intervalValues = values.subarray(index, index + stream.codes.length);
      decodeIntervalCodes(stream, intervalValues.length);
      assertPayloadBitCount(payload, stream.bitOffset);
      reconstructSamples(stream, data, intervalValues);
      if (flags & FLAGS.isIntervalPadded) stream.bitOffset = (stream.bitOffset + 7) & ~7;
      index += intervalValues.length;
    }
    return index;
  };
}
