import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

// A fencing token. Each change to testScores increments it, and a run commits only while it has
// the value that the run read before its inputs. An overtaken run therefore writes nothing more.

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
