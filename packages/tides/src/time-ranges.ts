import type { TimeRange } from '@skipper/geo';

export function padRange({ startMs, endMs }: TimeRange, paddingMs: number): TimeRange {
  return { startMs: startMs - paddingMs, endMs: endMs + paddingMs };
}

/** Returns the union of ranges, in time order. Inverted ranges are dropped. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: { startMs: number; endMs: number }[] = [];
  for (const { startMs, endMs } of [...ranges].sort((left, right) => left.startMs - right.startMs)) {
    if (endMs < startMs) continue;
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startMs <= lastRange.endMs) lastRange.endMs = Math.max(lastRange.endMs, endMs);
    else mergedRanges.push({ startMs, endMs });
  }
  return mergedRanges;
}

/** Returns the parts of range that lie outside every excluded range. */
export function subtractRanges(range: TimeRange, excludedRanges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges = mergeRanges(excludedRanges);
  return [-Infinity, ...mergedRanges.map(({ endMs }) => endMs)]
    .map((startMs, index) => ({ startMs, endMs: mergedRanges[index]?.startMs ?? Infinity }))
    .filter(({ startMs, endMs }) => startMs < range.endMs && endMs > range.startMs)
    .map((gap) => clipRange(gap, range));
}

export function clipRange({ startMs, endMs }: TimeRange, bounds: TimeRange): TimeRange {
  return { startMs: Math.max(startMs, bounds.startMs), endMs: Math.min(endMs, bounds.endMs) };
}
