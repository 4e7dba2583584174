import { SECOND_MS } from '@skipper/geo';
import type { LiveFix } from '../services/location/fix-filter';
import { isFixCurrent } from '../services/location/location-service';
import { useServices } from './use-services';
import { useStore } from './use-store';
import { useNow } from './use-time';

/** Returns the boat's present position, or null when the last fix is old. Re-renders on every fix. */
export function useCurrentFix(): LiveFix | null {
  const fix = useStore(useServices().location.store);
  const now = useNow(5 * SECOND_MS);
  return fix && isFixCurrent(fix, now) ? fix : null;
}
