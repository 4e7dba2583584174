import { computePolarPoint, type Point } from '../../../ui/drawing/geometry';

const ARROWHEAD_LENGTH_DP = 5;
const STAFF_HALF_LENGTH_DP = 13;
const FEATHER_LENGTH_DP = 10;
const FEATHER_SPACING_DP = 4;

/** Returns a formatter of SVG coordinates given forward along bearingDeg and to the right of it, relative to center. */
function createAxes(center: Point, bearingDeg: number): (forwardDp: number, rightDp: number) => string {
  const { x, y } = computePolarPoint(bearingDeg, 1);
  return (forwardDp, rightDp) =>
    `${Math.round((center.x + x * forwardDp - y * rightDp) * 10) / 10} ${Math.round((center.y + y * forwardDp + x * rightDp) * 10) / 10}`;
}

export function formatCalmSymbol({ x, y }: Point): string {
  return `M${x} ${y}m-3 0a3 3 0 1 0 6 0a3 3 0 1 0-6 0`;
}

export function formatArrow(center: Point, towardDeg: number, lengthDp: number): string {
  const formatPoint = createAxes(center, towardDeg);
  const tip = formatPoint(lengthDp / 2, 0);
  const baseDp = lengthDp / 2 - ARROWHEAD_LENGTH_DP;
  return `M${formatPoint(-lengthDp / 2, 0)} ${tip}M${formatPoint(baseDp, -3.5)} ${tip} ${formatPoint(baseDp, 3.5)}`;
}

/**
 * The staff points upwind. A pennant is 50 kn, a feather 10 kn and a half feather 5 kn. They are on the side of low
 * pressure, which is opposite in the southern hemisphere.
 */
export function formatBarb(center: Point, windFromDeg: number, speedKn: number, lat: number): string {
  let remainingKn = Math.round(speedKn / 5) * 5;
  if (remainingKn === 0) return formatCalmSymbol(center);
  const formatPoint = createAxes(center, windFromDeg);
  const sideDp = lat < 0 ? -FEATHER_LENGTH_DP : FEATHER_LENGTH_DP;
  let path = `M${formatPoint(-STAFF_HALF_LENGTH_DP, 0)} ${formatPoint(STAFF_HALF_LENGTH_DP, 0)}`;
  let forwardDp = STAFF_HALF_LENGTH_DP - (remainingKn === 5 ? FEATHER_SPACING_DP : 0);
  for (; remainingKn >= 50; remainingKn -= 50, forwardDp -= 2 * FEATHER_SPACING_DP) {
    path += `M${formatPoint(forwardDp, 0)} ${formatPoint(forwardDp, sideDp)} ${formatPoint(forwardDp - FEATHER_SPACING_DP, 0)}`;
  }
  for (; remainingKn > 0; remainingKn -= 10, forwardDp -= FEATHER_SPACING_DP) {
    const scale = remainingKn >= 10 ? 1 : 0.5;
    path += `M${formatPoint(forwardDp, 0)} ${formatPoint(forwardDp + 3 * scale, sideDp * scale)}`;
  }
  return path;
}
