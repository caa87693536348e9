import { formatRupees, type Refund } from '@lamplight/domain';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Card,
  CardSkeleton,
  Column,
  ItemList,
  Notice,
  PillGroup,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { usePagedSubscription } from '../../../hooks/useSubscription';
import { confirmAction } from '../../../store/dialogStore';
import { showToast } from '../../../store/toastStore';

const FILTERS = ['due', 'done'] as const;

function RefundCard({ refund }: { refund: Refund }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { callFunction } = useServices();
  const { formatDateTime } = useFormatters();
  const studentName = refund.studentName ?? t('fees.deletedStudent');
  const amount = formatRupees(refund.amountPaise);

  const markRefunded = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('fees.refunds.confirmTitle', { amount }),
      message: t('fees.refunds.confirmMessage'),
      confirmLabel: t('fees.refunds.mark'),
    });
    if (isConfirmed) {
      await callFunction('markRefunded', { paymentId: refund.id });
      showToast(t('fees.refunds.marked'));
    }
  });

  return (
    <Card>
      <Row gap="md">
        <Avatar name={studentName} />
        <Column gap="none" fill>
          <Text variant="label">{studentName}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(refund.receivedAt)}
          </Text>
        </Column>
        <Text variant="subheading">{amount}</Text>
      </Row>
      <Row justify="space-between" wrap>
        <Badge tone="flagged" label={t(`fees.refunds.reasons.${refund.reason}`)} />
        <Text variant="caption" color="textSecondary" selectable>
          {refund.id}
        </Text>
      </Row>
      <Row>
        <Button
          isCompact
          fill={refund.isRefunded}
          variant="secondary"
          label={t('fees.refunds.openInvoice')}
          onPress={() => navigate('Invoice', { invoiceId: refund.invoiceId })}
        />
        {!refund.isRefunded && (
          <Button
            isCompact
            fill
            variant="strong"
            label={t('fees.refunds.mark')}
            accessibilityLabel={`${t('fees.refunds.mark')}: ${studentName}`}
            isLoading={markRefunded.isPending}
            onPress={markRefunded.run}
          />
        )}
      </Row>
    </Card>
  );
}

export function RefundsScreen(): ReactNode {
  const { t } = useTranslation();
  const { invoices } = useServices();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('due');
  const page = usePagedSubscription([filter], maxCount =>
    invoices.subscribeToRefunds(filter === 'done', maxCount),
  );
  const hasDueRefunds = filter === 'due' && Boolean(getLoadedData(page.state)?.length);

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('fees.refunds.title')} />
          <PillGroup
            options={FILTERS.map(value => ({ value, label: t(`fees.refunds.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <ItemList
        {...page}
        header={hasDueRefunds && <Notice message={t('fees.refunds.hint')} />}
        skeleton={<CardSkeleton count={2} />}
        empty={{
          icon: HandCoins,
          title: t('fees.refunds.empty.title'),
          message: t('fees.refunds.empty.message'),
        }}
        renderItem={refund => <RefundCard key={refund.id} refund={refund} />}
      />
    </Screen>
  );
}
