import { DAY_MS, formatClockTime, formatUtcOffset, formatWeekday, type TimeRange } from '@skipper/geo';
import { computeClearance, type Gate } from '@skipper/tides';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { formatClearance } from '../../components/tides/tide-text';
import type { SelectedDay } from '../../components/tides/use-selected-day';
import { formatDayAndMonth } from '../../format/date-time';
import { createQuantity, type UnitFormatter } from '../../format/unit-formatter';
import { Card } from '../../ui/layout/Card';
import { Column, Row } from '../../ui/layout/Stack';
import { useIsNarrow } from '../../ui/layout/WindowLayout';
import { Icon } from '../../ui/text/Icon';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { describeGateStatus, findUpcomingSchedule } from './gate-status';

const STATE_STYLES = {
  open: { icon: CircleCheck, color: 'ok' },
  closed: { icon: Ban, color: 'warning' },
  unknown: { icon: Info, color: 'textSecondary' },
} as const;

function describeClearance(units: UnitFormatter, { condition, source }: Gate, nowMs: number): string | null {
  const heightM = source?.predictHeightM(nowMs) ?? null;
  if (!source || heightM === null || condition.kind === 'rule') return null;
  const { clearanceM } = computeClearance(condition, heightM, source.allowanceM);
  return `${formatClearance(units, clearanceM).text} ${condition.kind === 'depth' ? 'under keel' : 'over mast'} now`;
}

/** '' for today, the weekday within a week, and otherwise the day and month. */
function formatChangeDay(changeMs: number, todayRange: TimeRange, timeZone: string): string {
  if (changeMs < todayRange.endMs) return '';
  return changeMs < todayRange.endMs + 5 * DAY_MS
    ? formatWeekday(changeMs, timeZone)
    : formatDayAndMonth(changeMs, timeZone);
}

interface GateStatusCardProps {
  /** null while an input is missing, which missingText then names. */
  readonly gate: Gate | null;
  readonly missingText: string | null;
  readonly day: SelectedDay;
  readonly timeZone: string;
}

/** The gate at the present time, whichever day is selected. */
export function GateStatusCard({
  gate,
  missingText,
  day: { nowMs, todayRange },
  timeZone,
}: GateStatusCardProps): ReactNode {
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const status = gate && describeGateStatus(findUpcomingSchedule(gate, todayRange.startMs), nowMs, timeZone);
  const { icon, color } = STATE_STYLES[status?.state ?? 'unknown'];
  const changeMs = status?.changeMs ?? null;
  const clearanceText = gate && describeClearance(units, gate, nowMs);
  const time =
    changeMs === null
      ? createQuantity(null)
      : createQuantity(formatClockTime(changeMs, timeZone), formatChangeDay(changeMs, todayRange, timeZone));
  return (
    <Card isInstrument style={{ gap: 0, paddingVertical: SPACING_DP.md }}>
      <Row>
        <Icon icon={icon} size="inline" color={color} />
        <Caption
          weight="strong"
          color={color}
        >{`${status?.title ?? 'When can you pass?'}${changeMs === null ? '' : ', until'}`}</Caption>
        {gate && (
          <Caption align="right" style={{ flexGrow: 1, flexShrink: 0 }}>
            {formatUtcOffset(changeMs ?? nowMs, timeZone)}
          </Caption>
        )}
      </Row>
      <Row>
        <Readout
          label={status?.state === 'closed' ? 'Opens at' : 'Closes at'}
          isLabelHidden
          size="medium"
          widthShare={isNarrow ? 0.48 : 0.58}
          quantity={time}
        />
        <Column gap="none" isFlexible>
          <Caption weight="bold" color="text" align="right">
            {status?.detail ?? missingText}
          </Caption>
          {clearanceText ? <Caption align="right">{clearanceText}</Caption> : null}
        </Column>
      </Row>
    </Card>
  );
}
