// ISO/IEC 15444-1 annex A, restricted to what GRIB encoders write: one component, one tile and one quality layer.
import { concatenateBytes } from '../../bytes';
import { createCorruptMessageError, createUnsupportedError } from '../../errors';
import { readUnsigned, sliceSection } from '../../message/octets';

const MARKERS = {
  startOfCodestream: 0xff4f,
  size: 0xff51,
  codingStyle: 0xff52,
  quantization: 0xff5c,
  componentQuantization: 0xff5d,
  startOfTile: 0xff90,
  startOfData: 0xff93,
};
/** Component coding style, region of interest, progression change and packed packet headers. */
const UNSUPPORTED_MARKERS = [0xff53, 0xff5e, 0xff5f, 0xff60, 0xff61];
const MIN_BLOCK_SIZE = 16;
const MAX_BLOCK_SAMPLE_COUNT = 4096;
const MAX_LEVEL_COUNT = 24;
const MAX_SAMPLE_BIT_COUNT = 27;

export interface Codestream {
  readonly width: number;
  readonly height: number;
  /** Added to every sample after the inverse wavelet transform. */
  readonly levelShift: number;
  readonly levelCount: number;
  readonly blockWidth: number;
  readonly blockHeight: number;
  /** Per subband, in the order LL, then HL, LH and HH from the coarsest level. */
  readonly bitPlaneCounts: Uint8Array;
  readonly packets: Uint8Array;
}

/** Returns the last segment of each marker, without its length field, and the data of all tile parts. */
function splitSegments(bytes: Uint8Array): { segments: Map<number, Uint8Array>; packets: Uint8Array } {
  if (readUnsigned(bytes, 1, 2) !== MARKERS.startOfCodestream) {
    throw createCorruptMessageError('the data section is not a JPEG 2000 codestream');
  }
  const segments = new Map<number, Uint8Array>();
  const tileParts: Uint8Array[] = [];
  let offset = 2;
  let tilePartEndOffset = 0;
  do {
    for (let marker; (marker = readUnsigned(bytes, offset + 1, 2)) !== MARKERS.startOfData;) {
      const segment = sliceSection(bytes, offset + 4, readUnsigned(bytes, offset + 3, 2) - 2);
      // A tile part of length 0 extends to the end.
      if (marker === MARKERS.startOfTile) {
        tilePartEndOffset = offset + (readUnsigned(segment, 3, 4) || bytes.length - offset - 2);
      }
      segments.set(marker, segment);
      offset += 4 + segment.length;
    }
    tileParts.push(sliceSection(bytes, offset + 2, tilePartEndOffset - offset - 2));
    offset = tilePartEndOffset;
  } while (readUnsigned(bytes, offset + 1, 2) === MARKERS.startOfTile);
  return { segments, packets: concatenateBytes(tileParts) };
}

export function parseCodestream(bytes: Uint8Array, sampleCount: number): Codestream {
  const { segments, packets } = splitSegments(bytes);
  const size = segments.get(MARKERS.size);
  const style = segments.get(MARKERS.codingStyle);
  const quantization = segments.get(MARKERS.componentQuantization)?.subarray(1) ?? segments.get(MARKERS.quantization);
  if (!size || !style || !quantization) throw createCorruptMessageError('a JPEG 2000 header segment is missing');
  const width = readUnsigned(size, 3, 4);
  const height = readUnsigned(size, 7, 4);
  const sampleBitCount = readUnsigned(size, 37) + 1;
  const levelCount = readUnsigned(style, 6);
  const blockWidth = 2 ** (readUnsigned(style, 7) + 2);
  const blockHeight = 2 ** (readUnsigned(style, 8) + 2);
  const isPresentByFeature = {
    'lossy wavelet': readUnsigned(style, 10) !== 1 || (readUnsigned(quantization, 1) & 0x1f) !== 0,
    'several components': readUnsigned(size, 35, 2) !== 1,
    'several tiles': readUnsigned(size, 19, 4) < width || readUnsigned(size, 23, 4) < height,
    'several layers': readUnsigned(style, 3, 2) !== 1,
    'offset or subsampling': readUnsigned(size, 11, 8) !== 0 || readUnsigned(size, 38, 2) !== 0x0101,
    [`signed samples or over ${MAX_SAMPLE_BIT_COUNT} bits`]: sampleBitCount > MAX_SAMPLE_BIT_COUNT,
    // With one layer and one component, progression orders 0 to 2 give the same sequence of packets.
    'coding options':
      readUnsigned(style, 1) !== 0 ||
      readUnsigned(style, 2) > 2 ||
      readUnsigned(style, 9) !== 0 ||
      Math.min(blockWidth, blockHeight) < MIN_BLOCK_SIZE ||
      UNSUPPORTED_MARKERS.some((marker) => segments.has(marker)),
  };
  const [feature] = Object.entries(isPresentByFeature).find(([, isPresent]) => isPresent) ?? [];
  if (feature) throw createUnsupportedError('packing', `JPEG 2000 with ${feature}`);
  const isValid =
    width * height === sampleCount &&
    levelCount <= MAX_LEVEL_COUNT &&
    quantization.length >= 3 * levelCount + 2 &&
    blockWidth * blockHeight <= MAX_BLOCK_SAMPLE_COUNT;
  if (!isValid) {
    throw createCorruptMessageError(
      `invalid JPEG 2000 header for sampleCount=${sampleCount}: width=${width}, height=${height}, ` +
        `levelCount=${levelCount}, blockWidth=${blockWidth}, blockHeight=${blockHeight}`,
    );
  }
  const guardBitCount = readUnsigned(quantization, 1) >> 5;
  const bitPlaneCounts = quantization.subarray(1).map((octet) => Math.max(0, guardBitCount + (octet >> 3) - 1));
  const levelShift = 1 << (sampleBitCount - 1);
  return { width, height, levelShift, levelCount, blockWidth, blockHeight, bitPlaneCounts, packets };
}
