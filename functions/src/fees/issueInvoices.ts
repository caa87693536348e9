import {
  AppError,
  getInvoiceId,
  splitIntoChunks,
  sumValues,
  type Batch,
  type CallableRequest,
  type Invoice,
  type InvoiceRecipient,
  type NotificationAudience,
  type UserProfile,
} from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { listProfiles } from '../admin/memberships';
import {
  getDocument,
  listDocuments,
  listDocumentsByReference,
  type Stored,
} from '../common/documents';
import type { CallableHandler } from '../common/types';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { isActiveStudent } from '../parents/wards';
import { listBatchEnrolments } from '../tests/queries';
import { getInvoiceReference, INVOICES_PER_TRANSACTION, queryIssue } from './invoiceDocuments';

type InvoiceTerms = Pick<
  Invoice,
  'issueId' | 'batchName' | 'description' | 'amountPaise' | 'issuedAt' | 'dueAt'
>;

interface Recipients {
  studentIds: string[];
  batchName: string | null;
  audience: NotificationAudience;
}

async function resolveRecipients(
  firestore: Firestore,
  { type, id }: InvoiceRecipient,
): Promise<Recipients> {
  if (type === 'student') {
    const studentIds = [id];
    return { studentIds, batchName: null, audience: { type: 'students_and_parents', studentIds } };
  }
  const [batch, enrolments] = await Promise.all([
    getDocument<Batch>(firestore.doc(`batches/${id}`)),
    listBatchEnrolments(firestore, id),
  ]);
  return {
    studentIds: enrolments.map(enrolment => enrolment.studentId),
    batchName: batch.name,
    audience: { type: 'batch_students_and_parents', batchIds: [id] },
  };
}

/** A form that was edited after a lost response must not appear to have changed the invoices. */
async function assertSameTerms(
  firestore: Firestore,
  { issueId, description, amountPaise, dueAt }: CallableRequest<'issueInvoices'>,
): Promise<void> {
  const [stored] = await listDocuments<Invoice>(queryIssue(firestore, issueId).limit(1));
  if (
    stored &&
    (stored.description !== description ||
      stored.amountPaise !== amountPaise ||
      stored.dueAt !== dueAt)
  ) {
    throw new AppError('invoice_already_issued', `issue ${issueId} exists with other terms`);
  }
}

function buildInvoice(terms: InvoiceTerms, student: UserProfile): Stored<Invoice> {
  return {
    ...terms,
    studentId: student.id,
    studentName: student.name,
    status: 'unpaid',
    orderId: null,
    cancelledAt: null,
    paidAt: null,
    paymentId: null,
    receiptNumber: null,
  };
}

/**
 * Returns the number of students who now have the invoice. The profiles are read in the
 * transaction, so that a student whose deletion has started is not written back.
 */
function createMissingInvoices(
  firestore: Firestore,
  terms: InvoiceTerms,
  studentIds: string[],
): Promise<number> {
  const getReference = (studentId: string) =>
    getInvoiceReference(firestore, getInvoiceId(terms.issueId, studentId));

  return firestore.runTransaction(async transaction => {
    const [profiles, storedInvoices] = await Promise.all([
      listProfiles(firestore, transaction, studentIds),
      listDocumentsByReference<Invoice>(transaction, studentIds.map(getReference)),
    ]);
    const invoicedIds = new Set(storedInvoices.map(invoice => invoice.studentId));
    const students = profiles.filter(isActiveStudent);
    for (const student of students.filter(({ id }) => !invoicedIds.has(id))) {
      transaction.create(getReference(student.id), buildInvoice(terms, student));
    }
    return students.length;
  });
}

/** Idempotent for one `issueId`: a repeated request completes one that failed half-way. */
export const issueInvoices: CallableHandler<'issueInvoices'> = async (context, request) => {
  const { firestore, getCurrentTime } = context;
  const { recipient, ...fields } = request;
  const { issueId, description, amountPaise, dueAt } = fields;
  const issuedAt = getCurrentTime();
  if (dueAt < issuedAt) {
    throw new AppError('invoice_due_date_past', `dueAt ${dueAt} is before now (${issuedAt})`);
  }
  await assertSameTerms(firestore, request);

  const { studentIds, batchName, audience } = await resolveRecipients(firestore, recipient);
  const invoiceCount = sumValues(
    await Promise.all(
      splitIntoChunks(studentIds, INVOICES_PER_TRANSACTION).map(chunk =>
        createMissingInvoices(firestore, { ...fields, batchName, issuedAt }, chunk),
      ),
    ),
  );
  if (invoiceCount === 0) {
    throw new AppError('invoice_no_students', `${recipient.type} ${recipient.id} has no student`);
  }

  const writeBatch = firestore.batch();
  enqueueNotification(context, writeBatch, {
    id: `invoice_issued_${issueId}`,
    audience,
    content: {
      kind: 'invoice_issued',
      refId: issueId,
      isRefPerStudent: true,
      title: description,
      amountPaise,
      eventAt: dueAt,
    },
  });
  await writeBatch.commit();
  return { invoiceCount };
};
