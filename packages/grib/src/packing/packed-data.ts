import { createCorruptMessageError } from '../errors';
import { END_MARKER } from '../message/octets';

/** value = offset + factor * packed integer. */
interface Scaling {
  readonly offset: number;
  readonly factor: number;
}

export interface PackedData {
  readonly packing: 'simple' | 'complex' | 'jpeg2000' | 'png' | 'ccsds';
  readonly bitsPerValue: number;
  readonly scaling: Scaling;
  /** Number of packed values; null in GRIB 1, which does not state it. */
  readonly valueCount: number | null;
  /** The section that holds the packing's parameters. */
  readonly representation: Uint8Array;
  readonly bitmap: Uint8Array | null;
  /** The packed bits and the next 4 bytes of the message, which keep a 32-bit read at any bit within bounds. */
  readonly payload: Uint8Array;
}

/**
 * Decodes from startIndex, where the previous call ended, to at least endIndex, and returns the index reached.
 * Decoding in chunks lets the caller yield between them.
 */
export type ChunkDecoder = (startIndex: number, endIndex: number) => number;

export function computeScaling(referenceValue: number, binaryExponent: number, decimalExponent: number): Scaling {
  const offset = referenceValue / 10 ** decimalExponent;
  const factor = 2 ** binaryExponent / 10 ** decimalExponent;
  if (!Number.isFinite(offset + factor)) {
    throw createCorruptMessageError(`scaling offset=${offset} and factor=${factor} must be finite`);
  }
  return { offset, factor };
}

export function assertPayloadBitCount(payload: Uint8Array, requiredBitCount: number): void {
  const bitCount = (payload.length - END_MARKER.length) * 8;
  if (requiredBitCount > bitCount) {
    throw createCorruptMessageError(`the data section has ${bitCount} bits, expected at least ${requiredBitCount}`);
  }
}

export function createScalingDecoder(
  { offset, factor }: Scaling,
  samples: ArrayLike<number>,
  values: Float32Array,
): ChunkDecoder {
  if (samples.length !== values.length) {
    throw createCorruptMessageError(`the image has ${samples.length} samples, expected ${values.length}`);
  }
  return (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) values[index] = offset + factor * samples[index]!;
    return endIndex;
  };
}
