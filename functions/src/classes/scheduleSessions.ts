import {
  AppError,
  isStartWindowOpen,
  ISO_WEEKDAYS,
  listStartTimes,
  type Batch,
  type ClassSchedule,
  type ClassSession,
} from '@lamplight/domain';
import { assertBatchMember } from '../common/authorization';
import { findDocument, getDocument } from '../common/documents';
import type { CallableHandler, CallerContext } from '../common/types';
import { notifyBatch } from './notifyBatch';
import { assertSchedulable, getSessionReference } from './sessions';

function buildSessions(
  { caller, getCurrentTime }: CallerContext,
  requestId: string,
  schedule: ClassSchedule,
  batch: Batch,
): ClassSession[] {
  const { title, isSpecial, durationMin, isWeekly, isoWeekdays } = schedule;
  return listStartTimes(schedule).map((startAt, index) => ({
    id: `${requestId}-${index}`,
    batchId: batch.id,
    batchName: batch.name,
    teacherId: caller.id,
    teacherName: caller.name,
    title,
    isSpecial,
    startAt,
    durationMin,
    seriesId: isWeekly ? requestId : null,
    isoWeekdays: isWeekly ? ISO_WEEKDAYS.filter(weekday => isoWeekdays.includes(weekday)) : [],
    status: 'scheduled',
    cancellationCause: null,
    // For a class that is about to start, class_scheduled is the reminder.
    isReminderSent: isStartWindowOpen({ startAt }, getCurrentTime()),
    roomName: `class-${requestId}-${index}`,
    startedAt: null,
    endedAt: null,
    participantCount: 0,
    isFinalizationPending: false,
    turnout: null,
    recordingUrl: null,
  }));
}

export const scheduleSessions: CallableHandler<'scheduleSessions'> = async (
  context,
  { requestId, schedule },
) => {
  const { firestore, caller, getCurrentTime } = context;
  assertBatchMember(caller, schedule.batchId);
  const batch = await getDocument<Batch>(firestore.doc(`batches/${schedule.batchId}`));
  const sessions = buildSessions(context, requestId, schedule, batch);
  // classScheduleSchema rejects a schedule without a class.
  const firstSession = sessions[0]!;

  await firestore.runTransaction(async transaction => {
    const firstReference = getSessionReference(firestore, firstSession.id);
    const storedSession = await findDocument<ClassSession>(firstReference, transaction);
    if (storedSession?.teacherId === caller.id) {
      return;
    }
    if (storedSession) {
      throw new AppError('permission_denied', `requestId ${requestId} belongs to another teacher`);
    }
    assertSchedulable(firstSession.startAt, getCurrentTime());
    for (const { id, ...fields } of sessions) {
      transaction.create(getSessionReference(firestore, id), fields);
    }
    notifyBatch(context, transaction, {
      kind: 'class_scheduled',
      session: firstSession,
      classCount: sessions.length,
    });
  });
  return { firstSessionId: firstSession.id };
};
