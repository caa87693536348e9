import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createUserOutbox, type Outbox, type OutboxItem, type OutboxSender } from '../store/outbox';
import { useUserInstance } from './useUserScope';

export function useOutbox(): Outbox {
  return useUserInstance(createUserOutbox);
}

/** Returns the unsent items of `sender`, oldest first, from one queue or from all. */
export function useOutboxItems<Payload>(
  sender: OutboxSender<Payload>,
  queueId?: string,
): OutboxItem<Payload>[] {
  return useStore(
    useOutbox().itemStore,
    useShallow(({ items }) =>
      items.filter(
        (item): item is OutboxItem<Payload> =>
          item.kind === sender.kind && (queueId === undefined || item.queueId === queueId),
      ),
    ),
  );
}

/** Returns the uploaded fraction of the item's attachments. */
export function useUploadProgress({ id, attachments }: OutboxItem): number {
  const activeFraction = useStore(useOutbox().progressStore, fractions => fractions[id]);
  const uploadedCount = attachments.filter(({ url }) => url !== null).length;
  return activeFraction ?? uploadedCount / Math.max(attachments.length, 1);
}
