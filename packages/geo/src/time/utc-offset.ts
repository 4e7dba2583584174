import { FixedOffsetZone, Info, type Zone } from 'luxon';
import { DAY_MS, SECOND_MS } from '../units';

/** Recently added or renamed zones, each with an older name that has the same present rules. */
const ZONE_ALIASES: Readonly<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** The offsets of one UTC day, which has at most one transition. */
interface DayOffsets {
  readonly startOffsetMin: number;
  readonly endOffsetMin: number;
  readonly transitionMs: number;
}

interface ZoneCache {
  readonly zone: Zone;
  readonly offsetsByDayIndex: Map<number, DayOffsets>;
}

const zoneCaches = new Map<string, ZoneCache>();

function resolveZone(timeZone: string): Zone {
  // iOS does not list the zones of the open sea. Their sign is inverted: Etc/GMT+2 is UTC-2.
  const nauticalMatch = /^Etc\/GMT([+-]\d{1,2})$/.exec(timeZone);
  if (nauticalMatch) return FixedOffsetZone.instance(0 - Number(nauticalMatch[1]) * 60);
  const zone: Zone<boolean> = Info.normalizeZone(timeZone.replace(/^GMT(?=[+-])/, 'UTC'));
  if (zone.isValid) return zone;
  const alias = ZONE_ALIASES[timeZone];
  return typeof alias === 'string' ? resolveZone(alias) : FixedOffsetZone.utcInstance;
}

function computeDayOffsets({ zone, offsetsByDayIndex }: ZoneCache, dayIndex: number): DayOffsets {
  let lowerMs = dayIndex * DAY_MS;
  let upperMs = lowerMs + DAY_MS;
  const startOffsetMin = offsetsByDayIndex.get(dayIndex - 1)?.endOffsetMin ?? zone.offset(lowerMs);
  const endOffsetMin = offsetsByDayIndex.get(dayIndex + 1)?.startOffsetMin ?? zone.offset(upperMs);
  while (startOffsetMin !== endOffsetMin && upperMs - lowerMs > SECOND_MS) {
    const middleMs = Math.floor((lowerMs + upperMs) / 2 / SECOND_MS) * SECOND_MS;
    if (zone.offset(middleMs) === startOffsetMin) lowerMs = middleMs;
    else upperMs = middleMs;
  }
  return { startOffsetMin, endOffsetMin, transitionMs: upperMs };
}

/**
 * timeZone is an IANA name, 'UTC' or 'UTC+2'. A name that the system does not list resolves to UTC, which
 * formatUtcOffset then reports. Offsets are cached per day, because each Intl call on Hermes crosses into native code.
 */
export function getUtcOffsetMin(timestampMs: number, timeZone: string): number {
  let zoneCache = zoneCaches.get(timeZone);
  if (!zoneCache) {
    zoneCache = { zone: resolveZone(timeZone), offsetsByDayIndex: new Map() };
    zoneCaches.set(timeZone, zoneCache);
  }
  const dayIndex = Math.floor(timestampMs / DAY_MS);
  let offsets = zoneCache.offsetsByDayIndex.get(dayIndex);
  if (!offsets) {
    offsets = computeDayOffsets(zoneCache, dayIndex);
    zoneCache.offsetsByDayIndex.set(dayIndex, offsets);
  }
  return timestampMs < offsets.transitionMs ? offsets.startOffsetMin : offsets.endOffsetMin;
}
