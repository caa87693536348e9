import { HOUR_MS, SECOND_MS } from '@lamplight/domain';
import { useEffect, useReducer } from 'react';
import { useAppScope } from './useAppScope';

// setTimeout overflows after 24 days.
const MAX_DELAY_MS = HOUR_MS;

/** Returns the estimated server time, and re-renders at the next update and on each correction. */
function useScheduledServerTime(getNextUpdateTime: (serverTime: number) => number): number {
  const { serverClock } = useAppScope();
  const [updateCount, requestUpdate] = useReducer((count: number) => count + 1, 0);
  const serverTime = serverClock.getTime();
  const nextUpdateTime = getNextUpdateTime(serverTime);

  useEffect(() => serverClock.subscribe(requestUpdate), [serverClock]);
  useEffect(() => {
    const delayMs = Math.min(nextUpdateTime - serverClock.getTime(), MAX_DELAY_MS);
    const timeoutId = setTimeout(requestUpdate, delayMs);
    return () => clearTimeout(timeoutId);
  }, [serverClock, nextUpdateTime, updateCount]);

  return serverTime;
}

/** Returns the estimated server time, and re-renders as each of `updateTimes` is reached. */
export function useServerTimeAt(updateTimes: readonly number[]): number {
  return useScheduledServerTime(serverTime =>
    Math.min(...updateTimes.filter(updateTime => updateTime > serverTime)),
  );
}

/** Returns the seconds until `endsAt`, rounded up, and re-renders when that number changes. */
export function useRemainingSeconds(endsAt: number): number {
  const getRemainingSeconds = (serverTime: number): number =>
    Math.max(Math.ceil((endsAt - serverTime) / SECOND_MS), 0);

  return getRemainingSeconds(
    useScheduledServerTime(serverTime =>
      serverTime < endsAt ? endsAt - (getRemainingSeconds(serverTime) - 1) * SECOND_MS : Infinity,
    ),
  );
}
