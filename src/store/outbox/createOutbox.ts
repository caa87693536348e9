import { AppError, type ErrorCode } from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../services/types';
import { createPersistedStore } from '../persistedStore';
import type { UserScope } from '../userScope';
import { deliverItem } from './deliverItem';
import type { Attachment, OutboxFailure, OutboxItem, OutboxSender } from './types';

/** A request can fail before the phone reports that its connection is gone. */
const CONNECTION_ERROR_CODES: ErrorCode[] = ['offline', 'timeout', 'upload_failed'];

export interface Outbox {
  /** Oldest first. An item leaves when the server has accepted it. */
  itemStore: StoreApi<{ items: OutboxItem[] }>;
  /** The upload progress of each item in flight, by item ID. */
  progressStore: StoreApi<Record<string, number>>;
  /** Owns the attachments' local files from now on, and returns the ID. Ignores a queued `id`. */
  enqueue<Payload>(
    sender: OutboxSender<Payload>,
    options: { payload: Payload; id?: string; queueId?: string; attachments?: Attachment[] },
  ): string;
  retry(itemId: string): void;
  /** Also cancels an item that is uploading. A write that has started still completes. */
  discard(itemId: string): void;
  /** Sends items until the returned function is called. */
  start(): Unsubscribe;
}

function toFailure(error: unknown): OutboxFailure {
  return error instanceof AppError
    ? { code: error.code, details: error.details }
    : { code: 'unknown', details: {} };
}

export function createOutbox(scope: UserScope, senders: OutboxSender<unknown>[]): Outbox {
  const { connectionStore, services } = scope;
  const itemStore = createPersistedStore<{ items: OutboxItem[] }>(scope.storage, {
    name: 'outbox',
    version: 1,
    initialState: { items: [] },
  });
  const progressStore = createStore<Record<string, number>>(() => ({}));
  const activeItemIds = new Set<string>();
  let isStarted = false;

  function updateItem(itemId: string, getChanges: (item: OutboxItem) => Partial<OutboxItem>): void {
    itemStore.setState(({ items }) => ({
      items: items.map(item => (item.id === itemId ? { ...item, ...getChanges(item) } : item)),
    }));
  }

  function isQueued(itemId: string): boolean {
    return itemStore.getState().items.some(item => item.id === itemId);
  }

  function retry(itemId: string): void {
    updateItem(itemId, () => ({ failure: null }));
  }

  function removeItem(itemId: string): void {
    const { items } = itemStore.getState();
    const attachments = items.find(item => item.id === itemId)?.attachments ?? [];
    itemStore.setState({ items: items.filter(item => item.id !== itemId) });
    Promise.allSettled(attachments.map(({ file }) => file && services.fileStore.remove(file.path)));
  }

  async function sendItem(item: OutboxItem, sender: OutboxSender<unknown>): Promise<void> {
    activeItemIds.add(item.id);
    try {
      const isSent = await deliverItem(scope, sender, item, {
        // After sign-out, the write would carry the next user's credentials.
        isCancelled: () => !isStarted || !isQueued(item.id),
        onProgress: fraction => progressStore.setState({ [item.id]: fraction }),
        onUploaded: (uploadedIndex, url) =>
          updateItem(item.id, ({ attachments }) => ({
            attachments: attachments.map((attachment, index) =>
              index === uploadedIndex ? { ...attachment, url } : attachment,
            ),
          })),
      });
      if (isSent) {
        removeItem(item.id);
      }
    } catch (error) {
      if (connectionStore.getState().isOnline) {
        updateItem(item.id, () => ({ failure: toFailure(error) }));
      }
    }
    progressStore.setState(({ [item.id]: _fraction, ...others }) => others, true);
    activeItemIds.delete(item.id);
    sendQueueHeads();
  }

  function sendQueueHeads(): void {
    if (!isStarted || !connectionStore.getState().isOnline) {
      return;
    }
    const blockedQueueIds = new Set<string>();
    for (const item of itemStore.getState().items) {
      const sender = senders.find(({ kind }) => kind === item.kind);
      const isWaiting = item.failure === null && !activeItemIds.has(item.id);
      if (sender && isWaiting && !blockedQueueIds.has(item.queueId)) {
        sendItem(item, sender);
      }
      blockedQueueIds.add(item.queueId);
    }
  }

  function handleItemsChange(): void {
    scope.unsentCountStore.setState({ outbox: itemStore.getState().items.length });
    sendQueueHeads();
  }

  function retryInterruptedItems(): void {
    itemStore
      .getState()
      .items.filter(({ failure }) => failure && CONNECTION_ERROR_CODES.includes(failure.code))
      .forEach(item => retry(item.id));
    sendQueueHeads();
  }

  return {
    itemStore,
    progressStore,
    retry,
    discard: removeItem,

    enqueue({ kind }, { payload, id = nanoid(), queueId = id, attachments = [] }) {
      const createdAt = scope.serverClock.getTime();
      const item = { id, kind, queueId, payload, attachments, createdAt, failure: null };
      if (!isQueued(id)) {
        itemStore.setState(({ items }) => ({ items: [...items, item] }));
      }
      return id;
    },

    start() {
      const unsubscribeFromItems = itemStore.subscribe(handleItemsChange);
      const unsubscribeFromConnection = connectionStore.subscribe((state, previousState) => {
        const hasReconnected = state.isOnline && !previousState.isOnline;
        // A phone suspends the uploads of an app in the background, so they time out.
        const hasResumed = state.isForeground && !previousState.isForeground;
        if (hasReconnected || hasResumed) {
          retryInterruptedItems();
        }
      });
      isStarted = true;
      handleItemsChange();
      return () => {
        isStarted = false;
        unsubscribeFromItems();
        unsubscribeFromConnection();
      };
    },
  };
}
