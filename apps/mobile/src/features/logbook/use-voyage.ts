export function useVoyage(voyageId: string): AsyncValue<Voyage | null> {
  const { voyages } = useServices();
  return useLiveQuery(useMemo(() => voyages.queryVoyage(voyageId), [voyages, voyageId]));
}

export function useVoyageList(): AsyncValue<Voyage[]> {
  const { voyages } = useServices();
  return useLiveQuery(useMemo(() => voyages.queryVoyages(), [voyages]));
}

/** undefined until the outline of voyageId has loaded. */
export function useTrackOutline(voyageId: string): TrackSegments | undefined {
  const { voyages } = useServices();
  const { value, isLoading } = useLiveQuery(useMemo(() => voyages.queryOutline(voyageId), [voyages, voyageId]));
  return isLoading ? undefined : value;
}
