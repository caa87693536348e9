import {
  isInvoiceOpen,
  isInvoiceOverdue,
  MINUTE_MS,
  type Invoice,
  type InvoiceStatus,
} from '@lamplight/domain';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useTranslation } from 'react-i18next';
import type { IconType } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';
import type { Tone } from '../../theme';

type DisplayStatus = InvoiceStatus | 'overdue';

const STATUS_STYLES: Record<DisplayStatus, { icon: IconType; tone: Tone }> = {
  unpaid: { icon: ReceiptIndianRupee, tone: 'accent' },
  overdue: { icon: ReceiptIndianRupee, tone: 'error' },
  pending: { icon: Hourglass, tone: 'info' },
  failed: { icon: CircleAlert, tone: 'error' },
  paid: { icon: CircleCheck, tone: 'success' },
  settled: { icon: CircleCheck, tone: 'success' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

interface InvoiceLabels {
  displayStatus: DisplayStatus;
  icon: IconType;
  tone: Tone;
  statusText: string;
  /** When it is or was due, or when it was paid or cancelled. */
  dateText: string;
  studentName: string;
}

export function useInvoiceLabels(invoice: Invoice): InvoiceLabels {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOverdue = isInvoiceOverdue(invoice, useServerTime(MINUTE_MS));
  const { status, dueAt, paidAt, cancelledAt } = invoice;
  const displayStatus = status === 'unpaid' && isOverdue ? 'overdue' : status;

  const openDateKind = isOverdue ? 'overdue' : 'due';
  const closedDateKind = status === 'cancelled' ? 'cancelled' : 'paid';
  const dateKind = isInvoiceOpen(invoice) ? openDateKind : closedDateKind;
  return {
    ...STATUS_STYLES[displayStatus],
    displayStatus,
    statusText: t(`fees.statuses.${displayStatus}`),
    dateText: t(`fees.dates.${dateKind}`, { date: formatDate(paidAt ?? cancelledAt ?? dueAt) }),
    studentName: invoice.studentName ?? t('fees.deletedStudent'),
  };
}
