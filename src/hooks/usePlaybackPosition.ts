import { selectLatestPosition, type PlaybackPosition } from '@lamplight/domain';
import { useStore } from 'zustand';
import { createPlaybackPositions } from '../store/playbackPositions';
import { getLoadedData } from './loadState';
import { useSubscription } from './useSubscription';
import { useUserInstance, useUserScope } from './useUserScope';

/** Where the user last stopped this video, on any device. Null if they have not played it. */
export function usePlaybackPosition(positionKey: string): PlaybackPosition | null {
  const { services, userId } = useUserScope();
  const { store } = useUserInstance(createPlaybackPositions);
  const localPosition = useStore(store, positions => positions[positionKey] ?? null);
  const serverState = useSubscription(['playbackPosition', positionKey], () =>
    services.playbackPositions.subscribeToPosition(userId, positionKey),
  );
  return selectLatestPosition(localPosition, getLoadedData(serverState) ?? null);
}
