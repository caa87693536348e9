import type { Announcement, AnnouncementCategory, UserProfile } from '@lamplight/domain';
import type { LoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import {
  usePagedSubscription,
  useSubscription,
  type PagedState,
} from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';

function getReadableBatchIds({ role, batchIds, wardBatchIds }: UserProfile): string[] | null {
  if (role === 'admin') {
    return null;
  }
  return role === 'parent' ? wardBatchIds : batchIds;
}

/** The announcements that the user may read, newest first. */
export function useAnnouncements(
  category: AnnouncementCategory | null,
  pageSize?: number,
): PagedState<Announcement> {
  const { announcements } = useServices();
  const filter = { batchIds: getReadableBatchIds(useProfile()), category };
  return usePagedSubscription(
    [filter],
    maxCount => announcements.subscribeToAnnouncements(filter, maxCount),
    pageSize,
  );
}

export function useAnnouncement(announcementId: string): LoadState<Announcement | null> {
  const { announcements } = useServices();
  return useSubscription([announcementId], () =>
    announcements.subscribeToAnnouncement(announcementId),
  );
}
