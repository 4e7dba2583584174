import { computeDistanceNm, normalizeSearchText, type Position } from '@skipper/geo';
import type { Station } from './types';

const MAXIMUM_QUERY_LENGTH = 200;

/** Returns the words of text without case, accents or punctuation, each preceded by one space. */
export function createSearchText(text: string): string {
  const letters = normalizeSearchText(text).replace(/['`‘’ʻʼ]/g, '');
  return ` ${letters}`.replace(/[\s!-/:-@[-_{-~\u2010-\u2015]+/g, ' ').trimEnd();
}

/**
 * Returns the stations that contain every word of query: first those whose name starts with the query, then those in
 * which each word of it starts a word, then the rest. Each group keeps the order of stations.
 */
export function searchStations<Result extends Station>(stations: readonly Result[], query: string): readonly Result[] {
  const queryText = createSearchText(query.slice(0, MAXIMUM_QUERY_LENGTH));
  if (queryText === '') return stations;
  const words = queryText.slice(1).split(' ');
  const wordPrefixes = words.map((word) => ` ${word}`);
  const nameMatches: Result[] = [];
  const wordMatches: Result[] = [];
  const substringMatches: Result[] = [];
  stations.forEach((station) => {
    const { searchText } = station;
    if (!includesAll(searchText, words)) return;
    if (searchText.startsWith(queryText)) nameMatches.push(station);
    else (includesAll(searchText, wordPrefixes) ? wordMatches : substringMatches).push(station);
  });
  return nameMatches.concat(wordMatches, substringMatches);
}

function includesAll(text: string, substrings: readonly string[]): boolean {
  for (let index = 0; index < substrings.length; index++) {
    if (!text.includes(substrings[index]!)) return false;
  }
  return true;
}

/** Returns null when stations is empty. */
export function findNearestStation<Result extends Position>(
  stations: readonly Result[],
  position: Position,
): { station: Result; distanceNm: number } | null {
  return stations.reduce<{ station: Result; distanceNm: number } | null>((nearest, station) => {
    // One degree of latitude is at least 60 nm, which rules out most stations without trigonometry.
    if (nearest && Math.abs(station.lat - position.lat) * 60 > nearest.distanceNm) return nearest;
    const distanceNm = computeDistanceNm(position, station);
    return nearest && nearest.distanceNm <= distanceNm ? nearest : { station, distanceNm };
  }, null);
}

export function sortStationsByDistance<Result extends Position>(
  stations: readonly Result[],
  position: Position,
): Result[] {
  // A key is the distance in 0.001 nm times the station count, plus the index, so the sort needs no comparator calls.
  const keys = new Float64Array(stations.length);
  stations.forEach((station, index) => {
    keys[index] = Math.round(computeDistanceNm(position, station) * 1000) * stations.length + index;
  });
  keys.sort();
  return stations.map((_, rank) => stations[keys[rank]! % stations.length]!);
}
