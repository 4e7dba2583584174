import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { useTheme, type ColorName } from '../theme/theme';
import { ICON_SIZE_DP } from '../theme/tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  readonly icon: IconComponent;
  readonly size?: keyof typeof ICON_SIZE_DP;
  readonly color?: ColorName;
}

const ICON_STYLE = { flexShrink: 0 };

export const Icon = memo(function Icon({ icon: Glyph, size = 'control', color = 'text' }: IconProps): ReactNode {
  return <Glyph size={ICON_SIZE_DP[size]} color={useTheme().colors[color]} style={ICON_STYLE} />;
});
