import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../ui/layout/Stack';
import { Caption } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useTheme } from '../../ui/theme/theme';

interface ColorLegendProps {
  readonly colors: readonly string[];
  /** The lower bound of each colour. */
  readonly labels: readonly string[];
  readonly unit: string;
}

export function ColorLegend({ colors, labels, unit }: ColorLegendProps): ReactNode {
  const theme = useTheme();
  const style = { height: 10, borderRadius: 3, borderWidth: theme.isNight ? 1 : 0, borderColor: theme.colors.divider };
  return (
    <FontScaleLimit maximum={1}>
      <Row
        accessible
        role="img"
        aria-label={`Colour scale: ${labels.join(', ')} ${unit}`}
        align="flex-end"
        style={{ gap: 2 }}
      >
        {colors.map((backgroundColor, index) => (
          <Column key={backgroundColor} gap="xs" isFlexible>
            <View style={[style, { backgroundColor }]} />
            <Caption>{labels[index] || ' '}</Caption>
          </Column>
        ))}
        <Caption>{unit}</Caption>
      </Row>
    </FontScaleLimit>
  );
}
