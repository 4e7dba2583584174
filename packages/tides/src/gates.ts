import { DAY_MS, MINUTE_MS, roundToMinuteMs, type TimeRange } from '@skipper/geo';
import { MINIMUM_CYCLE_MS } from './almanac';
import { computeClearance, computeLimitHeightM, type ClearanceLimit } from './clearance';
import { CURVE_STEP_MS } from './curve';
import type { ExtremeType, TideHeight } from './extremes';
import { findHeightBounds, type TideSource } from './tide-source';
import { clipRange, mergeRanges, padRange, subtractRanges } from './time-ranges';

export const MAXIMUM_RULE_OFFSET_MIN = 12 * 60;
/** Bounds the interpolation error of a curve. A sample this close to the limit is evaluated again exactly. */
export const CURVE_TOLERANCE_M = 0.005;

/** A pilot book's rule, such as "HW Dover −0:40 to +2:00". */
export interface TimeRule {
  readonly kind: 'rule';
  readonly extremeType: ExtremeType;
  /** Negative before the extreme. */
  readonly startOffsetMin: number;
  readonly endOffsetMin: number;
}

export type GateCondition = ClearanceLimit | TimeRule;

export interface Gate {
  readonly condition: GateCondition;
  /** null when the source no longer exists. */
  readonly source: TideSource | null;
}

/** The gate is open from startMs to endMs, both included. */
export interface GateWindow extends TimeRange {
  /** false when the window is cut by the requested range or by missing data, so the gate does not open at startMs. */
  readonly isStartKnown: boolean;
  readonly isEndKnown: boolean;
}

/** Both lists are in time order. The gate is closed at any other time in `range`. */
export interface GateSchedule {
  readonly range: TimeRange;
  readonly windows: readonly GateWindow[];
  readonly unknownRanges: readonly TimeRange[];
}

interface GateRanges {
  readonly openRanges: readonly TimeRange[];
  readonly knownRanges: readonly TimeRange[];
}

function findLimitRanges(limit: ClearanceLimit, source: TideSource, range: TimeRange): GateRanges {
  const { allowanceM } = source;
  const limitHeightM = computeLimitHeightM(limit, allowanceM);
  const direction = limit.kind === 'depth' ? 1 : -1;
  const { startMs, values } = source.sampleCurve(padRange(range, CURVE_STEP_MS));
  // Only a harmonic curve is interpolated between samples; a half-cosine curve equals predictHeightM.
  const getExactHeightM = (index: number): number =>
    (source.isCurveApproximate ? values[index] : source.predictHeightM(startMs + index * CURVE_STEP_MS))!;
  const openRanges: TimeRange[] = [];
  let openedMs: number | null = null;
  // The index past the last sample closes a window that is still open.
  for (let index = 0, sampleCount = values.length; index <= sampleCount; index++) {
    const timestampMs = startMs + index * CURVE_STEP_MS;
    const surplusM = ((values[index] ?? NaN) - limitHeightM) * direction;
    const isOpen =
      surplusM > CURVE_TOLERANCE_M ||
      (surplusM > -CURVE_TOLERANCE_M && computeClearance(limit, getExactHeightM(index), allowanceM).isSufficient);
    if (isOpen) {
      openedMs ??= timestampMs;
    } else if (openedMs !== null) {
      openRanges.push({ startMs: openedMs, endMs: timestampMs - CURVE_STEP_MS });
      openedMs = null;
    }
  }
  const knownRanges = source.coverage.map((coveredRange) => ({
    startMs: Math.ceil(coveredRange.startMs / CURVE_STEP_MS) * CURVE_STEP_MS,
    endMs: Math.floor(coveredRange.endMs / CURVE_STEP_MS) * CURVE_STEP_MS,
  }));
  return { openRanges, knownRanges };
}

function findRuleRanges(rule: TimeRule, source: TideSource, range: TimeRange): GateRanges {
  const { extremeType, startOffsetMin, endOffsetMin } = rule;
  if (!(
    -MAXIMUM_RULE_OFFSET_MIN <= startOffsetMin &&
    startOffsetMin < endOffsetMin &&
    endOffsetMin <= MAXIMUM_RULE_OFFSET_MIN
  )) {
    throw new RangeError(
      `startOffsetMin=${startOffsetMin} must be below endOffsetMin=${endOffsetMin}, both within ±${MAXIMUM_RULE_OFFSET_MIN}`,
    );
  }
  const [startOffsetMs, endOffsetMs] = [startOffsetMin * MINUTE_MS, endOffsetMin * MINUTE_MS];
  const timesMs = source
    .findExtremes(padRange(range, DAY_MS))
    .filter(({ type }) => type === extremeType)
    .map(({ timestampMs }) => roundToMinuteMs(timestampMs));
  const openRanges = mergeRanges(
    timesMs.map((timeMs) => ({ startMs: timeMs + startOffsetMs, endMs: timeMs + endOffsetMs })),
  );
  // These ranges hold no unlisted extreme. A time is known when every extreme that could open the gate lies in one.
  const completeRanges = mergeRanges([
    ...source.coverage,
    ...timesMs.map((timeMs) => padRange({ startMs: timeMs, endMs: timeMs }, MINIMUM_CYCLE_MS)),
  ]);
  const knownRanges = completeRanges.map(({ startMs, endMs }) => ({
    startMs: startMs + endOffsetMs,
    endMs: endMs + startOffsetMs,
  }));
  return { openRanges, knownRanges };
}

/** A depth or a bridge is tested every CURVE_STEP_MS, so its windows are rounded inward. A rule is exact to the minute. */
export function findGateSchedule({ condition, source }: Gate, range: TimeRange): GateSchedule {
  if (!source) return { range, windows: [], unknownRanges: [range] };
  const { openRanges, knownRanges } =
    condition.kind === 'rule' ? findRuleRanges(condition, source, range) : findLimitRanges(condition, source, range);
  const isTransition = (timestampMs: number): boolean =>
    containsTime(range, timestampMs) &&
    (condition.kind === 'rule' ||
      knownRanges.some(({ startMs, endMs }) => startMs < timestampMs && timestampMs < endMs));
  return {
    range,
    windows: openRanges
      .filter(({ startMs, endMs }) => endMs >= range.startMs && startMs <= range.endMs)
      .map((openRange) => ({
        ...clipRange(openRange, range),
        isStartKnown: isTransition(openRange.startMs),
        isEndKnown: isTransition(openRange.endMs),
      })),
    unknownRanges: subtractRanges(range, [...knownRanges, ...openRanges]),
  };
}

function containsTime({ startMs, endMs }: TimeRange, timestampMs: number): boolean {
  return startMs <= timestampMs && timestampMs <= endMs;
}

export type GateStatus =
  | { readonly state: 'open'; readonly window: GateWindow }
  /** nextWindow is null when none opens before knownUntilMs, where the data or the schedule ends. */
  | { readonly state: 'closed'; readonly nextWindow: GateWindow | null; readonly knownUntilMs: number }
  | { readonly state: 'unknown' };

export function getGateStatus({ range, windows, unknownRanges }: GateSchedule, timestampMs: number): GateStatus {
  const window = windows.find(({ endMs }) => endMs >= timestampMs);
  if (window && window.startMs <= timestampMs) return { state: 'open', window };
  const unknownRange = unknownRanges.find(({ endMs }) => endMs >= timestampMs);
  if (!containsTime(range, timestampMs) || (unknownRange && unknownRange.startMs <= timestampMs))
    return { state: 'unknown' };
  const knownUntilMs = unknownRange?.startMs ?? range.endMs;
  return { state: 'closed', nextWindow: window && window.startMs <= knownUntilMs ? window : null, knownUntilMs };
}

/** Returns the most favourable tide in the parts of range that source covers, or null when it covers none. */
export function findLeastShortfall(
  limit: ClearanceLimit,
  source: TideSource,
  range: TimeRange,
): (TideHeight & { readonly shortfallM: number }) | null {
  const candidates = source.coverage
    .map((coveredRange) => clipRange(coveredRange, range))
    .filter(({ startMs, endMs }) => startMs <= endMs)
    .map((part) => {
      const { timestampMs, heightM } = findHeightBounds(source, part)![limit.kind === 'depth' ? 'highest' : 'lowest'];
      return { timestampMs, heightM, shortfallM: computeClearance(limit, heightM, source.allowanceM).shortfallM };
    });
  return candidates.sort((left, right) => left.shortfallM - right.shortfallM)[0] ?? null;
}
