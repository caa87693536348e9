import type { Leaderboard, TestScores } from '@lamplight/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getDocument } from '../common/documents';
import { incrementInputVersion } from './inputVersion';

/** Each collection of rows, and the collection whose `studentIds` lists the owners of the rows. */
const ROW_COLLECTIONS = [
  { rowsCollection: 'testRankings', ownersCollection: 'testScores' },
  { rowsCollection: 'leaderboards', ownersCollection: 'batchSummaries' },
];

function anonymizeRow(
  firestore: Firestore,
  rowsReference: DocumentReference,
  ownersReference: DocumentReference,
  userId: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const [{ rows }, { studentIds }] = await Promise.all([
      getDocument<Pick<Leaderboard, 'rows'>>(rowsReference, transaction),
      getDocument<Pick<TestScores, 'studentIds'>>(ownersReference, transaction),
    ]);
    transaction.update(rowsReference, {
      rows: rows.map((row, index) => (studentIds[index] === userId ? { ...row, name: null } : row)),
    });
    transaction.update(ownersReference, {
      studentIds: studentIds.map(studentId => (studentId === userId ? null : studentId)),
    });
  });
}

/**
 * Removes a user's ID and name from the leaderboards. Their rows stay, so that other ranks stand.
 * Idempotent. The user's attempts and enrolments must already be deleted.
 */
export async function eraseUserFromPerformance(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  // Stops a run that has already read the user's attempts or enrolments.
  await firestore.runTransaction(async transaction =>
    incrementInputVersion(firestore, transaction),
  );

  for (const { rowsCollection, ownersCollection } of ROW_COLLECTIONS) {
    const owners = await firestore
      .collection(ownersCollection)
      .where('studentIds', 'array-contains', userId)
      .select()
      .get();
    for (const { id, ref } of owners.docs) {
      await anonymizeRow(firestore, firestore.doc(`${rowsCollection}/${id}`), ref, userId);
    }
  }

  const studentRanks = await firestore
    .collection('studentRanks')
    .where('studentId', '==', userId)
    .select()
    .get();
  await Promise.all(studentRanks.docs.map(({ ref }) => ref.delete()));
}
