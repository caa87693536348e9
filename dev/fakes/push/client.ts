import { SECOND_MS, type FeedItem } from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import type { PushService } from '../../../src/services/vendors/pushService';
import type { FakeClientContext } from '../types';

const TOKEN_KEY = 'dev/pushToken';
const RETRY_DELAY_MS = 2 * SECOND_MS;

/** Receives messages by long polling, so only while the app is running. */
export function createFakePushService({ baseUrl, deviceServices }: FakeClientContext): PushService {
  const tokenListeners = new Set<(token: string) => void>();
  let tokenPromise: Promise<string> | undefined;

  async function loadToken(): Promise<string> {
    const token = (await deviceServices.storage.getItem(TOKEN_KEY)) ?? nanoid();
    await deviceServices.storage.setItem(TOKEN_KEY, token);
    return token;
  }

  function getToken(): Promise<string> {
    tokenPromise ??= loadToken();
    return tokenPromise;
  }

  async function pollMessages(listener: (item: FeedItem) => void, signal: AbortSignal) {
    const url = `${baseUrl}/devices/${await getToken()}/poll`;
    while (!signal.aborted) {
      try {
        const response = await fetch(url, { method: 'POST', signal });
        ((await response.json()) as FeedItem[]).forEach(item => listener(item));
      } catch {
        await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  }

  return {
    async register() {
      const token = await getToken();
      tokenListeners.forEach(listener => listener(token));
    },
    onToken(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    onMessage(listener) {
      const controller = new AbortController();
      pollMessages(listener, controller.signal);
      return () => controller.abort();
    },
  };
}
