import type { BaseServices } from '../create-base-services';

export type NavigationServices = object;

export function createNavigationServices(dependencies: BaseServices): NavigationServices {
  return dependencies;
}
