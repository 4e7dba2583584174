import { isFixAccurate } from '@skipper/anchor';
import { InputError } from '@skipper/geo';
import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import { withTimeout } from '../runtime/time';
import type { LiveFix } from './fix-filter';

const FIX_TIMEOUT_MS = 30_000;

/** Asks for the location permission and returns the present or the next accurate fix. Throws InputError without one. */
export async function waitForAccurateFix({
  location,
  permissions,
  platform,
}: Pick<CoreServices, 'location' | 'permissions' | 'platform'>): Promise<LiveFix> {
  if (!(await permissions.requestPermission('location'))) {
    throw new InputError('Location is not allowed. Allow it in the phone’s settings.');
  }
  const currentFix = location.getCurrentFix();
  if (currentFix && isFixAccurate(currentFix)) return currentFix;
  let unsubscribe: Unsubscribe | undefined;
  const nextFix = new Promise<LiveFix>((resolve) => {
    unsubscribe = location.subscribeToFixes((fix) => isFixAccurate(fix) && resolve(fix));
  });
  try {
    return await withTimeout(platform.clock, nextFix, FIX_TIMEOUT_MS);
  } catch {
    throw new InputError('No good GPS fix. Move to where the phone can see the sky, and try again.');
  } finally {
    unsubscribe?.();
  }
}
