import * as v from 'valibot';
import {
  createUnitFormatter,
  DEFAULT_UNIT_PREFERENCES,
  unitPreferencesSchema,
  type UnitFormatter,
  type UnitPreferences,
} from '../../format/unit-formatter';
import type { Setting, SettingsService } from './settings-service';

/** Settings that every tool shares. A tool's own settings are defined by its service. */
export interface Preferences {
  readonly units: Setting<UnitPreferences>;
  readonly colorScheme: Setting<'system' | 'day' | 'dark'>;
  /** Overrides colorScheme. */
  readonly isNightTheme: Setting<boolean>;
  readonly hasAcceptedSafetyNotice: Setting<boolean>;
  getUnitFormatter(): UnitFormatter;
}

export function createPreferences({ defineSetting }: SettingsService): Preferences {
  const defineDeviceFlag = (key: string): Setting<boolean> =>
    defineSetting({ key, scope: 'device', schema: v.boolean(), defaultValue: false });
  const units = defineSetting({
    key: 'units',
    scope: 'user',
    schema: unitPreferencesSchema,
    defaultValue: DEFAULT_UNIT_PREFERENCES,
  });
  return {
    units,
    colorScheme: defineSetting({
      key: 'colorScheme',
      scope: 'user',
      schema: v.picklist(['system', 'day', 'dark']),
      defaultValue: 'system',
    }),
    isNightTheme: defineDeviceFlag('isNightTheme'),
    hasAcceptedSafetyNotice: defineDeviceFlag('hasAcceptedSafetyNotice'),
    getUnitFormatter: () => createUnitFormatter(units.getState()),
  };
}
