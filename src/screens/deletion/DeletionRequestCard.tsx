import {
  countDaysUntilDeletionDue,
  getDeletionDueAt,
  MINUTE_MS,
  type DeletionRequest,
} from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  Divider,
  Notice,
  Row,
  StatRow,
  Text,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useServerTime } from '../../hooks/useServerTime';
import { confirmAction } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';

const URGENT_DAY_COUNT = 7;

function TimeLeftBadge({ requestedAt }: { requestedAt: number }): ReactNode {
  const { t } = useTranslation();
  const dayCount = countDaysUntilDeletionDue(requestedAt, useServerTime(MINUTE_MS));
  if (dayCount < 0) {
    return <Badge tone="error" label={t('deletion.admin.daysLate', { count: -dayCount })} />;
  }
  if (dayCount === 0) {
    return <Badge tone="error" label={t('deletion.admin.dueToday')} />;
  }
  return (
    <Badge
      tone={dayCount <= URGENT_DAY_COUNT ? 'accent' : 'neutral'}
      label={t('deletion.admin.daysLeft', { count: dayCount })}
    />
  );
}

export function DeletionRequestCard({ request }: { request: DeletionRequest }): ReactNode {
  const { id: userId, name, role, deletionRequestedAt, isBlocked } = request;
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { callFunction } = useServices();
  const { formatDate } = useFormatters();

  const completeDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('deletion.admin.confirmTitle', { name }),
      message: t(`deletion.admin.confirmMessages.${role}`),
      confirmLabel: t('deletion.admin.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await callFunction('completeDeletion', { userId });
      showToast(t('deletion.admin.done'));
    }
  });
  const isUnfinished = isBlocked && !completeDeletion.isPending;
  const actionLabel = t(isUnfinished ? 'deletion.admin.resume' : 'deletion.admin.complete');

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Column gap="none" fill>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`common.roles.${role}`)}
          </Text>
        </Column>
        <TimeLeftBadge requestedAt={deletionRequestedAt} />
      </Row>
      <Divider />
      <StatRow
        stats={[
          { label: t('deletion.admin.requestedOn'), value: formatDate(deletionRequestedAt) },
          {
            label: t('deletion.admin.dueOn'),
            value: formatDate(getDeletionDueAt(deletionRequestedAt)),
          },
        ]}
      />
      {isUnfinished && <Notice tone="accent" message={t('deletion.admin.unfinished')} />}
      <Row>
        <Button
          isCompact
          variant="secondary"
          label={t('deletion.admin.view')}
          accessibilityLabel={`${t('deletion.admin.view')}: ${name}`}
          onPress={() => navigate('Person', { userId })}
        />
        <Button
          isCompact
          fill
          variant="dangerTint"
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${name}`}
          isLoading={completeDeletion.isPending}
          onPress={completeDeletion.run}
        />
      </Row>
    </Card>
  );
}
