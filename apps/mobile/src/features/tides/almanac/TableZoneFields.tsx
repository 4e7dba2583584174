import { InputError, parseSignedNumber } from '@skipper/geo';
import { useState, type ReactNode } from 'react';
import { Choice } from '../../../ui/controls/Choice';
import { createNumberFormat } from '../../../ui/fields/number-formats';
import { NumberField, type NumberFieldState } from '../../../ui/fields/NumberField';
import { useField } from '../../../ui/fields/use-field';
import { Caption } from '../../../ui/text/Text';

const FIXED_ZONE_PREFIX = 'Etc/GMT';

const UTC_OFFSET_FORMAT = createNumberFormat({
  unit: 'h',
  minimum: -12,
  maximum: 14,
  step: 1,
  signLabels: { positive: 'Ahead of UTC', negative: 'Behind UTC' },
  parseText(text) {
    const offsetH = parseSignedNumber(text);
    if (!Number.isInteger(offsetH)) throw new InputError('Enter whole hours, or use local time.');
    return offsetH;
  },
});

type ZoneKind = 'local' | 'utc' | 'fixed';

interface TableZoneForm {
  readonly kind: ZoneKind;
  readonly offsetField: NumberFieldState;
  readonly timeZone: string;
  setKind(kind: ZoneKind): void;
}

/** The zone in which the almanac prints its times. */
export function useTableZoneForm(localTimeZone: string, savedTimeZone = localTimeZone): TableZoneForm {
  const [kind, setKind] = useState<ZoneKind>(() => {
    if (savedTimeZone === localTimeZone) return 'local';
    return savedTimeZone === 'UTC' ? 'utc' : 'fixed';
  });
  // The sign in an Etc/GMT name is the opposite of the UTC offset.
  const offsetField = useField(UTC_OFFSET_FORMAT, {
    defaultValue: savedTimeZone.startsWith(FIXED_ZONE_PREFIX)
      ? -Number(savedTimeZone.slice(FIXED_ZONE_PREFIX.length))
      : null,
    requiredMessage: 'Enter the hours from UTC.',
  });
  const offsetH = offsetField.value;
  const fixedTimeZone = offsetH ? `${FIXED_ZONE_PREFIX}${offsetH > 0 ? '-' : '+'}${Math.abs(offsetH)}` : 'UTC';
  return { kind, setKind, offsetField, timeZone: { local: localTimeZone, utc: 'UTC', fixed: fixedTimeZone }[kind] };
}

export function TableZoneFields({ form, localTimeZone }: { form: TableZoneForm; localTimeZone: string }): ReactNode {
  const options = [
    { value: 'local', label: 'Local time' },
    { value: 'utc', label: 'UTC' },
    { value: 'fixed', label: 'Other zone' },
  ] as const;
  return (
    <>
      <Choice label="The almanac’s times are in" options={options} value={form.kind} onChange={form.setKind} />
      {form.kind === 'fixed' && (
        <NumberField label="Hours from UTC" hint="“Zone −0100” is 1 h ahead" field={form.offsetField} />
      )}
      <Caption>{`Local time is ${localTimeZone.replace(/_/g, ' ')}, with summer time. Many almanacs leave summer time out.`}</Caption>
    </>
  );
}
