interface ParameterDefinition {
  /** discipline.category.number. Among duplicate fields, the code listed first is used. */
  readonly grib2?: readonly string[];
  /** Number in WMO table 2 of GRIB 1. */
  readonly grib1?: readonly string[];
  /** table.number in ECMWF's local GRIB 1 tables. */
  readonly ecmwf?: readonly string[];
  /** A value outside this range is a sentinel or corrupt, and is sampled as missing. */
  readonly validRange: readonly [number, number];
}

const DEFINITIONS = {
  windU: { grib2: ['0.2.2'], grib1: ['33'], ecmwf: ['128.165'], validRange: [-150, 150] },
  windV: { grib2: ['0.2.3'], grib1: ['34'], ecmwf: ['128.166'], validRange: [-150, 150] },
  windSpeed: { grib2: ['0.2.1'], grib1: ['32'], validRange: [-1, 150] },
  windDirection: { grib2: ['0.2.0'], grib1: ['31'], validRange: [-361, 361] },
  windGust: { grib2: ['0.2.22'], grib1: ['180'], ecmwf: ['128.49', '228.29'], validRange: [-1, 200] },
  currentU: { grib2: ['10.1.2'], grib1: ['49'], validRange: [-20, 20] },
  currentV: { grib2: ['10.1.3'], grib1: ['50'], validRange: [-20, 20] },
  pressureMsl: { grib2: ['0.3.1', '0.3.192', '0.3.198'], grib1: ['2'], ecmwf: ['128.151'], validRange: [8e4, 12e4] },
  waveHeight: { grib2: ['10.0.3'], grib1: ['100'], ecmwf: ['140.229'], validRange: [-1, 50] },
  waveDirection: { grib2: ['10.0.10', '10.0.14'], grib1: ['107'], ecmwf: ['140.230'], validRange: [-361, 361] },
  wavePeriod: { grib2: ['10.0.11', '10.0.15'], grib1: ['108'], ecmwf: ['140.232'], validRange: [-1, 60] },
  windWaveHeight: { grib2: ['10.0.5'], grib1: ['102'], validRange: [-1, 50] },
  swellHeight: { grib2: ['10.0.8'], grib1: ['105'], validRange: [-1, 50] },
  precipitation: { grib2: ['0.1.8', '0.1.52'], grib1: ['61'], validRange: [-1, 9000] },
  precipitationRate: { grib2: ['0.1.7'], grib1: ['59'], validRange: [-1, 1] },
} satisfies Record<string, ParameterDefinition>;

/** Units are m/s, Pa, m, s, degrees true, kg/m² (precipitation) and kg/m²/s (precipitationRate). */
export type GribParameter = keyof typeof DEFINITIONS;

export interface ParameterMatch {
  readonly parameter: GribParameter;
  /** 0 is the highest priority. */
  readonly priority: number;
}

const NCEP_CENTRE = 7;
const MET_NORWAY_CENTRE = 88;
const ECMWF_CENTRE = 98;
/** centre.table of the local GRIB 1 tables that use the WMO numbers for these parameters. */
const WMO_COMPATIBLE_TABLES = ['88.128', '99.253'];

/** GRIB 2 code table 4.5. */
const LEVEL = { surface: 1, meanSea: 101, aboveSea: 102, aboveGround: 103, belowSea: 160, sequence: 241 };
const GRIB1_LEVEL_TYPES: Partial<Record<number, number>> = {
  1: LEVEL.surface,
  102: LEVEL.meanSea,
  103: LEVEL.aboveSea,
  105: LEVEL.aboveGround,
  160: LEVEL.belowSea,
};

function indexCodes(table: 'grib2' | 'grib1' | 'ecmwf'): Map<string, ParameterMatch> {
  const definitions = Object.entries(DEFINITIONS) as [GribParameter, ParameterDefinition][];
  return new Map(
    definitions.flatMap(([parameter, definition]) =>
      (definition[table] ?? []).map((code, priority) => [code, { parameter, priority }] as const),
    ),
  );
}

const GRIB2_CODES = indexCodes('grib2');
const GRIB1_CODES = indexCodes('grib1');
const ECMWF_CODES = indexCodes('ecmwf');

function isSurfaceLevel(parameter: GribParameter, levelType: number | undefined, level: number): boolean {
  if (levelType === LEVEL.surface || levelType === LEVEL.meanSea) return true;
  if (levelType === LEVEL.aboveSea || levelType === LEVEL.aboveGround) return level === 0 || level === 10;
  if (levelType === LEVEL.belowSea) return parameter.startsWith('current') && Math.abs(level) <= 5;
  return levelType === LEVEL.sequence && level === 1 && parameter === 'swellHeight';
}

export function getValidRange(parameter: GribParameter): readonly [number, number] {
  return DEFINITIONS[parameter].validRange;
}

interface ParameterCoding {
  readonly centre: number;
  readonly code: string;
  readonly levelType: number;
  readonly level: number;
}

export function identifyGrib1Parameter(coding: ParameterCoding, table: number): ParameterMatch | null {
  const { centre, code, level } = coding;
  const levelType = GRIB1_LEVEL_TYPES[coding.levelType];
  let match: ParameterMatch | undefined;
  if (centre === ECMWF_CENTRE && table >= 128) {
    match = ECMWF_CODES.get(`${table}.${code}`);
  } else if (table <= 3 || WMO_COMPATIBLE_TABLES.includes(`${centre}.${table}`)) {
    // Parameter 1 is pressure at the stated level. MET Norway codes sea level as 0 m above ground.
    const isSeaLevel =
      levelType === LEVEL.meanSea ||
      levelType === LEVEL.aboveSea ||
      (centre === MET_NORWAY_CENTRE && levelType === LEVEL.aboveGround);
    match = GRIB1_CODES.get(code === '1' && isSeaLevel ? '2' : code);
  }
  return match && isSurfaceLevel(match.parameter, levelType, level) ? match : null;
}

export function identifyGrib2Parameter(coding: ParameterCoding, isAccumulation: boolean): ParameterMatch | null {
  const { centre, code, levelType, level } = coding;
  if ((code === '0.3.192' || code === '0.3.198') && centre !== NCEP_CENTRE) return null;
  // 0.1.52 is a rate, which only an accumulation turns into an amount.
  if (code === '0.1.52' && !isAccumulation) return null;
  const match = GRIB2_CODES.get(code);
  return match && isSurfaceLevel(match.parameter, levelType, level) ? match : null;
}
