import { createBarometerMonitor, type BarometerMonitor } from '../barometer/barometer-monitor';
import type { BaseServices } from '../create-base-services';
import { createGribService, type GribService } from '../grib/grib-service';
import { createGribSettings, type GribSettings } from '../grib/grib-settings';
import { createForecastService, type ForecastService } from './forecast-service';
import { createWindOutlook, type WindOutlook } from './wind-outlook';

export interface WeatherServices {
  readonly barometer: BarometerMonitor;
  readonly forecasts: ForecastService;
  readonly grib: GribService;
  readonly gribSettings: GribSettings;
  readonly windOutlook: WindOutlook;
}

export function createWeatherServices(dependencies: BaseServices): WeatherServices {
  const forecasts = createForecastService(dependencies);
  const grib = createGribService(dependencies);
  return {
    forecasts,
    grib,
    barometer: createBarometerMonitor({ ...dependencies, forecasts }),
    gribSettings: createGribSettings(dependencies.settings),
    windOutlook: createWindOutlook({ ...dependencies, forecasts, grib }),
  };
}
