import { AppError, type ErrorCode } from '@lamplight/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useAppScope';
import { useOutbox, useUploadProgress } from '../../hooks/useOutbox';
import { translateError } from '../../i18n/translateError';
import { confirmAction } from '../../store/dialogStore';
import type { OutboxFailure, OutboxItem } from '../../store/outbox';
import { IconLabel } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconCircle } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** Every later attempt fails in the same way. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['submission_graded', 'not_found'];

function useConfirmedDiscard(itemId: string): () => Promise<void> {
  const { t } = useTranslation();
  const outbox = useOutbox();

  return async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('material.unsent.discardTitle'),
      message: t('material.unsent.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      outbox.discard(itemId);
    }
  };
}

function FailureActions({
  itemId,
  failure,
}: {
  itemId: string;
  failure: OutboxFailure;
}): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const confirmDiscard = useConfirmedDiscard(itemId);

  return (
    <Column gap="sm">
      <Text variant="bodySmall" color="error" role="alert">
        {translateError(t, new AppError(failure.code, 'not sent', failure.details))}
      </Text>
      <Row>
        <Button
          fill
          variant="secondary"
          isCompact
          label={t('common.discard.confirm')}
          onPress={confirmDiscard}
        />
        {!PERMANENT_ERROR_CODES.includes(failure.code) && (
          <Button
            fill
            variant="strong"
            isCompact
            icon={RotateCw}
            label={t('common.retry')}
            onPress={() => outbox.retry(itemId)}
          />
        )}
      </Row>
    </Column>
  );
}

/** An outbox item's progress, its wait for a connection, or its failure with Retry and Discard. */
export function UnsentStatus({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const fraction = useUploadProgress(item);

  if (item.failure) {
    return <FailureActions itemId={item.id} failure={item.failure} />;
  }
  if (!isOnline) {
    return <IconLabel icon={Clock} label={t('material.unsent.waiting')} />;
  }
  if (item.attachments.length === 0) {
    return <IconLabel icon={Clock} label={t('material.unsent.sending')} />;
  }
  const label = t('material.unsent.uploading', { percentage: Math.round(fraction * 100) });
  return (
    <Column gap="xs">
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

interface UnsentCardProps {
  item: OutboxItem;
  title: string;
  subtitle: string;
}

export function UnsentCard({ item, title, subtitle }: UnsentCardProps): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmedDiscard(item.id);
  // The write starts after the last upload, and cannot be taken back.
  const canCancel = item.failure === null && item.attachments.some(({ url }) => url === null);

  return (
    <Card>
      <Row gap="md">
        <IconCircle
          icon={item.failure ? CircleAlert : CloudUpload}
          tone={item.failure ? 'error' : 'accent'}
        />
        <Column gap="none" fill>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {canCancel && (
          <IconButton
            icon={X}
            shape="plain"
            accessibilityLabel={t('material.unsent.cancel', { title })}
            onPress={confirmDiscard}
          />
        )}
      </Row>
      <UnsentStatus item={item} />
    </Card>
  );
}
