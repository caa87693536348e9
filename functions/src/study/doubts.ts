import {
  createExcerpt,
  isTeacherReply,
  type Batch,
  type Doubt,
  type DoubtReply,
  type DoubtStatus,
} from '@lamplight/domain';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { findDocument } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { enqueueNotification } from '../notifications/enqueueNotification';

type StoredDoubt = Omit<Doubt, 'updatedAt'> & { updatedAt: Timestamp };
type StoredReply = Omit<DoubtReply, 'createdAt'> & { createdAt: Timestamp };

/** Notifies the student of a teacher's post, and the batch's teachers of the student's. */
async function notifyOfPost(
  dependencies: Dependencies,
  transaction: Transaction,
  doubt: StoredDoubt,
  post: { eventId: string; authorId: string; authorName: string; text: string },
): Promise<void> {
  const isByTeacher = isTeacherReply({ ...post, studentId: doubt.studentId });
  const batch = await findDocument<Batch>(dependencies.firestore.doc(`batches/${doubt.batchId}`));
  enqueueNotification(dependencies, transaction, {
    id: post.eventId,
    audience: {
      type: 'users',
      userIds: isByTeacher ? [doubt.studentId] : (batch?.teacherIds ?? []),
    },
    content: {
      kind: isByTeacher ? 'doubt_answered' : 'doubt_asked',
      refId: doubt.id,
      title: doubt.subject,
      body: createExcerpt([post.authorName, post.text].filter(Boolean).join(': ')),
      studentId: doubt.studentId,
      authorId: post.authorId,
    },
  });
}

export async function handleNewDoubt(dependencies: Dependencies, doubtId: string): Promise<void> {
  const { firestore } = dependencies;

  await firestore.runTransaction(async transaction => {
    const doubt = await findDocument<StoredDoubt>(firestore.doc(`doubts/${doubtId}`), transaction);
    if (doubt !== null) {
      await notifyOfPost(dependencies, transaction, doubt, {
        eventId: `doubt_asked_${doubtId}`,
        text: doubt.text,
        authorId: doubt.studentId,
        authorName: doubt.studentName,
      });
    }
  });
}

/** A teacher's reply marks the doubt answered, and the student's reopens it. */
export async function handleNewReply(dependencies: Dependencies, replyId: string): Promise<void> {
  const { firestore } = dependencies;
  const reply = await findDocument<StoredReply>(firestore.doc(`doubtReplies/${replyId}`));
  if (reply === null) {
    return;
  }
  const reference = firestore.doc(`doubts/${reply.doubtId}`);

  await firestore.runTransaction(async transaction => {
    const doubt = await findDocument<StoredDoubt>(reference, transaction);
    if (doubt === null) {
      return;
    }
    // Events can repeat and arrive out of order, so only the latest activity sets the status.
    if (reply.createdAt > doubt.updatedAt) {
      const status: DoubtStatus = isTeacherReply(reply) ? 'answered' : 'open';
      transaction.update(reference, { status, updatedAt: reply.createdAt });
    }
    await notifyOfPost(dependencies, transaction, doubt, {
      eventId: `doubt_reply_${replyId}`,
      text: reply.text,
      authorId: reply.authorId,
      authorName: reply.authorName,
    });
  });
}
