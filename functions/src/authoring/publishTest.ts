import { isDeepStrictEqual } from 'node:util';
import {
  AppError,
  calculateTotalMarks,
  getDraftDuration,
  listDraftProblems,
  toPublishedPaper,
  type AnswerKey,
  type Batch,
  type DraftContent,
  type PublishedPaper,
  type Test,
  type TestDraft,
  type TestQuestions,
} from '@lamplight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { assertBatchMember } from '../common/authorization';
import { findDocument, getDocument, type Stored } from '../common/documents';
import type { CallableHandler, CallerContext } from '../common/types';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { assertAuthor, getPublishedPaper } from './testDocuments';

function assertPublishable(
  content: DraftContent,
  currentTime: number,
): asserts content is DraftContent & { batchId: string } {
  const problems = listDraftProblems(content, currentTime);
  if (problems.length > 0) {
    const descriptions = problems.map(problem =>
      problem.scope === 'question'
        ? `questions[${problem.questionIndex}]: ${problem.code}`
        : problem.code,
    );
    throw new AppError('draft_incomplete', `content has problems: ${descriptions.join('; ')}`);
  }
}

function buildTest(
  { caller }: CallerContext,
  batch: Batch,
  content: DraftContent,
  { questions }: PublishedPaper,
  publishedAt: number,
): Stored<Test> {
  return {
    batchId: batch.id,
    batchName: batch.name,
    authorId: caller.id,
    authorName: caller.name,
    title: content.title.trim(),
    opensAt: Math.max(content.opensAt ?? publishedAt, publishedAt),
    closesAt: content.closesAt,
    durationMin: getDraftDuration(content) ?? 0,
    negativeMark: content.negativeMark ?? 0,
    questionCount: questions.length,
    totalMarks: calculateTotalMarks(questions),
    sections: content.sections.map(section => ({ ...section, title: section.title.trim() })),
    reviewPolicy: content.reviewPolicy,
    status: 'published',
    publishedAt,
    keyVersion: 1,
    rankedAt: null,
    attemptCount: null,
    averageScore: null,
    isPerformanceStale: false,
  };
}

/** A repeated request succeeds. One with other content fails, so that its edits are not lost. */
async function assertRepeatedRequest(
  context: CallerContext,
  transaction: Transaction,
  { id, ...storedTest }: Test,
  requestedTest: Stored<Test>,
  requestedPaper: PublishedPaper,
): Promise<void> {
  const storedPaper = await getPublishedPaper(context.firestore, id, transaction);
  if (!isDeepStrictEqual([storedTest, storedPaper], [requestedTest, requestedPaper])) {
    throw new AppError('test_already_published', `test ${id} is published with other content`);
  }
}

function writeTest(
  context: CallerContext,
  transaction: Transaction,
  testId: string,
  test: Stored<Test>,
  { questions, keys }: PublishedPaper,
): void {
  const { firestore } = context;
  const { batchId, title, opensAt } = test;
  const testQuestions: Stored<TestQuestions> = { batchId, questions };
  const answerKey: Stored<AnswerKey> = { batchId, keyVersion: 1, keys, statistics: null };
  transaction.create(firestore.doc(`tests/${testId}`), test);
  transaction.create(firestore.doc(`testQuestions/${testId}`), testQuestions);
  transaction.create(firestore.doc(`answerKeys/${testId}`), answerKey);
  enqueueNotification(context, transaction, {
    id: `test_published_${testId}_${batchId}_${opensAt}`,
    audience: { type: 'batch_students', batchIds: [batchId] },
    content: { kind: 'test_published', refId: testId, title, eventAt: opensAt },
  });
}

async function getCallerBatch(
  { firestore, caller }: CallerContext,
  batchId: string,
): Promise<Batch> {
  assertBatchMember(caller, batchId);
  return getDocument<Batch>(firestore.doc(`batches/${batchId}`));
}

export const publishTest: CallableHandler<'publishTest'> = async (
  context,
  { draftId, content, otherBatchIds = [] },
) => {
  const { firestore, getCurrentTime } = context;
  const currentTime = getCurrentTime();
  assertPublishable(content, currentTime);

  const batch = await getCallerBatch(context, content.batchId);
  const otherBatches = await Promise.all(
    [...new Set(otherBatchIds)]
      .filter(batchId => batchId !== batch.id)
      .map(batchId => getCallerBatch(context, batchId)),
  );
  const paper = toPublishedPaper(content.questions);
  const draftReference = firestore.doc(`testDrafts/${draftId}`);

  await firestore.runTransaction(async transaction => {
    const [storedTest, draft] = await Promise.all([
      findDocument<Test>(firestore.doc(`tests/${draftId}`), transaction),
      findDocument<TestDraft>(draftReference, transaction),
    ]);
    const test = buildTest(context, batch, content, paper, storedTest?.publishedAt ?? currentTime);
    if (storedTest) {
      assertAuthor(context, storedTest);
      return assertRepeatedRequest(context, transaction, storedTest, test, paper);
    }
    if (draft) {
      assertAuthor(context, draft);
    }

    writeTest(context, transaction, draftId, test, paper);
    for (const { id: batchId, name: batchName } of otherBatches) {
      const testId = firestore.collection('tests').doc().id;
      writeTest(context, transaction, testId, { ...test, batchId, batchName }, paper);
    }
    transaction.delete(draftReference);
  });
  return { testId: draftId };
};
