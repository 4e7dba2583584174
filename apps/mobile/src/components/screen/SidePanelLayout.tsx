import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout/Stack';
import { ContentWidth, useWindowLayout } from '../../ui/layout/WindowLayout';

const PANEL_WIDTH_DP = 360;

/** For a wide window: a list beside its detail, or a panel beside its map. */
export function SidePanelLayout({ panel, children }: { panel: ReactNode; children: ReactNode }): ReactNode {
  const { widthDp, marginDp, contentWidthDp } = useWindowLayout();
  return (
    <Row gap="none" align="stretch" isFlexible>
      <View style={{ width: PANEL_WIDTH_DP }}>
        <ContentWidth widthDp={PANEL_WIDTH_DP - 2 * marginDp}>{panel}</ContentWidth>
      </View>
      <View style={{ flex: 1 }}>
        <ContentWidth widthDp={Math.min(contentWidthDp, widthDp - PANEL_WIDTH_DP - 2 * marginDp)}>
          {children}
        </ContentWidth>
      </View>
    </Row>
  );
}
