import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatWaitingCount,
  MAX_WAITING_COUNT,
  WaitingWorkRow,
} from '../../components/study/WaitingWorkRow';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';

export function UngradedSubmissionsRow(): ReactNode {
  const { t } = useTranslation();
  const { assignments } = useServices();
  const { batchIds } = useProfile();
  const { formatInlineDateTime } = useFormatters();
  const state = useSubscription(['ungradedSubmissions', batchIds], () =>
    assignments.subscribeToUngradedSubmissions(batchIds, MAX_WAITING_COUNT),
  );

  return (
    <WaitingWorkRow
      state={state}
      section="submissions"
      icon={NotebookPen}
      tone="flagged"
      emptyTitle={t('assignments.review.empty.submitted.title')}
      getText={(count, { submittedAt }) => ({
        title: t('assignments.ungradedCount', { count, countText: formatWaitingCount(count) }),
        subtitle: t('material.waitingSince', { time: formatInlineDateTime(submittedAt) }),
      })}
    />
  );
}
