import { roundNumber } from '@skipper/geo';

export interface DepthLimit {
  readonly kind: 'depth';
  /** Below chart datum; a drying height is negative. */
  readonly chartedDepthM: number;
  readonly draftM: number;
  readonly marginM: number;
}

export interface BridgeLimit {
  readonly kind: 'bridge';
  /** The charted vertical clearance, which is measured from referenceLevelM. */
  readonly bridgeHeightM: number;
  /** The chart's high-water level (HAT, MHWS or MHW) above chart datum. */
  readonly referenceLevelM: number;
  readonly airDraftM: number;
  readonly marginM: number;
}

export type ClearanceLimit = DepthLimit | BridgeLimit;

/** Lengths are rounded to 1 mm. */
export interface Clearance {
  /** The depth of water, or the height of the bridge above the water. */
  readonly availableM: number;
  /** Under the keel or over the mast. Negative when the boat would touch. */
  readonly clearanceM: number;
  /** How far clearanceM is below marginM, or 0. */
  readonly shortfallM: number;
  readonly isSufficient: boolean;
}

/** Returns lengthM rounded to 1 mm. In binary floating point, 2.3 + 0.3 − 1.6 < 1. */
export function roundToMillimeters(lengthM: number): number {
  return roundNumber(lengthM, 3);
}

function assertLength(name: string, valueM: number, minimumM = -Infinity): void {
  if (!Number.isFinite(valueM)) throw new RangeError(`${name} must be a finite number, received ${valueM}`);
  if (valueM < minimumM) throw new RangeError(`${name} must be at least ${minimumM}, received ${valueM}`);
}

/** Returns the predicted height at which the clearance equals the margin: a minimum for depth, a maximum for a bridge. */
export function computeLimitHeightM(limit: ClearanceLimit, allowanceM: number): number {
  assertLength('allowanceM', allowanceM, 0);
  assertLength('marginM', limit.marginM, 0);
  if (limit.kind === 'depth') {
    assertLength('chartedDepthM', limit.chartedDepthM);
    assertLength('draftM', limit.draftM, 0.001);
    return limit.draftM + limit.marginM + allowanceM - limit.chartedDepthM;
  }
  assertLength('bridgeHeightM', limit.bridgeHeightM, 0);
  assertLength('referenceLevelM', limit.referenceLevelM);
  assertLength('airDraftM', limit.airDraftM, 0.001);
  return limit.bridgeHeightM + limit.referenceLevelM - limit.airDraftM - limit.marginM - allowanceM;
}

/** allowanceM lowers the tide for a depth and raises it for a bridge. */
export function computeClearance(limit: ClearanceLimit, tideHeightM: number, allowanceM: number): Clearance {
  assertLength('tideHeightM', tideHeightM);
  const surplusM = (tideHeightM - computeLimitHeightM(limit, allowanceM)) * (limit.kind === 'depth' ? 1 : -1);
  const clearanceM = surplusM + limit.marginM;
  const shortfallM = Math.max(0, roundToMillimeters(-surplusM));
  return {
    availableM: roundToMillimeters(clearanceM + (limit.kind === 'depth' ? limit.draftM : limit.airDraftM)),
    clearanceM: roundToMillimeters(clearanceM),
    shortfallM,
    isSufficient: shortfallM === 0,
  };
}
