// The bzip2 libraries decode a whole block per call, which takes seconds on Hermes. This decoder yields within one.
import { hasSignature } from '../bytes';
import type { Task } from '../task';
import type { ArchiveSink } from './archive-sink';
import { createBzip2Error, decodeBlockSymbols, readStreamBits, type BitStream } from './bzip2-symbols';

const SIGNATURE = 'BZh';
const MAX_BLOCK_LENGTH = 900_000;
const BLOCK_MARKER = 0x314159265359;
const END_MARKER = 0x177245385090;
const OUTPUT_CHUNK_BYTE_COUNT = 65_536;
/** After this many equal bytes, the next byte counts further repetitions. */
const RUN_PREFIX_LENGTH = 4;

/** CRC-32 with the most significant bit first, unlike gzip's. */
const CHECKSUM_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte << 24;
  for (let bit = 0; bit < 8; bit++) remainder = (remainder << 1) ^ (remainder < 0 ? 0x04c11db7 : 0);
  return remainder;
});

/** Inverts the Burrows-Wheeler transform: stores in bits 8 and up of each entry the index of its successor. */
async function linkEntries(entries: Int32Array, byteCounts: Int32Array, task: Task): Promise<void> {
  let total = 0;
  const nextIndices = byteCounts.map((count) => (total += count) - count);
  function linkRange(startIndex: number, endIndex: number): void {
    for (let index = startIndex; index < endIndex; index++) {
      entries[nextIndices[entries[index]! & 0xff]!++]! |= index << 8;
    }
  }
  for (let index = 0; index < entries.length; index += OUTPUT_CHUNK_BYTE_COUNT) {
    linkRange(index, Math.min(entries.length, index + OUTPUT_CHUNK_BYTE_COUNT));
    await task.reportWork(Math.min(entries.length, OUTPUT_CHUNK_BYTE_COUNT) / 2, 0);
  }
}

/** Follows the links from firstIndex, expands runs, writes the bytes to sink and returns their checksum. */
async function writeBlock(entries: Int32Array, firstIndex: number, sink: ArchiveSink, task: Task): Promise<number> {
  const chunk = new Uint8Array(OUTPUT_CHUNK_BYTE_COUNT + 0xff);
  let entry = entries[firstIndex]!;
  let remainingCount = entries.length;
  let byte = -1;
  let runLength = 0;
  let checksum = -1;
  function fillChunk(): number {
    let length = 0;
    for (; remainingCount > 0 && length < OUTPUT_CHUNK_BYTE_COUNT; remainingCount--) {
      entry = entries[entry >> 8]!;
      let copyCount = 1;
      if (runLength === RUN_PREFIX_LENGTH) {
        copyCount = entry & 0xff;
        runLength = 0;
      } else {
        runLength = (entry & 0xff) === byte ? runLength + 1 : 1;
        byte = entry & 0xff;
      }
      for (; copyCount > 0; copyCount--) {
        chunk[length++] = byte;
        checksum = (checksum << 8) ^ CHECKSUM_TABLE[(checksum >>> 24) ^ byte]!;
      }
    }
    return length;
  }
  while (remainingCount > 0) {
    const length = fillChunk();
    sink.writeChunk(chunk.slice(0, length));
    await task.reportWork(length, 0);
  }
  return ~checksum >>> 0;
}

async function decompressStream(stream: BitStream, buffer: Int32Array, sink: ArchiveSink, task: Task): Promise<void> {
  // The byte after the signature is the stream's block size, which buffer always accommodates.
  stream.offset += SIGNATURE.length + 1;
  for (;;) {
    const marker = readStreamBits(stream, 48);
    const expectedChecksum = readStreamBits(stream, 32);
    if (marker === END_MARKER) return;
    // The highest bit flags the obsolete randomised blocks, and makes the index invalid.
    const firstIndex = readStreamBits(stream, 25);
    if (marker !== BLOCK_MARKER) throw createBzip2Error(`no block marker before offset=${stream.offset}`);
    const { entries, byteCounts } = await decodeBlockSymbols(stream, buffer, task);
    if (firstIndex >= entries.length) throw createBzip2Error(`firstIndex=${firstIndex} is outside the block`);
    await linkEntries(entries, byteCounts, task);
    const checksum = await writeBlock(entries, firstIndex, sink, task);
    if (checksum !== expectedChecksum) throw createBzip2Error(`checksum=${checksum}, expected ${expectedChecksum}`);
  }
}

/** Decodes concatenated streams, each of which starts at a byte boundary. */
export async function decompressBzip2(bytes: Uint8Array, sink: ArchiveSink, task: Task): Promise<void> {
  const stream = { bytes, offset: 0, buffer: 0, bufferedBitCount: 0 };
  const blockBuffer = new Int32Array(MAX_BLOCK_LENGTH);
  while (hasSignature(bytes, stream.offset, SIGNATURE)) {
    await decompressStream(stream, blockBuffer, sink, task);
    stream.bufferedBitCount = 0;
  }
}
