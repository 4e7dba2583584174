import type { Clearance, ClearanceLimit } from '@skipper/tides';
import type { ReactNode } from 'react';
import { Line, Path, Rect } from 'react-native-svg';
import { formatClearance } from '../../components/tides/tide-text';
import { Drawing } from '../../ui/drawing/Drawing';
import { SvgLabel } from '../../ui/drawing/SvgLabel';
import { YACHT_PROFILE_DP, YachtProfile } from '../../ui/drawing/YachtProfile';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP, STROKE_WIDTH_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';

const HEIGHT_DP = 152;
const BOAT_X_DP = 76;
const DIMENSION_X_DP = BOAT_X_DP + 60;
const MAXIMUM_GAP_DP = 44;
const MAXIMUM_OVERLAP_DP = 10;
const BRIDGE_DECK_DP = 12;
const WATERLINE_DP = { depth: 76, bridge: 124 } as const;

/** A schematic: the gap grows with the clearance, but is not to scale. */
export function ClearanceDiagram({
  kind,
  clearance,
}: {
  kind: ClearanceLimit['kind'];
  clearance: Clearance | null;
}): ReactNode {
  const { colors } = useTheme();
  const units = useUnits();
  const isDepth = kind === 'depth';
  const clearanceM = clearance?.clearanceM ?? 2;
  const gapDp = Math.max(-MAXIMUM_OVERLAP_DP, (MAXIMUM_GAP_DP * clearanceM) / (Math.abs(clearanceM) + 0.6));
  const waterlineDp = WATERLINE_DP[kind];
  const boatEdgeDp = waterlineDp + (isDepth ? YACHT_PROFILE_DP.draft : -YACHT_PROFILE_DP.airDraft);
  const obstacleDp = boatEdgeDp + (isDepth ? gapDp : -gapDp);
  const labelOffsetDp = Math.max(12, gapDp / 2);
  const color = clearance?.isSufficient ? 'ok' : 'alarm';
  return (
    <Drawing label={null} style={{ height: HEIGHT_DP, margin: -SPACING_DP.lg, marginTop: 0 }}>
      {({ widthDp }) => (
        <>
          <Rect y={waterlineDp} width={widthDp} height={HEIGHT_DP} fill={colors.accent} fillOpacity={0.2} />
          <Line x2={widthDp} y1={waterlineDp} y2={waterlineDp} stroke={colors.accent} />
          <Path
            d={
              isDepth
                ? `M-1 ${obstacleDp}H${widthDp + 1}V${HEIGHT_DP + 1}H-1Z`
                : `M-1 ${obstacleDp - BRIDGE_DECK_DP}H${widthDp + 1}V${HEIGHT_DP + 1}h-17V${obstacleDp + 14}q0-14-14-14H30q-14 0-14 14V${HEIGHT_DP + 1}H-1Z`
            }
            fill={colors.divider}
            stroke={colors.outline}
          />
          <YachtProfile x={BOAT_X_DP} y={waterlineDp} />
          {clearance && (
            <>
              <Line
                x1={BOAT_X_DP + 12}
                x2={DIMENSION_X_DP}
                y1={boatEdgeDp}
                y2={boatEdgeDp}
                stroke={colors.textSecondary}
                strokeDasharray="3 3"
              />
              <Path
                d={`M${DIMENSION_X_DP - 6} ${boatEdgeDp}h12m-6 0V${obstacleDp}m-6 0h12`}
                fill="none"
                stroke={colors[color]}
                strokeWidth={STROKE_WIDTH_DP.series}
                strokeLinecap="round"
              />
              <SvgLabel
                x={DIMENSION_X_DP + 12}
                y={obstacleDp + (isDepth ? -labelOffsetDp : labelOffsetDp)}
                align="left"
                weight="bold"
                color={color}
                text={
                  clearanceM < 0
                    ? 'No clearance'
                    : `${formatClearance(units, clearanceM).text} ${clearance.isSufficient ? 'clear' : 'only'}`
                }
              />
            </>
          )}
        </>
      )}
    </Drawing>
  );
}
