import {
  calculateSubjectScores,
  sanitizeResponses,
  scoreAnswers,
  type Attempt,
} from '@lamplight/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getPaper, type Paper } from './paper';

/** Returns the fields that finalize `attempt`. From the deadline on, it is an auto-submission. */
export function createFinalization(
  attempt: Attempt,
  { questions, answerKey }: Paper,
  currentTime: number,
): Partial<Attempt> {
  const { startedAt, deadline, negativeMark, reviewPolicy } = attempt;
  const responses = sanitizeResponses(questions, attempt, deadline - startedAt);
  const scoringInput = { questions, answers: responses.answers, negativeMark };
  return {
    status: currentTime < deadline ? 'submitted' : 'auto_submitted',
    submittedAt: Math.min(currentTime, deadline),
    ...responses,
    ...scoreAnswers(scoringInput),
    keyVersion: answerKey.keyVersion,
    subjectScores: reviewPolicy === 'after_submit' ? calculateSubjectScores(scoringInput) : null,
  };
}

export function writeFinalization(
  firestore: Firestore,
  transaction: Transaction,
  attempt: Attempt,
  paper: Paper,
  currentTime: number,
): Attempt {
  const finalization = createFinalization(attempt, paper, currentTime);
  transaction.update(firestore.doc(`attempts/${attempt.id}`), finalization);
  return { ...attempt, ...finalization };
}

/** Scores the saved answers of an attempt whose deadline has passed. */
export async function autoSubmitAttempt(
  firestore: Firestore,
  transaction: Transaction,
  attempt: Attempt,
): Promise<Attempt> {
  const paper = await getPaper(firestore, attempt.testId, transaction);
  return writeFinalization(firestore, transaction, attempt, paper, attempt.deadline);
}
