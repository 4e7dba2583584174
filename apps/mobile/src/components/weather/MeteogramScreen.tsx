import { getIsoDate, type Position } from '@skipper/geo';
import { greatest, least } from 'd3-array';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { formatRangeOffset } from '../../format/date-time';
import { useTimeZone } from '../../hooks/use-time';
import type { Conditions } from '../../services/weather/conditions';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Caption } from '../../ui/text/Text';
import { useTheme, WIND_SCALE_LOWER_BOUNDS_KN } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';
import { Deferred } from '../Deferred';
import type { HeaderProps } from '../screen/Header';
import { Screen } from '../screen/Screen';
import { ColorLegend } from './ColorLegend';
import { DaySelector } from './DaySelector';
import { groupByDay, type ForecastDay } from './forecast-days';
import { HourlyTable } from './HourlyTable';
import { Meteogram } from './Meteogram';
import { formatWindSpeed } from './weather-text';
import { WindCard } from './WindCard';

interface MeteogramScreenProps extends HeaderProps {
  /** About hourly, in time order. When it is empty, the screen shows only notices. */
  readonly series: readonly Conditions[];
  readonly position: Position;
  readonly nowMs: number;
  /** The cursor starts at the first element of series when this is absent. */
  readonly initialTimeMs?: number;
  /** Shown above the chart. */
  readonly notices: ReactNode;
  /** Shown between the chart and the table. */
  readonly children: ReactNode;
}

/** The forecast for one position: a day's meteogram and hourly table, and a button for each day. */
export function MeteogramScreen(props: MeteogramScreenProps): ReactNode {
  const { series, position, nowMs, initialTimeMs = 0, notices, children, ...headerProps } = props;
  const { windColors } = useTheme();
  const { isWide } = useWindowLayout();
  const units = useUnits();
  const timeZone = useTimeZone();
  const days = useMemo(() => groupByDay(series, timeZone), [series, timeZone]);
  const [selection, setSelection] = useState({ isoDate: getIsoDate(initialTimeMs, timeZone), timeMs: initialTimeMs });
  const day = days.find(({ isoDate }) => isoDate === selection.isoDate) ?? days[0];
  const cursor = day && least(day.chartSeries, ({ timeMs }) => Math.abs(timeMs - selection.timeMs));

  // The first day opens at its start, and a later day at its strongest wind.
  const selectDay = useCallback(
    (nextDay: ForecastDay) => {
      const peak = nextDay === days[0] ? undefined : greatest(nextDay.series, ({ windSpeedKn }) => windSpeedKn ?? 0);
      setSelection({ isoDate: nextDay.isoDate, timeMs: peak?.timeMs ?? 0 });
    },
    [days],
  );

  if (!day || !cursor) return <Screen {...headerProps}>{notices}</Screen>;
  const hasWind = series.some(({ windSpeedKn }) => windSpeedKn !== null);
  const hasGusts = day.chartSeries.some(({ gustKn }) => gustKn !== null);
  const chartRange = {
    startMs: (day.chartSeries[0] ?? cursor).timeMs,
    endMs: (day.chartSeries.at(-1) ?? cursor).timeMs,
  };
  const hasSideSummary = isWide && hasWind;
  const summary = (
    <>
      {notices}
      {hasWind && <WindCard conditions={cursor} />}
    </>
  );
  return (
    <Screen
      {...headerProps}
      renderSummary={hasSideSummary ? () => summary : undefined}
      footer={<DaySelector days={days} selectedDay={day} onSelect={selectDay} />}
    >
      {!hasSideSummary && summary}
      <Meteogram
        series={day.chartSeries}
        cursor={cursor}
        position={position}
        nowMs={nowMs}
        onCursorChange={(timeMs) => setSelection({ isoDate: day.isoDate, timeMs })}
      />
      {hasWind && (
        <ColorLegend
          colors={windColors}
          labels={WIND_SCALE_LOWER_BOUNDS_KN.map((speedKn) => formatWindSpeed(units, speedKn).value)}
          unit={units.preferences.speed}
        />
      )}
      <Caption>{`Times are ${formatRangeOffset(chartRange, timeZone)}.${hasWind && hasGusts ? ' The dotted line shows gusts.' : ''}`}</Caption>
      {children}
      <Deferred>
        <HourlyTable series={day === days[0] ? day.chartSeries : day.series} nowMs={nowMs} />
      </Deferred>
    </Screen>
  );
}
