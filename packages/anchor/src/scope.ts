import { clampNumber, roundNumber } from '@skipper/geo';
import { MAXIMUM_RADIUS_M, MINIMUM_RADIUS_M } from './drag-rule';

export const DEFAULT_SCOPE_RATIO = 5;
export const DEFAULT_BOW_HEIGHT_M = 1;

const BASE_ALLOWANCE_M = 13;
const ALLOWANCE_PER_ACCURACY = 1.5;
const MAXIMUM_COUNTED_ACCURACY_M = 10;

interface AnchoringGeometry {
  /** From the waterline to the seabed. */
  readonly depthM: number;
  readonly tideRiseM: number;
  readonly bowHeightM: number;
  readonly boatLengthM: number;
  readonly scopeRatio: number;
  readonly rodeM: number;
}

export function computeRodeM(input: Omit<AnchoringGeometry, 'rodeM' | 'boatLengthM'>): number {
  return input.scopeRatio * (input.depthM + input.tideRiseM + input.bowHeightM);
}

export function computeScopeRatio(input: Pick<AnchoringGeometry, 'rodeM' | 'depthM' | 'bowHeightM'>): number {
  return input.rodeM / (input.depthM + input.bowHeightM);
}

/** Returns the reach of the stern on a taut rode. A rode that does not reach the seabed adds nothing. */
export function computeSwingRadiusM(input: Omit<AnchoringGeometry, 'tideRiseM' | 'scopeRatio'>): number {
  const heightM = input.depthM + input.bowHeightM;
  return Math.sqrt(Math.max(0, input.rodeM ** 2 - heightM ** 2)) + input.boatLengthM;
}

export interface LowWater {
  /** Negative when the seabed dries. */
  readonly depthM: number;
  /** Negative when aground; null without draftM. */
  readonly clearanceM: number | null;
  /** null without rodeM. */
  readonly swingRadiusM: number | null;
}

/** Depth and clearance are rounded to 1 mm, so that they compare exactly with a margin. */
export function computeLowWater(
  input: Pick<AnchoringGeometry, 'depthM' | 'bowHeightM' | 'boatLengthM'> & {
    readonly tideFallM: number;
    readonly rodeM: number | null;
    readonly draftM: number | null;
  },
): LowWater {
  const { rodeM, draftM } = input;
  const depthM = roundNumber(input.depthM - input.tideFallM, 3);
  const swingRadiusM = rodeM === null ? null : computeSwingRadiusM({ ...input, rodeM, depthM: Math.max(0, depthM) });
  return { depthM, swingRadiusM, clearanceM: draftM === null ? null : roundNumber(depthM - draftM, 3) };
}

/** Returns the alarm radius with no allowance for GPS error. */
export function computeBaseRadiusM(input: Pick<AnchoringGeometry, 'rodeM' | 'boatLengthM'>): number {
  return clampNumber(input.rodeM + input.boatLengthM, MINIMUM_RADIUS_M, MAXIMUM_RADIUS_M);
}

/** Returns the alarm radius with an allowance for GPS excursions and for the error in marking the anchor. */
export function computeSuggestedRadiusM(
  input: Pick<AnchoringGeometry, 'rodeM' | 'boatLengthM'> & { readonly accuracyM: number },
): number {
  const allowanceM = BASE_ALLOWANCE_M + ALLOWANCE_PER_ACCURACY * Math.min(input.accuracyM, MAXIMUM_COUNTED_ACCURACY_M);
  return Math.min(computeBaseRadiusM(input) + allowanceM, MAXIMUM_RADIUS_M);
}
