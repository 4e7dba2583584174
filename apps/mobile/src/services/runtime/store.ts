import type { StoreApi } from 'zustand/vanilla';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'subscribe'>;
