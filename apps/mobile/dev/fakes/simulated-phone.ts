import { createNanoEvents } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../src/platform/subscription';
import type { Services } from '../../src/services/create-services';
import { createServiceHost, type ServiceHost } from '../../src/services/service-host';
import { createFakeHardware, type FakeHardware } from './fake-hardware';
import { createFakeProcess, type CallListener, type FakeProcess } from './fake-process';
import type { FakeContext, PhoneHost } from './phone-host';
import { DEFAULT_PHONE_STATE, type AppState, type PhoneState } from './phone-state';
import { createVirtualTime } from './virtual-time';

/** A phone that runs the app's real services on fakes. The development page and the tests both use it. */
export interface SimulatedPhone extends FakeContext {
  readonly hardware: FakeHardware;
  /** null while the app is terminated. */
  readonly serviceHostStore: StoreApi<ServiceHost | null>;
  getServices(): Services | null;
  /** listener runs before each platform call. It may throw, or terminate the app with changeAppState. */
  subscribeToPlatformCalls(listener: CallListener): Unsubscribe;
  changeAppState(appState: AppState): void;
  /** Resolves when the app has no platform call in flight. */
  waitUntilIdle(): Promise<void>;
  listSubscriptions(): string[];
}

export function createSimulatedPhone(host: PhoneHost, initialState: Partial<PhoneState>): SimulatedPhone {
  const state = createStore<PhoneState>(() => ({
    ...DEFAULT_PHONE_STATE,
    deviceToken: crypto.randomUUID(),
    ...initialState,
    appState: 'terminated',
  }));
  const context = { host, state, time: createVirtualTime(host.startTimeMs) };
  const serviceHostStore = createStore<ServiceHost | null>(() => null);
  const getServices = (): Services | null => serviceHostStore.getState()?.getState() ?? null;
  const hardware = createFakeHardware(context, getServices);
  const events = createNanoEvents<{ call: CallListener }>();
  let appProcess: FakeProcess | null = null;

  function terminateApp(): void {
    appProcess?.killProcess();
    appProcess = null;
    hardware.gps.resetMode();
    hardware.speaker.output.setState({ sound: null, isVibrating: false });
    serviceHostStore.setState(null, true);
    // The host's connection outlives the process, so a transaction that was open is ended here.
    host.sqlDriver.executeStatement('SAVEPOINT termination; ROLLBACK', []).catch(() => undefined);
  }

  return {
    ...context,
    hardware,
    serviceHostStore,
    getServices,
    subscribeToPlatformCalls: (listener) => events.on('call', listener),
    changeAppState(appState) {
      if (appState === 'terminated') terminateApp();
      state.setState({ appState });
      if (appState === 'terminated' || appProcess) return;
      appProcess = createFakeProcess((callName, args) => events.emit('call', callName, args));
      serviceHostStore.setState(createServiceHost(hardware.createPlatform(appProcess)), true);
    },
    async waitUntilIdle() {
      await host.yieldControl();
      while (appProcess?.pendingCalls.size) {
        await Promise.allSettled(appProcess.pendingCalls);
        await host.yieldControl();
      }
    },
    listSubscriptions: () => appProcess?.listSubscriptions() ?? [],
  };
}
