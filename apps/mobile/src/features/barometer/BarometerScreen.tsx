import { formatUtcOffset, HPA_PER_PRESSURE_UNIT, MINUTE_MS, SECOND_MS } from '@skipper/geo';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { LocationPrompt } from '../../components/LocationPrompt';
import { Screen } from '../../components/screen/Screen';
import { createPressureAxis } from '../../components/weather/Meteogram';
import { useApproximatePosition } from '../../hooks/use-approximate-position';
import { useNightIntervals } from '../../hooks/use-night-intervals';
import { usePolling } from '../../hooks/use-polling';
import { useServices } from '../../hooks/use-services';
import { useTimeZone } from '../../hooks/use-time';
import { PRESSURE_HISTORY_MS } from '../../services/barometer/barometer-monitor';
import { formatPrecisePressure, formatPressureChange } from '../../services/barometer/pressure-text';
import type { Tendency } from '../../services/barometer/tendency';
import { interpolateSeries } from '../../ui/charts/chart-scales';
import { TimeChart } from '../../ui/charts/TimeChart';
import { Chip } from '../../ui/controls/Chip';
import { Banner } from '../../ui/feedback/Banner';
import { Row } from '../../ui/layout/Stack';
import { Readout } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { CalibrationSetting, LoggingSetting } from './BarometerSettings';
import { formatTrend, useBarometer } from './use-barometer';

const SUBTITLES = { sensor: 'This phone’s sensor', forecast: 'No sensor', none: undefined, pending: undefined };

function TendencyRow({ tendency }: { tendency: Tendency | null }): ReactNode {
  const units = useUnits();
  if (!tendency) {
    return (
      <Row canWrap gap="md">
        <Chip icon={Hourglass} text="No tendency yet" />
        <Caption>Needs 3 h of readings</Caption>
      </Row>
    );
  }
  const { trend, changeHpa, hasExcludedStep } = tendency;
  const changeIcon = changeHpa < 0 ? TrendingDown : TrendingUp;
  return (
    <>
      <Row canWrap gap="md">
        <Chip
          isLarge
          icon={trend === 'steady' ? ArrowRight : changeIcon}
          tone={trend.endsWith('fast') ? 'warning' : 'accent'}
          text={formatTrend(tendency)}
        />
        <Text weight="strong">{formatPressureChange(units, changeHpa)}</Text>
      </Row>
      {hasExcludedStep && <Caption>A sudden step, as from carrying the phone up or down, is not counted.</Caption>}
    </>
  );
}

export function BarometerScreen(): ReactNode {
  const { barometer } = useServices();
  const units = useUnits();
  const timeZone = useTimeZone();
  const position = useApproximatePosition();
  const { source, pressure, tendency, series, ...range } = useBarometer(PRESSURE_HISTORY_MS);
  const nightIntervals = useNightIntervals(position, range);
  const [cursorMs, setCursorMs] = useState<number | null>(null);
  usePolling(position ? barometer.takeReadingWithFetch : barometer.takeReading, 30 * SECOND_MS);

  const cursorValue = interpolateSeries(series.points, cursorMs ?? range.endMs);
  const valueText =
    cursorValue === null
      ? 'No reading'
      : formatPrecisePressure(units, cursorValue * HPA_PER_PRESSURE_UNIT[units.preferences.pressure]).text;
  const title = `48 hours, ${formatUtcOffset(range.endMs, timeZone)}`;
  return (
    <Screen title="Barometer" subtitle={SUBTITLES[source]}>
      {source === 'none' ? (
        <>
          <Banner
            title="No sensor"
            message="This phone gives no pressure reading. With a connection and a position, the forecast’s value is shown instead."
          />
          <LocationPrompt reason="For the forecast where you are, the app sends your position to its server." />
        </>
      ) : (
        <>
          <Readout
            label={source === 'forecast' ? 'Forecast pressure' : 'Pressure'}
            isLabelHidden={source !== 'forecast'}
            size="large"
            quantity={pressure}
          />
          <TendencyRow tendency={tendency} />
        </>
      )}
      {series.points.length > 0 && (
        <TimeChart
          {...range}
          label={`Chart of the last 48 hours. At the cursor: ${valueText}.`}
          timeZone={timeZone}
          nightIntervals={nightIntervals}
          nowMs={range.endMs}
          cursorMs={cursorMs}
          cursorStepMs={15 * MINUTE_MS}
          onCursorChange={(timeMs) => setCursorMs(timeMs < range.endMs ? timeMs : null)}
          panels={[{ ...createPressureAxis(units), title, valueText, heightDp: 200, series: [series] }]}
        />
      )}
      <LoggingSetting />
      {source === 'sensor' && <CalibrationSetting />}
    </Screen>
  );
}
