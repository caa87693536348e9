import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, ItemList, Screen, ScreenHeader } from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { deletionRequests } = useServices();
  const page = usePagedSubscription([], deletionRequests.subscribeToRequests);

  return (
    <Screen
      header={
        <ScreenHeader title={t('deletion.admin.title')} subtitle={t('deletion.admin.hint')} />
      }
    >
      <ItemList
        {...page}
        skeleton={<CardSkeleton count={2} />}
        empty={{
          icon: UserX,
          title: t('deletion.admin.empty.title'),
          message: t('deletion.admin.empty.message'),
        }}
        renderItem={request => <DeletionRequestCard key={request.id} request={request} />}
      />
    </Screen>
  );
}
