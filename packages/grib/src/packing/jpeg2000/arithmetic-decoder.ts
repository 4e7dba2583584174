// ISO/IEC 15444-1 annex C: the MQ arithmetic decoder.

/** Table C.2: [probability of the less probable symbol, next state after the more probable one, after the less]. */
// prettier-ignore
const STATES = [
  [0x5601, 1, 1], [0x3401, 2, 6], [0x1801, 3, 9], [0x0ac1, 4, 12], [0x0521, 5, 29], [0x0221, 38, 33],
  [0x5601, 7, 6], [0x5401, 8, 14], [0x4801, 9, 14], [0x3801, 10, 14], [0x3001, 11, 17], [0x2401, 12, 18],
  [0x1c01, 13, 20], [0x1601, 29, 21], [0x5601, 15, 14], [0x5401, 16, 14], [0x5101, 17, 15], [0x4801, 18, 16],
  [0x3801, 19, 17], [0x3401, 20, 18], [0x3001, 21, 19], [0x2801, 22, 19], [0x2401, 23, 20], [0x2201, 24, 21],
  [0x1c01, 25, 22], [0x1801, 26, 23], [0x1601, 27, 24], [0x1401, 28, 25], [0x1201, 29, 26], [0x1101, 30, 27],
  [0x0ac1, 31, 28], [0x09c1, 32, 29], [0x08a1, 33, 30], [0x0521, 34, 31], [0x0441, 35, 32], [0x02a1, 36, 33],
  [0x0221, 37, 34], [0x0141, 38, 35], [0x0111, 39, 36], [0x0085, 40, 37], [0x0049, 41, 38], [0x0025, 42, 39],
  [0x0015, 43, 40], [0x0009, 44, 41], [0x0005, 45, 42], [0x0001, 45, 43], [0x5601, 46, 46],
] as const;
/** In these states, a less probable symbol exchanges the roles of the two symbols. */
const SWITCHING_STATES = [0, 6, 14];

/**
 * Indexed by a context's value, which is 2 * state + more probable symbol. An entry holds the probability in bits
 * 14 and up, the value after a less probable symbol in bits 7 to 13, and after a more probable one in bits 0 to 6.
 */
const TRANSITIONS = Int32Array.from(
  STATES.flatMap(([probability, likelyState, unlikelyState], state) =>
    [0, 1].map((symbol) => {
      const switchedSymbol = SWITCHING_STATES.includes(state) ? 1 - symbol : symbol;
      return (probability << 14) | ((2 * unlikelyState + switchedSymbol) << 7) | (2 * likelyState + symbol);
    }),
  ),
);

export interface ArithmeticDecoder {
  readonly data: Uint8Array;
  readonly contexts: Uint8Array;
  offset: number;
  interval: number;
  /** The standard's C register without its lowest 8 bits, which are always 0. */
  code: number;
  bufferedBitCount: number;
}

/** Returns the amount to add to code. A byte after 0xff carries 7 bits, and the data is extended with ones. */
function readCodeByte(decoder: ArithmeticDecoder): number {
  const { data, offset } = decoder;
  decoder.bufferedBitCount = 8;
  if (offset >= data.length) return 0xff;
  decoder.offset++;
  if (offset === 0 || data[offset - 1] !== 0xff) return data[offset]!;
  decoder.bufferedBitCount = 7;
  return data[offset]! << 1;
}

/** contexts holds each context's initial value, and is updated as symbols are decoded. */
export function createArithmeticDecoder(data: Uint8Array, contexts: Uint8Array): ArithmeticDecoder {
  const decoder = { data, contexts, offset: 0, interval: 0x8000, code: 0, bufferedBitCount: 0 };
  decoder.code = ((readCodeByte(decoder) << 8) + readCodeByte(decoder)) << 7;
  decoder.bufferedBitCount -= 7;
  return decoder;
}

export function decodeSymbol(decoder: ArithmeticDecoder, contextIndex: number): number {
  const context = decoder.contexts[contextIndex]!;
  const transition = TRANSITIONS[context]!;
  const probability = transition >> 14;
  const remainder = decoder.interval - probability;
  // Masks select between the subintervals, because a branch on a coded symbol is unpredictable.
  const lowerMask = (decoder.code - (probability << 8)) >> 31;
  let code = decoder.code - ((probability << 8) & ~lowerMask);
  const interval = remainder ^ ((remainder ^ probability) & lowerMask);
  // The smaller subinterval stands for the less probable symbol.
  const unlikelyMask = lowerMask ^ ((remainder - probability) >> 31);
  const adaptMask = (interval - 0x8000) >> 31;
  decoder.contexts[contextIndex] = context ^ ((context ^ (transition >> (unlikelyMask & 7))) & adaptMask & 0x7f);
  let shift = Math.clz32(interval) - 16;
  decoder.interval = interval << shift;
  while (shift > decoder.bufferedBitCount) {
    shift -= decoder.bufferedBitCount;
    code = (code << decoder.bufferedBitCount) + readCodeByte(decoder);
  }
  decoder.code = code << shift;
  decoder.bufferedBitCount -= shift;
  return (context ^ unlikelyMask) & 1;
}
