import {
  HPA_PER_PRESSURE_UNIT,
  KNOTS_PER_SPEED_UNIT,
  METERS_PER_INCH,
  METERS_PER_LENGTH_UNIT,
  METERS_PER_NM,
  NM_PER_DISTANCE_UNIT,
} from '../units';

export interface UnitDefinition {
  readonly pattern: RegExp;
  /** The value of one unit in the quantity's stored unit. */
  readonly factor: number;
  /** Symbols of the units that can follow in a compound value. The first applies to a number without a unit. */
  readonly subunits?: readonly string[];
  /** Set for a subunit, whose range error names it. */
  readonly pluralName?: string;
}

export interface QuantityDefinition {
  /** The units that an error message suggests. */
  readonly unitHint: string;
  readonly units: readonly UnitDefinition[];
}

const METERS_PER_FOOT = METERS_PER_LENGTH_UNIT.ft;
const METER_PATTERN = /^(?:m|mtrs?|met(?:re|er)s?)$/i;
const FOOT_PATTERN = /^(?:'|ft|foot|feet)$/i;
const YARD_PATTERN = /^(?:yd|yard)s?$/i;
const FATHOM_PATTERN = /^(?:fm|fth|fthm|ftm|fath|fathom)s?$/i;

export const LENGTH: QuantityDefinition = {
  unitHint: 'm, ft or fathoms',
  units: [
    { pattern: METER_PATTERN, factor: 1, subunits: ['cm'] },
    { pattern: /^(?:cm|centimet(?:re|er))s?$/i, factor: 0.01, pluralName: 'Centimetres' },
    { pattern: /^(?:mm|millimet(?:re|er)s?)$/i, factor: 0.001 },
    { pattern: FOOT_PATTERN, factor: METERS_PER_FOOT, subunits: ['in'], pluralName: 'Feet' },
    { pattern: /^(?:"|ins?|inch(?:es)?)$/i, factor: METERS_PER_INCH, pluralName: 'Inches' },
    { pattern: YARD_PATTERN, factor: 3 * METERS_PER_FOOT, subunits: ['ft'] },
    { pattern: FATHOM_PATTERN, factor: 6 * METERS_PER_FOOT, subunits: ['ft'] },
  ],
};

export const DISTANCE: QuantityDefinition = {
  unitHint: 'nm, km, mi, m or cables',
  units: [
    // Upper-case M precedes the case-insensitive METER_PATTERN.
    { pattern: /^M$/, factor: 1, subunits: ['cable'] },
    { pattern: /^(?:n\.? ?mi?|nms|(?:n|naut|nautical|sea)\.?[ -]?miles?)$/i, factor: 1, subunits: ['cable'] },
    { pattern: /^(?:ca|cbl?s?|cables?)$/i, factor: 0.1, pluralName: 'Cables' },
    { pattern: /^(?:km|kilomet(?:re|er))s?$/i, factor: NM_PER_DISTANCE_UNIT.km },
    { pattern: /^(?:mi|(?:statute|land) miles?)$/i, factor: NM_PER_DISTANCE_UNIT.mi },
    { pattern: METER_PATTERN, factor: 1 / METERS_PER_NM },
    { pattern: FOOT_PATTERN, factor: METERS_PER_FOOT / METERS_PER_NM },
    { pattern: YARD_PATTERN, factor: (3 * METERS_PER_FOOT) / METERS_PER_NM },
    { pattern: FATHOM_PATTERN, factor: (6 * METERS_PER_FOOT) / METERS_PER_NM },
  ],
};

export const SPEED: QuantityDefinition = {
  unitHint: 'kn, km/h, mph or m/s',
  units: [
    { pattern: /^(?:(?:kn|kt|knt|knot)s?|nm\/h|nautical miles? (?:per|an) hour)$/i, factor: 1 },
    {
      pattern: /^(?:kmh|km?ph|(?:km|kilomet(?:re|er))s?(?: ?\/ ?| per | an )(?:h|hr|hour))$/i,
      factor: KNOTS_PER_SPEED_UNIT['km/h'],
    },
    { pattern: /^(?:mph|(?:mi|miles?)(?: ?\/ ?| per | an )(?:h|hr|hour))$/i, factor: KNOTS_PER_SPEED_UNIT.mph },
    {
      pattern: /^(?:mps|(?:m|met(?:re|er)s?)(?: ?\/ ?| per | a )(?:s|sec|second))$/i,
      factor: KNOTS_PER_SPEED_UNIT['m/s'],
    },
  ],
};

export const PRESSURE: QuantityDefinition = {
  unitHint: 'hPa, mb, inHg or mmHg',
  units: [
    { pattern: /^(?:hpa|(?:mb|mbar|millibar|hectopascal)s?)$/i, factor: 1 },
    { pattern: /^(?:kpa|kilopascals?)$/i, factor: 10 },
    { pattern: /^(?:pa|pascals?)$/i, factor: 0.01 },
    { pattern: /^bars?$/i, factor: 1000 },
    { pattern: /^(?:"|in\.?|inch(?:es)?)(?: ?hg| of mercury)?$/i, factor: HPA_PER_PRESSURE_UNIT.inHg },
    { pattern: /^(?:torr|(?:mm|millimet(?:re|er)s?)(?: ?hg| of mercury)?)$/i, factor: HPA_PER_PRESSURE_UNIT.mmHg },
  ],
};

export const DURATION: QuantityDefinition = {
  unitHint: 'min, h or days',
  units: [
    { pattern: /^(?:d|days?)$/i, factor: 24 * 60, subunits: ['h', 'min'] },
    { pattern: /^(?:h|hrs?|hours?)$/i, factor: 60, subunits: ['min', 's'], pluralName: 'Hours' },
    { pattern: /^(?:'|m|mn|mins?|minutes?)$/i, factor: 1, subunits: ['s'], pluralName: 'Minutes' },
    { pattern: /^(?:"|s|secs?|seconds?)$/i, factor: 1 / 60, pluralName: 'Seconds' },
  ],
};
