import {
  clampNumber,
  computeAngleDifferenceDeg,
  convertDegreesToRadians,
  convertRadiansToDegrees,
  normalizeBearingDeg,
  normalizeLongitudeDeg,
} from './angles';
import type { Bounds, Position } from './types';
import { METERS_PER_NM } from './units';

export const EARTH_RADIUS_NM = 3440.065;
export const EARTH_RADIUS_M = EARTH_RADIUS_NM * METERS_PER_NM;
/** 6 µm on the surface. Below it, rounding error determines the direction. */
const MIN_ANGLE_RAD = 1e-12;

export interface LocalOffset {
  readonly eastM: number;
  readonly northM: number;
}

export interface RhumbLine {
  readonly distanceNm: number;
  readonly bearingDeg: number | null;
}

/** A unit vector from the Earth's centre, in the east-north-up frame of an origin. */
interface LocalVector {
  readonly east: number;
  readonly north: number;
  readonly up: number;
}

function computeLocalVector(origin: Position, position: Position): LocalVector {
  const originLatRad = convertDegreesToRadians(origin.lat);
  const latDeltaRad = convertDegreesToRadians(position.lat - origin.lat);
  const lonDeltaRad = convertDegreesToRadians(computeAngleDifferenceDeg(origin.lon, position.lon));
  const cosLat = Math.cos(originLatRad + latDeltaRad);
  // 2 sin²(x / 2) replaces 1 - cos(x), which loses precision for positions metres apart.
  const versineTerm = 2 * Math.sin(lonDeltaRad / 2) ** 2 * cosLat;
  return {
    east: cosLat * Math.sin(lonDeltaRad),
    north: Math.sin(latDeltaRad) + Math.sin(originLatRad) * versineTerm,
    up: Math.cos(latDeltaRad) - Math.cos(originLatRad) * versineTerm,
  };
}

export function isValidPosition({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

export function computeDistanceNm(from: Position, to: Position): number {
  const { east, north, up } = computeLocalVector(from, to);
  return Math.atan2(Math.sqrt(east * east + north * north), up) * EARTH_RADIUS_NM;
}

export function computeDistanceM(from: Position, to: Position): number {
  return computeDistanceNm(from, to) * METERS_PER_NM;
}

/** Returns the initial true bearing of the great circle, or null for identical or antipodal positions. */
export function computeBearingDeg(from: Position, to: Position): number | null {
  const { east, north } = computeLocalVector(from, to);
  if (Math.hypot(east, north) < MIN_ANGLE_RAD) return null;
  return normalizeBearingDeg(convertRadiansToDegrees(Math.atan2(east, north)));
}

export function computeDestination(from: Position, bearingDeg: number, distanceM: number): Position {
  if (distanceM === 0) return { lat: from.lat, lon: from.lon };
  const latRad = convertDegreesToRadians(from.lat);
  const bearingRad = convertDegreesToRadians(bearingDeg);
  const arcRad = distanceM / EARTH_RADIUS_M;
  const north = Math.sin(arcRad) * Math.cos(bearingRad);
  const x = Math.cos(arcRad) * Math.cos(latRad) - north * Math.sin(latRad);
  const y = Math.sin(arcRad) * Math.sin(bearingRad);
  const z = Math.cos(arcRad) * Math.sin(latRad) + north * Math.cos(latRad);
  return {
    lat: convertRadiansToDegrees(Math.atan2(z, Math.hypot(x, y))),
    lon: normalizeLongitudeDeg(from.lon + convertRadiansToDegrees(Math.atan2(y, x))),
  };
}

/** bearingDeg is null for identical positions, and on opposite meridians, where east and west are equally short. */
export function computeRhumbLine(from: Position, to: Position): RhumbLine {
  const fromLatRad = convertDegreesToRadians(from.lat);
  const toLatRad = convertDegreesToRadians(to.lat);
  const northRad = toLatRad - fromLatRad;
  const lonDeltaDeg = computeAngleDifferenceDeg(from.lon, to.lon);
  const mercatorDelta = Math.asinh(Math.tan(toLatRad)) - Math.asinh(Math.tan(fromLatRad));
  const lonScale = Math.abs(northRad) > 1e-8 ? northRad / mercatorDelta : Math.cos(fromLatRad + northRad / 2);
  const eastRad = convertDegreesToRadians(lonDeltaDeg) * lonScale;
  const arcRad = Math.hypot(eastRad, northRad);
  const hasBearing = arcRad >= MIN_ANGLE_RAD && 180 - Math.abs(lonDeltaDeg) > 1e-10;
  return {
    distanceNm: arcRad * EARTH_RADIUS_NM,
    bearingDeg: hasBearing ? normalizeBearingDeg(convertRadiansToDegrees(Math.atan2(eastRad, northRad))) : null,
  };
}

/** Returns the local vector of position, rotated so that `north` points along the leg and `east` to starboard. */
function computeLegVector(from: Position, to: Position, position: Position): LocalVector {
  const courseRad = convertDegreesToRadians(computeBearingDeg(from, to) ?? 0);
  const { east, north, up } = computeLocalVector(from, position);
  return {
    east: east * Math.cos(courseRad) - north * Math.sin(courseRad),
    north: east * Math.sin(courseRad) + north * Math.cos(courseRad),
    up,
  };
}

/** Returns the distance of position from the great circle through from and to; starboard of the leg is positive. */
export function computeCrossTrackDistanceNm(from: Position, to: Position, position: Position): number {
  return Math.asin(clampNumber(computeLegVector(from, to, position).east, -1, 1)) * EARTH_RADIUS_NM;
}

/** Returns the distance along the leg to the point abeam of position; negative before the leg's start. */
export function computeAlongTrackDistanceNm(from: Position, to: Position, position: Position): number {
  const { north, up } = computeLegVector(from, to, position);
  return Math.atan2(north, up) * EARTH_RADIUS_NM;
}

/** fraction is 0 at from and 1 at to. */
export function interpolateGreatCircle(from: Position, to: Position, fraction: number): Position {
  return computeDestination(from, computeBearingDeg(from, to) ?? 0, computeDistanceM(from, to) * fraction);
}

/** Azimuthal equidistant projection: distance and bearing from origin are exact at any range. */
export function projectToLocalPlane(origin: Position, position: Position): LocalOffset {
  const { east, north, up } = computeLocalVector(origin, position);
  const sinArc = Math.sqrt(east * east + north * north);
  const scaleM = sinArc === 0 ? 0 : (Math.atan2(sinArc, up) / sinArc) * EARTH_RADIUS_M;
  return { eastM: east * scaleM, northM: north * scaleM };
}

export function unprojectFromLocalPlane(origin: Position, { eastM, northM }: LocalOffset): Position {
  return computeDestination(origin, convertRadiansToDegrees(Math.atan2(eastM, northM)), Math.hypot(eastM, northM));
}

/** Returns the narrowest bounds that contain positions. Throws when positions is empty. */
export function computeBounds(positions: readonly Position[]): Bounds {
  const longitudes = Float64Array.from(positions, ({ lon }) => normalizeLongitudeDeg(lon)).sort();
  let west = longitudes[0];
  let east = longitudes[longitudes.length - 1];
  if (west === undefined || east === undefined) throw new RangeError('positions must not be empty');
  // The bounds are the complement of the widest gap between adjacent longitudes.
  let previousLon = west;
  for (const lon of longitudes) {
    if (previousLon + 360 - lon < east - west) [west, east] = [lon, previousLon + 360];
    previousLon = lon;
  }
  const south = positions.reduce((minLat, { lat }) => Math.min(minLat, lat), 90);
  const north = positions.reduce((maxLat, { lat }) => Math.max(maxLat, lat), -90);
  return { west, south, east, north };
}
