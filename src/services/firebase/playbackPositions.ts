import type { PlaybackPosition } from '@lamplight/domain';
import { doc, setDoc, type DocumentReference } from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { fetchDocument, subscribeToDocument } from './reads';

export interface PlaybackPositionService {
  subscribeToPosition(userId: string, positionKey: string): Subscription<PlaybackPosition | null>;
  fetchPosition(userId: string, positionKey: string): Promise<PlaybackPosition | null>;
  /** Rejects with `permission_denied` when the stored position has a later `updatedAt`. */
  savePosition(userId: string, positionKey: string, position: PlaybackPosition): Promise<void>;
}

export function createPlaybackPositionService({
  firestore,
}: FirebaseClient): PlaybackPositionService {
  function getReference(userId: string, positionKey: string): DocumentReference {
    return doc(firestore, 'users', userId, 'playbackPositions', positionKey);
  }

  return {
    subscribeToPosition: (userId, positionKey) =>
      subscribeToDocument(getReference(userId, positionKey)),
    fetchPosition: (userId, positionKey) => fetchDocument(getReference(userId, positionKey)),
    savePosition: (userId, positionKey, position) =>
      mapErrors(setDoc(getReference(userId, positionKey), position)),
  };
}
