import { getSubmissionId, type Assignment, type Submission } from '@lamplight/domain';
import type { LoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useSubscription } from '../../hooks/useSubscription';

export function useAssignment(assignmentId: string): LoadState<Assignment | null> {
  const { assignments } = useServices();
  return useSubscription(['assignment', assignmentId], () =>
    assignments.subscribeToAssignment(assignmentId),
  );
}

export function useSubmission(
  assignmentId: string,
  studentId: string,
): LoadState<Submission | null> {
  const { assignments } = useServices();
  const submissionId = getSubmissionId(assignmentId, studentId);
  return useSubscription(['submission', submissionId], () =>
    assignments.subscribeToSubmission(submissionId),
  );
}
