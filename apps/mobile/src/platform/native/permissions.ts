import type { PermissionName, PermissionProvider, PermissionStatus } from '../permissions';
import type { ForegroundState } from './foreground-state';

interface PermissionDependencies {
  readonly foregroundState: ForegroundState;
  readonly loadAudio: () => typeof import('expo-audio');
  readonly loadImagePicker: () => typeof import('expo-image-picker');
  readonly nextLocation: typeof import('expo-location/next');
  readonly notifications: typeof import('expo-notifications');
}

interface PermissionResponse {
  readonly status: PermissionStatus;
  readonly scope?: string;
}

type PermissionCalls = Record<'getResponse' | 'requestResponse', () => Promise<PermissionResponse>>;

function convertToStatus(name: PermissionName, { status, scope }: PermissionResponse): PermissionStatus {
  return name === 'backgroundLocation' && status === 'granted' && scope !== 'always' ? 'denied' : status;
}

export function createNativePermissionProvider(dependencies: PermissionDependencies): PermissionProvider {
  const { foregroundState, loadAudio, loadImagePicker, nextLocation, notifications } = dependencies;
  const callsByName: Record<PermissionName, PermissionCalls> = {
    location: {
      getResponse: () => nextLocation.Location.getForegroundPermissions(),
      requestResponse: () => nextLocation.Location.requestForegroundPermissions(),
    },
    backgroundLocation: {
      getResponse: () => nextLocation.Location.getBackgroundPermissions(),
      requestResponse: () => nextLocation.Location.requestBackgroundPermissions(),
    },
    notifications: {
      getResponse: () => notifications.getPermissionsAsync(),
      requestResponse: () => notifications.requestPermissionsAsync(),
    },
    microphone: {
      getResponse: () => loadAudio().getRecordingPermissionsAsync(),
      requestResponse: () => loadAudio().requestRecordingPermissionsAsync(),
    },
    camera: {
      getResponse: () => loadImagePicker().getCameraPermissionsAsync(),
      requestResponse: () => loadImagePicker().requestCameraPermissionsAsync(),
    },
  };
  return {
    getStatus: async (name) => convertToStatus(name, await callsByName[name].getResponse()),
    requestPermission: async (name) =>
      convertToStatus(name, await foregroundState.runSystemPrompt(callsByName[name].requestResponse)),
  };
}
