import { createHash } from 'node:crypto';
import { MAX_FILTER_VALUE_COUNT, splitIntoChunks } from '@lamplight/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { findDocument, listDocuments } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { writeInBatches } from '../common/writeInBatches';

export const MAX_USER_TOKEN_COUNT = 10;

/** `pushTokens/{sha256(token)}`. The token is the key, so it belongs to one user at a time. */
export interface PushToken {
  userId: string;
  token: string;
  registeredAt: number;
}

export function getTokenReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.doc(`pushTokens/${createHash('sha256').update(token).digest('hex')}`);
}

export async function listPushTokens(
  firestore: Firestore,
  userIds: string[],
): Promise<PushToken[]> {
  const results = await Promise.all(
    splitIntoChunks(userIds, MAX_FILTER_VALUE_COUNT).map(chunk =>
      listDocuments<PushToken>(firestore.collection('pushTokens').where('userId', 'in', chunk)),
    ),
  );
  return results.flat();
}

export const registerPushToken: CallableHandler<'registerPushToken'> = async (
  { firestore, caller, getCurrentTime },
  { token },
) => {
  const pushToken: PushToken = { userId: caller.id, token, registeredAt: getCurrentTime() };
  await getTokenReference(firestore, token).set(pushToken);

  const userTokens = await listPushTokens(firestore, [caller.id]);
  const oldestTokens = userTokens
    .sort((left, right) => right.registeredAt - left.registeredAt)
    .slice(MAX_USER_TOKEN_COUNT);
  await writeInBatches(firestore, oldestTokens, (writeBatch, oldToken) =>
    writeBatch.delete(getTokenReference(firestore, oldToken.token)),
  );
};

export const unregisterPushToken: CallableHandler<'unregisterPushToken'> = (
  { firestore, caller },
  { token },
) =>
  firestore.runTransaction(async transaction => {
    const reference = getTokenReference(firestore, token);
    const pushToken = await findDocument<PushToken>(reference, transaction);
    if (pushToken?.userId === caller.id) {
      transaction.delete(reference);
    }
  });
