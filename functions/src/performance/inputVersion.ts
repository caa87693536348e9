import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

// A fencing token. Each change to testScores or enrolments increments it, and a run commits only
// while it has the value that the run read before its inputs. An outdated run writes nothing more.

function getVersionReference(firestore: Firestore): DocumentReference {
  return firestore.doc('performanceInputs/version');
}

export async function getInputVersion(
  firestore: Firestore,
  transaction?: Transaction,
): Promise<number> {
  const reference = getVersionReference(firestore);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.get('value') ?? 0;
}

export function incrementInputVersion(firestore: Firestore, transaction: Transaction): void {
  transaction.set(
    getVersionReference(firestore),
    { value: FieldValue.increment(1) },
    { merge: true },
  );
}

/** Call in the transaction that changes these batches' enrolments. The next sweep rebuilds them. */
export function markStandingsStale(
  firestore: Firestore,
  transaction: Transaction,
  batchIds: readonly string[],
): void {
  if (batchIds.length > 0) {
    transaction.set(
      getVersionReference(firestore),
      { value: FieldValue.increment(1), staleBatchIds: FieldValue.arrayUnion(...batchIds) },
      { merge: true },
    );
  }
}

export async function listStaleBatchIds(firestore: Firestore): Promise<string[]> {
  return (await getVersionReference(firestore).get()).get('staleBatchIds') ?? [];
}

export function markStandingsCurrent(
  firestore: Firestore,
  transaction: Transaction,
  batchId: string,
): void {
  transaction.set(
    getVersionReference(firestore),
    { staleBatchIds: FieldValue.arrayRemove(batchId) },
    { merge: true },
  );
}

export function commitIfInputUnchanged(
  firestore: Firestore,
  inputVersion: number,
  addWrites: (transaction: Transaction) => void | Promise<void>,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    if ((await getInputVersion(firestore, transaction)) === inputVersion) {
      await addWrites(transaction);
    }
  });
}
