import { allStations, stations, stationsById, type HarmonicConstituent, type Station } from '@neaps/tide-database';

const MINIMUM_MAIN_AMPLITUDE_M = 0.05;
const MAXIMUM_MINOR_AMPLITUDE_M = 0.09;
const FAULTY_ID_PREFIXES = [
  'ticon/hong_kong-329-', // An hour early.
  'ticon/vigo-208a-', // M2 is an hour earlier than in the port's two other records.
  'ticon/settlement_point-257-', // M2 is 87 minutes later than in NOAA's constants.
  'ticon/tubuai-113-', // Wrong longitude.
  'noaa/8519024', // No chart datum.
];
const GAUGE_ZERO_ID_PATTERN = /-bodc$|-refmar$|^ticon\/brest-822-/;

/** By source. Most of TICON's use another phase convention; Kartverket's are under 5 mm. */
const OMITTED_CONSTITUENTS: Record<string, readonly string[]> = {
  ticon: ['M1', '3N2', '3L2', 'T3', 'R3', 'S3', 'SGM', '2MK5', '2MO5', 'MTM', 'MSQM'],
  kartverket: ['OQ2_KV', 'ALP1', 'BET1', 'GAMMA2'],
};

const getSourceName = (station: Station): string => station.id.split('/')[0]!;

export function isEstimated(station: Station): boolean {
  return !['noaa', 'kartverket'].includes(getSourceName(station));
}

function isUsableTideStation(station: Station): boolean {
  const { kind, license, harmonic_constituents: constituents } = station;
  const isFaulty = FAULTY_ID_PREFIXES.some((prefix) => station.id.startsWith(prefix));
  if (kind !== 'tide' || !license.commercial_use || constituents.length === 0 || isFaulty) return false;
  if (!isEstimated(station)) return true;
  const getAmplitudeM = (name: string): number =>
    constituents.find((constituent) => constituent.name === name)?.amplitude ?? 0;
  return (
    station.country_code !== 'US' &&
    ['M2', 'S2', 'K1', 'O1'].reduce((sum, name) => sum + getAmplitudeM(name), 0) >= MINIMUM_MAIN_AMPLITUDE_M &&
    ['3N2', '3L2', 'MKS2'].every((name) => getAmplitudeM(name) <= MAXIMUM_MINOR_AMPLITUDE_M)
  );
}

/** Returns the best commercially licensed record that the database rejects as a duplicate of station. */
function findCommercialDuplicate(station: Station): Station | undefined {
  return allStations
    .filter(({ license, quality }) => license.commercial_use && quality?.redundant === station.id)
    .sort((left, right) => right.quality!.score - left.quality!.score)[0];
}

export function selectTideStations(): Station[] {
  const replacements = allStations.flatMap((station) =>
    station.license.commercial_use ? [] : (findCommercialDuplicate(station) ?? []),
  );
  return [...stations, ...replacements].filter(isUsableTideStation);
}

/** Returns the station whose harmonic constants predict a current station. */
export function getCurrentReference(station: Station): Station {
  const referenceId = station.current?.offsets?.reference ?? station.id;
  const reference = stationsById.get(referenceId);
  if (!reference) throw new Error(`station ${station.id} names the unknown reference ${referenceId}`);
  return reference;
}

export function selectCurrentStations(): Station[] {
  return stations.filter(
    (station) =>
      station.kind === 'current' &&
      station.license.commercial_use &&
      getCurrentReference(station).harmonic_constituents.length > 0,
  );
}

/**
 * Seven Channel Coastal Observatory records (ids ending in -cco) carry another station's name in the database, such as
 * "Port Isaac" for the Severn Bridge gauge. Their ids agree with their positions and constants.
 */
export function selectName({ id, name, source }: Station): string {
  if (!id.endsWith('-cco')) return name;
  return source.id
    .split('-')[0]!
    .replaceAll('_', ' ')
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

export function selectConstituents(station: Station): HarmonicConstituent[] {
  const omittedNames = OMITTED_CONSTITUENTS[getSourceName(station)] ?? [];
  return station.harmonic_constituents.filter(({ name }) => !omittedNames.includes(name.toUpperCase()));
}

/** The zero of a British (BODC) or French (REFMAR) gauge is the chart datum. */
export function selectDatum({ id, datums, chart_datum: datum = '' }: Station): { datum: string; meanLevelM: number } {
  const isGaugeZero = GAUGE_ZERO_ID_PATTERN.test(id);
  const meanLevelM = (datums.MSL ?? NaN) - (isGaugeZero ? 0 : (datums[datum] ?? NaN));
  if (!Number.isFinite(meanLevelM)) throw new Error(`station ${id} lacks MSL or chart_datum=${datum}`);
  return { datum: isGaugeZero ? 'CD' : datum, meanLevelM };
}
