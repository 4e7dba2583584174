import type { ExternalFile, FileStore, StoragePath } from '../../src/platform/file-store';
import { createBlobUri, resolveBlobUri } from './blob-uris';
import type { FakeContext } from './phone-host';

const readBlobBytes = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());
const convertBytesToBlob = (bytes: Uint8Array): Blob => new Blob([bytes as Uint8Array<ArrayBuffer>]);

async function describeExternalFile(uri: string): Promise<ExternalFile> {
  const blob = resolveBlobUri(uri);
  return { uri, name: blob instanceof File ? blob.name : 'file', sizeBytes: blob.size };
}

export function createFakeFileStore({ host, state }: FakeContext): FileStore {
  const storage = host.blobStorage;

  async function readBlob(path: StoragePath): Promise<Blob> {
    const blob = await storage.getBlob(path);
    if (!blob) throw new Error(`ENOENT: path=${path}`);
    return blob;
  }

  async function writeBlob(path: StoragePath, blob: Blob): Promise<void> {
    if (blob.size >= state.getState().freeBytes) throw new Error(`ENOSPC: path=${path}`);
    await storage.setBlob(path, blob);
  }

  async function listFiles(directoryPath: StoragePath): Promise<StoragePath[]> {
    const prefix = directoryPath.replace(/\/?$/, '/');
    return (await storage.listPaths()).filter((path): path is StoragePath => path.startsWith(prefix));
  }

  return {
    listFiles,
    describeExternalFile,
    getUri: async (path) => createBlobUri(await readBlob(path)),
    readBytes: (path) => readBlob(path).then(readBlobBytes),
    writeBytes: (path, bytes) => writeBlob(path, convertBytesToBlob(bytes)),
    async openReader(path) {
      const blob = await readBlob(path);
      return {
        sizeBytes: blob.size,
        readChunk: (offset, byteCount) => readBlobBytes(blob.slice(offset, offset + byteCount)),
        closeFile: async () => undefined,
      };
    },
    async openWriter(path) {
      const chunks: Blob[] = [];
      await writeBlob(path, new Blob());
      return {
        writeChunk: async (bytes) => void chunks.push(convertBytesToBlob(bytes)),
        closeFile: () => writeBlob(path, new Blob(chunks)),
      };
    },
    async moveFile(sourcePath, targetPath) {
      await storage.setBlob(targetPath, await readBlob(sourcePath));
      await storage.deleteBlob(sourcePath);
    },
    async deletePath(path) {
      await Promise.all([path, ...(await listFiles(path))].map(storage.deleteBlob));
    },
    getSizeBytes: async (path) => (await storage.getBlob(path))?.size ?? null,
    getFreeBytes: async () => state.getState().freeBytes,
    async pickFile() {
      const file = await host.pickFile('');
      return file && describeExternalFile(createBlobUri(file));
    },
    importFile: async (sourceUri, targetPath) => writeBlob(targetPath, resolveBlobUri(sourceUri)),
  };
}
