import { createNanoEvents } from 'nanoevents';
import type { Device } from '../../src/platform/device';
import type { PermissionName, PermissionProvider, PermissionStatus } from '../../src/platform/permissions';
import type { SecretStore } from '../../src/platform/secret-store';
import type { FakeContext } from './phone-host';

export function createFakeDevice({ state }: FakeContext): { device: Device; openUrl(url: string): void } {
  const events = createNanoEvents<{ url: (url: string) => void }>();
  const isForeground = (): boolean => state.getState().appState === 'foreground';
  return {
    openUrl: (url) => events.emit('url', url),
    device: {
      os: state.getState().os,
      isForeground,
      getStatus: async () => state.getState(),
      openSettings: async () => undefined,
      // A user changes a permission in the system's settings, so the app sees a return to the foreground with it.
      subscribeToForeground: (listener) =>
        state.subscribe(({ appState, permissions }, previous) => {
          if (appState !== previous.appState || permissions !== previous.permissions) listener(isForeground());
        }),
      getFontScale: () => state.getState().fontScale,
      subscribeToFontScale: (listener) => state.subscribe(listener),
      setScreenAwake: async () => undefined,
      getInitialUrl: async () => null,
      subscribeToUrls: (listener) => events.on('url', listener),
      createUuid: () => crypto.randomUUID(),
    },
  };
}

export function createFakePermissionProvider({ state }: FakeContext): PermissionProvider {
  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const isGranted = state.getState().permissions[name];
    if (isGranted === undefined) return 'undetermined';
    return isGranted ? 'granted' : 'denied';
  }
  return {
    getStatus,
    requestPermission(name) {
      state.setState(({ permissions }) => ({ permissions: { [name]: true, ...permissions } }));
      return getStatus(name);
    },
  };
}

export function createFakeSecretStore({ state }: FakeContext): SecretStore {
  return {
    getSecret: async (key) => state.getState().secrets[key] ?? null,
    setSecret: async (key, value) => state.setState(({ secrets }) => ({ secrets: { ...secrets, [key]: value } })),
    deleteSecret: async (key) => state.setState(({ secrets: { [key]: deletedValue, ...secrets } }) => ({ secrets })),
  };
}
