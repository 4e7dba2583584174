import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../layout/Stack';
import { Icon, type IconComponent } from '../text/Icon';
import { Caption, Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP, STROKE_WIDTH_DP } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  readonly title: string;
  readonly detail?: string;
  readonly icon?: IconComponent;
  /** Replaces the chevron. */
  readonly accessory?: ReactNode;
}

const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING_DP.md,
  paddingHorizontal: SPACING_DP.lg,
  paddingVertical: SPACING_DP.md,
} as const;

export function ListRow({ title, detail, icon, accessory, style, ...props }: ListRowProps): ReactNode {
  return (
    <Touchable
      label={detail ? `${title}, ${detail}` : title}
      background="surface"
      {...props}
      style={[ROW_STYLE, style]}
    >
      {icon && <Icon icon={icon} color="accent" />}
      <Column gap="none" isFlexible>
        <Text weight="strong">{title}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </Column>
      {accessory === undefined ? <Icon icon={ChevronRight} color="textSecondary" /> : accessory}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The switch is drawn by the app because the system's has a white thumb, which the night theme forbids. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors, isNight } = useTheme();
  const isFilled = isOn && !isNight;
  const strokeColor = isOn ? colors.accent : colors.outline;
  const outline = { borderRadius: CORNER_RADIUS_DP.pill, borderWidth: STROKE_WIDTH_DP.icon, borderColor: strokeColor };
  const thumbColor = isFilled ? colors.onAccent : strokeColor;
  const accessory = (
    <View style={[outline, { width: 52, padding: 2 }, isFilled && { backgroundColor: colors.accent }]}>
      <View
        style={[outline, { width: 24, height: 24 }, isOn && { alignSelf: 'flex-end', backgroundColor: thumbColor }]}
      />
    </View>
  );
  return <ListRow {...props} role="switch" aria-checked={isOn} accessory={accessory} onPress={() => onChange(!isOn)} />;
}
