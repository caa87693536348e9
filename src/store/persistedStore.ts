import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PreloadedStorage } from './preloadedStorage';

interface PersistedStoreOptions<State> {
  name: string;
  /** Increment it, and supply `migrate`, when the shape of `State` changes. */
  version: number;
  initialState: State;
  migrate?: PersistOptions<State>['migrate'];
}

export function createPersistedStore<State extends object>(
  storage: PreloadedStorage,
  { initialState, ...options }: PersistedStoreOptions<State>,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, { ...options, storage: createJSONStorage(() => storage) }),
  );
}
