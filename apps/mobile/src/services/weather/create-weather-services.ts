import type { BaseServices } from '../create-base-services';

export type WeatherServices = object;

export function createWeatherServices(dependencies: BaseServices): WeatherServices {
  return dependencies;
}
