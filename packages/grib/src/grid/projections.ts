import { normalizeLongitudeDeg, type Position } from '@skipper/geo';
import { geoConicConformalRaw, geoRotation } from 'd3-geo';
import { createUnsupportedError } from '../errors';

export const RADIANS_PER_DEGREE = Math.PI / 180;
const SOUTH_POLE_FLAG = 0x80;
/** The conic formula divides by zero at exactly 1, which is the polar stereographic projection. */
const POLAR_CONE_CONSTANT = 1 - 1e-12;
const DIFFERENTIAL_RAD = 1e-5;

export interface EarthShape {
  readonly majorAxisM: number;
  readonly minorAxisM: number;
}

export const EARTH_SHAPES = {
  wmoSphere: { majorAxisM: 6_367_470, minorAxisM: 6_367_470 },
  iau1965: { majorAxisM: 6_378_160, minorAxisM: 6_356_775 },
  wgs84: { majorAxisM: 6_378_137, minorAxisM: 6_356_752.314 },
};

/** Plane coordinates are degrees for 'regular' and 'rotated', and metres otherwise. */
export interface Projection {
  readonly name: 'regular' | 'rotated' | 'mercator' | 'lambert' | 'polar-stereographic';
  /** Period of x around the globe; null when x is not periodic. */
  readonly periodX: number | null;
  /** True when x depends only on lon, and y only on lat. */
  readonly isSeparable: boolean;
  readonly projectPosition: (lat: number, lon: number) => readonly [number, number];
  readonly unprojectPoint: (x: number, y: number) => Position;
  /** Returns the true bearing of the +y axis. */
  readonly computeGridNorthRad: (lat: number, lon: number) => number;
}

/** Returns value modulo period, in [0, period). */
export function wrapToPeriod(value: number, period: number): number {
  return value - period * Math.floor(value / period);
}

export const GEOGRAPHIC_PROJECTION: Projection = {
  name: 'regular',
  periodX: 360,
  isSeparable: true,
  projectPosition: (lat, lon) => [lon, lat],
  unprojectPoint: (lon, lat) => ({ lat, lon }),
  computeGridNorthRad: () => 0,
};

export function createRotatedProjection(southPole: Position, rotationAngleDeg: number): Projection {
  if (rotationAngleDeg) throw createUnsupportedError('grid', 'rotated about its own polar axis');
  const rotation = geoRotation([-southPole.lon, -90 - southPole.lat]);
  const northPoleLatRad = -southPole.lat * RADIANS_PER_DEGREE;
  return {
    name: 'rotated',
    periodX: 360,
    isSeparable: false,
    projectPosition: (lat, lon) => rotation([lon, lat]),
    unprojectPoint: (x, y) => {
      const [lon, lat] = rotation.invert([x, y]);
      return { lat, lon };
    },
    computeGridNorthRad: (lat, lon) => {
      const differenceRad = (southPole.lon + 180 - lon) * RADIANS_PER_DEGREE;
      const latRad = lat * RADIANS_PER_DEGREE;
      return Math.atan2(
        Math.sin(differenceRad),
        Math.cos(latRad) * Math.tan(northPoleLatRad) - Math.sin(latRad) * Math.cos(differenceRad),
      );
    },
  };
}

function computeEccentricity({ majorAxisM, minorAxisM }: EarthShape): number {
  return Math.sqrt(1 - (minorAxisM / majorAxisM) ** 2);
}

function computeParallelRadiusM(earth: EarthShape, lat: number): number {
  const latRad = lat * RADIANS_PER_DEGREE;
  return (earth.majorAxisM * Math.cos(latRad)) / Math.sqrt(1 - (computeEccentricity(earth) * Math.sin(latRad)) ** 2);
}

function computeIsometricLatitude(eccentricity: number, lat: number): number {
  const sine = Math.sin(lat * RADIANS_PER_DEGREE);
  return Math.atanh(sine) - eccentricity * Math.atanh(eccentricity * sine);
}

/**
 * Mercator, Lambert and polar stereographic are the conformal conic projection with a coneConstant of 0, between
 * 0 and ±1, and ±1. d3-geo's spherical formula applies to an ellipsoid through the conformal latitude.
 */
function createConformalProjection(
  name: Projection['name'],
  earth: EarthShape,
  { coneConstant, centralLon, trueScaleLat }: { coneConstant: number; centralLon: number; trueScaleLat: number },
): Projection {
  const eccentricity = computeEccentricity(earth);
  const computeConformalLatRad = (lat: number): number =>
    eccentricity === 0 ? lat * RADIANS_PER_DEGREE : Math.atan(Math.sinh(computeIsometricLatitude(eccentricity, lat)));
  const projectRaw = geoConicConformalRaw(Math.asin(coneConstant), Math.asin(coneConstant));
  const [westX] = projectRaw(-DIFFERENTIAL_RAD / 2, computeConformalLatRad(trueScaleLat));
  const [eastX] = projectRaw(DIFFERENTIAL_RAD / 2, computeConformalLatRad(trueScaleLat));
  const scaleM = (computeParallelRadiusM(earth, trueScaleLat) * DIFFERENTIAL_RAD) / (eastX - westX);
  return {
    name,
    periodX: coneConstant === 0 ? 2 * Math.PI * scaleM : null,
    isSeparable: coneConstant === 0,
    projectPosition: (lat, lon) => {
      const point = projectRaw(
        normalizeLongitudeDeg(lon - centralLon) * RADIANS_PER_DEGREE,
        computeConformalLatRad(lat),
      );
      return [point[0] * scaleM, point[1] * scaleM];
    },
    unprojectPoint: (x, y) => {
      const [lonRad, conformalLatRad] = projectRaw.invert!(x / scaleM, y / scaleM);
      // First term of the series for the geodetic latitude; the error is under 0.001°.
      const latRad = conformalLatRad + (eccentricity ** 2 / 2) * Math.sin(2 * conformalLatRad);
      return { lat: latRad / RADIANS_PER_DEGREE, lon: centralLon + lonRad / RADIANS_PER_DEGREE };
    },
    computeGridNorthRad: (_lat, lon) => coneConstant * normalizeLongitudeDeg(lon - centralLon) * RADIANS_PER_DEGREE,
  };
}

export function createMercatorProjection(earth: EarthShape, trueScaleLat: number): Projection {
  return createConformalProjection('mercator', earth, { coneConstant: 0, centralLon: 0, trueScaleLat });
}

export function createLambertProjection(
  earth: EarthShape,
  centralLon: number,
  firstLat: number,
  secondLat: number,
): Projection {
  const eccentricity = computeEccentricity(earth);
  const coneConstant =
    firstLat === secondLat
      ? Math.sin(firstLat * RADIANS_PER_DEGREE)
      : Math.log(computeParallelRadiusM(earth, firstLat) / computeParallelRadiusM(earth, secondLat)) /
        (computeIsometricLatitude(eccentricity, secondLat) - computeIsometricLatitude(eccentricity, firstLat));
  return createConformalProjection('lambert', earth, { coneConstant, centralLon, trueScaleLat: firstLat });
}

export function createPolarProjection(
  earth: EarthShape,
  centralLon: number,
  trueScaleLat: number,
  projectionCentreFlags: number,
): Projection {
  const sign = projectionCentreFlags & SOUTH_POLE_FLAG || trueScaleLat < 0 ? -1 : 1;
  return createConformalProjection('polar-stereographic', earth, {
    coneConstant: sign * POLAR_CONE_CONSTANT,
    centralLon,
    trueScaleLat: sign * Math.min(Math.abs(trueScaleLat), 89.999),
  });
}
