import { AppError } from '@lamplight/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline, useServices } from '../../../hooks/useAppScope';
import type { RoomConnection, RoomState } from '../../../services/vendors/liveRoom';

export interface JoinedRoom extends RoomState {
  connection: RoomConnection;
}

export type RoomPhase =
  | { phase: 'connecting' }
  | { phase: 'failed'; error: AppError }
  | { phase: 'joined'; room: JoinedRoom };

function getRoomPhase(connection: RoomConnection): RoomPhase {
  const state = connection.getState();
  return state.status === 'disconnected'
    ? { phase: 'failed', error: new AppError('room_disconnected', 'the room connection closed') }
    : { phase: 'joined', room: { ...state, connection } };
}

/** Stays in the room of a live class while mounted. `rejoin` leaves it and asks for access again. */
export function useRoom(sessionId: string): RoomPhase & { rejoin: () => void } {
  const { callFunction, liveRoom } = useServices();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [roomPhase, setRoomPhase] = useState<RoomPhase>({ phase: 'connecting' });

  useEffect(() => {
    let leaveRoom: (() => void) | undefined;
    let isCancelled = false;

    async function joinRoom(): Promise<void> {
      const connection = await liveRoom.join(await callFunction('joinSession', { sessionId }));
      if (isCancelled) {
        return connection.leave();
      }
      const unsubscribe = connection.subscribe(() => setRoomPhase(getRoomPhase(connection)));
      leaveRoom = () => {
        unsubscribe();
        connection.leave();
      };
      setRoomPhase(getRoomPhase(connection));
    }

    joinRoom().catch(error => !isCancelled && setRoomPhase({ phase: 'failed', error }));
    return () => {
      isCancelled = true;
      leaveRoom?.();
    };
  }, [callFunction, liveRoom, sessionId, attemptCount]);

  function rejoin(): void {
    setRoomPhase({ phase: 'connecting' });
    setAttemptCount(count => count + 1);
  }

  const rejoinIfFailed = useEffectEvent(() => roomPhase.phase === 'failed' && rejoin());
  useEffect(() => {
    if (isOnline) {
      rejoinIfFailed();
    }
  }, [isOnline]);

  return { ...roomPhase, rejoin };
}
