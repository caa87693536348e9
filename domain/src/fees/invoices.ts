import { DAY_MS, getIndiaDayStart, toIndiaDate } from '../time';
import type { Invoice, InvoiceStatus } from './types';

const RECEIPT_NUMBER_LENGTH = 6;

/** An open invoice is still owed: it can be paid, settled or cancelled. */
export const OPEN_INVOICE_STATUSES: readonly InvoiceStatus[] = ['unpaid', 'pending', 'failed'];

export function isInvoiceOpen({ status }: Pick<Invoice, 'status'>): boolean {
  return OPEN_INVOICE_STATUSES.includes(status);
}

/** The institute has received the money, and the invoice has a receipt. */
export const COLLECTED_INVOICE_STATUSES: readonly InvoiceStatus[] = ['paid', 'settled'];

export function isInvoiceCollected({ status }: Pick<Invoice, 'status'>): boolean {
  return COLLECTED_INVOICE_STATUSES.includes(status);
}

export function isInvoiceOverdue(
  invoice: Pick<Invoice, 'status' | 'dueAt'>,
  currentTime: number,
): boolean {
  return isInvoiceOpen(invoice) && invoice.dueAt < currentTime;
}

export function getInvoiceId(issueId: string, studentId: string): string {
  return `${issueId}_${studentId}`;
}

/** An invoice is on time throughout its due date. */
export function getDueDayEnd(time: number): number {
  return getIndiaDayStart(time) + DAY_MS - 1;
}

export function formatReceiptNumber(receiptNumber: number): string {
  return String(receiptNumber).padStart(RECEIPT_NUMBER_LENGTH, '0');
}

/** The start of the period whose collections the admin sees. */
export function getIndiaMonthStart(time: number): number {
  return getIndiaDayStart(time) - (toIndiaDate(time).getDate() - 1) * DAY_MS;
}
