import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useServices } from '../hooks/use-services';
import { useSettingsAction } from '../hooks/use-settings-action';
import { useStore } from '../hooks/use-store';
import { Banner } from '../ui/feedback/Banner';

/** Returns a function that asks for the location permission or, after a refusal, opens the system's settings. */
export function useLocationRequest(): () => void {
  const { permissions } = useServices();
  const openSettings = useSettingsAction('app').onPress;
  return () =>
    permissions.store.getState().location === 'denied'
      ? openSettings()
      : void permissions.requestPermission('location');
}

/** Gives the reason for the location permission before the system asks. Renders nothing once it is granted. */
export function LocationPrompt({ reason }: { reason: string }): ReactNode {
  const status = useStore(useServices().permissions.store, (statuses) => statuses.location);
  const onPress = useLocationRequest();
  if (status === 'granted') return null;
  return status === 'denied' ? (
    <Banner
      tone="warning"
      title="Location is not allowed"
      message={reason}
      action={{ label: 'Open Settings', onPress }}
    />
  ) : (
    <Banner icon={LocateFixed} title="Your position" message={reason} action={{ label: 'Allow location', onPress }} />
  );
}
