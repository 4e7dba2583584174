import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { deviceSettings, userSettings } from '../../db/schema/settings';
import type { Clock } from '../../platform/clock';
import type { ReadonlyStore } from '../runtime/store';
import type { PersistenceService } from '../storage/persistence-service';

interface SettingDefinition<Value> {
  /** Unique across both scopes, and part of the stored format. */
  readonly key: string;
  /** A backup holds `user` settings; `device` settings stay on this phone. */
  readonly scope: 'user' | 'device';
  /** A stored value that does not match reads as defaultValue. */
  readonly schema: v.GenericSchema<unknown, Value>;
  readonly defaultValue: NoInfer<Value>;
  /** Names the value to the user when it cannot be saved. */
  readonly description?: string;
}

export interface Setting<Value> extends ReadonlyStore<Value> {
  /** Takes effect at once and is saved in the background. */
  setValue(value: Value): void;
  /** For a value derived from the previous one. Before `loaded`, the pure update is applied again to the stored value. */
  updateValue(update: (value: Value) => Value): void;
}

export interface SettingsService {
  /** The setting holds defaultValue until `loaded` resolves. */
  defineSetting<Value>(definition: SettingDefinition<Value>): Setting<Value>;
  /** Resolves after the first successful load, so never while the database cannot be read. */
  readonly loaded: Promise<void>;
  /** Reads the tables again after a restore has written to them. */
  reloadSettings(): void;
}

export function createSettingsService(dependencies: {
  clock: Clock;
  persistence: PersistenceService;
}): SettingsService {
  const { clock, persistence } = dependencies;
  const storedValues = createStore<Record<string, unknown>>(() => ({}));
  let valuesSetSinceLoadStart: Record<string, unknown> = {};
  /** null after the first load. */
  let deferredUpdates: { key: string; applyUpdate: () => void }[] | null = [];

  function loadSettings(onLoad?: () => void): void {
    valuesSetSinceLoadStart = {};
    persistence.loadState(
      'settings',
      (orm) => orm.select().from(userSettings).unionAll(orm.select().from(deviceSettings)),
      (rows) => {
        const loadedValues = Object.fromEntries(rows.map(({ id, value }) => [id, value]));
        const updates = deferredUpdates ?? [];
        const unsetValues = Object.fromEntries(updates.map(({ key }) => [key, undefined]));
        deferredUpdates = null;
        storedValues.setState({ ...unsetValues, ...loadedValues, ...valuesSetSinceLoadStart });
        for (const { applyUpdate } of updates) applyUpdate();
        onLoad?.();
      },
    );
  }

  function defineSetting<Value>(definition: SettingDefinition<Value>): Setting<Value> {
    const { key, scope, schema, defaultValue, description = 'settings' } = definition;
    const table = scope === 'user' ? userSettings : deviceSettings;
    const parseValue = (): Value => {
      const result = v.safeParse(schema, storedValues.getState()[key]);
      return result.success ? result.output : defaultValue;
    };
    const store = createStore<Value>(parseValue);
    storedValues.subscribe((values, previousValues) => {
      if (values[key] !== previousValues[key]) store.setState(parseValue(), true);
    });
    const setting: Setting<Value> = {
      getState: store.getState,
      subscribe: store.subscribe,
      setValue(value) {
        const row = { id: key, value, updatedAtMs: clock.getTimeMs() };
        persistence.saveState(`setting:${key}`, description, (orm) =>
          orm.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row }),
        );
        valuesSetSinceLoadStart[key] = value;
        deferredUpdates &&= deferredUpdates.filter((update) => update.key !== key);
        storedValues.setState({ [key]: value });
      },
      updateValue(update) {
        if (!deferredUpdates) return setting.setValue(update(store.getState()));
        deferredUpdates.push({ key, applyUpdate: () => setting.updateValue(update) });
        storedValues.setState({ [key]: update(store.getState()) });
      },
    };
    return setting;
  }

  return { defineSetting, loaded: new Promise(loadSettings), reloadSettings: () => loadSettings() };
}
