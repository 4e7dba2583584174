import { MINUTE_MS } from '@skipper/geo';
import type { CoreServices } from '../create-core-services';
import { createRepeatingTask } from '../runtime/repeating-task';
import { withTimeout } from '../runtime/time';

const RETRY_DELAY_MS = MINUTE_MS;
const TOKEN_TIMEOUT_MS = 10_000;

/** Returns a function that gives the server this phone's push token while isPaired, and retries until it has it. */
export function createDeviceRegistration(
  { lifecycle, platform, preferences }: Pick<CoreServices, 'lifecycle' | 'platform' | 'preferences'>,
  isPaired: () => boolean,
): () => Promise<void> {
  const { authClient, clock, device, pushReceiver } = platform;
  let lastDeviceToken: string | undefined;

  const registerDevice = createRepeatingTask(lifecycle, 'registerDevice', async () => {
    if (!isPaired()) return null;
    try {
      const deviceToken = await withTimeout(clock, pushReceiver.getDeviceToken(), TOKEN_TIMEOUT_MS);
      await authClient.registerDevice({
        deviceToken,
        platform: device.os,
        lengthUnit: preferences.units.getState().length,
      });
      return null;
    } catch {
      return RETRY_DELAY_MS;
    }
  });

  // Reading the token also emits it, so only a change starts a registration.
  lifecycle.addCleanup(
    pushReceiver.subscribeToDeviceToken((deviceToken) => {
      if (deviceToken !== lastDeviceToken) void registerDevice();
      lastDeviceToken = deviceToken;
    }),
  );
  preferences.units.subscribe(() => void registerDevice());
  return registerDevice;
}
