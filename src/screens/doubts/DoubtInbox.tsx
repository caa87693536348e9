import { DOUBT_STATUSES, type DoubtStatus, type DoubtSubject } from '@lamplight/domain';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList, PillRow, type EmptyStateProps } from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useOwnBatches } from '../../hooks/useOwnBatches';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import { DoubtCard, DoubtCardSkeleton } from './DoubtCard';
import { listSubjectOptions } from './doubtText';
import { FailedReplies } from './FailedReplies';
import { FilterPill } from './FilterPill';

export function DoubtInbox(): ReactNode {
  const { t } = useTranslation();
  const { doubts } = useServices();
  const { batchIds } = useProfile();
  const batches = useOwnBatches();
  const [status, setStatus] = useState<DoubtStatus>('open');
  const [batchId, setBatchId] = useState<string | null>(null);
  const [subject, setSubject] = useState<DoubtSubject | null>(null);

  const filter = { batchIds: batchId === null ? batchIds : [batchId], status, subject };
  const page = usePagedSubscription(['doubtInbox', filter], maxCount =>
    doubts.subscribeToInbox(filter, maxCount),
  );

  function clearFilters(): void {
    setStatus('open');
    setBatchId(null);
    setSubject(null);
  }

  const empty: EmptyStateProps =
    status === 'open' && batchId === null && subject === null
      ? {
          icon: CircleCheckBig,
          tone: 'success',
          title: t('doubts.inbox.emptyTitle'),
          message: t('doubts.inbox.emptyMessage'),
        }
      : {
          icon: SearchX,
          title: t('doubts.inbox.noMatchTitle'),
          message: t('doubts.inbox.noMatchMessage'),
          action: { label: t('doubts.inbox.clearFilters'), onPress: clearFilters },
        };

  return (
    <ItemList
      {...page}
      empty={empty}
      skeleton={<DoubtCardSkeleton />}
      header={
        <>
          <PillRow>
            <FilterPill
              title={t('doubts.inbox.status')}
              options={DOUBT_STATUSES.map(value => ({
                value,
                label: t(`doubts.statuses.${value}`),
              }))}
              value={status}
              onChange={setStatus}
            />
            <FilterPill
              title={t('doubts.subject')}
              options={[
                { value: null, label: t('doubts.inbox.allSubjects') },
                ...listSubjectOptions(t),
              ]}
              value={subject}
              onChange={setSubject}
            />
            {batches.length > 1 && (
              <FilterPill
                title={t('common.batch')}
                options={[
                  { value: null, label: t('doubts.inbox.allBatches') },
                  ...batches.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={batchId}
                onChange={setBatchId}
              />
            )}
          </PillRow>
          <FailedReplies />
        </>
      }
      renderItem={doubt => (
        <DoubtCard
          doubt={doubt}
          byline={[doubt.studentName, batches.find(({ id }) => id === doubt.batchId)?.name]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
    />
  );
}
