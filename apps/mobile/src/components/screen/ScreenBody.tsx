import { useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { ErrorBanner } from '../../ui/feedback/Banner';
import { HiddenForKeyboard } from '../../ui/layout/KeyboardLayout';
import { Column, Row } from '../../ui/layout/Stack';
import { ContentWidth, useWindowLayout } from '../../ui/layout/WindowLayout';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useTheme } from '../../ui/theme/theme';
import { MAXIMUM_FORM_WIDTH_DP, SPACING_DP } from '../../ui/theme/tokens';

/** Below this height, as with the keyboard open, the summary leaves out its drawing. */
const COMPACT_HEIGHT_DP = { narrow: 580, wide: 240 } as const;
/** For the summary and the footer, which do not scroll with the content. */
const MAXIMUM_FIXED_FONT_SCALE = 1.3;
/** A phone in landscape: the footer is beside the content, which then has the whole height. */
const SIDE_FOOTER_WINDOW_DP = { minimumWidth: 660, maximumHeight: 480 } as const;
const SIDE_FOOTER_WIDTH_DP = 280;

export interface ScreenBodyProps {
  /** Scrolls, unless hasOwnScrolling. */
  readonly children: ReactNode;
  /** For a list or a map that fills the body. */
  readonly hasOwnScrolling?: boolean;
  /** A calculator's result. It stays in view above the fields and the keyboard, or beside them in a wide window. */
  readonly renderSummary?: (options: { readonly isCompact: boolean }) => ReactNode;
  /** The screen's buttons, each with isFlexible. They stay under the thumb. */
  readonly footer?: ReactNode;
  /** The failure of an action, shown above the footer, where it is seen however the content is scrolled. */
  readonly errorMessage?: string | null;
}

/** Centres content at the form width, with the window's margins. */
export function useContentStyle(): ViewStyle {
  const { contentWidthDp, marginDp } = useWindowLayout();
  return { width: '100%', maxWidth: contentWidthDp + 2 * marginDp, alignSelf: 'center', paddingHorizontal: marginDp };
}

export function ScrollingContent({ children }: { children: ReactNode }): ReactNode {
  const style = { flexGrow: 1, gap: SPACING_DP.md, paddingTop: SPACING_DP.xs, paddingBottom: SPACING_DP.sm };
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[useContentStyle(), style]}>
      {children}
    </ScrollView>
  );
}

interface ScreenFooterProps extends Pick<ScreenBodyProps, 'footer' | 'errorMessage'> {
  readonly isBesideContent?: boolean;
}

export function ScreenFooter({ footer, errorMessage = null, isBesideContent }: ScreenFooterProps): ReactNode {
  const contentStyle = useContentStyle();
  return footer || errorMessage ? (
    <FontScaleLimit maximum={MAXIMUM_FIXED_FONT_SCALE}>
      <Column style={[contentStyle, { paddingTop: SPACING_DP.sm }]}>
        <ErrorBanner message={errorMessage} />
        <HiddenForKeyboard isEnabled={!isBesideContent}>
          <Row canWrap align="stretch" style={{ paddingBottom: SPACING_DP.sm }}>
            {footer}
          </Row>
        </HiddenForKeyboard>
      </Column>
    </FontScaleLimit>
  ) : null;
}

function SummaryLayout({ renderSummary, children }: Pick<ScreenBodyProps, 'renderSummary' | 'children'>): ReactNode {
  const { isWide, widthDp, marginDp, contentWidthDp } = useWindowLayout();
  const { fontScale } = useTheme();
  const [isShortIfNarrow, setIsShortIfNarrow] = useState(false);
  const [isShortIfWide, setIsShortIfWide] = useState(false);
  const isCompact = isWide ? isShortIfWide : isShortIfNarrow || fontScale > MAXIMUM_FIXED_FONT_SCALE;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setIsShortIfNarrow(layout.height < COMPACT_HEIGHT_DP.narrow);
    setIsShortIfWide(layout.height < COMPACT_HEIGHT_DP.wide);
  }

  return (
    <ContentWidth widthDp={isWide ? Math.min(contentWidthDp, widthDp / 2 - 2 * marginDp) : contentWidthDp}>
      <View style={{ flex: 1, flexDirection: isWide ? 'row' : 'column' }} onLayout={handleLayout}>
        <View style={isWide ? { flex: 1 } : { maxHeight: '54%' }}>
          <FontScaleLimit maximum={MAXIMUM_FIXED_FONT_SCALE}>
            <ScrollingContent>{renderSummary?.({ isCompact })}</ScrollingContent>
          </FontScaleLimit>
        </View>
        <View style={{ flex: 1 }}>{children}</View>
      </View>
    </ContentWidth>
  );
}

function useHasSideFooter(): boolean {
  const { widthDp, heightDp, contentWidthDp } = useWindowLayout();
  const isInPanel = contentWidthDp < MAXIMUM_FORM_WIDTH_DP;
  return !isInPanel && widthDp >= SIDE_FOOTER_WINDOW_DP.minimumWidth && heightDp <= SIDE_FOOTER_WINDOW_DP.maximumHeight;
}

/** Both arrangements have the same element tree, so rotating remounts no field. */
function FooterLayout({
  children,
  hasOwnScrolling,
  ...footerProps
}: Omit<ScreenBodyProps, 'renderSummary'>): ReactNode {
  const { widthDp, marginDp, contentWidthDp } = useWindowLayout();
  const hasSideFooter = useHasSideFooter() && !hasOwnScrolling && Boolean(footerProps.footer);
  const remainingWidthDp = Math.min(contentWidthDp, widthDp - SIDE_FOOTER_WIDTH_DP - 3 * marginDp);
  const sideStyle = {
    width: SIDE_FOOTER_WIDTH_DP + 2 * marginDp,
    marginLeft: -marginDp,
    alignSelf: 'flex-end',
  } as const;
  return (
    <View style={{ flex: 1, flexDirection: hasSideFooter ? 'row' : 'column' }}>
      <ContentWidth widthDp={hasSideFooter ? remainingWidthDp : contentWidthDp}>
        <Column isFlexible>{hasOwnScrolling ? children : <ScrollingContent>{children}</ScrollingContent>}</Column>
      </ContentWidth>
      <ContentWidth widthDp={hasSideFooter ? SIDE_FOOTER_WIDTH_DP : contentWidthDp}>
        <View style={hasSideFooter && sideStyle}>
          <ScreenFooter {...footerProps} isBesideContent={hasSideFooter} />
        </View>
      </ContentWidth>
    </View>
  );
}

export function ScreenBody({ renderSummary, ...props }: ScreenBodyProps): ReactNode {
  const content = <FooterLayout {...props} />;
  return renderSummary ? <SummaryLayout renderSummary={renderSummary}>{content}</SummaryLayout> : content;
}
