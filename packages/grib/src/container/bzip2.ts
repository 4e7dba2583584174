import bunzip from '@openpgp/seek-bzip';
import { createDataView, hasSignature, readBits } from '../bytes';
import { GribError } from '../errors';
import { WORK_UNITS_PER_SLICE, type Task } from '../task';
import type { ArchiveSink } from './archive-sink';

const STREAM_HEADER_BIT_COUNT = 32;
const BLOCK_MARKER = 0x314159265359;
const END_MARKER = 0x177245385090;
/** A 48-bit marker and a CRC-32. */
const MARKER_RECORD_BIT_COUNT = 80;
const OUTPUT_CHUNK_BYTE_COUNT = 65_536;

function createTruncatedError(): GribError {
  return new GribError('truncated', 'the bzip2 archive is truncated');
}

/** Decodes the block at bitOffset and returns the number of bytes of streamBytes consumed so far. */
function decodeBlock(streamBytes: Uint8Array, bitOffset: number, sink: ArchiveSink): number {
  let inputOffset = 0;
  const input = new bunzip.Stream();
  input.seek = (byteOffset) => {
    inputOffset = byteOffset;
  };
  input.readByte = () => {
    const byte = streamBytes[inputOffset++];
    if (byte === undefined) throw createTruncatedError();
    return byte;
  };
  const chunk = new Uint8Array(OUTPUT_CHUNK_BYTE_COUNT);
  let chunkLength = 0;
  function flushChunk(): void {
    sink.writeChunk(chunk.slice(0, chunkLength));
    chunkLength = 0;
  }
  bunzip.decodeBlock(input, bitOffset, {
    writeByte: (byte) => {
      chunk[chunkLength++] = byte;
      if (chunkLength === OUTPUT_CHUNK_BYTE_COUNT) flushChunk();
    },
  });
  flushChunk();
  return inputOffset;
}

/** Blocks are not byte-aligned: the next marker starts 0 to 7 bits before byteOffset. */
function findMarker(view: DataView, byteOffset: number): { bitOffset: number; isEnd: boolean } {
  for (let bitOffset = byteOffset * 8 - 7; bitOffset <= byteOffset * 8; bitOffset++) {
    if (bitOffset + MARKER_RECORD_BIT_COUNT > view.byteLength * 8) throw createTruncatedError();
    const marker = readBits(view, bitOffset, 24) * 2 ** 24 + readBits(view, bitOffset + 24, 24);
    if (marker === BLOCK_MARKER || marker === END_MARKER) return { bitOffset, isEnd: marker === END_MARKER };
  }
  throw new GribError('corrupt-archive', `no bzip2 block marker at byteOffset=${byteOffset}`);
}

/** Decodes concatenated streams block by block, yielding after each block. */
export async function decompressBzip2(bytes: Uint8Array, sink: ArchiveSink, task: Task): Promise<void> {
  let streamOffset = 0;
  while (hasSignature(bytes, streamOffset, 'BZh')) {
    const streamBytes = bytes.subarray(streamOffset);
    const view = createDataView(streamBytes);
    let marker = findMarker(view, STREAM_HEADER_BIT_COUNT / 8);
    while (!marker.isEnd) {
      const consumedByteCount = decodeBlock(streamBytes, marker.bitOffset, sink);
      await task.reportWork(WORK_UNITS_PER_SLICE, (streamOffset + consumedByteCount) / bytes.length);
      marker = findMarker(view, consumedByteCount);
    }
    streamOffset += Math.ceil((marker.bitOffset + MARKER_RECORD_BIT_COUNT) / 8);
  }
}
