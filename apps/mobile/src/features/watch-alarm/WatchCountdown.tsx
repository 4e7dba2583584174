import { formatClockTime, formatStopwatch, MINUTE_MS, SECOND_MS } from '@skipper/geo';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G } from 'react-native-svg';
import { StatusChipButton } from '../../components/screen/StatusChips';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { createQuantity } from '../../format/unit-formatter';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow, useTimeZone } from '../../hooks/use-time';
import type { Instant } from '../../services/runtime/time';
import { Drawing } from '../../ui/drawing/Drawing';
import { formatTransform } from '../../ui/drawing/geometry';
import { Column } from '../../ui/layout/Stack';
import { ContentWidth } from '../../ui/layout/WindowLayout';
import { Readout } from '../../ui/text/Readout';
import { Text } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useTheme } from '../../ui/theme/theme';

const DIAL_SIZE_DP = 288;
const RING_WIDTH_DP = 12;
const RING_RADIUS_DP = (DIAL_SIZE_DP - RING_WIDTH_DP) / 2;
const RING_LENGTH_DP = 2 * Math.PI * RING_RADIUS_DP;

function useRemainingMs(deadline: Instant | null): number | null {
  const now = useNow(SECOND_MS / 2);
  return deadline && Math.max(0, Math.ceil((deadline.monotonicTimeMs - now.monotonicTimeMs) / SECOND_MS) * SECOND_MS);
}

export function WatchCountdown({ intervalMin }: { intervalMin: number }): ReactNode {
  const deadline = useStore(useServices().watchAlarm.store);
  const remainingMs = useRemainingMs(deadline);
  const timeZone = useTimeZone();
  const { colors } = useTheme();
  const intervalMs = intervalMin * MINUTE_MS;
  const ringProps = { r: RING_RADIUS_DP, fill: 'none', strokeWidth: RING_WIDTH_DP };
  return (
    <Column gap="none" justify="center" style={{ minHeight: DIAL_SIZE_DP, flexGrow: 1 }}>
      <Drawing label={null} style={StyleSheet.absoluteFill}>
        {({ widthDp, heightDp }) => (
          <G transform={formatTransform({ x: widthDp / 2, y: heightDp / 2 }, -90)}>
            <Circle {...ringProps} stroke={colors.surfacePressed} />
            <Circle
              {...ringProps}
              stroke={colors.accent}
              strokeDasharray={[(RING_LENGTH_DP * (remainingMs ?? 0)) / intervalMs, RING_LENGTH_DP]}
            />
          </G>
        )}
      </Drawing>
      <ContentWidth widthDp={DIAL_SIZE_DP - 2 * RING_WIDTH_DP}>
        <Readout
          label="Time left"
          isLabelHidden
          size="large"
          align="center"
          color={deadline ? 'text' : 'textSecondary'}
          quantity={createQuantity(formatStopwatch(remainingMs ?? intervalMs))}
        />
      </ContentWidth>
      <FontScaleLimit maximum={1.5}>
        <Text weight="strong" align="center" color={deadline ? 'ok' : 'warning'}>
          {deadline ? `Rings at ${formatClockTime(deadline.timeMs, timeZone)}` : 'Off'}
        </Text>
      </FontScaleLimit>
    </Column>
  );
}

function RunningChip({ deadline, onPress }: { deadline: Instant; onPress: () => void }): ReactNode {
  const canNotify = useStore(useServices().permissions.store, (statuses) => statuses.notifications === 'granted');
  const text = `Look-out in ${formatStopwatch(useRemainingMs(deadline) ?? 0)}${canNotify ? '' : ' · notifications blocked'}`;
  return <StatusChipButton icon={AlarmClock} tone={canNotify ? 'accent' : 'warning'} text={text} onPress={onPress} />;
}

export function WatchAlarmStatusChip({ onPress }: { onPress: () => void }): ReactNode {
  const deadline = useStore(useServices().watchAlarm.store);
  return deadline && <RunningChip deadline={deadline} onPress={onPress} />;
}

export function WatchAlarmTile({ tool }: TileProps): ReactNode {
  return <ToolTile tool={tool} badge={useStore(useServices().watchAlarm.store) ? 'On' : 'Off'} />;
}
