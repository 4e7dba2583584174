import type { Viewport } from './viewport';

/** Points nearer to each other than this are merged. */
const MINIMUM_SEGMENT_DP = 1.5;

/** Coordinates are shares of the world's width, as in Camera. */
export interface CoastlineRing {
  readonly coordinates: Float32Array;
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export type CoastlineDetail = 'coarseRings' | 'detailedRings';

const ringPromises: Partial<Record<CoastlineDetail, Promise<CoastlineRing[]>>> = {};

function decodeRing(deltas: readonly number[], worldSize: number): CoastlineRing {
  const ring = { coordinates: new Float32Array(deltas.length), left: 1, top: 1, right: 0, bottom: 0 };
  let x = 0;
  let y = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    ring.coordinates[index] = x += (deltas[index] ?? 0) / worldSize;
    ring.coordinates[index + 1] = y += (deltas[index + 1] ?? 0) / worldSize;
    if (x < ring.left) ring.left = x;
    if (x > ring.right) ring.right = x;
    if (y < ring.top) ring.top = y;
    if (y > ring.bottom) ring.bottom = y;
  }
  return ring;
}

export function loadCoastline(detail: CoastlineDetail): Promise<CoastlineRing[]> {
  return (ringPromises[detail] ??= import('./coastline.generated.json').then(({ default: data }) =>
    (JSON.parse(data[detail]) as number[][]).map((deltas) => decodeRing(deltas, data.worldSize)),
  ));
}

/** Returns an SVG path of the land in the viewport and within marginDp of it. */
export function formatCoastlinePath(rings: readonly CoastlineRing[], viewport: Viewport, marginDp: number): string {
  const { camera, widthDp, heightDp, worldWidthDp } = viewport;
  const halfWidth = (widthDp / 2 + marginDp) / worldWidthDp;
  const halfHeight = (heightDp / 2 + marginDp) / worldWidthDp;
  const [minimumDp, maximumXDp, maximumYDp] = [-marginDp, widthDp + marginDp, heightDp + marginDp];

  // Points beyond the margin are moved onto it, which leaves the fill inside unchanged.
  function formatRing({ coordinates }: CoastlineRing, worldIndex: number): string {
    const values: number[] = [];
    let previousX = Infinity;
    let previousY = Infinity;
    for (let index = 0; index < coordinates.length; index += 2) {
      let x = widthDp / 2 + ((coordinates[index] ?? 0) + worldIndex - camera.x) * worldWidthDp;
      let y = heightDp / 2 + ((coordinates[index + 1] ?? 0) - camera.y) * worldWidthDp;
      x = x < minimumDp ? minimumDp : x > maximumXDp ? maximumXDp : x;
      y = y < minimumDp ? minimumDp : y > maximumYDp ? maximumYDp : y;
      if ((x - previousX) ** 2 + (y - previousY) ** 2 < MINIMUM_SEGMENT_DP ** 2) continue;
      values.push(Math.round(x * 10) / 10, Math.round(y * 10) / 10);
      previousX = x;
      previousY = y;
    }
    return values.length >= 6 ? `M${values.join(' ')}Z` : '';
  }

  let path = '';
  for (let worldIndex = Math.floor(camera.x - halfWidth); worldIndex <= camera.x + halfWidth; worldIndex++) {
    const centerX = camera.x - worldIndex;
    for (const ring of rings) {
      const isBeside = ring.right < centerX - halfWidth || ring.left > centerX + halfWidth;
      const isAboveOrBelow = ring.bottom < camera.y - halfHeight || ring.top > camera.y + halfHeight;
      if (!isBeside && !isAboveOrBelow) path += formatRing(ring, worldIndex);
    }
  }
  return path;
}
