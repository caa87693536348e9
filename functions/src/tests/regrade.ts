import {
  AppError,
  calculateRegradePreview,
  isSameGradingKey,
  scoreAnswers,
  type CallableRequest,
  type KeyedQuestion,
  type RankableAttempt,
  type Test,
} from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableHandler, CallerContext } from '../common/types';
import { getPaper } from './paper';
import { getCallerTest, listTestAttempts } from './queries';
import { closeAndRankTest } from './rankClosedTests';
import { rescoreAttempt, RESCORING_FIELDS, updateAttempts } from './rescoring';

function getRegradedQuestion(
  questions: readonly KeyedQuestion[],
  { testId, questionId, correctIndexes }: CallableRequest<'previewRegrade'>,
): KeyedQuestion {
  const question = questions.find(({ id }) => id === questionId);
  if (question === undefined) {
    throw new AppError('not_found', `test ${testId} has no question ${questionId}`);
  }
  if (correctIndexes.some(index => index >= question.options.length)) {
    throw new AppError(
      'invalid_request',
      `correctIndexes must be below the option count (${question.options.length}), ` +
        `received [${correctIndexes.join(', ')}]`,
    );
  }
  return question;
}

export const previewRegrade: CallableHandler<'previewRegrade'> = async (context, request) => {
  const { testId, correctIndexes, isBonus } = request;
  const { negativeMark } = await getCallerTest(context, testId);
  const { questions } = await getPaper(context.firestore, testId);
  const regradedQuestion = getRegradedQuestion(questions, request);
  const attempts = await listTestAttempts(context.firestore, testId, ['status', 'answers']);

  const scoreAttempts = (keyedQuestions: KeyedQuestion[]): RankableAttempt[] =>
    attempts
      .filter(attempt => attempt.status !== 'in_progress')
      .map(({ id, answers }) => ({
        id,
        ...scoreAnswers({ questions: keyedQuestions, answers, negativeMark }),
      }));
  const proposedQuestions = questions.map(question =>
    question === regradedQuestion ? { ...question, correctIndexes, isBonus } : question,
  );
  return calculateRegradePreview(scoreAttempts(questions), scoreAttempts(proposedQuestions));
};

/** Returns the updated test. Only a change that can affect a score starts a new `keyVersion`. */
function saveQuestionKey(
  context: CallerContext,
  request: CallableRequest<'regradeQuestion'>,
): Promise<Test> {
  const { firestore } = context;
  const { testId, questionId, isBonus, explanation } = request;
  const correctIndexes = [...new Set(request.correctIndexes)].sort((left, right) => left - right);
  const key = { correctIndexes, isBonus, explanation };
  const keyReference = firestore.doc(`answerKeys/${testId}`);

  return firestore.runTransaction(async transaction => {
    const test = await getCallerTest(context, testId, transaction);
    const { questions } = await getPaper(firestore, testId, transaction);
    if (isSameGradingKey(getRegradedQuestion(questions, request), key)) {
      transaction.set(keyReference, { keys: { [questionId]: key } }, { merge: true });
      return test;
    }

    const keyVersion = test.keyVersion + 1;
    const status = test.status === 'published' ? 'published' : 'closed';
    transaction.set(
      keyReference,
      { keyVersion, keys: { [questionId]: key }, regradeVersions: { [questionId]: keyVersion } },
      { merge: true },
    );
    transaction.update(firestore.doc(`tests/${testId}`), { keyVersion, status });
    return { ...test, keyVersion, status };
  });
}

async function rescoreFinalizedAttempts(firestore: Firestore, test: Test): Promise<void> {
  const [paper, attempts] = await Promise.all([
    getPaper(firestore, test.id),
    listTestAttempts(firestore, test.id, RESCORING_FIELDS),
  ]);
  const updates = attempts
    .filter(attempt => attempt.status !== 'in_progress')
    .map(attempt => ({ id: attempt.id, ...rescoreAttempt(attempt, paper, test.negativeMark) }));
  await updateAttempts(firestore, test, updates);
}

export const regradeQuestion: CallableHandler<'regradeQuestion'> = async (context, request) => {
  const test = await saveQuestionKey(context, request);
  if (test.status === 'closed') {
    await closeAndRankTest(context, test.id);
  } else if (test.status === 'published' && test.reviewPolicy === 'after_submit') {
    // Under after_close, scores wait for the ranking: a change now would reveal the question's key.
    await rescoreFinalizedAttempts(context.firestore, test);
  }
};
