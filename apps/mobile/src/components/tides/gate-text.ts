import { computeLimitHeightM, formatTimeOffset, type ClearanceLimit, type Gate } from '@skipper/tides';
import { joinDetails } from '../../format/details';
import type { UnitFormatter } from '../../format/unit-formatter';

/** 'HW Dover −0:40 to +2:00', 'Dries 4.2 m · draft 1.8 m · clearance 0.5 m' */
export function describeGate(units: UnitFormatter, { condition, source }: Gate): string {
  if (condition.kind === 'rule') {
    const offsetsText = `${formatTimeOffset(condition.startOffsetMin)} to ${formatTimeOffset(condition.endOffsetMin)}`;
    return [condition.extremeType === 'high' ? 'HW' : 'LW', source?.name, offsetsText].filter(Boolean).join(' ');
  }
  const { formatDimension } = units;
  const details =
    condition.kind === 'depth'
      ? [
          `${condition.chartedDepthM < 0 ? 'Dries' : 'Depth'} ${formatDimension(Math.abs(condition.chartedDepthM))}`,
          `draft ${formatDimension(condition.draftM)}`,
        ]
      : [
          `Bridge ${formatDimension(condition.bridgeHeightM)} above a level of ${formatDimension(condition.referenceLevelM)}`,
          `air draft ${formatDimension(condition.airDraftM)}`,
        ];
  return joinDetails(...details, `clearance ${formatDimension(condition.marginM)}`);
}

/** Rounds toward safety: up for the least tide over a depth, down for the most under a bridge. */
export function formatLimitHeight(units: UnitFormatter, limit: ClearanceLimit, allowanceM: number): string {
  return units.formatLength(computeLimitHeightM(limit, allowanceM), {
    rounding: limit.kind === 'depth' ? 'up' : 'down',
  }).text;
}
