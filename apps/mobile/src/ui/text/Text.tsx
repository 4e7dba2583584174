import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme, type ColorName, type Theme } from '../theme/theme';
import { FONT_FAMILY, FONT_SIZE, FONT_WEIGHT } from '../theme/tokens';

export interface Typography {
  readonly size?: keyof typeof FONT_SIZE;
  readonly weight?: keyof typeof FONT_WEIGHT;
  readonly color?: ColorName;
  readonly align?: 'left' | 'center' | 'right';
}

export function createTextStyle(theme: Theme, typography: Typography): TextStyle {
  const { size = 'body', weight = 'regular', color = 'text', align } = typography;
  return {
    fontFamily: FONT_FAMILY,
    fontSize: FONT_SIZE[size] * theme.fontScale,
    fontWeight: FONT_WEIGHT[weight],
    color: theme.colors[color],
    textAlign: align,
  };
}

type TextProps = Typography & NativeTextProps & { readonly 'aria-level'?: number };

/** The theme applies the system's text size, so that layouts and drawings can use the same factor. */
export function Text({ size = 'body', weight, color, align, style, ...props }: TextProps): ReactNode {
  const theme = useTheme();
  const lineHeight = Math.round(FONT_SIZE[size] * theme.fontScale * 1.3);
  const textStyle = { ...createTextStyle(theme, { size, weight, color, align }), lineHeight, flexShrink: 1 };
  return <NativeText {...props} allowFontScaling={false} style={[textStyle, style]} />;
}

export function Caption(props: TextProps): ReactNode {
  return <Text size="caption" color="textSecondary" {...props} />;
}
