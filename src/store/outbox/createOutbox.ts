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
  const activeQueueIds = new Set<string>();
  let isStarted = false;

  function updateItem(itemId: string, getChanges: (item: OutboxItem) => Partial<OutboxItem>): void {
    itemStore.setState(({ items }) => ({
      items: items.map(item => (item.id === itemId ? { ...item, ...getChanges(item) } : item)),
    }));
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
    activeQueueIds.add(item.queueId);
    try {
      await deliverItem(scope, sender, item, {
        onProgress: fraction => progressStore.setState({ [item.id]: fraction }),
        onUploaded: (uploadedIndex, url) =>
          updateItem(item.id, ({ attachments }) => ({
            attachments: attachments.map((attachment, index) =>
              index === uploadedIndex ? { ...attachment, url } : attachment,
            ),
          })),
      });
      removeItem(item.id);
    } catch (error) {
      if (connectionStore.getState().isOnline) {
        updateItem(item.id, () => ({ failure: toFailure(error) }));
      }
    }
    progressStore.setState(({ [item.id]: _fraction, ...others }) => others, true);
    activeQueueIds.delete(item.queueId);
    sendQueueHeads();
  }

  function sendQueueHeads(): void {
    if (!isStarted || !connectionStore.getState().isOnline) {
      return;
    }
    const blockedQueueIds = new Set(activeQueueIds);
    for (const item of itemStore.getState().items) {
      const sender = senders.find(({ kind }) => kind === item.kind);
      if (sender && item.failure === null && !blockedQueueIds.has(item.queueId)) {
        sendItem(item, sender);
      }
      blockedQueueIds.add(item.queueId);
    }
  }

  function handleItemsChange(): void {
    scope.unsentCountStore.setState({ outbox: itemStore.getState().items.length });
    sendQueueHeads();
  }

  function handleReconnect(): void {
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
      const { items } = itemStore.getState();
      if (!items.some(queuedItem => queuedItem.id === id)) {
        itemStore.setState({ items: [...items, item] });
      }
      return id;
    },

    start() {
      const unsubscribeFromItems = itemStore.subscribe(handleItemsChange);
      const unsubscribeFromConnection = connectionStore.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) {
          handleReconnect();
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
