import crc32 from 'crc-32';
import { FlateErrorCode, Gunzip, Unzip, UnzipInflate, type FlateError } from 'fflate';
import { createDataView } from '../bytes';
import { GribError } from '../errors';
import type { Task } from '../task';
import type { ArchiveSink } from './archive-sink';

/** Deflate expands at most 1032-fold, so one chunk allocates at most 17 MB before the size limit is checked. */
const INPUT_CHUNK_BYTE_COUNT = 16_384;
const WORK_UNITS_PER_INPUT_BYTE = 4;

interface InflateStream {
  push(chunk: Uint8Array, isFinal: boolean): void;
}

export async function pushChunks(stream: InflateStream, bytes: Uint8Array, task: Task): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + INPUT_CHUNK_BYTE_COUNT);
    stream.push(chunk, false);
    await task.reportWork(chunk.length * WORK_UNITS_PER_INPUT_BYTE, offset / bytes.length);
  }
}

function finishStream(stream: InflateStream): void {
  try {
    stream.push(new Uint8Array(0), true);
  } catch (error) {
    const { code } = error as FlateError;
    if (code !== FlateErrorCode.UnexpectedEOF && code !== FlateErrorCode.InvalidZipData) throw error;
    throw new GribError('truncated', 'the archive is truncated inside an entry');
  }
}

/**
 * fflate neither verifies nor exposes the stored CRC-32. gzip and zip both store it little-endian next to the
 * entry's data, so the computed checksum is searched for backwards from endOffset.
 */
function verifyChecksum(bytes: Uint8Array, endOffset: number, checksum: number): void {
  const view = createDataView(bytes);
  for (let offset = Math.min(endOffset, bytes.length) - 4; offset >= 0; offset--) {
    if (view.getInt32(offset, true) === checksum) return;
  }
  throw new GribError('corrupt-archive', `CRC-32 mismatch in the archive entry before offset=${endOffset}`);
}

export async function decompressGzip(bytes: Uint8Array, sink: ArchiveSink, task: Task): Promise<void> {
  let checksum = 0;
  const stream = new Gunzip((chunk) => {
    sink.writeChunk(chunk);
    checksum = crc32.buf(chunk, checksum);
  });
  stream.onmember = (offset) => {
    verifyChecksum(bytes, offset, checksum);
    checksum = 0;
  };
  try {
    await pushChunks(stream, bytes, task);
    finishStream(stream);
  } catch (error) {
    // fflate takes padding after the last member for the header of another.
    if ((error as FlateError).code !== FlateErrorCode.InvalidHeader || checksum === 0) throw error;
  }
  verifyChecksum(bytes, bytes.length, checksum);
}

export async function decompressZip(bytes: Uint8Array, sink: ArchiveSink, task: Task): Promise<void> {
  let pushedByteCount = 0;
  const archive = new Unzip((entry) => {
    let checksum = 0;
    sink.startEntry();
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      sink.writeChunk(chunk);
      checksum = crc32.buf(chunk, checksum);
      if (isFinal) verifyChecksum(bytes, pushedByteCount + INPUT_CHUNK_BYTE_COUNT, checksum);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  const stream: InflateStream = {
    push: (chunk, isFinal) => {
      pushedByteCount += chunk.length;
      archive.push(chunk, isFinal);
    },
  };
  await pushChunks(stream, bytes, task);
  finishStream(stream);
}
