import { AppError } from '@lamplight/domain';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

// A stored document has no `id` field. Readers add it from the document's path.

export type Stored<Document> = Omit<Document, 'id'>;

export function toDocument<Document>(snapshot: DocumentSnapshot): Document {
  return { ...snapshot.data(), id: snapshot.id } as Document;
}

export async function findDocument<Document>(
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<Document | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? toDocument<Document>(snapshot) : null;
}

/** Throws `not_found` when the document does not exist. */
export async function getDocument<Document>(
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<Document> {
  const foundDocument = await findDocument<Document>(reference, transaction);
  if (foundDocument === null) {
    throw new AppError('not_found', `document ${reference.path} does not exist`);
  }
  return foundDocument;
}

export async function listDocuments<Document>(
  query: Query,
  transaction?: Transaction,
): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(toDocument<Document>);
}

/** Reads the documents in one request, and omits those that do not exist. */
export async function listDocumentsByReference<Document>(
  reader: Firestore | Transaction,
  references: DocumentReference[],
): Promise<Document[]> {
  if (references.length === 0) {
    return [];
  }
  const snapshots: DocumentSnapshot[] = await reader.getAll(...references);
  return snapshots.filter(snapshot => snapshot.exists).map(toDocument<Document>);
}
