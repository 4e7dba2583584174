import type { CurrentOffsets, CurrentStation, Station, TideOffsets, TideStation } from './types';

/** The stored form of stations. Each `…Index` of a row refers to `texts`, which holds the strings that rows share. */
export interface StationTable<Row> {
  readonly texts: readonly string[];
  readonly rows: readonly Row[];
}

export type StationRow = readonly [
  id: string,
  name: string,
  nameSearchText: string,
  areaIndex: number,
  areaSearchTextIndex: number,
  lat: number,
  lon: number,
  timeZoneIndex: number,
  attributionIndex: number,
  meanValue: number,
  constituentsIndex: number,
];
export type TideStationRow = readonly [
  ...StationRow,
  datumIndex: number,
  isEstimated: 0 | 1,
  offsets: TideOffsets | null,
];
export type CurrentStationRow = readonly [
  ...StationRow,
  floodDirectionDeg: number | null,
  ebbDirectionDeg: number | null,
  offsets: CurrentOffsets | null,
];

// Rows are read by index because destructuring an array runs the iterator protocol on Hermes.
function decodeStation(row: TideStationRow | CurrentStationRow, texts: readonly string[]): Station {
  return {
    id: row[0],
    name: row[1],
    area: texts[row[3]]!,
    searchText: row[2] + texts[row[4]]!,
    lat: row[5],
    lon: row[6],
    timeZone: texts[row[7]]!,
    attribution: texts[row[8]]!,
    meanValue: row[9],
    packedConstituents: texts[row[10]]!,
  };
}

export function decodeTideStation(row: TideStationRow, texts: readonly string[]): TideStation {
  return Object.assign(decodeStation(row, texts), {
    datum: texts[row[11]]!,
    isEstimated: row[12] === 1,
    offsets: row[13],
  });
}

export function decodeCurrentStation(row: CurrentStationRow, texts: readonly string[]): CurrentStation {
  return Object.assign(decodeStation(row, texts), {
    floodDirectionDeg: row[11],
    ebbDirectionDeg: row[12],
    offsets: row[13],
  });
}
