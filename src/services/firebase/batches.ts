import type { Batch, Course, Enrolment } from '@lamplight/domain';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { combineSubscriptions, mapSubscription, type Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { subscribeToDocument, subscribeToQuery } from './reads';

export interface BatchService {
  subscribeToBatch(batchId: string): Subscription<Batch | null>;
  /** Ordered by name. */
  subscribeToBatches(batchIds: string[]): Subscription<Batch[]>;
  /** The roster, ordered by name. For admins and the batch's teachers. */
  subscribeToEnrolments(batchId: string, maxCount: number): Subscription<Enrolment[]>;
  /** For admins. */
  subscribeToAllBatches(maxCount: number): Subscription<Batch[]>;
  /** The batches that have students and no teacher. For admins. */
  subscribeToTeacherlessBatches(maxCount: number): Subscription<Batch[]>;
  /** For admins. */
  subscribeToAllCourses(maxCount: number): Subscription<Course[]>;
}

export function createBatchService({ firestore }: FirebaseClient): BatchService {
  function subscribeToBatch(batchId: string): Subscription<Batch | null> {
    return subscribeToDocument(doc(firestore, 'batches', batchId));
  }

  return {
    subscribeToBatch,

    subscribeToBatches: batchIds =>
      mapSubscription(combineSubscriptions(batchIds.map(subscribeToBatch)), batches =>
        batches.filter(batch => batch !== null).sort((a, b) => a.name.localeCompare(b.name)),
      ),

    subscribeToEnrolments: (batchId, maxCount) =>
      subscribeToQuery(
        query(
          collection(firestore, 'enrolments'),
          where('batchId', '==', batchId),
          orderBy('studentName'),
          limit(maxCount),
        ),
      ),

    subscribeToAllBatches: maxCount =>
      subscribeToQuery(query(collection(firestore, 'batches'), orderBy('name'), limit(maxCount))),

    subscribeToTeacherlessBatches: maxCount =>
      subscribeToQuery(
        query(
          collection(firestore, 'batches'),
          where('teacherIds', '==', []),
          where('studentCount', '>', 0),
          limit(maxCount),
        ),
      ),

    subscribeToAllCourses: maxCount =>
      subscribeToQuery(query(collection(firestore, 'courses'), orderBy('title'), limit(maxCount))),
  };
}
