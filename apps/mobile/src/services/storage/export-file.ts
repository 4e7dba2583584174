import { strToU8 } from 'fflate';
import type { StoragePath } from '../../platform/file-store';
import type { Platform } from '../../platform/platform';

const EXPORT_DIRECTORY = 'cache/export';
const MAXIMUM_NAME_LENGTH = 50;

interface ExportRequest {
  /** The user's text. It is reduced to characters that every file system accepts. */
  readonly baseName: string;
  readonly extension: string;
  readonly mimeType: string;
  /** Text, or a function that writes the file at the given path. */
  readonly content: string | ((path: StoragePath) => Promise<void>);
}

/** Writes a file and shows the share sheet. The file stays until the next export, because the receiver reads it later. */
export async function exportFile(
  { fileStore, sharing }: Pick<Platform, 'fileStore' | 'sharing'>,
  { baseName, extension, mimeType, content }: ExportRequest,
): Promise<void> {
  const safeName = [...baseName.replace(/[^\w\u00c0-\ud7ff-]+/g, ' ').trim()].slice(0, MAXIMUM_NAME_LENGTH).join('');
  const fileName = `${safeName || 'export'}.${extension}`;
  const path: StoragePath = `${EXPORT_DIRECTORY}/${fileName}`;
  await fileStore.deletePath(EXPORT_DIRECTORY);
  try {
    await (typeof content === 'string' ? fileStore.writeBytes(path, strToU8(content)) : content(path));
  } catch (error) {
    await fileStore.deletePath(path);
    throw error;
  }
  await sharing.shareFile({ uri: await fileStore.getUri(path), fileName, mimeType });
}
