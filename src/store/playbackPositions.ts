import { SECOND_MS, selectLatestPosition, type PlaybackPosition } from '@lamplight/domain';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from './persistedStore';
import type { UserScope } from './userScope';

/** A slow connection delays the start of a video by at most this long. */
const FETCH_TIMEOUT_MS = 3 * SECOND_MS;

export interface PlaybackPositions {
  /** The positions that this device saved, by position key. */
  store: StoreApi<Record<string, PlaybackPosition>>;
  /** Returns the latest position of all devices, or this device's if the server does not answer. */
  loadPosition(positionKey: string): Promise<PlaybackPosition | null>;
  savePosition(positionKey: string, positionSeconds: number, durationSeconds: number): void;
}

export function createPlaybackPositions(scope: UserScope): PlaybackPositions {
  const { userId, services, serverClock, connectionStore } = scope;
  const store = createPersistedStore<Record<string, PlaybackPosition>>(scope.storage, {
    name: 'playbackPositions',
    version: 1,
    initialState: {},
  });

  function fetchServerPosition(positionKey: string): Promise<PlaybackPosition | null> {
    return new Promise(resolve => {
      const timeoutId = setTimeout(() => resolve(null), FETCH_TIMEOUT_MS);
      services.playbackPositions
        .fetchPosition(userId, positionKey)
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timeoutId));
    });
  }

  return {
    store,

    async loadPosition(positionKey) {
      const { isOnline } = connectionStore.getState();
      const serverPosition = isOnline ? await fetchServerPosition(positionKey) : null;
      return selectLatestPosition(store.getState()[positionKey] ?? null, serverPosition);
    },

    savePosition(positionKey, positionSeconds, durationSeconds) {
      const position = { positionSeconds, durationSeconds, updatedAt: serverClock.getTime() };
      store.setState({ [positionKey]: position });
      // A denied write means that another device has saved a later position.
      services.playbackPositions.savePosition(userId, positionKey, position).catch(() => undefined);
    },
  };
}
