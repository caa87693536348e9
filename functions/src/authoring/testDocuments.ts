import {
  AppError,
  getTestAvailability,
  type DraftContent,
  type PublishedPaper,
  type Test,
  type TestDraft,
} from '@lamplight/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Stored } from '../common/documents';
import type { CallerContext } from '../common/types';
import { getPaperDocuments } from '../tests/paper';

export async function getPublishedPaper(
  firestore: Firestore,
  testId: string,
  transaction?: Transaction,
): Promise<PublishedPaper> {
  const [{ questions }, { keys }] = await getPaperDocuments(firestore, testId, transaction);
  return { questions, keys };
}

/** The draft belongs to the caller. An opening time that has passed becomes "when published". */
export function buildDraft(
  { caller, getCurrentTime }: CallerContext,
  content: DraftContent,
): Stored<TestDraft> {
  const currentTime = getCurrentTime();
  const opensAt =
    content.opensAt !== null && content.opensAt > currentTime ? content.opensAt : null;
  return {
    authorId: caller.id,
    content: { ...content, opensAt },
    revision: 1,
    editId: 'server',
    updatedAt: currentTime,
  };
}

export function assertAuthor(
  { caller }: CallerContext,
  { id, authorId }: Pick<Test, 'id' | 'authorId'>,
): void {
  if (authorId !== caller.id) {
    throw new AppError('permission_denied', `user ${caller.id} is not the author of ${id}`);
  }
}

export function assertNotClosed(test: Test, currentTime: number): void {
  if (getTestAvailability(test, currentTime) === 'closed') {
    throw new AppError(
      'test_already_closed',
      `test ${test.id} closed at ${test.closesAt}, now ${currentTime}`,
    );
  }
}
