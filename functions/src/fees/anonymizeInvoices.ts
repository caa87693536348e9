import { redactName, type Invoice } from '@lamplight/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { findDocument, type Stored } from '../common/documents';

/** The invoice's ID holds the student's, so it moves to a random ID with its orders and refunds. */
function anonymizeInvoice(firestore: Firestore, reference: DocumentReference): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const queryRelated = (collectionName: string) =>
      transaction.get(firestore.collection(collectionName).where('invoiceId', '==', reference.id));
    const invoice = await findDocument<Invoice>(reference, transaction);
    if (invoice === null) {
      return;
    }
    const orders = await queryRelated('paymentOrders');
    const refunds = await queryRelated('refunds');

    const { id: _id, description, studentName, settlement, ...fields } = invoice;
    const isPersonal = invoice.batchName === null && studentName !== null;
    const newReference = reference.parent.doc();
    transaction.create(newReference, {
      ...fields,
      // A reference is free text, and a UPI ID often holds a phone number.
      ...(settlement && { settlement: { ...settlement, reference: '' } }),
      studentId: null,
      studentName: null,
      description: isPersonal ? redactName(description, studentName) : description,
    } satisfies Stored<Invoice>);
    transaction.delete(reference);

    const relinkedFields = { invoiceId: newReference.id, studentId: null };
    orders.forEach(({ ref }) => transaction.update(ref, relinkedFields));
    refunds.forEach(({ ref }) => transaction.update(ref, { ...relinkedFields, studentName: null }));
  });
}

/** Idempotent. Amounts, statuses and receipt numbers stay, and a late webhook still applies. */
export async function anonymizeInvoices(firestore: Firestore, studentId: string): Promise<void> {
  const { docs } = await firestore
    .collection('invoices')
    .where('studentId', '==', studentId)
    .select()
    .get();
  for (const { ref } of docs) {
    await anonymizeInvoice(firestore, ref);
  }
}
