import { isInvoiceOpen, splitIntoChunks, sumValues, type Invoice } from '@lamplight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocument, listDocumentsByReference } from '../common/documents';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';
import {
  assertNotCollected,
  getInvoiceReference,
  INVOICES_PER_TRANSACTION,
  queryIssue,
} from './invoiceDocuments';

/** Returns the number of invoices that it cancelled. */
function cancelOpenInvoices(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  invoices: Invoice[],
): number {
  const openInvoices = invoices.filter(isInvoiceOpen);
  for (const { id } of openInvoices) {
    transaction.update(getInvoiceReference(firestore, id), {
      status: 'cancelled',
      cancelledAt: getCurrentTime(),
    } satisfies Partial<Invoice>);
  }
  return openInvoices.length;
}

export const cancelInvoice: CallableHandler<'cancelInvoice'> = (context, { invoiceId }) =>
  context.firestore.runTransaction(async transaction => {
    const reference = getInvoiceReference(context.firestore, invoiceId);
    const invoice = await getDocument<Invoice>(reference, transaction);
    assertNotCollected(invoice);
    cancelOpenInvoices(context, transaction, [invoice]);
  });

/** Cancels the invoices that were issued together, apart from those that are collected. */
export const cancelIssue: CallableHandler<'cancelIssue'> = async (context, { issueId }) => {
  const { firestore } = context;
  const { docs } = await queryIssue(firestore, issueId).select().get();
  const references = docs.map(snapshot => snapshot.ref);
  const cancelledCounts = await Promise.all(
    splitIntoChunks(references, INVOICES_PER_TRANSACTION).map(chunk =>
      firestore.runTransaction(async transaction => {
        const invoices = await listDocumentsByReference<Invoice>(transaction, chunk);
        return cancelOpenInvoices(context, transaction, invoices);
      }),
    ),
  );
  return { cancelledCount: sumValues(cancelledCounts) };
};
