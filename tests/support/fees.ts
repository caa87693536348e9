import {
  DAY_MS,
  getInvoiceId,
  type CallableInput,
  type Invoice,
  type InvoiceRecipient,
  type PaymentEvent,
  type Refund,
} from '@lamplight/domain';
import { createPaymentEvent, signWebhook } from '../../dev/fakes/payments/webhooks';
import { getDocument, listDocuments } from '../../functions/src/common/documents';
import { handlePaymentWebhook } from '../../functions/src/fees/receivePayment';
import type { Backend } from './backend';
import { createUniqueId } from './testProject';

type IssueRequest = CallableInput<'issueInvoices'>;

export function buildIssueRequest(
  backend: Backend,
  recipient: InvoiceRecipient,
  fields: Partial<IssueRequest> = {},
): IssueRequest {
  return {
    issueId: createUniqueId('issue'),
    recipient,
    description: 'January tuition',
    amountPaise: 450_000,
    dueAt: backend.getCurrentTime() + 7 * DAY_MS,
    ...fields,
  };
}

/** Creates an admin, and a student with an unpaid invoice for ₹4,500. */
export async function createInvoiceScenario(backend: Backend, fields?: Partial<IssueRequest>) {
  const admin = await backend.createUser('admin');
  const student = await backend.createUser('student', { name: 'Charu Bedi' });
  const request = buildIssueRequest(backend, { type: 'student', id: student.id }, fields);
  await backend.invokeAs(admin, 'issueInvoices', request);
  const invoiceId = getInvoiceId(request.issueId, student.id);

  return {
    admin,
    student,
    request,
    invoiceId,
    getInvoice: () => getDocument<Invoice>(backend.firestore.doc(`invoices/${invoiceId}`)),
    createOrder: (payer = student) => backend.invokeAs(payer, 'createPaymentOrder', { invoiceId }),
  };
}

/** Needs the fake PaymentProvider. */
export function sendEvent(backend: Backend, event: PaymentEvent): Promise<void> {
  return handlePaymentWebhook(backend, signWebhook(event));
}

/** Reports a new try on `order`, and returns its event. */
export async function reportPayment(
  backend: Backend,
  outcome: PaymentEvent['outcome'],
  order: Pick<PaymentEvent, 'orderId' | 'amountPaise'>,
): Promise<PaymentEvent> {
  const event = createPaymentEvent(outcome, order);
  await sendEvent(backend, event);
  return event;
}

export function listInvoices({ firestore }: Backend): Promise<Invoice[]> {
  return listDocuments(firestore.collection('invoices'));
}

export function listRefunds({ firestore }: Backend): Promise<Refund[]> {
  return listDocuments(firestore.collection('refunds'));
}
