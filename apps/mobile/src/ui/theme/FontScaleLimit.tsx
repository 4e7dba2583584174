import { useMemo, type ReactNode } from 'react';
import { ThemeContext, useTheme } from './theme';

/** Caps text scaling in a part of the screen that cannot scroll. */
export function FontScaleLimit({ maximum, children }: { maximum: number; children: ReactNode }): ReactNode {
  const theme = useTheme();
  const limitedTheme = useMemo(() => ({ ...theme, fontScale: Math.min(theme.fontScale, maximum) }), [theme, maximum]);
  return <ThemeContext value={limitedTheme}>{children}</ThemeContext>;
}
