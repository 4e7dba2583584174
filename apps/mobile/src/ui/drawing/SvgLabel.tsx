import { memo, type ReactNode } from 'react';
import { Rect, Text } from 'react-native-svg';
import type { Typography } from '../text/Text';
import { useTheme, type ColorName } from '../theme/theme';
import { FONT_FAMILY, FONT_SIZE, FONT_WEIGHT, STROKE_WIDTH_DP } from '../theme/tokens';
import type { Point } from './geometry';

const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' } as const;
const BADGE_HEIGHT_DP = 24;

interface SvgLabelProps extends Point, Typography {
  readonly text: string;
}

export function estimateLabelWidthDp(text: string): number {
  return text.length * FONT_SIZE.caption * 0.58;
}

/** Text in a drawing, centred vertically on y. It does not scale: the same values are on the screen as text. */
export const SvgLabel = memo(function SvgLabel(props: SvgLabelProps): ReactNode {
  const { x, y, text, size = 'caption', weight = 'regular', color = 'textSecondary', align = 'center' } = props;
  return (
    <Text
      x={x}
      y={y + FONT_SIZE[size] * 0.36}
      fill={useTheme().colors[color]}
      fontFamily={FONT_FAMILY}
      fontSize={FONT_SIZE[size]}
      fontWeight={FONT_WEIGHT[weight]}
      textAnchor={TEXT_ANCHORS[align]}
    >
      {text}
    </Text>
  );
});

/** A label with a solid backing, centred on x and y. */
export function SvgBadge({ x, y, text, color = 'text' }: Point & { text: string; color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  const widthDp = estimateLabelWidthDp(text) + 18;
  return (
    <>
      <Rect
        x={x - widthDp / 2}
        y={y - BADGE_HEIGHT_DP / 2}
        width={widthDp}
        height={BADGE_HEIGHT_DP}
        rx={BADGE_HEIGHT_DP / 2}
        fill={colors.background}
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH_DP.threshold}
      />
      <SvgLabel x={x} y={y} text={text} weight="strong" color={color} />
    </>
  );
}
