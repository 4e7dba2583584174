/** A system job that wakes or starts the process about every 15 min. */
export interface PeriodicTask {
  /** Called synchronously at start-up. The job lasts until the handler's promise settles. */
  setHandler(handler: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}
