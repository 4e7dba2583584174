import { SECOND_MS } from '@skipper/geo';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import type { TcpAddress } from '../../platform/tcp-client';
import { createNmeaReader, type NmeaValues } from './nmea-reader';

const RECONNECT_DELAY_MS = 5 * SECOND_MS;
/** A gateway that loses power leaves the socket open and silent. */
const SILENCE_TIMEOUT_MS = 15 * SECOND_MS;

interface GatewayListener {
  onConnectionChange(isConnected: boolean): void;
  onValues(values: NmeaValues): void;
}

/** Stays connected to address until the returned function is called. */
export function connectToGateway(
  { clock, tcpClient }: Pick<Platform, 'clock' | 'tcpClient'>,
  address: TcpAddress,
  listener: GatewayListener,
): Unsubscribe {
  let closeSocket: Unsubscribe | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let hasReceivedData = false;

  function scheduleCheck(delayMs: number): void {
    cancelTimer?.();
    hasReceivedData = false;
    cancelTimer = clock.startTimer(() => (hasReceivedData ? scheduleCheck(SILENCE_TIMEOUT_MS) : openSocket()), delayMs);
  }

  function openSocket(): void {
    const readChunk = createNmeaReader();
    closeSocket?.();
    listener.onConnectionChange(false);
    scheduleCheck(SILENCE_TIMEOUT_MS);
    closeSocket = tcpClient.openSocket(address, {
      onConnect: () => listener.onConnectionChange(true),
      onData(bytes) {
        hasReceivedData = true;
        for (const values of readChunk(bytes)) listener.onValues(values);
      },
      onClose() {
        listener.onConnectionChange(false);
        scheduleCheck(RECONNECT_DELAY_MS);
      },
    });
  }

  openSocket();
  return () => {
    cancelTimer?.();
    closeSocket?.();
  };
}
