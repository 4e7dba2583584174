// ISO/IEC 15444-1 annex B: the division into code blocks, and the packet headers that locate their data.
import { createCorruptMessageError } from '../../errors';
import { readUnsigned, sliceSection } from '../../message/octets';
import type { Codestream } from './codestream';

const PRECINCT_SIZE = 1 << 15;
/** A magnitude and its fraction bit must fit in a signed 32-bit integer. */
const MAX_BIT_PLANE_COUNT = 30;

/** Bit 0 is set for horizontal high-pass, and bit 1 for vertical high-pass. */
export const ORIENTATIONS = { lowLow: 0, highLow: 1, lowHigh: 2, highHigh: 3 };
const DETAIL_ORIENTATIONS = [ORIENTATIONS.highLow, ORIENTATIONS.lowHigh, ORIENTATIONS.highHigh];

interface BlockHeader {
  readonly orientation: number;
  readonly width: number;
  readonly height: number;
  /** Index of the first coefficient in the image, in which all subbands are interleaved. */
  readonly imageOffset: number;
  /** Distance between adjacent coefficients in the image, in columns and in rows. */
  readonly spacing: number;
  readonly bitPlaneCount: number;
  readonly passCount: number;
  readonly byteCount: number;
}

export interface CodeBlock {
  readonly header: BlockHeader;
  readonly data: Uint8Array;
}

interface HeaderReader {
  readonly bytes: Uint8Array;
  offset: number;
  byte: number;
  remainingBitCount: number;
}

/** The first bit of a byte that follows 0xff is a stuffing bit. */
function readHeaderBits(reader: HeaderReader, bitCount: number): number {
  let value = 0;
  for (let index = 0; index < bitCount; index++) {
    if (reader.remainingBitCount === 0) {
      reader.remainingBitCount = reader.byte === 0xff ? 7 : 8;
      reader.byte = readUnsigned(reader.bytes, ++reader.offset);
    }
    value = value * 2 + ((reader.byte >> --reader.remainingBitCount) & 1);
  }
  return value;
}

/** The returned function reads a leaf's value from the header, or returns threshold when it is at least that. */
function createTagTree(
  reader: HeaderReader,
  columnCount: number,
  rowCount: number,
): (column: number, row: number, threshold: number) => number {
  const depth = 32 - Math.clz32(Math.max(columnCount, rowCount) - 1);
  const lowerBounds = new Uint8Array((depth + 1) * rowCount * columnCount);
  const isExact = new Uint8Array(lowerBounds.length);
  return (column, row, threshold) => {
    let value = 0;
    for (let level = depth; level >= 0; level--) {
      const index = (level * rowCount + (row >> level)) * columnCount + (column >> level);
      value = Math.max(value, lowerBounds[index]!);
      while (!isExact[index] && value < threshold) {
        if (readHeaderBits(reader, 1)) isExact[index] = 1;
        else value++;
      }
      lowerBounds[index] = value;
    }
    return value;
  };
}

/** Table B.4: a field of all ones continues in the next, wider field. */
function readPassCount(reader: HeaderReader): number {
  let passCount = 1;
  for (const bitCount of [1, 1, 2, 5, 7]) {
    const value = readHeaderBits(reader, bitCount);
    passCount += value;
    if (value < (1 << bitCount) - 1) break;
  }
  return passCount;
}

/** Appends the headers of the code blocks of one subband in one precinct. */
function readSubbandHeaders(
  { width, height, levelCount, blockWidth, blockHeight, bitPlaneCounts }: Codestream,
  reader: HeaderReader,
  { resolution, precinctX, precinctY }: { resolution: number; precinctX: number; precinctY: number },
  orientation: number,
  headers: BlockHeader[],
): void {
  const resolutionSpacing = 1 << (levelCount - resolution);
  const spacing = resolution === 0 ? resolutionSpacing : 2 * resolutionSpacing;
  const firstX = precinctX + (orientation & 1) * resolutionSpacing;
  const firstY = precinctY + (orientation >> 1) * resolutionSpacing;
  const subbandWidth = Math.ceil((Math.min(width, precinctX + PRECINCT_SIZE * resolutionSpacing) - firstX) / spacing);
  const subbandHeight = Math.ceil((Math.min(height, precinctY + PRECINCT_SIZE * resolutionSpacing) - firstY) / spacing);
  if (subbandWidth <= 0 || subbandHeight <= 0) return;
  const columnCount = Math.ceil(subbandWidth / blockWidth);
  const rowCount = Math.ceil(subbandHeight / blockHeight);
  const readFirstLayer = createTagTree(reader, columnCount, rowCount);
  const readZeroBitPlaneCount = createTagTree(reader, columnCount, rowCount);
  const maxBitPlaneCount = bitPlaneCounts[resolution === 0 ? 0 : 3 * (resolution - 1) + orientation]!;
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      if (readFirstLayer(column, row, 1) !== 0) continue;
      const bitPlaneCount = maxBitPlaneCount - readZeroBitPlaneCount(column, row, maxBitPlaneCount);
      const passCount = readPassCount(reader);
      if (bitPlaneCount > MAX_BIT_PLANE_COUNT || passCount > 3 * bitPlaneCount - 2) {
        throw createCorruptMessageError(`JPEG 2000 block with bitPlaneCount=${bitPlaneCount}, passCount=${passCount}`);
      }
      let lengthBitCount = 3 + (31 - Math.clz32(passCount));
      while (readHeaderBits(reader, 1)) lengthBitCount++;
      headers.push({
        orientation,
        width: Math.min(blockWidth, subbandWidth - column * blockWidth) | 0,
        height: Math.min(blockHeight, subbandHeight - row * blockHeight) | 0,
        imageOffset: ((firstY + row * blockHeight * spacing) * width + firstX + column * blockWidth * spacing) | 0,
        spacing,
        bitPlaneCount,
        passCount,
        byteCount: readHeaderBits(reader, lengthBitCount),
      });
    }
  }
}

/** Yields the code blocks that have data, in codestream order. */
export function* readCodeBlocks(codestream: Codestream): Generator<CodeBlock> {
  const { width, height, levelCount, packets } = codestream;
  let offset = 0;
  for (let resolution = 0; resolution <= levelCount; resolution++) {
    const precinctStep = PRECINCT_SIZE * (1 << (levelCount - resolution));
    for (let precinctY = 0; precinctY < height; precinctY += precinctStep) {
      for (let precinctX = 0; precinctX < width; precinctX += precinctStep) {
        const reader = { bytes: packets, offset, byte: 0, remainingBitCount: 0 };
        const headers: BlockHeader[] = [];
        const hasBlocks = readHeaderBits(reader, 1) === 1;
        for (const orientation of resolution === 0 ? [ORIENTATIONS.lowLow] : DETAIL_ORIENTATIONS) {
          if (!hasBlocks) break;
          readSubbandHeaders(codestream, reader, { resolution, precinctX, precinctY }, orientation, headers);
        }
        offset = reader.offset + (reader.byte === 0xff ? 1 : 0);
        for (const header of headers) {
          yield { header, data: sliceSection(packets, offset, header.byteCount) };
          offset += header.byteCount;
        }
      }
    }
  }
}
