import { AppError, isPastDue, type Assignment, type NotificationKind } from '@lamplight/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { assertBatchMember } from '../common/authorization';
import { findDocument, getDocument, type Stored } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { writeInBatches } from '../common/writeInBatches';
import type { Dependencies } from '../dependencies';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { reviseNotifications, withdrawNotifications } from '../notifications/feedItems';
import { assertAuthor, assertUnchanged } from './authorization';

const DUE_DATE_KINDS: NotificationKind[] = ['assignment_created', 'assignment_rescheduled'];

function querySubmissions({ firestore }: Dependencies, assignmentId: string): Query {
  return firestore.collection('submissions').where('assignmentId', '==', assignmentId);
}

async function hasDocuments(transaction: Transaction, query: Query): Promise<boolean> {
  return !(await transaction.get(query.limit(1))).empty;
}

/** Clears the `late` flags that a later `dueAt` has made wrong. A new `dueAt` is never past. */
async function clearLateFlags(
  dependencies: Dependencies,
  assignmentId: string,
  dueAt: number,
): Promise<void> {
  const { docs } = await querySubmissions(dependencies, assignmentId)
    .where('late', '==', true)
    .get();
  await writeInBatches(
    dependencies.firestore,
    docs.filter(snapshot => !isPastDue({ dueAt }, snapshot.get('submittedAt').toMillis())),
    (writeBatch, snapshot) => writeBatch.update(snapshot.ref, { late: false }),
  );
}

export const saveAssignment: CallableHandler<'saveAssignment'> = async (context, request) => {
  const { firestore, caller, getCurrentTime } = context;
  const { assignmentId, ...fields } = request;
  const reference = firestore.doc(`assignments/${assignmentId}`);
  assertBatchMember(caller, fields.batchId);
  const summary = { title: fields.title, eventAt: fields.dueAt };

  function notifyStudents(transaction: Transaction, kind: NotificationKind, id: string): void {
    enqueueNotification(context, transaction, {
      id,
      audience: { type: 'batch_students', batchIds: [fields.batchId] },
      content: { kind, refId: assignmentId, ...summary },
    });
  }

  const isExisting = await firestore.runTransaction(async transaction => {
    const stored = await findDocument<Assignment>(reference, transaction);
    if (fields.dueAt !== stored?.dueAt && isPastDue(fields, getCurrentTime())) {
      throw new AppError('due_date_past', `dueAt must be in the future, received ${fields.dueAt}`);
    }
    if (stored === null) {
      transaction.set(reference, {
        ...fields,
        authorId: caller.id,
        createdAt: getCurrentTime(),
      } satisfies Stored<Assignment>);
      notifyStudents(transaction, 'assignment_created', `assignment_created_${assignmentId}`);
      return false;
    }

    assertAuthor(caller, stored);
    assertUnchanged(stored, fields, 'batchId');
    const gradedQuery = querySubmissions(context, assignmentId).where('status', '==', 'graded');
    if (fields.maxMarks !== stored.maxMarks && (await hasDocuments(transaction, gradedQuery))) {
      throw new AppError('max_marks_locked', `assignment ${assignmentId} has graded submissions`);
    }
    transaction.update(reference, fields);
    if (fields.dueAt !== stored.dueAt) {
      const eventId = `assignment_rescheduled_${assignmentId}_${getCurrentTime()}`;
      notifyStudents(transaction, 'assignment_rescheduled', eventId);
    }
    return true;
  });

  if (isExisting) {
    await clearLateFlags(context, assignmentId, fields.dueAt);
    await reviseNotifications(context, assignmentId, DUE_DATE_KINDS, summary);
  }
};

export const deleteAssignment: CallableHandler<'deleteAssignment'> = async (context, request) => {
  const { firestore, caller } = context;
  const reference = firestore.doc(`assignments/${request.assignmentId}`);

  await firestore.runTransaction(async transaction => {
    const assignment = await getDocument<Assignment>(reference, transaction);
    assertBatchMember(caller, assignment.batchId);
    assertAuthor(caller, assignment);
    if (await hasDocuments(transaction, querySubmissions(context, assignment.id))) {
      throw new AppError(
        'assignment_has_submissions',
        `assignment ${assignment.id} has submissions`,
      );
    }
    transaction.delete(reference);
  });
  await withdrawNotifications(context, request.assignmentId, DUE_DATE_KINDS);
};
