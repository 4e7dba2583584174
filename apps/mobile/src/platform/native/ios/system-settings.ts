import type { Linking } from 'react-native';
import type { SystemSettings } from '../device';

export function createIosSystemSettings(linking: typeof Linking): SystemSettings {
  return {
    os: 'ios',
    openSettings: () => linking.openSettings(),
    getAlarmRestrictions: async () => ({
      isBatteryOptimized: false,
      canScheduleExactAlarms: true,
      isAlarmChannelBlocked: false,
    }),
  };
}
