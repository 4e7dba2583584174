import { DAY_MS, formatClockTime, formatDuration, formatWeekday, type TimeRange } from '@skipper/geo';
import {
  clipRange,
  findGateSchedule,
  findLeastShortfall,
  padRange,
  subtractRanges,
  type GateCondition,
  type GateWindow,
  type TideSource,
} from '@skipper/tides';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { TABLE_ROW_HEIGHT_DP, TableRow } from '../../components/tides/TableRow';
import { formatPredictedTime, formatShortfall } from '../../components/tides/tide-text';
import type { SelectedDay } from '../../components/tides/use-selected-day';
import { Banner } from '../../ui/feedback/Banner';
import { Column } from '../../ui/layout/Stack';
import { Caption, Text } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { GateChart } from './GateChart';

interface GateDayProps {
  readonly source: TideSource;
  /** null while an input is missing. */
  readonly condition: GateCondition | null;
  readonly day: SelectedDay;
}

/** '21:05 – 01:50 Thu'. A time outside dayRange has its weekday. */
function formatTimeRange({ startMs, endMs }: TimeRange, dayRange: TimeRange, timeZone: string): string {
  const startDay = startMs < dayRange.startMs ? `${formatWeekday(startMs, timeZone)} ` : '';
  const endDay = endMs >= dayRange.endMs ? ` ${formatWeekday(endMs, timeZone)}` : '';
  return `${startDay}${formatClockTime(startMs, timeZone)} – ${formatClockTime(endMs, timeZone)}${endDay}`;
}

function describeWindow(window: GateWindow, dayRange: TimeRange, timeZone: string): { title: string; detail: string } {
  const { isStartKnown, isEndKnown } = window;
  // An end that is not an opening or a closing is cut to the day.
  const dayPart = clipRange(window, dayRange);
  const shownRange = {
    startMs: (isStartKnown ? window : dayPart).startMs,
    endMs: (isEndKnown ? window : dayPart).endMs,
  };
  const title = formatTimeRange(shownRange, dayRange, timeZone);
  if (isStartKnown && isEndKnown) {
    return { title, detail: window.endMs > window.startMs ? formatDuration(window.endMs - window.startMs) : 'Briefly' };
  }
  const isAllDay = shownRange.startMs === dayRange.startMs && shownRange.endMs === dayRange.endMs;
  return isAllDay ? { title: 'Passable all day', detail: '' } : { title, detail: 'At least' };
}

function WindowRow({ window, day, timeZone }: { window: GateWindow; day: SelectedDay; timeZone: string }): ReactNode {
  const { title, detail } = describeWindow(window, day.range, timeZone);
  const isOpen = window.startMs <= day.nowMs && day.nowMs <= window.endMs;
  return (
    <TableRow
      label={`Window, ${title}, ${detail}`}
      icon={isOpen ? CircleCheck : ClockIcon}
      title={title}
      tone={isOpen ? 'ok' : undefined}
    >
      <Caption weight="strong" color={isOpen ? 'ok' : 'text'}>
        {detail}
      </Caption>
    </TableRow>
  );
}

function ClosedDayBanner({ source, condition, day }: GateDayProps & { condition: GateCondition }): ReactNode {
  const units = useUnits();
  const best = condition.kind === 'rule' ? null : findLeastShortfall(condition, source, day.range);
  if (!best) return null;
  const isWholeDay = subtractRanges(day.range, source.coverage).length === 0;
  const bestText = `${units.formatLength(best.heightM, { fractionDigits: 2 }).text}, at ${formatPredictedTime(best.timestampMs, source.timeZone)}`;
  return (
    <Banner
      tone="warning"
      icon={Ban}
      title={`Not passable, ${formatShortfall(units, best.shortfallM)} short`}
      message={`The ${condition.kind === 'depth' ? 'highest' : 'lowest'} tide ${isWholeDay ? 'of' : 'entered for'} this day is ${bestText}.`}
    />
  );
}

/** The selected day's windows, on the curve and as a list. */
export function GateDay({ source, condition, day }: GateDayProps): ReactNode {
  const { range } = day;
  const { timeZone } = source;
  const schedule = condition && findGateSchedule({ condition, source }, padRange(range, 2 * DAY_MS));
  const windows =
    schedule?.windows.filter(({ startMs, endMs }) => startMs < range.endMs && endMs >= range.startMs) ?? [];
  const unknownTexts = (schedule?.unknownRanges ?? [])
    .map((unknownRange) => clipRange(unknownRange, range))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .map((unknownRange) => formatTimeRange(unknownRange, range, timeZone));
  return (
    <Column gap="xs">
      <GateChart source={source} condition={condition} windows={windows} day={day} />
      {/* The minimum height keeps the fields below from moving as typing changes the number of windows. */}
      <Column gap="none" justify="space-evenly" style={{ minHeight: 3 * TABLE_ROW_HEIGHT_DP }}>
        {!condition && (
          <Text color="textSecondary" align="center">
            Describe the gate below to see when it is passable.
          </Text>
        )}
        {windows.map((window) => (
          <WindowRow key={window.startMs} window={window} day={day} timeZone={timeZone} />
        ))}
        {condition && windows.length === 0 && <ClosedDayBanner source={source} condition={condition} day={day} />}
        {condition?.kind === 'rule' && windows.length + unknownTexts.length === 0 && (
          <Banner tone="warning" icon={Ban} title="Not passable on this day" />
        )}
      </Column>
      {unknownTexts.length > 0 && (
        <Banner
          title={`No tide data for ${unknownTexts.join(', ')}`}
          message="Add more high and low waters to the almanac entries."
        />
      )}
    </Column>
  );
}
