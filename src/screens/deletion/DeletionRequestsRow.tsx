import { getDeletionDueAt } from '@lamplight/domain';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StateView } from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';

const MAX_COUNTED_REQUEST_COUNT = 5;

export function DeletionRequestsRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDate } = useFormatters();
  const { deletionRequests } = useServices();
  const state = useSubscription([], () =>
    deletionRequests.subscribeToRequests(MAX_COUNTED_REQUEST_COUNT),
  );

  return (
    <StateView
      isCompact
      state={state}
      empty={{
        icon: UserX,
        title: t('deletion.admin.empty.title'),
        message: t('deletion.admin.empty.message'),
      }}
    >
      {requests => (
        <ListRow
          icon={UserX}
          tone="info"
          title={t(
            requests.length < MAX_COUNTED_REQUEST_COUNT
              ? 'deletion.admin.waiting'
              : 'deletion.admin.waitingMany',
            { count: requests.length },
          )}
          subtitle={t('deletion.admin.nextDue', {
            date: formatDate(getDeletionDueAt(requests[0]!.deletionRequestedAt)),
          })}
          onPress={() => navigate('DeletionRequests')}
        />
      )}
    </StateView>
  );
}
