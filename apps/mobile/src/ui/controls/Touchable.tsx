import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme, type ColorName } from '../theme/theme';
import { CORNER_RADIUS_DP, TOUCH_TARGET_DP } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly label: string;
  readonly onPress: () => void;
  /** Transparent when absent. */
  readonly background?: ColorName;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled target of at least 56 dp that shows when it is pressed. */
export function Touchable({ label, onPress, background, style, ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const isFilled = background !== undefined && background !== 'surface' && background !== 'background';
  const baseStyle = {
    minHeight: TOUCH_TARGET_DP.minimum,
    minWidth: TOUCH_TARGET_DP.minimum,
    borderRadius: CORNER_RADIUS_DP.control,
    backgroundColor: background && colors[background],
    opacity: props.disabled ? 0.45 : 1,
  };
  const pressedStyle = isFilled ? { opacity: 0.75 } : { backgroundColor: colors.surfacePressed };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      {...props}
      style={({ pressed }) => [baseStyle, style, pressed && pressedStyle]}
    />
  );
}
