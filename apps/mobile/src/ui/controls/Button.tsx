import { memo, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useIsNarrow } from '../layout/WindowLayout';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { useTheme, type ColorName, type Theme } from '../theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP, STROKE_WIDTH_DP, TOUCH_TARGET_DP } from '../theme/tokens';
import { useStableCallback } from '../use-stable-callback';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outlined' | 'plain' | 'destructive';

interface ButtonColors {
  readonly foreground: ColorName;
  readonly background?: ColorName;
  readonly border?: ColorName;
}

const VARIANT_COLORS: Readonly<Record<ButtonVariant, ButtonColors>> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surface' },
  outlined: { foreground: 'text', background: 'background', border: 'outline' },
  plain: { foreground: 'text' },
  destructive: { foreground: 'alarm', background: 'alarmSurface' },
};

export interface ButtonProps {
  readonly label: string;
  /** The visible text, when it is shorter than label. null shows the icon alone. */
  readonly text?: string | null;
  readonly icon?: IconComponent;
  /** `outlined` is for a button on a card, a banner or a map. */
  readonly variant?: ButtonVariant;
  /** `primary` for the primary variant and `minimum` for the others, unless set. */
  readonly size?: keyof typeof TOUCH_TARGET_DP;
  /** Shares a Row's width with its neighbours. */
  readonly isFlexible?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

function getButtonColors(theme: Theme, variant: ButtonVariant): ButtonColors {
  return VARIANT_COLORS[theme.isNight && variant !== 'plain' ? 'outlined' : variant];
}

const ButtonView = memo(function ButtonView(props: ButtonProps): ReactNode {
  const { label, text = label, icon, variant = 'secondary', isFlexible, isDisabled, onPress } = props;
  const { size = variant === 'primary' ? 'primary' : 'minimum' } = props;
  const theme = useTheme();
  const isIconHidden = useIsNarrow() && isFlexible && text !== null && variant !== 'primary';
  const { foreground, background, border } = getButtonColors(theme, variant);
  const style: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: isFlexible ? 1 : 0,
    flexShrink: isFlexible ? 1 : 0,
    gap: SPACING_DP.sm,
    minHeight: TOUCH_TARGET_DP[size],
    minWidth: TOUCH_TARGET_DP[size],
    maxWidth: '100%',
    paddingHorizontal: SPACING_DP[isFlexible ? 'sm' : 'md'],
    paddingVertical: SPACING_DP.xs,
    borderRadius: CORNER_RADIUS_DP[size === 'minimum' ? 'control' : 'card'],
    borderWidth: border && STROKE_WIDTH_DP[variant === 'primary' ? 'series' : 'grid'],
    borderColor: border && theme.colors[border],
  };
  const textSize = ({ minimum: 'body', primary: 'heading', emergency: 'title' } as const)[size];
  return (
    <Touchable label={label} background={background} disabled={isDisabled} onPress={onPress} style={style}>
      {icon && !isIconHidden && <Icon icon={icon} color={foreground} />}
      {text !== null && (
        <Text size={textSize} weight={size === 'emergency' ? 'bold' : 'strong'} color={foreground} align="center">
          {text}
        </Text>
      )}
    </Touchable>
  );
});

/** A screen re-renders on each keystroke or fix. Its buttons do not, although their handlers are new each time. */
export function Button({ onPress, ...props }: ButtonProps): ReactNode {
  return <ButtonView {...props} onPress={useStableCallback(onPress)} />;
}

export function IconButton(props: Omit<ButtonProps, 'text'> & { readonly icon: IconComponent }): ReactNode {
  return <Button variant="plain" {...props} text={null} />;
}
