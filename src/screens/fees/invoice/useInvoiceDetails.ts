import { formatReceiptNumber, type Invoice } from '@lamplight/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';

export interface InvoiceDetail {
  label: string;
  value: string;
}

/** The lines of the screen and of the shared receipt. Dates have their year, since a receipt is kept. */
export function useInvoiceDetails(invoice: Invoice): InvoiceDetail[] {
  const { t } = useTranslation();
  const { formatPattern, formatTime } = useFormatters();
  const { receiptNumber, paidAt, cancelledAt, settlement } = invoice;
  const formatFullDate = (time: number) => formatPattern(time, 'd MMM yyyy');

  const fields = [
    ['receiptNumber', receiptNumber === null ? null : formatReceiptNumber(receiptNumber)],
    ['student', invoice.studentName ?? t('fees.deletedStudent')],
    ['batch', invoice.batchName],
    ['issuedOn', formatFullDate(invoice.issuedAt)],
    ['dueOn', formatFullDate(invoice.dueAt)],
    ['paidOn', paidAt === null ? null : `${formatFullDate(paidAt)}, ${formatTime(paidAt)}`],
    ['cancelledOn', cancelledAt === null ? null : formatFullDate(cancelledAt)],
    ['paymentId', invoice.paymentId],
    ['method', settlement && t(`fees.settle.methods.${settlement.method}`)],
    ['reference', settlement?.reference],
  ] as const;
  return fields.flatMap(([name, value]) =>
    value ? [{ label: t(`fees.invoice.fields.${name}`), value }] : [],
  );
}
