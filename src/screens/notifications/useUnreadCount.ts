import { getLoadedData } from '../../hooks/loadState';
import { useSubscription } from '../../hooks/useSubscription';
import { useUserScope } from '../../hooks/useUserScope';

/** The badge shows this count as "9+". */
export const MAX_UNREAD_COUNT = 10;

/** Counts up to MAX_UNREAD_COUNT. Firestore serves every caller from one listener. */
export function useUnreadCount(): number {
  const { services, userId } = useUserScope();
  const state = useSubscription([userId], () =>
    services.notifications.subscribeToFeed(userId, 'unread', MAX_UNREAD_COUNT),
  );
  return getLoadedData(state)?.length ?? 0;
}
