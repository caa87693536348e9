import { SECOND_MS } from '@lamplight/domain';
import type { LocalFile } from '../../services/types';
import type { UserScope } from '../userScope';
import { runWithIdleTimeout } from './runWithIdleTimeout';
import type { OutboxItem, OutboxSender } from './types';

export const UPLOAD_IDLE_TIMEOUT_MS = 60 * SECOND_MS;
export const WRITE_TIMEOUT_MS = 30 * SECOND_MS;

interface DeliveryListener {
  /** `fraction` covers all of the item's attachments. */
  onProgress(fraction: number): void;
  onUploaded(attachmentIndex: number, url: string): void;
  /** Checked after each upload, which cannot be aborted. */
  isCancelled(): boolean;
}

/** The path is the same on every attempt, so a repeated upload replaces the earlier one. */
function getMediaPath(userId: string, item: OutboxItem, file: LocalFile): string {
  return `users/${userId}/${item.kind}/${item.id}/${file.path.split('/').pop()}`;
}

/** Uploads the attachments that have no URL yet, then writes the item. Returns false if cancelled. */
export async function deliverItem(
  scope: UserScope,
  sender: OutboxSender<unknown>,
  item: OutboxItem,
  listener: DeliveryListener,
): Promise<boolean> {
  function uploadFile(file: LocalFile, index: number): Promise<string> {
    return runWithIdleTimeout(UPLOAD_IDLE_TIMEOUT_MS, resetTimeout =>
      scope.services.mediaStore.upload(file, getMediaPath(scope.userId, item, file), fraction => {
        resetTimeout();
        listener.onProgress((index + fraction) / item.attachments.length);
      }),
    );
  }

  const urls: string[] = [];
  for (const [index, attachment] of item.attachments.entries()) {
    if (attachment.url === null) {
      const url = await uploadFile(attachment.file, index);
      if (listener.isCancelled()) {
        return false;
      }
      listener.onUploaded(index, url);
      urls.push(url);
    } else {
      urls.push(attachment.url);
    }
  }
  await runWithIdleTimeout(WRITE_TIMEOUT_MS, () =>
    sender.send({ id: item.id, payload: item.payload, urls }, scope),
  );
  return true;
}
