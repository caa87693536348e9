import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentCard } from '../../../components/attachments/UnsentItem';
import type { OutboxItem } from '../../../store/outbox';
import type { SubmissionPayload } from '../../../store/outbox/studySenders';

export function UnsentSubmission({ item }: { item: OutboxItem<SubmissionPayload> }): ReactNode {
  const { t } = useTranslation();
  const uploadedCount = item.attachments.filter(({ url }) => url !== null).length;
  return (
    <UnsentCard
      item={item}
      title={item.payload.title}
      subtitle={t('assignments.notSubmittedYet', { uploadedCount, count: item.attachments.length })}
    />
  );
}
