import { MAX_SUBMISSION_PAGE_COUNT, type StudentAssignment } from '@lamplight/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createDraftEditor } from '../../../components/attachments/useAttachmentDraft';
import { usePhotoDraft, type PhotoDraft } from '../../../components/attachments/usePhotoDraft';
import { useOutbox, useOutboxItems } from '../../../hooks/useOutbox';
import { useUserInstance } from '../../../hooks/useUserScope';
import { confirmAction } from '../../../store/dialogStore';
import type { OutboxItem } from '../../../store/outbox';
import { submissionSender, type SubmissionPayload } from '../../../store/outbox/studySenders';
import { createSubmissionDrafts } from '../../../store/submissionDrafts';
import { useDraftPages, useHasNewPages } from '../useDraftPages';

export interface SubmissionForm {
  pageDraft: PhotoDraft;
  unsentItem?: OutboxItem<SubmissionPayload>;
  isEditing: boolean;
  /** The draft has pages, and they differ from the submitted ones. */
  canSubmit: boolean;
  startResubmission(): void;
  cancelResubmission(): void;
  submit(): void;
}

export function useSubmissionForm(assignment: StudentAssignment): SubmissionForm {
  const { id, batchId, title, submission } = assignment;
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [unsentItem] = useOutboxItems(submissionSender, id);
  const drafts = useUserInstance(createSubmissionDrafts);
  const draftPages = useDraftPages(id);
  const hasNewPages = useHasNewPages(id);
  const pageDraft = usePhotoDraft(
    {
      ...createDraftEditor(getPages => drafts.updatePages(id, getPages)),
      attachments: draftPages ?? [],
      release: () => drafts.releasePages(id),
    },
    MAX_SUBMISSION_PAGE_COUNT,
  );

  const isGraded = submission?.status === 'graded';
  const isEditing = !unsentItem && !isGraded && (submission === null || draftPages !== undefined);
  const draftUrls = pageDraft.attachments.map(({ url }) => url);
  const hasChanges = JSON.stringify(draftUrls) !== JSON.stringify(submission?.pageUrls);

  useEffect(() => {
    if (isGraded) {
      drafts.updatePages(id, () => undefined);
    }
  }, [drafts, id, isGraded]);

  return {
    pageDraft,
    unsentItem,
    isEditing,
    canSubmit: isEditing && draftUrls.length > 0 && hasChanges,
    startResubmission: () => pageDraft.reset(submission?.pageUrls),

    async cancelResubmission() {
      const isConfirmed =
        !hasNewPages ||
        (await confirmAction({
          title: t('common.discard.title'),
          message: t('assignments.discardPages'),
          confirmLabel: t('common.discard.confirm'),
          cancelLabel: t('common.discard.cancel'),
          isDestructive: true,
        }));
      if (isConfirmed) {
        drafts.updatePages(id, () => undefined);
      }
    },

    submit() {
      const attachments = pageDraft.release();
      // The second press of a double tap finds the draft released.
      if (attachments.length > 0) {
        outbox.enqueue(submissionSender, {
          queueId: id,
          attachments,
          payload: { assignmentId: id, batchId, title },
        });
      }
    },
  };
}
