import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { FaultBoundary } from '../../components/FaultBoundary';
import { TOOL_GROUPS, type ToolDescriptor } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { useTools } from '../../components/tools/use-tools';
import { Section } from '../../ui/layout/Section';
import { Row } from '../../ui/layout/Stack';
import { ContentWidth, useWindowLayout } from '../../ui/layout/WindowLayout';
import { SPACING_DP } from '../../ui/theme/tokens';

export const ToolGrid = memo(function ToolGrid(): ReactNode {
  const { tools } = useTools();
  const { isWide, widthDp, marginDp } = useWindowLayout();
  const gridWidthDp = widthDp - 2 * marginDp;
  const groupWidthDp = Math.floor(isWide ? (gridWidthDp - SPACING_DP.lg) / 2 : gridWidthDp);

  function renderTile(tool: ToolDescriptor): ReactNode {
    const Tile = tool.tile?.LiveTile ?? ToolTile;
    return (
      <FaultBoundary key={tool.id} fallback={<ToolTile tool={tool} />}>
        <Tile tool={tool} />
      </FaultBoundary>
    );
  }

  function renderGroup(group: string): ReactNode {
    const groupTools = tools.filter((tool) => tool.tile?.group === group);
    return groupTools.length === 0 ? null : (
      <View key={group} style={{ width: groupWidthDp }}>
        <Section title={group}>
          <Row canWrap align="stretch">
            {groupTools.map(renderTile)}
          </Row>
        </Section>
      </View>
    );
  }

  return (
    <ContentWidth widthDp={groupWidthDp}>
      <Row canWrap gap="lg" align="flex-start">
        {TOOL_GROUPS.map(renderGroup)}
      </Row>
    </ContentWidth>
  );
});
