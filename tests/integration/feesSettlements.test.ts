import { createFakePaymentProvider } from '../../dev/fakes/payments/functions';
import { createInvoiceScenario, listRefunds, reportPayment, sendEvent } from '../support/fees';
import { getFirstResult } from '../support/getFirstResult';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { deliverPendingEvents, listFeed } from '../support/messaging';

const backend = setUpBackend({ overrides: { paymentProvider: createFakePaymentProvider() } });
const SETTLEMENT = { method: 'cheque', reference: '004512' } as const;

async function createScenario() {
  const scenario = await createInvoiceScenario(backend);
  const { admin, invoiceId } = scenario;
  return {
    ...scenario,
    settleInvoice: () => backend.invokeAs(admin, 'settleInvoice', { invoiceId, ...SETTLEMENT }),
    undoSettlement: () => backend.invokeAs(admin, 'undoSettlement', { invoiceId }),
    cancelInvoice: () => backend.invokeAs(admin, 'cancelInvoice', { invoiceId }),
  };
}

describe('settleInvoice', () => {
  it('issues a receipt from the sequence of online payments', async () => {
    await reportPayment(backend, 'succeeded', await (await createScenario()).createOrder());
    const { settleInvoice, getInvoice } = await createScenario();

    await settleInvoice();

    expect(await getInvoice()).toMatchObject({
      status: 'settled',
      settlement: SETTLEMENT,
      receiptNumber: 2,
    });
  });

  it('notifies the student', async () => {
    const { settleInvoice, student } = await createScenario();
    await settleInvoice();
    await deliverPendingEvents(backend);
    expect(await listFeed(backend, student, 'payment_succeeded')).toHaveLength(1);
  });

  it.each([
    ['settleInvoice', 'invoice_already_paid'],
    ['cancelInvoice', 'invoice_cancelled'],
  ] as const)('fails after %s with %s', async (actionName, expectedCode) => {
    const scenario = await createScenario();
    await scenario[actionName]();
    await expectErrorCode(scenario.settleInvoice(), expectedCode);
  });
});

describe('a settled invoice', () => {
  it("is among the student's paid invoices", async () => {
    const { settleInvoice, student, invoiceId } = await createScenario();
    await settleInvoice();
    const { invoices } = await backend.signIn(student);
    const subscription = invoices.subscribeToStudentInvoices([student.id], 'paid', 10);
    expect(await getFirstResult(subscription)).toMatchObject([{ id: invoiceId }]);
  });

  it('counts towards the collected total', async () => {
    const { settleInvoice, admin } = await createScenario();
    await settleInvoice();
    const { invoices } = await backend.signIn(admin);
    expect(await invoices.fetchCollectedTotal(0)).toEqual({ count: 1, amountPaise: 450_000 });
  });

  it.each(['createOrder', 'cancelInvoice'])('refuses %s', async actionName => {
    const scenario = await createScenario();
    await scenario.settleInvoice();
    await expectErrorCode(scenario[actionName](), 'invoice_already_paid');
  });

  it('flags a late online payment for refund', async () => {
    const { settleInvoice, createOrder } = await createScenario();
    const order = await createOrder();
    await settleInvoice();

    await reportPayment(backend, 'succeeded', order);

    expect(await listRefunds(backend)).toMatchObject([{ reason: 'already_paid' }]);
  });
});

describe('undoSettlement', () => {
  it('restores the unpaid invoice', async () => {
    const { settleInvoice, undoSettlement, getInvoice } = await createScenario();
    const unpaidInvoice = await getInvoice();
    await settleInvoice();

    await undoSettlement();

    expect(await getInvoice()).toEqual(unpaidInvoice);
  });

  it('withdraws the notification of the payment', async () => {
    const { settleInvoice, undoSettlement, student } = await createScenario();
    await settleInvoice();
    await deliverPendingEvents(backend);

    await undoSettlement();

    expect(await listFeed(backend, student, 'payment_succeeded')).toEqual([]);
  });

  it('refuses an invoice that the webhook marked paid', async () => {
    const { undoSettlement, createOrder } = await createScenario();
    await reportPayment(backend, 'succeeded', await createOrder());
    await expectErrorCode(undoSettlement(), 'invoice_not_settled');
  });

  it('does not let a repeated webhook pay the invoice with a flagged payment', async () => {
    const { settleInvoice, undoSettlement, createOrder, getInvoice } = await createScenario();
    const order = await createOrder();
    await settleInvoice();
    const event = await reportPayment(backend, 'succeeded', order);
    await undoSettlement();

    await sendEvent(backend, event);

    expect((await getInvoice()).status).toBe('unpaid');
  });
});
