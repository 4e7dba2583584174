import { HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { between, lt, or } from 'drizzle-orm';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { pressureReadings } from '../../db/schema/weather';
import { ServerError } from '../../platform/server-error';
import type { Unsubscribe } from '../../platform/subscription';
import type { BaseServices } from '../create-base-services';
import { createReconciler } from '../runtime/call-queue';
import { createRepeatingTask } from '../runtime/repeating-task';
import type { ReadonlyStore } from '../runtime/store';
import { startInterval } from '../runtime/time';
import type { Setting } from '../settings/settings-service';
import { interpolateConditions } from '../weather/conditions';
import type { ForecastService } from '../weather/forecast-service';
import { formatPrecisePressure, formatPressureChange } from './pressure-text';
import { computeTendency, TENDENCY_PERIOD_MS, type PressureReading, type Tendency } from './tendency';

export const PRESSURE_HISTORY_MS = 48 * HOUR_MS;
const LOGGING_INTERVAL_MS = 15 * MINUTE_MS;
/** The timer, the system job and the screens all take readings; this limits how many are stored. */
const MINIMUM_STORAGE_INTERVAL_MS = 10 * MINUTE_MS;

interface BarometerState {
  /** Stored readings of both sources in time order, without the calibration offset. */
  readonly history: readonly PressureReading[];
  /** The result of the last attempt: null when neither source had a value, undefined before the first. */
  readonly latest?: PressureReading | null;
  readonly tendency: Tendency | null;
}

export interface BarometerMonitor {
  readonly store: ReadonlyStore<BarometerState>;
  readonly isLogging: Setting<boolean>;
  /** Reads the sensor or, failing that, a valid stored forecast. Uses no network and never rejects. */
  takeReading(): Promise<void>;
  /** As takeReading, and fetches a forecast when neither has a value. */
  takeReadingWithFetch(): Promise<void>;
}

export function applyCalibration({ pressureHpa, source }: PressureReading, offsetHpa: number): number {
  return source === 'sensor' ? pressureHpa + offsetHpa : pressureHpa;
}

function reduceBarometerState(state: BarometerState, latest: PressureReading | null): BarometerState {
  if (!latest) return { ...state, latest, tendency: null };
  const getAgeMs = ({ timestampMs }: PressureReading): number => latest.timestampMs - timestampMs;
  const history = state.history.filter((reading) => getAgeMs(reading) >= 0 && getAgeMs(reading) <= PRESSURE_HISTORY_MS);
  const readings = [...history, latest];
  const isDue = history.every((reading) => getAgeMs(reading) >= MINIMUM_STORAGE_INTERVAL_MS);
  return { latest, history: isDue ? readings : history, tendency: computeTendency(readings) };
}

export function createBarometerMonitor(
  dependencies: Pick<
    BaseServices,
    | 'lifecycle'
    | 'location'
    | 'notifications'
    | 'persistence'
    | 'platform'
    | 'preferences'
    | 'pressureReader'
    | 'ready'
    | 'settings'
  > & { forecasts: ForecastService },
): BarometerMonitor {
  const { forecasts, lifecycle, location, notifications, persistence, pressureReader, settings } = dependencies;
  const { clock, periodicTask } = dependencies.platform;
  const store = createStore<BarometerState>(() => ({ history: [], tendency: null }));
  const isLogging = settings.defineSetting({
    key: 'isLoggingPressure',
    scope: 'device',
    schema: v.boolean(),
    defaultValue: false,
  });
  const notifiedAtMs = settings.defineSetting({
    key: 'pressureNotifiedAtMs',
    scope: 'device',
    schema: v.number(),
    defaultValue: 0,
  });
  let loggingSubscriptions: readonly Unsubscribe[] = [];

  persistence.loadState(
    'pressure readings',
    (orm) => orm.select().from(pressureReadings).orderBy(pressureReadings.timestampMs),
    (history) => store.setState({ history }),
  );

  async function readPressure(): Promise<PressureReading | null> {
    const sensorHpa = await pressureReader.readRawPressureHpa();
    const timestampMs = Math.round(clock.getTimeMs());
    if (sensorHpa !== null) return { timestampMs, pressureHpa: sensorHpa, source: 'sensor' };
    const fix = location.store.getState();
    const forecast = fix && forecasts.getValidForecast(fix);
    const pressureHpa = forecast && interpolateConditions(forecast.getSeries(), timestampMs)?.pressureHpa;
    return pressureHpa ? { timestampMs, pressureHpa, source: 'forecast' } : null;
  }

  function saveReading(reading: PressureReading, previousTimestampMs = 0): void {
    const column = pressureReadings.timestampMs;
    const isExpired = lt(column, reading.timestampMs - PRESSURE_HISTORY_MS);
    // Rows exist in this interval only after the clock was set back.
    const isOverwritten = between(column, previousTimestampMs + 1, reading.timestampMs);
    persistence.saveState(`pressure:${reading.timestampMs}`, 'barometer readings', async (orm) => {
      await orm.delete(pressureReadings).where(or(isExpired, isOverwritten));
      await orm.insert(pressureReadings).values(reading);
    });
  }

  function notifyOfFastFall(reading: PressureReading, { changeHpa }: Tendency): void {
    if (Math.abs(reading.timestampMs - notifiedAtMs.getState()) < TENDENCY_PERIOD_MS) return;
    const units = dependencies.preferences.getUnitFormatter();
    const pressure = formatPrecisePressure(units, applyCalibration(reading, pressureReader.offsetHpa.getState()));
    notifications.showNotification({
      id: 'barometer/falling-fast',
      title: `${reading.source === 'sensor' ? 'Pressure' : 'Forecast pressure'} falling fast`,
      body: `${formatPressureChange(units, changeHpa)}, now ${pressure.text}. Strong wind may follow.`,
      sound: null,
    });
    notifiedAtMs.setValue(reading.timestampMs);
  }

  const takeReading = createRepeatingTask(lifecycle, 'takeReading', async () => {
    await dependencies.ready;
    const reading = await readPressure();
    const state = reduceBarometerState(store.getState(), reading);
    store.setState(state);
    if (!reading) return null;
    if (state.history.at(-1) === reading) saveReading(reading, state.history.at(-2)?.timestampMs);
    if (isLogging.getState() && state.tendency?.trend === 'falling fast') notifyOfFastFall(reading, state.tendency);
    return null;
  });

  const takeReadingWithFetch = createRepeatingTask(lifecycle, 'takeReadingWithFetch', async () => {
    await takeReading();
    const fix = location.store.getState();
    try {
      if (fix && !store.getState().latest) await forecasts.refreshForecast(fix).then(takeReading);
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
    }
    return null;
  });

  const updatePeriodicTask = createReconciler(lifecycle, 'setEnabled', () =>
    periodicTask.setEnabled(isLogging.getState()),
  );

  function applyLoggingSetting(): void {
    for (const unsubscribe of loggingSubscriptions) unsubscribe();
    void updatePeriodicTask();
    if (!isLogging.getState()) return;
    loggingSubscriptions = [
      // Android delivers no sensor events to a background app without a foreground service.
      location.requestBackgroundSession({ title: 'Barometer', needsFixes: false }),
      startInterval(clock, () => void takeReadingWithFetch(), LOGGING_INTERVAL_MS),
    ];
    void takeReadingWithFetch();
  }

  void settings.loaded.then(() => {
    isLogging.subscribe(applyLoggingSetting);
    applyLoggingSetting();
  });
  periodicTask.setHandler(async () => {
    await dependencies.ready;
    if (!isLogging.getState()) return;
    await takeReadingWithFetch();
    await Promise.all([persistence.flushOperations(), notifications.flushNotifications()]);
  });

  return { store, isLogging, takeReading, takeReadingWithFetch };
}
