import { useEffect, useState } from 'react';
import { useAppScope } from './useAppScope';

/** Returns the estimated server time, and re-renders every `intervalMs` and on each correction. */
export function useServerTime(intervalMs: number): number {
  const { serverClock } = useAppScope();
  const [serverTime, setServerTime] = useState(serverClock.getTime);

  useEffect(() => {
    const updateTime = () => setServerTime(serverClock.getTime());
    const intervalId = setInterval(updateTime, intervalMs);
    const unsubscribe = serverClock.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [serverClock, intervalMs]);

  return serverTime;
}
