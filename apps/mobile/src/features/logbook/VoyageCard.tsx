import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { joinDetails } from '../../format/details';
import { useAppNavigation } from '../../hooks/use-navigation';
import type { Run } from '../../services/voyages/odometer';
import { computeTrackPlot } from '../../services/voyages/track-plot';
import { listRunReadings, type Season } from '../../services/voyages/voyage-description';
import type { Voyage } from '../../services/voyages/voyage-service';
import { Touchable } from '../../ui/controls/Touchable';
import { SvgDot } from '../../ui/drawing/SvgDot';
import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Icon } from '../../ui/text/Icon';
import { Readout } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { useTrackOutline } from './use-voyage';

const SKETCH_SIZE_DP = 68;
const SKETCH_CHUNK_COUNT = 24;
const SKETCH_PADDING_DP = 7;
/** The card's content width from which the sketch fits beside the three readouts. */
const MINIMUM_SKETCH_LAYOUT_WIDTH_DP = 320;

function TrackSketch({ voyageId }: { voyageId: string }): ReactNode {
  const { colors, fontScale } = useTheme();
  const { contentWidthDp } = useWindowLayout();
  const outline = useTrackOutline(voyageId, SKETCH_CHUNK_COUNT);
  const plotSizeDp = SKETCH_SIZE_DP - 2 * SKETCH_PADDING_DP;
  const plot = useMemo(() => outline && computeTrackPlot(outline, plotSizeDp, plotSizeDp), [outline, plotSizeDp]);
  if (!plot || contentWidthDp < MINIMUM_SKETCH_LAYOUT_WIDTH_DP * fontScale) return null;
  const originDp = -SKETCH_SIZE_DP / 2;
  return (
    <Svg
      width={SKETCH_SIZE_DP}
      height={SKETCH_SIZE_DP}
      viewBox={`${originDp} ${originDp} ${SKETCH_SIZE_DP} ${SKETCH_SIZE_DP}`}
      style={{ marginTop: -SPACING_DP.xl }}
    >
      <Path
        d={plot.path}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={plot.start.x} cy={plot.start.y} r={3.5} fill={colors.text} />
      <SvgDot {...plot.end} color="ok" />
    </Svg>
  );
}

export function RunReadouts({ run }: { run: Run }): ReactNode {
  return (
    <Row canWrap align="flex-start" justify="space-between" style={{ flexGrow: 1, flexShrink: 1 }}>
      {listRunReadings(run, useUnits()).map((readout) => (
        <Readout key={readout.label} {...readout} />
      ))}
    </Row>
  );
}

interface VoyageCardProps {
  readonly title: string;
  readonly caption?: string;
  /** The card shows the figures of voyage, or else those of season. */
  readonly voyage?: Voyage;
  readonly season: Season;
}

/** Heads the logbook: its title chooses the voyage filter, and its figures open the voyage. */
export function VoyageCard({ title, caption, voyage, season }: VoyageCardProps): ReactNode {
  const navigation = useAppNavigation();
  const run = voyage ?? season;
  const figures = listRunReadings(run, useUnits()).map(({ label, quantity }) => `${label} ${quantity.text}`);
  const openVoyages = (): void => navigation.navigate('Voyages');
  return (
    <Card isInstrument style={{ gap: 0, paddingTop: 0, paddingBottom: SPACING_DP.sm }}>
      <Touchable
        label={`Voyages, showing ${joinDetails(title, caption)}`}
        style={{ justifyContent: 'center', paddingTop: SPACING_DP.sm }}
        onPress={openVoyages}
      >
        <Row>
          <Text size="heading" weight="bold">
            {title}
          </Text>
          <Icon icon={ChevronDown} />
        </Row>
        {caption ? <Caption color="accent">{caption}</Caption> : null}
      </Touchable>
      <Touchable
        label={`${voyage ? 'Open voyage' : 'Season totals'}, ${figures.join(', ')}`}
        style={{ flexDirection: 'row', alignItems: 'center', gap: SPACING_DP.sm }}
        onPress={voyage ? () => navigation.navigate('Voyage', { voyageId: voyage.id }) : openVoyages}
      >
        <RunReadouts run={run} />
        {voyage && <TrackSketch voyageId={voyage.id} />}
      </Touchable>
    </Card>
  );
}
