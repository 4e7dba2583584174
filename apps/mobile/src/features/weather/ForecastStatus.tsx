import { DAY_MS, formatAge } from '@skipper/geo';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { ServerErrorCode } from '../../platform/server-error';
import type { StoredForecast } from '../../services/weather/forecast-service';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Banner } from '../../ui/feedback/Banner';
import { Column, Row } from '../../ui/layout/Stack';
import { Caption } from '../../ui/text/Text';
import type { ForecastRefresh } from './use-forecast-refresh';

export const STALE_RUN_AGE_MS = DAY_MS;

const FAILURE_MESSAGES: Partial<Record<ServerErrorCode, string>> = {
  offline: 'There is no connection to the server. Imported GRIB files still open.',
  not_configured: 'Forecasts are unavailable in this build of the app.',
};

interface ForecastStatusProps {
  /** The forecast on screen. */
  readonly forecast: StoredForecast | undefined;
  readonly refresh: ForecastRefresh;
  readonly nowMs: number;
}

export function ForecastStatus({ forecast, refresh, nowMs }: ForecastStatusProps): ReactNode {
  const { errorCode, isLoading, retryRequest } = refresh;
  const retryAction = { label: 'Retry', isDisabled: isLoading, onPress: retryRequest };
  const isOffline = errorCode === 'offline';
  const describeRun = ({ modelName, runTimeMs }: StoredForecast): string =>
    `${modelName} · run ${formatAge(nowMs - runTimeMs)}`;
  return (
    <>
      {errorCode && !(forecast && isOffline) ? (
        <Banner
          tone="warning"
          title="Couldn’t get the forecast"
          message={FAILURE_MESSAGES[errorCode] ?? 'The forecast service is unavailable. Try again in a few minutes.'}
          action={retryAction}
        />
      ) : null}
      {!forecast && !errorCode && isLoading && <Banner icon={CloudDownload} title="Getting the forecast…" />}
      {forecast && (
        <Row justify="space-between">
          <Column gap="xs" style={{ flexShrink: 1 }}>
            <Chip
              icon={isOffline ? WifiOff : CloudDownload}
              tone={nowMs - forecast.runTimeMs > STALE_RUN_AGE_MS ? 'warning' : 'neutral'}
              text={
                isOffline ? `Offline · forecast from ${formatAge(nowMs - forecast.fetchedAtMs)}` : describeRun(forecast)
              }
            />
            {isOffline && <Caption>{describeRun(forecast)}</Caption>}
          </Column>
          {isOffline && <Button {...retryAction} />}
        </Row>
      )}
    </>
  );
}
