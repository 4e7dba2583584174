/** Packs [value, bitCount] pairs most significant bit first, padded to a byte. */
export function packBits(entries: Iterable<readonly [number, number]>): Buffer {
  const bytes: number[] = [];
  let accumulator = 0;
  let pendingBitCount = 0;
  for (const [value, bitCount] of entries) {
    accumulator = accumulator * 2 ** bitCount + value;
    for (pendingBitCount += bitCount; pendingBitCount >= 8; pendingBitCount -= 8) {
      const divisor = 2 ** (pendingBitCount - 8);
      bytes.push(Math.floor(accumulator / divisor));
      accumulator %= divisor;
    }
  }
  if (pendingBitCount > 0) bytes.push(accumulator << (8 - pendingBitCount));
  return Buffer.from(bytes);
}

/** Encodes an integer as big-endian sign and magnitude. */
export function encodeInteger(value: number, octetCount: number): number[] {
  const rounded = Math.round(value);
  return [...packBits([[rounded < 0 ? 2 ** (octetCount * 8 - 1) - rounded : rounded, octetCount * 8]])];
}

export const countBits = (maximum: number): number => 32 - Math.clz32(maximum);

/** Returns the minimum and maximum of the values that are not NaN, or [0, 0] when there is none. */
export function findRange(values: readonly number[]): [number, number] {
  const present = values.filter((value) => !Number.isNaN(value));
  if (present.length === 0) return [0, 0];
  return [
    present.reduce((left, right) => Math.min(left, right)),
    present.reduce((left, right) => Math.max(left, right)),
  ];
}
