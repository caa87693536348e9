import {
  AppError,
  areMarksInRange,
  isPastDue,
  type Assignment,
  type Submission,
} from '@lamplight/domain';
import type { Timestamp } from 'firebase-admin/firestore';
import { assertBatchMember } from '../common/authorization';
import { findDocument, getDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';
import { enqueueNotification } from '../notifications/enqueueNotification';

type StoredSubmission = Omit<Submission, 'submittedAt'> & { submittedAt: Timestamp };

/** Sets `late` from the current documents, so repeated and reordered events are harmless. */
export async function updateLateFlag(
  { firestore }: Dependencies,
  submissionId: string,
): Promise<void> {
  const reference = firestore.doc(`submissions/${submissionId}`);

  await firestore.runTransaction(async transaction => {
    const submission = await findDocument<StoredSubmission>(reference, transaction);
    const assignment =
      submission &&
      (await findDocument<Assignment>(
        firestore.doc(`assignments/${submission.assignmentId}`),
        transaction,
      ));
    if (submission && assignment) {
      transaction.update(reference, {
        late: isPastDue(assignment, submission.submittedAt.toMillis()),
      });
    }
  });
}

export const gradeSubmission: CallableHandler<'gradeSubmission'> = async (context, request) => {
  const { firestore, caller, getCurrentTime } = context;
  const { submissionId, revisionId, marks, feedback } = request;
  const reference = firestore.doc(`submissions/${submissionId}`);

  await firestore.runTransaction(async transaction => {
    const submission = await getDocument<StoredSubmission>(reference, transaction);
    assertBatchMember(caller, submission.batchId);
    if (submission.revisionId !== revisionId) {
      throw new AppError(
        'submission_changed',
        `revisionId must be ${submission.revisionId}, received ${revisionId}`,
      );
    }
    const assignment = await getDocument<Assignment>(
      firestore.doc(`assignments/${submission.assignmentId}`),
      transaction,
    );
    if (!areMarksInRange(marks, assignment.maxMarks)) {
      throw new AppError(
        'marks_out_of_range',
        `marks must be between 0 and maxMarks (${assignment.maxMarks}), received ${marks}`,
      );
    }
    if (submission.marks === marks && submission.feedback === feedback) {
      return;
    }

    const gradedAt = getCurrentTime();
    transaction.update(reference, { status: 'graded', marks, feedback, gradedAt });
    enqueueNotification(context, transaction, {
      id: `assignment_graded_${revisionId}_${gradedAt}`,
      audience: { type: 'users', userIds: [submission.studentId] },
      content: { kind: 'assignment_graded', refId: assignment.id, title: assignment.title },
    });
  });
};
