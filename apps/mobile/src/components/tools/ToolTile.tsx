import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useIsPremium } from '../../hooks/use-premium';
import { Touchable } from '../../ui/controls/Touchable';
import { Row } from '../../ui/layout/Stack';
import { ContentWidth, useWindowLayout } from '../../ui/layout/WindowLayout';
import { Icon } from '../../ui/text/Icon';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP } from '../../ui/theme/tokens';
import type { TileProps } from './tool-descriptor';
import { useTools } from './use-tools';

const MINIMUM_WIDTH_DP = { 1: 2000, 2: 140, 3: 112, 4: 80 } as const;

/** Four tiles that do not fit one row form two rows of two. */
function computeMinimumWidthDp(
  columnCount: keyof typeof MINIMUM_WIDTH_DP,
  fontScale: number,
  rowWidthDp: number,
): number {
  const widthDp = Math.min(MINIMUM_WIDTH_DP[columnCount] * fontScale, rowWidthDp);
  const isWrappingFour = columnCount === 4 && 4 * widthDp + 3 * SPACING_DP.sm > rowWidthDp;
  return isWrappingFour ? Math.max(widthDp, rowWidthDp / 3) : widthDp;
}

interface ToolTileProps extends TileProps {
  /** A short live value beside the icon. */
  readonly badge?: string;
  /** Adds a warning icon, since the night theme has one colour. */
  readonly badgeColor?: 'warning' | 'alarm';
  /** Larger live content, under the title. */
  readonly children?: ReactNode;
  /** Follows the title in the label, instead of badge. It contains the visible text in order, for voice control. */
  readonly summary?: string;
  /** The main value in full words. */
  readonly spokenValue?: string;
}

export function ToolTile({ tool, ...liveProps }: ToolTileProps): ReactNode {
  const isLocked = !useIsPremium() && tool.isPremium;
  const content: typeof liveProps = isLocked ? { badge: 'Premium' } : liveProps;
  const { badge, badgeColor, children, summary = badge, spokenValue } = content;
  const { openTool } = useTools();
  const { fontScale } = useTheme();
  const { contentWidthDp } = useWindowLayout();
  const { columnCount = 3, shortTitle = tool.title } = tool.tile ?? {};
  const minimumWidthDp = computeMinimumWidthDp(columnCount, fontScale, contentWidthDp);
  const title = (
    <Text size="caption" weight="strong" style={!children && { marginRight: -SPACING_DP.sm }}>
      {shortTitle}
    </Text>
  );
  const style = {
    flexGrow: 1,
    flexBasis: minimumWidthDp,
    minHeight: 76,
    flexDirection: children ? 'column' : 'column-reverse',
    justifyContent: children ? 'flex-start' : 'space-between',
    gap: 2,
    padding: SPACING_DP.md,
    borderRadius: CORNER_RADIUS_DP.card,
  } as const;
  return (
    <Touchable
      label={summary ? `${tool.title}, ${summary}` : tool.title}
      accessibilityHint={spokenValue}
      background="surface"
      style={style}
      onPress={() => openTool(tool.id)}
    >
      {children ? null : title}
      <Row gap="xs" style={children ? { marginRight: -SPACING_DP.sm } : null}>
        <Icon icon={tool.icon} size={children ? 'inline' : 'control'} color="accent" />
        {children ? title : null}
        {badge ? (
          <Row
            isFlexible
            justify="flex-end"
            style={{ gap: 2, marginLeft: -SPACING_DP.xs, marginRight: badgeColor ? -6 : 0 }}
          >
            {badgeColor && <Icon icon={TriangleAlert} size="inline" color={badgeColor} />}
            <Caption color={badgeColor ?? 'textSecondary'} align="right">
              {badge}
            </Caption>
          </Row>
        ) : null}
      </Row>
      {children ? <ContentWidth widthDp={minimumWidthDp - SPACING_DP.md}>{children}</ContentWidth> : null}
    </Touchable>
  );
}
