import type { Assignment, Submission } from '@lamplight/domain';
import { getLoadedData } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { usePagedSubscription, type PagedState } from '../../../hooks/useSubscription';
import type { RosterEntry } from '../../../services/firebase/assignments';
import { useFilteredPage } from '../useFilteredPage';
import { useCountRefresh } from './useSubmissionCounts';

export const REVIEW_SECTIONS = ['submitted', 'graded', 'missing'] as const;
export type ReviewSection = (typeof REVIEW_SECTIONS)[number];

type ReviewRow = Submission | RosterEntry;

/** The submissions with the section's status, or the students who have not submitted. */
export function useReviewRows(
  assignment: Assignment,
  section: ReviewSection,
): PagedState<ReviewRow> {
  const { assignments } = useServices();
  const page = usePagedSubscription<ReviewRow>(['reviewRows', assignment.id, section], maxCount =>
    section === 'missing'
      ? assignments.subscribeToRoster(assignment, maxCount)
      : assignments.subscribeToSubmissions(assignment, section, maxCount),
  );
  useCountRefresh(assignment.id, getLoadedData(page.state));
  return useFilteredPage(page, row => !('hasSubmitted' in row && row.hasSubmitted));
}
