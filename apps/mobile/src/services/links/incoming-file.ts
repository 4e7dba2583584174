import type { ExternalFile, FileStore } from '../../platform/file-store';

const COPY_PATH = 'cache/incoming/file';
/** Long enough to reach past the e-mail text that can precede a GRIB message. */
const HEADER_BYTE_COUNT = 16_384;

/** Copies the file before its URI expires, and reads the bytes that tell its format. */
export async function copyIncomingFile(
  fileStore: FileStore,
  uri: string,
): Promise<{ file: ExternalFile; headerBytes: Uint8Array }> {
  const { name } = await fileStore.describeExternalFile(uri);
  await fileStore.importFile(uri, COPY_PATH);
  const reader = await fileStore.openReader(COPY_PATH);
  try {
    const file = { name, uri: await fileStore.getUri(COPY_PATH), sizeBytes: reader.sizeBytes };
    return { file, headerBytes: await reader.readChunk(0, HEADER_BYTE_COUNT) };
  } finally {
    await reader.closeFile();
  }
}
