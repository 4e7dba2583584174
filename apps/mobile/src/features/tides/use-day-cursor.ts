import { clampNumber, DAY_MS, MINUTE_MS } from '@skipper/geo';
import type { SelectedDay } from '../../components/tides/use-selected-day';
import { createClockTimeFormat } from '../../ui/fields/time-formats';
import { useField, type Field } from '../../ui/fields/use-field';

export interface DayCursor {
  /** The typed or touched time; otherwise now, or noon on another day. null while the typed time is invalid. */
  readonly timestampMs: number | null;
  readonly timeField: Field<number>;
  /** Keeps the cursor's clock time. */
  setDate(isoDate: string): void;
  setTimestamp(timestampMs: number): void;
}

export function useDayCursor(day: SelectedDay, timeZone: string): DayCursor {
  const { startMs, endMs } = day.range;
  const defaultValue = day.isoDate === day.todayIsoDate ? day.nowMs : endMs - DAY_MS / 2;
  const timeField = useField(createClockTimeFormat(day.isoDate, timeZone), { defaultValue });
  return {
    timeField,
    timestampMs: timeField.isValid ? (timeField.value ?? defaultValue) : null,
    setDate(isoDate) {
      if (timeField.isEdited) timeField.setInput(timeField.input);
      day.onChange(isoDate);
    },
    setTimestamp: (timestampMs) => timeField.setValue(clampNumber(timestampMs, startMs, endMs - MINUTE_MS)),
  };
}
