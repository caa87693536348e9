import {
  attachKeys,
  type AnswerKey,
  type KeyedQuestion,
  type TestQuestions,
} from '@lamplight/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getDocument } from '../common/documents';

/** A test's questions with one version of their key. */
export interface Paper {
  questions: KeyedQuestion[];
  answerKey: AnswerKey;
}

export function getPaperDocuments(
  firestore: Firestore,
  testId: string,
  transaction?: Transaction,
): Promise<[TestQuestions, AnswerKey]> {
  return Promise.all([
    getDocument<TestQuestions>(firestore.doc(`testQuestions/${testId}`), transaction),
    getDocument<AnswerKey>(firestore.doc(`answerKeys/${testId}`), transaction),
  ]);
}

export async function getPaper(
  firestore: Firestore,
  testId: string,
  transaction?: Transaction,
): Promise<Paper> {
  const [{ questions }, answerKey] = await getPaperDocuments(firestore, testId, transaction);
  return { questions: attachKeys(questions, answerKey.keys), answerKey };
}
