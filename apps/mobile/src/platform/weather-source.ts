import type { WeatherResponse } from '@skipper/api';
import type { Position } from '@skipper/geo';

export interface WeatherSource {
  fetchForecast(position: Position, dayCount: number): Promise<WeatherResponse>;
}
