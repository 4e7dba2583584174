import { MINUTE_MS } from '@skipper/geo';
import { useEffect } from 'react';
import { useServices } from '../../hooks/use-services';
import { useRoundedTimeMs, useTimeZone } from '../../hooks/use-time';
import { MINIMUM_ETA_SPEED_KN } from '../../services/navigation/passage-plan';
import type { Passage } from '../../services/navigation/passage-repository';
import { useDateTimeField, type DateTimeFieldState } from '../../ui/fields/DateTimeField';
import { createSpeedFormat } from '../../ui/fields/number-formats';
import type { NumberFieldState } from '../../ui/fields/NumberField';
import { NAME_FORMAT } from '../../ui/fields/text-formats';
import { useField, type Field } from '../../ui/fields/use-field';
import { useUnits } from '../../ui/units';

export interface PassageForm {
  readonly nameField: Field<string>;
  readonly speedField: NumberFieldState;
  readonly departureField: DateTimeFieldState;
}

function getEditedValue<Value>({ isEdited, value }: { isEdited: boolean; value: Value | null }): Value | undefined {
  return (isEdited ? value : null) ?? undefined;
}

/** Each valid edit is saved as it is typed. */
export function usePassageForm(passage: Passage): PassageForm {
  const { passages } = useServices();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const speedFormat = createSpeedFormat(useUnits(), { minimumKn: MINIMUM_ETA_SPEED_KN, maximumKn: 60, step: 0.5 });
  const nameField = useField(NAME_FORMAT, { defaultValue: passage.name, requiredMessage: 'Enter a name.' });
  const speedField = useField(speedFormat, {
    defaultValue: passage.plannedSpeedKn,
    requiredMessage: 'Enter the planned speed.',
  });
  const departureField = useDateTimeField(passage.departAtMs ?? nowMs, useTimeZone(), nowMs);

  const name = getEditedValue(nameField);
  const plannedSpeedKn = getEditedValue(speedField);
  const departAtMs = getEditedValue(departureField);
  useEffect(() => {
    if ((name ?? plannedSpeedKn ?? departAtMs) !== undefined)
      passages.saveDetails(passage.id, { name, plannedSpeedKn, departAtMs });
  }, [passages, passage.id, name, plannedSpeedKn, departAtMs]);

  return { nameField, speedField, departureField };
}
