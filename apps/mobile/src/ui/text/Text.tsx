import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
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

/** One style object for each distinct typography, which lets the renderer skip comparing and converting it. */
const textStyles = new Map<string, TextStyle>();

function getTextStyle(theme: Theme, typography: Typography): TextStyle {
  const { size = 'body', weight, color = 'text', align } = typography;
  const key = `${size} ${theme.fontScale} ${weight} ${theme.colors[color]} ${align}`;
  const cachedStyle = textStyles.get(key);
  if (cachedStyle) return cachedStyle;
  const lineHeight = Math.round(FONT_SIZE[size] * theme.fontScale * 1.3);
  const { text } = StyleSheet.create({ text: { ...createTextStyle(theme, typography), lineHeight, flexShrink: 1 } });
  textStyles.set(key, text);
  return text;
}

type TextProps = Typography & NativeTextProps & { readonly 'aria-level'?: number };

/** The theme applies the system's text size, so that layouts and drawings can use the same factor. */
export const Text = memo(function Text({ size, weight, color, align, style, ...props }: TextProps): ReactNode {
  const textStyle = getTextStyle(useTheme(), { size, weight, color, align });
  return <NativeText {...props} allowFontScaling={false} style={[textStyle, style]} />;
});

export function Caption(props: TextProps): ReactNode {
  return <Text size="caption" color="textSecondary" {...props} />;
}
