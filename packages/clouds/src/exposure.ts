import { INPUT_SIZE, RGB_CHANNEL_COUNT } from './photo';

export type ExposureFault = 'dark' | 'overexposed' | 'blank';

// Levels are from 0 to 255.
const DARK_LEVEL = 40;
const CLIPPED_LEVEL = 245;
const MAX_DARK_FRACTION = 0.9;
const MAX_CLIPPED_FRACTION = 0.8;
/** Averaging over blocks of this many pixels a side removes sensor noise before contrast is measured. */
const BLOCK_SIZE = 4;
const MIN_LUMA_DEVIATION = 2.5;

function isSkyBlue(red: number, green: number, blue: number): boolean {
  return blue > 1.15 * red && blue > green && green > red && green > 0.35 * blue;
}

/** Detects pictures that the network would call clear sky although they show nothing. */
export function detectExposureFault(pixels: Float32Array): ExposureFault | null {
  const pixelCount = INPUT_SIZE * INPUT_SIZE;
  const blocksPerRow = INPUT_SIZE / BLOCK_SIZE;
  const blockLumas = new Float32Array(blocksPerRow * blocksPerRow);
  let darkCount = 0;
  let clippedCount = 0;
  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  for (let index = 0; index < pixelCount; index++) {
    const red = pixels[index * RGB_CHANNEL_COUNT]!;
    const green = pixels[index * RGB_CHANNEL_COUNT + 1]!;
    const blue = pixels[index * RGB_CHANNEL_COUNT + 2]!;
    const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
    const blockRow = (index / (INPUT_SIZE * BLOCK_SIZE)) | 0;
    const blockColumn = ((index % INPUT_SIZE) / BLOCK_SIZE) | 0;
    blockLumas[blockRow * blocksPerRow + blockColumn]! += luma / (BLOCK_SIZE * BLOCK_SIZE);
    if (luma < DARK_LEVEL) darkCount++;
    if (luma > CLIPPED_LEVEL) clippedCount++;
    redSum += red;
    greenSum += green;
    blueSum += blue;
  }
  if (darkCount > MAX_DARK_FRACTION * pixelCount) return 'dark';
  if (clippedCount > MAX_CLIPPED_FRACTION * pixelCount) return 'overexposed';
  const meanLuma = blockLumas.reduce((sum, luma) => sum + luma) / blockLumas.length;
  const variance = blockLumas.reduce((sum, luma) => sum + (luma - meanLuma) ** 2, 0) / blockLumas.length;
  return Math.sqrt(variance) < MIN_LUMA_DEVIATION && !isSkyBlue(redSum, greenSum, blueSum) ? 'blank' : null;
}
