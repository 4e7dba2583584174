// GRIB 2 template 5.40.
import createOpenJpeg, { type OpenJpeg } from '@cornerstonejs/codec-openjpeg/decode';
import { hasSignature } from '../bytes';
import { createCorruptMessageError } from '../errors';
import { END_MARKER, readUnsigned } from '../message/octets';
import { WORK_UNITS_PER_SLICE, type Task } from '../task';
import { createScalingDecoder, MAX_JPEG2000_BIT_COUNT, type ChunkDecoder, type PackedData } from './packed-data';

/** The SOC and SIZ markers. */
const CODESTREAM_SIGNATURE = '\xff\x4f\xff\x51';
const MAX_TILE_COUNT = 1024;
const WORK_UNITS_PER_SAMPLE = 50;

let codecPromise: Promise<OpenJpeg> | null = null;
/** The codec reports a failure only by printing it. */
let codecErrorLine: string | null = null;

function recordCodecOutput(line: string): void {
  if (line.includes('[ERROR]')) codecErrorLine ??= line;
}

/** Validates the SIZ segment, from which the codec sizes its allocations, and returns the bits per sample. */
function parseSampleBitCount(codestream: Uint8Array, valueCount: number): number {
  const width = readUnsigned(codestream, 9, 4);
  const height = readUnsigned(codestream, 13, 4);
  const tileCount =
    Math.ceil(width / readUnsigned(codestream, 25, 4)) * Math.ceil(height / readUnsigned(codestream, 29, 4));
  const componentCount = readUnsigned(codestream, 41, 2);
  const bitCount = readUnsigned(codestream, 43) + 1;
  const isValid =
    hasSignature(codestream, 0, CODESTREAM_SIGNATURE) &&
    width * height === valueCount &&
    tileCount <= MAX_TILE_COUNT &&
    componentCount === 1 &&
    bitCount <= MAX_JPEG2000_BIT_COUNT;
  if (isValid) return bitCount;
  throw createCorruptMessageError(
    `invalid JPEG 2000 header for valueCount=${valueCount}: width=${width}, height=${height}, ` +
      `tileCount=${tileCount}, componentCount=${componentCount}, bitCount=${bitCount}`,
  );
}

function decodeCodestream(codec: OpenJpeg, codestream: Uint8Array): Uint8Array {
  codecErrorLine = null;
  const decoder = new codec.J2KDecoder();
  decoder.getEncodedBuffer(codestream.length).set(codestream);
  decoder.decode();
  if (codecErrorLine !== null) throw createCorruptMessageError(`JPEG 2000: ${codecErrorLine}`);
  const bytes = new Uint8Array(decoder.getDecodedBuffer());
  decoder.delete();
  return bytes;
}

export async function createJpeg2000Decoder(data: PackedData, values: Float32Array, task: Task): Promise<ChunkDecoder> {
  const codestream = data.payload.subarray(0, -END_MARKER.length);
  const bitCount = parseSampleBitCount(codestream, values.length);
  // The codec cannot yield, so its work is reported in advance.
  await task.reportWork(codecPromise ? values.length * WORK_UNITS_PER_SAMPLE : WORK_UNITS_PER_SLICE, 0);
  const codec = await (codecPromise ??= createOpenJpeg({ print: recordCodecOutput, printErr: recordCodecOutput }));
  try {
    const bytes = decodeCodestream(codec, codestream);
    return createScalingDecoder(data.scaling, bitCount > 8 ? new Uint16Array(bytes.buffer) : bytes, values);
  } catch (error) {
    // A failed decode can leak or corrupt the codec's heap, so the next call creates a new instance.
    codecPromise = null;
    throw error;
  }
}
