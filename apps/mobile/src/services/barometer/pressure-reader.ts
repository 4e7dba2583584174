import * as v from 'valibot';
import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import { withTimeout } from '../runtime/time';
import type { Setting } from '../settings/settings-service';

const SAMPLE_TIMEOUT_MS = 5000;

/** Each read gives null when the phone has no sensor or it does not answer in time, and never rejects. */
export interface PressureReader {
  /** Added to every sensor reading. */
  readonly offsetHpa: Setting<number>;
  readRawPressureHpa(): Promise<number | null>;
  readPressureHpa(): Promise<number | null>;
}

export function createPressureReader({
  platform,
  settings,
}: Pick<CoreServices, 'platform' | 'settings'>): PressureReader {
  const { clock, pressureSensor } = platform;
  const offsetHpa = settings.defineSetting({
    key: 'pressureOffsetHpa',
    scope: 'device',
    schema: v.number(),
    defaultValue: 0,
  });

  async function readRawPressureHpa(): Promise<number | null> {
    let unsubscribe: Unsubscribe | undefined;
    try {
      if (!(await pressureSensor.isAvailable())) return null;
      const sample = new Promise<number>((resolve) => (unsubscribe = pressureSensor.subscribeToPressure(resolve)));
      return await withTimeout(clock, sample, SAMPLE_TIMEOUT_MS);
    } catch {
      return null;
    } finally {
      unsubscribe?.();
    }
  }

  return {
    offsetHpa,
    readRawPressureHpa,
    async readPressureHpa() {
      const rawPressureHpa = await readRawPressureHpa();
      return rawPressureHpa === null ? null : rawPressureHpa + offsetHpa.getState();
    },
  };
}
