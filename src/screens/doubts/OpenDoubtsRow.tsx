import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatWaitingCount,
  MAX_WAITING_COUNT,
  WaitingWorkRow,
} from '../../components/study/WaitingWorkRow';
import { mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';

export function OpenDoubtsRow(): ReactNode {
  const { t } = useTranslation();
  const { doubts } = useServices();
  const { batchIds } = useProfile();
  const { formatInlineDateTime } = useFormatters();
  const state = useSubscription(['openDoubts', batchIds], () =>
    doubts.subscribeToInbox({ batchIds, status: 'open', subject: null }, MAX_WAITING_COUNT),
  );
  // A reopened doubt has waited since its follow-up.
  const waitingState = mapLoadState(state, items =>
    [...items].sort((a, b) => a.updatedAt - b.updatedAt),
  );

  return (
    <WaitingWorkRow
      state={waitingState}
      section="doubts"
      icon={MessageCircleQuestionMark}
      tone="info"
      emptyTitle={t('doubts.inbox.emptyTitle')}
      getText={(count, { updatedAt }) => ({
        title: t('doubts.inbox.openCount', { count, countText: formatWaitingCount(count) }),
        subtitle: t('material.waitingSince', { time: formatInlineDateTime(updatedAt) }),
      })}
    />
  );
}
