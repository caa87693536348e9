import { splitIntoChunks } from '@lamplight/domain';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

const ITEMS_PER_BATCH = 250;

/** Commits the writes for `items` in concurrent batches. Not atomic: the writes must be idempotent. */
export async function writeInBatches<Item>(
  firestore: Firestore,
  items: readonly Item[],
  addWrites: (writeBatch: WriteBatch, item: Item) => void,
): Promise<void> {
  await Promise.all(
    splitIntoChunks(items, ITEMS_PER_BATCH).map(chunk => {
      const writeBatch = firestore.batch();
      chunk.forEach(item => addWrites(writeBatch, item));
      return writeBatch.commit();
    }),
  );
}
