import type { ParentLink, UserProfile } from '@lamplight/domain';
import { Filter, type Firestore } from 'firebase-admin/firestore';
import { findDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { buildWardAccess } from './wards';

/** Deletes the link and withdraws the access that it gave. A missing link is not an error. */
function removeLink(firestore: Firestore, code: string): Promise<void> {
  const linkReference = firestore.doc(`parentLinks/${code}`);
  return firestore.runTransaction(async transaction => {
    const link = await findDocument<ParentLink>(linkReference, transaction);
    if (link?.status === 'active') {
      const parentReference = firestore.doc(`users/${link.parentId}`);
      const parent = await findDocument<UserProfile>(parentReference, transaction);
      if (parent !== null) {
        const wardIds = parent.wardIds.filter(wardId => wardId !== link.studentId);
        transaction.update(parentReference, await buildWardAccess(firestore, transaction, wardIds));
      }
    }
    transaction.delete(linkReference);
  });
}

export const revokeParentLink: CallableHandler<'revokeParentLink'> = ({ firestore }, { code }) =>
  removeLink(firestore, code);

/** Removes every link and code in which `userId` is the student or the parent. Idempotent. */
export async function removeUserLinks(firestore: Firestore, userId: string): Promise<void> {
  const links = await firestore
    .collection('parentLinks')
    .where(
      Filter.or(Filter.where('studentId', '==', userId), Filter.where('parentId', '==', userId)),
    )
    .select()
    .get();
  for (const { id } of links.docs) {
    await removeLink(firestore, id);
  }
  await firestore.doc(`linkCodeFailures/${userId}`).delete();
}
