import { MINUTE_MS, type Position } from '@skipper/geo';
import { useEffect, useRef, useState } from 'react';
import { useIsPremium } from '../../hooks/use-premium';
import { useServices } from '../../hooks/use-services';
import { useRoundedTimeMs } from '../../hooks/use-time';
import { useIsVisible } from '../../hooks/use-visibility';
import { ServerError, type ServerErrorCode } from '../../platform/server-error';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export interface ForecastRefresh {
  readonly isLoading: boolean;
  /** The failure of the last request for this position. */
  readonly errorCode: ServerErrorCode | null;
  /** Fetches even when the stored forecast is valid. */
  retryRequest(): void;
}

/** Keeps the stored forecast for position valid while the screen is visible. */
export function useForecastRefresh(position: Position | null): ForecastRefresh {
  const { forecasts, platform } = useServices();
  const isVisible = useIsVisible();
  const isPremium = useIsPremium();
  const intervalStartMs = useRoundedTimeMs(REFRESH_INTERVAL_MS);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ position: Position; retryCount: number; errorCode: ServerErrorCode | null }>();
  const handledRetryCountRef = useRef(0);

  useEffect(() => {
    if (!position || !isVisible) return;
    const isForced = handledRetryCountRef.current !== retryCount;
    handledRetryCountRef.current = retryCount;
    forecasts.refreshForecast(position, { isForced }).then(
      () => setResult({ position, retryCount, errorCode: null }),
      (error: unknown) => {
        if (!(error instanceof ServerError)) platform.logger.logError('refreshForecast failed', error);
        setResult({ position, retryCount, errorCode: error instanceof ServerError ? error.code : 'unavailable' });
      },
    );
  }, [forecasts, intervalStartMs, isPremium, isVisible, platform, position, retryCount]);

  return {
    isLoading: position !== null && (result?.position !== position || result.retryCount !== retryCount),
    errorCode: result?.position === position ? result.errorCode : null,
    retryRequest: () => setRetryCount(retryCount + 1),
  };
}
