import { isAlertType, PUSH_TITLES, pushDataSchema, STALE_AFTER_MS, type RemoteSession } from '@skipper/api';
import { clampNumber, MINUTE_MS, SECOND_MS } from '@skipper/geo';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import { createRepeatingTask } from '../runtime/repeating-task';
import type { ReadonlyStore } from '../runtime/store';
import { getInstant, type Instant } from '../runtime/time';
import { createDeviceRegistration } from './device-registration';
import { END_MESSAGES, pairingSchema, type Pairing } from './pairing';
import { createRemoteAlarms, OFFLINE_ALARM, REMOTE_TOOL_ID } from './remote-alarms';
import { isSessionClosedError, type SessionOutbox } from './session-outbox';

const POLL_INTERVAL_MS = MINUTE_MS;
const RETRY_DELAY_MS = 10 * SECOND_MS;

export interface ReceiverState {
  /** Its ages hold for receivedAt. */
  readonly session: RemoteSession | null;
  /** The last answer from the server, or the start of watching. */
  readonly receivedAt: Instant;
  /** The last poll failed. */
  readonly isOffline: boolean;
}

/** The shore phone's side of a remote watch. It watches one boat at a time. */
export interface RemoteReceiver {
  readonly store: ReadonlyStore<ReceiverState>;
  readonly pairing: ReadonlyStore<Pairing | null>;
  /** Rejects with ServerError. */
  joinSession(code: string, name: string | null): Promise<void>;
  leaveSession(): void;
  /** Never rejects. */
  pollSession(): Promise<void>;
}

export function createRemoteReceiver(
  dependencies: Omit<CoreServices, 'database'> & { outbox: SessionOutbox },
): RemoteReceiver {
  const { alarms, lifecycle, location, notifications, outbox, ready, settings, ticker } = dependencies;
  const { clock, device, pushReceiver, remoteSessionClient: client } = dependencies.platform;
  const createState = (session: RemoteSession | null): ReceiverState => ({
    session,
    receivedAt: getInstant(clock),
    isOffline: false,
  });
  const store = createStore(() => createState(null));
  const pairing = settings.defineSetting({
    key: 'pairing',
    scope: 'device',
    schema: v.nullable(pairingSchema),
    defaultValue: null,
    description: 'pairing',
  });
  const remoteAlarms = createRemoteAlarms(dependencies);
  const registerDevice = createDeviceRegistration(dependencies, () => pairing.getState() !== null);
  const getWatchedCode = (value = pairing.getState()): string | null => (value?.endReason === null ? value.code : null);
  let subscriptions: Unsubscribe[] = [];

  function updatePairing(code: string, changes: Partial<Pairing>): void {
    const value = { vesselName: null, isRemembered: false, ...pairing.getState(), endReason: null, ...changes, code };
    if (!shallow(value, pairing.getState())) pairing.setValue(value);
  }

  function showNotice(title: string, body: string): void {
    notifications.showNotification({ id: `${REMOTE_TOOL_ID}/notice`, title, body, sound: null });
  }

  function endWatching(code: string, endReason: NonNullable<Pairing['endReason']>): void {
    if (code !== getWatchedCode()) return;
    updatePairing(code, { endReason, ...(endReason !== 'ended' && { isRemembered: false }) });
    showNotice(PUSH_TITLES.watch_ended, END_MESSAGES[endReason]);
  }

  function applySession(session: RemoteSession): void {
    const { code, vesselName, rememberReceivers } = session;
    updatePairing(code, { vesselName, isRemembered: rememberReceivers });
    if (session.state === 'ended') return endWatching(code, session.endReason ?? 'ended');
    store.setState(createState(session));
    alarms.clearAlarmCause(OFFLINE_ALARM.id);
    remoteAlarms.syncAlerts(code, session.alerts);
  }

  /** Follows the watch that replaced endedCode. The server clears rememberReceivers of the ended session then. */
  async function followNextWatch(endedCode: string): Promise<void> {
    const { sessions } = await client.callEndpoint('listSessions', {});
    const next = sessions.find(
      ({ role, state, code }) => role === 'receiver' && state !== 'ended' && !outbox.hasRequest(code),
    );
    if (next && pairing.getState()?.code === endedCode) updatePairing(next.code, {});
  }

  const pollSession = createRepeatingTask(lifecycle, 'pollSession', async () => {
    const lastPairing = pairing.getState();
    if (lastPairing?.endReason === 'ended') await followNextWatch(lastPairing.code).catch(() => undefined);
    const code = getWatchedCode();
    if (!code) return pairing.getState()?.isRemembered ? POLL_INTERVAL_MS : null;
    try {
      const session = await client.callEndpoint('getSession', { params: { code } });
      if (session.state === 'ended') await followNextWatch(code);
      if (code !== getWatchedCode()) return 0;
      applySession(session);
      // A session reads as stale before the server raises its alert.
      return session.alerts.some(({ type, isActive }) => type === 'boat_silent' && isActive)
        ? POLL_INTERVAL_MS
        : clampNumber(STALE_AFTER_MS - session.updateAgeMs, RETRY_DELAY_MS, POLL_INTERVAL_MS);
    } catch (error) {
      if (isSessionClosedError(error)) endWatching(code, 'unknown');
      else store.setState({ isOffline: true });
      return RETRY_DELAY_MS;
    }
  });

  function checkConnection(now: Instant): void {
    const { isOffline, receivedAt } = store.getState();
    if (isOffline && now.monotonicTimeMs - receivedAt.monotonicTimeMs >= STALE_AFTER_MS)
      alarms.raiseAlarm(OFFLINE_ALARM);
  }

  async function handlePush(data: unknown): Promise<void> {
    await ready;
    const { success, output: push } = v.safeParse(pushDataSchema, data);
    if (!success || outbox.hasRequest(push.code)) return;
    const { code, type } = push;
    if (type === 'watch_ended') endWatching(code, push.endReason ?? 'ended');
    else if (code !== pairing.getState()?.code && !getWatchedCode()) updatePairing(code, {});
    if (type === 'watch_started') showNotice(PUSH_TITLES[type], 'This phone gets the alerts of the new anchor watch.');
    if (isAlertType(type) && getWatchedCode()) remoteAlarms.raiseAlert(code, { ...push, type });
    void pollSession();
    await Promise.all([notifications.flushNotifications(), dependencies.persistence.flushOperations()]);
  }

  pairing.subscribe((value, previousValue) => {
    const previousCode = getWatchedCode(previousValue);
    if (getWatchedCode(value) === previousCode) return;
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    store.setState(createState(null));
    if (previousCode) remoteAlarms.removeAlarms(previousCode);
    if (!getWatchedCode(value)) return;
    subscriptions = [
      location.requestBackgroundSession({ title: 'Remote anchor', needsFixes: false }),
      ticker.subscribeToTicks(checkConnection),
    ];
  });
  lifecycle.addCleanup(pushReceiver.subscribeToMessages(handlePush));
  lifecycle.addCleanup(device.subscribeToForeground((isForeground) => isForeground && void pollSession()));
  void settings.loaded.then(() => Promise.all([pollSession(), registerDevice()]));

  function leaveSession(): void {
    const code = pairing.getState()?.code;
    if (!code) return;
    outbox.enqueueRequest({ name: 'leaveSession', code });
    pairing.setValue(null);
  }

  return {
    store,
    pairing,
    pollSession,
    leaveSession,
    async joinSession(code, name) {
      await outbox.sendRequests();
      const session = await client.callEndpoint('joinSession', { params: { code }, body: { name } });
      if (pairing.getState()?.code !== session.code) leaveSession();
      applySession(session);
      void registerDevice().then(pollSession);
    },
  };
}
