import { MAX_SUBMISSION_PAGE_COUNT, type StudentAssignment } from '@lamplight/domain';
import { useState } from 'react';
import { usePhotoDraft, type PhotoDraft } from '../../../components/attachments/usePhotoDraft';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useOutbox, useOutboxItems } from '../../../hooks/useOutbox';
import type { OutboxItem } from '../../../store/outbox';
import { submissionSender, type SubmissionPayload } from '../../../store/outbox/studySenders';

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
  const outbox = useOutbox();
  const [unsentItem] = useOutboxItems(submissionSender, id);
  const pageDraft = usePhotoDraft(MAX_SUBMISSION_PAGE_COUNT);
  const [isResubmitting, setIsResubmitting] = useState(false);

  const isEditing =
    !unsentItem && (submission === null || (submission.status === 'submitted' && isResubmitting));
  const draftUrls = pageDraft.attachments.map(({ url }) => url);
  const hasChanges = JSON.stringify(draftUrls) !== JSON.stringify(submission?.pageUrls);
  const canSubmit = isEditing && draftUrls.length > 0 && hasChanges;
  useDiscardGuard(canSubmit);

  function stopEditing(): void {
    pageDraft.reset();
    setIsResubmitting(false);
  }

  return {
    pageDraft,
    unsentItem,
    isEditing,
    canSubmit,
    cancelResubmission: stopEditing,

    startResubmission() {
      pageDraft.reset(submission?.pageUrls);
      setIsResubmitting(true);
    },

    submit() {
      outbox.enqueue(submissionSender, {
        queueId: id,
        attachments: pageDraft.release(),
        payload: { assignmentId: id, batchId, title },
      });
      stopEditing();
    },
  };
}
