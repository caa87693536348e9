import { hasErrorCode } from '@lamplight/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NotificationPermission, Unsubscribe } from '../services/types';
import type { UserScope } from './userScope';

/** `unavailable`: the institute has connected no push vendor. */
export type PushStatus = NotificationPermission | 'checking' | 'unavailable';

export interface PushRegistration {
  statusStore: StoreApi<{ status: PushStatus }>;
  /** Shows the system's permission prompt. */
  requestPermission(): Promise<void>;
  /** Keeps the status and the server's token current until the returned function is called. */
  start(): Unsubscribe;
}

export function createPushRegistration(scope: UserScope): PushRegistration {
  const { services, connectionStore, signOutTasks } = scope;
  const { pushService, localNotifier, callFunction } = services;
  const statusStore = createStore<{ status: PushStatus }>(() => ({ status: 'checking' }));
  let deviceToken: string | undefined;
  let savedToken: string | undefined;

  function saveToken(): void {
    const token = deviceToken;
    if (
      token === undefined ||
      token === savedToken ||
      statusStore.getState().status !== 'granted'
    ) {
      return;
    }
    savedToken = token;
    callFunction('registerPushToken', { token }).catch(() => {
      savedToken = undefined;
    });
  }

  async function removeToken(): Promise<void> {
    if (deviceToken !== undefined) {
      await callFunction('unregisterPushToken', { token: deviceToken });
    }
  }

  /** Runs again on each reconnect and each return to the foreground, which retries any failure. */
  async function refresh(): Promise<void> {
    const isConfigured = await pushService.register().then(
      () => true,
      error => !hasErrorCode(error, 'not_configured'),
    );
    statusStore.setState({
      status: isConfigured ? await localNotifier.getPermission() : 'unavailable',
    });
    saveToken();
  }

  return {
    statusStore,

    async requestPermission() {
      statusStore.setState({ status: await localNotifier.requestPermission() });
      saveToken();
    },

    start() {
      const unsubscribeFromTokens = pushService.onToken(token => {
        deviceToken = token;
        saveToken();
      });
      const unsubscribeFromConnection = connectionStore.subscribe(({ isForeground }) => {
        if (isForeground) {
          refresh();
        }
      });
      signOutTasks.add(removeToken);
      refresh();
      return () => {
        unsubscribeFromTokens();
        unsubscribeFromConnection();
        signOutTasks.delete(removeToken);
      };
    },
  };
}
