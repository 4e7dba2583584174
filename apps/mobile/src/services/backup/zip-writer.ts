import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type { FileReader, FileWriter } from '../../platform/file-store';

/** Small enough that its checksum takes a few milliseconds on Hermes. */
export const CHUNK_BYTES = 128 * 1024;

export interface ZipWriter {
  addJson(path: string, value: unknown): Promise<void>;
  /** Copies and closes reader. onChunk is awaited after each chunk. */
  addFile(path: string, reader: FileReader, onChunk: (byteCount: number) => Promise<void>): Promise<void>;
  getFileCount(): number;
  finishArchive(): Promise<void>;
}

/** Streams an archive to writer, one file at a time. Files are stored: media does not compress further. */
export function createZipWriter(writer: FileWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let fileCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) if (chunk.length > 0) await writer.writeChunk(chunk);
  }

  function startFile(path: string): ZipPassThrough {
    const file = new ZipPassThrough(path);
    zip.add(file);
    fileCount++;
    return file;
  }

  return {
    getFileCount: () => fileCount,
    addJson(path, value) {
      startFile(path).push(strToU8(JSON.stringify(value)), true);
      return flushChunks();
    },
    async addFile(path, reader, onChunk) {
      try {
        const file = startFile(path);
        for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_BYTES) {
          const chunk = await reader.readChunk(offset, CHUNK_BYTES);
          file.push(chunk);
          await flushChunks();
          await onChunk(chunk.length);
        }
        file.push(new Uint8Array(), true);
        await flushChunks();
      } finally {
        await reader.closeFile();
      }
    },
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
