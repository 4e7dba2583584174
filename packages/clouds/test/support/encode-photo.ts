import jpeg from 'jpeg-js';

/** Returns [red, green, blue] from 0 to 255 for x and y from 0 to 1. */
type ColorFunction = (x: number, y: number) => number[];

export function encodePhoto(computeColor: ColorFunction, width = 128, height = 96): Buffer {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    data.set(computeColor(((index % width) + 0.5) / width, (Math.floor(index / width) + 0.5) / height), 4 * index);
  }
  return jpeg.encode({ width, height, data }, 95).data;
}

/** Deterministic white noise from 0 to 1. */
export function computeNoise(x: number, y: number): number {
  return Math.abs(Math.sin(127.1 * x + 311.7 * y) * 43_758.5) % 1;
}

function computeSmoothNoise(x: number, y: number): number {
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const interpolateValues = (start: number, end: number, fraction: number) =>
    start + (end - start) * fraction * fraction * (3 - 2 * fraction);
  const interpolateRow = (row: number) =>
    interpolateValues(computeNoise(left, row), computeNoise(left + 1, row), x - left);
  return interpolateValues(interpolateRow(top), interpolateRow(top + 1), y - top);
}

/** White fractal clouds on a blue sky. */
export const computeCloudySkyColor: ColorFunction = (x, y) => {
  const density = [1, 2, 4, 8].reduce(
    (sum, scale) => sum + computeSmoothNoise(4 * scale * x, 5 * scale * y) / scale,
    0,
  );
  const cover = Math.max(0, Math.min(1, 2.5 * (density - 0.9)));
  return [60 + 60 * y, 120 + 50 * y, 210 + 20 * y].map((level) => level + cover * (238 - level));
};
