import { concatenateBytes, hasSignature } from '../bytes';
import { convertToGribError, GribError, recordProblem, type GribProblem } from '../errors';
import { GRIB_LIMITS } from '../limits';
import type { Task } from '../task';
import type { ArchiveSink } from './archive-sink';

/** Permits a zip of compressed files. */
const MAX_NESTING_DEPTH = 2;

const FORMATS = [
  { name: 'gzip', signature: '\x1f\x8b', loadDecompressor: async () => (await import('./deflate')).decompressGzip },
  { name: 'zip', signature: 'PK\x03\x04', loadDecompressor: async () => (await import('./deflate')).decompressZip },
  { name: 'bzip2', signature: 'BZh', loadDecompressor: async () => (await import('./bzip2')).decompressBzip2 },
];

export function findArchiveFormat(bytes: Uint8Array): (typeof FORMATS)[number] | undefined {
  return FORMATS.find(({ signature }) => hasSignature(bytes, 0, signature));
}

/** Returns the decompressed entries of fileBytes, or fileBytes itself when it is not an archive. */
export async function extractEntries(
  fileBytes: Uint8Array,
  problems: GribProblem[],
  fileTask: Task,
): Promise<Uint8Array[]> {
  const entries: Uint8Array[] = [];
  let decompressedByteCount = 0;
  let entryCount = 0;

  async function extractArchive(bytes: Uint8Array, depth: number, task: Task): Promise<void> {
    const format = depth < MAX_NESTING_DEPTH ? findArchiveFormat(bytes) : undefined;
    if (!format) {
      entries.push(bytes);
      return;
    }
    let chunks: Uint8Array[] = [];
    const chunksByEntry = [chunks];
    const sink: ArchiveSink = {
      startEntry: () => {
        if (++entryCount > GRIB_LIMITS.maxArchiveEntryCount) {
          throw new GribError('too-many-entries', `the archive has over ${GRIB_LIMITS.maxArchiveEntryCount} entries`);
        }
        if (chunks.length > 0) chunksByEntry.push((chunks = []));
      },
      writeChunk: (chunk) => {
        decompressedByteCount += chunk.length;
        if (decompressedByteCount > GRIB_LIMITS.maxDecompressedByteCount) {
          const message = `decompressed size exceeds ${GRIB_LIMITS.maxDecompressedByteCount} bytes`;
          throw new GribError('decompressed-too-large', message);
        }
        chunks.push(chunk);
      },
    };
    const decompressArchive = await format.loadDecompressor();
    try {
      await decompressArchive(bytes, sink, task);
    } catch (error) {
      const gribError = convertToGribError(error, 'corrupt-archive', `corrupt ${format.name} archive`);
      if (gribError.code !== 'truncated') throw gribError;
      recordProblem(problems, gribError);
    }
    for (const entryChunks of chunksByEntry) {
      await extractArchive(concatenateBytes(entryChunks.splice(0)), depth + 1, task);
    }
  }

  await extractArchive(fileBytes, 0, fileTask);
  return entries;
}
