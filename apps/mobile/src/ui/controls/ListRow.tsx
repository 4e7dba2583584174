import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { preventUnitBreaks } from '../../format/details';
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
  /** The text that accessory shows, for screen readers. */
  readonly accessoryText?: string;
}

/** Above this text size the icon's width goes to the text. */
const MAXIMUM_ICON_FONT_SCALE = 1.5;

const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING_DP.md,
  paddingHorizontal: SPACING_DP.lg,
  paddingVertical: SPACING_DP.md,
} as const;

export function ListRow({ title, detail, icon, accessory, accessoryText, style, ...props }: ListRowProps): ReactNode {
  const { fontScale } = useTheme();
  return (
    <Touchable
      label={[title, detail, accessoryText].filter(Boolean).join(', ')}
      background="surface"
      {...props}
      style={[ROW_STYLE, style]}
    >
      {icon && fontScale <= MAXIMUM_ICON_FONT_SCALE && <Icon icon={icon} color="accent" />}
      <Column gap="none" isFlexible>
        <Text weight="strong">{title}</Text>
        {detail ? <Caption>{preventUnitBreaks(detail)}</Caption> : null}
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
