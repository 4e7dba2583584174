/** Every combination of lats and lons. A result's index is latIndex * lons.length + lonIndex. */
export interface Lattice {
  readonly lats: ArrayLike<number>;
  readonly lons: ArrayLike<number>;
}
