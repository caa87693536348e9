import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/types';
import { preloadStorage } from './preloadedStorage';
import { createServerClock, type ServerClock } from './serverClock';
import { createSettingsStore, type SettingsState } from './settingsStore';

export interface ConnectionState {
  isOnline: boolean;
  isForeground: boolean;
}

/** The state that lives as long as the app's process. */
export interface AppScope {
  services: Services;
  settingsStore: StoreApi<SettingsState>;
  connectionStore: StoreApi<ConnectionState>;
  serverClock: ServerClock;
}

export async function createAppScope(services: Services): Promise<AppScope> {
  const storage = await preloadStorage(services.storage, 'app/');
  return {
    services,
    settingsStore: createSettingsStore(storage, services.deviceSettings.getPreferredLanguages()),
    connectionStore: createStore<ConnectionState>(() => ({ isOnline: true, isForeground: true })),
    serverClock: createServerClock(storage, {
      fetchServerTime: async () => (await services.callFunction('getServerTime', {})).serverTime,
      getWallTime: () => Date.now(),
      getMonotonicTime: () => performance.now(),
    }),
  };
}
