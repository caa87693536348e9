import type { Doubt, DoubtStatus } from '@lamplight/domain';
import { useServices } from '../../hooks/useAppScope';
import { useOfflineCopy } from '../../hooks/useOfflineCopy';
import { usePagedSubscription, type PagedState } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';

const PAGE_SIZE = 10;

export function useStudentDoubts(status: DoubtStatus): PagedState<Doubt> {
  const { doubts } = useServices();
  const { id } = useProfile();
  const page = usePagedSubscription(
    ['doubts', id, status],
    maxCount => doubts.subscribeToStudentDoubts(id, status, maxCount),
    PAGE_SIZE,
  );
  return { ...page, state: useOfflineCopy(`doubts/${status}`, page.state) };
}
