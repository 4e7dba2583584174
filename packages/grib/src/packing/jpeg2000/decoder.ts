// GRIB 2 template 5.40. The JavaScript builds of OpenJPEG cannot serve here: they truncate the image width to 16
// bits, and a field with a bitmap is one row of up to millions of samples.
import type { Task } from '../../task';
import { createScalingDecoder, type ChunkDecoder, type PackedData } from '../packed-data';
import { createWorkspace, decodeBlock } from './block-decoder';
import { parseCodestream, type Codestream } from './codestream';
import { readCodeBlocks } from './packets';

/** Work is reported in batches, because an await per code block or line would cost as much as the work. */
const WORK_UNITS_PER_REPORT = 16_384;

/** The inverse reversible 5/3 wavelet (ISO/IEC 15444-1 annex F), in place, on count interleaved coefficients. */
function invertWaveletLine(image: Int32Array, firstIndex: number, stride: number, count: number): void {
  if (count < 2) return;
  const lastIndex = firstIndex + (count - 1) * stride;
  let high = image[firstIndex + stride]!;
  let low = (image[firstIndex]! -= (high + 1) >> 1);
  let index = firstIndex + 2 * stride;
  for (; index <= lastIndex; index += 2 * stride) {
    const nextHigh = index < lastIndex ? image[index + stride]! : high;
    const nextLow = (image[index]! -= (high + nextHigh + 2) >> 2);
    image[index - stride] = high + ((low + nextLow) >> 1);
    high = nextHigh;
    low = nextLow;
  }
  if (count % 2 === 0) image[lastIndex] = high + low;
}

/** Fills image, without the level shift. Yields the work units of each completed code block and line. */
function* decodeImage(codestream: Codestream, image: Int32Array): Generator<number> {
  const width = codestream.width | 0;
  const workspace = createWorkspace(codestream);
  for (const block of readCodeBlocks(codestream)) {
    decodeBlock(block, workspace, image, width);
    yield (block.header.width * block.header.height * block.header.passCount) / 2 + 16 * block.header.byteCount;
  }
  for (let level = codestream.levelCount - 1; level >= 0; level--) {
    const spacing = 1 << level;
    const columnCount = (width + spacing - 1) >> level;
    const rowCount = (codestream.height + spacing - 1) >> level;
    for (let row = 0; row < rowCount && columnCount > 1; row++) {
      invertWaveletLine(image, row * spacing * width, spacing, columnCount);
      yield columnCount;
    }
    for (let column = 0; column < columnCount && rowCount > 1; column++) {
      invertWaveletLine(image, column * spacing, spacing * width, rowCount);
      yield rowCount;
    }
  }
}

export async function createJpeg2000Decoder(data: PackedData, values: Float32Array, task: Task): Promise<ChunkDecoder> {
  const codestream = parseCodestream(data.payload, values.length);
  // Scaling replaces each integer by its float, so both share the zero-filled memory of values.
  const image = new Int32Array(values.buffer, values.byteOffset, values.length);
  let unreportedWorkUnitCount = 0;
  for (const workUnitCount of decodeImage(codestream, image)) {
    unreportedWorkUnitCount += workUnitCount;
    if (unreportedWorkUnitCount < WORK_UNITS_PER_REPORT) continue;
    await task.reportWork(unreportedWorkUnitCount, 0);
    unreportedWorkUnitCount = 0;
  }
  const { offset, factor } = data.scaling;
  return createScalingDecoder({ offset: offset + factor * codestream.levelShift, factor }, image, values);
}
