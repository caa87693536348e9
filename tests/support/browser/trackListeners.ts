import type { BrowserContext } from '@playwright/test';
import { LOOPBACK_HOST } from '../../../dev/addresses';

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';
const REMOVAL_TIMEOUT_MS = 5000;

/** One WebChannel session of the Firestore SDK. */
interface Channel {
  url: URL;
  sessionId: string | null;
  /** What the page has sent, by offset. */
  messages: { addTarget?: { targetId: number }; removeTarget?: number }[];
}

function recordMessages({ messages }: Channel, formBody: string): void {
  const form = new URLSearchParams(formBody);
  for (let index = 0; index < Number(form.get('count')); index++) {
    messages[Number(form.get('ofs')) + index] = JSON.parse(form.get(`req${index}___data__`)!);
  }
}

async function removeTargets({ url, sessionId, messages }: Channel): Promise<void> {
  const targetIds = new Set<number>();
  for (const { addTarget, removeTarget } of messages) {
    if (addTarget) {
      targetIds.add(addTarget.targetId);
    } else {
      targetIds.delete(removeTarget!);
    }
  }
  const database = url.searchParams.get('database');
  const removals = [...targetIds].map(removeTarget => ({ database, removeTarget }));

  // The page's last request may not have arrived. The emulator skips the offsets that it has.
  const allMessages = [...messages, ...removals];
  const body = new URLSearchParams({ count: String(allMessages.length), ofs: '0' });
  allMessages.forEach((message, index) =>
    body.set(`req${index}___data__`, JSON.stringify(message)),
  );

  const query = new URLSearchParams({ VER: '8', SID: sessionId!, RID: '1', AID: '0' });
  const channelUrl = `http://${LOOPBACK_HOST}:${url.port}${LISTEN_PATH}?${query}`;
  const signal = AbortSignal.timeout(REMOVAL_TIMEOUT_MS);
  await (await fetch(channelUrl, { method: 'POST', body, signal })).text();
}

/** The SDK terminates a channel with a beacon, after which its listeners cannot be removed. */
function disableBeacons(): void {
  navigator.sendBeacon = () => true;
}

/**
 * The emulator keeps the listeners of a closed channel, and runs them again after every later
 * write. The returned function removes those that `context` has added so far.
 */
export async function trackListeners(context: BrowserContext): Promise<() => Promise<void>> {
  const channels: Channel[] = [];
  const findChannel = (sessionId: string | null) =>
    channels.findLast(channel => channel.sessionId === sessionId);

  await context.addInitScript(disableBeacons);
  context.on('request', request => {
    const url = new URL(request.url());
    if (url.pathname !== LISTEN_PATH) {
      return;
    }
    const sessionId = url.searchParams.get('SID');
    if (sessionId === null) {
      channels.push({ url, sessionId, messages: [] });
    }
    // A channel has no session ID until its second request.
    const channel = findChannel(sessionId) ?? findChannel(null);
    if (channel) {
      channel.sessionId = sessionId;
      recordMessages(channel, request.postData() ?? '');
    }
  });

  return async function removeListeners() {
    const openedChannels = channels.splice(0).filter(({ sessionId }) => sessionId !== null);
    // The emulator refuses or ignores the request for a channel that it has closed.
    await Promise.allSettled(openedChannels.map(removeTargets));
  };
}
