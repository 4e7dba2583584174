import { SECOND_MS } from '@skipper/geo';
import type { TcpClient, TcpListener } from '../../src/platform/tcp-client';
import type { FakeContext } from './phone-host';

const TRANSDUCER_OFFSET_M = 0.5;

export function appendChecksum(sentence: string): string {
  const checksum = [...sentence.slice(1)].reduce((sum, character) => sum ^ character.charCodeAt(0), 0);
  return `${sentence}*${checksum.toString(16).padStart(2, '0').toUpperCase()}`;
}

/** A boat's Wi-Fi gateway that answers at every address while isGatewayOnline. It opens no real socket. */
export function createFakeTcpClient({ state, time }: FakeContext): { client: TcpClient; sendText(text: string): void } {
  const listeners = new Set<TcpListener>();

  function closeConnections(): void {
    for (const listener of [...listeners]) if (listeners.delete(listener)) listener.onClose();
  }

  const sendText = (text: string): void =>
    listeners.forEach((listener) => listener.onData(new TextEncoder().encode(text)));

  function sendReadings(): void {
    time.startTimer(sendReadings, SECOND_MS);
    if (listeners.size === 0 || !state.getState().isGatewayOnline) return;
    const { boat, sounderDepthM, windSpeedKn } = state.getState();
    const sentences = [
      sounderDepthM !== null && `$SDDPT,${sounderDepthM},${TRANSDUCER_OFFSET_M},`,
      windSpeedKn !== null && `$WIMWV,0,T,${windSpeedKn},N,A`,
      boat.headingDeg !== null && `$HCHDT,${boat.headingDeg.toFixed(1)},T`,
    ];
    for (const sentence of sentences) if (sentence) sendText(`${appendChecksum(sentence)}\r\n`);
  }

  sendReadings();
  state.subscribe(
    ({ isGatewayOnline }, previous) => previous.isGatewayOnline && !isGatewayOnline && closeConnections(),
  );
  return {
    sendText,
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
