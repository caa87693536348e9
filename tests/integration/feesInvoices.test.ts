import { DAY_MS, getInvoiceId, MAX_WARD_COUNT, parseIndiaDateTime } from '@lamplight/domain';
import { createFakePaymentProvider } from '../../dev/fakes/payments/functions';
import {
  buildIssueRequest,
  createInvoiceScenario,
  listInvoices,
  reportPayment,
} from '../support/fees';
import { getFirstResult } from '../support/getFirstResult';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { deliverPendingEvents, listFeed } from '../support/messaging';
import { createLinkedParent } from '../support/parentFactory';

const backend = setUpBackend({ overrides: { paymentProvider: createFakePaymentProvider() } });

async function createBatchScenario(studentCount = 3) {
  const admin = await backend.createUser('admin');
  const batch = await backend.createBatch({ name: 'Morning' });
  const students = await backend.createStudents(batch, studentCount);
  const request = buildIssueRequest(backend, { type: 'batch', id: batch.id });
  const issue = (changes = {}) =>
    backend.invokeAs(admin, 'issueInvoices', { ...request, ...changes });
  async function payAs(student) {
    const invoiceId = getInvoiceId(request.issueId, student.id);
    const order = await backend.invokeAs(student, 'createPaymentOrder', { invoiceId });
    await reportPayment(backend, 'succeeded', order);
  }
  return { admin, students, request, issue, payAs };
}

async function listStatuses() {
  return (await listInvoices(backend)).map(invoice => invoice.status).sort();
}

describe('issueInvoices', () => {
  it('bills one student', async () => {
    const { student, getInvoice } = await createInvoiceScenario(backend);
    expect(await getInvoice()).toMatchObject({
      studentId: student.id,
      studentName: 'Charu Bedi',
      batchName: null,
      amountPaise: 450_000,
      status: 'unpaid',
    });
  });

  it('sets dueAt to the end of the due date in India', async () => {
    const dueAt = parseIndiaDateTime('2099-01-15', '00:10');
    const { getInvoice } = await createInvoiceScenario(backend, { dueAt });
    expect((await getInvoice()).dueAt).toBe(parseIndiaDateTime('2099-01-16', '00:00') - 1);
  });

  it('bills each student of a batch that spans several transactions', async () => {
    const { issue, students } = await createBatchScenario(260);
    expect(await issue()).toEqual({ invoiceCount: 260 });
    const billedIds = (await listInvoices(backend)).map(invoice => invoice.studentId);
    expect(billedIds.sort()).toEqual(students.map(student => student.id).sort());
  });

  it('bills nobody twice when a request is repeated concurrently', async () => {
    const { issue } = await createBatchScenario();
    await Promise.all([issue(), issue()]);
    expect(await listInvoices(backend)).toHaveLength(3);
  });

  it('keeps a paid invoice when the request is repeated', async () => {
    const { issue, students, payAs } = await createBatchScenario();
    await issue();
    await payAs(students[0]);
    await issue();
    expect(await listStatuses()).toEqual(['paid', 'unpaid', 'unpaid']);
  });

  it('rejects a repeated issueId with another amount', async () => {
    const { issue } = await createBatchScenario();
    await issue();
    await expectErrorCode(issue({ amountPaise: 500_000 }), 'invoice_already_issued');
  });

  it('skips a student whose deletion has started', async () => {
    const { issue, students } = await createBatchScenario();
    await backend.firestore.doc(`users/${students[0].id}`).update({ isBlocked: true });
    expect(await issue()).toEqual({ invoiceCount: 2 });
  });

  it('rejects an empty batch', async () => {
    const { issue } = await createBatchScenario(0);
    await expectErrorCode(issue(), 'invoice_no_students');
  });

  it('rejects a recipient who is not a student', async () => {
    const { issue, admin } = await createBatchScenario();
    const recipient = { type: 'student', id: admin.id };
    await expectErrorCode(issue({ recipient }), 'invoice_no_students');
  });

  it('rejects a due date before today', async () => {
    const { issue } = await createBatchScenario();
    const dueAt = backend.getCurrentTime() - DAY_MS;
    await expectErrorCode(issue({ dueAt }), 'invoice_due_date_past');
  });

  it.each([0, -100, 100.5, 100_000_001])('rejects amountPaise %d', async amountPaise => {
    const { issue } = await createBatchScenario();
    await expectErrorCode(issue({ amountPaise }), 'invalid_request');
  });

  it("notifies a student and their parent of the student's own invoice", async () => {
    const { issue, students, request } = await createBatchScenario();
    const { parent } = await createLinkedParent(backend, [students[0]]);
    await issue();
    await deliverPendingEvents(backend);

    const expectedFeed = [
      { refId: getInvoiceId(request.issueId, students[0].id), amountPaise: 450_000 },
    ];
    expect(await listFeed(backend, students[0], 'invoice_issued')).toMatchObject(expectedFeed);
    expect(await listFeed(backend, parent, 'invoice_issued')).toMatchObject(expectedFeed);
  });
});

describe('cancelInvoice', () => {
  it('cancels an open invoice', async () => {
    const { admin, invoiceId, getInvoice } = await createInvoiceScenario(backend);
    await backend.invokeAs(admin, 'cancelInvoice', { invoiceId });
    expect(await getInvoice()).toMatchObject({
      status: 'cancelled',
      cancelledAt: backend.getCurrentTime(),
    });
  });

  it('rejects a paid invoice', async () => {
    const { admin, invoiceId, createOrder } = await createInvoiceScenario(backend);
    await reportPayment(backend, 'succeeded', await createOrder());
    await expectErrorCode(
      backend.invokeAs(admin, 'cancelInvoice', { invoiceId }),
      'invoice_already_paid',
    );
  });
});

describe('cancelIssue', () => {
  it('cancels the open invoices of that issue only', async () => {
    const { admin, issue, students, request, payAs } = await createBatchScenario();
    await issue();
    await payAs(students[0]);
    await createInvoiceScenario(backend);

    const response = await backend.invokeAs(admin, 'cancelIssue', { issueId: request.issueId });

    expect(response).toEqual({ cancelledCount: 2 });
    expect(await listStatuses()).toEqual(['cancelled', 'cancelled', 'paid', 'unpaid']);
  });
});

describe('the invoice service', () => {
  it("totals the admin's dues, overdue invoices and collections", async () => {
    const { admin, issue, students, request, payAs } = await createBatchScenario();
    await issue();
    await payAs(students[0]);
    await createInvoiceScenario(backend, { amountPaise: 150, dueAt: request.dueAt + 5 * DAY_MS });
    const { invoices } = await backend.signIn(admin);

    expect({
      due: await invoices.fetchDueTotal(),
      overdue: await invoices.fetchOverdueTotal(request.dueAt + DAY_MS),
      collected: await invoices.fetchCollectedTotal(backend.getCurrentTime()),
      refunds: await invoices.fetchRefundTotal(),
    }).toEqual({
      due: { count: 3, amountPaise: 900_150 },
      overdue: { count: 2, amountPaise: 900_000 },
      collected: { count: 1, amountPaise: 450_000 },
      refunds: { count: 0, amountPaise: 0 },
    });
  });

  it('lists the dues of a parent with MAX_WARD_COUNT wards', async () => {
    const { issue, students } = await createBatchScenario(MAX_WARD_COUNT + 1);
    await issue();
    const wardIds = students.slice(1).map(student => student.id);
    const { invoices } = await backend.signIn(await backend.createUser('parent', { wardIds }));

    const dueInvoices = await getFirstResult(
      invoices.subscribeToStudentInvoices(wardIds, 'due', 20),
    );

    expect(dueInvoices).toHaveLength(MAX_WARD_COUNT);
  });
});
