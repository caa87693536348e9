import {
  DAY_MS,
  getInvoiceId,
  HOUR_MS,
  MINUTE_MS,
  type Invoice,
  type InvoiceRecipient,
  type PaymentEvent,
} from '@lamplight/domain';
import { format } from 'date-fns/format';
import { listDocuments } from '../../functions/src/common/documents';
import { queryIssue } from '../../functions/src/fees/invoiceDocuments';
import { handlePaymentWebhook } from '../../functions/src/fees/receivePayment';
import { createPaymentEvent, signWebhook } from '../fakes/payments/webhooks';
import { TEST_LOGINS } from '../testLogins';
import { EVENING_BATCH_ID, MORNING_BATCH_ID } from './constants';
import type { SeedContext } from './types';

const TUITION_PAISE = 450_000;
const PAYMENT_PERIOD_DAYS = 10;
const TEST_LOGIN_IDS: (string | null)[] = Object.values(TEST_LOGINS).map(login => login.id);

interface Issue {
  issueId: string;
  recipient: InvoiceRecipient;
  description: string;
  amountPaise: number;
  /** Days from now. Negative for a due date that has passed. */
  dueInDays: number;
}

async function issueInvoices(context: SeedContext, { dueInDays, ...issue }: Issue): Promise<void> {
  const dueAt = context.now + dueInDays * DAY_MS;
  context.clock.setTime(dueAt - PAYMENT_PERIOD_DAYS * DAY_MS);
  await context.invokeAs(TEST_LOGINS.kavita, 'issueInvoices', { ...issue, dueAt });
}

/** Opens the invoice's order, and reports one try on it for each of `outcomes`. */
async function reportPayments(
  context: SeedContext,
  { issueId, studentId }: { issueId: string; studentId: string },
  outcomes: PaymentEvent['outcome'][],
): Promise<void> {
  const checkout = await context.invokeAs({ id: studentId }, 'createPaymentOrder', {
    invoiceId: getInvoiceId(issueId, studentId),
  });
  for (const outcome of outcomes) {
    await handlePaymentWebhook(context, signWebhook(createPaymentEvent(outcome, checkout)));
  }
}

async function seedTuition(context: SeedContext, batchId: string): Promise<void> {
  const { firestore, clock, random, now } = context;
  const months = [
    { name: 'previous', dueInDays: -26, paidFraction: 0.92 },
    { name: 'current', dueInDays: 4, paidFraction: 0.35 },
  ];
  for (const { name, dueInDays, paidFraction } of months) {
    const issueId = `${batchId}-${name}-tuition`;
    await issueInvoices(context, {
      issueId,
      recipient: { type: 'batch', id: batchId },
      description: `${format(now + dueInDays * DAY_MS, 'MMMM')} tuition`,
      amountPaise: TUITION_PAISE,
      dueInDays,
    });
    for (const { studentId } of await listDocuments<Invoice>(queryIssue(firestore, issueId))) {
      // Each test login has one receipt, and one invoice to pay.
      const isPaid = TEST_LOGIN_IDS.includes(studentId)
        ? name === 'previous'
        : random.getFraction() < paidFraction;
      if (isPaid) {
        clock.advance(random.getInteger(30 * MINUTE_MS, 3 * HOUR_MS));
        await reportPayments(context, { issueId, studentId: studentId! }, ['succeeded']);
      }
    }
  }
}

/**
 * Rohan has an overdue and a cancelled invoice. Zoya has a failed payment, has paid one invoice
 * twice, and has paid one at the office.
 */
async function seedExceptions(context: SeedContext): Promise<void> {
  const { rohan, zoya, kavita } = TEST_LOGINS;
  const issues = [
    [rohan.id, 'rohan-books', 'Printed notes, set of 6', 185_050, -3],
    [rohan.id, 'rohan-lab', 'Skills lab workshop', 120_000, 2],
    [zoya.id, 'zoya-mocks', 'Mains mock series', 99_900, 6],
    [zoya.id, 'zoya-uniform', 'Clinical uniform', 140_000, 5],
  ] as const;
  for (const [id, issueId, description, amountPaise, dueInDays] of issues) {
    const recipient = { type: 'student', id } as const;
    await issueInvoices(context, { issueId, recipient, description, amountPaise, dueInDays });
  }

  context.clock.setTime(context.now - 5 * HOUR_MS);
  await context.invokeAs(kavita, 'cancelInvoice', {
    invoiceId: getInvoiceId('rohan-lab', rohan.id),
  });
  const studentId = zoya.id;
  await context.invokeAs(kavita, 'settleInvoice', {
    invoiceId: getInvoiceId('zoya-uniform', studentId),
    method: 'upi',
    reference: '401122873645',
  });
  await reportPayments(context, { issueId: 'zoya-mocks', studentId }, ['succeeded', 'succeeded']);
  const tuitionIssueId = `${MORNING_BATCH_ID}-current-tuition`;
  await reportPayments(context, { issueId: tuitionIssueId, studentId }, ['failed']);
}

export async function seedFees(context: SeedContext): Promise<void> {
  await seedTuition(context, MORNING_BATCH_ID);
  await seedTuition(context, EVENING_BATCH_ID);
  await seedExceptions(context);
}
