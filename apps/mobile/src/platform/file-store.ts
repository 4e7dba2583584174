/**
 * A path in the app's own storage, valid across updates. `documents/` is permanent and holds nothing but the files
 * written through FileStore; the system may empty `cache/`, where libraries also leave temporary files.
 */
export type StoragePath = `${'documents' | 'cache'}/${string}`;

/** A file that the system or a library owns. Its URI may expire, so import it at once. */
export interface ExternalFile {
  readonly uri: string;
  /** For display only: it may lack an extension. */
  readonly name: string;
  readonly sizeBytes: number | null;
}

export interface FileReader {
  readonly sizeBytes: number;
  /** Returns fewer than byteCount bytes only at the end of the file. */
  readChunk(offset: number, byteCount: number): Promise<Uint8Array>;
  closeFile(): Promise<void>;
}

export interface FileWriter {
  writeChunk(bytes: Uint8Array): Promise<void>;
  closeFile(): Promise<void>;
}

/** Every method that creates a file creates its directories and replaces an existing file. */
export interface FileStore {
  /** A URI that images, players and the media adapters can read. */
  getUri(path: StoragePath): Promise<string>;
  readBytes(path: StoragePath): Promise<Uint8Array>;
  writeBytes(path: StoragePath, bytes: Uint8Array): Promise<void>;
  openReader(path: StoragePath): Promise<FileReader>;
  openWriter(path: StoragePath): Promise<FileWriter>;
  moveFile(sourcePath: StoragePath, targetPath: StoragePath): Promise<void>;
  /** Deletes a file or a directory tree; `documents/` and `cache/` are emptied. A missing path is no error. */
  deletePath(path: StoragePath): Promise<void>;
  /** Every file under directoryPath, recursively. Empty for a missing directory. */
  listFiles(directoryPath: StoragePath): Promise<StoragePath[]>;
  /** null for a missing file. */
  getSizeBytes(path: StoragePath): Promise<number | null>;
  /** null when unknown. */
  getFreeBytes(): Promise<number | null>;
  /** Shows the system picker for files of any type. null when cancelled. */
  pickFile(): Promise<ExternalFile | null>;
  describeExternalFile(uri: string): Promise<ExternalFile>;
  /** Copies an external file, or the result of a media adapter, to targetPath. */
  importFile(sourceUri: string, targetPath: StoragePath): Promise<void>;
}
