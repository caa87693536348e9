import type { DraftContent, DraftQuestion, TestDraft } from '@lamplight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { getLoadedData, mapLoadState, type LoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import {
  usePagedSubscription,
  useSubscription,
  type PagedState,
} from '../../hooks/useSubscription';
import { useUserInstance, useUserScope } from '../../hooks/useUserScope';
import { createDraftStore, hasUnsentWork, type LocalDraft } from '../../store/drafts/draftStore';

/** A covered screen does not listen, so that a keystroke renders only the screen in front. */
function useLocalDrafts(): Record<string, LocalDraft> {
  const { store } = useUserInstance(createDraftStore);
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

export function useLocalDraft(draftId: string): LocalDraft | undefined {
  return useLocalDrafts()[draftId];
}

/** Loads the draft onto the device, and follows the saves of other devices. */
export function useOpenDraft(draftId: string): LoadState<LocalDraft | null> {
  const { testDrafts } = useServices();
  const { receiveDraft } = useUserInstance(createDraftStore);
  const draft = useLocalDraft(draftId);
  const serverState = useSubscription(['testDraft', draftId], () =>
    testDrafts.subscribeToDraft(draftId),
  );
  const serverDraft = getLoadedData(serverState);

  useEffect(() => {
    if (serverDraft !== undefined) {
      receiveDraft(draftId, serverDraft);
    }
  }, [draftId, serverDraft, receiveDraft]);

  if (draft) {
    return { status: 'content', data: draft };
  }
  return serverDraft ? { status: 'loading' } : mapLoadState(serverState, () => null);
}

export interface DraftEditor {
  editContent(update: (content: DraftContent) => DraftContent): void;
  setFields(fields: Partial<DraftContent>): void;
  editQuestions(update: (questions: DraftQuestion[]) => DraftQuestion[]): void;
}

/** The functions keep their identity for a `draftId`. */
export function useDraftEditor(draftId: string): DraftEditor {
  const { editDraft } = useUserInstance(createDraftStore);
  return useMemo(
    () => ({
      editContent: update => editDraft(draftId, update),
      setFields: fields => editDraft(draftId, content => ({ ...content, ...fields })),
      editQuestions: update =>
        editDraft(draftId, content => ({ ...content, questions: update(content.questions) })),
    }),
    [draftId, editDraft],
  );
}

/** The teacher's drafts, the latest first. Offline, it lists those that the device has. */
export function useDraftList(pageSize?: number): PagedState<TestDraft> {
  const { testDrafts } = useServices();
  const { userId } = useUserScope();
  const localDrafts = useLocalDrafts();
  const page = usePagedSubscription(
    ['testDrafts', userId],
    maxCount => testDrafts.subscribeToDrafts(userId, maxCount),
    pageSize,
  );

  const isOffline = page.state.status === 'offline';
  const deviceDrafts = Object.values(localDrafts).filter(
    draft => hasUnsentWork(draft) || (isOffline && draft.revision > 0),
  );
  const serverDrafts = (getLoadedData(page.state) ?? []).filter(
    draft => !deviceDrafts.some(({ id }) => id === draft.id),
  );
  const data = [...deviceDrafts, ...serverDrafts].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
  return { ...page, state: data.length > 0 ? { status: 'content', data } : page.state };
}
