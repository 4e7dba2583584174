import type { Fix } from '@skipper/geo';
import type { Instant } from '../runtime/time';

const MAXIMUM_DELIVERY_DELAY_MS = 15_000;
/** Fixes that must arrive in step with their timestamps before the phone's clock is taken to be the wrong one. */
const SKEW_CONFIRMATION_COUNT = 3;
const CLOCK_JITTER_MS = 100;

export interface LiveFix extends Fix {
  /** When the position was measured, on the phone's clocks. timestampMs equals measuredAt.timeMs. */
  readonly measuredAt: Instant;
}

function hasValidValues({ lat, lon, accuracyM, timestampMs }: Fix): boolean {
  // Receivers report 0°, 0° when they have no solution.
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return hasPosition && accuracyM >= 0 && Number.isFinite(accuracyM + timestampMs);
}

/**
 * Creates a filter that returns null for an invalid, cached, repeated or out-of-order fix. Timestamps may follow the
 * phone's wall clock or GPS time, and the wall clock may be wrong or may change.
 */
export function createFixFilter(): (fix: Fix, now: Instant) => LiveFix | null {
  let lastDelivered = { timestampMs: NaN, monotonicTimeMs: NaN };
  let lastAccepted = { timestampMs: -Infinity, monotonicTimeMs: -Infinity };
  let inStepCount = 0;

  return (fix, now) => {
    const { timestampMs } = fix;
    if (!hasValidValues(fix) || timestampMs === lastDelivered.timestampMs) return null;
    const timestampStepMs = timestampMs - lastDelivered.timestampMs;
    const deliveryStepMs = now.monotonicTimeMs - lastDelivered.monotonicTimeMs;
    // Once the skew is confirmed, delivery may jitter as much as it may with a correct clock.
    const toleranceMs = Math.min(
      inStepCount >= SKEW_CONFIRMATION_COUNT ? Infinity : timestampStepMs / 2,
      MAXIMUM_DELIVERY_DELAY_MS,
    );
    const isInStep = timestampStepMs > 0 && Math.abs(timestampStepMs - deliveryStepMs) <= toleranceMs;
    inStepCount = isInStep ? inStepCount + 1 : 0;
    lastDelivered = { timestampMs, monotonicTimeMs: now.monotonicTimeMs };

    const delayMs = now.timeMs - timestampMs;
    const matchesWallClock = Math.abs(delayMs) <= MAXIMUM_DELIVERY_DELAY_MS;
    const monotonicTimeMs = now.monotonicTimeMs - (matchesWallClock ? delayMs : 0);
    const isNewer =
      timestampMs > lastAccepted.timestampMs || monotonicTimeMs > lastAccepted.monotonicTimeMs + CLOCK_JITTER_MS;
    if (matchesWallClock ? !isNewer : inStepCount < SKEW_CONFIRMATION_COUNT) return null;

    lastAccepted = { timestampMs, monotonicTimeMs };
    const ageMs = Math.max(0, now.monotonicTimeMs - monotonicTimeMs);
    const measuredAt = { timeMs: Math.round(now.timeMs - ageMs), monotonicTimeMs: now.monotonicTimeMs - ageMs };
    return { ...fix, timestampMs: measuredAt.timeMs, measuredAt };
  };
}
