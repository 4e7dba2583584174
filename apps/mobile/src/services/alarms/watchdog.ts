import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import { startInterval } from '../runtime/time';
import type { ToolNotification } from './notification-service';

const REFRESH_INTERVAL_MS = 30_000;
const NOTIFICATION_DELAY_MS = 90_000;

/**
 * Keeps postponing notification while the process can monitor with the screen off, so that the system delivers it
 * when the process dies or loses its background session. The returned function cancels it.
 */
export function startWatchdog(
  { lifecycle, location, notifications }: Pick<CoreServices, 'lifecycle' | 'location' | 'notifications'>,
  notification: ToolNotification,
): Unsubscribe {
  let isStopped = false;
  let wasSessionActive = false;

  async function refreshWatchdog(): Promise<void> {
    const isSessionActive = await location.verifyBackgroundSession();
    if (isStopped) return;
    // The notification may be ringing after the interruption that has just ended.
    if (isSessionActive && !wasSessionActive) notifications.cancelNotification(notification.id);
    if (isSessionActive) notifications.scheduleNotification(notification, NOTIFICATION_DELAY_MS);
    wasSessionActive = isSessionActive;
  }

  const stopInterval = startInterval(lifecycle.clock, () => void refreshWatchdog(), REFRESH_INTERVAL_MS);
  // Acknowledging the delivered notification also cancels the pending one.
  const unsubscribe = notifications.subscribeToResponses(({ id }) => id === notification.id && refreshWatchdog());
  void refreshWatchdog();
  return () => {
    isStopped = true;
    stopInterval();
    unsubscribe();
    notifications.cancelNotification(notification.id);
  };
}
