import type { Platform } from '../platform/platform';
import { createAccountService, type AccountService } from './account/account-service';
import { createAdConsentService, type AdConsentService } from './account/ad-consent-service';
import { createDeletionService, type DeletionService, type ServiceOptions } from './account/deletion-service';
import { createAnchorMonitor, type AnchorMonitor } from './anchor/anchor-monitor';
import { createAnchorReadiness, type AnchorReadiness } from './anchor/anchor-readiness';
import { createAnchorRecorder } from './anchor/anchor-recorder';
import { createAnchorageHistory, type AnchorageHistory } from './anchor/anchorage-history';
import { createDragWarningMonitor, type AnchorOptions } from './anchor/drag-warning-monitor';
import { createPressureReader, type PressureReader } from './barometer/pressure-reader';
import { createCoreServices, type CoreServices } from './create-core-services';
import { createInstrumentAlarms, type InstrumentLimits } from './instruments/instrument-alarms';
import { createInstrumentService, type InstrumentService } from './instruments/instrument-service';
import { createLinkService, type LinkService } from './links/link-service';
import type { TrackPoint } from './location/track-codec';
import { createMobMonitor, type MobMonitor } from './mob/mob-monitor';
import { createRemotePublisher, type RemotePublisher } from './remote/remote-publisher';
import { createRemoteReceiver, type RemoteReceiver } from './remote/remote-receiver';
import { createSessionOutbox } from './remote/session-outbox';
import type { ReadonlyStore } from './runtime/store';
import type { Setting } from './settings/settings-service';
import { createVesselService, type VesselService } from './vessels/vessel-service';

/** The core, the safety monitors and the account: what the other groups of tools may depend on. */
export interface BaseServices extends CoreServices {
  readonly account: AccountService;
  readonly adConsent: AdConsentService;
  readonly anchor: AnchorMonitor;
  readonly anchorOptions: AnchorOptions;
  readonly anchorReadiness: AnchorReadiness;
  readonly anchorTrack: ReadonlyStore<readonly TrackPoint[]>;
  readonly anchorages: AnchorageHistory;
  readonly deletion: DeletionService;
  readonly instrumentLimits: Setting<InstrumentLimits>;
  readonly instruments: InstrumentService;
  readonly links: LinkService;
  readonly mob: MobMonitor;
  readonly pressureReader: PressureReader;
  readonly remotePublisher: RemotePublisher;
  readonly remoteReceiver: RemoteReceiver;
  readonly vessels: VesselService;
}

export function createBaseServices(platform: Platform, options: ServiceOptions): BaseServices {
  const core = createCoreServices(platform);
  // The safety monitors come first: they load their state and receive each fix before any other service.
  const anchor = createAnchorMonitor(core);
  const mob = createMobMonitor(core);
  const account = createAccountService(core);
  const vessels = createVesselService(core);
  const instruments = createInstrumentService({ ...core, anchor, vessels });
  const outbox = createSessionOutbox(core);
  return {
    ...core,
    account,
    adConsent: createAdConsentService(platform.ads),
    anchor,
    anchorOptions: createDragWarningMonitor({ ...core, anchor }),
    anchorReadiness: createAnchorReadiness({ ...core, anchor }),
    anchorTrack: createAnchorRecorder({ ...core, anchor }),
    anchorages: createAnchorageHistory(core),
    deletion: createDeletionService(core, options),
    instrumentLimits: createInstrumentAlarms({ ...core, anchor, instruments }),
    instruments,
    links: createLinkService(core, options.deletionResult === null),
    mob,
    pressureReader: createPressureReader(core),
    remotePublisher: createRemotePublisher({ ...core, account, anchor, outbox }),
    remoteReceiver: createRemoteReceiver({ ...core, outbox }),
    vessels,
  };
}
