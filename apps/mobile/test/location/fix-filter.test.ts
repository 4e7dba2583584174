import { expect, test } from 'vitest';
import { createFixFilter } from '../../src/services/location/fix-filter';

// Each delivery is FIX_TIME@MONOTONIC_TIME or FIX_TIME@MONOTONIC_TIME@WALL_TIME, in seconds.
test.each([
  { name: 'a live stream', deliveries: '0@0 1@1 2@2', expected: '111' },
  { name: 'a cached first fix', deliveries: '-240@0 1@1', expected: '01' },
  { name: 'a repeated fix', deliveries: '0@0 0@1 0@2 3@3', expected: '1001' },
  { name: 'an out-of-order fix', deliveries: '5@5 3@6 5@7 8@8', expected: '1001' },
  { name: 'a batch of old fixes', deliveries: '-60@0 -59@0 -58@0 -57@0 -56@0', expected: '00000' },
  { name: 'one fix from the future', deliveries: '0@0 9000@1 2@2', expected: '101' },
  {
    name: 'a clock set back, with fixes that follow it',
    deliveries: '0@0 -3599@1@-3599 -3598@2@-3598',
    expected: '111',
  },
  {
    name: 'a clock an hour off GPS time',
    deliveries: '0@0@3600 1@1@3601 2@2@3602 3@3@3603 4@4.8@3604.8',
    expected: '00011',
  },
])('$name is accepted as $expected', ({ deliveries, expected }) => {
  const filterFix = createFixFilter();
  const results = deliveries.split(' ').map((text) => {
    const [timestampMs, monotonicTimeMs, timeMs = monotonicTimeMs] = text.split('@').map((seconds) => seconds * 1000);
    return filterFix({ lat: 50, lon: -5, accuracyM: 5, timestampMs }, { timeMs, monotonicTimeMs }) ? 1 : 0;
  });
  expect(results.join('')).toBe(expected);
});
