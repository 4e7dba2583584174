import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform/platform';
import { createServices, type Services } from './create-services';
import type { ReadonlyStore } from './runtime/store';

/** The running services. Deleting the user's data replaces them all, so nothing of it survives in memory. */
export type ServiceHost = ReadonlyStore<Services>;

export function createServiceHost(platform: Platform): ServiceHost {
  return createStore<Services>((setServices) => {
    function restartServices(deletionResult: 'deleted' | 'failed'): void {
      setServices(createServices(platform, { restartServices, deletionResult }), true);
    }
    return createServices(platform, { restartServices, deletionResult: null });
  });
}
