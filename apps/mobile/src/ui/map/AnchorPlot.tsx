import { clampNumber, computeBearingDeg, computeDistanceM, projectToLocalPlane, type Position } from '@skipper/geo';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Circle, G, Line, Path } from 'react-native-svg';
import { CompassTicks } from '../drawing/CompassTicks';
import { Drawing } from '../drawing/Drawing';
import { computePolarPoint, formatTransform, type Point } from '../drawing/geometry';
import { SvgBadge, SvgLabel } from '../drawing/SvgLabel';
import { useTheme, type ColorName } from '../theme/theme';
import { STROKE_WIDTH_DP } from '../theme/tokens';
import { useUnits } from '../units';
import { BoatMarker } from './BoatMarker';
import { FadingTrack, type TimedPosition } from './FadingTrack';

const ANCHOR_PATH = 'M0-4a2.2 2.2 0 1 1 .01 0V8M-5 1H-7.5a7.5 7 0 0 0 15 0H5';
/** A smaller circle is drawn without its labels. */
const MINIMUM_LABELLED_RADIUS_DP = 60;
const MAXIMUM_RANGE_IN_RADII = 4;
const STATE_COLORS = { holding: 'chartLine', dragging: 'alarm', inactive: 'outline' } as const;

export interface AnchorPlotData {
  readonly anchor: Position;
  readonly radiusM: number;
  /** `inactive` is a circle that is not armed, or whose data is stale. */
  readonly state: keyof typeof STATE_COLORS;
  readonly boat?: (Position & { readonly accuracyM: number }) | null;
  readonly boatLengthM?: number | null;
  readonly swingRadiusM?: number | null;
  readonly track?: readonly TimedPosition[];
}

/** Returns the range to show. Only a confirmed drag widens it, in steps, so one wild fix does not change the scale. */
export function computePlotRangeM({ anchor, radiusM, state, boat }: AnchorPlotData): number {
  const distanceInRadii = state === 'dragging' && boat ? computeDistanceM(anchor, boat) / radiusM : 1;
  return radiusM * clampNumber(Math.ceil(distanceInRadii * 4) / 4, 1, MAXIMUM_RANGE_IN_RADII);
}

export function AnchorSymbol({ color }: { color: ColorName }): ReactNode {
  const stroke = useTheme().colors[color];
  return (
    <Path d={ANCHOR_PATH} fill="none" stroke={stroke} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round" />
  );
}

export function AnchorLayer(props: { data: AnchorPlotData; center: Point; metersPerDp: number }): ReactNode {
  const { center, metersPerDp } = props;
  const { anchor, radiusM, state, boat, boatLengthM, swingRadiusM, track } = props.data;
  const { colors, isNight } = useTheme();
  const units = useUnits();
  const radiusDp = radiusM / metersPerDp;
  const isLabelled = radiusDp >= MINIMUM_LABELLED_RADIUS_DP;
  const circleColor: ColorName = STATE_COLORS[state];
  const offset = boat && projectToLocalPlane(anchor, boat);
  const boatPoint = offset && { x: offset.eastM / metersPerDp, y: -offset.northM / metersPerDp };
  const isPinFilled = isLabelled && !isNight;
  return (
    <G transform={formatTransform(center)}>
      <Circle
        r={radiusDp}
        fill={colors.background}
        fillOpacity={0.55}
        stroke={colors[circleColor]}
        strokeWidth={STROKE_WIDTH_DP[isLabelled ? 'series' : 'icon']}
      />
      <CompassTicks radiusDp={Math.round(radiusDp) + 5} />
      {swingRadiusM ? (
        <Circle
          r={swingRadiusM / metersPerDp}
          fill="none"
          stroke={colors.warningLine}
          strokeWidth={STROKE_WIDTH_DP.threshold}
          strokeDasharray="5 5"
        />
      ) : null}
      {track && (
        <FadingTrack
          track={track}
          originLat={anchor.lat}
          originLon={anchor.lon}
          metersPerDp={metersPerDp}
          color="chartLine"
        />
      )}
      {boatPoint && (
        <Line x2={boatPoint.x} y2={boatPoint.y} stroke={colors.text} strokeWidth={1.5} strokeDasharray="2 3" />
      )}
      <Circle r={isLabelled ? 16 : 10} fill={isPinFilled ? colors.text : colors.background} />
      <AnchorSymbol color={isPinFilled ? 'background' : 'text'} />
      {isLabelled && (
        <>
          {[...'NESW'].map((letter, index) => (
            <SvgLabel
              key={letter}
              {...computePolarPoint(index * 90, radiusDp + 27)}
              weight="bold"
              color={index === 0 ? 'text' : 'textSecondary'}
              text={letter}
            />
          ))}
          <SvgBadge
            {...computePolarPoint(225, radiusDp)}
            color={state === 'dragging' ? 'alarm' : 'accent'}
            text={units.formatRange(radiusM).text}
          />
        </>
      )}
      {boat && boatPoint && (
        <BoatMarker
          point={boatPoint}
          headingDeg={isLabelled ? computeBearingDeg(boat, anchor) : null}
          lengthDp={(boatLengthM ?? 0) / metersPerDp}
          accuracyDp={boat.accuracyM / metersPerDp}
          color={state === 'dragging' ? 'alarm' : 'text'}
        />
      )}
    </G>
  );
}

/** The anchor plot with no map under it. */
export function AnchorPlot(props: {
  data: AnchorPlotData;
  label: string | null;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <Drawing label={props.label} style={props.style}>
      {({ widthDp, heightDp }) => {
        const halfSizeDp = Math.min(widthDp, heightDp) / 2;
        const rangeDp = Math.max(halfSizeDp - 36, Math.min(halfSizeDp - 13, MINIMUM_LABELLED_RADIUS_DP - 1), 1);
        const center = { x: widthDp / 2, y: heightDp / 2 };
        return <AnchorLayer data={props.data} center={center} metersPerDp={computePlotRangeM(props.data) / rangeDp} />;
      }}
    </Drawing>
  );
}
