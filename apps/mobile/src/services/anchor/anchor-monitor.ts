import { MAXIMUM_RADIUS_M, MINIMUM_RADIUS_M } from '@skipper/anchor';
import { MINUTE_MS, type Position } from '@skipper/geo';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/subscription';
import { startWatchdog } from '../alarms/watchdog';
import type { CoreServices } from '../create-core-services';
import { createEventChannel, type Subscribe } from '../runtime/event-channel';
import type { ReadonlyStore } from '../runtime/store';
import { getInstant } from '../runtime/time';
import {
  ANCHOR_ALARM_IDS,
  createDraggingAlarm,
  GPS_LOST_ALARM,
  isAnchorAlarm,
  NOT_ARMED_NOTIFICATION,
  WATCHDOG_NOTIFICATION,
} from './anchor-alarms';
import { deleteWatch, loadOpenWatch, saveWatch, type AnchorWatch, type StoredTrack } from './anchor-repository';
import {
  getArmedWatch,
  IDLE_ANCHOR_STATE,
  isDragging,
  reduceAnchorState,
  type AnchorAction,
  type AnchorState,
} from './anchor-state';

const NOT_ARMED_REMINDER_DELAY_MS = 10 * MINUTE_MS;
const DEFAULT_WATCH_VALUES = {
  vesselId: null,
  vesselName: null,
  boatLengthM: null,
  bowHeightM: null,
  name: '',
  notes: '',
  rodeM: null,
  depthM: null,
  armedAtMs: null,
  endedAtMs: null,
};

export type WatchChanges = Partial<Omit<AnchorWatch, 'id' | `${string}AtMs`>>;

export type AnchorEvent =
  | { readonly type: 'armed' | 'ended'; readonly watch: AnchorWatch }
  | { readonly type: 'resumed'; readonly watch: AnchorWatch; readonly track: StoredTrack };

export interface AnchorMonitor {
  readonly store: ReadonlyStore<AnchorState>;
  /** Resolves once store reflects the stored watch, so never while the database cannot be read. */
  readonly loaded: Promise<void>;
  /** Events of an armed watch. `resumed` follows a restart. */
  readonly subscribeToEvents: Subscribe<AnchorEvent>;
  /** Marks the anchor without arming. Has no effect while a watch exists. */
  dropAnchor(anchor: Position, values: WatchChanges & Pick<AnchorWatch, 'radiusM'>): void;
  adjustWatch(changes: WatchChanges): void;
  /** Arms unconditionally; screens arm through AnchorReadiness. */
  armWatch(): void;
  /** Saves an armed watch as an anchorage, and discards one that was never armed. */
  endWatch(): void;
}

export function createAnchorMonitor(dependencies: Omit<CoreServices, 'database' | 'permissions'>): AnchorMonitor {
  const { alarms, lifecycle, location, notifications, persistence, preferences, settings, ticker } = dependencies;
  const { clock, device } = dependencies.platform;
  const store = createStore<AnchorState>(() => IDLE_ANCHOR_STATE);
  const events = createEventChannel<AnchorEvent>(lifecycle, 'anchor');
  const storedCauses = settings.defineSetting({
    key: 'anchorAlarmCauses',
    scope: 'device',
    schema: v.object({ isDragging: v.boolean(), isGpsLost: v.boolean() }),
    defaultValue: { isDragging: false, isGpsLost: false },
    description: 'alarm state',
  });
  let armedSubscriptions: Unsubscribe[] = [];

  function dispatchAction(action: AnchorAction): void {
    const state = reduceAnchorState(store.getState(), action);
    if (state === store.getState()) return;
    lifecycle.runTask('anchor store listener', () => store.setState(state, true));
    const raiseAlarm = action.type === 'resume' ? alarms.resumeAlarm : alarms.raiseAlarm;
    if (isDragging(state)) raiseAlarm(createDraggingAlarm(state, preferences.getUnitFormatter()));
    else alarms.clearAlarmCause(ANCHOR_ALARM_IDS.dragging);
    if (state.isGpsLost) raiseAlarm(GPS_LOST_ALARM);
    else alarms.clearAlarmCause(ANCHOR_ALARM_IDS.gpsLost);
    const causes = storedCauses.getState();
    if (causes.isDragging !== isDragging(state) || causes.isGpsLost !== state.isGpsLost) {
      // Before the watch has loaded, the stored causes still belong to the previous process.
      if (state.watch) storedCauses.setValue({ isDragging: isDragging(state), isGpsLost: state.isGpsLost });
    }
  }

  function startMonitoring({ isHeadlessRestart }: { isHeadlessRestart: boolean }): void {
    armedSubscriptions = [
      location.requestBackgroundSession({ title: 'Anchor watch', needsFixes: true }),
      ticker.subscribeToTicks((now) => dispatchAction({ type: 'tick', now })),
      startWatchdog(dependencies, WATCHDOG_NOTIFICATION, { isScheduled: isHeadlessRestart }),
    ];
  }

  function persistWatch(values: Omit<AnchorWatch, 'updatedAtMs'>): AnchorWatch {
    const watch = { ...values, updatedAtMs: clock.getTimeMs() };
    const isDiscarded = watch.armedAtMs === null && watch.endedAtMs !== null;
    persistence.saveState(`anchor-watch:${watch.id}`, 'anchor watch', (orm) =>
      isDiscarded ? deleteWatch(orm, watch.id) : saveWatch(orm, watch),
    );
    return watch;
  }

  function setWatch(values: Omit<AnchorWatch, 'updatedAtMs'>): AnchorWatch {
    const { lat, lon, radiusM } = values;
    if (!(radiusM >= MINIMUM_RADIUS_M && radiusM <= MAXIMUM_RADIUS_M)) {
      throw new RangeError(`radiusM must be from ${MINIMUM_RADIUS_M} to ${MAXIMUM_RADIUS_M}, received ${radiusM}`);
    }
    if (!Number.isFinite(lat + lon)) throw new RangeError(`lat and lon must be finite, received ${lat}, ${lon}`);
    const watch = persistWatch(values);
    dispatchAction({ type: 'set-watch', watch, now: getInstant(clock) });
    return watch;
  }

  location.subscribeToFixes((fix) => dispatchAction({ type: 'fix', fix }));
  const loaded = new Promise<void>((resolve) =>
    persistence.loadState('anchor-watch', loadOpenWatch, (stored) => {
      resolve();
      if (!stored || store.getState().watch) return;
      dispatchAction({ type: 'resume', watch: stored.watch, causes: storedCauses.getState(), now: getInstant(clock) });
      if (!getArmedWatch(stored)) return;
      startMonitoring({ isHeadlessRestart: !device.isForeground() });
      events.emitEvent({ type: 'resumed', ...stored });
    }),
  );

  return {
    store,
    loaded,
    subscribeToEvents: events.addListener,
    dropAnchor({ lat, lon }, values) {
      if (store.getState().watch) return;
      setWatch({
        ...DEFAULT_WATCH_VALUES,
        ...values,
        id: device.createUuid(),
        lat,
        lon,
        droppedAtMs: clock.getTimeMs(),
      });
      notifications.scheduleNotification(NOT_ARMED_NOTIFICATION, NOT_ARMED_REMINDER_DELAY_MS);
    },
    adjustWatch(changes) {
      const { watch } = store.getState();
      if (watch) setWatch({ ...watch, ...changes });
    },
    armWatch() {
      const { watch } = store.getState();
      if (!watch || watch.armedAtMs !== null) return;
      const armedWatch = setWatch({ ...watch, armedAtMs: clock.getTimeMs() });
      notifications.cancelNotification(NOT_ARMED_NOTIFICATION.id);
      startMonitoring({ isHeadlessRestart: false });
      events.emitEvent({ type: 'armed', watch: armedWatch });
    },
    endWatch() {
      const { watch } = store.getState();
      if (!watch) return;
      dispatchAction({ type: 'set-watch', watch: null, now: getInstant(clock) });
      for (const { id } of alarms.store.getState().filter(isAnchorAlarm)) alarms.removeAlarm(id);
      for (const unsubscribe of armedSubscriptions.splice(0)) unsubscribe();
      notifications.cancelNotification(NOT_ARMED_NOTIFICATION.id);
      const endedWatch = persistWatch({ ...watch, endedAtMs: clock.getTimeMs() });
      if (watch.armedAtMs !== null) events.emitEvent({ type: 'ended', watch: endedWatch });
    },
  };
}
