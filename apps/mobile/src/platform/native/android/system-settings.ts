import type { SystemSettingsPage } from '../../device';
import type { SystemSettings } from '../device';

interface SystemSettingsDependencies {
  readonly battery: typeof import('expo-battery');
  readonly linking: typeof import('react-native').Linking;
  readonly notifications: typeof import('expo-notifications');
  readonly notifyKit: typeof import('react-native-notify-kit');
}

export function createAndroidSystemSettings(dependencies: SystemSettingsDependencies): SystemSettings {
  const { battery, linking, notifications } = dependencies;
  const notifee = dependencies.notifyKit.default;
  const pageOpeners: Record<SystemSettingsPage, () => Promise<unknown>> = {
    app: () => linking.openSettings(),
    location: () => linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
    notifications: () => notifee.openNotificationSettings(),
    'battery-optimization': () => notifee.openBatteryOptimizationSettings(),
    'exact-alarms': () => notifications.requestExactAlarmPermissionsAsync(),
  };
  return {
    os: 'android',
    openSettings: async (page) => void (await pageOpeners[page]()),
    getAlarmRestrictions: async () => ({
      isBatteryOptimized: await battery.isBatteryOptimizationEnabledAsync(),
      canScheduleExactAlarms: (await notifications.getExactAlarmPermissionsAsync()).granted,
      isAlarmChannelBlocked: (await notifee.isChannelBlocked('alarm')) || (await notifee.isChannelBlocked('warning')),
    }),
  };
}
