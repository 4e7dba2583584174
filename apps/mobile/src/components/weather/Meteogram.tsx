import {
  formatCompassPoint,
  formatNumber,
  HOUR_MS,
  HPA_PER_PRESSURE_UNIT,
  KNOTS_PER_SPEED_UNIT,
  METERS_PER_LENGTH_UNIT,
  type Position,
} from '@skipper/geo';
import { extent, max } from 'd3-array';
import type { ReactNode } from 'react';
import { formatCompactNumber, type UnitFormatter } from '../../format/unit-formatter';
import { useNightIntervals } from '../../hooks/use-night-intervals';
import { useTimeZone } from '../../hooks/use-time';
import { classifyTrend, TENDENCY_PERIOD_MS } from '../../services/barometer/tendency';
import type { Conditions } from '../../services/weather/conditions';
import type { ChartPanel, ChartPoint } from '../../ui/charts/chart-types';
import { TimeChart } from '../../ui/charts/TimeChart';
import { useUnits } from '../../ui/units';
import { describeWaves, formatWindSpeed } from './weather-text';
import { WindArrowRow, WindBars } from './WindMarks';

const MINIMUM_PRESSURE_SPAN_HPA = 10;
const MINIMUM_WIND_SPAN_KN = 20;
const SMALL_PANEL_HEIGHT_DP = 66;

interface MeteogramProps {
  /** Not empty. */
  readonly series: readonly Conditions[];
  /** An element of series. */
  readonly cursor: Conditions;
  readonly position: Position;
  readonly nowMs: number;
  readonly onCursorChange: (timeMs: number) => void;
}

const formatGridValue = (value: number): string => formatCompactNumber(value, 2);

export function createPressureAxis({
  preferences,
}: UnitFormatter): Pick<ChartPanel, 'formatGridValue' | 'minimumSpan'> {
  return { formatGridValue, minimumSpan: MINIMUM_PRESSURE_SPAN_HPA / HPA_PER_PRESSURE_UNIT[preferences.pressure] };
}

function describePressure(units: UnitFormatter, { series, cursor }: MeteogramProps): string {
  const index = series.indexOf(cursor);
  const [previous = cursor, next = cursor] = [series[index - 1], series[index + 1]];
  const slope = ((next.pressureHpa ?? NaN) - (previous.pressureHpa ?? NaN)) / (next.timeMs - previous.timeMs);
  const { text } = units.formatPressure(cursor.pressureHpa);
  return Number.isFinite(slope) ? `${text}, ${classifyTrend(slope * TENDENCY_PERIOD_MS)}` : text;
}

function summarizeWind(units: UnitFormatter, series: readonly Conditions[]): string {
  const [lowestKn, highestKn] = extent(series, ({ windSpeedKn }) => windSpeedKn);
  const gust = formatWindSpeed(
    units,
    max(series, ({ gustKn }) => gustKn),
  );
  if (lowestKn === undefined) return 'No wind data.';
  return `Wind ${formatWindSpeed(units, lowestKn).value} to ${formatWindSpeed(units, highestKn).spokenText}, strongest gust ${gust.spokenText}.`;
}

/** Omits the panel of a quantity that has no value in series. */
function createPanels(units: UnitFormatter, props: MeteogramProps): ChartPanel[] {
  const { series, cursor } = props;
  const { length, pressure, speed } = units.preferences;
  const knotsPerUnit = KNOTS_PER_SPEED_UNIT[speed];
  const listPoints = (name: keyof Conditions, storedUnitsPerUnit = 1): ChartPoint[] =>
    series.map(({ timeMs, [name]: value = null }) => ({
      timestampMs: timeMs,
      value: value && value / storedUnitsPerUnit,
    }));
  const smallPanel = { heightDp: SMALL_PANEL_HEIGHT_DP, includedValues: [0], minimumSpan: 1, formatGridValue };
  const currentSet = typeof cursor.currentToDeg === 'number' ? ` to ${formatCompassPoint(cursor.currentToDeg)}` : '';
  const panelsByQuantity: Partial<Record<keyof Conditions, ChartPanel>> = {
    windFromDeg: {
      heightDp: 28,
      series: [],
      renderUnderlay: (scales) => <WindArrowRow series={series} scales={scales} />,
    },
    windSpeedKn: {
      heightDp: 140,
      includedValues: [0],
      minimumSpan: MINIMUM_WIND_SPAN_KN / knotsPerUnit,
      series: [
        { points: listPoints('gustKn', knotsPerUnit), color: 'warningLine', style: 'dotted' },
        { points: listPoints('windSpeedKn', knotsPerUnit), style: 'solid' },
      ],
      formatGridValue: (value) => (value === 0 ? speed : formatGridValue(value)),
      renderUnderlay: (scales) => <WindBars series={series} scales={scales} />,
    },
    pressureHpa: {
      ...createPressureAxis(units),
      heightDp: SMALL_PANEL_HEIGHT_DP,
      title: 'Pressure',
      valueText: describePressure(units, props),
      series: [{ points: listPoints('pressureHpa', HPA_PER_PRESSURE_UNIT[pressure]), color: 'chartLineSecondary' }],
    },
    waveHeightM: {
      ...smallPanel,
      title: 'Waves',
      valueText: describeWaves(units, cursor),
      series: [{ points: listPoints('waveHeightM', METERS_PER_LENGTH_UNIT[length]) }],
      formatGridValue: (value) => `${formatGridValue(value)} ${length}`,
    },
    rainMmPerHour: {
      ...smallPanel,
      title: 'Rain',
      valueText: `${formatNumber(cursor.rainMmPerHour ?? NaN, 1)} mm/h`,
      series: [{ points: listPoints('rainMmPerHour') }],
    },
    currentSpeedKn: {
      ...smallPanel,
      title: 'Current',
      valueText: units.formatSpeed(cursor.currentSpeedKn).text + currentSet,
      series: [{ points: listPoints('currentSpeedKn', knotsPerUnit) }],
    },
  };
  return Object.entries(panelsByQuantity).flatMap(([name, panel]) =>
    series.some((conditions) => typeof conditions[name as keyof Conditions] === 'number') ? panel : [],
  );
}

export function Meteogram(props: MeteogramProps): ReactNode {
  const { series, cursor, position, nowMs, onCursorChange } = props;
  const units = useUnits();
  const range = { startMs: (series[0] ?? cursor).timeMs, endMs: (series.at(-1) ?? cursor).timeMs };
  return (
    <TimeChart
      {...range}
      label={`Meteogram. ${summarizeWind(units, series)}`}
      timeZone={useTimeZone()}
      panels={createPanels(units, props)}
      nightIntervals={useNightIntervals(position, range)}
      nowMs={nowMs}
      cursorMs={cursor.timeMs}
      cursorStepMs={HOUR_MS / 4}
      onCursorChange={onCursorChange}
    />
  );
}
