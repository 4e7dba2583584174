import { HOUR_MS, KNOTS_PER_SPEED_UNIT } from '@skipper/geo';
import { Fragment, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import type { Conditions } from '../../services/weather/conditions';
import type { ChartScales } from '../../ui/charts/chart-types';
import { useTheme } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';
import { getWindColor } from './weather-text';
import { WindArrow } from './WindArrow';

const MINIMUM_ARROW_SPACING_DP = 22;
const MAXIMUM_BAR_WIDTH_DP = 20;

interface WindMarksProps {
  readonly series: readonly Conditions[];
  readonly scales: ChartScales;
}

const computeHourWidthDp = ({ scaleTime }: ChartScales): number => scaleTime(HOUR_MS) - scaleTime(0);

export function WindArrowRow({ series, scales }: WindMarksProps): ReactNode {
  const stride = Math.ceil(MINIMUM_ARROW_SPACING_DP / computeHourWidthDp(scales));
  const y = (scales.topDp + scales.bottomDp) / 2;
  return series
    .slice(1)
    .filter((_, index) => index % stride === 0)
    .map(({ timeMs, windFromDeg }) => (
      <WindArrow key={timeMs} x={scales.scaleTime(timeMs)} y={y} sizeDp={15} windFromDeg={windFromDeg} />
    ));
}

/** A bar for each hour's wind, over a fainter one for its gusts. */
export function WindBars({ series, scales }: WindMarksProps): ReactNode {
  const theme = useTheme();
  const knotsPerUnit = KNOTS_PER_SPEED_UNIT[useUnits().preferences.speed];
  const widthDp = Math.min(computeHourWidthDp(scales) * 0.8, MAXIMUM_BAR_WIDTH_DP);

  function renderBar(timeMs: number, speedKn: number | null, opacity: number): ReactNode {
    if (speedKn === null) return null;
    const y = scales.scaleValue(speedKn / knotsPerUnit);
    const frame = { x: scales.scaleTime(timeMs) - widthDp / 2, y, width: widthDp, height: scales.scaleValue(0) - y };
    return <Rect {...frame} rx={4} fill={getWindColor(theme, speedKn)} fillOpacity={opacity} />;
  }

  return series.slice(1, -1).map(({ timeMs, windSpeedKn, gustKn }) => (
    <Fragment key={timeMs}>
      {renderBar(timeMs, gustKn, 0.4)}
      {renderBar(timeMs, windSpeedKn, 1)}
    </Fragment>
  ));
}
