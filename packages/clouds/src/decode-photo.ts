import jpeg from 'jpeg-js';
import { readOrientation } from './exif';
import { INPUT_SIZE, RGB_CHANNEL_COUNT, SKY_PHOTO_LIMITS, SkyPhotoError, type SkyPhotoOptions } from './photo';

const SOURCE_PIXELS_PER_STEP = 32_768;
/** The EXIF orientations in which the upright image has the stored axes swapped, its x reversed and its y reversed. */
const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];
const X_REVERSED_ORIENTATIONS = [2, 3, 6, 7];
const Y_REVERSED_ORIENTATIONS = [3, 4, 7, 8];

interface DecodedJpeg {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8Array;
  readonly exifBuffer?: Uint8Array;
}

/** The source pixels that one output pixel covers along an axis, and the share of each. */
interface Footprint {
  readonly startIndex: number;
  readonly weights: readonly number[];
}

function decodeJpeg(jpegBytes: Uint8Array): DecodedJpeg {
  const { maxByteCount, maxMegapixelCount } = SKY_PHOTO_LIMITS;
  if (jpegBytes.length > maxByteCount) {
    throw new SkyPhotoError('too-large', `jpegBytes.length=${jpegBytes.length} exceeds ${maxByteCount}`);
  }
  let image: DecodedJpeg;
  try {
    // jpeg-js checks both limits against the frame header, before it allocates.
    const limits = { maxResolutionInMP: maxMegapixelCount, maxMemoryUsageInMB: 128 };
    image = jpeg.decode(jpegBytes, { useTArray: true, formatAsRGBA: false, ...limits });
  } catch (error) {
    const code = String(error).includes('limit exceeded') ? 'too-large' : 'unreadable';
    throw new SkyPhotoError(code, `jpegBytes cannot be decoded as a JPEG image: ${String(error)}`);
  }
  if (image.width * image.height > 0) return image;
  throw new SkyPhotoError('unreadable', `the JPEG image has width=${image.width} and height=${image.height}`);
}

function computeFootprints(sourceSize: number, cropSize: number): Footprint[] {
  const cropStart = Math.floor((sourceSize - cropSize) / 2);
  return Array.from({ length: INPUT_SIZE }, (_, outputIndex) => {
    const start = cropStart + (outputIndex * cropSize) / INPUT_SIZE;
    const end = cropStart + ((outputIndex + 1) * cropSize) / INPUT_SIZE;
    const weights: number[] = [];
    for (let index = Math.floor(start); index < end; index++) {
      weights.push((Math.min(end, index + 1) - Math.max(start, index)) / (end - start));
    }
    return { startIndex: Math.floor(start), weights };
  });
}

function averagePixel(
  { data, width }: DecodedJpeg,
  column: Footprint,
  row: Footprint,
  pixels: Float32Array,
  outputOffset: number,
): void {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let y = 0; y < row.weights.length; y++) {
    let offset = ((row.startIndex + y) * width + column.startIndex) * RGB_CHANNEL_COUNT;
    for (let x = 0; x < column.weights.length; x++) {
      const weight = row.weights[y]! * column.weights[x]!;
      red += weight * data[offset++]!;
      green += weight * data[offset++]!;
      blue += weight * data[offset++]!;
    }
  }
  pixels[outputOffset] = red;
  pixels[outputOffset + 1] = green;
  pixels[outputOffset + 2] = blue;
}

/** Returns the photo's upright centre square, area-averaged to INPUT_SIZE, as [y][x][RGB] from 0 to 255. */
export async function decodePhoto(jpegBytes: Uint8Array, { yieldControl }: SkyPhotoOptions): Promise<Float32Array> {
  const image = decodeJpeg(jpegBytes);
  const orientation = readOrientation(image.exifBuffer);
  const isTransposed = TRANSPOSED_ORIENTATIONS.includes(orientation);
  const isXReversed = X_REVERSED_ORIENTATIONS.includes(orientation);
  const isYReversed = Y_REVERSED_ORIENTATIONS.includes(orientation);
  const cropSize = Math.min(image.width, image.height);
  const columns = computeFootprints(image.width, cropSize);
  const rows = computeFootprints(image.height, cropSize);
  const rowsPerStep = Math.ceil((SOURCE_PIXELS_PER_STEP * INPUT_SIZE) / (cropSize + INPUT_SIZE) ** 2);
  const pixels = new Float32Array(INPUT_SIZE * INPUT_SIZE * RGB_CHANNEL_COUNT);
  for (let rowIndex = 0; rowIndex < INPUT_SIZE; rowIndex++) {
    if (rowIndex % rowsPerStep === 0) await yieldControl?.();
    for (let columnIndex = 0; columnIndex < INPUT_SIZE; columnIndex++) {
      const x = isTransposed ? rowIndex : columnIndex;
      const y = isTransposed ? columnIndex : rowIndex;
      const pixelIndex = (isYReversed ? INPUT_SIZE - 1 - y : y) * INPUT_SIZE + (isXReversed ? INPUT_SIZE - 1 - x : x);
      averagePixel(image, columns[columnIndex]!, rows[rowIndex]!, pixels, pixelIndex * RGB_CHANNEL_COUNT);
    }
  }
  return pixels;
}
