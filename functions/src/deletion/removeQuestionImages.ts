import type { Question } from '@lamplight/domain';
import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { writeInBatches } from '../common/writeInBatches';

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

/** No index covers a field inside an array, so every paper is scanned. */
async function removeFromPapers(firestore: Firestore, userId: string): Promise<void> {
  const hasUserImage = ({ imageUrl }: QuestionImage) => imageUrl?.includes(userId);

  for (const { collectionName, field, otherChanges } of QUESTION_LISTS) {
    const getQuestions = (snapshot: DocumentSnapshot): QuestionImage[] => snapshot.get(field) ?? [];
    const stream = firestore.collection(collectionName).select(field).stream();

    for await (const snapshot of stream as unknown as AsyncIterable<QueryDocumentSnapshot>) {
      if (getQuestions(snapshot).some(hasUserImage)) {
        const questions = getQuestions(snapshot).map(question =>
          hasUserImage(question) ? { ...question, imageUrl: null } : question,
        );
        // A concurrent edit fails the precondition, and the next run reads the paper again.
        await snapshot.ref.update(
          { [field]: questions, ...otherChanges },
          { lastUpdateTime: snapshot.updateTime },
        );
      }
    }
  }
}

async function removeFromDoubts(firestore: Firestore, userId: string): Promise<void> {
  const field = 'question.imageUrl';
  const { docs } = await firestore
    .collection('doubts')
    .where(field, '!=', null)
    .select(field)
    .get();
  await writeInBatches(
    firestore,
    docs.filter(snapshot => snapshot.get(field).includes(userId)),
    (writeBatch, { ref }) => writeBatch.update(ref, { [field]: null }),
  );
}

/**
 * Clears each question image whose URL holds `userId`. Copies of a question take its image into
 * other teachers' papers and into students' doubts.
 */
export async function removeQuestionImages(firestore: Firestore, userId: string): Promise<void> {
  await removeFromPapers(firestore, userId);
  await removeFromDoubts(firestore, userId);
}
