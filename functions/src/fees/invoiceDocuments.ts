import { AppError, type Invoice } from '@lamplight/domain';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

export const INVOICES_PER_TRANSACTION = 250;

export function getInvoiceReference(firestore: Firestore, invoiceId: string): DocumentReference {
  return firestore.doc(`invoices/${invoiceId}`);
}

export function queryIssue(firestore: Firestore, issueId: string): Query {
  return firestore.collection('invoices').where('issueId', '==', issueId);
}

export function assertNotPaid({ id, status }: Invoice): void {
  if (status === 'paid') {
    throw new AppError('invoice_already_paid', `invoice ${id} is paid`);
  }
}
