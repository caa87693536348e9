import { HOUR_MS, MINUTE_MS, type UserProfile } from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { getDocument } from '../../../functions/src/common/documents';
import { handleNewDoubt, handleNewReply } from '../../../functions/src/study/doubts';
import type { SeedContext } from '../types';
import samples from './doubts.json';
import { drawNotebookPage, drawPrintedQuestion } from './drawing';
import { storeFile } from './storeFile';

const REPLY_INTERVAL_MS = 40 * MINUTE_MS;
const WORKING_HEIGHT_PX = 675;

async function seedDoubt(context: SeedContext, sample: (typeof samples)[number]): Promise<void> {
  const { firestore, clock, now } = context;
  const { id: doubtId, studentId, subject, text, question, testTitle } = sample;
  const getProfile = (userId: string) => getDocument<UserProfile>(firestore.doc(`users/${userId}`));
  const getTimestamp = () => Timestamp.fromMillis(clock.getTime());
  const { name: studentName, batchIds } = await getProfile(studentId);
  const batchId = batchIds[0];
  const reference = firestore.doc(`doubts/${doubtId}`);

  clock.setTime(now - sample.ageHours * HOUR_MS);
  await reference.set({
    batchId,
    studentId,
    studentName,
    subject,
    text,
    imageUrl: testTitle
      ? null
      : await storeFile(
          `users/${studentId}/doubts/${doubtId}/0.jpg`,
          drawPrintedQuestion(question),
        ),
    question: testTitle ? { ...question, testTitle, imageUrl: null } : null,
    status: 'open',
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
  });
  await handleNewDoubt(context, doubtId);

  for (const [index, { authorId, workedLines, ...reply }] of sample.replies.entries()) {
    const replyId = `${doubtId}-${index}`;
    const imagePath = `users/${authorId}/doubtReplies/${replyId}/0.jpg`;
    clock.advance(REPLY_INTERVAL_MS);
    await firestore.doc(`doubtReplies/${replyId}`).set({
      doubtId,
      batchId,
      studentId,
      authorId,
      authorName: (await getProfile(authorId)).name,
      text: reply.text,
      imageUrl:
        workedLines.length > 0
          ? await storeFile(imagePath, drawNotebookPage(workedLines, WORKING_HEIGHT_PX))
          : null,
      createdAt: getTimestamp(),
    });
    await handleNewReply(context, replyId);
  }

  if (sample.isClosed) {
    clock.advance(REPLY_INTERVAL_MS);
    await reference.update({ status: 'closed', updatedAt: getTimestamp() });
  }
}

export async function seedDoubts(context: SeedContext): Promise<void> {
  for (const sample of samples) {
    await seedDoubt(context, sample);
  }
}
