import { HPA_PER_PRESSURE_UNIT, MINUTE_MS } from '@skipper/geo';
import type { FormattedQuantity } from '../../format/unit-formatter';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow } from '../../hooks/use-time';
import { applyCalibration } from '../../services/barometer/barometer-monitor';
import { formatPrecisePressure } from '../../services/barometer/pressure-text';
import type { PressureReading, Tendency } from '../../services/barometer/tendency';
import { insertGaps } from '../../ui/charts/chart-scales';
import type { ChartSeries } from '../../ui/charts/chart-types';
import { useUnits } from '../../ui/units';

/** One missed reading is bridged; two are a gap. */
const MAXIMUM_READING_INTERVAL_MS = 35 * MINUTE_MS;

interface BarometerView {
  readonly source: PressureReading['source'] | 'none' | 'pending';
  readonly pressure: FormattedQuantity;
  readonly tendency: Tendency | null;
  readonly startMs: number;
  readonly endMs: number;
  /** Calibrated readings of one source, in the user's unit. */
  readonly series: ChartSeries;
}

export function useBarometer(historyDurationMs: number): BarometerView {
  const { barometer, pressureReader } = useServices();
  const units = useUnits();
  const { history, latest, tendency } = useStore(barometer.store);
  const offsetHpa = useStore(pressureReader.offsetHpa);
  const nowMs = useNow(MINUTE_MS).timeMs;
  const current = latest && Math.abs(nowMs - latest.timestampMs) <= MAXIMUM_READING_INTERVAL_MS ? latest : undefined;
  const endMs = current?.timestampMs ?? nowMs;
  const startMs = endMs - historyDurationMs;
  const readings = [
    ...history.filter(({ timestampMs }) => timestampMs >= startMs && timestampMs < endMs),
    ...(current ? [current] : []),
  ];
  const points = readings
    .filter(({ source }) => source === readings.at(-1)?.source)
    .map((reading) => ({
      timestampMs: reading.timestampMs,
      value: applyCalibration(reading, offsetHpa) / HPA_PER_PRESSURE_UNIT[units.preferences.pressure],
    }));
  return {
    startMs,
    endMs,
    source: current?.source ?? (latest === null ? 'none' : 'pending'),
    pressure: formatPrecisePressure(units, current && applyCalibration(current, offsetHpa)),
    tendency: current ? tendency : null,
    series: { points: insertGaps(points, MAXIMUM_READING_INTERVAL_MS), color: 'chartLineSecondary' },
  };
}

export function formatTrend({ trend }: Tendency): string {
  return trend.charAt(0).toUpperCase() + trend.slice(1);
}
