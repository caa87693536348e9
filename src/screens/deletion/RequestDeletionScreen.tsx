import { getDeletionDueAt } from '@lamplight/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useUserScope';
import { confirmAction } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import { DeletionScope } from './DeletionScope';

function RequestStatus({ requestedAt }: { requestedAt: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  if (requestedAt === null) {
    return (
      <Card gap="xs">
        <Text variant="subheading">{t('deletion.intro.title')}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('deletion.intro.message')}
        </Text>
      </Card>
    );
  }
  return (
    <Card variant="feature" gap="sm">
      <Row>
        <Badge
          icon={Hourglass}
          tone="primary"
          label={t('deletion.requested.badge', { date: formatDate(requestedAt) })}
        />
      </Row>
      <Text variant="heading" color="onFeature">
        {t('deletion.requested.title', { date: formatDate(getDeletionDueAt(requestedAt)) })}
      </Text>
      <Text variant="bodySmall" color="onFeatureSecondary">
        {t('deletion.requested.message')}
      </Text>
    </Card>
  );
}

export function RequestDeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { role, deletionRequestedAt } = useProfile();

  const requestDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('deletion.request.title'),
      message: t('deletion.request.message'),
      confirmLabel: t('deletion.request.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await callFunction('requestDeletion', {});
      showToast(t('deletion.request.done'));
    }
  });

  const withdrawRequest = useAction(async () => {
    await callFunction('withdrawDeletionRequest', {});
    showToast(t('deletion.withdraw.done'));
  });

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        deletionRequestedAt === null ? (
          <Button
            fill
            variant="danger"
            label={t('deletion.request.action')}
            isLoading={requestDeletion.isPending}
            onPress={requestDeletion.run}
          />
        ) : (
          <Button
            fill
            label={t('deletion.withdraw.action')}
            isLoading={withdrawRequest.isPending}
            onPress={withdrawRequest.run}
          />
        )
      }
    >
      <ScrollContent>
        <RequestStatus requestedAt={deletionRequestedAt} />
        <DeletionScope role={role} />
      </ScrollContent>
    </Screen>
  );
}
