// Octets are numbered from 1 within a section, as in the WMO templates.
import { createDataView } from '../bytes';
import { createCorruptMessageError } from '../errors';

export const END_MARKER = '7777';

export function readUnsigned(section: Uint8Array, octet: number, octetCount = 1): number {
  const endOffset = octet - 1 + octetCount;
  if (endOffset > section.length) {
    throw createCorruptMessageError(`octet ${endOffset} is outside a section of length=${section.length}`);
  }
  let value = 0;
  for (let offset = octet - 1; offset < endOffset; offset++) value = value * 256 + section[offset]!;
  return value;
}

/** GRIB stores signed integers as sign and magnitude. */
export function readSigned(section: Uint8Array, octet: number, octetCount = 1): number {
  const value = readUnsigned(section, octet, octetCount);
  const signBit = 2 ** (octetCount * 8 - 1);
  return value >= signBit ? signBit - value : value;
}

/** Reads a GRIB 2 decimal scale factor and the 4-octet value that follows it; null when the value is missing. */
export function readScaledValue(section: Uint8Array, octet: number): number | null {
  if (readUnsigned(section, octet + 1, 4) === 0xffffffff) return null;
  const exponent = readUnsigned(section, octet) === 0xff ? 0 : readSigned(section, octet);
  return readSigned(section, octet + 1, 4) / 10 ** exponent;
}

export function readIeeeFloat(section: Uint8Array, octet: number): number {
  return createDataView(sliceSection(section, octet - 1, 4)).getFloat32(0);
}

/** IBM hexadecimal floating point: sign bit, base-16 exponent biased by 64, 24-bit fraction. */
export function readIbmFloat(section: Uint8Array, octet: number): number {
  const head = readUnsigned(section, octet);
  return (head & 0x80 ? -1 : 1) * readUnsigned(section, octet + 1, 3) * 16 ** ((head & 0x7f) - 64 - 6);
}

export function sliceSection(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  if (length < 0 || offset + length > bytes.length) {
    throw createCorruptMessageError(`offset=${offset} and length=${length} do not fit in ${bytes.length} octets`);
  }
  return bytes.subarray(offset, offset + length);
}
