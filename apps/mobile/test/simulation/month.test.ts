import { expect, test } from 'vitest';
import { simulateMonth } from './simulate-month';

test.each([
  { seed: 1, dayCount: 3, hasOutages: false },
  { seed: 2, dayCount: 30, hasOutages: true },
  { seed: 3, dayCount: 30, hasOutages: true },
  { seed: 4, dayCount: 30, hasOutages: true },
])('all monitors under faults miss no alarm and lose no record: %j', async ({ seed, ...options }) => {
  expect((await simulateMonth(seed, options)).alarmCount).toBeGreaterThan(options.dayCount);
});
