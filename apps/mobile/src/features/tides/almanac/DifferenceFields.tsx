import { parseTideHeightM } from '@skipper/geo';
import type { ExtremeType, PortDifferences } from '@skipper/tides';
import type { ReactNode } from 'react';
import {
  createLevelFormat,
  createTideHeightFormat,
  createTimeOffsetFormat,
  SIGN_LABELS,
} from '../../../components/tides/tide-formats';
import { EXTREME_NAMES } from '../../../components/tides/tide-text';
import { createLengthFormat } from '../../../ui/fields/number-formats';
import { NumberField, type NumberFieldState } from '../../../ui/fields/NumberField';
import { TextField } from '../../../ui/fields/TextField';
import { readFieldValues, useField, type Field } from '../../../ui/fields/use-field';
import { Section } from '../../../ui/layout/Section';
import { useUnits } from '../../../ui/units';
import { MINUTE_OF_DAY_FORMAT } from './ExtremeFields';

const TIME_DIFFERENCE_FORMAT = createTimeOffsetFormat(SIGN_LABELS);
const LEVEL_NAMES = {
  high: { event: 'HW', spring: 'MHWS', neap: 'MHWN' },
  low: { event: 'LW', spring: 'MLWS', neap: 'MLWN' },
} as const;

type DifferenceForm = {
  readonly [Name in keyof PortDifferences]: Name extends `${string}TimeMin` ? Field<number> : NumberFieldState;
};

export function useDifferenceForm(type: ExtremeType, savedDifferences: PortDifferences | undefined): DifferenceForm {
  const units = useUnits();
  const levelFormat = (type === 'high' ? createLevelFormat : createTideHeightFormat)(units);
  const heightDifferenceFormat = createLengthFormat(units, {
    minimumM: -15,
    maximumM: 15,
    signLabels: SIGN_LABELS,
    parseText: parseTideHeightM,
  });
  const getOptions = (name: keyof PortDifferences): { defaultValue?: number; requiredMessage: string } => ({
    defaultValue: savedDifferences?.[name],
    requiredMessage: 'Copy this figure from the secondary port’s table.',
  });
  return {
    firstTimeMin: useField(MINUTE_OF_DAY_FORMAT, getOptions('firstTimeMin')),
    firstDifferenceMin: useField(TIME_DIFFERENCE_FORMAT, getOptions('firstDifferenceMin')),
    secondTimeMin: useField(MINUTE_OF_DAY_FORMAT, getOptions('secondTimeMin')),
    secondDifferenceMin: useField(TIME_DIFFERENCE_FORMAT, getOptions('secondDifferenceMin')),
    springHeightM: useField(levelFormat, getOptions('springHeightM')),
    springDifferenceM: useField(heightDifferenceFormat, getOptions('springDifferenceM')),
    neapHeightM: useField(levelFormat, getOptions('neapHeightM')),
    neapDifferenceM: useField(heightDifferenceFormat, getOptions('neapDifferenceM')),
  };
}

/** Throws InputError when a field is empty or invalid. */
export function readDifferences(form: DifferenceForm): PortDifferences {
  return readFieldValues(form) as PortDifferences;
}

export function DifferenceFields({ type, form }: { type: ExtremeType; form: DifferenceForm }): ReactNode {
  const { event, spring, neap } = LEVEL_NAMES[type];
  return (
    <Section title={`${EXTREME_NAMES[type]} water differences`}>
      <TextField
        label={`First ${event} time`}
        hint="For the column “0000 and 1200”, enter 0000"
        inputMode="decimal"
        field={form.firstTimeMin}
      />
      <NumberField label={`First ${event} difference`} hint="Such as 0020" field={form.firstDifferenceMin} />
      <TextField label={`Second ${event} time`} inputMode="decimal" field={form.secondTimeMin} />
      <NumberField label={`Second ${event} difference`} field={form.secondDifferenceMin} />
      <NumberField label={`${spring} height`} hint="Standard port" field={form.springHeightM} />
      <NumberField label={`${spring} difference`} field={form.springDifferenceM} />
      <NumberField label={`${neap} height`} hint="Standard port" field={form.neapHeightM} />
      <NumberField label={`${neap} difference`} field={form.neapDifferenceM} />
    </Section>
  );
}
