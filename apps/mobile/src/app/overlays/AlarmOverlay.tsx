import BellOff from 'lucide-react-native/icons/bell-off';
import { useMemo, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { AlarmBodyText } from '../../components/AlarmBodyText';
import { FaultBoundary } from '../../components/FaultBoundary';
import { HeaderRow } from '../../components/screen/Header';
import { SafeArea } from '../../components/screen/SafeArea';
import { ScreenBody } from '../../components/screen/ScreenBody';
import { useTools } from '../../components/tools/use-tools';
import { useServices } from '../../hooks/use-services';
import type { Alarm } from '../../services/alarms/alarm-state';
import { getToolId } from '../../services/alarms/notification-service';
import { Button } from '../../ui/controls/Button';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { useBackButtonCapture } from '../../ui/feedback/use-back-button';
import { Column } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Text } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { createAlarmTheme, ThemeContext, useTheme } from '../../ui/theme/theme';
import { READOUT_FONT_SIZE } from '../../ui/theme/tokens';
import { PulsingBell } from './PulsingBell';

const MINIMUM_TALL_HEIGHT_DP = 740;
/** An alarm is read without scrolling. */
const MAXIMUM_FONT_SCALE = 1.3;

export function AlarmOverlay({ alarm }: { alarm: Alarm }): ReactNode {
  const { alarms } = useServices();
  const theme = useTheme();
  const { heightDp, marginDp } = useWindowLayout();
  const tool = useTools().tools.find(({ id }) => id === getToolId(alarm.id));
  const AlarmDetail = tool?.AlarmDetail ?? AlarmBodyText;
  const isTall = heightDp >= MINIMUM_TALL_HEIGHT_DP;
  const hasBell = heightDp >= MINIMUM_TALL_HEIGHT_DP * Math.min(theme.fontScale, MAXIMUM_FONT_SCALE);
  const fontSize = READOUT_FONT_SIZE[isTall ? 'medium' : 'small'];
  useBackButtonCapture();
  useAnnouncement(alarm.title);
  const acknowledgeButton = (
    <Button
      variant="primary"
      size="emergency"
      icon={BellOff}
      label="Acknowledge"
      isFlexible
      onPress={() => alarms.acknowledgeAlarm(alarm.id)}
    />
  );
  return (
    <ThemeContext value={useMemo(() => createAlarmTheme(theme), [theme])}>
      <SafeArea role="alertdialog" aria-modal aria-label={alarm.title} style={StyleSheet.absoluteFill}>
        <StatusBar barStyle="light-content" />
        <HeaderRow>
          <Text weight="strong" style={{ paddingLeft: marginDp }}>
            {tool?.title}
          </Text>
        </HeaderRow>
        <ScreenBody footer={acknowledgeButton}>
          <Column justify="center" style={{ flexGrow: 1 }}>
            <FaultBoundary>{hasBell && <PulsingBell />}</FaultBoundary>
            <Text role="heading" weight="bold" align="center" style={{ fontSize, lineHeight: fontSize * 1.15 }}>
              {alarm.title}
            </Text>
            <FaultBoundary fallback={<AlarmBodyText alarm={alarm} />}>
              <FontScaleLimit maximum={MAXIMUM_FONT_SCALE}>
                <AlarmDetail alarm={alarm} />
              </FontScaleLimit>
            </FaultBoundary>
          </Column>
        </ScreenBody>
      </SafeArea>
    </ThemeContext>
  );
}
