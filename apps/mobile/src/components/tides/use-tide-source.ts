import { computeDistanceNm, roundNumber, type Position } from '@skipper/geo';
import type { TideSource, TideSourceReference } from '@skipper/tides';
import { useEffect, useId, useMemo, useState } from 'react';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';

interface TideSourceState {
  readonly reference: TideSourceReference | null;
  /** null while loading, with no reference, and when the source no longer exists. */
  readonly source: TideSource | null;
  readonly isLoading: boolean;
  readonly hasFailed: boolean;
}

export interface TideSourceFieldState extends TideSourceState {
  /** The field follows the skipper's present source, which was picked for another purpose. */
  readonly isInherited: boolean;
  openPicker(): void;
}

export function useTideSource(reference: TideSourceReference | null): TideSourceState {
  const { tideSources } = useServices();
  const { kind, id } = reference ?? {};
  const query = useMemo(() => tideSources.createSourceQuery(kind && id ? { kind, id } : null), [tideSources, kind, id]);
  const { value, isLoading, hasFailed } = useLiveQuery(query);
  return { reference, source: isLoading ? null : (value ?? null), isLoading, hasFailed };
}

/** The selected source, or null when loading it would evaluate the station asset. */
export function useCachedTideSource(): TideSource | null {
  const { requiresStationAsset, selection, stationCache } = useServices().tideSources;
  const reference = useStore(selection);
  return useTideSource(useStore(stationCache, () => requiresStationAsset(reference)) ? null : reference).source;
}

/** The state of a TideSourceField: the picked source, or else defaultReference, or else the skipper's present source. */
export function useTideSourceField(defaultReference?: TideSourceReference): TideSourceFieldState {
  const { tideSources } = useServices();
  const navigation = useAppNavigation();
  const requestId = useId();
  const selection = useStore(tideSources.selection);
  const [pickedReference, setPickedReference] = useState<TideSourceReference>();
  useEffect(
    () => tideSources.subscribeToPicks((pick) => pick.requestId === requestId && setPickedReference(pick.reference)),
    [tideSources, requestId],
  );
  const ownReference = pickedReference ?? defaultReference;
  return {
    ...useTideSource(ownReference ?? selection),
    isInherited: !ownReference,
    openPicker: () => navigation.navigate('TideSourcePicker', { requestId }),
  };
}

/** Returns the distance from the last fix, and re-renders only when it changes by 0.1 nm. */
export function useStationDistanceNm(station: Position | null): number | null {
  return useStore(
    useServices().location.store,
    (fix) => fix && station && roundNumber(computeDistanceNm(fix, station), 1),
  );
}
