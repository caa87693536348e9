import { useStore } from 'zustand';
import { useUserInstance } from '../../hooks/useUserScope';
import type { Attachment } from '../../store/outbox';
import { createSubmissionDrafts } from '../../store/submissionDrafts';

/** Undefined when the assignment has no draft. */
export function useDraftPages(assignmentId: string): Attachment[] | undefined {
  return useStore(useUserInstance(createSubmissionDrafts).pageStore, pages => pages[assignmentId]);
}

/** True when the draft has a photo that exists only on this device. */
export function useHasNewPages(assignmentId: string): boolean {
  return useDraftPages(assignmentId)?.some(({ file }) => file !== null) ?? false;
}
