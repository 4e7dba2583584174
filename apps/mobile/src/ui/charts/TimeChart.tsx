import { clampNumber, formatClockTime, formatWeekday, HOUR_MS, MINUTE_MS, type TimeRange } from '@skipper/geo';
import { sum } from 'd3-array';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { SvgLabel } from '../drawing/SvgLabel';
import { useWindowLayout } from '../layout/WindowLayout';
import { createChartScales } from './chart-scales';
import type { ChartPanel } from './chart-types';
import { CursorBadge, SeriesDot, TimeLine } from './ChartCursor';
import { PanelPlot } from './PanelPlot';
import { TimeAxis } from './TimeAxis';

const BADGE_ROW_HEIGHT_DP = 27;
const TITLE_ROW_HEIGHT_DP = 34;
const AXIS_HEIGHT_DP = 26;
const GRID_LABEL_WIDTH_DP = 44;
const DOT_RADIUS_DP = 7;

interface TimeChartProps extends TimeRange {
  /** A one-sentence summary for screen readers. */
  readonly label: string;
  readonly timeZone: string;
  /** One panel for each quantity, stacked on one time axis. */
  readonly panels: readonly ChartPanel[];
  readonly nightIntervals?: readonly TimeRange[];
  readonly nowMs?: number;
  /** The cursor rests on nowMs while this is absent. */
  readonly cursorMs?: number | null;
  readonly cursorStepMs?: number;
  /** Makes the cursor follow a tap, a horizontal drag and a screen reader's adjust actions. */
  readonly onCursorChange?: (timestampMs: number) => void;
}

const getPanelHeightDp = (panel: ChartPanel): number => panel.heightDp + (panel.title ? TITLE_ROW_HEIGHT_DP : 0);

export function TimeChart(props: TimeChartProps): ReactNode {
  const { startMs, endMs, timeZone, panels, nowMs = NaN, cursorStepMs = 5 * MINUTE_MS, onCursorChange } = props;
  // The initial value is usually the measured one, and the chart then renders once.
  const [widthDp, setWidthDp] = useState(useWindowLayout().contentWidthDp);
  const heightDp = BADGE_ROW_HEIGHT_DP + sum(panels, getPanelHeightDp) + AXIS_HEIGHT_DP;
  const leftDp = panels.some((panel) => panel.formatGridValue) ? GRID_LABEL_WIDTH_DP : DOT_RADIUS_DP;
  const rightDp = widthDp - DOT_RADIUS_DP;
  const isInRange = (timestampMs: number): boolean => timestampMs >= startMs && timestampMs <= endMs;
  const cursorMs = props.cursorMs ?? nowMs;
  const cursorDay =
    isInRange(cursorMs) && endMs - startMs > 25 * HOUR_MS ? `${formatWeekday(cursorMs, timeZone)} ` : '';
  const cursorText = isInRange(cursorMs) ? cursorDay + formatClockTime(cursorMs, timeZone) : undefined;

  const setCursor = (timestampMs: number): void =>
    onCursorChange?.(clampNumber(Math.round(timestampMs / cursorStepMs) * cursorStepMs, startMs, endMs));
  const handleTouch = ({ x }: { x: number }): void =>
    setCursor(startMs + ((x - leftDp) / (rightDp - leftDp)) * (endMs - startMs));
  const enabled = onCursorChange !== undefined;
  // The worklets Babel plugin rejects a spread in a gesture hook's argument.
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      enabled,
      onActivate: handleTouch,
      activeOffsetX: [-8, 8],
      failOffsetY: [-16, 16],
      onUpdate: handleTouch,
    }),
    useTapGesture({ runOnJS: true, enabled, onActivate: handleTouch, maxDistance: 8 }),
  );
  const sliderProps = onCursorChange && {
    'aria-valuenow': cursorText ? Math.round((100 * (cursorMs - startMs)) / (endMs - startMs)) : 0,
    'aria-valuetext': cursorText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  };

  function renderPanel(panel: ChartPanel, index: number): ReactNode {
    const topDp = BADGE_ROW_HEIGHT_DP + sum(panels.slice(0, index + 1), getPanelHeightDp) - panel.heightDp;
    const scales = createChartScales(panel, { startMs, endMs, leftDp, rightDp, topDp });
    const { title, valueText, valueColor = 'text' } = panel;
    const cursorProps = { scales, timestampMs: cursorMs };
    return (
      <Fragment key={index}>
        {title ? (
          <SvgLabel x={0} y={topDp - 14} align="left" size="body" weight="bold" color="text" text={title} />
        ) : null}
        {valueText ? (
          <SvgLabel x={widthDp} y={topDp - 14} align="right" weight="strong" color={valueColor} text={valueText} />
        ) : null}
        <PanelPlot panel={panel} scales={scales} nightIntervals={props.nightIntervals} />
        {isInRange(nowMs) && nowMs !== cursorMs && <TimeLine scales={scales} timestampMs={nowMs} isDashed />}
        {cursorText !== undefined && (
          <>
            <TimeLine {...cursorProps} />
            {panel.series.map((series, seriesIndex) => (
              <SeriesDot key={seriesIndex} {...cursorProps} series={series} />
            ))}
            {index === 0 && <CursorBadge {...cursorProps} text={cursorMs === nowMs ? 'Now' : cursorText} />}
          </>
        )}
        {index === panels.length - 1 && <TimeAxis scales={scales} y={heightDp - 11} timeZone={timeZone} />}
      </Fragment>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role={onCursorChange ? 'slider' : 'img'}
        aria-label={props.label}
        {...sliderProps}
        onAccessibilityAction={({ nativeEvent }) => {
          const stepMs = Math.max(cursorStepMs, HOUR_MS) * (nativeEvent.actionName === 'increment' ? 1 : -1);
          setCursor(cursorText ? cursorMs + stepMs : startMs);
        }}
        style={{ height: heightDp }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidthDp(layout.width)}
      >
        <Svg width={widthDp} height={heightDp} style={{ position: 'absolute' }}>
          {panels.map(renderPanel)}
        </Svg>
      </View>
    </GestureDetector>
  );
}
