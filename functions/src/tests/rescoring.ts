import {
  calculateSubjectScores,
  createRegradeNotice,
  scoreAnswers,
  splitIntoChunks,
  type Attempt,
  type Score,
  type SubjectScore,
  type Test,
} from '@lamplight/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getDocument } from '../common/documents';
import type { Paper } from './paper';

const ATTEMPTS_PER_TRANSACTION = 250;

export const RESCORING_FIELDS = [
  'status',
  'answers',
  'score',
  'rank',
  'keyVersion',
  'regradeNotice',
] as const;

export type Rescoring = Score &
  Pick<Attempt, 'keyVersion' | 'regradeNotice'> & { subjectScores: SubjectScore[] };

export function rescoreAttempt(
  attempt: Pick<Attempt, (typeof RESCORING_FIELDS)[number]>,
  { questions, answerKey }: Paper,
  negativeMark: number,
): Rescoring {
  const scoringInput = { questions, answers: attempt.answers, negativeMark };
  return {
    ...scoreAnswers(scoringInput),
    subjectScores: calculateSubjectScores(scoringInput),
    keyVersion: answerKey.keyVersion,
    regradeNotice: createRegradeNotice(attempt, answerKey),
  };
}

/**
 * Commits `addWrites` only while the stored test has the `status` and `keyVersion` of `test`.
 * A run that a regrade or another run has overtaken therefore writes nothing more.
 */
export function commitIfTestUnchanged(
  firestore: Firestore,
  test: Test,
  addWrites: (transaction: Transaction) => void,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const storedTest = await getDocument<Test>(firestore.doc(`tests/${test.id}`), transaction);
    if (storedTest.status === test.status && storedTest.keyVersion === test.keyVersion) {
      addWrites(transaction);
    }
  });
}

export async function updateAttempts(
  firestore: Firestore,
  test: Test,
  updates: readonly (Partial<Attempt> & Pick<Attempt, 'id'>)[],
): Promise<void> {
  await Promise.all(
    splitIntoChunks(updates, ATTEMPTS_PER_TRANSACTION).map(chunk =>
      commitIfTestUnchanged(firestore, test, transaction => {
        for (const { id, ...fields } of chunk) {
          transaction.update(firestore.doc(`attempts/${id}`), fields);
        }
      }),
    ),
  );
}
