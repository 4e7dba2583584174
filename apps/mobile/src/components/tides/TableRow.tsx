import type { ReactNode } from 'react';
import { Row } from '../../ui/layout/Stack';
import { useIsNarrow } from '../../ui/layout/WindowLayout';
import { Icon, type IconComponent } from '../../ui/text/Icon';
import { Text } from '../../ui/text/Text';
import { TONE_COLORS, useTheme, type Tone } from '../../ui/theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP, STROKE_WIDTH_DP } from '../../ui/theme/tokens';

export const TABLE_ROW_HEIGHT_DP = 44;

interface TableRowProps {
  /** The whole row, for screen readers. */
  readonly label: string;
  readonly icon: IconComponent;
  readonly title: string;
  /** Highlights the row. */
  readonly tone?: Tone;
  /** The cells after the title. */
  readonly children: ReactNode;
}

/** A read-only row of a tide table or of a gate's windows. */
export function TableRow({ label, icon, title, tone, children }: TableRowProps): ReactNode {
  const { colors, isNight, fontScale } = useTheme();
  const { foreground, background = 'background' } = tone ? TONE_COLORS[tone] : {};
  const style = {
    minHeight: TABLE_ROW_HEIGHT_DP,
    alignContent: 'center',
    paddingHorizontal: useIsNarrow() ? SPACING_DP.xs : SPACING_DP.md,
    paddingVertical: SPACING_DP.xs,
    borderRadius: CORNER_RADIUS_DP.control,
    borderWidth: STROKE_WIDTH_DP.grid,
    borderColor: colors[isNight && tone ? 'outline' : background],
    backgroundColor: colors[background],
  } as const;
  return (
    <Row accessible role="group" aria-label={label} canWrap justify="flex-end" style={style}>
      <Icon icon={icon} color={foreground ?? 'textSecondary'} />
      <Text weight="strong" color={foreground} style={{ flexGrow: 1, flexBasis: 80 * fontScale }}>
        {title}
      </Text>
      <Row>{children}</Row>
    </Row>
  );
}
