import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import { startInterval } from '../runtime/time';
import type { ToolNotification } from './notification-service';

const REFRESH_INTERVAL_MS = 30_000;
const NOTIFICATION_DELAY_MS = 90_000;

/**
 * Keeps postponing notification while the process can monitor with the screen off, so that the system delivers it
 * when the process dies, or has no background session. isScheduled leaves the deadline of an earlier process in place
 * until this one has a session. The returned function cancels the notification.
 */
export function startWatchdog(
  { lifecycle, location, notifications }: Pick<CoreServices, 'lifecycle' | 'location' | 'notifications'>,
  notification: ToolNotification,
  { isScheduled } = { isScheduled: false },
): Unsubscribe {
  let isStopped = false;

  async function refreshWatchdog(): Promise<void> {
    const isSessionActive = await location.verifyBackgroundSession();
    if (isSessionActive && !isStopped) notifications.scheduleNotification(notification, NOTIFICATION_DELAY_MS);
  }

  function restartWatchdog(): Promise<void> {
    notifications.scheduleNotification(notification, NOTIFICATION_DELAY_MS);
    return refreshWatchdog();
  }

  const stopInterval = startInterval(lifecycle.clock, () => void refreshWatchdog(), REFRESH_INTERVAL_MS);
  // Acknowledging the delivered notification also cancels the pending one.
  const unsubscribe = notifications.subscribeToResponses(({ id }) => id === notification.id && restartWatchdog());
  void (isScheduled ? refreshWatchdog() : restartWatchdog());
  return () => {
    isStopped = true;
    stopInterval();
    unsubscribe();
    notifications.cancelNotification(notification.id);
  };
}
