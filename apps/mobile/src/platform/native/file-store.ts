import { Mutex } from 'async-mutex';
import type { Directory, File } from 'expo-file-system';
import type { ExternalFile, FileStore, StoragePath } from '../file-store';

/** A subdirectory, because the document directory also holds the SQLite database. */
const DOCUMENTS_DIRECTORY_NAME = 'files';
/** iOS copies each "Open with" file to this directory and never deletes it. */
const IOS_INBOX_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;

function describeFile(file: File): ExternalFile {
  // A content provider that does not know the size reports 0.
  return { uri: file.uri, name: file.name, sizeBytes: file.size || null };
}

export function createNativeFileStore(fileSystem: typeof import('expo-file-system')): FileStore {
  const { FileMode, Paths } = fileSystem;

  function resolveUri(path: StoragePath): string {
    const [rootName, ...segments] = path.split('/').filter(Boolean);
    if (segments.includes('..')) throw new RangeError(`path must not contain "..", received ${path}`);
    return rootName === 'cache'
      ? Paths.join(Paths.cache, ...segments)
      : Paths.join(Paths.document, DOCUMENTS_DIRECTORY_NAME, ...segments);
  }

  function getFile(path: StoragePath): File {
    return new fileSystem.File(resolveUri(path));
  }

  function findDirectory(path: StoragePath): Directory | null {
    const uri = resolveUri(path);
    return Paths.info(uri).isDirectory ? new fileSystem.Directory(uri) : null;
  }

  function prepareTarget(path: StoragePath): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  function createEmptyFile(path: StoragePath): File {
    const file = prepareTarget(path);
    file.create({ overwrite: true });
    return file;
  }

  function listFilePaths(directory: Directory | null, pathPrefix: StoragePath): StoragePath[] {
    return (directory?.list() ?? []).flatMap((entry): StoragePath[] =>
      entry instanceof fileSystem.Directory
        ? listFilePaths(entry, `${pathPrefix}${entry.name}/`)
        : [`${pathPrefix}${entry.name}`],
    );
  }

  return {
    getUri: async (path) => resolveUri(path),
    readBytes: async (path) => getFile(path).bytes(),
    writeBytes: async (path, bytes) => createEmptyFile(path).write(bytes),
    async openReader(path) {
      const file = getFile(path);
      const handle = file.open(FileMode.ReadOnly);
      const sizeBytes = file.size;
      // The handle has one offset, which concurrent reads would share.
      const mutex = new Mutex();
      return {
        sizeBytes,
        readChunk: (offset, byteCount) =>
          mutex.runExclusive(async () => {
            const availableCount = Math.min(byteCount, sizeBytes - offset);
            if (availableCount <= 0) return new Uint8Array();
            handle.offset = offset;
            return handle.readBytes(availableCount);
          }),
        closeFile: () => mutex.runExclusive(() => handle.close()),
      };
    },
    async openWriter(path) {
      const handle = createEmptyFile(path).open(FileMode.WriteOnly);
      const mutex = new Mutex();
      return {
        writeChunk: (bytes) => mutex.runExclusive(() => handle.writeBytes(bytes)),
        closeFile: () => mutex.runExclusive(() => handle.close()),
      };
    },
    moveFile: async (sourcePath, targetPath) =>
      getFile(sourcePath).move(prepareTarget(targetPath), { overwrite: true }),
    async deletePath(path) {
      const directory = findDirectory(path);
      if (path === 'documents/' || path === 'cache/') directory?.list().forEach((entry) => entry.delete());
      else if (Paths.info(resolveUri(path)).exists) (directory ?? getFile(path)).delete();
    },
    listFiles: async (directoryPath) =>
      listFilePaths(findDirectory(directoryPath), directoryPath.endsWith('/') ? directoryPath : `${directoryPath}/`),
    async getSizeBytes(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    // iOS can return null, despite the declared type.
    getFreeBytes: async () => Paths.availableDiskSpace ?? null,
    async pickFile() {
      const { result } = await fileSystem.File.pickFileAsync({ mimeTypes: '*/*' });
      return result && describeFile(result);
    },
    describeExternalFile: async (uri) => describeFile(new fileSystem.File(uri)),
    async importFile(sourceUri, targetPath) {
      const operation = IOS_INBOX_PATTERN.test(sourceUri) ? 'move' : 'copy';
      await new fileSystem.File(sourceUri)[operation](prepareTarget(targetPath), { overwrite: true });
    },
  };
}
