import type { PressureSensor } from '../pressure-sensor';
import { createUnsubscribe } from './subscriptions';

export function createNativePressureSensor(loadSensors: () => typeof import('expo-sensors')): PressureSensor {
  return {
    isAvailable: async () => loadSensors().Barometer.isAvailableAsync(),
    subscribeToPressure: (listener) =>
      createUnsubscribe(loadSensors().Barometer.addListener(({ pressure }) => listener(pressure))),
  };
}
