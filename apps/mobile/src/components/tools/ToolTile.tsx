import type { ReactNode } from 'react';
import { useIsPremium } from '../../hooks/use-premium';
import { Touchable } from '../../ui/controls/Touchable';
import { Row } from '../../ui/layout/Stack';
import { ContentWidth, useWindowLayout } from '../../ui/layout/WindowLayout';
import { Icon } from '../../ui/text/Icon';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme, type ColorName } from '../../ui/theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP } from '../../ui/theme/tokens';
import type { TileProps } from './tool-descriptor';
import { useTools } from './use-tools';

const MINIMUM_WIDTH_DP = { 1: 2000, 2: 140, 3: 112, 4: 80 } as const;

interface ToolTileProps extends TileProps {
  /** A short live value beside the icon. */
  readonly badge?: string;
  readonly badgeColor?: ColorName;
  /** Larger live content, under the title. */
  readonly children?: ReactNode;
  /** What a screen reader says for children. */
  readonly summary?: string;
}

export function ToolTile({ tool, ...liveProps }: ToolTileProps): ReactNode {
  const isLocked = !useIsPremium() && tool.isPremium;
  const content: typeof liveProps = isLocked ? { badge: 'Premium' } : liveProps;
  const { badge, badgeColor = 'textSecondary', children, summary } = content;
  const { openTool } = useTools();
  const { fontScale } = useTheme();
  const { contentWidthDp } = useWindowLayout();
  const { columnCount = 3, shortTitle = tool.title } = tool.tile ?? {};
  const minimumWidthDp = Math.min(MINIMUM_WIDTH_DP[columnCount] * fontScale, contentWidthDp);
  const title = (
    <Text size="caption" weight="strong">
      {shortTitle}
    </Text>
  );
  const style = {
    flexGrow: 1,
    flexBasis: minimumWidthDp,
    minHeight: 76,
    justifyContent: children ? 'flex-start' : 'space-between',
    gap: 2,
    padding: SPACING_DP.md,
    borderRadius: CORNER_RADIUS_DP.card,
  } as const;
  return (
    <Touchable
      label={[tool.title, summary, badge].filter(Boolean).join(', ')}
      background="surface"
      style={style}
      onPress={() => openTool(tool.id)}
    >
      <Row gap="xs" style={children ? { marginRight: -SPACING_DP.sm } : null}>
        <Icon icon={tool.icon} size={children ? 'inline' : 'control'} color="accent" />
        {children ? title : null}
        {badge ? (
          <Caption color={badgeColor} align="right" style={{ flexGrow: 1 }}>
            {badge}
          </Caption>
        ) : null}
      </Row>
      {children ? <ContentWidth widthDp={minimumWidthDp - SPACING_DP.md}>{children}</ContentWidth> : title}
    </Touchable>
  );
}
