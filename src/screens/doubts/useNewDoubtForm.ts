import { doubtFormSchema, matchSubject } from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAttachmentDraft } from '../../components/attachments/useAttachmentDraft';
import { usePhotoDraft, type PhotoDraft } from '../../components/attachments/usePhotoDraft';
import { useIsOnline } from '../../hooks/useAppScope';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useOutbox } from '../../hooks/useOutbox';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useProfile } from '../../hooks/useUserScope';
import type { ReviewedQuestion } from '../../navigation/routes/study';
import { doubtSender } from '../../store/outbox/studySenders';
import { showToast } from '../../store/toastStore';

type DoubtFormValues = z.infer<typeof doubtFormSchema>;

interface NewDoubtForm {
  form: UseFormReturn<DoubtFormValues, unknown, DoubtFormValues>;
  photoDraft: PhotoDraft;
  isPhotoMissing: boolean;
  submit: () => void;
}

/** Submitting hands the doubt to the outbox and leaves the screen. */
export function useNewDoubtForm(question?: ReviewedQuestion): NewDoubtForm {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { batchIds } = useProfile();
  const [doubtId] = useState(() => nanoid());
  const photoDraft = usePhotoDraft(useAttachmentDraft(), 1);
  const form = useSchemaForm<DoubtFormValues, DoubtFormValues>(doubtFormSchema, {
    // A student can review a test of a batch that they have left.
    batchId: batchIds.find(id => id === question?.batchId) ?? batchIds[0],
    subject: matchSubject(question?.subject ?? '') ?? undefined,
    text: '',
  });
  const hasPhoto = photoDraft.attachments.length > 0;
  const isPhotoMissing = !hasPhoto && !question;
  const releaseGuard = useDiscardGuard(hasPhoto || form.watch('text') !== '');

  const submit = form.handleSubmit(values => {
    if (isPhotoMissing) {
      return;
    }
    outbox.enqueue(doubtSender, {
      id: doubtId,
      attachments: photoDraft.release(),
      payload: {
        ...values,
        question: question
          ? {
              testTitle: question.testTitle,
              text: question.text,
              options: question.options,
              imageUrl: question.imageUrl,
            }
          : null,
      },
    });
    showToast(t(isOnline ? 'doubts.new.sending' : 'doubts.new.queued'));
    releaseGuard();
    navigation.goBack();
  });

  return { form, photoDraft, isPhotoMissing, submit };
}
