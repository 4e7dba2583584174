import type { Unsubscribe } from './subscription';

export interface Clock {
  /** UTC epoch time. The user or the network can change it in either direction. */
  getTimeMs(): number;
  /** Never decreases. Its origin changes with each process, and on Android it stops while the phone sleeps. */
  getMonotonicTimeMs(): number;
  /** IANA name of the phone's present zone. Cheap enough to call in every render. */
  getTimeZone(): string;
  /** Calls callback once after delayMs, also in the background while the process runs. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
  /** Keeps the CPU running. Android drops the lock when the app is swiped away, so holders repeat the call. */
  setWakeLock(isHeld: boolean): void;
  /** Resolves after pending touches, fixes and timers have been handled. Long computations await it between steps. */
  yieldControl(): Promise<void>;
}
