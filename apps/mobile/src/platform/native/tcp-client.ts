import type { TcpClient } from '../tcp-client';

const CONNECT_TIMEOUT_MS = 5000;

export function createNativeTcpClient(
  loadTcpSocket: () => typeof import('react-native-tcp-socket').default,
): TcpClient {
  return {
    openSocket({ host, port }, listener) {
      let isOpen = true;
      // Android would otherwise route over mobile data, because a boat's Wi-Fi has no internet access.
      const options = { host, port, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS } as const;
      const socket = loadTcpSocket().createConnection(options, () => {
        if (isOpen) listener.onConnect();
      });

      function closeSocket(): void {
        isOpen = false;
        socket.destroy();
      }

      function handleClose(): void {
        if (!isOpen) return;
        closeSocket();
        listener.onClose();
      }

      socket.on('data', (data) => {
        if (isOpen && typeof data !== 'string') listener.onData(data);
      });
      socket.on('error', handleClose);
      socket.on('close', handleClose);
      return closeSocket;
    },
  };
}
