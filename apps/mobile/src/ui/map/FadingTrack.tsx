import { MINUTE_MS, projectToLocalPlane, type Position } from '@skipper/geo';
import { range } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme/theme';

/** From the oldest part to the newest: the share of the track where each begins, and its opacity. */
const FADE_STEPS = [
  { startShare: 0, opacity: 0.2 },
  { startShare: 0.6, opacity: 0.35 },
  { startShare: 0.85, opacity: 0.6 },
  { startShare: 0.96, opacity: 1 },
];

export type TimedPosition = Position & { readonly timestampMs: number };

interface FadingTrackProps {
  readonly track: readonly TimedPosition[];
  /** The position at the SVG origin. */
  readonly originLat: number;
  readonly originLon: number;
  readonly metersPerDp: number;
  readonly color: ColorName;
}

/** Points that are over a minute apart are drawn as dots, because the boat's path between them is unknown. */
export const FadingTrack = memo(function FadingTrack(props: FadingTrackProps): ReactNode {
  const { track, originLat, originLon, metersPerDp, color } = props;
  const { colors } = useTheme();

  function formatPoint(index: number, isFirst: boolean): string {
    const point = track[index];
    if (!point) return '';
    const { eastM, northM } = projectToLocalPlane({ lat: originLat, lon: originLon }, point);
    const coordinates = `${(eastM / metersPerDp).toFixed(1)} ${(-northM / metersPerDp).toFixed(1)}`;
    const isConnected = !isFirst && point.timestampMs - (track[index - 1]?.timestampMs ?? 0) <= MINUTE_MS;
    return isConnected ? `L${coordinates}` : `M${coordinates}h.1`;
  }

  return FADE_STEPS.map(({ startShare, opacity }, stepIndex) => {
    const startIndex = Math.floor(startShare * track.length);
    const endIndex = Math.floor((FADE_STEPS[stepIndex + 1]?.startShare ?? 1) * track.length);
    const commands = range(startIndex, endIndex + 1).map((index) => formatPoint(index, index === startIndex));
    return (
      <Path
        key={startShare}
        d={commands.join('')}
        fill="none"
        stroke={colors[color]}
        strokeOpacity={opacity}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  });
});
