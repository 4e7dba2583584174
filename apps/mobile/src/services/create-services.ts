import type { Platform } from '../platform/platform';
import { createAnchorMonitor, type AnchorMonitor } from './anchor/anchor-monitor';
import { createAnchorReadiness, type AnchorReadiness } from './anchor/anchor-readiness';
import { createAnchorRecorder } from './anchor/anchor-recorder';
import { createAnchorageHistory, type AnchorageHistory } from './anchor/anchorage-history';
import { createCoreServices, type CoreServices } from './create-core-services';
import { createLinkService, type LinkService } from './links/link-service';
import type { TrackPoint } from './location/track-codec';
import { createMobMonitor, type MobMonitor } from './mob/mob-monitor';
import type { ReadonlyStore } from './runtime/store';
import { createVesselService, type VesselService } from './vessels/vessel-service';

export interface Services extends CoreServices {
  readonly anchor: AnchorMonitor;
  readonly anchorReadiness: AnchorReadiness;
  readonly anchorTrack: ReadonlyStore<readonly TrackPoint[]>;
  readonly anchorages: AnchorageHistory;
  readonly links: LinkService;
  readonly mob: MobMonitor;
  readonly vessels: VesselService;
}

/** Wires and starts every service. It is synchronous, so a headless start has its listeners before the first event. */
export function createServices(platform: Platform): Services {
  const core = createCoreServices(platform);
  // The safety monitors come first: they load their state and receive each fix before any other service.
  const anchor = createAnchorMonitor(core);
  const mob = createMobMonitor(core);
  const vessels = createVesselService(core);
  return {
    ...core,
    anchor,
    anchorReadiness: createAnchorReadiness({ ...core, anchor }),
    anchorTrack: createAnchorRecorder({ ...core, anchor }),
    anchorages: createAnchorageHistory(core),
    links: createLinkService(core, true),
    mob,
    vessels,
  };
}
