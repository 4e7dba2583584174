import { HPA_PER_PRESSURE_UNIT, parseSignedNumber } from '@skipper/geo';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import { useSettingsAction } from '../../hooks/use-settings-action';
import { useStore } from '../../hooks/use-store';
import { Button } from '../../ui/controls/Button';
import { SwitchRow } from '../../ui/controls/ListRow';
import { Banner } from '../../ui/feedback/Banner';
import { createNumberFormat } from '../../ui/fields/number-formats';
import { NumberField } from '../../ui/fields/NumberField';
import { useField } from '../../ui/fields/use-field';
import { Section } from '../../ui/layout/Section';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';

/** Enough to reduce the pressure on a lake at 1,300 m to sea level. */
const MAXIMUM_OFFSET_HPA = 150;

export function LoggingSetting(): ReactNode {
  const { barometer, permissions } = useServices();
  const isLogging = useStore(barometer.isLogging);
  const { backgroundLocation, location, notifications } = useStore(permissions.store);
  const action = useSettingsAction('app');

  function setLogging(isOn: boolean): void {
    barometer.isLogging.setValue(isOn);
    if (isOn) void permissions.requestAlarmPermissions();
  }

  return (
    <>
      <SwitchRow
        title="Log in the background"
        detail="Every 15 min. Notifies you of a fast fall."
        isOn={isLogging}
        onChange={setLogging}
      />
      {!isLogging && backgroundLocation !== 'granted' && (
        <Caption>Logging asks for notifications and for location “Always”, which keeps the app running.</Caption>
      )}
      {isLogging && notifications === 'denied' && (
        <Banner
          tone="warning"
          title="Notifications are blocked"
          message="You will not be told of a fast fall."
          action={action}
        />
      )}
      {isLogging && (location === 'denied' || backgroundLocation === 'denied') && (
        <Banner
          tone="warning"
          title="The app cannot stay running"
          message="Readings will be missed while the screen is off. Allow location “Always”."
          action={notifications === 'denied' ? undefined : action}
        />
      )}
    </>
  );
}

export function CalibrationSetting(): ReactNode {
  const { offsetHpa } = useServices().pressureReader;
  const unit = useUnits().preferences.pressure;
  const storedUnitsPerUnit = HPA_PER_PRESSURE_UNIT[unit];
  const format = createNumberFormat({
    unit,
    storedUnitsPerUnit,
    signLabels: { positive: 'Add', negative: 'Subtract' },
    parseText: (text) => parseSignedNumber(text) * storedUnitsPerUnit,
    minimum: -MAXIMUM_OFFSET_HPA,
    maximum: MAXIMUM_OFFSET_HPA,
    step: unit === 'inHg' ? 0.01 : 0.1,
  });
  const field = useField(format, { defaultValue: useStore(offsetHpa) });

  function saveOffset(): void {
    if (!field.isValid) return field.showError();
    offsetHpa.setValue(field.value ?? 0);
    field.resetField();
  }

  return (
    <Section title="Calibration">
      <Caption>
        Match a nearby station’s sea-level pressure. The whole chart moves; the tendency stays the same.
      </Caption>
      <NumberField label="Offset" field={field} />
      {field.isEdited && <Button variant="primary" size="minimum" label="Save offset" onPress={saveOffset} />}
    </Section>
  );
}
