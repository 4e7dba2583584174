import type { Unsubscribe } from './subscription';

export interface PressureSensor {
  isAvailable(): Promise<boolean>;
  /** May never call listener. Subscribe for each sample: Android drops the sensor when the activity pauses. */
  subscribeToPressure(listener: (pressureHpa: number) => void): Unsubscribe;
}
