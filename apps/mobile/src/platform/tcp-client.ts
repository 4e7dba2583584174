import type { Unsubscribe } from './subscription';

export interface TcpAddress {
  readonly host: string;
  readonly port: number;
}

export interface TcpListener {
  onConnect(): void;
  onData(bytes: Uint8Array): void;
  /** Called once, also after a failed or timed-out connection attempt, unless the caller closed the socket. */
  onClose(): void;
}

export interface TcpClient {
  /** Connects over Wi-Fi. The returned function closes the socket. */
  openSocket(address: TcpAddress, listener: TcpListener): Unsubscribe;
}
