import type { Position } from '../types';

export interface GpxPoint extends Position {
  readonly name: string | null;
  readonly description: string | null;
  readonly timestampMs: number | null;
}

export interface GpxRoute<Point = GpxPoint> {
  readonly name: string | null;
  readonly points: readonly Point[];
}

export interface GpxTrack<Point = GpxPoint> {
  readonly name: string | null;
  readonly segments: readonly (readonly Point[])[];
}

export interface GpxDocument<Point = GpxPoint> {
  readonly waypoints: readonly Point[];
  readonly routes: readonly GpxRoute<Point>[];
  readonly tracks: readonly GpxTrack<Point>[];
}
