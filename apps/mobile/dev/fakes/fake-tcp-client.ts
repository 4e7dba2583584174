import type { TcpClient, TcpListener } from '../../src/platform/tcp-client';
import type { FakeContext } from './phone-host';

/** A boat's Wi-Fi gateway that answers at every address while isGatewayOnline. It opens no real socket. */
export function createFakeTcpClient({ state }: FakeContext): { client: TcpClient; sendText(text: string): void } {
  const listeners = new Set<TcpListener>();

  function closeConnections(): void {
    for (const listener of [...listeners]) if (listeners.delete(listener)) listener.onClose();
  }

  state.subscribe(
    ({ isGatewayOnline }, previous) => previous.isGatewayOnline && !isGatewayOnline && closeConnections(),
  );
  return {
    sendText: (text) => listeners.forEach((listener) => listener.onData(new TextEncoder().encode(text))),
    client: {
      openSocket(_address, listener) {
        listeners.add(listener);
        queueMicrotask(() => {
          if (!state.getState().isGatewayOnline) closeConnections();
          if (listeners.has(listener)) listener.onConnect();
        });
        return () => listeners.delete(listener);
      },
    },
  };
}
