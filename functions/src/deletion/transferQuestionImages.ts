import type { Question } from '@lamplight/domain';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import { getMediaDirectory, INSTITUTE_ID } from './institute';

type QuestionImage = Pick<Question, 'imageUrl'>;

const QUESTION_LISTS = [
  { collectionName: 'testQuestions', field: 'questions', otherChanges: {} },
  // A new revision stops a device from saving its older copy of the draft over this one.
  {
    collectionName: 'testDrafts',
    field: 'content.questions',
    otherChanges: { revision: FieldValue.increment(1), editId: 'server' },
  },
];

/** The path depends only on `imageUrl`, so that a repeated copy adds no file. */
function copyImage({ mediaRemover }: Dependencies, imageUrl: string): Promise<string | null> {
  const fileName = createHash('sha256').update(imageUrl).digest('hex');
  return mediaRemover.copyFile(imageUrl, `${getMediaDirectory(INSTITUTE_ID)}questions/${fileName}`);
}

/** No index covers a field inside an array, so every paper is scanned. */
async function transferPaperImages(dependencies: Dependencies, userId: string): Promise<void> {
  const hasUserImage = ({ imageUrl }: QuestionImage) => imageUrl?.includes(userId);
  const transferImage = async (question: QuestionImage) =>
    hasUserImage(question)
      ? { ...question, imageUrl: await copyImage(dependencies, question.imageUrl!) }
      : question;

  for (const { collectionName, field, otherChanges } of QUESTION_LISTS) {
    const stream = dependencies.firestore.collection(collectionName).select(field).stream();
    for await (const snapshot of stream as unknown as AsyncIterable<QueryDocumentSnapshot>) {
      const questions: QuestionImage[] = snapshot.get(field) ?? [];
      if (questions.some(hasUserImage)) {
        // A concurrent edit fails the precondition, and the next run reads the paper again.
        await snapshot.ref.update(
          { [field]: await Promise.all(questions.map(transferImage)), ...otherChanges },
          { lastUpdateTime: snapshot.updateTime },
        );
      }
    }
  }
}

async function transferDoubtImages(dependencies: Dependencies, userId: string): Promise<void> {
  const field = 'question.imageUrl';
  const { docs } = await dependencies.firestore
    .collection('doubts')
    .where(field, '!=', null)
    .select(field)
    .get();
  for (const doubt of docs.filter(snapshot => snapshot.get(field).includes(userId))) {
    await doubt.ref.update({ [field]: await copyImage(dependencies, doubt.get(field)) });
  }
}

/**
 * Replaces each question image whose URL holds `userId` with a copy that the institute owns. Copies
 * of a question take its image into other teachers' papers and into students' doubts.
 */
export async function transferQuestionImages(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  await transferPaperImages(dependencies, userId);
  await transferDoubtImages(dependencies, userId);
}
