import { computeDistanceNm, HOUR_MS, MINUTE_MS, type Position, type TimeRange } from '@skipper/geo';
import { CURVE_STEP_MS, type TideSource } from '@skipper/tides';
import { range as createSequence } from 'd3-array';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStayRange } from '../../components/planning/use-stay-range';
import { useActiveVessel } from '../../hooks/use-active-vessel';
import { useApproximatePosition } from '../../hooks/use-approximate-position';
import { useLiveQuery, type AsyncValue } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import { useSounderDepth } from '../../hooks/use-sounder-depth';
import { useStore } from '../../hooks/use-store';
import { computeAnchorOutlook, type AnchorOutlook, type WindPoint } from '../../services/planning/anchor-outlook';
import { resolveStay } from '../../services/planning/stay-service';

/** For this long an entered depth stays in its field and takes precedence over the sounder. */
export const RECENT_SOUNDING_AGE_MS = 10 * MINUTE_MS;
const NO_WIND_POINTS: readonly WindPoint[] = [];

export interface OutlookState {
  readonly outlook: AnchorOutlook;
  readonly position: Position | null;
  readonly isWindLoading: boolean;
  /** Set while the depth comes from the boat's instruments. */
  readonly sounderHint: string | undefined;
}

function useWindPoints(position: Position | null, range: TimeRange): AsyncValue<readonly WindPoint[]> {
  const { windOutlook } = useServices();
  const { endMs } = range;
  const startMs = Math.min(endMs, Math.ceil(range.startMs / CURVE_STEP_MS) * CURVE_STEP_MS);
  const query = useMemo(() => {
    async function loadResult(): Promise<readonly WindPoint[]> {
      if (!position) return NO_WIND_POINTS;
      const hoursMs = createSequence(Math.ceil(startMs / HOUR_MS) * HOUR_MS, endMs, HOUR_MS);
      const timesMs = [...new Set([startMs, ...hoursMs, endMs])];
      const samples = await windOutlook.sampleWinds(timesMs.map((timeMs) => ({ position, timeMs })));
      return timesMs.map((timestampMs, index) => ({ timestampMs, sample: samples[index] ?? null }));
    }
    return { loadResult, subscribeToChanges: windOutlook.subscribeToChanges };
  }, [windOutlook, position, startMs, endMs]);
  return useLiveQuery(query);
}

export function useOutlook(source: TideSource | null, { includesWind }: { includesWind: boolean }): OutlookState {
  const { anchor, instruments, location, stay } = useServices();
  const vessel = useActiveVessel();
  const range = useStayRange();
  const watch = useStore(anchor.store, (state) => state.watch);
  const boatPosition = useApproximatePosition();
  const position = watch ?? boatPosition;
  const storedStay = useStore(stay.store);
  const marginM = useStore(stay.marginM);
  const rodeM = useStore(location.store, (fix) => resolveStay(storedStay, watch, watch ?? fix).rodeM);
  const storedSounding = useStore(location.store, (fix) => resolveStay(storedStay, watch, watch ?? fix).sounding);
  const isEntryRecent =
    storedSounding && !storedSounding.sounder && range.startMs - storedSounding.measuredAtMs < RECENT_SOUNDING_AGE_MS;
  const sounder = useSounderDepth();
  const { depthM: sounderDepthM, hint: sounderHint } = (isEntryRecent ? null : sounder) ?? {};
  const hasOffset = instruments.getDepthOffset().source !== 'none';
  const liveSounding = useMemo(
    () =>
      sounderDepthM === undefined
        ? null
        : { depthM: sounderDepthM, measuredAtMs: range.startMs, sounder: { hasOffset } },
    [sounderDepthM, range, hasOffset],
  );
  const sounding = liveSounding ?? storedSounding;
  // Stored once a minute, so that the advice remains after the instruments are switched off.
  const storeLiveSounding = useEffectEvent(() => {
    if (liveSounding) stay.updateStay({ sounding: liveSounding });
  });
  useEffect(() => storeLiveSounding(), [liveSounding?.measuredAtMs]);
  const { value: windPoints = NO_WIND_POINTS, isLoading } = useWindPoints(includesWind ? position : null, range);
  const stationDistanceNm = position && source?.station ? computeDistanceNm(position, source.station) : null;
  const outlook = useMemo(
    () =>
      computeAnchorOutlook({ range, sounding, rodeM, marginM, vessel, watch, source, stationDistanceNm, windPoints }),
    [range, sounding, rodeM, marginM, vessel, watch, source, stationDistanceNm, windPoints],
  );
  return { outlook, position, sounderHint, isWindLoading: isLoading };
}
