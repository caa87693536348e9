import { hasErrorCode, HEARTBEAT_INTERVAL_MS } from '@lamplight/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { useUserScope } from '../../../hooks/useUserScope';

interface HeartbeatOptions {
  sessionId: string;
  /** Time without a connection to the room earns no attendance. */
  isConnected: boolean;
  /** True once a silence, or leaving on another device, has ended the student's interval. */
  hasIntervalEnded: boolean;
  /** The student was away, and the room has filled up since. */
  onRoomFull: () => void;
}

/** Extends the student's attendance interval while mounted, and ends it on unmount. */
export function useHeartbeat(options: HeartbeatOptions): void {
  const { sessionId, isConnected, hasIntervalEnded } = options;
  const { services, userId, connectionStore } = useUserScope();
  const { isOnline, isForeground } = useStore(connectionStore);
  const onRoomFull = useEffectEvent(options.onRoomFull);
  const isFirstRunRef = useRef(true);

  // Timers stop in the background, so a change of isForeground also sends a heartbeat at once.
  useEffect(() => {
    // joinSession has just written lastSeenAt.
    const hasJustJoined = isFirstRunRef.current;
    isFirstRunRef.current = false;
    if (!isConnected || !isOnline) {
      return undefined;
    }
    let isActive = true;
    async function openNextInterval(): Promise<void> {
      if (isActive) {
        await services.callFunction('joinSession', { sessionId });
      }
    }
    function sendHeartbeat(): void {
      services.attendance
        .sendHeartbeat(sessionId, userId)
        .catch(openNextInterval)
        // The next heartbeat retries after any other failure.
        .catch(error => isActive && hasErrorCode(error, 'room_full') && onRoomFull());
    }
    if (!hasJustJoined) {
      sendHeartbeat();
    }
    const intervalId = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    return () => {
      isActive = false;
      clearInterval(intervalId);
    };
  }, [services, userId, sessionId, isConnected, isOnline, isForeground, hasIntervalEnded]);

  useEffect(
    () => () => {
      // If this write is denied or lost, the interval ends at the last heartbeat.
      services.attendance.recordLeave(sessionId, userId).catch(() => undefined);
    },
    [services, userId, sessionId],
  );
}
