import { computeBearingDeg, computeDistanceM, SECOND_MS } from '@skipper/geo';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow } from '../../hooks/use-time';
import type { LiveFix } from '../../services/location/fix-filter';
import { getTargetMark, MAXIMUM_MARK_FIX_OFFSET_MS, type MobEvent, type MobMark } from '../../services/mob/mob-state';
import { computeAgeMs } from '../../services/runtime/time';

export interface MobGuidance {
  readonly mark: MobMark | undefined;
  readonly fix: LiveFix | null;
  /** The age of fix, when it is too old to steer by. */
  readonly staleFixAgeMs: number | null;
  readonly elapsedMs: number;
  readonly distanceM: number | null;
  readonly bearingDeg: number | null;
}

export function useMobGuidance(event: MobEvent): MobGuidance {
  const fix = useStore(useServices().location.store);
  const now = useNow(SECOND_MS / 2);
  const mark = getTargetMark(event);
  const target = mark?.position ?? null;
  const fixAgeMs = fix ? computeAgeMs(fix.measuredAt, now) : 0;
  return {
    mark,
    fix,
    staleFixAgeMs: fixAgeMs > MAXIMUM_MARK_FIX_OFFSET_MS ? fixAgeMs : null,
    elapsedMs: now.monotonicTimeMs - (mark?.markedAt ?? now).monotonicTimeMs,
    distanceM: fix && target && computeDistanceM(fix, target),
    bearingDeg: fix && target && computeBearingDeg(fix, target),
  };
}
