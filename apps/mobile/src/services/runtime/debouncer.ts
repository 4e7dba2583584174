/** Returns a filter whose output takes the value of its input once that has been steady for the matching delay. */
export function createDebouncer(delays: {
  riseDelayMs: number;
  fallDelayMs: number;
}): (input: boolean, timeMs: number) => boolean {
  let output = false;
  let changedAtMs: number | null = null;
  return (input, timeMs) => {
    changedAtMs ??= timeMs;
    if (timeMs - changedAtMs >= (input ? delays.riseDelayMs : delays.fallDelayMs)) output = input;
    if (input === output) changedAtMs = null;
    return output;
  };
}
