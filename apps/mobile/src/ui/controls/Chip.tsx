import { memo, type ReactNode } from 'react';
import { Row } from '../layout/Stack';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { TONE_COLORS, useTheme, type Tone } from '../theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP, STROKE_WIDTH_DP } from '../theme/tokens';

export interface ChipProps {
  readonly text: string;
  readonly icon: IconComponent;
  readonly tone?: Tone;
  readonly isLarge?: boolean;
}

export const Chip = memo(function Chip({ text, icon, tone = 'neutral', isLarge }: ChipProps): ReactNode {
  const { colors, isNight } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const style = {
    gap: 6,
    paddingHorizontal: SPACING_DP.md,
    paddingVertical: isLarge ? SPACING_DP.sm : 6,
    borderRadius: CORNER_RADIUS_DP.pill,
    borderWidth: STROKE_WIDTH_DP.grid,
    borderColor: colors[isNight ? 'outline' : background],
    backgroundColor: colors[background],
  };
  return (
    <Row style={style}>
      <Icon icon={icon} size={isLarge ? 'control' : 'inline'} color={foreground} />
      <Text size={isLarge ? 'body' : 'caption'} weight="strong" color={foreground}>
        {text}
      </Text>
    </Row>
  );
});
