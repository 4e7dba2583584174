import { formatClockTime, formatDuration, formatUtcOffset, roundToMinuteMs } from '@skipper/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Deferred } from '../../components/Deferred';
import type { HeaderProps } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import type { SelectedDay } from '../../components/tides/use-selected-day';
import type { FormattedQuantity } from '../../format/unit-formatter';
import { Button } from '../../ui/controls/Button';
import { Chip, type ChipProps } from '../../ui/controls/Chip';
import { DayNavigator } from '../../ui/controls/DayNavigator';
import { TextField } from '../../ui/fields/TextField';
import { Card } from '../../ui/layout/Card';
import { Column, Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useTheme } from '../../ui/theme/theme';
import type { DayCursor } from './use-day-cursor';

const SHORT_WINDOW_DP = 600;

export function useChartHeightDp(): number {
  return useWindowLayout().heightDp < SHORT_WINDOW_DP ? 110 : 190;
}

interface DayScreenProps extends HeaderProps {
  readonly day: SelectedDay;
  readonly cursor: DayCursor;
  /** The readout and the chart: above children, or beside them in a wide window. */
  readonly summary: ReactNode;
  readonly children: ReactNode;
}

/** The layout that a day of tide heights and a day of tidal streams share. */
export function DayScreen({ day, cursor, summary, children, ...headerProps }: DayScreenProps): ReactNode {
  const { isWide } = useWindowLayout();
  return (
    <Screen
      {...headerProps}
      renderSummary={isWide ? () => summary : undefined}
      footer={<DayNavigator {...day} onChange={cursor.setDate} />}
    >
      <Deferred>
        {!isWide && summary}
        {children}
      </Deferred>
    </Screen>
  );
}

interface CursorFieldProps extends Pick<DayScreenProps, 'day' | 'cursor'> {
  readonly timeZone: string;
  readonly valueLabel: string;
  readonly quantity: FormattedQuantity;
}

/** The keyboard's equivalent of dragging the chart's cursor. */
export function CursorField({ day, cursor, timeZone, valueLabel, quantity }: CursorFieldProps): ReactNode {
  const { fontScale } = useTheme();

  function resetCursor(): void {
    cursor.timeField.resetField();
    day.onChange(day.todayIsoDate);
  }

  return (
    <Card>
      <Row canWrap gap="md" align="flex-end">
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 140 * fontScale }}>
          <TextField
            label="Time"
            inputMode="decimal"
            selectTextOnFocus
            unit={formatUtcOffset(cursor.timestampMs ?? day.range.startMs, timeZone)}
            field={cursor.timeField}
          />
        </View>
        <View style={{ minWidth: '36%' }}>
          <Readout label={valueLabel} size="small" align="right" quantity={quantity} />
        </View>
      </Row>
      {cursor.timestampMs !== day.nowMs && <Button variant="outlined" label="Show now" onPress={resetCursor} />}
    </Card>
  );
}

interface CursorReadoutProps {
  readonly label: string;
  readonly quantity: FormattedQuantity;
  readonly chip: ChipProps | null;
  readonly captions: readonly string[];
}

export function CursorReadout({ label, quantity, chip, captions }: CursorReadoutProps): ReactNode {
  const { heightDp } = useWindowLayout();
  return (
    <FontScaleLimit maximum={1.3}>
      <Row justify="space-between">
        <Readout
          label={label}
          isLabelHidden
          size={heightDp < SHORT_WINDOW_DP ? 'medium' : 'large'}
          widthShare={0.6}
          spokenState={chip?.text}
          quantity={quantity}
        />
        <Column gap="xs" align="flex-end" isFlexible>
          {chip && <Chip tone="accent" isLarge {...chip} />}
          <Caption align="right">{captions.join('\n')}</Caption>
        </Column>
      </Row>
    </FontScaleLimit>
  );
}

/** ['High in 2 h 36 min'] at the present time, and otherwise ['At 14:00', 'High at 16:36']. */
export function describeCursor(
  cursorMs: number | null,
  nowMs: number,
  timeZone: string,
  nextEvent?: { name: string; timestampMs: number },
): string[] {
  if (cursorMs === null) return ['Check the time'];
  const captions = cursorMs === nowMs ? [] : [`At ${formatClockTime(cursorMs, timeZone)}`];
  if (!nextEvent) return captions;
  const eventMs = roundToMinuteMs(nextEvent.timestampMs);
  const timeText =
    cursorMs === nowMs && eventMs > nowMs
      ? `in ${formatDuration(eventMs - nowMs)}`
      : `at ${formatClockTime(eventMs, timeZone)}`;
  return [...captions, `${nextEvent.name} ${timeText}`];
}
