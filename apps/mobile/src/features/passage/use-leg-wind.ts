import { computeDistanceNm, MINUTE_MS, type Position, type TimeRange } from '@skipper/geo';
import { useMemo, useState } from 'react';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import type { Leg } from '../../services/navigation/passage-plan';
import { findLegWind, type LegWind } from '../../services/planning/leg-wind';

const TIME_TOLERANCE_MS = 5 * MINUTE_MS;
const POSITION_TOLERANCE_NM = 0.1;

type TimedLeg = TimeRange & { readonly from: Position; readonly to: Position };

function areLegsSimilar(left: TimedLeg | null, right: TimedLeg | null): boolean {
  if (!left || !right) return left === right;
  return (
    computeDistanceNm(left.to, right.to) === 0 &&
    computeDistanceNm(left.from, right.from) < POSITION_TOLERANCE_NM &&
    Math.max(Math.abs(left.startMs - right.startMs), Math.abs(left.endMs - right.endMs)) < TIME_TOLERANCE_MS
  );
}

/** Samples the wind again only when the leg changes by more than the tolerances, not with each fix. */
export function useLegWind(leg: Leg | null, to: Position): LegWind | null {
  const { windOutlook } = useServices();
  const timedLeg = leg?.arrivalMs
    ? { from: leg.from, to, startMs: leg.arrivalMs - (leg.durationMs ?? 0), endMs: leg.arrivalMs }
    : null;
  const [sampledLeg, setSampledLeg] = useState(timedLeg);
  if (!areLegsSimilar(sampledLeg, timedLeg)) setSampledLeg(timedLeg);
  const { value } = useLiveQuery(
    useMemo(
      () => ({
        subscribeToChanges: windOutlook.subscribeToChanges,
        loadResult: async () => sampledLeg && { to: sampledLeg.to, wind: await findLegWind(windOutlook, sampledLeg) },
      }),
      [windOutlook, sampledLeg],
    ),
  );
  // A recycled list row holds the result of another leg until its query resolves.
  return timedLeg && value && computeDistanceNm(value.to, to) === 0 ? value.wind : null;
}
