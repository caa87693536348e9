import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { findDocument, listDocumentsByReference } from '../common/documents';
import type { CallableHandler } from '../common/types';

export const MAX_USER_TOKEN_COUNT = 10;

/** `pushTokens/{userId}` */
interface UserTokens {
  id: string;
  /** The most recently registered is last. */
  tokens: string[];
}

/** Returns each user's tokens, keyed by user ID. */
export async function getPushTokens(
  firestore: Firestore,
  userIds: string[],
): Promise<Map<string, string[]>> {
  const documents = await listDocumentsByReference<UserTokens>(
    firestore,
    userIds.map(userId => firestore.doc(`pushTokens/${userId}`)),
  );
  return new Map(documents.map(({ id, tokens }) => [id, tokens]));
}

export function removePushToken(
  firestore: Firestore,
  userId: string,
  token: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const reference = firestore.doc(`pushTokens/${userId}`);
    if ((await transaction.get(reference)).exists) {
      transaction.update(reference, { tokens: FieldValue.arrayRemove(token) });
    }
  });
}

/** Takes the token from its previous user, so that a shared phone serves one user at a time. */
export const registerPushToken: CallableHandler<'registerPushToken'> = (
  { firestore, caller },
  { token },
) =>
  firestore.runTransaction(async transaction => {
    const reference = firestore.doc(`pushTokens/${caller.id}`);
    const stored = await findDocument<UserTokens>(reference, transaction);
    const holders = await transaction.get(
      firestore.collection('pushTokens').where('tokens', 'array-contains', token),
    );

    for (const { ref } of holders.docs.filter(holder => holder.id !== caller.id)) {
      transaction.update(ref, { tokens: FieldValue.arrayRemove(token) });
    }
    const otherTokens = (stored?.tokens ?? []).filter(storedToken => storedToken !== token);
    transaction.set(reference, { tokens: [...otherTokens, token].slice(-MAX_USER_TOKEN_COUNT) });
  });

export const unregisterPushToken: CallableHandler<'unregisterPushToken'> = (
  { firestore, caller },
  { token },
) => removePushToken(firestore, caller.id, token);
