import type { DocumentData, Query } from 'firebase-admin/firestore';
import { writeInBatches } from '../common/writeInBatches';

export async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(query.firestore, docs, (writeBatch, { ref }) => writeBatch.delete(ref));
}

export async function updateMatches(query: Query, changes: DocumentData): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(query.firestore, docs, (writeBatch, { ref }) =>
    writeBatch.update(ref, changes),
  );
}
