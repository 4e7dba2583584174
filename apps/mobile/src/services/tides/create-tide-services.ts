import type { BaseServices } from '../create-base-services';

export type TideServices = object;

export function createTideServices(dependencies: BaseServices): TideServices {
  return dependencies;
}
