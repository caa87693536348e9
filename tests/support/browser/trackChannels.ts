import type { BrowserContext } from '@playwright/test';
import { LOOPBACK_HOST } from '../../../dev/addresses';

/**
 * The emulator never times out the Firestore channel of a closed or offline page, and runs its
 * listeners again after every later write. The returned function terminates the channels so far.
 */
export function trackChannels(context: BrowserContext): () => Promise<void> {
  const urlsBySessionId = new Map<string, URL>();
  context.on('request', request => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (sessionId !== null && request.method() === 'POST') {
      urlsBySessionId.set(sessionId, url);
    }
  });

  return async function terminateChannels() {
    const urls = [...urlsBySessionId.values()];
    urlsBySessionId.clear();
    // The emulator refuses the request, or drops the socket, for a channel that is already closed.
    await Promise.allSettled(
      urls.map(async url => {
        url.hostname = LOOPBACK_HOST;
        url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
        url.searchParams.set('TYPE', 'terminate');
        await (await fetch(url, { method: 'POST' })).text();
      }),
    );
  };
}
