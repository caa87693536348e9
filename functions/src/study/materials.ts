import {
  AppError,
  type Material,
  type MaterialContent,
  type MaterialNote,
  type MaterialType,
  type NotificationKind,
} from '@lamplight/domain';
import { warn } from 'firebase-functions/logger';
import { findDocument, getDocument, type Stored } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { getMediaDirectory } from '../deletion/institute';
import type { Dependencies } from '../dependencies';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { reviseNotifications, withdrawNotifications } from '../notifications/feedItems';
import { assertAuthor, assertCourseMember, assertUnchanged } from './authorization';

const MATERIAL_KINDS: NotificationKind[] = ['material_added', 'material_updated'];

function getContentFields(
  type: MaterialType,
  content: MaterialContent,
): Pick<Material, 'contentId' | 'url' | 'sizeBytes'> {
  if ('text' in content !== (type === 'note')) {
    throw new AppError('invalid_request', `content does not match type ${type}`);
  }
  return 'text' in content
    ? { contentId: content.id, url: null, sizeBytes: Buffer.byteLength(content.text) }
    : { contentId: content.id, url: content.url, sizeBytes: content.sizeBytes };
}

/** Removes by path, because `url` comes from the client and could name another user's file. */
async function removeFile({ mediaRemover }: Dependencies, material: Material): Promise<void> {
  if (material.url !== null) {
    // The change is already committed, so a leftover file must not fail the request.
    await mediaRemover
      .removeDirectory(`${getMediaDirectory(material.authorId)}materials/${material.contentId}/`)
      .catch(error => warn(`the file of material ${material.id} was not removed`, error));
  }
}

export const saveMaterial: CallableHandler<'saveMaterial'> = async (context, request) => {
  const { firestore, caller, getCurrentTime } = context;
  const { materialId, content, ...details } = request;
  const reference = firestore.doc(`materials/${materialId}`);
  assertCourseMember(caller, details.courseId);

  const previous = await firestore.runTransaction(async transaction => {
    const stored = await findDocument<Material>(reference, transaction);
    if (stored === null ? content === null : stored.isDeleted) {
      throw new AppError('not_found', `material ${materialId} does not exist`);
    }
    if (stored !== null) {
      assertAuthor(caller, stored);
      assertUnchanged(stored, details, 'courseId');
      assertUnchanged(stored, details, 'type');
    }
    const modifiedAt = getCurrentTime();
    if (content === null || content.id === stored?.contentId) {
      transaction.update(reference, { ...details, modifiedAt });
      return stored;
    }

    transaction.set(reference, {
      ...details,
      ...getContentFields(details.type, content),
      authorId: caller.id,
      updatedAt: modifiedAt,
      modifiedAt,
      isDeleted: false,
    } satisfies Stored<Material>);
    if ('text' in content) {
      const note: Stored<MaterialNote> = { courseId: details.courseId, text: content.text };
      transaction.set(firestore.doc(`materialNotes/${materialId}`), note);
    }
    enqueueNotification(context, transaction, {
      id: `material_${materialId}_${content.id}`,
      audience: { type: 'course_students', courseId: details.courseId },
      content: {
        kind: stored === null ? 'material_added' : 'material_updated',
        refId: materialId,
        title: details.title,
      },
    });
    return stored;
  });

  if (previous && content && content.id !== previous.contentId) {
    await removeFile(context, previous);
  }
  if (previous && details.title !== previous.title) {
    await reviseNotifications(context, materialId, MATERIAL_KINDS, { title: details.title });
  }
};

export const deleteMaterial: CallableHandler<'deleteMaterial'> = async (context, request) => {
  const { firestore, caller, getCurrentTime } = context;
  const reference = firestore.doc(`materials/${request.materialId}`);

  const deletedMaterial = await firestore.runTransaction(async transaction => {
    const material = await getDocument<Material>(reference, transaction);
    assertCourseMember(caller, material.courseId);
    assertAuthor(caller, material);
    transaction.update(reference, { isDeleted: true, url: null, modifiedAt: getCurrentTime() });
    transaction.delete(firestore.doc(`materialNotes/${material.id}`));
    return material;
  });
  await removeFile(context, deletedMaterial);
  await withdrawNotifications(context, deletedMaterial.id, MATERIAL_KINDS);
};
