import { useEffect, useMemo } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../store/persistedStore';
import type { UserScope } from '../store/userScope';
import { getLoadedData, type LoadState } from './loadState';
import { useUserInstance } from './useUserScope';

const MAX_COPY_COUNT = 30;

interface CopyState {
  /** The most recently used is first. */
  copies: { key: string; data: unknown }[];
}

function createOfflineCopyStore({ storage }: UserScope): StoreApi<CopyState> {
  return createPersistedStore<CopyState>(storage, {
    name: 'offlineCopies',
    version: 1,
    initialState: { copies: [] },
  });
}

/** Persists the content of `state`, and returns that copy until the server answers again. */
export function useOfflineCopy<Data>(key: string, state: LoadState<Data>): LoadState<Data> {
  const store = useUserInstance(createOfflineCopyStore);
  const data = getLoadedData(state);

  useEffect(() => {
    if (data !== undefined) {
      store.setState(({ copies }) => ({
        copies: [{ key, data }, ...copies.filter(copy => copy.key !== key)].slice(
          0,
          MAX_COPY_COUNT,
        ),
      }));
    }
  }, [store, key, data]);

  return useMemo(() => {
    const hasServerAnswer =
      state.status === 'content' || (state.status === 'error' && state.error.code !== 'timeout');
    const copy = store.getState().copies.find(candidate => candidate.key === key);
    return hasServerAnswer || !copy ? state : { status: 'content', data: copy.data as Data };
  }, [store, key, state]);
}
