// Writes src/data from the pinned @neaps/tide-database: npm run generate -w packages/tides
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import type { Station } from '@neaps/tide-database';
import { roundNumber } from '@skipper/geo';
import { packConstituents } from '../src/harmonics/constituent-codec';
import { createSearchText } from '../src/stations/search';
import type { CurrentStationRow, StationRow, StationTable, TideStationRow } from '../src/stations/station-rows';
import type { CurrentOffsets } from '../src/stations/types';
import { resolveConstituent } from './constituent-definitions';
import {
  getCurrentReference,
  isEstimated,
  selectConstituents,
  selectCurrentStations,
  selectDatum,
  selectName,
  selectTideStations,
} from './select-stations';

const DATABASE_DIRECTORY_URL = new URL('../../', import.meta.resolve('@neaps/tide-database'));
const OUTPUT_DIRECTORY_URL = new URL('../src/data/', import.meta.url);
const MODIFICATION_NOTICE =
  'This app leaves out some stations and constituents, corrects some names, rounds the rest, and computes its own predictions. NOAA’s data is in the public domain. The results are not the official tables of NOAA or of any other hydrographic office.';

type IndexByText = Map<string, number>;

const constituentIndexes: IndexByText = new Map();

function getTextIndex(indexes: IndexByText, text: string): number {
  if (!indexes.has(text)) indexes.set(text, indexes.size);
  return indexes.get(text)!;
}

function createNameSearchText(name: string): string {
  const searchText = createSearchText(name);
  if (searchText.includes(' saint ')) return `${searchText} st`;
  return searchText.includes(' st ') ? `${searchText} saint` : searchText;
}

function encodeStation(station: Station, reference: Station, meanValue: number, texts: IndexByText): StationRow {
  // Some records have a numeric administrative code in place of the region's name.
  const area = [...new Set([station.region, station.country])].filter((part) => part && !/\d/.test(part)).join(', ');
  const constituents = selectConstituents(reference).map(({ name, amplitude, phase }) => ({
    definitionIndex: getTextIndex(constituentIndexes, resolveConstituent(name).name),
    amplitude,
    phaseDeg: phase,
  }));
  return [
    station.id,
    selectName(station),
    createNameSearchText(selectName(station)),
    getTextIndex(texts, area),
    getTextIndex(texts, createSearchText(area)),
    roundNumber(station.latitude, 4),
    roundNumber(station.longitude, 4),
    getTextIndex(texts, station.timezone),
    getTextIndex(texts, station.attribution),
    roundNumber(meanValue, 3),
    getTextIndex(texts, packConstituents(constituents)),
  ];
}

function encodeTideStation(station: Station, texts: IndexByText): TideStationRow {
  const { datum, meanLevelM } = selectDatum(station);
  const { time, height } = station.offsets ?? {};
  return [
    ...encodeStation(station, station, meanLevelM, texts),
    getTextIndex(texts, datum),
    isEstimated(station) ? 1 : 0,
    time && height ? [time.high, time.low, roundNumber(height.high, 4), roundNumber(height.low, 4), height.type] : null,
  ];
}

function encodeCurrentOffsets({ id, current }: Station): CurrentOffsets | null {
  const offsets = current?.offsets;
  if (!offsets) return null;
  const getOffset = (name: Exclude<keyof typeof offsets, 'reference'>): number => {
    if (offsets[name] === undefined) throw new Error(`station ${id} lacks the offset ${name}`);
    return roundNumber(offsets[name], 3);
  };
  return [
    getOffset('slack_before_flood'),
    getOffset('flood_time'),
    getOffset('slack_before_ebb'),
    getOffset('ebb_time'),
    getOffset('flood_speed_ratio'),
    getOffset('ebb_speed_ratio'),
  ];
}

function encodeCurrentStation(station: Station, texts: IndexByText): CurrentStationRow {
  const reference = getCurrentReference(station);
  const encodeDirection = (directionDeg?: number): number | null =>
    directionDeg === undefined ? null : Math.round(directionDeg);
  return [
    ...encodeStation(station, reference, reference.current?.mean_flow ?? 0, texts),
    encodeDirection(station.current?.flood_direction),
    encodeDirection(station.current?.ebb_direction),
    encodeCurrentOffsets(station),
  ];
}

function serializeTable<Row>(
  stations: readonly Station[],
  encodeRow: (station: Station, texts: IndexByText) => Row,
): string {
  const texts: IndexByText = new Map();
  const rows = stations
    .toSorted((left, right) => selectName(left).localeCompare(selectName(right), 'en'))
    .map((station) => encodeRow(station, texts));
  // Hermes stores a string with any non-ASCII character as UTF-16, which doubles its size.
  return JSON.stringify({ texts: [...texts.keys()], rows } satisfies StationTable<Row>).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function writeAsset(name: string, content: object): void {
  const json = `${JSON.stringify(content)}\n`;
  writeFileSync(new URL(`${name}.generated.json`, OUTPUT_DIRECTORY_URL), json);
  console.log(`${name}: ${Buffer.byteLength(json)} bytes`);
}

const readDatabaseFile = (fileName: string): string =>
  readFileSync(new URL(fileName, DATABASE_DIRECTORY_URL), 'utf8').trim();

const tideStations = selectTideStations();
const currentStations = selectCurrentStations();
const tideJson = serializeTable(tideStations, encodeTideStation);
const currentJson = serializeTable(currentStations, encodeCurrentStation);
const constituents = [...constituentIndexes.keys()].map(resolveConstituent);
const attributions = new Set([...tideStations, ...currentStations].map(({ attribution }) => attribution));

writeAsset('tide-stations', { json: tideJson });
writeAsset('current-stations', { json: currentJson });
writeAsset('metadata', {
  version: createHash('sha256').update(tideJson).update(JSON.stringify(constituents)).digest('hex').slice(0, 12),
  constituents,
});
writeAsset('credits', {
  credits: [
    { title: 'Tide and tidal stream stations', text: [...attributions, MODIFICATION_NOTICE].join('\n\n') },
    { title: 'Neaps tide database: licence', text: readDatabaseFile('LICENSE') },
    { title: 'Neaps tide database: notice', text: readDatabaseFile('NOTICE') },
  ],
});
console.log(`${tideStations.length} tide stations, ${currentStations.length} current stations`);
