import { AppError, hasErrorCode, SECOND_MS, updateQuestion } from '@lamplight/domain';
import type { LocalFile, Unsubscribe } from '../../services/types';
import { UPLOAD_IDLE_TIMEOUT_MS } from '../outbox/deliverItem';
import { runWithIdleTimeout } from '../outbox/runWithIdleTimeout';
import type { UserScope } from '../userScope';
import { createDraftStore, hasUnsentWork, type LocalDraft } from './draftStore';

/** Edits reach the device's storage at once, and the server after a pause of this length. */
export const SAVE_DELAY_MS = 2 * SECOND_MS;

export interface DraftSync {
  start(): Unsubscribe;
  /** Sends again the saves and uploads that have failed. */
  retryFailures(): void;
}

export function createDraftSync(scope: UserScope): DraftSync {
  const { testDrafts, mediaStore, fileStore } = scope.services;
  const { store, editDraft, patchDraft, setPendingImage } = scope.getInstance(createDraftStore);
  /** The draft IDs and file paths that have a request in flight. */
  const runningKeys = new Set<string>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function saveDraft({ saveStatus, pendingImages, ...draft }: LocalDraft): Promise<void> {
    const revision = draft.revision + 1;
    try {
      await testDrafts.saveDraft({ ...draft, revision });
      const isEditedSince = store.getState()[draft.id]?.content !== draft.content;
      patchDraft(draft.id, { revision, saveStatus: isEditedSince ? 'unsaved' : 'saved' });
    } catch (error) {
      patchDraft(draft.id, {
        saveStatus: hasErrorCode(error, 'permission_denied') ? 'conflict' : 'failed',
      });
    }
  }

  /** During an upload, the teacher can remove the image, or duplicate its question or draft. */
  function listImageUses(file: LocalFile): { draftId: string; questionId: string }[] {
    return Object.values(store.getState()).flatMap(({ id: draftId, pendingImages }) =>
      Object.entries(pendingImages)
        .filter(([, image]) => image.file.path === file.path)
        .map(([questionId]) => ({ draftId, questionId })),
    );
  }

  async function uploadImage(file: LocalFile): Promise<void> {
    const mediaPath = `users/${scope.userId}/questions/${file.path.split('/').pop()}`;
    try {
      const imageUrl = await runWithIdleTimeout(UPLOAD_IDLE_TIMEOUT_MS, resetTimeout =>
        mediaStore.upload(file, mediaPath, resetTimeout),
      );
      for (const { draftId, questionId } of listImageUses(file)) {
        editDraft(draftId, content => ({
          ...content,
          questions: updateQuestion(content.questions, questionId, { imageUrl }),
        }));
        setPendingImage(draftId, questionId, null);
      }
      await fileStore.remove(file.path);
    } catch (error) {
      const errorCode = error instanceof AppError ? error.code : 'upload_failed';
      for (const { draftId, questionId } of listImageUses(file)) {
        setPendingImage(draftId, questionId, { file, errorCode });
      }
    }
  }

  function runExclusively(key: string, runTask: () => Promise<void>): void {
    if (!runningKeys.has(key)) {
      runningKeys.add(key);
      void runTask().finally(() => runningKeys.delete(key));
    }
  }

  function sendPendingWork(): void {
    if (!scope.connectionStore.getState().isOnline) {
      return;
    }
    for (const draft of Object.values(store.getState())) {
      if (draft.saveStatus === 'unsaved') {
        runExclusively(draft.id, () => saveDraft(draft));
      }
      for (const { file, errorCode } of Object.values(draft.pendingImages)) {
        if (errorCode === null) {
          runExclusively(file.path, () => uploadImage(file));
        }
      }
    }
  }

  function retryFailures(): void {
    for (const draft of Object.values(store.getState())) {
      if (draft.saveStatus === 'failed') {
        patchDraft(draft.id, { saveStatus: 'unsaved' });
      }
      for (const [questionId, { file }] of Object.entries(draft.pendingImages)) {
        setPendingImage(draft.id, questionId, { file, errorCode: null });
      }
    }
    sendPendingWork();
  }

  function handleStoreChange(): void {
    const unsentCount = Object.values(store.getState()).filter(hasUnsentWork).length;
    scope.unsentCountStore.setState({ testDrafts: unsentCount });
    clearTimeout(timeoutId);
    if (unsentCount > 0) {
      timeoutId = setTimeout(sendPendingWork, SAVE_DELAY_MS);
    }
  }

  function start(): Unsubscribe {
    const unsubscribeFromDrafts = store.subscribe(handleStoreChange);
    // Also runs when the app enters the background, where the timer would stop.
    const unsubscribeFromConnection = scope.connectionStore.subscribe(retryFailures);
    handleStoreChange();
    retryFailures();
    return () => {
      unsubscribeFromDrafts();
      unsubscribeFromConnection();
      clearTimeout(timeoutId);
    };
  }

  return { start, retryFailures };
}
