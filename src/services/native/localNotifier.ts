import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { displayName } from '../../../app.json';
import type {
  KeyValueStorage,
  LocalNotification,
  LocalNotifier,
  NotificationPermission,
} from '../device';

const HAS_REQUESTED_KEY = 'device/hasRequestedNotificationPermission';
const CHANNEL = { id: 'default', name: displayName, importance: AndroidImportance.HIGH };

type PressData = LocalNotification['data'];

/** Call once, from the entry point: Notifee needs its background handler before React mounts. */
export function createLocalNotifier(storage: KeyValueStorage): LocalNotifier {
  const pressListeners = new Set<(data: PressData) => void>();
  // Android reports a press that opens the app both as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();
  let pendingPress: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    if (!notification || pressedIds.has(notification.id)) return;
    if (pressListeners.size === 0) {
      pendingPress = notification;
      return;
    }
    pendingPress = undefined;
    pressedIds.add(notification.id);
    pressListeners.forEach(listener => listener((notification.data ?? {}) as PressData));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getPermission() {
      const permission = toPermission(await notifee.getNotificationSettings());
      if (permission !== 'denied' || Platform.OS === 'ios') return permission;
      // Android reports DENIED before the first request too.
      return (await storage.getItem(HAS_REQUESTED_KEY)) === null ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const settings = await notifee.requestPermission();
      await storage.setItem(HAS_REQUESTED_KEY, 'true');
      return toPermission(settings);
    },

    async display({ id, title, body, data }) {
      pressedIds.delete(id);
      await notifee.displayNotification({
        id,
        title: toNotificationText(title),
        body: toNotificationText(body),
        data,
        android: {
          channelId: await notifee.createChannel(CHANNEL),
          smallIcon: 'ic_notification',
          // Without pressAction, a press does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },

    cancelAll: () => notifee.cancelAllNotifications(),

    onPress(listener) {
      pressListeners.add(listener);
      reportPress(pendingPress);
      void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      return () => pressListeners.delete(listener);
    },
  };
}

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** On Android, Notifee renders the title and body as HTML. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
