import { useState, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { ErrorBanner } from '../../ui/feedback/Banner';
import { Column, Row } from '../../ui/layout/Stack';
import { ContentWidth, useWindowLayout } from '../../ui/layout/WindowLayout';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { SPACING_DP } from '../../ui/theme/tokens';

/** Below this height, as with the keyboard open, the summary leaves out its drawing. */
const COMPACT_HEIGHT_DP = 500;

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

export function ScreenFooter({
  footer,
  errorMessage = null,
}: Pick<ScreenBodyProps, 'footer' | 'errorMessage'>): ReactNode {
  const contentStyle = useContentStyle();
  return footer || errorMessage ? (
    <FontScaleLimit maximum={1.3}>
      <Column style={[contentStyle, { paddingVertical: SPACING_DP.sm }]}>
        <ErrorBanner message={errorMessage} />
        <Row canWrap align="stretch">
          {footer}
        </Row>
      </Column>
    </FontScaleLimit>
  ) : null;
}

function SummaryLayout({ renderSummary, children }: Pick<ScreenBodyProps, 'renderSummary' | 'children'>): ReactNode {
  const { isWide, widthDp, marginDp, contentWidthDp } = useWindowLayout();
  const [isShort, setIsShort] = useState(false);
  const isCompact = !isWide && isShort;
  return (
    <ContentWidth widthDp={isWide ? Math.min(contentWidthDp, widthDp / 2 - 2 * marginDp) : contentWidthDp}>
      <View
        style={{ flex: 1, flexDirection: isWide ? 'row' : 'column' }}
        onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < COMPACT_HEIGHT_DP)}
      >
        <View style={isWide ? { flex: 1 } : { maxHeight: '60%' }}>
          <FontScaleLimit maximum={1.3}>
            <ScrollingContent>{renderSummary?.({ isCompact })}</ScrollingContent>
          </FontScaleLimit>
        </View>
        <View style={{ flex: 1 }}>{children}</View>
      </View>
    </ContentWidth>
  );
}

export function ScreenBody({ children, hasOwnScrolling, renderSummary, ...footerProps }: ScreenBodyProps): ReactNode {
  const content = hasOwnScrolling ? (
    <Column isFlexible>{children}</Column>
  ) : (
    <ScrollingContent>{children}</ScrollingContent>
  );
  return (
    <>
      {renderSummary ? <SummaryLayout renderSummary={renderSummary}>{content}</SummaryLayout> : content}
      <ScreenFooter {...footerProps} />
    </>
  );
}
