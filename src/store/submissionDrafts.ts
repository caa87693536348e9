import type { StoreApi } from 'zustand/vanilla';
import type { Attachment } from './outbox';
import { createPersistedStore } from './persistedStore';
import type { UserScope } from './userScope';

/** Pages that are not yet submitted. Persisted, since Android can kill the app behind the camera. */
export interface SubmissionDrafts {
  /** By assignment ID. */
  pageStore: StoreApi<Record<string, Attachment[] | undefined>>;
  /** Removes the files of the pages that `getPages` drops. Undefined ends the draft. */
  updatePages(
    assignmentId: string,
    getPages: (pages: Attachment[]) => Attachment[] | undefined,
  ): void;
  /** Ends the draft, and returns its pages for the outbox, which then owns their files. */
  releasePages(assignmentId: string): Attachment[];
  /** The number of pages, in all drafts, that exist only on this device. */
  countNewPages(): number;
}

export function createSubmissionDrafts({ storage, services }: UserScope): SubmissionDrafts {
  const pageStore: SubmissionDrafts['pageStore'] = createPersistedStore(storage, {
    name: 'submissionDrafts',
    version: 1,
    initialState: {},
  });

  return {
    pageStore,

    updatePages(assignmentId, getPages) {
      const previousPages = pageStore.getState()[assignmentId] ?? [];
      const pages = getPages(previousPages);
      pageStore.setState({ [assignmentId]: pages });
      const droppedPages = previousPages.filter(page => !pages?.includes(page));
      Promise.allSettled(
        droppedPages.map(({ file }) => file && services.fileStore.remove(file.path)),
      );
    },

    releasePages(assignmentId) {
      const pages = pageStore.getState()[assignmentId] ?? [];
      pageStore.setState({ [assignmentId]: undefined });
      return pages;
    },

    countNewPages: () =>
      Object.values(pageStore.getState())
        .flatMap(pages => pages ?? [])
        .filter(({ file }) => file !== null).length,
  };
}
