import { vi } from 'vitest';

/** Returns an object with one stub per name, each resolving with undefined. */
export function createAsyncStubs(...names) {
  return Object.fromEntries(names.map((name) => [name, vi.fn(async () => undefined)]));
}

export const createListenerStub = () => vi.fn(() => ({ remove: vi.fn() }));
export const createLoggerStub = () => ({ logError: vi.fn() });
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Calls the listener that was last passed to addListenerStub for eventName. */
export function emitEvent(addListenerStub, eventName, event) {
  return addListenerStub.mock.calls.findLast(([name]) => name === eventName)[1](event);
}
