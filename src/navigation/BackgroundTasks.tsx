import { useAttemptSync } from '../hooks/useAttemptSync';
import { useDraftSync } from '../hooks/useDraftSync';
import { useOutboxSync } from '../hooks/useOutboxSync';
import { usePushNotifications } from '../hooks/usePushNotifications';

/** Runs the work that continues on every screen while a user is signed in. */
export function BackgroundTasks(): null {
  useAttemptSync();
  useDraftSync();
  useOutboxSync();
  usePushNotifications();
  return null;
}
