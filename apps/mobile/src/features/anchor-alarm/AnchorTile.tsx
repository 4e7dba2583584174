import { formatDuration } from '@skipper/geo';
import type { ReactNode } from 'react';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { useTools } from '../../components/tools/use-tools';
import { Touchable } from '../../ui/controls/Touchable';
import { InstrumentTheme } from '../../ui/layout/Card';
import { Column, Row } from '../../ui/layout/Stack';
import { AnchorPlot } from '../../ui/map/AnchorPlot';
import { Icon } from '../../ui/text/Icon';
import { Readout } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { TONE_COLORS, useTheme } from '../../ui/theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { useAnchorStatus } from './use-anchor-status';

const TILE_STYLE = {
  width: '100%',
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING_DP.sm,
  padding: SPACING_DP.lg,
  borderRadius: CORNER_RADIUS_DP.card,
} as const;

export function AnchorTile({ tool }: TileProps): ReactNode {
  const { watch, now, distanceM, hasCurrentFix, chip, plotData } = useAnchorStatus();
  const { openTool } = useTools();
  const { fontScale } = useTheme();
  const units = useUnits();
  const color = watch ? TONE_COLORS[chip.tone].foreground : 'textSecondary';
  const distance = units.formatRange(hasCurrentFix ? distanceM : null);
  const radiusText = `of ${units.formatRange(watch?.radiusM).text}`;
  const armedText = watch?.armedAtMs ? `Armed ${formatDuration(Math.max(0, now.timeMs - watch.armedAtMs))}` : null;
  const unarmedText = watch ? 'Not armed · anchor marked' : 'Not armed';
  const summary = armedText ? `${chip.text}, ${distance.text} ${radiusText}, ${armedText}` : unarmedText;
  return (
    <Touchable
      label={`${tool.title}, ${summary}`}
      accessibilityHint={armedText ? `Distance to anchor, ${distance.spokenText}` : undefined}
      background="instrument"
      style={TILE_STYLE}
      onPress={() => openTool(tool.id)}
    >
      <InstrumentTheme>
        {armedText && plotData ? (
          <>
            <Column gap="none" isFlexible>
              <Row gap="xs">
                <Icon icon={chip.icon} size="inline" color={color} />
                <Caption weight="strong" color={color}>{`${tool.title} · ${chip.text}`}</Caption>
              </Row>
              <Row canWrap align="baseline" style={{ rowGap: 0 }}>
                <Readout label="Distance to anchor" isLabelHidden size="medium" widthShare={0.5} quantity={distance} />
                <Text color="textSecondary">{radiusText}</Text>
              </Row>
              <Caption>{armedText}</Caption>
            </Column>
            {fontScale < 1.5 && (
              <AnchorPlot data={plotData} label={null} style={{ width: 116, height: 116, margin: -10 }} />
            )}
          </>
        ) : (
          <>
            <Column gap="none" isFlexible>
              <Text size="heading" weight="bold">
                {tool.title}
              </Text>
              <Caption color={color}>{unarmedText}</Caption>
            </Column>
            <Icon icon={tool.icon} size="emergency" color="accent" />
          </>
        )}
      </InstrumentTheme>
    </Touchable>
  );
}
