import {
  hasOverlap,
  MAX_CLASS_DURATION_MIN,
  MINUTE_MS,
  type SessionClash,
} from '@lamplight/domain';
import { Filter } from 'firebase-admin/firestore';
import { assertBatchMember } from '../common/authorization';
import { listDocuments } from '../common/documents';
import type { CallableHandler } from '../common/types';

/** Lists the batch's and the caller's own classes that overlap one of `startTimes`. */
export const listSessionClashes: CallableHandler<'listSessionClashes'> = async (
  { firestore, caller },
  { batchId, startTimes, durationMin, excludedSessionIds },
) => {
  assertBatchMember(caller, batchId);
  const candidates = await listDocuments<SessionClash>(
    firestore
      .collection('sessions')
      .where(
        Filter.or(
          Filter.where('batchId', '==', batchId),
          Filter.where('teacherId', '==', caller.id),
        ),
      )
      .where('status', 'in', ['scheduled', 'live'])
      .where('startAt', '>', Math.min(...startTimes) - MAX_CLASS_DURATION_MIN * MINUTE_MS)
      .where('startAt', '<', Math.max(...startTimes) + durationMin * MINUTE_MS)
      .orderBy('startAt')
      .select('title', 'batchName', 'teacherName', 'startAt', 'durationMin'),
  );
  const clashes = candidates.filter(
    session =>
      !excludedSessionIds.includes(session.id) &&
      startTimes.some(startAt => hasOverlap(session, { startAt, durationMin })),
  );
  return { clashes };
};
