import {
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query as refineQuery,
  where,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import { createConstantSubscription, type Subscription } from '../subscription';
import { mapErrors, toAppError } from './errors';

/** Adds `id`, and converts top-level server timestamps to epoch milliseconds. */
export function toDocument<Document>(snapshot: DocumentSnapshot): Document {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }) ?? {}).map(
    ([key, value]) => [key, value instanceof Timestamp ? value.toMillis() : value],
  );
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

// Offline, an uncached read succeeds as empty or partial. A subscription therefore emits nothing
// until the server has answered once, and a one-shot read rejects with `offline`.

export function subscribeToDocument<Document>(
  reference: DocumentReference,
): Subscription<Document | null> {
  return observer =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      snapshot => {
        if (snapshot.exists()) {
          observer.onData(toDocument<Document>(snapshot));
        } else if (!snapshot.metadata.fromCache) {
          observer.onData(null);
        }
      },
      error => observer.onError(toAppError(error)),
    );
}

export function subscribeToQuery<Document>(query: Query): Subscription<Document[]> {
  return observer => {
    let hasServerResult = false;
    return onSnapshot(
      query,
      { includeMetadataChanges: true },
      snapshot => {
        const shouldEmit = hasServerResult
          ? snapshot.docChanges().length > 0
          : !snapshot.metadata.fromCache;
        if (shouldEmit) {
          hasServerResult = true;
          observer.onData(snapshot.docs.map(toDocument<Document>));
        }
      },
      error => observer.onError(toAppError(error)),
    );
  };
}

/** Limits `query` to these batches. An `in` filter throws for a user who has none. */
export function subscribeInBatches<Document>(
  query: Query,
  batchIds: string[],
): Subscription<Document[]> {
  return batchIds.length === 0
    ? createConstantSubscription([])
    : subscribeToQuery(refineQuery(query, where('batchId', 'in', batchIds)));
}

export async function fetchDocument<Document>(
  reference: DocumentReference,
): Promise<Document | null> {
  const snapshot = await mapErrors(getDocFromServer(reference));
  return snapshot.exists() ? toDocument<Document>(snapshot) : null;
}

export async function fetchDocuments<Document>(query: Query): Promise<Document[]> {
  const snapshot = await mapErrors(getDocsFromServer(query));
  return snapshot.docs.map(toDocument<Document>);
}
