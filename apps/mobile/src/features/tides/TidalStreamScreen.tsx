import { DAY_MS, KNOTS_PER_SPEED_UNIT } from '@skipper/geo';
import {
  findCurrentEvents,
  isSlackWater,
  loadCurrentStations,
  predictVelocityKn,
  sampleCurrentCurve,
  type CurrentEvent,
  type CurrentStation,
} from '@skipper/tides';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import { useMemo, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { convertCurveToPoints } from '../../components/tides/curve-points';
import { formatStationDistance, getEventRange } from '../../components/tides/tide-text';
import { useSelectedDay } from '../../components/tides/use-selected-day';
import { useStationDistanceNm } from '../../components/tides/use-tide-source';
import { formatRangeOffset } from '../../format/date-time';
import { joinDetails } from '../../format/details';
import { formatBearing, formatCompactNumber } from '../../format/unit-formatter';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useRouteParams } from '../../hooks/use-navigation';
import { useNightIntervals } from '../../hooks/use-night-intervals';
import type { ChartPanel } from '../../ui/charts/chart-types';
import { TimeChart } from '../../ui/charts/TimeChart';
import { Skeleton } from '../../ui/feedback/Skeleton';
import { Section } from '../../ui/layout/Section';
import { Column } from '../../ui/layout/Stack';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { CursorField, CursorReadout, DayScreen, describeCursor, useChartHeightDp } from './DayScreen';
import { EventTable } from './EventTable';
import { StationDetails } from './StationDetails';
import { useDayCursor } from './use-day-cursor';

const EVENT_ICONS = { flood: ArrowUp, ebb: ArrowDown, slack: Minus } as const;
const STREAM_NAMES = { flood: 'Flood', ebb: 'Ebb', slack: 'Slack' } as const;

/** 'Flood 101°T' */
function describeStream(station: CurrentStation, type: CurrentEvent['type']): string {
  const directionDeg = { flood: station.floodDirectionDeg, ebb: station.ebbDirectionDeg, slack: null }[type];
  return directionDeg === null ? STREAM_NAMES[type] : `${STREAM_NAMES[type]} ${formatBearing(directionDeg).text}`;
}

function describeEvent(station: CurrentStation, { type, isMinimum }: CurrentEvent): string {
  if (type === 'slack') return 'Slack water';
  return `${isMinimum ? 'Least' : 'Max'} ${describeStream(station, type).replace(STREAM_NAMES[type], type)}`;
}

function classifyVelocity(velocityKn: number): CurrentEvent['type'] {
  if (isSlackWater(velocityKn)) return 'slack';
  return velocityKn > 0 ? 'flood' : 'ebb';
}

function StreamDay({ station }: { station: CurrentStation }): ReactNode {
  const { timeZone } = station;
  const units = useUnits();
  const day = useSelectedDay(timeZone);
  const { range } = day;
  const cursor = useDayCursor(day, timeZone);
  const cursorMs = cursor.timestampMs;
  const distanceText = formatStationDistance(units, useStationDistanceNm(station));
  const nightIntervals = useNightIntervals(station, range);
  const knotsPerUnit = KNOTS_PER_SPEED_UNIT[units.preferences.speed];
  const points = useMemo(
    () => convertCurveToPoints(sampleCurrentCurve(station, range), knotsPerUnit),
    [station, range, knotsPerUnit],
  );
  const events = useMemo(
    () => findCurrentEvents(station, getEventRange({ ...range, endMs: range.endMs + DAY_MS })),
    [station, range],
  );
  const dayEvents = events.filter(({ timestampMs }) => timestampMs < getEventRange(range).endMs);
  const nextSlack = events.find(({ type, timestampMs }) => type === 'slack' && timestampMs >= (cursorMs ?? Infinity));
  const velocityKn = cursorMs === null ? null : predictVelocityKn(station, cursorMs);
  const streamType = velocityKn === null ? null : classifyVelocity(velocityKn);
  const speed = units.formatSpeed(velocityKn && Math.abs(velocityKn));
  const panel: ChartPanel = {
    heightDp: useChartHeightDp(),
    series: [{ points, style: 'solid' }],
    limits: [{ value: 0, label: '' }],
    markers: dayEvents
      .filter(({ type, isMinimum }) => type !== 'slack' && !isMinimum)
      .map((event) => ({
        timestampMs: event.timestampMs,
        value: event.velocityKn / knotsPerUnit,
        label: STREAM_NAMES[event.type],
        isLabelBelow: event.type === 'ebb',
      })),
    formatGridValue: (value) => formatCompactNumber(Math.abs(value), 2),
  };
  const rows = dayEvents.map((event) => ({
    timestampMs: event.timestampMs,
    icon: EVENT_ICONS[event.type],
    title: describeEvent(station, event),
    quantity: event.type === 'slack' ? null : units.formatSpeed(Math.abs(event.velocityKn)),
  }));
  const summary = (
    <Column gap="none">
      <CursorReadout
        label="Rate of stream"
        quantity={speed}
        chip={
          streamType && { icon: EVENT_ICONS[streamType], text: describeStream(station, streamType), isLarge: false }
        }
        captions={describeCursor(cursorMs, day.nowMs, timeZone, nextSlack && { ...nextSlack, name: 'Slack' })}
      />
      <TimeChart
        label={`Tidal stream curve for ${station.name}`}
        {...range}
        timeZone={timeZone}
        panels={[panel]}
        nightIntervals={nightIntervals}
        nowMs={day.nowMs}
        cursorMs={cursorMs}
        onCursorChange={cursor.setTimestamp}
      />
    </Column>
  );
  return (
    <DayScreen
      title="Tidal stream"
      subtitle={joinDetails(station.name, distanceText)}
      day={day}
      cursor={cursor}
      summary={summary}
    >
      <EventTable rows={rows} day={day} timeZone={timeZone} />
      <Caption align="center">
        {joinDetails('Predictions only', station.offsets && 'approximate curve', formatRangeOffset(range, timeZone))}
      </Caption>
      <Section title="Stream at a time">
        <CursorField
          day={day}
          cursor={cursor}
          timeZone={timeZone}
          valueLabel={streamType ? describeStream(station, streamType) : 'Rate then'}
          quantity={speed}
        />
      </Section>
      <StationDetails station={station} />
    </DayScreen>
  );
}

export function TidalStreamScreen(): ReactNode {
  const { stationId } = useRouteParams<'TidalStream'>();
  const { value: stations, isLoading } = useAsyncValue(loadCurrentStations);
  const station = stations?.find(({ id }) => id === stationId);
  return station ? (
    <StreamDay station={station} />
  ) : (
    <Screen title="Tidal stream">{isLoading ? <Skeleton /> : <LoadFailureBanner />}</Screen>
  );
}
