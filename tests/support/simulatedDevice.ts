import { AppError } from '@lamplight/domain';
import type { AttemptService } from '../../src/services/firebase/attempts';
import type { CallFunction } from '../../src/services/firebase/callables';
import { createAppScope, type ConnectionState } from '../../src/store/appScope';
import { createAttemptActions } from '../../src/store/attempts/attemptActions';
import { createAttemptStore } from '../../src/store/attempts/attemptStore';
import { createAttemptSync } from '../../src/store/attempts/attemptSync';
import { preloadStorage } from '../../src/store/preloadedStorage';
import { createServerClock } from '../../src/store/serverClock';
import { createUserScope } from '../../src/store/userScope';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createMemoryStorage, createTestServices, type ServiceOverrides } from './testServices';

export interface AttemptServer {
  callFunction: CallFunction;
  attempts: Pick<AttemptService, 'saveResponses' | 'fetchAttempt' | 'subscribeToTakeover'>;
}

/** Offline, as with the Firebase SDK, a request fails, and a write or a snapshot waits. */
function connectThrough(link: StoreApi<ConnectionState>, server: AttemptServer): AttemptServer {
  function waitUntilOnline(): Promise<void> {
    return new Promise(resolve => {
      if (link.getState().isOnline) {
        resolve();
        return;
      }
      const unsubscribe = link.subscribe(({ isOnline }) => {
        if (isOnline) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  function assertOnline(): void {
    if (!link.getState().isOnline) {
      throw new AppError('offline', 'the simulated device is offline');
    }
  }

  async function sendRequest<Response>(request: () => Promise<Response>): Promise<Response> {
    assertOnline();
    const response = await request();
    assertOnline();
    return response;
  }

  return {
    callFunction: (name, input) => sendRequest(() => server.callFunction(name, input)),
    attempts: {
      fetchAttempt: (...args) => sendRequest(() => server.attempts.fetchAttempt(...args)),
      async saveResponses(writer, changes) {
        await waitUntilOnline();
        await server.attempts.saveResponses(writer, changes).finally(waitUntilOnline);
      },
      subscribeToTakeover: writer => observer => {
        let isSubscribed = true;
        const unsubscribe = server.attempts.subscribeToTakeover(writer)({
          ...observer,
          onData: data => waitUntilOnline().then(() => isSubscribed && observer.onData(data)),
        });
        return () => {
          isSubscribed = false;
          unsubscribe();
        };
      },
    },
  };
}

interface DeviceOptions {
  studentId: string;
  server: AttemptServer;
  services?: ServiceOverrides;
  /** How far the device's clock is ahead of the real time. */
  clockOffsetMs?: number;
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** A phone in Node: the app's own attempt store, sync and clock, without React. */
export async function createSimulatedDevice(options: DeviceOptions) {
  const storage = createMemoryStorage();
  let clockOffsetMs = options.clockOffsetMs ?? 0;

  async function launchApp(isOnline: boolean) {
    const connectionStore = createStore<ConnectionState>(() => ({ isOnline, isForeground: true }));
    let isAlive = true;
    const services = createTestServices({
      fileStore: { remove: async () => undefined },
      ...options.services,
      ...connectThrough(connectionStore, options.server),
      storage: {
        ...storage,
        setItem: async (key, value) => (isAlive ? storage.setItem(key, value) : undefined),
      },
    });
    const serverClock = createServerClock(await preloadStorage(services.storage, 'clock/'), {
      fetchServerTime: async () => (await services.callFunction('getServerTime', {})).serverTime,
      getWallTime: () => Date.now() + clockOffsetMs,
      getMonotonicTime: () => performance.now(),
    });
    const appScope = { ...(await createAppScope(services)), connectionStore, serverClock };
    const scope = await createUserScope(appScope, options.studentId);
    const sync = scope.getInstance(createAttemptSync);
    const stopLoops = sync.startLoops();
    serverClock.synchronize();

    return {
      scope,
      sync,
      store: scope.getInstance(createAttemptStore),
      actions: scope.getInstance(createAttemptActions),
      kill() {
        isAlive = false;
        stopLoops();
        connectionStore.setState({ isOnline: false });
      },
    };
  }

  let isOnline = true;
  const device = {
    storage,
    app: await launchApp(isOnline),
    setOnline(value: boolean): void {
      isOnline = value;
      device.app.scope.connectionStore.setState({ isOnline });
      device.app.scope.serverClock.synchronize();
    },
    setClockOffset(offsetMs: number): void {
      clockOffsetMs = offsetMs;
    },
    /** Kills the app first. Only its storage remains. */
    async restartApp(): Promise<void> {
      device.app.kill();
      device.app = await launchApp(isOnline);
    },
  };
  return device;
}
