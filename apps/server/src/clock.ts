export interface Clock {
  /** Returns UTC as epoch milliseconds. */
  getTimeMs(): number;
}

export const systemClock: Clock = { getTimeMs: () => Date.now() };
