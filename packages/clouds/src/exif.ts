const ORIENTATION_TAG = 0x0112;
const LITTLE_ENDIAN_MARK = 0x4949;
const ENTRY_BYTE_COUNT = 12;
const UPRIGHT = 1;

/** Returns the EXIF orientation, from 1 to 8. In jpeg-js's exifBuffer the TIFF header starts at offset 1. */
export function readOrientation(exifBuffer: Uint8Array | undefined): number {
  if (!exifBuffer || exifBuffer.length < 9) return UPRIGHT;
  const view = new DataView(exifBuffer.buffer, exifBuffer.byteOffset + 1, exifBuffer.length - 1);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const firstEntryOffset = view.getUint32(4, isLittleEndian) + 2;
  if (firstEntryOffset > view.byteLength) return UPRIGHT;
  const entryCount = view.getUint16(firstEntryOffset - 2, isLittleEndian);
  const endOffset = Math.min(view.byteLength, firstEntryOffset + entryCount * ENTRY_BYTE_COUNT);
  for (let offset = firstEntryOffset; offset + ENTRY_BYTE_COUNT <= endOffset; offset += ENTRY_BYTE_COUNT) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) return view.getUint16(offset + 8, isLittleEndian);
  }
  return UPRIGHT;
}
