import { addDays, formatClockTime, getIsoDate, MINUTE_MS, parseClockTime, parseLocalTimeMs } from '@skipper/geo';
import type { ExtremeType, TideExtreme } from '@skipper/tides';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createTideHeightFormat, EXTREME_TYPE_OPTIONS } from '../../../components/tides/tide-formats';
import { useRoundedTimeMs } from '../../../hooks/use-time';
import { Button } from '../../../ui/controls/Button';
import { Choice } from '../../../ui/controls/Choice';
import { NumberField, type NumberFieldState } from '../../../ui/fields/NumberField';
import { TextField } from '../../../ui/fields/TextField';
import { createDateFormat } from '../../../ui/fields/time-formats';
import { readFieldValues, useField, type Field, type FieldFormat } from '../../../ui/fields/use-field';
import { Row } from '../../../ui/layout/Stack';
import { useTheme } from '../../../ui/theme/theme';
import { useUnits } from '../../../ui/units';

/** A clock time as minutes after midnight. */
export const MINUTE_OF_DAY_FORMAT: FieldFormat<number> = {
  parseInput: ({ text }) => parseClockTime(text).minuteOfDay,
  formatValue: (minuteOfDay) => ({ text: formatClockTime(minuteOfDay * MINUTE_MS, 'UTC') }),
};

interface ExtremeForm {
  readonly type: ExtremeType;
  readonly fields: { readonly time: Field<number>; readonly date: Field<string>; readonly height: NumberFieldState };
  readonly hasInput: boolean;
  setType(type: ExtremeType): void;
  /** Throws InputError when a field is empty or invalid. */
  readExtreme(): TideExtreme;
  resetForm(): void;
}

/** The form for one more entry. Its type and date follow from previous until they are edited. */
export function useExtremeForm(previous: TideExtreme | undefined, timeZone: string): ExtremeForm {
  const todayIsoDate = getIsoDate(useRoundedTimeMs(MINUTE_MS), timeZone);
  const [chosenType, setType] = useState<ExtremeType | null>(null);
  const type = chosenType ?? (previous?.type === 'high' ? 'low' : 'high');
  const time = useField(MINUTE_OF_DAY_FORMAT, { requiredMessage: 'Enter a time, such as 0630.' });

  function getDefaultDate(): string {
    if (!previous) return todayIsoDate;
    const previousMinute = parseClockTime(formatClockTime(previous.timestampMs, timeZone)).minuteOfDay;
    return addDays(
      getIsoDate(previous.timestampMs, timeZone),
      time.value !== null && time.value < previousMinute ? 1 : 0,
    );
  }

  const date = useField(createDateFormat(todayIsoDate), {
    defaultValue: getDefaultDate(),
    requiredMessage: 'Enter a date, such as 9 June.',
  });
  const height = useField(createTideHeightFormat(useUnits()), { requiredMessage: 'Enter the height.' });
  const fields = { time, date, height };
  return {
    type,
    fields,
    setType,
    hasInput: `${time.input.text}${height.input.text}`.trim() !== '',
    readExtreme() {
      const values = readFieldValues(fields);
      return { type, timestampMs: parseLocalTimeMs(time.input.text, values.date!, timeZone), heightM: values.height! };
    },
    resetForm() {
      setType(null);
      for (const field of Object.values(fields)) field.resetField();
    },
  };
}

export function ExtremeFields({ form, onAdd }: { form: ExtremeForm; onAdd: () => void }): ReactNode {
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: 140 * useTheme().fontScale };
  return (
    <>
      <Choice
        label="Next entry"
        isLabelHidden
        options={EXTREME_TYPE_OPTIONS}
        value={form.type}
        onChange={form.setType}
      />
      <Row canWrap align="flex-start">
        <View style={style}>
          <TextField label="Date" autoCorrect={false} field={form.fields.date} />
        </View>
        <View style={style}>
          <TextField label="Time" inputMode="decimal" selectTextOnFocus field={form.fields.time} />
        </View>
      </Row>
      <NumberField label="Height" field={form.fields.height} />
      <Button variant="outlined" icon={Plus} label={`Add ${form.type} water`} onPress={onAdd} />
    </>
  );
}
