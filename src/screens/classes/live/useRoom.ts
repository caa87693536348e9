import { AppError } from '@lamplight/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline, useServices } from '../../../hooks/useAppScope';
import type { RoomConnection, RoomState } from '../../../services/vendors/liveRoom';

export interface JoinedRoom extends RoomState {
  connection: RoomConnection;
}

/** Both fields are null while connecting. */
interface JoinResult {
  room: JoinedRoom | null;
  error: AppError | null;
}

const CONNECTING: JoinResult = { room: null, error: null };

function getJoinResult(connection: RoomConnection): JoinResult {
  const state = connection.getState();
  return state.status === 'disconnected'
    ? { room: null, error: new AppError('room_disconnected', 'the room connection closed') }
    : { room: { ...state, connection }, error: null };
}

/** Stays in the room of a live class while mounted. `rejoin` leaves it and asks for access again. */
export function useRoom(sessionId: string): JoinResult & { rejoin: () => void } {
  const { callFunction, liveRoom } = useServices();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(CONNECTING);

  useEffect(() => {
    let leaveRoom: (() => void) | undefined;
    let isCancelled = false;

    async function joinRoom(): Promise<void> {
      const connection = await liveRoom.join(await callFunction('joinSession', { sessionId }));
      if (isCancelled) {
        return connection.leave();
      }
      const unsubscribe = connection.subscribe(() => setResult(getJoinResult(connection)));
      leaveRoom = () => {
        unsubscribe();
        connection.leave();
      };
      setResult(getJoinResult(connection));
    }

    joinRoom().catch(error => !isCancelled && setResult({ room: null, error }));
    return () => {
      isCancelled = true;
      leaveRoom?.();
    };
  }, [callFunction, liveRoom, sessionId, attemptCount]);

  function rejoin(): void {
    setResult(CONNECTING);
    setAttemptCount(count => count + 1);
  }

  const rejoinIfFailed = useEffectEvent(() => result.error !== null && rejoin());
  useEffect(() => {
    if (isOnline) {
      rejoinIfFailed();
    }
  }, [isOnline]);

  return { ...result, rejoin };
}
