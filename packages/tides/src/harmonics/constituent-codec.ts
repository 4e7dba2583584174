import { normalizeBearingDeg } from '@skipper/geo';
import { fromByteArray, toByteArray } from 'base64-js';

const RECORD_SIZE_BYTES = 5;
const AMPLITUDE_SCALE = 1000;
const PHASE_SCALE = 100;

export interface ConstituentDefinition {
  readonly name: string;
  /** Of T, s, h, p and q in the equilibrium argument. */
  readonly coefficients: readonly number[];
  readonly offsetDeg: number;
  /** One for each member of a compound; count is negative for a subtracted member. */
  readonly nodalTerms: readonly { readonly group: string; readonly count: number }[];
}

interface Constituent {
  readonly definitionIndex: number;
  /** Metres, or knots for a current. */
  readonly amplitude: number;
  /** Greenwich phase lag. */
  readonly phaseDeg: number;
}

/** Base64 of records: definition index (1 byte), amplitude in thousandths and phase in 0.01° (2 each, big-endian). */
export function packConstituents(constituents: readonly Constituent[]): string {
  const bytes = constituents.flatMap(({ definitionIndex, amplitude, phaseDeg }) => {
    const scaledAmplitude = Math.round(amplitude * AMPLITUDE_SCALE);
    const scaledPhase = Math.round(normalizeBearingDeg(phaseDeg) * PHASE_SCALE);
    if (!(definitionIndex <= 0xff && scaledAmplitude >= 0 && scaledAmplitude <= 0xffff)) {
      throw new RangeError(`definitionIndex=${definitionIndex} or amplitude=${amplitude} does not fit its field`);
    }
    if (scaledAmplitude === 0) return [];
    return [definitionIndex, scaledAmplitude >> 8, scaledAmplitude & 0xff, scaledPhase >> 8, scaledPhase & 0xff];
  });
  return fromByteArray(Uint8Array.from(bytes));
}

export function unpackConstituents(packedText: string): Constituent[] {
  const bytes = toByteArray(packedText);
  const constituents: Constituent[] = [];
  for (let offset = 0, byteCount = bytes.length; offset < byteCount; offset += RECORD_SIZE_BYTES) {
    constituents.push({
      definitionIndex: bytes[offset]!,
      amplitude: (bytes[offset + 1]! * 256 + bytes[offset + 2]!) / AMPLITUDE_SCALE,
      phaseDeg: (bytes[offset + 3]! * 256 + bytes[offset + 4]!) / PHASE_SCALE,
    });
  }
  return constituents;
}
