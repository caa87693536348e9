import { SECOND_MS } from '@lamplight/domain';
import type { LocalNotification, LocalNotifier } from '../../../src/services/device';
import type { PermissionStore } from './permissions';

const BANNER_DURATION_MS = 8 * SECOND_MS;

/** Shows the latest notification as a heads-up banner. */
export function createLocalNotifier(permissions: PermissionStore): LocalNotifier {
  const pressListeners = new Set<(data: LocalNotification['data']) => void>();
  let currentBanner: HTMLElement | undefined;

  return {
    getPermission: async () => permissions.getStatus('notifications'),
    requestPermission: async () => permissions.requestPermission('notifications'),

    async display(notification) {
      if (permissions.getStatus('notifications') !== 'granted') return;

      const banner = createBanner(notification);
      banner.onclick = () => {
        banner.remove();
        pressListeners.forEach(listener => listener(notification.data));
      };
      currentBanner?.remove();
      currentBanner = document.body.appendChild(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    },

    cancelAll: async () => currentBanner?.remove(),

    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}

function createBanner({ title, body }: LocalNotification): HTMLElement {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.dataset.testid = 'system-notification';
  banner.append(heading, body);
  return banner;
}
