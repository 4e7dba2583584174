import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING_DP, type Spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  readonly gap?: Spacing;
  readonly align?: ViewStyle['alignItems'];
  readonly justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  readonly isFlexible?: boolean;
}

export function Column({ gap = 'sm', align, justify, isFlexible, style, ...props }: StackProps): ReactNode {
  const stackStyle = { gap: SPACING_DP[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[stackStyle, isFlexible && styles.flexible, style]} />;
}

export function Row({ canWrap, style, ...props }: StackProps & { readonly canWrap?: boolean }): ReactNode {
  return <Column align="center" {...props} style={[styles.row, canWrap && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
