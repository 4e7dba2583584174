import { createCorruptMessageError, createUnsupportedError } from '../errors';
import { computeScaling, type PackedData } from '../packing/packed-data';
import { getCachedGeometry, type FieldParser, type GeometryCache, type GribField } from './field';
import { parseGrib2Geometry } from './grib2-grid';
import { END_MARKER, readIeeeFloat, readScaledValue, readSigned, readUnsigned, sliceSection } from './octets';
import { identifyGrib2Parameter } from './parameters';
import { computeDurationMs, readTimestampMs } from './time';

const INDICATOR_SECTION_LENGTH = 16;
const SECTION_HEADER_LENGTH = 5;
const SECTION = { identification: 1, grid: 3, product: 4, representation: 5, bitmap: 6, data: 7 };
const BITMAP_INDICATOR = { included: 0, previous: 254, none: 255 };
/** Code table 4.0: deterministic, ensemble member and derived ensemble forecast. */
const INSTANT_TEMPLATES = [0, 1, 2];
const DERIVED_TEMPLATES = [2, 12];
/** Code table 4.7: the means. A spread or an extreme of a vector component is not a forecast vector. */
const ENSEMBLE_MEAN_TYPES = [0, 1, 6];
/** The octet of the statistical process in the corresponding interval templates. */
const STATISTIC_OCTETS: Partial<Record<number, number>> = { 8: 47, 11: 50, 12: 49 };
const ACCUMULATION_STATISTIC = 1;
/** Code table 5.0; 40000 and 40010 are NCEP's earlier numbers. */
const PACKINGS: Partial<Record<number, PackedData['packing']>> = {
  0: 'simple',
  2: 'complex',
  3: 'complex',
  40: 'jpeg2000',
  41: 'png',
  42: 'ccsds',
  40000: 'jpeg2000',
  40010: 'png',
};
const UNSUPPORTED_PACKING_NAMES: Partial<Record<number, string>> = {
  4: 'IEEE floating point',
  50: 'spectral',
  51: 'spectral',
  61: 'logarithmic',
  200: 'run-length',
  50001: 'second-order',
  50002: 'second-order',
};

interface FieldLocation {
  readonly message: Uint8Array;
  /** Indexed by section number. The bitmap entry is the latest section that includes a bitmap. */
  readonly sections: readonly (Uint8Array | undefined)[];
  readonly bitmapIndicator: number;
  readonly payload: Uint8Array;
}

function getSection({ sections }: FieldLocation, sectionNumber: number): Uint8Array {
  const section = sections[sectionNumber];
  if (!section) throw createCorruptMessageError(`section ${sectionNumber} is missing`);
  return section;
}

function parseBitmap(location: FieldLocation): Uint8Array | null {
  const { bitmapIndicator } = location;
  if (bitmapIndicator === BITMAP_INDICATOR.none) return null;
  if (bitmapIndicator !== BITMAP_INDICATOR.included && bitmapIndicator !== BITMAP_INDICATOR.previous) {
    throw createUnsupportedError('packing', 'predefined bitmap');
  }
  return getSection(location, SECTION.bitmap).subarray(SECTION_HEADER_LENGTH + 1);
}

function parsePackedData(location: FieldLocation): PackedData {
  const { payload } = location;
  const representation = getSection(location, SECTION.representation);
  const template = readUnsigned(representation, 10, 2);
  const packing = PACKINGS[template];
  if (!packing) {
    throw createUnsupportedError('packing', UNSUPPORTED_PACKING_NAMES[template] ?? `GRIB 2 template 5.${template}`);
  }
  const bitsPerValue = readUnsigned(representation, 20);
  // In complex packing bitsPerValue describes only the group references, so a constant field has no groups.
  const isConstant = packing === 'complex' ? readUnsigned(representation, 32, 4) === 0 : bitsPerValue === 0;
  // NCEP's and ECMWF's encoders store a constant field's value without decimal scaling.
  const decimalExponent = isConstant ? 0 : readSigned(representation, 18, 2);
  return {
    packing: isConstant ? 'simple' : packing,
    bitsPerValue: isConstant ? 0 : bitsPerValue,
    scaling: computeScaling(readIeeeFloat(representation, 12), readSigned(representation, 16, 2), decimalExponent),
    valueCount: readUnsigned(representation, 6, 4),
    representation,
    bitmap: parseBitmap(location),
    payload,
  };
}

function parseField(location: FieldLocation, geometryCache: GeometryCache): GribField | null {
  const identification = getSection(location, SECTION.identification);
  const product = getSection(location, SECTION.product);
  const template = readUnsigned(product, 8, 2);
  const statisticOctet = STATISTIC_OCTETS[template];
  if (!statisticOctet && !INSTANT_TEMPLATES.includes(template)) return null;
  if (DERIVED_TEMPLATES.includes(template) && !ENSEMBLE_MEAN_TYPES.includes(readUnsigned(product, 35))) return null;
  const centre = readUnsigned(identification, 6, 2);
  const code = `${readUnsigned(location.message, 7)}.${readUnsigned(product, 10)}.${readUnsigned(product, 11)}`;
  const match = identifyGrib2Parameter(
    { centre, code, levelType: readUnsigned(product, 23), level: readScaledValue(product, 24) ?? 0 },
    statisticOctet !== undefined && readUnsigned(product, statisticOctet) === ACCUMULATION_STATISTIC,
  );
  if (!match) return null;
  const referenceTimeMs = readTimestampMs(identification, readUnsigned(identification, 13, 2), 15);
  const startMs = referenceTimeMs + computeDurationMs(2, readUnsigned(product, 18), readSigned(product, 19, 4));
  const intervalMs = statisticOctet
    ? computeDurationMs(2, readUnsigned(product, statisticOctet + 2), readUnsigned(product, statisticOctet + 3, 4))
    : 0;
  return {
    parameter: match.parameter,
    priority: match.priority,
    centre,
    processId: readUnsigned(product, 14),
    referenceTimeMs,
    validTimeMs: startMs + intervalMs,
    intervalStartMs: statisticOctet ? startMs : null,
    geometry: getCachedGeometry(geometryCache, getSection(location, SECTION.grid), parseGrib2Geometry),
    packedData: parsePackedData(location),
  };
}

/** Calls onField for each data section. Sections 2 to 7 can repeat; one that does not stays in effect. */
export function visitGrib2Fields(
  message: Uint8Array,
  geometryCache: GeometryCache,
  onField: (parseHeader: FieldParser) => void,
): void {
  const sections: Uint8Array[] = [];
  let bitmapIndicator = BITMAP_INDICATOR.none;
  let sectionNumber = 0;
  let offset = INDICATOR_SECTION_LENGTH;
  while (offset < message.length - END_MARKER.length) {
    const length = readUnsigned(message, offset + 1, 4);
    const previousSectionNumber = sectionNumber;
    sectionNumber = readUnsigned(message, offset + 5);
    const isInOrder = sectionNumber > previousSectionNumber % SECTION.data && sectionNumber <= SECTION.data;
    if (length < SECTION_HEADER_LENGTH || !isInOrder) {
      throw createCorruptMessageError(`invalid sectionNumber=${sectionNumber} or length=${length}`);
    }
    if (sectionNumber === SECTION.data) {
      const payloadLength = length - SECTION_HEADER_LENGTH + END_MARKER.length;
      const payload = sliceSection(message, offset + SECTION_HEADER_LENGTH, payloadLength);
      onField(() => parseField({ message, sections, bitmapIndicator, payload }, geometryCache));
    } else {
      const section = sliceSection(message, offset, length);
      if (sectionNumber === SECTION.bitmap) bitmapIndicator = readUnsigned(section, 6);
      if (sectionNumber !== SECTION.bitmap || bitmapIndicator === BITMAP_INDICATOR.included) {
        sections[sectionNumber] = section;
      }
    }
    offset += length;
  }
  if (sectionNumber !== SECTION.data) throw createCorruptMessageError(`the last sectionNumber is ${sectionNumber}`);
}
