import { useMemo } from 'react';
import { useLiveQuery, type AsyncValue } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import type { TrackSegments } from '../../services/voyages/track-repository';
import type { Voyage } from '../../services/voyages/voyage-service';

export function useVoyage(voyageId: string): AsyncValue<Voyage | null> {
  const { voyages } = useServices();
  return useLiveQuery(useMemo(() => voyages.queryVoyage(voyageId), [voyages, voyageId]));
}

export function useVoyageList(): AsyncValue<Voyage[]> {
  const { voyages } = useServices();
  return useLiveQuery(useMemo(() => voyages.queryVoyages(), [voyages]));
}

/** undefined until the outline of voyageId has loaded. */
export function useTrackOutline(voyageId: string, maximumChunkCount?: number): TrackSegments | undefined {
  const { voyages } = useServices();
  const { value, isLoading } = useLiveQuery(
    useMemo(() => voyages.queryOutline(voyageId, maximumChunkCount), [voyages, voyageId, maximumChunkCount]),
  );
  return isLoading ? undefined : value;
}
