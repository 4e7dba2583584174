import type { ReactNode } from 'react';
import { PERMISSION_NAMES } from '../../src/platform/permissions';
import { DEFAULT_PHONE_STATE, type AppState, type PhoneState } from '../fakes/phone-state';
import { ButtonRow, Checkbox, PanelSection, Slider, type PanelProps } from './controls';

const APP_STATES: Record<string, AppState> = {
  Foreground: 'foreground',
  'Screen off': 'background',
  Terminated: 'terminated',
};
const PERMISSION_LABELS = {
  location: 'Location',
  backgroundLocation: 'Location always',
  notifications: 'Notifications',
  microphone: 'Microphone',
  camera: 'Camera',
};

/** Each checkbox sets one value, and restores the default when cleared. */
const CONDITIONS: Record<
  string,
  { [Key in keyof typeof DEFAULT_PHONE_STATE]: [Key, PhoneState[Key]] }[keyof typeof DEFAULT_PHONE_STATE]
> = {
  'Airplane mode': ['isOnline', false],
  'Pushes get lost': ['isLosingPushes', true],
  'Forecast from the real server': ['usesServerForecast', true],
  Charging: ['isCharging', true],
  'Battery optimisation': ['isBatteryOptimized', true],
  'Disk full': ['freeBytes', 0],
  'Database failing': ['isDatabaseFailing', true],
  'No pressure sensor': ['pressureHpa', null],
  'Instrument gateway off': ['isGatewayOnline', false],
};

export function PhoneSection({ phone }: PanelProps): ReactNode {
  const state = phone.state.getState();
  const renderPercentSlider = (label: string, key: 'batteryLevel' | 'volume' | 'fontScale', minimum = 0): ReactNode => (
    <Slider
      label={label}
      range={[minimum, minimum + 1, 0.01]}
      value={state[key] ?? 0}
      valueText={`${Math.round((state[key] ?? 0) * 100)}%`}
      onChange={(value) => phone.state.setState({ [key]: value })}
    />
  );
  return (
    <PanelSection title="Phone">
      <ButtonRow valuesByLabel={APP_STATES} selectedValue={state.appState} onSelect={phone.changeAppState} />
      {renderPercentSlider('Battery', 'batteryLevel')}
      {renderPercentSlider('Volume', 'volume')}
      {renderPercentSlider('Text size', 'fontScale', 1)}
      <Slider
        label="Air pressure"
        range={[960, 1050, 0.1]}
        value={state.pressureHpa ?? 0}
        valueText={state.pressureHpa?.toFixed(1) ?? '—'}
        onChange={(pressureHpa) => phone.state.setState({ pressureHpa })}
      />
      <Slider
        label="Sounder"
        range={[0.5, 30, 0.1]}
        value={state.sounderDepthM ?? 0}
        valueText={`${state.sounderDepthM} m`}
        onChange={(sounderDepthM) => phone.state.setState({ sounderDepthM })}
      />
      <Slider
        label="Anemometer"
        range={[0, 60, 1]}
        value={state.windSpeedKn ?? 0}
        valueText={`${state.windSpeedKn} kn`}
        onChange={(windSpeedKn) => phone.state.setState({ windSpeedKn })}
      />
      {Object.entries(CONDITIONS).map(([label, [key, value]]) => (
        <Checkbox
          key={label}
          label={label}
          isChecked={state[key] === value}
          onChange={(isChecked) => phone.state.setState({ [key]: isChecked ? value : DEFAULT_PHONE_STATE[key] })}
        />
      ))}
    </PanelSection>
  );
}

export function PermissionSection({ phone }: PanelProps): ReactNode {
  const { permissions } = phone.state.getState();
  return (
    <PanelSection title="Permissions" note="Granted on request unless cleared">
      {PERMISSION_NAMES.map((name) => (
        <Checkbox
          key={name}
          label={PERMISSION_LABELS[name]}
          isChecked={permissions[name] !== false}
          onChange={(isGranted) => phone.state.setState({ permissions: { ...permissions, [name]: isGranted } })}
        />
      ))}
    </PanelSection>
  );
}
