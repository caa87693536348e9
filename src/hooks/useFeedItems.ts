import type { FeedItem } from '@lamplight/domain';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getFeedItemRoute } from '../navigation/getFeedItemRoute';
import type { Services } from '../services/types';
import { getLoadedData } from './loadState';
import { useSubscription } from './useSubscription';
import { useUserScope } from './useUserScope';

function markRead({ notifications }: Services, item: FeedItem): void {
  // A refused write rolls back, so the item shows as unread again.
  notifications.markRead(item.id).catch(() => undefined);
}

/** Returns a function that marks an item read and opens its screen. */
export function useOpenFeedItem(): (item: FeedItem) => void {
  const navigation = useNavigation();
  const { services } = useUserScope();

  return item => {
    if (!item.read) {
      markRead(services, item);
    }
    const route = getFeedItemRoute(item);
    if (route !== null) {
      const createAction = route.name === 'Tabs' ? StackActions.popTo : StackActions.push;
      navigation.dispatch(createAction(route.name, route.params));
    }
  };
}

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isForeground = useStore(useUserScope().connectionStore, state => state.isForeground);
  return useIsFocused() && isForeground;
}

/** Marks the notifications about `refId` read while the calling screen is visible. */
export function useReadFeedItems(refId: string): void {
  const { services, userId } = useUserScope();
  const isVisible = useIsScreenVisible();
  const unreadItems = getLoadedData(
    useSubscription([userId, refId], () =>
      services.notifications.subscribeToUnreadByReference(userId, refId),
    ),
  );

  useEffect(() => {
    if (isVisible) {
      unreadItems?.forEach(item => markRead(services, item));
    }
  }, [services, isVisible, unreadItems]);
}
