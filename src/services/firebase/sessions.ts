import { MAX_SERIES_CLASS_COUNT, type ClassSession } from '@lamplight/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { subscribeToDocument, subscribeInBatches } from './reads';

export interface SessionFilter {
  batchIds: string[];
  status: 'scheduled' | 'live';
  teacherId?: string;
  /** Inclusive bound of `startAt`. */
  fromTime?: number;
  /** Exclusive bound of `startAt`. */
  untilTime?: number;
}

export interface SessionService {
  subscribeToSession(sessionId: string): Subscription<ClassSession | null>;
  /** Earliest first. */
  subscribeToSessions(filter: SessionFilter, maxCount: number): Subscription<ClassSession[]>;
  /** Ended and recorded classes, latest first. */
  subscribeToPastSessions(batchIds: string[], maxCount: number): Subscription<ClassSession[]>;
  /** `session` and the later scheduled classes of its series. */
  subscribeToFollowingSessions(session: ClassSession): Subscription<ClassSession[]>;
}

export function createSessionService({ firestore }: FirebaseClient): SessionService {
  function subscribeToBatchSessions(
    batchIds: string[],
    ...constraints: QueryConstraint[]
  ): Subscription<ClassSession[]> {
    return subscribeInBatches(query(collection(firestore, 'sessions'), ...constraints), batchIds);
  }

  return {
    subscribeToSession: sessionId => subscribeToDocument(doc(firestore, 'sessions', sessionId)),

    subscribeToSessions: ({ batchIds, status, teacherId, fromTime, untilTime }, maxCount) =>
      subscribeToBatchSessions(
        batchIds,
        where('status', '==', status),
        ...(teacherId ? [where('teacherId', '==', teacherId)] : []),
        ...(fromTime ? [where('startAt', '>=', fromTime)] : []),
        ...(untilTime ? [where('startAt', '<', untilTime)] : []),
        orderBy('startAt'),
        limit(maxCount),
      ),

    // A filter on two statuses would exceed the limit of 30 disjunctions for a user with 16 batches.
    subscribeToPastSessions: (batchIds, maxCount) =>
      subscribeToBatchSessions(
        batchIds,
        where('endedAt', '>', 0),
        orderBy('endedAt', 'desc'),
        limit(maxCount),
      ),

    subscribeToFollowingSessions: ({ batchId, seriesId, startAt }) =>
      subscribeToBatchSessions(
        [batchId],
        where('seriesId', '==', seriesId),
        where('status', '==', 'scheduled'),
        where('startAt', '>=', startAt),
        orderBy('startAt'),
        limit(MAX_SERIES_CLASS_COUNT),
      ),
  };
}
