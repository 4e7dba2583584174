// The entropy coding of a bzip2 block: Huffman codes, zero runs and the move-to-front transform.
import { GribError } from '../errors';
import type { Task } from '../task';

const MAX_CODE_LENGTH = 20;
const SYMBOLS_PER_GROUP = 50;
const GROUPS_PER_REPORT = 128;
const WORK_UNITS_PER_SYMBOL = 3;
/** Symbols 0 and 1 are the digits of a run length in bijective base 2. */
const RUN_SYMBOL_COUNT = 2;

export interface BitStream {
  readonly bytes: Uint8Array;
  offset: number;
  buffer: number;
  bufferedBitCount: number;
}

/** A canonical Huffman code. The arrays limits and indexOffsets are indexed by code length. */
interface HuffmanTable {
  readonly minimumLength: number;
  /** The first code that is longer, left-aligned to MAX_CODE_LENGTH bits. */
  readonly limits: readonly number[];
  /** Added to a code, gives its index in symbols. */
  readonly indexOffsets: readonly number[];
  readonly symbols: readonly number[];
}

export function createBzip2Error(message: string): GribError {
  return new GribError('corrupt-archive', `corrupt bzip2 archive: ${message}`);
}

export function readStreamBits(stream: BitStream, bitCount: number): number {
  if (bitCount > 24) return readStreamBits(stream, bitCount - 24) * 2 ** 24 + readStreamBits(stream, 24);
  for (; stream.bufferedBitCount < bitCount; stream.bufferedBitCount += 8) {
    const byte = stream.bytes[stream.offset++];
    if (byte === undefined) throw new GribError('truncated', 'the bzip2 archive is truncated');
    stream.buffer = (stream.buffer << 8) | byte;
  }
  stream.bufferedBitCount -= bitCount;
  return (stream.buffer >>> stream.bufferedBitCount) & ((1 << bitCount) - 1);
}

function moveToFront(list: Uint8Array, index: number): number {
  const value = list[index]!;
  list.copyWithin(1, 0, index);
  list[0] = value;
  return value;
}

/** Reads the two-level bitmap of the byte values that occur in the block. */
function readUsedBytes(stream: BitStream): Uint8Array {
  const usedBytes: number[] = [];
  const rangeBits = readStreamBits(stream, 16);
  for (let byte = 0; byte < 256; byte++) {
    if (rangeBits & (0x8000 >> (byte >> 4)) && readStreamBits(stream, 1)) usedBytes.push(byte);
  }
  return Uint8Array.from(usedBytes);
}

/** Returns the table index of each group of symbols. */
function readSelectors(stream: BitStream, tableCount: number): Uint8Array {
  const tableIndices = Uint8Array.from({ length: tableCount }, (_, index) => index);
  return new Uint8Array(readStreamBits(stream, 15)).map(() => {
    let index = 0;
    while (index < tableCount && readStreamBits(stream, 1)) index++;
    if (index === tableCount) throw createBzip2Error(`a selector exceeds tableCount=${tableCount}`);
    return moveToFront(tableIndices, index);
  });
}

function readHuffmanTable(stream: BitStream, symbolCount: number): HuffmanTable {
  const symbolsByLength = Array.from({ length: MAX_CODE_LENGTH + 1 }, (): number[] => []);
  let codeLength = readStreamBits(stream, 5);
  for (let symbol = 0; symbol < symbolCount; symbol++) {
    while (readStreamBits(stream, 1)) codeLength += readStreamBits(stream, 1) ? -1 : 1;
    if (codeLength < 1 || codeLength > MAX_CODE_LENGTH) throw createBzip2Error(`invalid codeLength=${codeLength}`);
    symbolsByLength[codeLength]!.push(symbol);
  }
  const limits: number[] = [];
  const indexOffsets: number[] = [];
  const symbols: number[] = [];
  let firstCode = 0;
  symbolsByLength.forEach((lengthSymbols, length) => {
    indexOffsets.push(symbols.length - firstCode);
    symbols.push(...lengthSymbols);
    limits.push((firstCode + lengthSymbols.length) << (MAX_CODE_LENGTH - length));
    firstCode = 2 * (firstCode + lengthSymbols.length);
  });
  return { minimumLength: limits.findIndex((limit) => limit > 0), limits, indexOffsets, symbols };
}

function readSymbol(stream: BitStream, { minimumLength, limits, indexOffsets, symbols }: HuffmanTable): number {
  const bits = readStreamBits(stream, MAX_CODE_LENGTH);
  let length = minimumLength;
  while (bits >= limits[length]!) {
    if (++length > MAX_CODE_LENGTH) throw createBzip2Error(`invalid Huffman code before offset=${stream.offset}`);
  }
  stream.bufferedBitCount += MAX_CODE_LENGTH - length;
  return symbols[indexOffsets[length]! + (bits >> (MAX_CODE_LENGTH - length))]!;
}

/** Decodes one block's Burrows-Wheeler output into the start of buffer, and counts each byte value in it. */
export async function decodeBlockSymbols(
  stream: BitStream,
  buffer: Int32Array,
  task: Task,
): Promise<{ entries: Int32Array; byteCounts: Int32Array }> {
  const recentBytes = readUsedBytes(stream);
  const endSymbol = recentBytes.length + 1;
  const tableCount = readStreamBits(stream, 3);
  const selectors = readSelectors(stream, tableCount);
  const tables = Array.from({ length: tableCount }, () => readHuffmanTable(stream, endSymbol + 1));
  const byteCounts = new Int32Array(256);
  let length = 0;
  let runDigitWeight = 1;

  /** Returns true at the end of the block. */
  function decodeGroup(table: HuffmanTable): boolean {
    for (let index = 0; index < SYMBOLS_PER_GROUP; index++) {
      const symbol = readSymbol(stream, table);
      if (symbol === endSymbol) return true;
      const isRunDigit = symbol < RUN_SYMBOL_COUNT;
      const byte = isRunDigit ? recentBytes[0]! : moveToFront(recentBytes, symbol - 1);
      const count = isRunDigit ? runDigitWeight << symbol : 1;
      runDigitWeight = isRunDigit ? 2 * runDigitWeight : 1;
      if (length + count > buffer.length) throw createBzip2Error(`a block exceeds ${buffer.length} bytes`);
      if (count === 1) buffer[length] = byte;
      else buffer.fill(byte, length, length + count);
      length += count;
      byteCounts[byte]! += count;
    }
    return false;
  }

  for (let groupIndex = 0; groupIndex < selectors.length; groupIndex++) {
    if (groupIndex % GROUPS_PER_REPORT === 0) {
      const workUnitCount = GROUPS_PER_REPORT * SYMBOLS_PER_GROUP * WORK_UNITS_PER_SYMBOL;
      await task.reportWork(workUnitCount, stream.offset / stream.bytes.length);
    }
    if (decodeGroup(tables[selectors[groupIndex]!]!)) return { entries: buffer.subarray(0, length), byteCounts };
  }
  throw createBzip2Error(`no end symbol in ${selectors.length} groups`);
}
