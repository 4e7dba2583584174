import { addDays, formatWeekday, getDayRange, getIsoDate, type TimeRange } from '@skipper/geo';
import { clipRange, type Availability } from '@skipper/tides';
import type { ReactNode } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import { formatCount } from '../../format/plural';
import { useTimeZone } from '../../hooks/use-time';
import { DEPARTURE_SEARCH_DAY_COUNT, type DeparturePlan } from '../../services/planning/departure-plan';
import { Drawing } from '../../ui/drawing/Drawing';
import { SvgLabel } from '../../ui/drawing/SvgLabel';
import { Card } from '../../ui/layout/Card';
import { Caption } from '../../ui/text/Text';
import { useTheme, type ColorName } from '../../ui/theme/theme';

const AXIS_HEIGHT_DP = 22;
const LABEL_HEIGHT_DP = 26;
const BAR_HEIGHT_DP = 20;
const ROW_HEIGHT_DP = LABEL_HEIGHT_DP + BAR_HEIGHT_DP;
const MINIMUM_DAY_LABEL_WIDTH_DP = 28;

interface TimelineRow extends Availability {
  readonly name: string;
  readonly color: ColorName;
}

/** One bar for the result and one for each constraint, all on the axis of departure time. */
export function DepartureTimeline({ plan }: { plan: DeparturePlan }): ReactNode {
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const { range } = plan;
  const days = Array.from({ length: DEPARTURE_SEARCH_DAY_COUNT + 1 }, (_, index) =>
    clipRange(getDayRange(addDays(getIsoDate(range.startMs, timeZone), index), timeZone), range),
  );
  const rows: TimelineRow[] = [
    { ...plan, name: 'When to leave', color: 'ok' },
    ...plan.rows.map((row): TimelineRow => ({ ...row, name: row.constraint.name, color: 'accent' })),
  ];

  function renderRows({ widthDp }: { widthDp: number }): ReactNode {
    const scaleTime = (timeMs: number): number => ((timeMs - range.startMs) / (range.endMs - range.startMs)) * widthDp;
    const getWidthDp = ({ startMs, endMs }: TimeRange): number => scaleTime(endMs) - scaleTime(startMs);
    const renderBar = (bar: TimeRange, color: ColorName, gapDp = 0): ReactNode => (
      <Rect
        key={bar.startMs}
        x={scaleTime(bar.startMs)}
        width={Math.max(1.5, getWidthDp(bar) - gapDp)}
        height={BAR_HEIGHT_DP}
        rx={2}
        fill={colors[color]}
      />
    );
    return (
      <>
        {days
          .filter((day) => getWidthDp(day) >= MINIMUM_DAY_LABEL_WIDTH_DP)
          .map(({ startMs, endMs }) => (
            <SvgLabel
              key={startMs}
              x={scaleTime((startMs + endMs) / 2)}
              y={9}
              text={formatWeekday(startMs, timeZone)}
            />
          ))}
        {rows.map(({ name, color, windows, unknownRanges }, index) => (
          <G key={index} transform={`translate(0 ${AXIS_HEIGHT_DP + LABEL_HEIGHT_DP + index * ROW_HEIGHT_DP})`}>
            <SvgLabel x={0} y={-11} align="left" weight="strong" color="text" text={name} />
            {days.map((day) => renderBar(day, 'background', 2))}
            {unknownRanges.map(({ startMs, endMs }) => (
              <Line
                key={startMs}
                x1={scaleTime(startMs)}
                x2={scaleTime(endMs)}
                y1={BAR_HEIGHT_DP / 2}
                y2={BAR_HEIGHT_DP / 2}
                stroke={colors.textSecondary}
                strokeWidth={2}
                strokeDasharray="2 3"
              />
            ))}
            {windows.map((window) => renderBar(window, color))}
          </G>
        ))}
      </>
    );
  }

  return (
    <Card>
      <Drawing
        label={`Timeline of ${DEPARTURE_SEARCH_DAY_COUNT} days with ${formatCount(plan.windows.length, 'departure window')}`}
        style={{ height: AXIS_HEIGHT_DP + rows.length * ROW_HEIGHT_DP }}
      >
        {renderRows}
      </Drawing>
      <Caption>
        Solid: departures that work.
        {rows.some(({ unknownRanges }) => unknownRanges.length > 0) && ' Dotted: not known.'}
      </Caption>
    </Card>
  );
}
