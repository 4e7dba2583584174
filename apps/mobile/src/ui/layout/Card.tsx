import { useMemo, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { createInstrumentTheme, ThemeContext, useTheme } from '../theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP } from '../theme/tokens';
import { Column } from './Stack';
import { ContentWidth, useWindowLayout } from './WindowLayout';

/** Gives its children the colours for the dark `instrument` surface under their usual names. */
export function InstrumentTheme({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  return <ThemeContext value={useMemo(() => createInstrumentTheme(theme), [theme])}>{children}</ThemeContext>;
}

export function Card({ isInstrument, style, children, ...props }: ViewProps & { isInstrument?: boolean }): ReactNode {
  const { colors } = useTheme();
  const { contentWidthDp } = useWindowLayout();
  const cardStyle = {
    backgroundColor: isInstrument ? colors.instrument : colors.surface,
    borderRadius: CORNER_RADIUS_DP.card,
    padding: SPACING_DP.lg,
    overflow: 'hidden',
  } as const;
  return (
    <Column {...props} style={[cardStyle, style]}>
      <ContentWidth widthDp={contentWidthDp - 2 * SPACING_DP.lg}>
        {isInstrument ? <InstrumentTheme>{children}</InstrumentTheme> : children}
      </ContentWidth>
    </Column>
  );
}
