import { computeCrossTrackDistanceNm, SECOND_MS } from '@skipper/geo';
import { useMemo } from 'react';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow } from '../../hooks/use-time';
import { isFixCurrent } from '../../services/location/location-service';
import { computePassagePlan, type PassagePlan } from '../../services/navigation/passage-plan';
import { getActiveLeg, type ActiveLeg } from '../../services/navigation/passage-progress';

export interface LivePlan extends PassagePlan {
  readonly activeLeg: ActiveLeg;
  /** Starboard of the leg is positive. */
  readonly crossTrackNm: number;
  readonly sogKn: number | null;
  readonly hasCurrentFix: boolean;
}

/** The rest of the passage that is under way, measured from the boat. null before the first fix. */
export function useLivePlan(): LivePlan | null {
  const { passage, progress, fix, smoothedSogKn } = useStore(useServices().passageMonitor.store);
  const now = useNow(5 * SECOND_MS);
  const hasCurrentFix = fix !== null && isFixCurrent(fix, now);
  return useMemo(() => {
    const activeLeg = passage && progress && getActiveLeg(passage.waypoints, progress);
    if (!activeLeg || !fix) return null;
    const sogKn = hasCurrentFix ? smoothedSogKn : null;
    const start = { position: fix, firstIndex: activeLeg.index, timeMs: fix.timestampMs, speedKn: sogKn };
    const crossTrackNm = computeCrossTrackDistanceNm(activeLeg.from, activeLeg.to, fix);
    return { ...computePassagePlan(passage.waypoints, start), activeLeg, crossTrackNm, sogKn, hasCurrentFix };
  }, [passage, progress, fix, smoothedSogKn, hasCurrentFix]);
}
