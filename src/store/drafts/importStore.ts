import type { DraftQuestion, EntryErrorCode } from '@lamplight/domain';
import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../persistedStore';
import type { UserScope } from '../userScope';

/** The part of an import item that the teacher can change. */
export interface ItemCorrection {
  question: DraftQuestion;
  /** The parser's error, until the teacher confirms the question. */
  errorCode: EntryErrorCode | null;
  /** Stays true after the fix, so that the item keeps its index in the filtered list. */
  hadProblem: boolean;
}

/** A paper whose questions are not in the draft yet. They are parsed from `text` again on resume. */
export interface PendingImport {
  text: string;
  isReviewing: boolean;
  /** Keyed by item ID. Null is a removed item. */
  corrections: Record<string, ItemCorrection | null>;
}

export interface ImportStore {
  /** Keyed by draft ID. */
  store: StoreApi<Record<string, PendingImport>>;
  saveImport(draftId: string, pendingImport: PendingImport): void;
  removeImport(draftId: string): void;
  moveImport(draftId: string, targetDraftId: string): void;
}

export function createImportStore(scope: UserScope): ImportStore {
  const store = createPersistedStore<Record<string, PendingImport>>(scope.storage, {
    name: 'questionImports',
    version: 1,
    initialState: {},
  });

  function saveImport(draftId: string, pendingImport: PendingImport): void {
    store.setState({ [draftId]: pendingImport });
  }

  function removeImport(draftId: string): void {
    store.setState(({ [draftId]: _, ...imports }) => imports, true);
  }

  function moveImport(draftId: string, targetDraftId: string): void {
    const pendingImport = store.getState()[draftId];
    if (pendingImport) {
      saveImport(targetDraftId, pendingImport);
      removeImport(draftId);
    }
  }

  return { store, saveImport, removeImport, moveImport };
}
