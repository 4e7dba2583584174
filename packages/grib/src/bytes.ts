/** Widest value that one 32-bit read yields at any bit offset. */
export const MAX_SINGLE_READ_BIT_COUNT = 25;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Reads an unsigned big-endian value of 0 to 32 bits. view must extend 3 bytes past the value. */
export function readBits(view: DataView, bitOffset: number, bitCount: number): number {
  if (bitCount > MAX_SINGLE_READ_BIT_COUNT) {
    return readBits(view, bitOffset, bitCount - 16) * 0x10000 + readBits(view, bitOffset + bitCount - 16, 16);
  }
  return bitCount === 0 ? 0 : (view.getInt32(bitOffset >>> 3) << (bitOffset & 7)) >>> (32 - bitCount);
}

export function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  for (let index = 0; index < signature.length; index++) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) return false;
  }
  return true;
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
