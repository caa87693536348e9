import type { ClassSession } from '@lamplight/domain';
import { combineLoadStates, mapLoadState, type LoadState } from '../../hooks/loadState';
import { useSessions } from '../../hooks/useSessions';

/** Live classes first, then scheduled ones. Reads at most twice `maxCount` documents. */
export function useNextSessions(maxCount: number, teacherId?: string): LoadState<ClassSession[]> {
  const state = combineLoadStates({
    live: useSessions({ status: 'live', teacherId }, maxCount).state,
    scheduled: useSessions({ status: 'scheduled', teacherId }, maxCount).state,
  });
  // The two listeners report a class that has just started one after the other.
  return mapLoadState(state, ({ live, scheduled }) =>
    [...live, ...scheduled.filter(({ id }) => !live.some(session => session.id === id))].slice(
      0,
      maxCount,
    ),
  );
}
