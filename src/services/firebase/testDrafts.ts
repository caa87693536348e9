import type { TestDraft } from '@lamplight/domain';
import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { subscribeToDocument, subscribeToQuery } from './reads';

export interface TestDraftService {
  subscribeToDraft(draftId: string): Subscription<TestDraft | null>;
  /** The most recently edited first. */
  subscribeToDrafts(authorId: string, maxCount: number): Subscription<TestDraft[]>;
  /** Rejects with `permission_denied` if another device has changed or published the draft. */
  saveDraft(draft: TestDraft): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;
}

export function createTestDraftService({ firestore }: FirebaseClient): TestDraftService {
  const drafts = collection(firestore, 'testDrafts');
  return {
    subscribeToDraft: draftId => subscribeToDocument(doc(drafts, draftId)),

    subscribeToDrafts: (authorId, maxCount) =>
      subscribeToQuery(
        query(
          drafts,
          where('authorId', '==', authorId),
          orderBy('updatedAt', 'desc'),
          limit(maxCount),
        ),
      ),

    saveDraft: ({ id, ...fields }) => mapErrors(setDoc(doc(drafts, id), fields)),

    deleteDraft: draftId => mapErrors(deleteDoc(doc(drafts, draftId))),
  };
}
