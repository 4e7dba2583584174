import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  KNOTS_PER_SPEED_UNIT,
  normalizeBearingDeg,
  type Position,
} from '@skipper/geo';
import type { BoatState, ScenarioName } from './phone-state';

const DOWNWIND_DEG = 43;
const SWING_SPEED_MPS = 0.35;
const DRAG_SPEED_MPS = 2;
const PASSAGE_SPEED_MPS = 2.9;
const PASSAGE_COURSE_DEG = 185;
/** The boat lies at this share of the app's alarm radius. */
const RODE_SHARE = 0.6;
const UNMARKED_RANGE_M = 3;

interface ScenarioStep {
  readonly name: Exclude<ScenarioName, 'no-fix'>;
  readonly origin: Position;
  /** The app's alarm circle, if it has one. */
  readonly circle: (Position & { readonly radiusM: number }) | null;
  readonly timeS: number;
}

function moveBoat(boat: BoatState, courseDeg: number, distanceM: number, headingDeg: number): BoatState {
  return {
    ...computeDestination(boat, courseDeg, distanceM),
    accuracyM: boat.accuracyM,
    cogDeg: normalizeBearingDeg(courseDeg),
    sogKn: distanceM * KNOTS_PER_SPEED_UNIT['m/s'],
    headingDeg: normalizeBearingDeg(headingDeg),
  };
}

/** Returns the boat one second later. */
export function advanceBoat(boat: BoatState, { name, origin, circle, timeS }: ScenarioStep): BoatState {
  const computeWave = (periodS: number): number => Math.sin((2 * Math.PI * timeS) / periodS);
  if (name === 'sail-passage') {
    const courseDeg = PASSAGE_COURSE_DEG + 4 * computeWave(47);
    return moveBoat(boat, courseDeg, PASSAGE_SPEED_MPS + 0.3 * computeWave(11), courseDeg);
  }
  if (name === 'drag-anchor') {
    const courseDeg = (circle && computeBearingDeg(circle, boat)) ?? DOWNWIND_DEG;
    return moveBoat(boat, courseDeg, DRAG_SPEED_MPS, courseDeg + 180);
  }
  const isInCircle = circle !== null && computeDistanceM(circle, boat) <= circle.radiusM;
  const bearingDeg = DOWNWIND_DEG + 24 * computeWave(260) + 14 * computeWave(1370);
  const rangeM = (isInCircle ? RODE_SHARE * circle.radiusM : UNMARKED_RANGE_M) * (1 + 0.1 * computeWave(177));
  const target = computeDestination(isInCircle ? circle : origin, bearingDeg, rangeM);
  const distanceM = Math.min(SWING_SPEED_MPS, computeDistanceM(boat, target));
  return moveBoat(boat, computeBearingDeg(boat, target) ?? 0, distanceM, bearingDeg + 180);
}
