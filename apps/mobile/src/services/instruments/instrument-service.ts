import { SECOND_MS } from '@skipper/geo';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/subscription';
import type { AnchorMonitor } from '../anchor/anchor-monitor';
import type { CoreServices } from '../create-core-services';
import type { ReadonlyStore } from '../runtime/store';
import { computeAgeMs, getInstant, type Instant } from '../runtime/time';
import type { Setting } from '../settings/settings-service';
import type { VesselService } from '../vessels/vessel-service';
import { connectToGateway } from './gateway-connection';
import { computeReadings, findDepthOffset, type DepthOffset, type InstrumentReadings } from './instrument-readings';
import type { NmeaValues } from './nmea-reader';

const MAXIMUM_READING_AGE_MS = 10 * SECOND_MS;
const MAXIMUM_RESTING_SPEED_KN = 1;

const gatewaySchema = v.object({ isEnabled: v.boolean(), host: v.string(), port: v.number() });

export interface InstrumentService {
  readonly gateway: Setting<v.InferOutput<typeof gatewaySchema>>;
  /** The transducer's depth below the waterline. null uses the sounder's own offset. */
  readonly transducerDepthM: Setting<number | null>;
  readonly isConnected: ReadonlyStore<boolean>;
  getCurrentReadings(): InstrumentReadings;
  getDepthOffset(): DepthOffset;
}

export function createInstrumentService(
  dependencies: Pick<CoreServices, 'lifecycle' | 'location' | 'platform' | 'settings'> & {
    anchor: AnchorMonitor;
    vessels: VesselService;
  },
): InstrumentService {
  const { anchor, lifecycle, location, platform, settings, vessels } = dependencies;
  const gateway = settings.defineSetting({
    key: 'instrumentGateway',
    scope: 'device',
    schema: gatewaySchema,
    defaultValue: { isEnabled: false, host: '', port: 10110 },
  });
  const transducerDepthM = settings.defineSetting({
    key: 'transducerDepthM',
    scope: 'user',
    schema: v.nullable(v.number()),
    defaultValue: null,
  });
  const isConnected = createStore(() => false);
  const samples = new Map<string, { value: number; receivedAt: Instant }>();
  let closeConnection: Unsubscribe | undefined;

  function recordValues(values: NmeaValues): void {
    const receivedAt = getInstant(platform.clock);
    for (const [name, value] of Object.entries(values)) samples.set(name, { value, receivedAt });
  }

  function getCurrentValues(): NmeaValues {
    const now = getInstant(platform.clock);
    const currentSamples = [...samples].filter(
      ([, { receivedAt }]) => computeAgeMs(receivedAt, now) <= MAXIMUM_READING_AGE_MS,
    );
    return Object.fromEntries(currentSamples.map(([name, { value }]) => [name, value]));
  }

  const getDepthOffset = (): DepthOffset =>
    findDepthOffset(
      getCurrentValues(),
      transducerDepthM.getState(),
      vessels.store.getState().activeVessel?.draftM ?? null,
    );

  gateway.subscribe(({ isEnabled, ...address }) => {
    closeConnection?.();
    samples.clear();
    isConnected.setState(false);
    if (!isEnabled) return;
    lifecycle.runTask('connectToGateway', () => {
      const listener = { onConnectionChange: isConnected.setState, onValues: recordValues };
      closeConnection = lifecycle.addCleanup(connectToGateway(platform, address, listener));
    });
  });

  return {
    gateway,
    transducerDepthM,
    isConnected,
    getDepthOffset,
    getCurrentReadings() {
      const isSlow = (location.getCurrentFix()?.sogKn ?? Infinity) <= MAXIMUM_RESTING_SPEED_KN;
      return computeReadings(getCurrentValues(), getDepthOffset(), isSlow || anchor.store.getState().watch !== null);
    },
  };
}
