import type { Position } from '@skipper/geo';
import { createUnsupportedError } from '../errors';
import { createAngularGeometry, createProjectedGeometry, type GridGeometry, type GridLayout } from '../grid/geometry';
import {
  createLambertProjection,
  createMercatorProjection,
  createPolarProjection,
  createRotatedProjection,
  EARTH_SHAPES,
  GEOGRAPHIC_PROJECTION,
} from '../grid/projections';
import { readIbmFloat, readSigned, readUnsigned } from './octets';

/** Code table 6. */
const GRID_TYPES = { regular: 0, mercator: 1, lambert: 3, polar: 5, rotated: 10 };
const UNSUPPORTED_GRID_NAMES: Partial<Record<number, string>> = { 4: 'Gaussian', 50: 'spectral', 90: 'space view' };
const OBLATE_EARTH_FLAG = 0x40;

export function parseGrib1Geometry(section: Uint8Array): GridGeometry {
  const type = readUnsigned(section, 6);
  if (!Object.values(GRID_TYPES).includes(type)) {
    throw createUnsupportedError('grid', UNSUPPORTED_GRID_NAMES[type] ?? `GRIB 1 type ${type}`);
  }
  const readAngleDeg = (octet: number): number => readSigned(section, octet, 3) / 1000;
  const readPosition = (octet: number): Position => ({ lat: readAngleDeg(octet), lon: readAngleDeg(octet + 3) });
  const readStepsM = (octet: number): [number, number] => [
    readSigned(section, octet, 3),
    readSigned(section, octet + 3, 3),
  ];
  const layout: GridLayout = {
    columnCount: readUnsigned(section, 7, 2),
    rowCount: readUnsigned(section, 9, 2),
    firstPoint: readPosition(11),
    componentFlags: readUnsigned(section, 17),
    scanningMode: readUnsigned(section, 28),
  };
  if (layout.columnCount === 0xffff || layout.rowCount === 0xffff) throw createUnsupportedError('grid', 'reduced');
  const earth = layout.componentFlags & OBLATE_EARTH_FLAG ? EARTH_SHAPES.iau1965 : EARTH_SHAPES.wmoSphere;
  switch (type) {
    case GRID_TYPES.mercator:
      return createProjectedGeometry(layout, createMercatorProjection(earth, readAngleDeg(24)), readStepsM(29));
    case GRID_TYPES.lambert: {
      const projection = createLambertProjection(earth, readAngleDeg(18), readAngleDeg(29), readAngleDeg(32));
      return createProjectedGeometry(layout, projection, readStepsM(21));
    }
    case GRID_TYPES.polar: {
      const projection = createPolarProjection(earth, readAngleDeg(18), 60, readUnsigned(section, 27));
      return createProjectedGeometry(layout, projection, readStepsM(21));
    }
    case GRID_TYPES.rotated: {
      const projection = createRotatedProjection(readPosition(33), readIbmFloat(section, 39));
      return createAngularGeometry(layout, projection, readPosition(18));
    }
    default:
      return createAngularGeometry(layout, GEOGRAPHIC_PROJECTION, readPosition(18));
  }
}
