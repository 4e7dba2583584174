import { getPushTag, type PushData } from '@skipper/api';
import type { Unsubscribe } from '../../src/platform/subscription';
import type { SimulatedPhone } from './simulated-phone';

const RETRY_DELAY_MS = 2000;
const IDLE_DELAY_MS = 100;

interface PushPage {
  readonly cursor: string;
  readonly pushes: readonly { title: string; body: string; data: PushData }[];
}

const waitForDelay = (delayMs: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Stands in for FCM and APNs, in real time. Pushes wait on the development server while the phone is offline. */
export function startPushDelivery({ hardware, host, state }: SimulatedPhone): Unsubscribe {
  const controller = new AbortController();

  async function fetchPushes(): Promise<void> {
    const { deviceToken, isOnline, pushCursor: cursor, secrets } = state.getState();
    // A phone with no account has no token on the server.
    if (!isOnline || Object.keys(secrets).length === 0) return waitForDelay(IDLE_DELAY_MS);
    const url = `${host.serverUrl}/dev/pushes?${new URLSearchParams({ deviceToken, cursor })}`;
    const page = (await (await fetch(url, { signal: controller.signal })).json()) as PushPage;
    if (!state.getState().isOnline) return;
    for (const { title, body, data } of state.getState().isLosingPushes ? [] : page.pushes) {
      if (state.getState().appState !== 'terminated') hardware.push.deliverData(data);
      else hardware.notifications.deliverNotification({ id: getPushTag(data), title, body, sound: 'alarm' });
    }
    state.setState({ pushCursor: page.cursor });
  }

  void (async () => {
    while (!controller.signal.aborted) await fetchPushes().catch(() => waitForDelay(RETRY_DELAY_MS));
  })();
  return () => controller.abort();
}
