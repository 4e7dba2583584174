import type { ExtremeType, GateCondition } from '@skipper/tides';
import { useState, type ReactNode } from 'react';
import { ClearanceFields, useClearanceForm, type ClearanceForm } from '../../components/tides/ClearanceFields';
import {
  createTimeOffsetFormat,
  describeMissingField,
  EXTREME_TYPE_OPTIONS,
} from '../../components/tides/tide-formats';
import { Choice } from '../../ui/controls/Choice';
import { NumberField, type NumberFieldState } from '../../ui/fields/NumberField';
import { getCompleteValues, useField } from '../../ui/fields/use-field';

const RULE_OFFSET_FORMAT = createTimeOffsetFormat({ positive: 'After', negative: 'Before' });
const KIND_OPTIONS = [
  { value: 'depth', label: 'Bar or sill' },
  { value: 'bridge', label: 'Bridge' },
  { value: 'rule', label: 'Time rule' },
] as const;
const RULE_FIELD_NAMES = { startOffsetMin: 'time it opens', endOffsetMin: 'time it closes' };

interface GateForm {
  readonly kind: GateCondition['kind'];
  readonly extremeType: ExtremeType;
  readonly clearanceForm: ClearanceForm;
  readonly ruleFields: Readonly<Record<keyof typeof RULE_FIELD_NAMES, NumberFieldState>>;
  /** null while a field is empty or invalid, and missingText then names it. */
  readonly condition: GateCondition | null;
  readonly missingText: string | null;
  setKind(kind: GateCondition['kind']): void;
  setExtremeType(extremeType: ExtremeType): void;
}

function readRule(
  fields: GateForm['ruleFields'],
  extremeType: ExtremeType,
): Pick<GateForm, 'condition' | 'missingText'> {
  const { values, missingName } = getCompleteValues(fields);
  if (!values)
    return { condition: null, missingText: describeMissingField(fields[missingName], RULE_FIELD_NAMES[missingName]) };
  if (values.endOffsetMin <= values.startOffsetMin)
    return { condition: null, missingText: '“Closes” must be later than “Opens”.' };
  return { condition: { kind: 'rule', extremeType, ...values }, missingText: null };
}

export function useGateForm(savedCondition: GateCondition | undefined): GateForm {
  const [savedRule, savedLimit] =
    savedCondition?.kind === 'rule' ? [savedCondition, undefined] : [undefined, savedCondition];
  const [kind, setKind] = useState(savedCondition?.kind ?? 'depth');
  const [extremeType, setExtremeType] = useState(savedRule?.extremeType ?? 'high');
  const clearanceForm = useClearanceForm(kind === 'bridge' ? kind : 'depth', 'Clearance', savedLimit);
  const ruleFields = {
    startOffsetMin: useField(RULE_OFFSET_FORMAT, { defaultValue: savedRule?.startOffsetMin }),
    endOffsetMin: useField(RULE_OFFSET_FORMAT, { defaultValue: savedRule?.endOffsetMin }),
  };
  const result =
    kind === 'rule'
      ? readRule(ruleFields, extremeType)
      : { condition: clearanceForm.limit, missingText: clearanceForm.missingText };
  return { ...result, kind, setKind, extremeType, setExtremeType, clearanceForm, ruleFields };
}

export function GateFields({ form }: { form: GateForm }): ReactNode {
  return (
    <>
      <Choice label="Kind of gate" isLabelHidden options={KIND_OPTIONS} value={form.kind} onChange={form.setKind} />
      {form.kind === 'rule' ? (
        <>
          <Choice
            label="Counted from"
            options={EXTREME_TYPE_OPTIONS}
            value={form.extremeType}
            onChange={form.setExtremeType}
          />
          <NumberField label="Opens" hint="0040 is 40 min" field={form.ruleFields.startOffsetMin} />
          <NumberField label="Closes" hint="0200 is 2 hours" field={form.ruleFields.endOffsetMin} />
        </>
      ) : (
        <ClearanceFields form={form.clearanceForm} />
      )}
    </>
  );
}
