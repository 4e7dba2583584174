import type { PushReceiver } from '../../src/platform/push-receiver';
import type { FakeContext } from './phone-host';

type MessageListener = Parameters<PushReceiver['subscribeToMessages']>[0];

export function createFakePushReceiver({ state }: FakeContext): {
  receiver: PushReceiver;
  deliverData(data: unknown): void;
} {
  const listeners = new Set<MessageListener>();
  return {
    deliverData: (data) => listeners.forEach((listener) => void listener(data)),
    receiver: {
      getDeviceToken: async () => state.getState().deviceToken,
      subscribeToDeviceToken: (listener) =>
        state.subscribe(({ deviceToken }, previous) => deviceToken !== previous.deviceToken && listener(deviceToken)),
      subscribeToMessages(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  };
}
