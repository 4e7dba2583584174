import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { CompassTicks } from '../drawing/CompassTicks';
import { Column } from '../layout/Stack';
import { useWindowLayout } from '../layout/WindowLayout';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';

export function BoatDrawing({ sizeDp }: { sizeDp: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={sizeDp} height={sizeDp} viewBox="-116 -116 232 232" style={{ flexShrink: 0 }}>
      <CompassTicks radiusDp={104} color="divider" />
      <Circle r={97} fill={colors.accentSurface} />
      <Circle cx={52} cy={-42} r={14} fill={colors.background} />
      <Path d="M-3-71V23H-58Q-22-20-3-71ZM-63 31H65L49 49H-50Z" fill={colors.text} />
      <Path d="M4-59Q40-22 52 23H4Z" fill={colors.chartLine} />
      <Path
        d="M-70 59q10-9 20 0t20 0t20 0t20 0t20 0t20 0t20 0M-36 76q9-8 18 0t18 0t18 0t18 0"
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** The screen's footer holds the action. */
export function EmptyState({ title, message }: { title: string; message: string }): ReactNode {
  const { heightDp } = useWindowLayout();
  const { fontScale } = useTheme();
  return (
    <Column align="center" justify="center" gap="md" style={{ flexGrow: 1 }}>
      <BoatDrawing sizeDp={Math.min(220, (heightDp * 0.29) / fontScale)} />
      <Text size="title" weight="bold" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}
