import {
  getParticipationId,
  MAX_PARTICIPANT_COUNT,
  type ClassSession,
  type HandRaise,
  type UserProfile,
} from '@lamplight/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { subscribeToParticipation } from './participation';
import { fetchDocument, subscribeToQuery } from './reads';

type SessionKeys = Pick<ClassSession, 'id' | 'batchId'>;

export interface HandRaiseService {
  subscribeToOwnHand(sessionId: string, studentId: string): Subscription<HandRaise | null>;
  /** The raised hands, first in, first out. For the batch's teachers. */
  subscribeToHandQueue(session: SessionKeys): Subscription<HandRaise[]>;
  /** A hand that is already raised keeps its position in the queue. */
  raiseHand(session: SessionKeys, student: Pick<UserProfile, 'id' | 'name'>): Promise<void>;
  lowerHand(sessionId: string, studentId: string): Promise<void>;
}

export function createHandRaiseService({ firestore }: FirebaseClient): HandRaiseService {
  const handRaises = collection(firestore, 'handRaises');

  return {
    subscribeToOwnHand: (sessionId, studentId) =>
      subscribeToParticipation(handRaises, sessionId, studentId),

    subscribeToHandQueue: ({ id, batchId }) =>
      subscribeToQuery(
        query(
          handRaises,
          where('batchId', '==', batchId),
          where('sessionId', '==', id),
          where('state', '==', 'raised'),
          orderBy('raisedAt'),
          limit(MAX_PARTICIPANT_COUNT),
        ),
      ),

    async raiseHand(session, student) {
      const reference = doc(handRaises, getParticipationId(session.id, student.id));
      try {
        await mapErrors(
          setDoc(reference, {
            sessionId: session.id,
            batchId: session.batchId,
            studentId: student.id,
            studentName: student.name,
            raisedAt: serverTimestamp(),
            state: 'raised',
          }),
        );
      } catch (error) {
        // The rules deny a repeated raise, which would replace raisedAt.
        const storedHand = await fetchDocument<HandRaise>(reference);
        if (storedHand?.state !== 'raised') {
          throw error;
        }
      }
    },

    lowerHand: (sessionId, studentId) =>
      mapErrors(
        updateDoc(doc(handRaises, getParticipationId(sessionId, studentId)), { state: 'lowered' }),
      ),
  };
}
