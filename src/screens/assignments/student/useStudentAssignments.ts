import type { StudentAssignment } from '@lamplight/domain';
import {
  combineLoadStates,
  getLoadedData,
  mapLoadState,
  type LoadState,
} from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useOfflineCopy } from '../../../hooks/useOfflineCopy';
import { usePagedSubscription, type PagedState } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import { useAssignment, useSubmission } from '../useAssignment';

const PAGE_SIZE = 30;
const LIST_COPY_KEY = 'assignments';
const OFFLINE_STATE = { status: 'offline' } as const;

/** The student's assignments of every status, latest `dueAt` first. */
export function useStudentAssignments(): PagedState<StudentAssignment> {
  const { assignments } = useServices();
  const { id, batchIds } = useProfile();
  const page = usePagedSubscription(
    ['studentAssignments', id, batchIds],
    maxCount => assignments.subscribeToStudentAssignments(id, { batchIds }, maxCount),
    PAGE_SIZE,
  );
  return { ...page, state: useOfflineCopy(LIST_COPY_KEY, page.state) };
}

/** Offline, an assignment that was never opened comes from the device's copy of the list. */
export function useStudentAssignment(assignmentId: string): LoadState<StudentAssignment | null> {
  const { id: studentId } = useProfile();
  const states = combineLoadStates({
    assignment: useOfflineCopy(`assignment/${assignmentId}`, useAssignment(assignmentId)),
    submission: useOfflineCopy(
      `submission/${assignmentId}`,
      useSubmission(assignmentId, studentId),
    ),
  });
  const listCopy = getLoadedData(useOfflineCopy<StudentAssignment[]>(LIST_COPY_KEY, OFFLINE_STATE));
  const listedAssignment = listCopy?.find(({ id }) => id === assignmentId);

  if (states.status === 'offline' && listedAssignment) {
    return { status: 'content', data: listedAssignment };
  }
  return mapLoadState(
    states,
    ({ assignment, submission }) => assignment && { ...assignment, submission },
  );
}
