// GRIB 2 templates 5.2 (complex packing) and 5.3 (complex packing with spatial differencing).
import { createDataView, MAX_SINGLE_READ_BIT_COUNT, readBits } from '../bytes';
import { createCorruptMessageError } from '../errors';
import { readSigned, readUnsigned } from '../message/octets';
import { assertPayloadBitCount, type ChunkDecoder, type PackedData } from './packed-data';

const SPATIAL_DIFFERENCING_TEMPLATE = 3;
const MAX_GROUP_WIDTH = 32;
const POWERS_OF_TWO = Float64Array.from({ length: MAX_GROUP_WIDTH + 1 }, (_, exponent) => 2 ** exponent);

/** A bit-packed array with one element per group. */
interface GroupArray {
  readonly bitOffset: number;
  readonly bitCount: number;
}

interface Header {
  readonly groupCount: number;
  readonly references: GroupArray;
  readonly widths: GroupArray;
  readonly lengths: GroupArray;
  readonly widthReference: number;
  readonly lengthReference: number;
  readonly lengthIncrement: number;
  readonly lastGroupLength: number;
  /** Number of codes, counted down from all ones, that mean a missing value: 0, 1 or 2. */
  readonly missingCodeCount: number;
  /** The first values, undifferenced. Their number is the order of spatial differencing. */
  readonly initialValues: readonly number[];
  readonly minimumDifference: number;
  readonly valuesBitOffset: number;
}

interface DecoderState {
  groupIndex: number;
  bitOffset: number;
  usedInitialValueCount: number;
  value: number;
  slope: number;
}

function parseHeader({ representation, payload, bitsPerValue }: PackedData, valueCount: number): Header {
  const isDifferenced = readUnsigned(representation, 10, 2) === SPATIAL_DIFFERENCING_TEMPLATE;
  const order = isDifferenced ? readUnsigned(representation, 48) : 0;
  const octetCount = order > 0 ? readUnsigned(representation, 49) : 0;
  const groupCount = readUnsigned(representation, 32, 4);
  const missingCodeCount = readUnsigned(representation, 23);
  if (order > 2 || octetCount > 4 || groupCount > valueCount || missingCodeCount > 2) {
    throw createCorruptMessageError(
      `invalid complex packing: order=${order}, octetCount=${octetCount}, groupCount=${groupCount}, ` +
        `missingCodeCount=${missingCodeCount}`,
    );
  }
  let nextBitOffset = (order + 1) * octetCount * 8;
  function locateGroupArray(bitCount: number): GroupArray {
    if (bitCount > MAX_GROUP_WIDTH) throw createCorruptMessageError(`group descriptor bitCount=${bitCount} exceeds 32`);
    const bitOffset = nextBitOffset;
    nextBitOffset += Math.ceil((groupCount * bitCount) / 8) * 8;
    assertPayloadBitCount(payload, nextBitOffset);
    return { bitOffset, bitCount };
  }
  return {
    groupCount,
    references: locateGroupArray(bitsPerValue),
    widths: locateGroupArray(readUnsigned(representation, 37)),
    lengths: locateGroupArray(readUnsigned(representation, 47)),
    widthReference: readUnsigned(representation, 36),
    lengthReference: readUnsigned(representation, 38, 4),
    lengthIncrement: readUnsigned(representation, 42),
    lastGroupLength: readUnsigned(representation, 43, 4),
    missingCodeCount,
    initialValues: Array.from({ length: order }, (_, index) => readSigned(payload, 1 + index * octetCount, octetCount)),
    minimumDifference: readSigned(payload, 1 + order * octetCount, octetCount),
    valuesBitOffset: nextBitOffset,
  };
}

/** Unpacks, undifferences and scales whole groups in a single pass. */
function decodeGroups(
  data: PackedData,
  header: Header,
  state: DecoderState,
  values: Float32Array,
  startIndex: number,
  endIndex: number,
): number {
  const { groupCount, references, widths, lengths, missingCodeCount, initialValues } = header;
  const { offset, factor } = data.scaling;
  const view = createDataView(data.payload);
  const valueCount = values.length;
  const order = initialValues.length;
  // Second order accumulates slope and value, first order only value, and template 5.2 neither.
  const slopeMask = order === 2 ? -1 : 0;
  const valueMask = order >= 1 ? -1 : 0;
  const minimumDifference = header.minimumDifference | 0;
  let groupIndex = state.groupIndex;
  let bitOffset = state.bitOffset | 0;
  let value = state.value | 0;
  let slope = state.slope | 0;
  let index = startIndex | 0;
  for (; index < endIndex; groupIndex++) {
    if (groupIndex >= groupCount) throw createCorruptMessageError(`the groups hold ${index} of ${valueCount} values`);
    const reference = readBits(view, references.bitOffset + groupIndex * references.bitCount, references.bitCount);
    const width =
      header.widthReference + readBits(view, widths.bitOffset + groupIndex * widths.bitCount, widths.bitCount);
    const scaledLength = readBits(view, lengths.bitOffset + groupIndex * lengths.bitCount, lengths.bitCount);
    const length =
      groupIndex === groupCount - 1
        ? header.lastGroupLength
        : header.lengthReference + header.lengthIncrement * scaledLength;
    if (index + length > valueCount || width > MAX_GROUP_WIDTH) {
      throw createCorruptMessageError(`group ${groupIndex} has invalid length=${length} or width=${width}`);
    }
    const groupEndIndex = (index + length) | 0;
    const base = (reference + minimumDifference) | 0;
    // In a group of width 0, the missing codes apply to the reference.
    const firstMissingCode = POWERS_OF_TWO[width || references.bitCount]! - missingCodeCount;
    if (width === 0 && reference >= firstMissingCode) {
      values.fill(NaN, index, groupEndIndex);
      index = groupEndIndex;
    } else if (state.usedInitialValueCount === order && width <= MAX_SINGLE_READ_BIT_COUNT) {
      const shift = 31 - width;
      const codeLimit = width === 0 ? 1 : firstMissingCode | 0;
      for (; index < groupEndIndex; index++, bitOffset = (bitOffset + width) | 0) {
        // readBits, inlined for Hermes. Two shifts, because one shift by 32 for width 0 would be a shift by 0.
        const code = ((view.getInt32(bitOffset >>> 3) << (bitOffset & 7)) >>> 1) >>> shift;
        if (code >= codeLimit) {
          values[index] = NaN;
          continue;
        }
        slope = ((slope & slopeMask) + base + code) | 0;
        value = ((value & valueMask) + slope) | 0;
        values[index] = offset + factor * value;
      }
    }
    // The general form of the loop above, for the initial values and for wide groups.
    for (; index < groupEndIndex; index++, bitOffset = (bitOffset + width) | 0) {
      const code = readBits(view, bitOffset, width);
      if (code >= firstMissingCode) {
        values[index] = NaN;
        continue;
      }
      slope =
        state.usedInitialValueCount < order
          ? (initialValues[state.usedInitialValueCount++]! - value) | 0
          : ((slope & slopeMask) + base + code) | 0;
      value = ((value & valueMask) + slope) | 0;
      values[index] = offset + factor * value;
    }
  }
  assertPayloadBitCount(data.payload, bitOffset);
  Object.assign(state, { groupIndex, bitOffset, value, slope });
  return index;
}

export function createComplexDecoder(data: PackedData, values: Float32Array): ChunkDecoder {
  const header = parseHeader(data, values.length);
  const state = { groupIndex: 0, bitOffset: header.valuesBitOffset, usedInitialValueCount: 0, value: 0, slope: 0 };
  return (startIndex, endIndex) => decodeGroups(data, header, state, values, startIndex, endIndex);
}
