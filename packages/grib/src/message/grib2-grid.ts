import type { Position } from '@skipper/geo';
import { createCorruptMessageError, createUnsupportedError } from '../errors';
import { createAngularGeometry, createProjectedGeometry, type GridGeometry, type GridLayout } from '../grid/geometry';
import {
  createLambertProjection,
  createMercatorProjection,
  createPolarProjection,
  createRotatedProjection,
  EARTH_SHAPES,
  GEOGRAPHIC_PROJECTION,
  type EarthShape,
} from '../grid/projections';
import { readIeeeFloat, readScaledValue, readSigned, readUnsigned } from './octets';

/** Code table 3.1. */
const TEMPLATES = { regular: 0, rotated: 1, mercator: 10, polar: 20, lambert: 30 };
const UNSUPPORTED_GRID_NAMES: Partial<Record<number, string>> = {
  12: 'transverse Mercator',
  40: 'Gaussian',
  50: 'spectral',
  90: 'space view',
  101: 'unstructured',
  140: 'Lambert azimuthal equal-area',
  204: 'curvilinear',
};
/** Code table 3.2. */
const FIXED_EARTH_SHAPES: Partial<Record<number, EarthShape>> = {
  0: EARTH_SHAPES.wmoSphere,
  2: EARTH_SHAPES.iau1965,
  4: EARTH_SHAPES.wgs84,
  5: EARTH_SHAPES.wgs84,
  6: { majorAxisM: 6_371_229, minorAxisM: 6_371_229 },
  8: { majorAxisM: 6_371_200, minorAxisM: 6_371_200 },
  9: { majorAxisM: 6_377_563.396, minorAxisM: 6_356_256.909 },
};

function parseEarthShape(section: Uint8Array): EarthShape {
  const code = readUnsigned(section, 15);
  const readAxisM = (octet: number): number => (readScaledValue(section, octet) ?? NaN) * (code === 3 ? 1000 : 1);
  if (code === 1) return { majorAxisM: readAxisM(16), minorAxisM: readAxisM(16) };
  if (code === 3 || code === 7) return { majorAxisM: readAxisM(21), minorAxisM: readAxisM(26) };
  const shape = FIXED_EARTH_SHAPES[code];
  if (!shape) throw createUnsupportedError('grid', `earth shape ${code}`);
  return shape;
}

/** Templates 3.0 and 3.1 can replace the default unit of a microdegree by a basic angle and its subdivisions. */
function parseUnitsPerDegree(section: Uint8Array, template: number): number {
  if (template !== TEMPLATES.regular && template !== TEMPLATES.rotated) return 1e6;
  const basicAngle = readSigned(section, 39, 4);
  const subdivisionCount = readSigned(section, 43, 4);
  return basicAngle > 0 && subdivisionCount > 0 ? subdivisionCount / basicAngle : 1e6;
}

export function parseGrib2Geometry(section: Uint8Array): GridGeometry {
  const template = readUnsigned(section, 13, 2);
  if (!Object.values(TEMPLATES).includes(template)) {
    throw createUnsupportedError('grid', UNSUPPORTED_GRID_NAMES[template] ?? `GRIB 2 template 3.${template}`);
  }
  if (readUnsigned(section, 11) !== 0) throw createUnsupportedError('grid', 'reduced');
  const pointCount = readUnsigned(section, 7, 4);
  const columnCount = readUnsigned(section, 31, 4);
  const rowCount = readUnsigned(section, 35, 4);
  if (pointCount !== columnCount * rowCount) {
    throw createCorruptMessageError(`pointCount=${pointCount} differs from ${columnCount} x ${rowCount}`);
  }
  const unitsPerDegree = parseUnitsPerDegree(section, template);
  const readAngleDeg = (octet: number): number => readSigned(section, octet, 4) / unitsPerDegree;
  const readPosition = (octet: number): Position => ({ lat: readAngleDeg(octet), lon: readAngleDeg(octet + 4) });
  const readStepsM = (octet: number): [number, number] => [
    readSigned(section, octet, 4) / 1000,
    readSigned(section, octet + 4, 4) / 1000,
  ];
  const readLayout = (firstPointOctet: number, scanningModeOctet: number): GridLayout => ({
    columnCount,
    rowCount,
    firstPoint: readPosition(firstPointOctet),
    componentFlags: readUnsigned(section, firstPointOctet + 8),
    scanningMode: readUnsigned(section, scanningModeOctet),
  });
  switch (template) {
    case TEMPLATES.mercator: {
      if (readAngleDeg(61) > 0) throw createUnsupportedError('grid', 'oblique Mercator');
      const projection = createMercatorProjection(parseEarthShape(section), readAngleDeg(48));
      return createProjectedGeometry(readLayout(39, 60), projection, readStepsM(65));
    }
    case TEMPLATES.lambert: {
      const earth = parseEarthShape(section);
      const projection = createLambertProjection(earth, readAngleDeg(52), readAngleDeg(66), readAngleDeg(70));
      return createProjectedGeometry(readLayout(39, 65), projection, readStepsM(56));
    }
    case TEMPLATES.polar: {
      const earth = parseEarthShape(section);
      const projection = createPolarProjection(earth, readAngleDeg(52), readAngleDeg(48), readUnsigned(section, 64));
      return createProjectedGeometry(readLayout(39, 65), projection, readStepsM(56));
    }
    case TEMPLATES.rotated: {
      const projection = createRotatedProjection(readPosition(73), readIeeeFloat(section, 81));
      return createAngularGeometry(readLayout(47, 72), projection, readPosition(56));
    }
    default:
      return createAngularGeometry(readLayout(47, 72), GEOGRAPHIC_PROJECTION, readPosition(56));
  }
}
