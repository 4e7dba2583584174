import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '../../platform/subscription';
import type { Lifecycle } from './lifecycle';

export type Subscribe<Event> = (listener: (event: Event) => unknown) => Unsubscribe;

export interface EventChannel<Event> {
  emitEvent(event: Event): void;
  readonly addListener: Subscribe<Event>;
}

/** A listener that throws or rejects affects neither the emitter nor the other listeners. */
export function createEventChannel<Event>(lifecycle: Lifecycle, channelName: string): EventChannel<Event> {
  const emitter = createNanoEvents<{ event: (event: Event) => void }>();
  const taskName = `${channelName} listener`;
  return {
    emitEvent: (event) => emitter.emit('event', event),
    addListener: (listener) => emitter.on('event', (event) => lifecycle.runTask(taskName, () => listener(event))),
  };
}
