import type { SystemSettingsPage } from '../platform/device';
import type { ButtonProps } from '../ui/controls/Button';
import { useServices } from './use-services';

/** The action of a banner whose remedy is in the system's settings. */
export function useSettingsAction(page: SystemSettingsPage): ButtonProps {
  const { lifecycle, platform } = useServices();
  return {
    label: 'Open Settings',
    onPress: () => lifecycle.runTask('openSettings', () => platform.device.openSettings(page)),
  };
}
