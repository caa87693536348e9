import { randomInt } from 'node:crypto';
import {
  AppError,
  LINK_CODE_ALPHABET,
  LINK_CODE_EXPIRY_MS,
  LINK_CODE_LENGTH,
  MAX_STUDENT_LINK_COUNT,
  type PendingParentLink,
  type UserProfile,
} from '@lamplight/domain';
import { findDocument, type Stored } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { isActiveStudent } from './wards';

function generateLinkCode(): string {
  return Array.from({ length: LINK_CODE_LENGTH }, () =>
    LINK_CODE_ALPHABET.charAt(randomInt(LINK_CODE_ALPHABET.length)),
  ).join('');
}

export const issueLinkCode: CallableHandler<'issueLinkCode'> = (
  { firestore, getCurrentTime },
  { studentId },
) =>
  firestore.runTransaction(async transaction => {
    const student = await findDocument<UserProfile>(
      firestore.doc(`users/${studentId}`),
      transaction,
    );
    if (!isActiveStudent(student)) {
      throw new AppError('not_found', `user ${studentId} is not an active student`);
    }
    const links = await transaction.get(
      firestore.collection('parentLinks').where('studentId', '==', studentId).select(),
    );
    if (links.size >= MAX_STUDENT_LINK_COUNT) {
      throw new AppError('link_limit', `student ${studentId} already has ${links.size} links`, {
        maxCount: MAX_STUDENT_LINK_COUNT,
      });
    }

    const code = generateLinkCode();
    const createdAt = getCurrentTime();
    const link: Stored<PendingParentLink> = {
      status: 'pending',
      studentId,
      studentName: student.name,
      parentId: null,
      createdAt,
      expiresAt: createdAt + LINK_CODE_EXPIRY_MS,
    };
    transaction.create(firestore.doc(`parentLinks/${code}`), link);
    return { code, expiresAt: link.expiresAt };
  });
