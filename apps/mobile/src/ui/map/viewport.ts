import {
  clampNumber,
  convertDegreesToRadians,
  convertRadiansToDegrees,
  EARTH_RADIUS_M,
  normalizeLongitudeDeg,
  type Bounds,
  type Position,
} from '@skipper/geo';
import type { Point } from '../drawing/geometry';
import type { Size } from '../layout/use-size';

const TILE_SIZE_DP = 512;
const MINIMUM_ZOOM = -1;
const MAXIMUM_ZOOM = 20;
const MAXIMUM_BOUNDS_ZOOM = 14;
const MAXIMUM_LATITUDE_DEG = 85.05;
const FIT_PADDING_DP = 44;

/** A north-up Web Mercator camera. x and y are the centre, as shares of the world's width from its north-west corner. */
export interface Camera extends Point {
  readonly zoom: number;
}

export type MapFocus =
  { readonly center: Position; readonly radiusM: number } | { readonly bounds: Bounds; readonly paddingDp?: number };

export const WORLD_FOCUS: MapFocus = { bounds: { west: -130, south: -45, east: 130, north: 65 } };

export interface Viewport extends Size {
  readonly camera: Camera;
  readonly center: Position;
  readonly worldWidthDp: number;
  /** At the centre. */
  readonly metersPerDp: number;
  /** Uses the copy of the world that is nearest to the centre. */
  projectPosition(position: Position): Point;
  /** Keeps a line unbroken across the antimeridian. */
  projectLine(positions: readonly Position[]): Point[];
  unprojectPoint(point: Point): Position;
}

function projectLatitude(lat: number): number {
  const latRad = convertDegreesToRadians(clampNumber(lat, -MAXIMUM_LATITUDE_DEG, MAXIMUM_LATITUDE_DEG));
  return 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
}

const unprojectLatitude = (y: number): number => convertRadiansToDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)));
const projectLongitude = (lon: number): number => lon / 360 + 0.5;
const computeWorldWidthDp = (zoom: number): number => TILE_SIZE_DP * 2 ** zoom;
const computeParallelLengthM = (lat: number): number =>
  2 * Math.PI * EARTH_RADIUS_M * Math.cos(convertDegreesToRadians(lat));

export function createViewport(camera: Camera, { widthDp, heightDp }: Size): Viewport {
  const worldWidthDp = computeWorldWidthDp(camera.zoom);
  const unprojectPoint = ({ x, y }: Point): Position => ({
    lat: unprojectLatitude(camera.y + (y - heightDp / 2) / worldWidthDp),
    lon: normalizeLongitudeDeg((camera.x + (x - widthDp / 2) / worldWidthDp - 0.5) * 360),
  });
  const center = unprojectPoint({ x: widthDp / 2, y: heightDp / 2 });
  const projectOffset = (lat: number, lonOffsetDeg: number): Point => ({
    x: widthDp / 2 + (lonOffsetDeg / 360) * worldWidthDp,
    y: heightDp / 2 + (projectLatitude(lat) - camera.y) * worldWidthDp,
  });
  return {
    camera,
    center,
    widthDp,
    heightDp,
    worldWidthDp,
    unprojectPoint,
    metersPerDp: computeParallelLengthM(center.lat) / worldWidthDp,
    projectPosition: ({ lat, lon }) => projectOffset(lat, normalizeLongitudeDeg(lon - center.lon)),
    projectLine(positions) {
      let lonOffsetDeg = 0;
      const points = positions.map(({ lat, lon }) => {
        lonOffsetDeg += normalizeLongitudeDeg(lon - center.lon - lonOffsetDeg);
        return projectOffset(lat, lonOffsetDeg);
      });
      const middleXDp = ((points[0]?.x ?? 0) + (points.at(-1)?.x ?? 0)) / 2;
      const shiftDp = Math.round((middleXDp - widthDp / 2) / worldWidthDp) * worldWidthDp;
      return shiftDp === 0 ? points : points.map(({ x, y }) => ({ x: x - shiftDp, y }));
    },
  };
}

export function fitCamera(focus: MapFocus, { widthDp, heightDp }: Size): Camera {
  const paddingDp = ('bounds' in focus ? focus.paddingDp : undefined) ?? FIT_PADDING_DP;
  const fitZoom = (worldShare: number, lengthDp: number): number => {
    const availableDp = Math.max(lengthDp - 2 * paddingDp, lengthDp / 2, 1);
    return clampNumber(Math.log2(availableDp / (worldShare * TILE_SIZE_DP)), MINIMUM_ZOOM, MAXIMUM_ZOOM);
  };
  if ('center' in focus) {
    const { lat, lon } = focus.center;
    const zoom = fitZoom((2 * focus.radiusM) / computeParallelLengthM(lat), Math.min(widthDp, heightDp));
    return { x: projectLongitude(lon), y: projectLatitude(lat), zoom };
  }
  const { west, east } = focus.bounds;
  const [top, bottom] = [projectLatitude(focus.bounds.north), projectLatitude(focus.bounds.south)];
  const zoom = Math.min(fitZoom((east - west) / 360, widthDp), fitZoom(bottom - top, heightDp), MAXIMUM_BOUNDS_ZOOM);
  return { x: projectLongitude((west + east) / 2), y: (top + bottom) / 2, zoom };
}

/** Moves the map's content by offset. */
export function translateCamera({ x, y, zoom }: Camera, offset: Point): Camera {
  const worldWidthDp = computeWorldWidthDp(zoom);
  return { x: x - offset.x / worldWidthDp, y: clampNumber(y - offset.y / worldWidthDp, 0, 1), zoom };
}

/** Magnifies the map by factor about pivot, which is relative to the centre. */
export function scaleCamera(camera: Camera, factor: number, pivot: Point = { x: 0, y: 0 }): Camera {
  const zoom = clampNumber(camera.zoom + Math.log2(factor), MINIMUM_ZOOM, MAXIMUM_ZOOM);
  return translateCamera({ ...translateCamera(camera, { x: -pivot.x, y: -pivot.y }), zoom }, pivot);
}
