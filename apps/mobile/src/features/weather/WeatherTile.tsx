import { computeDistanceNm, formatAge, formatCompassPoint, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { max } from 'd3-array';
import type { ReactNode } from 'react';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { formatWindSpeed } from '../../components/weather/weather-text';
import { useApproximatePosition } from '../../hooks/use-approximate-position';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useRoundedTimeMs } from '../../hooks/use-time';
import { selectRemainingSeries } from '../../services/weather/conditions';
import { findNearestForecast } from '../../services/weather/forecast-service';
import { FORECAST_COVERAGE_RADIUS_NM } from '../../services/weather/wind-outlook';
import { Sparkline } from '../../ui/charts/Sparkline';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { STALE_RUN_AGE_MS } from './ForecastStatus';

const TREND_PERIOD_MS = 12 * HOUR_MS;
const TREND_THRESHOLD_KN = 4;

function describeWindTrend(speedsKn: readonly number[]): string {
  const [currentKn = 0] = speedsKn;
  if ((max(speedsKn) ?? 0) - currentKn >= TREND_THRESHOLD_KN) return 'building';
  return currentKn - (speedsKn.at(-1) ?? 0) >= TREND_THRESHOLD_KN ? 'easing' : 'steady';
}

/** Shows a stored forecast only, so that Home never sends the position to the server. */
export function WeatherTile({ tool }: TileProps): ReactNode {
  const units = useUnits();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const position = useApproximatePosition();
  const forecast = findNearestForecast(useStore(useServices().forecasts.store), position, nowMs);
  const endMs = nowMs + TREND_PERIOD_MS;
  const series = selectRemainingSeries(forecast?.getSeries() ?? [], nowMs).filter(({ timeMs }) => timeMs <= endMs);
  const [current] = series;
  const isNearby =
    forecast && computeDistanceNm(forecast.position, position ?? forecast.position) <= FORECAST_COVERAGE_RADIUS_NM;
  if (!isNearby || current?.timeMs !== nowMs) return <ToolTile tool={tool} />;

  const speed = formatWindSpeed(units, current.windSpeedKn);
  const trend = describeWindTrend(series.map(({ windSpeedKn }) => windSpeedKn ?? 0));
  const description = `${formatCompassPoint(current.windFromDeg ?? 0, 8)}, ${trend}`;
  const isStale = nowMs - forecast.runTimeMs > STALE_RUN_AGE_MS;
  const status = isStale ? `Run ${formatAge(nowMs - forecast.runTimeMs)}` : forecast.modelName;
  const points = series.map(({ timeMs, windSpeedKn }) => ({ timestampMs: timeMs, value: windSpeedKn }));
  return (
    <ToolTile tool={tool} summary={`${speed.text}, ${description}, ${status}`} spokenValue={speed.spokenText}>
      <Readout label="Wind" isLabelHidden quantity={speed} />
      <Caption>{description}</Caption>
      <Caption color={isStale ? 'warning' : 'textSecondary'}>{status}</Caption>
      <Sparkline
        label={null}
        startMs={nowMs - HOUR_MS}
        endMs={endMs}
        heightDp={32}
        minimumSpan={2 * TREND_THRESHOLD_KN}
        dotMs={nowMs}
        series={[{ points }]}
      />
    </ToolTile>
  );
}
