import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentCard } from '../../components/attachments/UnsentItem';
import { useOutboxItems } from '../../hooks/useOutbox';
import { doubtReplySender } from '../../store/outbox/studySenders';

/** For lists of doubts, since a reply can fail after its author has left the thread. */
export function FailedReplies(): ReactNode {
  const { t } = useTranslation();
  return useOutboxItems(doubtReplySender)
    .filter(item => item.failure !== null)
    .map(item => (
      <UnsentCard
        key={item.id}
        item={item}
        title={item.payload.text || t('material.attachments.photo')}
        subtitle={t('doubts.thread.replyNotSent')}
      />
    ));
}
