import type { Platform } from '../platform/platform';
import type { ServiceOptions } from './account/deletion-service';
import { createBaseServices, type BaseServices } from './create-base-services';
import { createLogbookServices, type LogbookServices } from './logbook/create-logbook-services';
import { createNavigationServices, type NavigationServices } from './navigation/create-navigation-services';
import { createTideServices, type TideServices } from './tides/create-tide-services';
import { createWeatherServices, type WeatherServices } from './weather/create-weather-services';

export type Services = BaseServices & LogbookServices & NavigationServices & TideServices & WeatherServices;

/** Wires and starts every service. It is synchronous, so a headless start has its listeners before the first event. */
export function createServices(platform: Platform, options: ServiceOptions): Services {
  const base = createBaseServices(platform, options);
  return {
    ...base,
    ...createNavigationServices(base),
    ...createTideServices(base),
    ...createWeatherServices(base),
    ...createLogbookServices(base),
  };
}
