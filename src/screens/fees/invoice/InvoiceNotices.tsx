import { formatRupees, type Invoice } from '@lamplight/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useSubscription } from '../../../hooks/useSubscription';
import type { Payment } from './usePayment';

const NOTICE_STYLES = {
  confirming: { tone: 'info', icon: Hourglass },
  pending: { tone: 'info', icon: Hourglass },
  failed: { tone: 'error' },
  cancelled: { tone: 'neutral' },
} as const;

interface PaymentNoticeProps {
  invoice: Invoice;
  payment: Payment;
}

/** Tells the payer what has happened and what to do next. */
export function PaymentNotice({ invoice, payment }: PaymentNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { status, orderId } = invoice;
  if (status === 'paid' || status === 'settled' || payment.isPending) {
    return null;
  }
  if (status === 'unpaid' || (payment.error && status !== 'cancelled')) {
    return <ErrorNotice error={payment.error} />;
  }
  const name = status === 'pending' && orderId === payment.submittedOrderId ? 'confirming' : status;
  return (
    <Notice
      {...NOTICE_STYLES[name]}
      title={t(`fees.notices.${name}.title`)}
      message={t(`fees.notices.${name}.message`)}
    />
  );
}

export function RefundNotices({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { invoices } = useServices();
  const state = useSubscription([invoice.id], () => invoices.subscribeToInvoiceRefunds(invoice));

  return getLoadedData(state)?.map(({ id, reason, amountPaise, isRefunded }) => (
    <Notice
      key={id}
      icon={HandCoins}
      tone={isRefunded ? 'success' : 'flagged'}
      title={t(`fees.refunds.reasons.${reason}`)}
      message={t(isRefunded ? 'fees.refunds.noticeDone' : 'fees.refunds.noticeDue', {
        amount: formatRupees(amountPaise),
      })}
    />
  ));
}
