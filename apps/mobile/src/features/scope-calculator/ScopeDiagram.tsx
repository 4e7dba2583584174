import type { ReactNode } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';
import { Drawing } from '../../ui/drawing/Drawing';
import { formatTransform } from '../../ui/drawing/geometry';
import { SvgLabel } from '../../ui/drawing/SvgLabel';
import { YACHT_PROFILE_DP, YachtProfile } from '../../ui/drawing/YachtProfile';
import { AnchorSymbol } from '../../ui/map/AnchorPlot';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';

const HIGH_WATER_DP = 66;
const SEABED_DP = 144;
const HEIGHT_DP = 160;
const TIDE_LAYER_DP = 34;

export function ScopeDiagram({ depthM, tideRiseM }: { depthM: number | null; tideRiseM: number | null }): ReactNode {
  const { colors } = useTheme();
  const { formatLength } = useUnits();
  const presentWaterDp = HIGH_WATER_DP + (tideRiseM ? TIDE_LAYER_DP : 0);
  return (
    <Drawing label={null} style={{ height: HEIGHT_DP, margin: -SPACING_DP.lg }}>
      {({ widthDp }) => {
        const boatX = widthDp - 64;
        const bow = `${boatX - YACHT_PROFILE_DP.bow} ${HIGH_WATER_DP - YACHT_PROFILE_DP.freeboard}`;
        const waterProps = { width: widthDp, height: HEIGHT_DP, fill: colors.accent, fillOpacity: 0.12 };
        return (
          <>
            <Rect y={HIGH_WATER_DP} {...waterProps} />
            <Rect y={presentWaterDp} {...waterProps} />
            <Rect y={SEABED_DP} width={widthDp} height={HEIGHT_DP} fill={colors.divider} />
            <Line x2={widthDp} y1={presentWaterDp} y2={presentWaterDp} stroke={colors.accent} />
            <Line x2={widthDp} y1={HIGH_WATER_DP} y2={HIGH_WATER_DP} stroke={colors.accent} strokeDasharray="5 5" />
            <Path
              d={`M54 ${SEABED_DP - 2}Q${boatX - 90} ${SEABED_DP - 2} ${bow}`}
              fill="none"
              stroke={colors.text}
              strokeWidth={3}
              strokeDasharray="1 6"
              strokeLinecap="round"
            />
            <G transform={formatTransform({ x: 38, y: SEABED_DP - 8 })}>
              <AnchorSymbol color="text" />
            </G>
            <YachtProfile x={boatX} y={HIGH_WATER_DP} />
            {tideRiseM ? (
              <SvgLabel x={16} y={HIGH_WATER_DP + 17} align="left" text={`Tide rise ${formatLength(tideRiseM).text}`} />
            ) : null}
            <SvgLabel
              x={widthDp - 16}
              y={SEABED_DP - 18}
              align="right"
              text={`Depth now ${formatLength(depthM).text}`}
            />
          </>
        );
      }}
    </Drawing>
  );
}
