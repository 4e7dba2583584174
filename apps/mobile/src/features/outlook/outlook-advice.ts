import { DAY_MS, formatCompassPoint, formatDuration, roundNumber } from '@skipper/geo';
import { DISTANT_STATION_NM } from '@skipper/tides';
import { describeStaleWind, formatNearbyTime, formatRode } from '../../components/planning/planning-text';
import { formatClearance, formatShortfall, formatStationDistance } from '../../components/tides/tide-text';
import { formatCompactNumber, type UnitFormatter } from '../../format/unit-formatter';
import type { AnchorOutlook } from '../../services/planning/anchor-outlook';

const STRONG_GUST_KN = 25;
/** Applies to the mean wind, which is all that a source without gusts has. */
const STRONG_WIND_KN = 20;
const RODE_NAMES = { chain: 'chain', rope: 'rope', mixed: 'rode' } as const;

export interface Advice {
  readonly kind: 'aground' | 'clearance' | 'rode' | 'swing' | 'gust' | 'veer' | 'back';
  readonly title: string;
  readonly detail: string;
}

/** An input that is missing, stale or doubtful. */
export interface DataGap {
  readonly kind: 'depth' | 'rode' | 'vessel' | 'tide' | 'wind';
  readonly title: string;
  readonly detail: string;
}

export interface OutlookFormatter extends UnitFormatter {
  formatTime(timestampMs: number): string;
  formatWind(speedKn: number): string;
}

export function createOutlookFormatter(units: UnitFormatter, nowMs: number, timeZone: string): OutlookFormatter {
  return {
    ...units,
    formatTime: (timestampMs) => formatNearbyTime(timestampMs, nowMs, timeZone),
    formatWind: (speedKn) => units.formatSpeed(speedKn, { fractionDigits: 0 }).text,
  };
}

/** Rounds down. */
export const formatScope = (scopeRatio: number): string => `${formatCompactNumber(scopeRatio, 1, 'down')}:1`;

function listTideAdvice(outlook: AnchorOutlook, formatter: OutlookFormatter): Advice[] {
  const { highWater, lowWater, marginM, rodeM, tide, vessel, watch } = outlook;
  if (!tide || !highWater || !lowWater) return [];
  const advice: Advice[] = [];
  const { clearanceM, swingRadiusM } = lowWater;
  const lowTime = formatter.formatTime(tide.lowest.timestampMs);
  if (clearanceM === null ? lowWater.depthM <= 0 : clearanceM < 0) {
    advice.push({
      kind: 'aground',
      title: `Aground ${clearanceM === null ? '' : `by ${formatShortfall(formatter, -clearanceM)} `}at ${lowTime}`,
      detail: 'She touches before that. Move to deeper water.',
    });
  } else if (clearanceM !== null && clearanceM < marginM) {
    advice.push({
      kind: 'clearance',
      title: `Only ${formatClearance(formatter, clearanceM).text} under the keel at ${lowTime}`,
      detail: `Your margin needs ${formatShortfall(formatter, marginM - clearanceM)} more water`,
    });
  }
  const { requiredRodeM } = highWater;
  const formatExcess = (lengthM: number): string => formatRode(formatter, roundNumber(requiredRodeM - lengthM, 3)).text;
  const isTooShort = (lengthM: number): boolean => roundNumber(requiredRodeM - lengthM, 3) > 0;
  const rodeName = RODE_NAMES[vessel?.rodeType ?? 'mixed'];
  const detail = `${formatRode(formatter, requiredRodeM).text} keeps ${formatScope(outlook.targetScopeRatio)} at the highest tide, ${formatter.formatTime(tide.highest.timestampMs)}`;
  const carriedRodeM = Math.max(vessel?.rodeLengthM ?? Infinity, rodeM ?? 0);
  if (Number.isFinite(carriedRodeM) && isTooShort(carriedRodeM)) {
    advice.push({ kind: 'rode', title: `Needs ${formatExcess(carriedRodeM)} more ${rodeName} than you carry`, detail });
  } else if (rodeM !== null && isTooShort(rodeM)) {
    advice.push({ kind: 'rode', title: `Let out ${formatExcess(rodeM)} more ${rodeName}`, detail });
  }
  if (watch && swingRadiusM !== null && swingRadiusM > watch.radiusM) {
    advice.push({
      kind: 'swing',
      title: `Widen the alarm circle to ${formatter.formatRange(swingRadiusM, { rounding: 'up' }).text}`,
      detail: `She can swing that far at ${lowTime} without dragging`,
    });
  }
  return advice;
}

function listWindAdvice({ wind }: AnchorOutlook, { formatTime, formatWind }: OutlookFormatter): Advice[] {
  if (!wind) return [];
  const advice = wind.shifts.map(({ timestampMs, fromDeg, toDeg, rotationDeg }): Advice => ({
    kind: rotationDeg > 0 ? 'veer' : 'back',
    title: `Wind ${rotationDeg > 0 ? 'veers' : 'backs'} ${Math.round(Math.abs(rotationDeg) / 10) * 10}° around ${formatTime(timestampMs)}`,
    detail: `${formatCompassPoint(fromDeg, 8)} to ${formatCompassPoint(toDeg, 8)}: you will lie ${formatCompassPoint((toDeg + 180) % 360, 8)} of the anchor`,
  }));
  const { gustKn, windSpeedKn, windFromDeg, timestampMs } = wind.strongest;
  if ((gustKn ?? 0) >= STRONG_GUST_KN || windSpeedKn >= STRONG_WIND_KN) {
    advice.unshift({
      kind: 'gust',
      title: `${gustKn === null ? 'Wind' : 'Gusts'} to ${formatWind(gustKn ?? windSpeedKn)} at ${formatTime(timestampMs)}`,
      detail: `From the ${formatCompassPoint(windFromDeg, 8)}: check your holding and shelter`,
    });
  }
  return advice;
}

/** Returns what the skipper should act on, most urgent first. */
export function listAdvice(outlook: AnchorOutlook, formatter: OutlookFormatter): Advice[] {
  return [...listTideAdvice(outlook, formatter), ...listWindAdvice(outlook, formatter)];
}

/** The outlook is complete only when the result is empty. */
export function listDataGaps(outlook: AnchorOutlook, formatter: OutlookFormatter): DataGap[] {
  const { range, sounding, source, stationDistanceNm, wind, windPoints } = outlook;
  const { formatTime } = formatter;
  const gaps: DataGap[] = [];
  const addGap = (kind: DataGap['kind'], title: string, detail: string): void =>
    void gaps.push({ kind, title, detail });

  const measuredAtMs = sounding?.measuredAtMs ?? range.startMs;
  if (!sounding) addGap('depth', 'No depth', 'Enter the depth now');
  else if (range.startMs - measuredAtMs > DAY_MS)
    addGap('depth', `Depth is ${formatDuration(range.startMs - measuredAtMs)} old`, 'Measure it again');
  if (sounding?.sounder?.hasOffset === false)
    addGap('depth', 'No sounder offset', 'The water is deeper than it reads. Set it in Boat instruments');
  if (outlook.rodeM === null) addGap('rode', 'No rode', 'Enter how much is out');
  if (!outlook.vessel?.draftM) addGap('vessel', 'No draft', 'Set it in Vessels to check the keel');
  if (!outlook.boatLengthM) addGap('vessel', 'No boat length', 'The swing leaves it out');

  if (!source) addGap('tide', 'No tide', 'Choose a station, or type the tides');
  else if (!outlook.tide)
    addGap(
      'tide',
      `Tides missing for ${source.name}`,
      `They must cover ${formatTime(measuredAtMs)} to ${formatTime(range.endMs)}`,
    );
  else if (source.station && (stationDistanceNm ?? Infinity) > DISTANT_STATION_NM)
    addGap(
      'tide',
      `${source.name} is ${formatStationDistance(formatter, stationDistanceNm) ?? 'at an unknown distance'}`,
      'The tide here may differ',
    );

  if (!wind) {
    addGap('wind', 'No wind forecast', 'No forecast or GRIB file covers this place and time');
    return gaps;
  }
  const staleText = describeStaleWind(wind.oldestSource, range.startMs);
  const uncoveredTimesMs = windPoints.filter(({ sample }) => !sample).map(({ timestampMs }) => timestampMs);
  if (staleText) addGap('wind', staleText, 'The wind may differ');
  if (uncoveredTimesMs.length > 0) {
    const times = new Set([Math.min(...uncoveredTimesMs), Math.max(...uncoveredTimesMs)].map(formatTime));
    addGap('wind', 'Wind forecast is incomplete', `Nothing for ${[...times].join(' to ')}`);
  }
  if (windPoints.some(({ sample }) => sample?.gustKn === null))
    addGap('wind', 'No gust forecast', 'Gusts will be stronger than the wind shown');
  return gaps;
}
