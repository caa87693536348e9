import {
  COLLECTED_INVOICE_STATUSES,
  OPEN_INVOICE_STATUSES,
  type Invoice,
  type Refund,
} from '@lamplight/domain';
import {
  collection,
  count,
  doc,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  sum,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { createConstantSubscription, type Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { subscribeToDocument, subscribeToQuery } from './reads';

const MAX_INVOICE_REFUND_COUNT = 10;

/** Open invoices come by due date, and the others latest first. `paid` includes settled ones. */
export type InvoiceFilter = 'due' | 'paid' | 'cancelled';

export interface AmountTotal {
  count: number;
  amountPaise: number;
}

export interface InvoiceService {
  subscribeToInvoice(invoiceId: string): Subscription<Invoice | null>;
  subscribeToStudentInvoices(
    studentIds: string[],
    filter: InvoiceFilter,
    maxCount: number,
  ): Subscription<Invoice[]>;
  subscribeToInvoiceRefunds(invoice: Pick<Invoice, 'id' | 'studentId'>): Subscription<Refund[]>;

  // For admins. A total costs one read for each 1,000 documents that it covers.
  subscribeToAllInvoices(filter: InvoiceFilter, maxCount: number): Subscription<Invoice[]>;
  subscribeToOverdueInvoices(dueBefore: number, maxCount: number): Subscription<Invoice[]>;
  subscribeToRefunds(isRefunded: boolean, maxCount: number): Subscription<Refund[]>;
  fetchDueTotal(): Promise<AmountTotal>;
  fetchOverdueTotal(dueBefore: number): Promise<AmountTotal>;
  fetchCollectedTotal(paidSince: number): Promise<AmountTotal>;
  fetchRefundTotal(): Promise<AmountTotal>;
}

const IS_OPEN = where('status', 'in', OPEN_INVOICE_STATUSES);
const IS_COLLECTED = where('status', 'in', COLLECTED_INVOICE_STATUSES);

const FILTER_CONSTRAINTS: Record<InvoiceFilter, QueryConstraint[]> = {
  due: [IS_OPEN, orderBy('dueAt')],
  paid: [IS_COLLECTED, orderBy('paidAt', 'desc')],
  cancelled: [where('status', '==', 'cancelled'), orderBy('cancelledAt', 'desc')],
};

async function fetchTotal(totalledQuery: Query): Promise<AmountTotal> {
  const snapshot = await mapErrors(
    getAggregateFromServer(totalledQuery, { count: count(), amountPaise: sum('amountPaise') }),
  );
  return snapshot.data();
}

export function createInvoiceService({ firestore }: FirebaseClient): InvoiceService {
  const invoices = collection(firestore, 'invoices');
  const refunds = collection(firestore, 'refunds');

  return {
    subscribeToInvoice: invoiceId => subscribeToDocument(doc(invoices, invoiceId)),

    subscribeToStudentInvoices: (studentIds, filter, maxCount) =>
      studentIds.length === 0
        ? createConstantSubscription([])
        : subscribeToQuery(
            query(
              invoices,
              where('studentId', 'in', studentIds),
              ...FILTER_CONSTRAINTS[filter],
              limit(maxCount),
            ),
          ),

    // The studentId filter lets the rules prove the query.
    subscribeToInvoiceRefunds: ({ id, studentId }) =>
      subscribeToQuery(
        query(
          refunds,
          where('invoiceId', '==', id),
          where('studentId', '==', studentId),
          limit(MAX_INVOICE_REFUND_COUNT),
        ),
      ),

    subscribeToAllInvoices: (filter, maxCount) =>
      subscribeToQuery(query(invoices, ...FILTER_CONSTRAINTS[filter], limit(maxCount))),

    subscribeToOverdueInvoices: (dueBefore, maxCount) =>
      subscribeToQuery(
        query(invoices, where('dueAt', '<', dueBefore), ...FILTER_CONSTRAINTS.due, limit(maxCount)),
      ),

    subscribeToRefunds: (isRefunded, maxCount) =>
      subscribeToQuery(
        query(
          refunds,
          where('isRefunded', '==', isRefunded),
          orderBy('receivedAt', 'desc'),
          limit(maxCount),
        ),
      ),

    fetchDueTotal: () => fetchTotal(query(invoices, IS_OPEN)),

    fetchOverdueTotal: dueBefore =>
      fetchTotal(query(invoices, IS_OPEN, where('dueAt', '<', dueBefore))),

    fetchCollectedTotal: paidSince =>
      fetchTotal(query(invoices, IS_COLLECTED, where('paidAt', '>=', paidSince))),

    fetchRefundTotal: () => fetchTotal(query(refunds, where('isRefunded', '==', false))),
  };
}
