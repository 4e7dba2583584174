import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import type { FileReader } from '../../platform/file-store';
import { createRefusal, MANIFEST_PATH, parseUntrusted } from './backup-format';
import { CHUNK_BYTES } from './zip-writer';

// fflate's streaming Unzip finds the end of a streamed file by searching for a signature, which media can contain, and
// verifies no checksum. This reader takes the offsets from the central directory (PKWARE APPNOTE, section 4.3).
const SIGNATURES = { localHeader: 0x04034b50, centralHeader: 0x02014b50, end: 0x06054b50, zip64Locator: 0x07064b50 };
const RECORD_BYTES = { localHeader: 30, centralHeader: 46, end: 22, zip64Locator: 20, zip64End: 56 };
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ID = 1;
const MAXIMUM_DIRECTORY_BYTES = 32e6;
/** Deflate expands by at most 1032 times, so one chunk yields at most 4 MB. */
const DEFLATED_CHUNK_BYTES = 4096;

export interface ZipEntry {
  readonly path: string;
  readonly isDeflated: boolean;
  readonly checksum: number;
  readonly sizeBytes: number;
  readonly storedBytes: number;
  readonly headerOffset: number;
}

const createView = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const readUint64 = (view: DataView, offset: number): number =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

async function readRange(reader: FileReader, offset: number, byteCount: number): Promise<Uint8Array> {
  if (offset < 0 || offset + byteCount > reader.sizeBytes) throw createRefusal('damaged');
  return reader.readChunk(offset, byteCount);
}

function parseDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = createView(bytes);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < bytes.length;) {
    if (view.getUint32(offset, true) !== SIGNATURES.centralHeader) throw createRefusal('damaged');
    const pathOffset = offset + RECORD_BYTES.centralHeader;
    const extraOffset = pathOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    let fieldOffset = extraOffset;
    while (fieldOffset < commentOffset && view.getUint16(fieldOffset, true) !== ZIP64_FIELD_ID) {
      fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
    }
    // The Zip64 field holds only the values that overflowed, in the order in which they are read here.
    let zip64ValueCount = 0;
    const readSize = (valueOffset: number): number => {
      const value = view.getUint32(offset + valueOffset, true);
      return value === ZIP64_MARKER ? readUint64(view, fieldOffset + 4 + 8 * zip64ValueCount++) : value;
    };
    entries.push({
      path: strFromU8(bytes.subarray(pathOffset, extraOffset)),
      isDeflated: view.getUint16(offset + 10, true) !== 0,
      checksum: view.getInt32(offset + 16, true),
      sizeBytes: readSize(24),
      storedBytes: readSize(20),
      headerOffset: readSize(42),
    });
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Whether headerBytes start a zip file whose first path is one of a backup. */
export function hasBackupSignature(headerBytes: Uint8Array): boolean {
  const text = strFromU8(headerBytes, true);
  return (
    text.startsWith('PK') && ['tables/', MANIFEST_PATH].some((path) => text.startsWith(path, RECORD_BYTES.localHeader))
  );
}

/** Lists the entries of an archive that has no archive comment. */
export async function listZipEntries(reader: FileReader): Promise<ZipEntry[]> {
  if (strFromU8(await reader.readChunk(0, 2), true) !== 'PK') throw createRefusal('foreign');
  const tailBytes = RECORD_BYTES.zip64Locator + RECORD_BYTES.end;
  const tail = await readRange(reader, reader.sizeBytes - tailBytes, tailBytes);
  const [locator, end] = [createView(tail), createView(tail.subarray(RECORD_BYTES.zip64Locator))];
  if (end.getUint32(0, true) !== SIGNATURES.end) throw createRefusal('damaged');
  let [byteCount, offset] = [end.getUint32(12, true), end.getUint32(16, true)];
  if (locator.getUint32(0, true) === SIGNATURES.zip64Locator) {
    const zip64End = createView(await readRange(reader, readUint64(locator, 8), RECORD_BYTES.zip64End));
    [byteCount, offset] = [readUint64(zip64End, 40), readUint64(zip64End, 48)];
  }
  if (byteCount > MAXIMUM_DIRECTORY_BYTES) throw createRefusal('damaged');
  const directory = await readRange(reader, offset, byteCount);
  return parseUntrusted(() => parseDirectory(directory));
}

/** Passes the content of entry to onChunk, then verifies its size and its checksum. */
export async function readZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const header = await readRange(reader, entry.headerOffset, RECORD_BYTES.localHeader + entry.path.length);
  const view = createView(header);
  const hasSamePath = strFromU8(header.subarray(RECORD_BYTES.localHeader), true) === entry.path;
  if (view.getUint32(0, true) !== SIGNATURES.localHeader || !hasSamePath) throw createRefusal('damaged');
  const dataOffset = entry.headerOffset + header.length + view.getUint16(28, true);
  // fflate exposes its CRC-32 only as a property of this stream.
  const verifier = new ZipPassThrough(entry.path);
  verifier.ondata = () => undefined;
  const chunks: Uint8Array[] = [];
  const inflater = entry.isDeflated ? new Inflate((chunk) => chunks.push(chunk)) : null;
  const stepBytes = inflater ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;
  for (let offset = 0; offset < entry.storedBytes; offset += stepBytes) {
    const stored = await readRange(reader, dataOffset + offset, Math.min(stepBytes, entry.storedBytes - offset));
    if (inflater) parseUntrusted(() => inflater.push(stored, offset + stepBytes >= entry.storedBytes));
    else chunks.push(stored);
    for (const chunk of chunks.splice(0)) {
      if (verifier.size + chunk.length > entry.sizeBytes) throw createRefusal('damaged');
      verifier.push(chunk);
      await onChunk(chunk);
    }
  }
  verifier.push(new Uint8Array(), true);
  if (verifier.size !== entry.sizeBytes || (verifier.crc | 0) !== entry.checksum) throw createRefusal('damaged');
}
