import {
  AppError,
  LINK_FAILURE_WINDOW_MS,
  MAX_LINK_FAILURE_COUNT,
  MAX_USER_BATCH_COUNT,
  MAX_WARD_COUNT,
  MINUTE_MS,
  type ActiveParentLink,
  type ParentLink,
  type UserProfile,
} from '@lamplight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, getDocument } from '../common/documents';
import type { CallableHandler, CallerContext } from '../common/types';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { buildWardAccess, isActiveStudent } from './wards';

/** `linkCodeFailures/{parentId}` */
interface LinkCodeFailures {
  failedAts: number[];
}

function assertNotLocked(recentFailedAts: number[], now: number): void {
  if (recentFailedAts.length >= MAX_LINK_FAILURE_COUNT) {
    const remainingMs = Math.min(...recentFailedAts) + LINK_FAILURE_WINDOW_MS - now;
    throw new AppError(
      'link_code_locked',
      `${recentFailedAts.length} codes failed within ${LINK_FAILURE_WINDOW_MS} ms`,
      { minutes: Math.ceil(remainingMs / MINUTE_MS) },
    );
  }
}

async function activateLink(
  context: CallerContext,
  transaction: Transaction,
  link: ParentLink,
  student: UserProfile,
): Promise<void> {
  const { firestore, caller, getCurrentTime } = context;
  const parentReference = firestore.doc(`users/${caller.id}`);
  const parent = await getDocument<UserProfile>(parentReference, transaction);
  if (parent.wardIds.includes(student.id)) {
    throw new AppError('ward_already_linked', `student ${student.id} is already a ward`, {
      name: student.name,
    });
  }
  const access = await buildWardAccess(firestore, transaction, [...parent.wardIds, student.id]);
  if (access.wardIds.length > MAX_WARD_COUNT || access.wardBatchIds.length > MAX_USER_BATCH_COUNT) {
    throw new AppError(
      'ward_limit',
      `a parent may have ${MAX_WARD_COUNT} wards in ${MAX_USER_BATCH_COUNT} batches, ` +
        `received ${access.wardIds.length} in ${access.wardBatchIds.length}`,
    );
  }

  transaction.update(parentReference, access);
  transaction.update(firestore.doc(`parentLinks/${link.id}`), {
    status: 'active',
    studentName: student.name,
    parentId: parent.id,
    parentName: parent.name,
    linkedAt: getCurrentTime(),
  } satisfies Partial<ActiveParentLink>);
  enqueueNotification(context, transaction, {
    id: `parent_linked_${link.id}`,
    audience: { type: 'users', userIds: [student.id] },
    content: { kind: 'parent_linked', refId: parent.id, title: parent.name },
  });
}

/** Returns the ward, or the reason to refuse `code`: a thrown error would roll back its count. */
async function linkWard(
  context: CallerContext,
  transaction: Transaction,
  code: string,
): Promise<UserProfile | AppError> {
  const { firestore, caller, getCurrentTime } = context;
  const link = await findDocument<ParentLink>(firestore.doc(`parentLinks/${code}`), transaction);
  const student =
    link &&
    (await findDocument<UserProfile>(firestore.doc(`users/${link.studentId}`), transaction));
  if (link === null || !isActiveStudent(student)) {
    return new AppError('link_code_invalid', 'code belongs to no active student');
  }
  if (link.status === 'active') {
    // The same parent repeats the request when its response was lost.
    return link.parentId === caller.id
      ? student
      : new AppError('link_code_used', 'code was redeemed by another parent');
  }
  if (getCurrentTime() >= link.expiresAt) {
    return new AppError('link_code_expired', `code expired at ${link.expiresAt}`);
  }
  await activateLink(context, transaction, link, student);
  return student;
}

export const redeemLinkCode: CallableHandler<'redeemLinkCode'> = async (context, { code }) => {
  const { firestore, caller, getCurrentTime } = context;
  const failuresReference = firestore.doc(`linkCodeFailures/${caller.id}`);

  const outcome = await firestore.runTransaction(async transaction => {
    const now = getCurrentTime();
    const failures = await findDocument<LinkCodeFailures>(failuresReference, transaction);
    const recentFailedAts = (failures?.failedAts ?? []).filter(
      failedAt => now - failedAt < LINK_FAILURE_WINDOW_MS,
    );
    assertNotLocked(recentFailedAts, now);

    const wardOrError = await linkWard(context, transaction, code);
    if (wardOrError instanceof AppError) {
      transaction.set(failuresReference, { failedAts: [...recentFailedAts, now] });
    }
    return wardOrError;
  });

  if (outcome instanceof AppError) {
    throw outcome;
  }
  return { studentId: outcome.id, studentName: outcome.name };
};
