import type { BaseServices } from '../create-base-services';

export type LogbookServices = object;

export function createLogbookServices(dependencies: BaseServices): LogbookServices {
  return dependencies;
}
