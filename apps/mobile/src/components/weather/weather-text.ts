import { formatClockTime, formatCompassPoint, formatDate, formatWeekday } from '@skipper/geo';
import { bisectRight } from 'd3-array';
import { joinDetails } from '../../format/details';
import type { FormattedQuantity, UnitFormatter } from '../../format/unit-formatter';
import type { Conditions } from '../../services/weather/conditions';
import { WIND_SCALE_LOWER_BOUNDS_KN, type Theme } from '../../ui/theme/theme';

export function formatWindSpeed(units: UnitFormatter, speedKn: number | null | undefined): FormattedQuantity {
  return units.formatSpeed(speedKn, { fractionDigits: 0 });
}

/** 'Thu 04:00' */
export function formatDayTime(timeMs: number, timeZone: string): string {
  return `${formatWeekday(timeMs, timeZone)} ${formatClockTime(timeMs, timeZone)}`;
}

/** 'run Wed 9 June 12:00 UTC' */
export function formatModelRun(runTimeMs: number): string {
  return `run ${formatDate(runTimeMs, 'UTC')} ${formatClockTime(runTimeMs, 'UTC')} UTC`;
}

/** '1.7 m · 7 s · from W' */
export function describeWaves(units: UnitFormatter, { waveHeightM, wavePeriodS, waveFromDeg }: Conditions): string {
  return joinDetails(
    units.formatLength(waveHeightM).text,
    wavePeriodS !== null && `${Math.round(wavePeriodS)} s`,
    waveFromDeg !== null && `from ${formatCompassPoint(waveFromDeg)}`,
  );
}

export function getWindColor({ colors, windColors }: Theme, speedKn: number | null): string {
  return windColors[bisectRight(WIND_SCALE_LOWER_BOUNDS_KN, Math.round(speedKn ?? -1)) - 1] ?? colors.background;
}
