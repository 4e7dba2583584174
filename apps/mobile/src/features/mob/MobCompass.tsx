import { computeAngleDifferenceDeg, formatBearingDigits, formatCompassPoint } from '@skipper/geo';
import { range } from 'd3-array';
import { useEffect, useState, type ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { formatBearing } from '../../format/unit-formatter';
import { useServices } from '../../hooks/use-services';
import { useIsVisible } from '../../hooks/use-visibility';
import { CompassTicks } from '../../ui/drawing/CompassTicks';
import { Drawing } from '../../ui/drawing/Drawing';
import { computePolarPoint, formatTransform } from '../../ui/drawing/geometry';
import { SvgLabel } from '../../ui/drawing/SvgLabel';
import { Column } from '../../ui/layout/Stack';
import type { Size } from '../../ui/layout/use-size';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';
import type { MobGuidance } from './use-mob-guidance';

/** Below this speed the course over ground is GPS noise. */
const MINIMUM_COURSE_SPEED_KN = 0.5;
const AHEAD_TOLERANCE_DEG = 3;

function usePhoneHeadingDeg(isNeeded: boolean): number | null {
  const { locationProvider } = useServices().platform;
  const isActive = useIsVisible() && isNeeded;
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);
  useEffect(() => {
    if (!isActive) return undefined;
    const unsubscribe = locationProvider.subscribeToHeading((value) => setHeadingDeg(value && Math.round(value)));
    return () => {
      unsubscribe();
      setHeadingDeg(null);
    };
  }, [isActive, locationProvider]);
  return headingDeg;
}

function describeDirection(bearingDeg: number | null, upDeg: number | null): string {
  if (bearingDeg === null) return 'No bearing';
  if (upDeg === null) return `To the ${formatCompassPoint(bearingDeg)}`;
  const turnDeg = Math.round(computeAngleDifferenceDeg(upDeg, bearingDeg));
  if (Math.abs(turnDeg) <= AHEAD_TOLERANCE_DEG) return 'Dead ahead';
  if (Math.abs(turnDeg) >= 180 - AHEAD_TOLERANCE_DEG) return 'Dead astern';
  return `${Math.abs(turnDeg)}° to ${turnDeg > 0 ? 'starboard' : 'port'}`;
}

function CompassDial({ size, bearingDeg, upDeg }: { size: Size; bearingDeg: number | null; upDeg: number }): ReactNode {
  const { colors } = useTheme();
  const radiusDp = Math.round(Math.min(size.widthDp, size.heightDp) / 2) - 4;
  const hasDegreeLabels = radiusDp > 110;
  const innerRadiusDp = Math.max(radiusDp - (hasDegreeLabels ? 52 : 40), 1);
  return (
    <G transform={formatTransform({ x: size.widthDp / 2, y: size.heightDp / 2 })}>
      <Circle r={radiusDp} fill={colors.surface} />
      <Circle r={innerRadiusDp} fill={colors.background} />
      <G transform={`rotate(${-upDeg})`}>
        <CompassTicks radiusDp={radiusDp - 16} />
      </G>
      {range(0, 360, hasDegreeLabels ? 30 : 90).map((labelDeg) => {
        const point = computePolarPoint(labelDeg - upDeg, (radiusDp - 16 + innerRadiusDp) / 2);
        return labelDeg % 90 === 0 ? (
          <SvgLabel
            key={labelDeg}
            {...point}
            size="body"
            weight="bold"
            color="text"
            text={formatCompassPoint(labelDeg)}
          />
        ) : (
          <SvgLabel key={labelDeg} {...point} text={formatBearingDigits(labelDeg)} />
        );
      })}
      <Path d={`M-9 ${-radiusDp - 4}h18l-9 18Z`} fill={colors.text} />
      {bearingDeg !== null && (
        <Path
          d="M0-94L56 76L0 44L-56 76Z"
          transform={`rotate(${bearingDeg - upDeg}) scale(${innerRadiusDp / 100})`}
          fill={colors.alarm}
        />
      )}
    </G>
  );
}

export function MobCompass({ guidance }: { guidance: MobGuidance }): ReactNode {
  const { bearingDeg, distanceM } = guidance;
  const units = useUnits();
  const fix = guidance.staleFixAgeMs === null ? guidance.fix : null;
  const courseDeg = fix && (fix.sogKn ?? Infinity) >= MINIMUM_COURSE_SPEED_KN ? fix.cogDeg : null;
  const phoneHeadingDeg = usePhoneHeadingDeg(courseDeg === null && guidance.fix !== null);
  const upDeg = courseDeg ?? fix?.headingDeg ?? phoneHeadingDeg;
  const reference = `${courseDeg === null ? 'Heading up · compass' : 'Course up · COG'} ${formatBearing(upDeg).text}`;
  return (
    <Column gap="none" style={{ flexGrow: 1 }}>
      <Drawing label={null} style={{ flexGrow: 1, minHeight: 150 }}>
        {(size) => <CompassDial size={size} bearingDeg={bearingDeg} upDeg={upDeg ?? 0} />}
      </Drawing>
      <Text size="title" weight="bold" align="center">
        {bearingDeg === null && distanceM !== null ? 'At the mark' : describeDirection(bearingDeg, upDeg)}
      </Text>
      <Caption align="center">{`${upDeg === null ? 'North up' : reference} · SOG ${units.formatSpeed(fix?.sogKn).text}`}</Caption>
    </Column>
  );
}
