// ISO/IEC 15444-1 annex D.3: the coding context of a coefficient, from the state of its eight neighbours.
import { ORIENTATIONS } from './packets';

/**
 * Bits of a coefficient's state. Bits 0 to 7 mark significant neighbours. Bits 8 to 11 mark the negative ones
 * among north, east, south and west, each 4 bits above that neighbour's significance bit.
 */
export const STATE = {
  northEast: 0x1,
  southEast: 0x2,
  southWest: 0x4,
  northWest: 0x8,
  north: 0x10,
  east: 0x20,
  south: 0x40,
  west: 0x80,
  anyNeighbour: 0xff,
  isSignificant: 0x1000,
  isRefined: 0x2000,
  isVisited: 0x4000,
  isNegative: 0x8000,
} as const;

export const CONTEXTS = { sign: 9, refinement: 14, runLength: 17, uniform: 18 } as const;

/** Table D.7, as arithmetic decoder context values. */
export const INITIAL_CONTEXTS = Uint8Array.of(4, ...new Uint8Array(16), 3, 46).map((state) => 2 * state);

/** Table D.1. */
function computeSignificanceContext(orientation: number, state: number): number {
  const countNeighbours = (...bits: number[]): number => bits.filter((bit) => state & bit).length;
  const horizontal = countNeighbours(STATE.east, STATE.west);
  const vertical = countNeighbours(STATE.north, STATE.south);
  const diagonal = countNeighbours(STATE.northEast, STATE.southEast, STATE.southWest, STATE.northWest);
  if (orientation === ORIENTATIONS.highHigh) {
    return diagonal >= 3 ? 8 : 3 * diagonal + Math.min(horizontal + vertical, diagonal === 2 ? 1 : 2);
  }
  const [primary, secondary] = orientation === ORIENTATIONS.highLow ? [vertical, horizontal] : [horizontal, vertical];
  if (primary === 2) return 8;
  if (primary === 1) return secondary > 0 ? 7 : 5 + Math.min(diagonal, 1);
  return secondary > 0 ? 2 + secondary : Math.min(diagonal, 2);
}

/** Tables D.2 and D.3. Returns 2 * context + the bit that the decoded symbol is XORed with. */
function computeSignContext(state: number): number {
  const getSign = (bit: number): number => Math.sign(state & bit) * (state & (bit << 4) ? -1 : 1);
  const horizontal = Math.sign(getSign(STATE.east) + getSign(STATE.west));
  const vertical = Math.sign(getSign(STATE.north) + getSign(STATE.south));
  const signedOffset = 3 * horizontal + vertical;
  return 2 * (CONTEXTS.sign + Math.abs(signedOffset)) + (signedOffset < 0 ? 1 : 0);
}

/** Indexed by 256 * orientation + bits 0 to 7 of the state. */
export const SIGNIFICANCE_CONTEXTS = Uint8Array.from({ length: 4 * 256 }, (_, index) =>
  computeSignificanceContext(index >> 8, index & 0xff),
);

/** Indexed by bits 4 to 11 of the state. */
export const SIGN_CONTEXTS = Uint8Array.from({ length: 256 }, (_, index) => computeSignContext(index << 4));
