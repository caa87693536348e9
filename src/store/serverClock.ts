import type { Unsubscribe } from '../services/types';
import { createPersistedStore } from './persistedStore';
import type { PreloadedStorage } from './preloadedStorage';

/** An estimate of the server's time that does not follow changes to the device clock. */
export interface ServerClock {
  getTime(): number;
  /** Corrects the estimate from a `serverTime` that has just arrived in a response. */
  setTime(serverTime: number): void;
  /** Asks the server. On failure the current estimate stays. */
  synchronize(): Promise<void>;
  /** Call when the app enters the background. */
  suspend(): void;
  /** Call when the app returns to the foreground. */
  resume(): void;
  /** Calls `listener` whenever the estimate is corrected. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface ClockSources {
  fetchServerTime(): Promise<number>;
  /** Can be changed by the user. */
  getWallTime(): number;
  /** Stops during deep sleep and restarts with the process. */
  getMonotonicTime(): number;
}

export function createServerClock(storage: PreloadedStorage, sources: ClockSources): ServerClock {
  const anchorStore = createPersistedStore(storage, {
    name: 'serverClock',
    version: 1,
    initialState: { serverTime: sources.getWallTime(), wallTime: sources.getWallTime() },
  });
  let monotonicAnchor = sources.getMonotonicTime();

  function getTime(): number {
    const elapsedMs = sources.getMonotonicTime() - monotonicAnchor;
    return Math.round(anchorStore.getState().serverTime + elapsedMs);
  }

  function setTime(serverTime: number): void {
    monotonicAnchor = sources.getMonotonicTime();
    anchorStore.setState({ serverTime, wallTime: sources.getWallTime() });
  }

  // Only the wall clock counts sleep, and only the monotonic clock cannot be set back.
  function resume(): void {
    const { serverTime, wallTime } = anchorStore.getState();
    setTime(Math.max(getTime(), serverTime + sources.getWallTime() - wallTime));
  }

  async function synchronize(): Promise<void> {
    const serverTime = await sources.fetchServerTime().catch(() => null);
    // The request's duration is not halved and added: a cold start precedes the server's reading.
    if (serverTime !== null) {
      setTime(serverTime);
    }
  }

  resume();
  return {
    getTime,
    setTime,
    synchronize,
    resume,
    suspend: () => setTime(getTime()),
    subscribe: anchorStore.subscribe,
  };
}
