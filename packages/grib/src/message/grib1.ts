import { createUnsupportedError } from '../errors';
import { computeScaling, type PackedData } from '../packing/packed-data';
import { getCachedGeometry, type GeometryCache, type GribField } from './field';
import { parseGrib1Geometry } from './grib1-grid';
import { END_MARKER, readIbmFloat, readSigned, readUnsigned, sliceSection } from './octets';
import { identifyGrib1Parameter } from './parameters';
import { computeDurationMs, readTimestampMs } from './time';

const INDICATOR_SECTION_LENGTH = 8;
const DATA_HEADER_LENGTH = 11;
const BITMAP_HEADER_LENGTH = 6;
const SECTION_FLAGS = { hasGrid: 0x80, hasBitmap: 0x40 };
const DATA_FLAGS = { isSpectral: 0x80, isSecondOrder: 0x40 };
/** Code table 5: range, average, accumulation and difference from P1 to P2. */
const INTERVAL_INDICATORS = [2, 3, 4, 5];
const TWO_OCTET_PERIOD_INDICATOR = 10;

function parseTimes(product: Uint8Array): Pick<GribField, 'referenceTimeMs' | 'validTimeMs' | 'intervalStartMs'> {
  const year = (readUnsigned(product, 25) - 1) * 100 + readUnsigned(product, 13);
  const referenceTimeMs = readTimestampMs(product, year, 14);
  const unit = readUnsigned(product, 18);
  const indicator = readUnsigned(product, 21);
  const firstPeriod = readUnsigned(product, 19, indicator === TWO_OCTET_PERIOD_INDICATOR ? 2 : 1);
  const firstTimeMs = referenceTimeMs + computeDurationMs(1, unit, firstPeriod);
  if (!INTERVAL_INDICATORS.includes(indicator)) {
    return { referenceTimeMs, validTimeMs: firstTimeMs, intervalStartMs: null };
  }
  const validTimeMs = referenceTimeMs + computeDurationMs(1, unit, readUnsigned(product, 20));
  return { referenceTimeMs, validTimeMs, intervalStartMs: firstTimeMs };
}

/** sections starts at the bitmap section, or at the data section when there is no bitmap. */
function parsePackedData(product: Uint8Array, sections: Uint8Array): PackedData {
  let bitmap: Uint8Array | null = null;
  let data = sections;
  if (readUnsigned(product, 8) & SECTION_FLAGS.hasBitmap) {
    if (readUnsigned(sections, 5, 2) !== 0) throw createUnsupportedError('packing', 'predefined bitmap');
    const length = readUnsigned(sections, 1, 3);
    bitmap = sliceSection(sections, BITMAP_HEADER_LENGTH, length - BITMAP_HEADER_LENGTH);
    data = sections.subarray(length);
  }
  const flags = readUnsigned(data, 4);
  if (flags & DATA_FLAGS.isSpectral) throw createUnsupportedError('packing', 'spectral');
  if (flags & DATA_FLAGS.isSecondOrder) throw createUnsupportedError('packing', 'second-order');
  return {
    packing: 'simple',
    bitsPerValue: readUnsigned(data, 11),
    scaling: computeScaling(readIbmFloat(data, 7), readSigned(data, 5, 2), readSigned(product, 27, 2)),
    valueCount: null,
    representation: data,
    bitmap,
    payload: sliceSection(data, DATA_HEADER_LENGTH, readUnsigned(data, 1, 3) - DATA_HEADER_LENGTH + END_MARKER.length),
  };
}

export function parseGrib1Field(message: Uint8Array, geometryCache: GeometryCache): GribField | null {
  let offset = INDICATOR_SECTION_LENGTH;
  const product = sliceSection(message, offset, readUnsigned(message, offset + 1, 3));
  offset += product.length;
  const centre = readUnsigned(product, 5);
  const code = String(readUnsigned(product, 9));
  const match = identifyGrib1Parameter(
    { centre, code, levelType: readUnsigned(product, 10), level: readUnsigned(product, 11, 2) },
    readUnsigned(product, 4),
  );
  if (!match) return null;
  if (!(readUnsigned(product, 8) & SECTION_FLAGS.hasGrid)) {
    throw createUnsupportedError('grid', `predefined grid ${readUnsigned(product, 7)}`);
  }
  const grid = sliceSection(message, offset, readUnsigned(message, offset + 1, 3));
  return {
    ...match,
    ...parseTimes(product),
    centre,
    processId: readUnsigned(product, 6),
    geometry: getCachedGeometry(geometryCache, grid, parseGrib1Geometry),
    packedData: parsePackedData(product, message.subarray(offset + grid.length)),
  };
}
