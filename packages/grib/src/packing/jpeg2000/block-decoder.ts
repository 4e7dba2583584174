// ISO/IEC 15444-1 annex D: the three coding passes over each bit plane of a code block.
import { createArithmeticDecoder, decodeSymbol, type ArithmeticDecoder } from './arithmetic-decoder';
import type { Codestream } from './codestream';
import { CONTEXTS, INITIAL_CONTEXTS, SIGN_CONTEXTS, SIGNIFICANCE_CONTEXTS, STATE } from './contexts';
import type { CodeBlock } from './packets';

const STRIPE_HEIGHT = 4;

/** states and magnitudes have a border of one element on each side. */
interface Block {
  readonly decoder: ArithmeticDecoder;
  readonly states: Uint16Array;
  /** The midpoint of each coefficient's remaining uncertainty, with one fraction bit. */
  readonly magnitudes: Int32Array;
  readonly stride: number;
  /** Indices of the coefficients in coding order: stripes of four rows, each column by column. */
  readonly scanOrder: Uint16Array;
  /** Number of leading elements of scanOrder that are in stripes of full height. */
  readonly fullStripeCount: number;
  readonly contextOffset: number;
}

function computeScanOrder(width: number, height: number): Uint16Array {
  const scanOrder = new Uint16Array(width * height);
  let position = 0;
  for (let top = 0; top < height; top += STRIPE_HEIGHT) {
    const bottom = Math.min(height, top + STRIPE_HEIGHT);
    for (let x = 0; x < width; x++) {
      for (let y = top; y < bottom; y++) scanOrder[position++] = (y + 1) * (width + 2) + x + 1;
    }
  }
  return scanOrder;
}

/** Decodes the sign of a coefficient that has become significant, and updates its neighbours' states. */
function markSignificant({ decoder, states, magnitudes, stride }: Block, index: number, bitPlane: number): void {
  const signContext = SIGN_CONTEXTS[(states[index]! >> 4) & 0xff]!;
  const signBit = decodeSymbol(decoder, signContext >> 1) ^ (signContext & 1);
  const signedBits = 1 | (signBit << 4);
  magnitudes[index] = 3 << bitPlane;
  states[index]! |= STATE.isSignificant | (signBit * STATE.isNegative);
  states[index - 1]! |= STATE.east * signedBits;
  states[index + 1]! |= STATE.west * signedBits;
  states[index - stride]! |= STATE.south * signedBits;
  states[index + stride]! |= STATE.north * signedBits;
  states[index - stride - 1]! |= STATE.southEast;
  states[index - stride + 1]! |= STATE.southWest;
  states[index + stride - 1]! |= STATE.northEast;
  states[index + stride + 1]! |= STATE.northWest;
}

function decodeSignificancePass(block: Block, bitPlane: number): void {
  const { decoder, states, scanOrder, contextOffset } = block;
  const { isSignificant, isVisited, anyNeighbour } = STATE;
  for (let position = 0, count = scanOrder.length; position < count; position++) {
    const index = scanOrder[position]!;
    const state = states[index]!;
    if (state & isSignificant || !(state & anyNeighbour)) continue;
    states[index] = state | isVisited;
    if (decodeSymbol(decoder, SIGNIFICANCE_CONTEXTS[contextOffset + (state & anyNeighbour)]!)) {
      markSignificant(block, index, bitPlane);
    }
  }
}

function decodeRefinementPass({ decoder, states, magnitudes, scanOrder }: Block, bitPlane: number): void {
  const { isSignificant, isVisited, isRefined, anyNeighbour } = STATE;
  for (let position = 0, count = scanOrder.length; position < count; position++) {
    const index = scanOrder[position]!;
    const state = states[index]!;
    if ((state & (isSignificant | isVisited)) !== isSignificant) continue;
    const context = CONTEXTS.refinement + (state & isRefined ? 2 : ((state & anyNeighbour) + 0xff) >> 8);
    magnitudes[index]! += (2 * decodeSymbol(decoder, context) - 1) << bitPlane;
    states[index] = state | isRefined;
  }
}

function decodeCleanupPass(block: Block, bitPlane: number): void {
  const { decoder, states, stride, scanOrder, fullStripeCount, contextOffset } = block;
  const { isSignificant, isVisited, anyNeighbour } = STATE;
  for (let position = 0, count = scanOrder.length; position < count; position++) {
    const index = scanOrder[position]!;
    const state = states[index]!;
    if (state & (isSignificant | isVisited)) {
      states[index] = state & ~isVisited;
      continue;
    }
    // A column of four with no significant neighbour is run-length coded.
    const isRun =
      position < fullStripeCount &&
      position % STRIPE_HEIGHT === 0 &&
      (state | states[index + stride]! | states[index + 2 * stride]! | states[index + 3 * stride]!) === 0;
    const context = isRun ? CONTEXTS.runLength : SIGNIFICANCE_CONTEXTS[contextOffset + (state & anyNeighbour)]!;
    const symbol = decodeSymbol(decoder, context);
    if (isRun) position += symbol ? decodeRunLength(decoder) : STRIPE_HEIGHT - 1;
    if (symbol) markSignificant(block, scanOrder[position]!, bitPlane);
  }
}

function decodeRunLength(decoder: ArithmeticDecoder): number {
  return 2 * decodeSymbol(decoder, CONTEXTS.uniform) + decodeSymbol(decoder, CONTEXTS.uniform);
}

/** Buffers that the code blocks of one image share. */
interface Workspace {
  readonly states: Uint16Array;
  readonly magnitudes: Int32Array;
  readonly contexts: Uint8Array;
  readonly scanOrdersBySize: Map<number, Uint16Array>;
}

export function createWorkspace({ blockWidth, blockHeight }: Codestream): Workspace {
  const elementCount = (blockWidth + 2) * (blockHeight + 2);
  return {
    states: new Uint16Array(elementCount),
    magnitudes: new Int32Array(elementCount),
    contexts: new Uint8Array(INITIAL_CONTEXTS.length),
    scanOrdersBySize: new Map(),
  };
}

/** Decodes codeBlock's coefficients into their positions in image. */
export function decodeBlock(codeBlock: CodeBlock, workspace: Workspace, image: Int32Array, imageWidth: number): void {
  const { width, height, orientation, passCount, bitPlaneCount, imageOffset, spacing } = codeBlock.header;
  const { states, magnitudes, contexts, scanOrdersBySize } = workspace;
  const stride = width + 2;
  const sizeKey = (height << 16) | width;
  if (!scanOrdersBySize.has(sizeKey)) scanOrdersBySize.set(sizeKey, computeScanOrder(width, height));
  states.fill(0, 0, stride * (height + 2));
  contexts.set(INITIAL_CONTEXTS);
  const block: Block = {
    decoder: createArithmeticDecoder(codeBlock.data, contexts),
    states,
    magnitudes,
    stride,
    scanOrder: scanOrdersBySize.get(sizeKey)!,
    fullStripeCount: width * (height - (height % STRIPE_HEIGHT)),
    contextOffset: 256 * orientation,
  };
  // The highest bit plane has only a cleanup pass.
  for (let passIndex = 2; passIndex < passCount + 2; passIndex++) {
    const bitPlane = bitPlaneCount - 1 - ((passIndex / 3) | 0);
    if (passIndex % 3 === 0) decodeSignificancePass(block, bitPlane);
    else if (passIndex % 3 === 1) decodeRefinementPass(block, bitPlane);
    else decodeCleanupPass(block, bitPlane);
  }
  for (let y = 0; y < height; y++) {
    let offset = imageOffset + y * spacing * imageWidth;
    for (let index = (y + 1) * stride + 1, endIndex = index + width; index < endIndex; index++, offset += spacing) {
      const state = states[index]!;
      if (state & STATE.isSignificant) image[offset] = (magnitudes[index]! >> 1) * (state & STATE.isNegative ? -1 : 1);
    }
  }
}
