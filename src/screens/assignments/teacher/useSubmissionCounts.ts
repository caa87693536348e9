import type { Assignment } from '@lamplight/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getLoadedData } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';

export interface SubmissionCounts {
  submitted: number;
  graded: number;
}

/** Undefined until loaded. Two aggregations cost less than reading a batch's submissions. */
export function useSubmissionCounts(assignment: Assignment): SubmissionCounts | undefined {
  const { assignments } = useServices();
  return getLoadedData(
    useFetch(['submissionCounts', assignment.id], async () => {
      const [submitted, graded] = await Promise.all([
        assignments.countSubmissions(assignment, 'submitted'),
        assignments.countSubmissions(assignment, 'graded'),
      ]);
      return { submitted, graded };
    }),
  );
}

/** Aggregations are not live, so the counts are read again whenever `liveData` changes. */
export function useCountRefresh(assignmentId: string, liveData: unknown): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (liveData !== undefined) {
      queryClient.invalidateQueries({ queryKey: ['submissionCounts', assignmentId] });
    }
  }, [queryClient, assignmentId, liveData]);
}
