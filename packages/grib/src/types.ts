export interface Position {
  readonly lat: number;
  readonly lon: number;
}

/** Degrees. west is in [-180, 180); east is at least west, and exceeds 180 across the antimeridian. */
export interface GribArea {
  readonly west: number;
  readonly south: number;
  readonly east: number;
  readonly north: number;
}

/** Every combination of lats and lons. A result's index is latIndex * lons.length + lonIndex. */
export interface Lattice {
  readonly lats: ArrayLike<number>;
  readonly lons: ArrayLike<number>;
}
