import { computeBounds } from '@skipper/geo';
import Route from 'lucide-react-native/icons/route';
import { memo, useMemo, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { formatTrackPath } from '../../services/voyages/track-plot';
import type { TrackSegments } from '../../services/voyages/track-repository';
import { Chip } from '../../ui/controls/Chip';
import { SvgDot } from '../../ui/drawing/SvgDot';
import { Column } from '../../ui/layout/Stack';
import { MapView } from '../../ui/map/MapView';
import type { Viewport } from '../../ui/map/viewport';
import { useTheme } from '../../ui/theme/theme';
import { STROKE_WIDTH_DP } from '../../ui/theme/tokens';
import { useTrackOutline } from './use-voyage';

const TrackLayer = memo(function TrackLayer({
  outline,
  viewport,
}: {
  outline: TrackSegments;
  viewport: Viewport;
}): ReactNode {
  const { colors } = useTheme();
  const points = viewport.projectLine(outline.flat());
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end) return null;
  return (
    <>
      <Path
        d={formatTrackPath(outline, points)}
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={STROKE_WIDTH_DP.series}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={start.x}
        cy={start.y}
        r={5}
        fill={colors.background}
        stroke={colors.chartLine}
        strokeWidth={STROKE_WIDTH_DP.series}
      />
      <SvgDot {...end} color="text" />
    </>
  );
});

export function VoyageMap({ voyageId }: { voyageId: string }): ReactNode {
  const outline = useTrackOutline(voyageId);
  const focus = useMemo(() => (outline?.length ? { bounds: computeBounds(outline.flat()) } : null), [outline]);
  if (!outline) return null;
  return focus ? (
    <MapView
      label="Map of the voyage’s track"
      focus={focus}
      renderLayers={(viewport) => <TrackLayer outline={outline} viewport={viewport} />}
    />
  ) : (
    <Column align="center" justify="center" isFlexible>
      <Chip icon={Route} text="No track recorded" />
    </Column>
  );
}
