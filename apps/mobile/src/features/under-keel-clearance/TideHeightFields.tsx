import { MINUTE_MS } from '@skipper/geo';
import Waves from 'lucide-react-native/icons/waves';
import { useState, type ReactNode } from 'react';
import { createTideHeightFormat, describeMissingField } from '../../components/tides/tide-formats';
import { PredictionNote, StationCautions } from '../../components/tides/TideNotes';
import { TideSourceField } from '../../components/tides/TideSourceField';
import { useTideSourceField, type TideSourceFieldState } from '../../components/tides/use-tide-source';
import { useRoundedTimeMs, useTimeZone } from '../../hooks/use-time';
import { SwitchRow } from '../../ui/controls/ListRow';
import { DateTimeField, useDateTimeField, type DateTimeFieldState } from '../../ui/fields/DateTimeField';
import { NumberField, type NumberFieldState } from '../../ui/fields/NumberField';
import { useField } from '../../ui/fields/use-field';
import { useUnits } from '../../ui/units';

interface TideHeightForm {
  readonly isPredicted: boolean;
  readonly heightField: NumberFieldState;
  readonly sourceField: TideSourceFieldState;
  readonly timeField: DateTimeFieldState;
  /** null while an input is missing, and missingText then names it. */
  readonly heightM: number | null;
  readonly missingText: string;
  readonly allowanceM: number;
  setIsPredicted(isPredicted: boolean): void;
}

export function useTideHeightForm(): TideHeightForm {
  const [isPredicted, setIsPredicted] = useState(false);
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const phoneTimeZone = useTimeZone();
  const sourceField = useTideSourceField();
  const { source } = sourceField;
  const heightField = useField(createTideHeightFormat(useUnits()));
  const timeField = useDateTimeField(nowMs, source?.timeZone ?? phoneTimeZone, nowMs);
  const form = { isPredicted, setIsPredicted, heightField, sourceField, timeField, heightM: null, allowanceM: 0 };
  if (!isPredicted)
    return { ...form, heightM: heightField.value, missingText: describeMissingField(heightField, 'tide height') };
  if (!source) return { ...form, missingText: 'Choose the tide station.' };
  if (timeField.value === null) return { ...form, missingText: 'Check the crossing date and time.' };
  return {
    ...form,
    heightM: source.predictHeightM(timeField.value),
    allowanceM: source.allowanceM,
    missingText: 'The almanac entries don’t cover the crossing time.',
  };
}

export function TideHeightFields({ form }: { form: TideHeightForm }): ReactNode {
  const { source } = form.sourceField;
  const timestampMs = form.timeField.value;
  return (
    <>
      <SwitchRow icon={Waves} title="Tide from a station" isOn={form.isPredicted} onChange={form.setIsPredicted} />
      {!form.isPredicted && <NumberField label="Tide height" field={form.heightField} />}
      {form.isPredicted && (
        <>
          <TideSourceField field={form.sourceField} />
          <StationCautions station={source?.station ?? null} />
          <DateTimeField label="Crossing" field={form.timeField} />
          {source && timestampMs !== null && (
            <PredictionNote source={source} range={{ startMs: timestampMs, endMs: timestampMs }} />
          )}
        </>
      )}
    </>
  );
}
