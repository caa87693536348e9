import type { DraftContent, ErrorCode, TestDraft } from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import type { StoreApi } from 'zustand';
import type { LocalFile } from '../../services/types';
import { createPersistedStore } from '../persistedStore';
import type { UserScope } from '../userScope';

/** `conflict`: another device has changed or published the draft since this one read it. */
export type SaveStatus = 'saved' | 'unsaved' | 'failed' | 'conflict';

export interface PendingImage {
  file: LocalFile;
  /** Why the last upload failed. */
  errorCode: ErrorCode | null;
}

/** The device's copy of a draft. `revision` is the server's last known revision, or 0. */
export interface LocalDraft extends TestDraft {
  saveStatus: SaveStatus;
  /** Keyed by question ID. */
  pendingImages: Record<string, PendingImage>;
}

export interface DraftStore {
  /** Holds every draft with unsent work, and the draft that was opened last. */
  store: StoreApi<Record<string, LocalDraft>>;
  /** Returns the new draft's ID. The draft is saved after its first edit. */
  createDraft(content: DraftContent): string;
  editDraft(draftId: string, update: (content: DraftContent) => DraftContent): void;
  /** Takes the server's version, unless the device has unsent work on the draft. */
  receiveDraft(draftId: string, serverDraft: TestDraft | null): void;
  patchDraft(draftId: string, fields: Partial<LocalDraft>): void;
  /** Null removes the question's pending image. */
  setPendingImage(draftId: string, questionId: string, image: PendingImage | null): void;
  /** Moves the device's version to a new ID, which it returns. Resolves a conflict. */
  forkDraft(draft: LocalDraft): string;
  removeDraft(draftId: string): void;
}

export function hasUnsentWork({ saveStatus, pendingImages }: LocalDraft): boolean {
  return saveStatus !== 'saved' || Object.keys(pendingImages).length > 0;
}

export function createDraftStore(scope: UserScope): DraftStore {
  const store = createPersistedStore<Record<string, LocalDraft>>(scope.storage, {
    name: 'testDrafts',
    version: 1,
    initialState: {},
  });

  // Every keystroke rewrites the store, so it drops the drafts that are safe on the server.
  function replaceSavedDrafts(draft: LocalDraft): void {
    const keptEntries = Object.entries(store.getState()).filter(([, other]) =>
      hasUnsentWork(other),
    );
    store.setState({ ...Object.fromEntries(keptEntries), [draft.id]: draft }, true);
  }

  function patchDraft(draftId: string, fields: Partial<LocalDraft>): void {
    const draft = store.getState()[draftId];
    if (draft) {
      store.setState({ [draftId]: { ...draft, ...fields } });
    }
  }

  function removeDraft(draftId: string): void {
    store.setState(({ [draftId]: _, ...drafts }) => drafts, true);
  }

  return {
    store,
    patchDraft,
    removeDraft,

    createDraft(content) {
      const id = nanoid();
      replaceSavedDrafts({
        id,
        authorId: scope.userId,
        content,
        revision: 0,
        editId: nanoid(),
        updatedAt: scope.serverClock.getTime(),
        saveStatus: 'saved',
        pendingImages: {},
      });
      return id;
    },

    editDraft(draftId, update) {
      const draft = store.getState()[draftId];
      if (draft) {
        patchDraft(draftId, {
          content: update(draft.content),
          updatedAt: scope.serverClock.getTime(),
          editId: draft.saveStatus === 'saved' ? nanoid() : draft.editId,
          saveStatus: draft.saveStatus === 'conflict' ? 'conflict' : 'unsaved',
        });
      }
    },

    receiveDraft(draftId, serverDraft) {
      const draft = store.getState()[draftId];
      if (draft && hasUnsentWork(draft)) {
        return;
      }
      if (serverDraft === null) {
        // The server does not know a new draft yet.
        if (draft && draft.revision > 0) {
          removeDraft(draftId);
        }
      } else if (serverDraft.revision !== draft?.revision || serverDraft.editId !== draft.editId) {
        replaceSavedDrafts({ ...serverDraft, saveStatus: 'saved', pendingImages: {} });
      }
    },

    setPendingImage(draftId, questionId, image) {
      const { [questionId]: _, ...otherImages } = store.getState()[draftId]?.pendingImages ?? {};
      patchDraft(draftId, {
        pendingImages: image ? { ...otherImages, [questionId]: image } : otherImages,
      });
    },

    forkDraft(draft) {
      const id = nanoid();
      replaceSavedDrafts({ ...draft, id, revision: 0, saveStatus: 'unsaved' });
      removeDraft(draft.id);
      return id;
    },
  };
}
