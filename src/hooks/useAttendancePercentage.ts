import type { LoadState } from './loadState';

/** Null when no class of these batches counts for the student yet. */
export function useAttendancePercentage(
  _studentId: string,
  _batchIds: string[],
): LoadState<number | null> {
  return { status: 'loading' };
}
