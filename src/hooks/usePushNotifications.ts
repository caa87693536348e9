import type { FeedItem } from '@lamplight/domain';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeFeedItem } from '../i18n/describeFeedItem';
import type { MainRoute } from '../navigation/getFeedItemRoute';
import type { LocalNotification } from '../services/types';
import { createPushRegistration, type PushStatus } from '../store/pushRegistration';
import { useOpenFeedItem } from './useFeedItems';
import { useFormatters } from './useFormatters';
import { useUserInstance, useUserScope } from './useUserScope';

export function usePushStatus(): PushStatus {
  return useStore(useUserInstance(createPushRegistration).statusStore, state => state.status);
}

/** No banner interrupts a test, or repeats a message of the open chat or doubt. */
function shouldSuppressBanner(item: FeedItem, route: MainRoute | undefined): boolean {
  return (
    route?.name === 'TestRunner' ||
    (route?.name === 'ChatThread' && route.params.threadId === item.refId) ||
    (route?.name === 'Doubt' && route.params.doubtId === item.refId)
  );
}

/** Registers the device, shows push messages as local notifications, and opens a pressed one. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { services, connectionStore, userId } = useUserScope();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const registration = useUserInstance(createPushRegistration);
  const isPermitted = usePushStatus() === 'granted';
  const openItem = useOpenFeedItem();

  const handleMessage = useEffectEvent((item: FeedItem) => {
    const visibleRoute = connectionStore.getState().isForeground
      ? (navigationContainer?.getCurrentRoute() as MainRoute | undefined)
      : undefined;
    // After an offline sign-out, the token still receives the previous user's messages.
    if (item.userId !== userId || shouldSuppressBanner(item, visibleRoute)) {
      return;
    }
    const { headline, title, detail } = describeFeedItem(t, formatters, item);
    services.localNotifier.display({
      id: item.id,
      title: `${headline}: ${title}`,
      body: detail,
      data: { item: JSON.stringify(item) },
    });
  });

  const handlePress = useEffectEvent((data: LocalNotification['data']) => {
    const item: FeedItem | null = JSON.parse(data.item ?? 'null');
    if (item?.userId === userId) {
      openItem(item);
    }
  });

  useEffect(() => registration.start(), [registration]);
  useEffect(() => services.localNotifier.onPress(data => handlePress(data)), [services]);
  useEffect(
    () => (isPermitted ? services.pushService.onMessage(item => handleMessage(item)) : undefined),
    [services, isPermitted],
  );
}
