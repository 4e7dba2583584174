import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FormattedQuantity } from '../../format/unit-formatter';
import { Row } from '../layout/Stack';
import { useWindowLayout } from '../layout/WindowLayout';
import { useTheme, type ColorName } from '../theme/theme';
import { FONT_SIZE, READOUT_FONT_SIZE } from '../theme/tokens';
import { Caption, Text } from './Text';

/** Advance of one tabular figure of Inter Bold, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.63;
const UNIT_SIZE_RATIO = { compact: 0.6, small: 0.55, medium: 0.45, large: 0.34 } as const;

interface ReadoutProps {
  readonly label: string;
  readonly quantity: FormattedQuantity;
  readonly size?: keyof typeof READOUT_FONT_SIZE;
  readonly color?: ColorName;
  /** The label is then for screen readers only. */
  readonly isLabelHidden?: boolean;
  /** Spoken after the value, such as "holding". */
  readonly spokenState?: string;
  readonly align?: 'left' | 'center' | 'right';
  /** The share of the content width that the number may fill before it shrinks. */
  readonly widthShare?: number;
}

export function Readout(props: ReadoutProps): ReactNode {
  const { label, quantity, size = 'compact', color, isLabelHidden, spokenState, align, widthShare = 1 } = props;
  const { fontScale } = useTheme();
  const { contentWidthDp } = useWindowLayout();
  const characterCount = quantity.value.length + (quantity.unit.length + 1) * UNIT_SIZE_RATIO[size];
  const fittingFontSize = (contentWidthDp * widthShare) / (characterCount * CHARACTER_WIDTH_RATIO);
  const fontSize = Math.max(FONT_SIZE.body, Math.min(READOUT_FONT_SIZE[size] * fontScale, fittingFontSize));
  const unitFontSize = Math.max(FONT_SIZE.caption, fontSize * UNIT_SIZE_RATIO[size]);
  const lineHeight = Math.ceil(fontSize * (size === 'large' ? 1.02 : 1.15));
  return (
    <View accessible role="group" aria-label={[label, quantity.spokenText, spokenState].filter(Boolean).join(', ')}>
      {!isLabelHidden && <Caption align={align}>{label}</Caption>}
      <Text
        weight="bold"
        color={color}
        align={align}
        style={{ fontSize, lineHeight, letterSpacing: -0.03 * fontSize, fontVariant: ['tabular-nums'] }}
      >
        {quantity.value}
        {quantity.unit !== '' && (
          <Text
            weight="strong"
            color={color}
            style={{ fontSize: unitFontSize, lineHeight: undefined, letterSpacing: 0 }}
          >
            {quantity.text.slice(quantity.value.length)}
          </Text>
        )}
      </Text>
    </View>
  );
}

/** Small readouts side by side, wrapping when they do not fit. */
export function ReadoutRow({ readouts }: { readouts: readonly ReadoutProps[] }): ReactNode {
  return (
    <Row canWrap align="flex-start">
      {readouts.map((readout) => (
        <View key={readout.label} style={{ flexGrow: 1, minWidth: '30%' }}>
          <Readout {...readout} />
        </View>
      ))}
    </Row>
  );
}
