import type { Assignment, Submission } from '@lamplight/domain';
import { getLoadedData, mapLoadState } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { usePagedSubscription, type PagedState } from '../../../hooks/useSubscription';
import type { RosterEntry } from '../../../services/firebase/assignments';
import { useCountRefresh } from './useSubmissionCounts';

export const REVIEW_SECTIONS = ['submitted', 'graded', 'missing'] as const;
export type ReviewSection = (typeof REVIEW_SECTIONS)[number];

/** Most of a page can be students who have submitted, so it is larger than a screen. */
const ROSTER_PAGE_SIZE = 300;

type ReviewRow = Submission | RosterEntry;

/** The submissions with the section's status, or the students who have not submitted. */
export function useReviewRows(
  assignment: Assignment,
  section: ReviewSection,
): PagedState<ReviewRow> {
  const { assignments } = useServices();
  const page = usePagedSubscription<ReviewRow>(
    ['reviewRows', assignment.id, section],
    maxCount =>
      section === 'missing'
        ? assignments.subscribeToRoster(assignment, maxCount)
        : assignments.subscribeToSubmissions(assignment, section, maxCount),
    section === 'missing' ? ROSTER_PAGE_SIZE : undefined,
  );
  useCountRefresh(assignment.id, getLoadedData(page.state));
  return {
    ...page,
    state: mapLoadState(page.state, rows =>
      rows.filter(row => !('hasSubmitted' in row && row.hasSubmitted)),
    ),
  };
}
