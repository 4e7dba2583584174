import type { WeatherSource } from '../../src/platform/weather-source';
import type { FakeContext } from './phone-host';

export function createFakeWeatherSource(_context: FakeContext, serverSource: WeatherSource): WeatherSource {
  return serverSource;
}
