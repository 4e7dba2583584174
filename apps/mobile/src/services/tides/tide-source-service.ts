import {
  createAlmanacSource,
  createStationSource,
  loadTideStations,
  TIDE_DATA_VERSION,
  type TideSource,
  type TideSourceReference,
  type TideStation,
} from '@skipper/tides';
import * as v from 'valibot';
import type { LiveQuery } from '../../db/database';
import type { CoreServices } from '../create-core-services';
import { createEventChannel, type Subscribe } from '../runtime/event-channel';
import type { ReadonlyStore } from '../runtime/store';
import type { AlmanacRepository } from './almanac-repository';

const MAXIMUM_CACHED_STATION_COUNT = 16;

interface SourcePick {
  /** Identifies the field that opened the picker. Absent when the skipper changes the present source. */
  readonly requestId?: string;
  readonly reference: TideSourceReference;
}

export interface TideSourceService {
  /** The skipper's present source. Only the skipper's own pick sets it, however near a station is. */
  readonly selection: ReadonlyStore<TideSourceReference | null>;
  /** Stored copies of the stations in use, which loadSource reads without evaluating the station asset. */
  readonly stationCache: ReadonlyStore<{ readonly stations: readonly TideStation[] } | null>;
  readonly favoriteStationIds: ReadonlyStore<readonly string[]>;
  readonly subscribeToPicks: Subscribe<SourcePick>;
  /** A pick with a requestId also becomes the selection while there is none. */
  pickSource(pick: SourcePick): void;
  toggleFavorite(stationId: string): void;
  /** True when loadSource would evaluate the station asset, which Home must not do. Changes with stationCache. */
  requiresStationAsset(reference: TideSourceReference | null): boolean;
  /** Resolves to null when the source no longer exists. */
  loadSource(reference: TideSourceReference | null): Promise<TideSource | null>;
  createSourceQuery(reference: TideSourceReference | null): LiveQuery<TideSource | null>;
}

export function createTideSourceService(
  dependencies: Pick<CoreServices, 'lifecycle' | 'settings'> & { tideAlmanacs: AlmanacRepository },
): TideSourceService {
  const { lifecycle, settings, tideAlmanacs } = dependencies;
  const picks = createEventChannel<SourcePick>(lifecycle, 'tide source pick');
  const selection = settings.defineSetting<TideSourceReference | null>({
    key: 'tideSource',
    scope: 'user',
    schema: v.nullable(v.object({ kind: v.picklist(['station', 'almanac']), id: v.string() })),
    defaultValue: null,
    description: 'tide station',
  });
  const stationCache = settings.defineSetting({
    key: 'tideStationCache',
    scope: 'device',
    schema: v.nullable(
      v.object({ dataVersion: v.literal(TIDE_DATA_VERSION), stations: v.array(v.custom<TideStation>(Boolean)) }),
    ),
    defaultValue: null,
    description: 'tide station',
  });
  const favoriteStationIds = settings.defineSetting({
    key: 'favoriteTideStationIds',
    scope: 'user',
    schema: v.array(v.string()),
    defaultValue: [],
    description: 'favourite stations',
  });

  const findCachedStation = (stationId: string): TideStation | undefined =>
    stationCache.getState()?.stations.find(({ id }) => id === stationId);

  /** Evicts the oldest entry other than the selected station. */
  function cacheStation(station: TideStation): void {
    const stations = [...(stationCache.getState()?.stations ?? []), station];
    if (stations.length > MAXIMUM_CACHED_STATION_COUNT) {
      const evictedIndex = stations.findIndex(({ id }) => id !== selection.getState()?.id);
      stations.splice(evictedIndex, 1);
    }
    stationCache.setValue({ dataVersion: TIDE_DATA_VERSION, stations });
  }

  async function loadStation(stationId: string): Promise<TideStation | undefined> {
    const station = findCachedStation(stationId) ?? (await loadTideStations()).find(({ id }) => id === stationId);
    if (station && !findCachedStation(stationId)) cacheStation(station);
    return station;
  }

  async function loadSource(reference: TideSourceReference | null): Promise<TideSource | null> {
    if (!reference) return null;
    if (reference.kind === 'almanac') {
      const almanac = await tideAlmanacs.findAlmanac(reference.id);
      return almanac ? createAlmanacSource(almanac) : null;
    }
    const station = await loadStation(reference.id);
    return station ? createStationSource(station) : null;
  }

  return {
    selection,
    stationCache,
    favoriteStationIds,
    loadSource,
    requiresStationAsset: (reference) => reference?.kind === 'station' && !findCachedStation(reference.id),
    subscribeToPicks: picks.addListener,
    pickSource(pick) {
      if (pick.requestId === undefined || !selection.getState()) {
        selection.setValue(pick.reference);
        lifecycle.runTask('loadSource', () => loadSource(pick.reference));
      }
      picks.emitEvent(pick);
    },
    toggleFavorite(stationId) {
      const stationIds = favoriteStationIds.getState();
      favoriteStationIds.setValue(
        stationIds.includes(stationId) ? stationIds.filter((id) => id !== stationId) : [...stationIds, stationId],
      );
    },
    createSourceQuery: (reference) => ({
      loadResult: () => loadSource(reference),
      subscribeToChanges: tideAlmanacs.almanacsQuery.subscribeToChanges,
    }),
  };
}
