import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import { createEventChannel, type Subscribe } from '../runtime/event-channel';
import type { ReadonlyStore } from '../runtime/store';
import { getInstant } from '../runtime/time';
import { loadOpenEvents, saveEvent } from './mob-repository';
import { addMark, attachFix, mergeEvents, type MobEvent } from './mob-state';

interface MobChange {
  readonly type: 'marked' | 'fix-attached' | 'merged' | 'target-selected' | 'recovered';
  readonly event: MobEvent;
}

export interface MobMonitor {
  /** The open event. */
  readonly store: ReadonlyStore<MobEvent | null>;
  readonly subscribeToChanges: Subscribe<MobChange>;
  /** Opens an event, or adds a mark to the open one. It waits for nothing. */
  markPosition(): void;
  selectTarget(markId: string): void;
  closeEvent(): void;
}

export function createMobMonitor(
  dependencies: Pick<CoreServices, 'lifecycle' | 'location' | 'permissions' | 'persistence' | 'platform' | 'ticker'>,
): MobMonitor {
  const { lifecycle, location, permissions, persistence, ticker } = dependencies;
  const { alarmPlayer, clock, device } = dependencies.platform;
  const store = createStore<MobEvent | null>(() => null);
  const changes = createEventChannel<MobChange>(lifecycle, 'MOB');
  let subscriptions: Unsubscribe[] = [];

  store.subscribe((event, previousEvent) => {
    if (!event) for (const unsubscribe of subscriptions) unsubscribe();
    if (!event || previousEvent) return;
    subscriptions = [
      location.requestBackgroundSession({ title: 'Man overboard', needsFixes: true }),
      // The ticker's wake lock keeps the monotonic clock, and so the elapsed time, running on Android.
      ticker.subscribeToTicks(() => undefined),
    ];
  });

  function applyChange(type: MobChange['type'], event: MobEvent | null): void {
    if (!event || (event === store.getState() && type !== 'recovered')) return;
    const updatedAtMs = clock.getTimeMs();
    const recoveredAtMs = type === 'recovered' ? updatedAtMs : null;
    persistence.saveState(`mob:${event.id}`, 'MOB position', (orm) =>
      saveEvent(orm, { ...event, updatedAtMs, recoveredAtMs }),
    );
    store.setState(type === 'recovered' ? null : event, true);
    changes.emitEvent({ type, event });
  }

  location.subscribeToFixes((fix) => {
    const event = store.getState();
    applyChange('fix-attached', event && attachFix(event, fix, device.createUuid));
  });
  persistence.loadState(
    'mob',
    (orm) => loadOpenEvents(orm, getInstant(clock)),
    (storedEvents) => {
      const openEvent = store.getState();
      const events = storedEvents.filter(({ id }) => id !== openEvent?.id).concat(openEvent ?? []);
      if (events.length > 1) applyChange('merged', events.reduce(mergeEvents));
      else store.setState(events[0] ?? null, true);
    },
  );

  return {
    store,
    subscribeToChanges: changes.addListener,
    markPosition() {
      const tap = { id: device.createUuid(), fix: location.store.getState(), now: getInstant(clock) };
      applyChange('marked', addMark(store.getState(), tap));
      lifecycle.runTask('vibrateOnce', alarmPlayer.vibrateOnce);
      // A system prompt would cover the bearing, so it is shown only when there is no position to steer to.
      if (!tap.fix) void permissions.requestPermission('location');
    },
    selectTarget(targetMarkId) {
      const event = store.getState();
      applyChange('target-selected', event && { ...event, targetMarkId });
    },
    closeEvent: () => applyChange('recovered', store.getState()),
  };
}
