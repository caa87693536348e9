import type { KeyValueStorage, Services } from '../../src/services/types';

/** The services that a test needs, each with only the methods that it needs. */
export type ServiceOverrides = { [Name in keyof Services]?: Partial<Services[Name]> };

export function createMemoryStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(entries));
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Has what the app needs to start. `callFunction` never settles unless a test replaces it. */
export function createTestServices(overrides: ServiceOverrides = {}): Services {
  return {
    storage: createMemoryStorage(),
    networkMonitor: { subscribe: () => () => undefined },
    callFunction: () => new Promise(() => undefined),
    reconnectDatabase: async () => undefined,
    ...overrides,
    deviceSettings: {
      getPreferredLanguages: () => ['en'],
      setScreenAwake: () => undefined,
      ...overrides.deviceSettings,
    },
  } as Services;
}
