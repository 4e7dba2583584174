import { clampNumber, getIsoDate } from '@skipper/geo';
import { least } from 'd3-array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { formatDayTime } from '../../components/weather/weather-text';
import { useServices } from '../../hooks/use-services';
import { useTimeZone } from '../../hooks/use-time';
import { useIsVisible } from '../../hooks/use-visibility';
import { IconButton } from '../../ui/controls/Button';
import { Row } from '../../ui/layout/Stack';
import { useSize } from '../../ui/layout/use-size';
import { useTheme } from '../../ui/theme/theme';
import { TOUCH_TARGET_DP } from '../../ui/theme/tokens';

const FRAME_DURATION_MS = 600;
const TRACK_PADDING_DP = 8;
const MINIMUM_TICK_SPACING_DP = 4;

interface TimeSliderProps {
  /** Ascending and not empty. */
  readonly timesMs: readonly number[];
  /** An element of timesMs. */
  readonly timeMs: number;
  readonly onChange: (timeMs: number) => void;
}

function TimeSlider({ timesMs, timeMs, onChange }: TimeSliderProps): ReactNode {
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const [size, handleLayout] = useSize();
  const trackWidthDp = Math.max(1, (size?.widthDp ?? 0) - 2 * TRACK_PADDING_DP);
  const [startMs = timeMs] = timesMs;
  const durationMs = (timesMs.at(-1) ?? timeMs) - startMs || 1;
  const getX = (stepMs: number): number => TRACK_PADDING_DP + ((stepMs - startMs) / durationMs) * trackWidthDp;
  const dates = useMemo(() => timesMs.map((stepMs) => getIsoDate(stepMs, timeZone)), [timesMs, timeZone]);
  const minorTick = trackWidthDp / timesMs.length < MINIMUM_TICK_SPACING_DP ? '27v2' : '23v10';
  const tickPath = timesMs
    .map((stepMs, index) => `M${getX(stepMs).toFixed(1)} ${dates[index] === dates[index - 1] ? minorTick : '17v22'}`)
    .join('');

  function handleTouch({ x }: { x: number }): void {
    onChange(least(timesMs, (stepMs) => Math.abs(getX(stepMs) - x)) ?? timeMs);
  }
  const gesture = useCompetingGestures(
    usePanGesture({ runOnJS: true, minDistance: 4, onUpdate: handleTouch }),
    useTapGesture({ runOnJS: true, maxDistance: 4, onActivate: handleTouch }),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Forecast time"
        aria-valuenow={Math.round((100 * (timeMs - startMs)) / durationMs)}
        aria-valuetext={formatDayTime(timeMs, timeZone)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const index = timesMs.indexOf(timeMs) + (nativeEvent.actionName === 'increment' ? 1 : -1);
          onChange(timesMs[clampNumber(index, 0, timesMs.length - 1)] ?? timeMs);
        }}
        style={{ flex: 1, height: TOUCH_TARGET_DP.minimum }}
        onLayout={handleLayout}
      >
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={tickPath} stroke={colors.outline} strokeWidth={1.5} />
          <Rect x={getX(timeMs) - 4} y={9} width={8} height={38} rx={4} fill={colors.accent} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** Playback waits while isBusy, so it never skips a step that is still being decoded. */
export function TimeControls({ isBusy, ...props }: TimeSliderProps & { isBusy: boolean }): ReactNode {
  const { timesMs, timeMs, onChange } = props;
  const { clock } = useServices().platform;
  const isVisible = useIsVisible();
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const index = timesMs.indexOf(timeMs);
  const [previousMs, nextMs] = [timesMs[index - 1], timesMs[index + 1]];
  const isPlaying = isPlayRequested && nextMs !== undefined;

  useEffect(() => {
    if (!isPlaying || isBusy || !isVisible) return undefined;
    return clock.startTimer(() => onChange(nextMs), FRAME_DURATION_MS);
  }, [clock, isBusy, isPlaying, isVisible, nextMs, onChange]);

  function selectTime(selectedMs = timeMs): void {
    setIsPlayRequested(false);
    onChange(selectedMs);
  }

  function togglePlayback(): void {
    if (nextMs === undefined) selectTime(timesMs[0]);
    setIsPlayRequested(!isPlaying);
  }

  return (
    <Row gap="xs" isFlexible>
      <IconButton
        variant="primary"
        size="minimum"
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        isDisabled={timesMs.length < 2}
        onPress={togglePlayback}
      />
      <IconButton
        variant="secondary"
        icon={ChevronLeft}
        label="Previous step"
        isDisabled={previousMs === undefined}
        onPress={() => selectTime(previousMs)}
      />
      <TimeSlider {...props} onChange={selectTime} />
      <IconButton
        variant="secondary"
        icon={ChevronRight}
        label="Next step"
        isDisabled={nextMs === undefined}
        onPress={() => selectTime(nextMs)}
      />
    </Row>
  );
}
