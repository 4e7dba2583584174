import type { BaseServices } from '../create-base-services';
import { createAlmanacRepository, type AlmanacRepository } from './almanac-repository';
import { createTideGateService, type TideGateService } from './tide-gate-service';
import { createTideSourceService, type TideSourceService } from './tide-source-service';

export interface TideServices {
  readonly tideAlmanacs: AlmanacRepository;
  readonly tideGates: TideGateService;
  readonly tideSources: TideSourceService;
}

export function createTideServices(dependencies: BaseServices): TideServices {
  const tideAlmanacs = createAlmanacRepository(dependencies);
  const tideSources = createTideSourceService({ ...dependencies, tideAlmanacs });
  return { tideAlmanacs, tideSources, tideGates: createTideGateService({ ...dependencies, tideSources }) };
}
