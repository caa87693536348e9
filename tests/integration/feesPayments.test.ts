import { createFakePaymentProvider } from '../../dev/fakes/payments/functions';
import {
  createPaymentEvent,
  SIGNATURE_HEADER,
  signWebhook,
} from '../../dev/fakes/payments/webhooks';
import { createDirectInvoker } from '../../dev/directInvoker';
import { unconfiguredPaymentProvider } from '../../functions/src/fees/paymentProvider';
import { handlePaymentWebhook } from '../../functions/src/fees/receivePayment';
import {
  createInvoiceScenario,
  listInvoices,
  listRefunds,
  reportPayment,
  sendEvent,
} from '../support/fees';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { deliverPendingEvents, listFeed } from '../support/messaging';
import { createLinkedParent } from '../support/parentFactory';

const backend = setUpBackend({ overrides: { paymentProvider: createFakePaymentProvider() } });

async function createPendingScenario() {
  const scenario = await createInvoiceScenario(backend);
  return {
    ...scenario,
    order: await scenario.createOrder(),
    getStatus: async () => (await scenario.getInvoice()).status,
  };
}

describe('createPaymentOrder', () => {
  it("makes the invoice pending, for the invoice's own amount", async () => {
    const { order, getInvoice } = await createPendingScenario();
    expect(order.amountPaise).toBe(450_000);
    expect(await getInvoice()).toMatchObject({ status: 'pending', orderId: order.orderId });
  });

  it('returns the open order of a pending invoice', async () => {
    const { order, createOrder } = await createPendingScenario();
    expect(await createOrder()).toEqual(order);
  });

  it('gives one order to a student and a parent who pay at the same time', async () => {
    const { student, createOrder } = await createInvoiceScenario(backend);
    const { parent } = await createLinkedParent(backend, [student]);

    const [studentOrder, parentOrder] = await Promise.all([createOrder(), createOrder(parent)]);

    expect(parentOrder).toEqual(studentOrder);
    expect((await backend.firestore.collection('paymentOrders').get()).size).toBe(1);
  });

  it('opens a new order after a failure', async () => {
    const { order, createOrder } = await createPendingScenario();
    await reportPayment(backend, 'failed', order);
    expect((await createOrder()).orderId).not.toBe(order.orderId);
  });

  it('rejects another student', async () => {
    const { createOrder } = await createInvoiceScenario(backend);
    await expectErrorCode(createOrder(await backend.createUser('student')), 'permission_denied');
  });

  it('rejects a parent who has been unlinked', async () => {
    const { student, createOrder } = await createInvoiceScenario(backend);
    const { parent, unlinkWard } = await createLinkedParent(backend, [student]);
    await unlinkWard(student);
    await expectErrorCode(createOrder(parent), 'permission_denied');
  });

  it('rejects a paid invoice', async () => {
    const { order, createOrder } = await createPendingScenario();
    await reportPayment(backend, 'succeeded', order);
    await expectErrorCode(createOrder(), 'invoice_already_paid');
  });

  it('rejects a cancelled invoice', async () => {
    const { admin, invoiceId, createOrder } = await createPendingScenario();
    await backend.invokeAs(admin, 'cancelInvoice', { invoiceId });
    await expectErrorCode(createOrder(), 'invoice_cancelled');
  });

  it('leaves the invoice unpaid when no vendor is configured', async () => {
    const { student, invoiceId, getInvoice } = await createInvoiceScenario(backend);
    const invokeAs = createDirectInvoker({
      ...backend,
      paymentProvider: unconfiguredPaymentProvider,
    });
    await expectErrorCode(invokeAs(student, 'createPaymentOrder', { invoiceId }), 'not_configured');
    expect((await getInvoice()).status).toBe('unpaid');
  });
});

describe('a signed webhook', () => {
  it('marks the invoice paid on a success', async () => {
    const { order, getInvoice } = await createPendingScenario();
    const { paymentId } = await reportPayment(backend, 'succeeded', order);
    expect(await getInvoice()).toMatchObject({
      status: 'paid',
      paidAt: backend.getCurrentTime(),
      paymentId,
    });
  });

  it('marks the invoice failed on a failure', async () => {
    const { order, getStatus } = await createPendingScenario();
    await reportPayment(backend, 'failed', order);
    expect(await getStatus()).toBe('failed');
  });

  it('gives concurrent payments consecutive receipt numbers', async () => {
    const scenarios = [await createPendingScenario(), await createPendingScenario()];
    await Promise.all(scenarios.map(({ order }) => reportPayment(backend, 'succeeded', order)));
    const receiptNumbers = (await listInvoices(backend)).map(invoice => invoice.receiptNumber);
    expect(receiptNumbers.sort()).toEqual([1, 2]);
  });

  it.each(['succeeded', 'failed'] as const)(
    'notifies the student and the parent of a payment that %s',
    async outcome => {
      const { order, student, invoiceId } = await createPendingScenario();
      const { parent } = await createLinkedParent(backend, [student]);
      await reportPayment(backend, outcome, order);
      await deliverPendingEvents(backend);
      for (const user of [student, parent]) {
        const feed = await listFeed(backend, user, `payment_${outcome}`);
        expect(feed).toMatchObject([{ refId: invoiceId }]);
      }
    },
  );

  it('is rejected for an unknown order', async () => {
    const order = { orderId: 'order_unknown', amountPaise: 450_000 };
    await expectErrorCode(reportPayment(backend, 'succeeded', order), 'not_found');
  });
});

describe('a forged webhook', () => {
  it.each([
    ['no signature', () => undefined],
    ['an invented signature', () => 'f'.repeat(64)],
    [
      'the signature of another body',
      order => signWebhook(createPaymentEvent('failed', order)).headers[SIGNATURE_HEADER],
    ],
  ])('with %s leaves the invoice pending', async (_name, getSignature) => {
    const { order, getStatus } = await createPendingScenario();
    const { rawBody } = signWebhook(createPaymentEvent('succeeded', order));
    const headers = { [SIGNATURE_HEADER]: getSignature(order) };

    await expectErrorCode(handlePaymentWebhook(backend, { rawBody, headers }), 'permission_denied');

    expect(await getStatus()).toBe('pending');
  });
});

describe('a replayed webhook', () => {
  it('changes nothing after a success', async () => {
    const { order, getInvoice } = await createPendingScenario();
    const event = await reportPayment(backend, 'succeeded', order);
    const paidInvoice = await getInvoice();
    backend.clock.advance(1000);

    await sendEvent(backend, event);

    expect(await getInvoice()).toEqual(paidInvoice);
    expect(await listRefunds(backend)).toEqual([]);
  });

  it('counts once when its copies arrive concurrently', async () => {
    const { order, getInvoice } = await createPendingScenario();
    const event = createPaymentEvent('succeeded', order);
    await Promise.all([sendEvent(backend, event), sendEvent(backend, event)]);
    expect(await getInvoice()).toMatchObject({ status: 'paid', receiptNumber: 1 });
    expect(await listRefunds(backend)).toEqual([]);
  });

  it("does not fail the retry's order", async () => {
    const { order, createOrder, getStatus } = await createPendingScenario();
    const failure = await reportPayment(backend, 'failed', order);
    await createOrder();
    await sendEvent(backend, failure);
    expect(await getStatus()).toBe('pending');
  });

  it('does not reopen a completed refund', async () => {
    const { admin, order } = await createPendingScenario();
    await reportPayment(backend, 'succeeded', order);
    const duplicate = await reportPayment(backend, 'succeeded', order);
    await backend.invokeAs(admin, 'markRefunded', { paymentId: duplicate.paymentId });

    await sendEvent(backend, duplicate);

    expect(await listRefunds(backend)).toMatchObject([{ isRefunded: true }]);
  });
});

describe('reordered webhooks', () => {
  it('keep the invoice paid when a failure follows the success', async () => {
    const { order, getStatus } = await createPendingScenario();
    await reportPayment(backend, 'succeeded', order);
    await reportPayment(backend, 'failed', order);
    expect(await getStatus()).toBe('paid');
  });

  it('count a success that follows the failure', async () => {
    const { order, getStatus } = await createPendingScenario();
    await reportPayment(backend, 'failed', order);
    await reportPayment(backend, 'succeeded', order);
    expect(await getStatus()).toBe('paid');
  });

  it('count a late success on an earlier order', async () => {
    const { order, createOrder, getInvoice } = await createPendingScenario();
    await reportPayment(backend, 'failed', order);
    await createOrder();
    await reportPayment(backend, 'succeeded', order);
    expect(await getInvoice()).toMatchObject({ status: 'paid', orderId: order.orderId });
  });
});

describe('a payment is flagged for refund', () => {
  it.each([449_999, 450_001])('when amountPaise is %d instead of 450000', async amountPaise => {
    const { order, getStatus } = await createPendingScenario();
    await reportPayment(backend, 'succeeded', { ...order, amountPaise });
    expect(await getStatus()).toBe('pending');
    expect(await listRefunds(backend)).toMatchObject([{ reason: 'wrong_amount', amountPaise }]);
  });

  it('when the invoice is already paid', async () => {
    const { order, getInvoice } = await createPendingScenario();
    const first = await reportPayment(backend, 'succeeded', order);
    const second = await reportPayment(backend, 'succeeded', order);
    expect((await getInvoice()).paymentId).toBe(first.paymentId);
    expect(await listRefunds(backend)).toMatchObject([
      { id: second.paymentId, reason: 'already_paid', isRefunded: false },
    ]);
  });

  it('when the invoice is cancelled', async () => {
    const { admin, invoiceId, order, getStatus } = await createPendingScenario();
    await backend.invokeAs(admin, 'cancelInvoice', { invoiceId });
    await reportPayment(backend, 'succeeded', order);
    expect(await getStatus()).toBe('cancelled');
    expect(await listRefunds(backend)).toMatchObject([{ reason: 'invoice_cancelled' }]);
  });
});

it('rejects markRefunded for a payment that was not flagged', async () => {
  const admin = await backend.createUser('admin');
  const request = { paymentId: 'pay_unknown' };
  await expectErrorCode(backend.invokeAs(admin, 'markRefunded', request), 'not_found');
});
