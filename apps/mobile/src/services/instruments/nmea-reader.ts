import { KNOTS_PER_SPEED_UNIT, METERS_PER_LENGTH_UNIT, normalizeBearingDeg } from '@skipper/geo';
import { strFromU8 } from 'fflate';
import { parseUnsafeNmeaSentence } from 'nmea-simple';

/** The standard allows 82 characters; gateways add a tag block before them. */
const MAXIMUM_LINE_LENGTH = 256;
/** The sentences in use, from any talker. P starts a proprietary sentence. */
const SENTENCE_PATTERN = /\$[A-OQ-Z][A-Z](DBT|DPT|HD[GT]|MW[DV]),[^$*]*\*[\dA-Fa-f]{2}$/;
const WIND_SPEED_UNITS = { K: 'km/h', M: 'm/s', N: 'kn' } as const;
const DIRECTION_SIGNS = { E: 1, W: -1, '': NaN } as const;

/** A value outside its range is dropped. A sounder that has lost the bottom reports a depth of 0. */
const VALUE_RANGES = {
  transducerDepthM: [0.01, 11_000],
  /** Positive from the transducer to the waterline, negative to the keel. */
  transducerOffsetM: [-30, 30],
  trueWindSpeedKn: [0, 200],
  trueWindAngleDeg: [-180, 360],
  trueWindDirectionDeg: [0, 360],
  apparentWindSpeedKn: [0, 200],
  apparentWindAngleDeg: [-180, 360],
  headingDeg: [0, 360],
} as const;

export type NmeaValues = Partial<Record<keyof typeof VALUE_RANGES, number>>;

function convertSentence(sentence: string): NmeaValues {
  // The "unsafe" parser also returns the sentences that the library has no type for, and reports the checksum.
  const packet = parseUnsafeNmeaSentence(sentence);
  if (!packet.chxOk) return {};
  // The library reads an empty field as 0.
  const hasField = (index: number): boolean => Boolean(sentence.split(',')[index]);
  switch (packet.sentenceId) {
    case 'DBT':
      return { transducerDepthM: packet.depthMeters || packet.depthFeet * METERS_PER_LENGTH_UNIT.ft };
    case 'HDT':
      return hasField(1) ? { headingDeg: packet.heading } : {};
    case 'HDG': {
      const deviationDeg = packet.deviation * DIRECTION_SIGNS[packet.deviationDirection] || 0;
      const variationDeg = packet.variation * DIRECTION_SIGNS[packet.variationDirection];
      return hasField(1) ? { headingDeg: normalizeBearingDeg(packet.heading + deviationDeg + variationDeg) } : {};
    }
    case 'MWV': {
      if (packet.status !== 'valid' || !hasField(3)) return {};
      const speedKn = packet.speed * KNOTS_PER_SPEED_UNIT[WIND_SPEED_UNITS[packet.units]];
      const angleDeg = hasField(1) ? packet.windAngle : NaN;
      return packet.reference === 'true'
        ? { trueWindSpeedKn: speedKn, trueWindAngleDeg: angleDeg }
        : { apparentWindSpeedKn: speedKn, apparentWindAngleDeg: angleDeg };
    }
    case '?': {
      const numbers = packet.dataFields.map((field) => parseFloat(field));
      if (packet.originalPacketId === 'DPT') return { transducerDepthM: numbers[0], transducerOffsetM: numbers[1] };
      return packet.originalPacketId === 'MWD' ? { trueWindDirectionDeg: numbers[0], trueWindSpeedKn: numbers[4] } : {};
    }
    default:
      return {};
  }
}

function parseLine(line: string): NmeaValues | null {
  const sentence = SENTENCE_PATTERN.exec(line.slice(-MAXIMUM_LINE_LENGTH).trim())?.[0];
  const entries = Object.entries(sentence ? convertSentence(sentence) : {}).filter(([name, value]) => {
    const [minimum, maximum] = VALUE_RANGES[name as keyof NmeaValues];
    return value >= minimum && value <= maximum;
  });
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Returns a function that takes a stream's chunks, split anywhere, and returns the values of each complete good line. */
export function createNmeaReader(): (bytes: Uint8Array) => NmeaValues[] {
  let partialLine = '';
  return (bytes) => {
    const lines = (partialLine + strFromU8(bytes, true)).split(/[\r\n]+/);
    partialLine = lines.pop()?.slice(-MAXIMUM_LINE_LENGTH) ?? '';
    return lines.flatMap((line) => parseLine(line) ?? []);
  };
}
