import type { RemoteSession } from '@skipper/api';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { hasServerErrorCode } from '../../platform/server-error';
import type { Unsubscribe } from '../../platform/subscription';
import type { AccountService } from '../account/account-service';
import { isAnchorAlarm } from '../anchor/anchor-alarms';
import { getArmedWatch } from '../anchor/anchor-state';
import type { CoreServices } from '../create-core-services';
import type { ReadonlyStore } from '../runtime/store';
import { createBoatAlarmLog } from './boat-alarm-log';
import { isSessionClosedError, type SessionOutbox } from './session-outbox';
import { startStatusPoster, type PosterDependencies } from './status-poster';

interface PublisherState {
  /** The pairing code, while the watch is shared. */
  readonly code: string | null;
  /** `closed`: the server no longer has the session, so the watch must be shared again. */
  readonly fault: 'offline' | 'closed' | null;
  /** As of the last refreshSession. */
  readonly session: RemoteSession | null;
}

/** The boat phone's side of a remote watch. Its promises reject with ServerError. */
export interface RemotePublisher {
  readonly store: ReadonlyStore<PublisherState>;
  readonly remembersReceivers: ReadonlyStore<boolean>;
  startSharing(): Promise<void>;
  stopSharing(): void;
  /** Reads who is watching. Never rejects. */
  refreshSession(): Promise<void>;
  setRemembersReceivers(rememberReceivers: boolean): Promise<void>;
  removeReceiver(receiverId: string): Promise<void>;
  sendTestAlert(): Promise<void>;
}

export function createRemotePublisher(
  dependencies: PosterDependencies &
    Pick<CoreServices, 'settings'> & { account: AccountService; outbox: SessionOutbox },
): RemotePublisher {
  const { account, alarms, anchor, outbox, settings } = dependencies;
  const { callEndpoint } = dependencies.platform.remoteSessionClient;
  const store = createStore<PublisherState>(() => ({ code: null, fault: null, session: null }));
  const alarmLog = createBoatAlarmLog(dependencies);
  const sharedWatch = settings.defineSetting({
    key: 'sharedWatch',
    scope: 'device',
    schema: v.nullable(v.object({ watchId: v.string(), code: v.string() })),
    defaultValue: null,
    description: 'remote anchor state',
  });
  const remembersReceivers = settings.defineSetting({
    key: 'remembersReceivers',
    scope: 'device',
    schema: v.boolean(),
    defaultValue: false,
  });
  const getParams = (): { code: string } => ({ code: store.getState().code ?? '' });
  let stopPoster: Unsubscribe | undefined;

  function stopSharing(): void {
    const code = sharedWatch.getState()?.code;
    stopPoster?.();
    store.setState({ code: null, fault: null, session: null });
    if (!code) return;
    outbox.enqueueRequest({ name: 'endSession', code });
    sharedWatch.setValue(null);
  }

  function handlePostResult(error: unknown): void {
    const failureKind = isSessionClosedError(error) ? 'closed' : 'offline';
    if (failureKind === 'closed') stopSharing();
    const fault = error ? failureKind : null;
    if (fault !== store.getState().fault) store.setState({ fault });
  }

  function reconcileSharing(): void {
    const shared = sharedWatch.getState();
    if (!shared || shared.watchId !== getArmedWatch(anchor.store.getState())?.id) return stopSharing();
    if (shared.code === store.getState().code) return;
    stopPoster?.();
    store.setState({ code: shared.code, fault: null, session: null });
    alarmLog.recordMissingAlarms();
    stopPoster = startStatusPoster(dependencies, { code: shared.code, alarmLog, onResult: handlePostResult });
  }

  async function refreshSession(): Promise<void> {
    if (!store.getState().code) return;
    const session = await callEndpoint('getSession', { params: getParams() }).catch(() => null);
    if (session?.code === store.getState().code) store.setState({ session });
  }

  anchor.subscribeToEvents(reconcileSharing);
  void Promise.all([settings.loaded, anchor.loaded]).then(reconcileSharing);
  alarms.subscribeToEvents(({ type, alarm }) => {
    if (type === 'raised' && isAnchorAlarm(alarm) && sharedWatch.getState()) alarmLog.recordAlarm(alarm.id);
  });

  return {
    store,
    remembersReceivers,
    refreshSession,
    stopSharing,
    async startSharing() {
      const watch = getArmedWatch(anchor.store.getState());
      if (!watch || store.getState().code) return;
      const { id: watchId, lat, lon, radiusM, vesselName } = watch;
      const body = {
        watchId,
        vesselName,
        radiusM,
        anchor: { lat, lon },
        rememberReceivers: remembersReceivers.getState(),
      };
      await outbox.sendRequests();
      const { code } = await callEndpoint('createSession', { body }).catch(async (error: unknown) => {
        if (!hasServerErrorCode(error, 'premium_required')) throw error;
        await account.refreshAccount();
        return callEndpoint('createSession', { body });
      });
      alarmLog.clearLog();
      sharedWatch.setValue({ watchId, code });
      reconcileSharing();
    },
    async setRemembersReceivers(rememberReceivers) {
      await callEndpoint('updateSession', { params: getParams(), body: { rememberReceivers } });
      remembersReceivers.setValue(rememberReceivers);
    },
    removeReceiver: (receiverId) =>
      callEndpoint('removeReceiver', { params: { ...getParams(), receiverId } }).then(refreshSession),
    sendTestAlert: () => callEndpoint('sendTestAlert', { params: getParams() }).then(refreshSession),
  };
}
