import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/use-services';
import { Touchable } from '../../ui/controls/Touchable';
import { Column } from '../../ui/layout/Stack';
import { useIsNarrow } from '../../ui/layout/WindowLayout';
import { Icon } from '../../ui/text/Icon';
import { Text } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useTheme } from '../../ui/theme/theme';
import {
  CORNER_RADIUS_DP,
  READOUT_FONT_SIZE,
  SPACING_DP,
  STROKE_WIDTH_DP,
  TOUCH_TARGET_DP,
} from '../../ui/theme/tokens';
import { useTools } from '../tools/use-tools';

export const MobButton = memo(function MobButton({ isLarge }: { isLarge?: boolean }): ReactNode {
  const { mob } = useServices();
  const { openTool } = useTools();
  const { colors, isNight } = useTheme();
  const isNarrow = useIsNarrow();
  const color = isNight ? 'alarm' : 'onAlarmFill';
  const isOutlined = isNight || colors.background === colors.alarmFill;
  return (
    <Touchable
      label={isLarge ? 'MOB, man overboard, one tap' : 'MOB, man overboard'}
      background={isNight ? 'background' : 'alarmFill'}
      style={[
        isLarge ? styles.large : styles.small,
        isOutlined && { borderWidth: STROKE_WIDTH_DP.icon, borderColor: colors[color] },
      ]}
      onPress={() => {
        mob.markPosition();
        openTool('mob');
      }}
    >
      <Icon icon={LifeBuoy} size={isLarge ? 'emergency' : 'control'} color={color} />
      <Column gap="none" isFlexible={isLarge}>
        <FontScaleLimit maximum={1}>
          <Text size="caption" weight="bold" color={color} style={isLarge && styles.largeText}>
            MOB
          </Text>
        </FontScaleLimit>
        {isLarge && (
          <FontScaleLimit maximum={1.3}>
            <Text size={isNarrow ? 'caption' : 'body'} weight="strong" color={color}>
              Man overboard · one tap
            </Text>
          </FontScaleLimit>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  small: { width: 64, alignItems: 'center', justifyContent: 'center' },
  large: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_DP.lg,
    minHeight: TOUCH_TARGET_DP.emergency,
    paddingLeft: SPACING_DP.xl,
    paddingRight: SPACING_DP.sm,
    paddingVertical: SPACING_DP.sm,
    borderRadius: CORNER_RADIUS_DP.card,
  },
  largeText: { fontSize: READOUT_FONT_SIZE.small, lineHeight: 36 },
});
