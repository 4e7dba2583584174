import { PREMIUM_FORECAST_DAYS } from '@skipper/api';
import { computeDistanceNm, formatAge, MINUTE_MS } from '@skipper/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { LocationPrompt } from '../../components/LocationPrompt';
import { Screen } from '../../components/screen/Screen';
import { useTools } from '../../components/tools/use-tools';
import { MeteogramScreen } from '../../components/weather/MeteogramScreen';
import { formatModelRun } from '../../components/weather/weather-text';
import { useApproximatePosition } from '../../hooks/use-approximate-position';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useIsPremium } from '../../hooks/use-premium';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useRoundedTimeMs } from '../../hooks/use-time';
import { selectRemainingSeries } from '../../services/weather/conditions';
import { findNearestForecast, SAME_POSITION_RADIUS_NM } from '../../services/weather/forecast-service';
import { Button, IconButton } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { ForecastStatus } from './ForecastStatus';
import { useForecastRefresh } from './use-forecast-refresh';

export function WeatherScreen(): ReactNode {
  const navigation = useAppNavigation();
  const units = useUnits();
  const { requirePremium } = useTools();
  const isPremium = useIsPremium();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const chosenPosition = useRouteParams<'Weather'>()?.position;
  const boatPosition = useApproximatePosition();
  const storedForecasts = useStore(useServices().forecasts.store);
  const position = chosenPosition ?? boatPosition ?? storedForecasts[0]?.position ?? null;
  const forecast = findNearestForecast(storedForecasts, position, nowMs);
  const refresh = useForecastRefresh(position);
  const series = useMemo(() => selectRemainingSeries(forecast?.getSeries() ?? [], nowMs), [forecast, nowMs]);
  const choosePosition = (): void => navigation.navigate('WeatherPosition', { position: chosenPosition });
  const headerAction = <IconButton icon={MapPin} label="Choose position" onPress={choosePosition} />;

  if (!position) {
    return (
      <Screen
        title="Weather"
        footer={<Button variant="primary" icon={MapPin} label="Choose position" isFlexible onPress={choosePosition} />}
      >
        <LocationPrompt reason="For the forecast where you are, the app sends your position to its server." />
        <EmptyState
          title="No position yet"
          message="The forecast loads with the first GPS fix, or for any position you choose."
        />
      </Screen>
    );
  }
  if (!forecast || series.length === 0) {
    return (
      <Screen title="Weather" subtitle={units.formatPosition(position)} headerAction={headerAction}>
        <ForecastStatus forecast={undefined} refresh={refresh} nowMs={nowMs} />
        {forecast && !refresh.errorCode && forecast.endTimeMs < forecast.fetchedAtMs && (
          <Banner
            tone="warning"
            title="Check the phone’s date"
            message="By its clock, the newest forecast has already ended."
          />
        )}
        {forecast && refresh.errorCode ? (
          <EmptyState
            title="The stored forecast has ended"
            message={`It is from ${formatAge(nowMs - forecast.fetchedAtMs)}, for ${units.formatPosition(forecast.position)}.`}
          />
        ) : null}
      </Screen>
    );
  }

  const distanceNm = computeDistanceNm(forecast.position, position);
  return (
    <MeteogramScreen
      title="Weather"
      subtitle={units.formatPosition(forecast.position)}
      headerAction={headerAction}
      series={series}
      position={forecast.position}
      nowMs={nowMs}
      notices={
        <>
          <ForecastStatus forecast={forecast} refresh={refresh} nowMs={nowMs} />
          {distanceNm > SAME_POSITION_RADIUS_NM && (
            <Banner
              tone="warning"
              icon={MapPin}
              title={`This forecast is for a place ${units.formatDistance(distanceNm, { fractionDigits: 0 }).text} away`}
              message={refresh.isLoading ? 'Getting the one for this position…' : undefined}
            />
          )}
        </>
      }
    >
      <Caption>{`${forecast.modelName}, ${formatModelRun(forecast.runTimeMs)}, received ${formatAge(nowMs - forecast.fetchedAtMs)}. A model misses local winds and squalls: check the official forecast too.`}</Caption>
      <Button label="Update now" isDisabled={refresh.isLoading} onPress={refresh.retryRequest} />
      {!isPremium && (
        <Button
          label={`See ${PREMIUM_FORECAST_DAYS} days with Premium`}
          onPress={() => requirePremium(refresh.retryRequest)}
        />
      )}
    </MeteogramScreen>
  );
}
