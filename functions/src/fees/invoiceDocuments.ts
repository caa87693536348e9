import { AppError, isInvoiceCollected, type Invoice } from '@lamplight/domain';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

export const INVOICES_PER_TRANSACTION = 250;

export function getInvoiceReference(firestore: Firestore, invoiceId: string): DocumentReference {
  return firestore.doc(`invoices/${invoiceId}`);
}

export function queryIssue(firestore: Firestore, issueId: string): Query {
  return firestore.collection('invoices').where('issueId', '==', issueId);
}

export function assertNotCollected(invoice: Invoice): void {
  if (isInvoiceCollected(invoice)) {
    throw new AppError('invoice_already_paid', `invoice ${invoice.id} is ${invoice.status}`);
  }
}

export function assertOpen(invoice: Invoice): void {
  assertNotCollected(invoice);
  if (invoice.status === 'cancelled') {
    throw new AppError('invoice_cancelled', `invoice ${invoice.id} is cancelled`);
  }
}
