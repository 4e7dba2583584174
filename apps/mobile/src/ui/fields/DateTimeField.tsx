import { formatClockTime, formatUtcOffset, getIsoDate } from '@skipper/geo';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../layout/Stack';
import { useTheme } from '../theme/theme';
import { TextField } from './TextField';
import { createClockTimeFormat, createDateFormat } from './time-formats';
import { useField, type Field } from './use-field';

export interface DateTimeFieldState extends Pick<
  Field<number>,
  'value' | 'isValid' | 'isEdited' | 'showError' | 'resetField'
> {
  readonly dateField: Field<string>;
  readonly timeField: Field<number>;
  readonly zoneText: string;
}

/** A required timestamp, entered as a date and a clock time. It follows defaultMs until edited. */
export function useDateTimeField(defaultMs: number, presentTimeZone: string, nowMs: number): DateTimeFieldState {
  // Typed text keeps the zone that it was typed in, so that its instant survives a change of zone.
  const [timeZone, setTimeZone] = useState(presentTimeZone);
  const defaultDate = getIsoDate(defaultMs, timeZone);
  const dateField = useField(createDateFormat(getIsoDate(nowMs, timeZone)), {
    defaultValue: defaultDate,
    requiredMessage: 'Enter a date, such as 9 June.',
  });
  const timeField = useField(createClockTimeFormat(dateField.value ?? defaultDate, timeZone), {
    defaultValue: defaultMs,
    requiredMessage: 'Enter a time, such as 0630.',
  });
  const fields = [dateField, timeField];
  const isEdited = fields.some((field) => field.isEdited);
  if (!isEdited && timeZone !== presentTimeZone) setTimeZone(presentTimeZone);
  const value = dateField.isValid ? timeField.value : null;
  return {
    value,
    timeField,
    dateField: {
      ...dateField,
      setInput(input) {
        // The clock time becomes typed text, so that it is read on the new date.
        if (!timeField.isEdited) timeField.setInput({ text: formatClockTime(defaultMs, timeZone) });
        dateField.setInput(input);
      },
    },
    zoneText: formatUtcOffset(value ?? defaultMs, timeZone),
    isValid: value !== null,
    isEdited,
    showError: () => fields.forEach((field) => field.showError()),
    resetField: () => fields.forEach((field) => field.resetField()),
  };
}

/** With the label "Departure", the two fields are "Departure date" and "Departure time". */
export function DateTimeField({ label, field }: { label: string; field: DateTimeFieldState }): ReactNode {
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: 160 * useTheme().fontScale };
  return (
    <Row canWrap align="flex-start">
      <View style={style}>
        <TextField label={`${label} date`} autoCorrect={false} field={field.dateField} />
      </View>
      <View style={style}>
        <TextField
          label={`${label} time`}
          inputMode="decimal"
          selectTextOnFocus
          unit={field.zoneText}
          field={field.timeField}
        />
      </View>
    </Row>
  );
}
