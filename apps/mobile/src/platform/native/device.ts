import type { Device, DeviceStatus } from '../device';
import type { ForegroundState } from './foreground-state';
import { createUnsubscribe } from './subscriptions';

const KEEP_AWAKE_TAG = 'skipper-toolbox';

type AlarmRestrictions = Pick<DeviceStatus, 'isBatteryOptimized' | 'canScheduleExactAlarms' | 'isAlarmChannelBlocked'>;

/** The part of Device that differs between the systems. */
export interface SystemSettings extends Pick<Device, 'os' | 'openSettings'> {
  getAlarmRestrictions(): Promise<AlarmRestrictions>;
}

interface DeviceDependencies {
  readonly battery: typeof import('expo-battery');
  readonly dimensions: typeof import('react-native').Dimensions;
  readonly foregroundState: ForegroundState;
  readonly keepAwake: typeof import('expo-keep-awake');
  readonly linking: typeof import('react-native').Linking;
  readonly nextLocation: typeof import('expo-location/next');
  readonly randomUUID: typeof import('expo-crypto').randomUUID;
  readonly systemSettings: SystemSettings;
}

export function createNativeDevice(dependencies: DeviceDependencies): Device {
  const { battery, dimensions, foregroundState, keepAwake, linking, nextLocation, systemSettings } = dependencies;
  return {
    os: systemSettings.os,
    async getStatus() {
      const [{ batteryLevel, batteryState, lowPowerMode }, { accuracy }, alarmRestrictions] = await Promise.all([
        battery.getPowerStateAsync(),
        nextLocation.Location.getForegroundPermissions(),
        systemSettings.getAlarmRestrictions(),
      ]);
      return {
        ...alarmRestrictions,
        // The level is a 32-bit float, in which 15% is 0.15000000596.
        batteryLevel: batteryLevel < 0 ? null : Math.round(batteryLevel * 100) / 100,
        isCharging: batteryState === battery.BatteryState.CHARGING || batteryState === battery.BatteryState.FULL,
        isLowPowerMode: lowPowerMode,
        isLocationServiceEnabled: nextLocation.Location.hasLocationServicesEnabled(),
        isLocationPrecise: accuracy !== nextLocation.LocationAccuracy.REDUCED,
      };
    },
    openSettings: systemSettings.openSettings,
    isForeground: foregroundState.isForeground,
    subscribeToForeground: foregroundState.subscribeToForeground,
    getFontScale: () => dimensions.get('window').fontScale,
    subscribeToFontScale: (listener) => createUnsubscribe(dimensions.addEventListener('change', () => listener())),
    setScreenAwake: (isAwake) =>
      isAwake ? keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG) : keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG),
    getInitialUrl: async () => (await linking.getInitialURL()) ?? null,
    subscribeToUrls: (listener) => createUnsubscribe(linking.addEventListener('url', ({ url }) => listener(url))),
    createUuid: () => dependencies.randomUUID(),
  };
}
