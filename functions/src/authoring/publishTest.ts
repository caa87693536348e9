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

export const publishTest: CallableHandler<'publishTest'> = async (
  context,
  { draftId, content },
) => {
  const { firestore, caller, getCurrentTime } = context;
  const currentTime = getCurrentTime();
  assertPublishable(content, currentTime);
  const { batchId } = content;
  assertBatchMember(caller, batchId);

  const batch = await getDocument<Batch>(firestore.doc(`batches/${batchId}`));
  const paper = toPublishedPaper(content.questions);
  const testReference = firestore.doc(`tests/${draftId}`);
  const draftReference = firestore.doc(`testDrafts/${draftId}`);

  await firestore.runTransaction(async transaction => {
    const [storedTest, draft] = await Promise.all([
      findDocument<Test>(testReference, transaction),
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

    const testQuestions: Stored<TestQuestions> = { batchId, questions: paper.questions };
    const answerKey: Stored<AnswerKey> = {
      batchId,
      keyVersion: 1,
      keys: paper.keys,
      statistics: null,
    };
    transaction.create(testReference, test);
    transaction.create(firestore.doc(`testQuestions/${draftId}`), testQuestions);
    transaction.create(firestore.doc(`answerKeys/${draftId}`), answerKey);
    transaction.delete(draftReference);
    enqueueNotification(context, transaction, {
      id: `test_published_${draftId}_${batchId}_${test.opensAt}`,
      audience: { type: 'batch_students', batchIds: [batchId] },
      content: { kind: 'test_published', refId: draftId, title: test.title, eventAt: test.opensAt },
    });
  });
  return { testId: draftId };
};
