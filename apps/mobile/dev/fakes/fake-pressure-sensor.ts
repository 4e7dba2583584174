import type { PressureSensor } from '../../src/platform/pressure-sensor';
import type { FakeContext } from './phone-host';

export function createFakePressureSensor({ state }: FakeContext): PressureSensor {
  return {
    isAvailable: async () => state.getState().pressureHpa !== null,
    subscribeToPressure(listener) {
      let isSubscribed = true;
      queueMicrotask(() => {
        const { pressureHpa } = state.getState();
        if (isSubscribed && pressureHpa !== null) listener(pressureHpa);
      });
      return () => void (isSubscribed = false);
    },
  };
}
