import { useAttemptSync } from '../hooks/useAttemptSync';
import { useDraftSync } from '../hooks/useDraftSync';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useOutboxSync } from '../hooks/useOutboxSync';
import { usePushNotifications } from '../hooks/usePushNotifications';

/** Runs the work that continues on every screen while a user is signed in. */
export function BackgroundTasks(): null {
  useAttemptSync();
  useDraftSync();
  useLanguageSync();
  useOutboxSync();
  usePushNotifications();
  return null;
}
