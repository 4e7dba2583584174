import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import { MAXIMUM_FORM_WIDTH_DP, SPACING_DP } from '../theme/tokens';
import type { Size } from './use-size';

const MEDIUM_WIDTH_DP = 600;
const EXPANDED_WIDTH_DP = 840;
const NARROW_CONTENT_WIDTH_DP = 324;

export interface WindowLayout extends Size {
  /** Landscape, or at least EXPANDED_WIDTH_DP wide: panes sit side by side. */
  readonly isWide: boolean;
  readonly marginDp: number;
  /** The width that content has at this point of the tree. */
  readonly contentWidthDp: number;
}

export function createWindowLayout({ widthDp, heightDp }: Size): WindowLayout {
  const marginDp = widthDp >= MEDIUM_WIDTH_DP ? SPACING_DP.xl : SPACING_DP.lg;
  return {
    widthDp,
    heightDp,
    marginDp,
    isWide: widthDp >= EXPANDED_WIDTH_DP || (widthDp > heightDp && widthDp > MAXIMUM_FORM_WIDTH_DP),
    contentWidthDp: Math.min(widthDp - 2 * marginDp, MAXIMUM_FORM_WIDTH_DP),
  };
}

export const WindowLayoutContext = createContext(createWindowLayout({ widthDp: 390, heightDp: 844 }));

export function useWindowLayout(): WindowLayout {
  return useContext(WindowLayoutContext);
}

/** A 320 dp phone, a side panel or large text: controls give the width of their decorations to their text. */
export function useIsNarrow(): boolean {
  return useWindowLayout().contentWidthDp < NARROW_CONTENT_WIDTH_DP * useTheme().fontScale;
}

export function ContentWidth({ widthDp, children }: { widthDp: number; children: ReactNode }): ReactNode {
  const layout = useWindowLayout();
  const innerLayout = useMemo(() => ({ ...layout, contentWidthDp: widthDp }), [layout, widthDp]);
  return <WindowLayoutContext value={innerLayout}>{children}</WindowLayoutContext>;
}
