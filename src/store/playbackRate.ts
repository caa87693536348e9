import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from './persistedStore';
import type { UserScope } from './userScope';

/** The speed that the user last chose on this device. It applies to every video. */
export function createPlaybackRateStore({ storage }: UserScope): StoreApi<{ rate: number }> {
  return createPersistedStore(storage, {
    name: 'playbackRate',
    version: 1,
    initialState: { rate: 1 },
  });
}
