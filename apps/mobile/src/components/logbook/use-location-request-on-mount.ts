import { useEffect } from 'react';
import { useServices } from '../../hooks/use-services';

/** Requests the location permission when a screen that writes an entry opens, so that the first entry has a position. */
export function useLocationRequestOnMount(isEnabled = true): void {
  const { location, permissions } = useServices();
  useEffect(() => {
    if (isEnabled && !location.store.getState()) void permissions.requestPermission('location');
  }, [isEnabled, location, permissions]);
}
