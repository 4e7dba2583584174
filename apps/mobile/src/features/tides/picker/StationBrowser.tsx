import { computeDistanceNm, type Position } from '@skipper/geo';
import { searchStations, sortStationsByDistance } from '@skipper/tides';
import { useMemo, useState, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../../components/LoadFailureBanner';
import { LocationPrompt } from '../../../components/LocationPrompt';
import { ScrollingContent } from '../../../components/screen/ScreenBody';
import { ScreenList } from '../../../components/screen/ScreenList';
import { joinDetails } from '../../../format/details';
import { useAsyncValue } from '../../../hooks/use-async-value';
import { useServices } from '../../../hooks/use-services';
import { useStore } from '../../../hooks/use-store';
import { Banner } from '../../../ui/feedback/Banner';
import { Skeleton } from '../../../ui/feedback/Skeleton';
import { Column } from '../../../ui/layout/Stack';
import { Caption } from '../../../ui/text/Text';
import { SPACING_DP } from '../../../ui/theme/tokens';
import { StationMap } from './StationMap';
import { StationRow, type ListedStation } from './StationRow';

const MAXIMUM_ROW_COUNT = 100;
const NO_COVERAGE_DISTANCE_NM = 50;

interface StationBrowserProps {
  readonly loadStations: () => Promise<readonly ListedStation[]>;
  readonly query: string;
  readonly isMapShown: boolean;
  /** Shown when no station is near the boat or matches query. */
  readonly coverageText: string;
  readonly onSelect: (station: ListedStation) => void;
}

/** Returns the first position known since mounting, so that rows do not reorder under the skipper's finger. */
function useInitialPosition(): Position | null {
  const { store } = useServices().location;
  const hasFix = useStore(store, (fix) => fix !== null);
  return useMemo(() => (hasFix ? store.getState() : null), [hasFix, store]);
}

/** Lists the favourites and then the nearest stations, or shows them on a map. */
export function StationBrowser({
  loadStations,
  query,
  isMapShown,
  coverageText,
  onSelect,
}: StationBrowserProps): ReactNode {
  const { value: stations, hasFailed } = useAsyncValue(loadStations);
  const [initialFavoriteIds] = useState(useServices().tideSources.favoriteStationIds.getState);
  const boatPosition = useInitialPosition();
  const sortedStations = useMemo(
    () => (stations && boatPosition ? sortStationsByDistance(stations, boatPosition) : (stations ?? [])),
    [stations, boatPosition],
  );
  const rankedStations = useMemo(() => {
    const favoriteIds = new Set(initialFavoriteIds);
    return sortedStations
      .filter(({ id }) => favoriteIds.has(id))
      .concat(sortedStations.filter(({ id }) => !favoriteIds.has(id)));
  }, [sortedStations, initialFavoriteIds]);
  const matches = useMemo(() => searchStations(rankedStations, query), [rankedStations, query]);
  if (!stations) return <ScrollingContent>{hasFailed ? <LoadFailureBanner /> : <Skeleton />}</ScrollingContent>;
  const hasQuery = matches !== rankedStations;
  const [nearestStation] = sortedStations;
  if (isMapShown && matches.length > 0) {
    const initialStation = hasQuery ? matches[0] : boatPosition && nearestStation;
    return (
      <StationMap
        key={initialStation?.id}
        stations={matches}
        initialStation={initialStation ?? null}
        boatPosition={boatPosition}
        onSelect={onSelect}
      />
    );
  }
  const isOutsideCoverage =
    boatPosition && nearestStation && computeDistanceNm(boatPosition, nearestStation) > NO_COVERAGE_DISTANCE_NM;
  const header = (
    <Column style={{ paddingBottom: SPACING_DP.sm }}>
      <LocationPrompt reason="With your position, the nearest stations come first." />
      {isOutsideCoverage && <Banner tone="warning" title="No station near you" message={coverageText} />}
      <Caption>
        {joinDetails(
          initialFavoriteIds.length > 0 && 'Favourites first',
          boatPosition ? 'By distance from the boat' : 'No position yet, so by name',
        )}
      </Caption>
    </Column>
  );
  return (
    <ScreenList
      key={query}
      data={matches.slice(0, MAXIMUM_ROW_COUNT)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StationRow station={item} boatPosition={boatPosition} onSelect={onSelect} />}
      ListHeaderComponent={hasQuery ? null : header}
      ListEmptyComponent={<Banner title="No station matches" message={`Try a nearby port. ${coverageText}`} />}
      ListFooterComponent={
        matches.length > MAXIMUM_ROW_COUNT ? (
          <Caption align="center" style={{ padding: SPACING_DP.md }}>
            Search or use the map to find the others.
          </Caption>
        ) : null
      }
    />
  );
}
