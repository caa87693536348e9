import {
  AppError,
  canEditAnnouncement,
  createExcerpt,
  type Announcement,
  type CallableRequest,
  type UserProfile,
} from '@lamplight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { listBatches } from '../admin/memberships';
import { assertBatchMember } from '../common/authorization';
import { findDocument, type Stored } from '../common/documents';
import type { CallableHandler, CallerContext } from '../common/types';
import { enqueueNotification } from './enqueueNotification';
import { reviseNotifications, withdrawNotifications } from './feedItems';

function assertCanEdit(caller: UserProfile, announcement: Announcement): void {
  if (!canEditAnnouncement(caller, announcement)) {
    throw new AppError(
      'permission_denied',
      `user ${caller.id} is not the author of announcement ${announcement.id}, or has left its batches`,
    );
  }
}

async function createAnnouncement(
  context: CallerContext,
  transaction: Transaction,
  { announcementId, category, title, body, ...request }: CallableRequest<'saveAnnouncement'>,
): Promise<void> {
  const { firestore, caller, getCurrentTime } = context;
  const batchIds = [...new Set(request.batchIds)];
  const batches = await listBatches(firestore, transaction, batchIds);
  if (batches.length < batchIds.length) {
    throw new AppError('not_found', `a batch in batchIds [${batchIds.join(', ')}] does not exist`);
  }

  const announcement: Stored<Announcement> = {
    batchIds,
    batchNames: batches.map(batch => batch.name),
    category,
    title,
    body,
    authorId: caller.id,
    authorName: caller.name,
    createdAt: getCurrentTime(),
    editedAt: null,
  };
  transaction.create(firestore.doc(`announcements/${announcementId}`), announcement);
  enqueueNotification(context, transaction, {
    id: `announcement_posted_${announcementId}`,
    audience: { type: 'batch_members', batchIds, excludedUserId: caller.id },
    content: {
      kind: 'announcement_posted',
      refId: announcementId,
      title,
      body: createExcerpt(body),
    },
  });
}

/** Posts an announcement, or edits the text and category of one. Its batches never change. */
export const saveAnnouncement: CallableHandler<'saveAnnouncement'> = async (context, request) => {
  const { firestore, caller, getCurrentTime } = context;
  const { announcementId, category, title, body } = request;
  const reference = firestore.doc(`announcements/${announcementId}`);

  const isExisting = await firestore.runTransaction(async transaction => {
    const stored = await findDocument<Announcement>(reference, transaction);
    if (stored === null) {
      if (caller.role === 'teacher') {
        request.batchIds.forEach(batchId => assertBatchMember(caller, batchId));
      }
      await createAnnouncement(context, transaction, request);
      return false;
    }
    assertCanEdit(caller, stored);
    if (stored.category !== category || stored.title !== title || stored.body !== body) {
      transaction.update(reference, { category, title, body, editedAt: getCurrentTime() });
    }
    return true;
  });

  if (isExisting) {
    await reviseNotifications(context, announcementId, ['announcement_posted'], {
      title,
      body: createExcerpt(body),
    });
  }
};

/** For the author, and for any admin. */
export const deleteAnnouncement: CallableHandler<'deleteAnnouncement'> = async (
  context,
  { announcementId },
) => {
  const reference = context.firestore.doc(`announcements/${announcementId}`);
  const announcement = await findDocument<Announcement>(reference);
  if (announcement === null) {
    return;
  }
  if (context.caller.role !== 'admin') {
    assertCanEdit(context.caller, announcement);
  }
  // The announcement goes last, so that a retry after a failure completes the work.
  await withdrawNotifications(context, announcementId, ['announcement_posted']);
  await reference.delete();
};
