// GRIB 2 template 5.41.
import { decode } from 'fast-png';
import { Unzlib, zlibSync } from 'fflate';
import { concatenateBytes, createDataView, hasSignature, readBits } from '../bytes';
import { pushChunks } from '../container/deflate';
import { createCorruptMessageError } from '../errors';
import { readUnsigned, sliceSection } from '../message/octets';
import type { Task } from '../task';
import { createScalingDecoder, type ChunkDecoder, type PackedData } from './packed-data';

/** The signature and the IHDR chunk. */
const HEADER_LENGTH = 33;
/** Length, type and CRC. */
const CHUNK_OVERHEAD_LENGTH = 12;
/** Four sample bytes, and a filter byte in an image of width 1. */
const MAX_BYTES_PER_PIXEL = 5;
/** An image up to this size inflates quickly, and to less than maxDecompressedByteCount whatever it holds. */
const MAX_DIRECT_BYTE_COUNT = 90_000;

/**
 * Returns the image with only its critical chunks and with uncompressed image data. fast-png inflates in one
 * call and without an output limit; inflating here bounds the allocation and yields.
 */
async function inflateImage(payload: Uint8Array, pixelCount: number, task: Task): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Unzlib((chunk) => {
    byteCount += chunk.length;
    if (byteCount > pixelCount * MAX_BYTES_PER_PIXEL) {
      throw createCorruptMessageError(`the PNG data is too long for pixelCount=${pixelCount}`);
    }
    chunks.push(chunk);
  });
  const compressedChunks: Uint8Array[] = [];
  let offset = HEADER_LENGTH;
  while (!hasSignature(payload, offset + 4, 'IEND')) {
    const length = readUnsigned(payload, offset + 1, 4);
    if (hasSignature(payload, offset + 4, 'IDAT')) compressedChunks.push(sliceSection(payload, offset + 8, length));
    offset += CHUNK_OVERHEAD_LENGTH + length;
  }
  await pushChunks(stream, concatenateBytes(compressedChunks), task);
  stream.push(new Uint8Array(0), true);
  const imageData = zlibSync(concatenateBytes(chunks), { level: 0 });
  const chunkHeader = Uint8Array.from('\0\0\0\0IDAT', (character) => character.charCodeAt(0));
  createDataView(chunkHeader).setUint32(0, imageData.length);
  // The last part is a placeholder for the CRC, which fast-png does not check, followed by the IEND chunk.
  return concatenateBytes([payload.subarray(0, HEADER_LENGTH), chunkHeader, imageData, payload.subarray(offset - 4)]);
}

export async function createPngDecoder(data: PackedData, values: Float32Array, task: Task): Promise<ChunkDecoder> {
  const { payload, scaling } = data;
  const pixelCount = readUnsigned(payload, 17, 4) * readUnsigned(payload, 21, 4);
  if (!hasSignature(payload, 8, '\0\0\0\rIHDR') || pixelCount !== values.length) {
    throw createCorruptMessageError(`the PNG header does not describe ${values.length} pixels`);
  }
  const image = decode(
    payload.length > MAX_DIRECT_BYTE_COUNT ? await inflateImage(payload, pixelCount, task) : payload,
  );
  if (image.channels === 1 && image.depth >= 8) return createScalingDecoder(scaling, image.data, values);
  if (image.depth > 8) throw createCorruptMessageError(`PNG depth=${image.depth} with channels=${image.channels}`);
  // Samples of 1, 2 or 4 bits share bytes, in rows padded to a byte. Samples of 24 or 32 bits span the channels.
  const bitCount = image.channels * image.depth;
  const rowBitCount = Math.ceil((image.width * bitCount) / 8) * 8;
  const view = createDataView(concatenateBytes([image.data as Uint8Array, new Uint8Array(4)]));
  return (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const bitOffset = Math.floor(index / image.width) * rowBitCount + (index % image.width) * bitCount;
      values[index] = scaling.offset + scaling.factor * readBits(view, bitOffset, bitCount);
    }
    return endIndex;
  };
}
