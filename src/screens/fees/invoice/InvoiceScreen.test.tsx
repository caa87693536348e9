import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildInvoice } from '../../../../tests/support/invoiceFactory';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../../services/subscription';
import { unconfiguredPaymentGateway } from '../../../services/vendors/paymentGateway';
import { InvoiceScreen } from './InvoiceScreen';

async function renderInvoice({
  invoice = {},
  refunds = [],
  gateway = {},
  services = {},
  ...options
} = {}) {
  let observer;
  const emitInvoice = fields => act(() => observer.onData(buildInvoice(fields)));
  const paymentGateway = {
    createOrder: jest.fn(async () => {
      emitInvoice({ status: 'pending', orderId: 'order_1' });
      return { orderId: 'order_1' };
    }),
    openSheet: async () => 'submitted',
    ...gateway,
  };
  const invoices = {
    subscribeToInvoice: () => newObserver => {
      observer = newObserver;
      return () => undefined;
    },
    subscribeToInvoiceRefunds: () => createConstantSubscription(refunds),
  };
  await renderWithServices(<InvoiceScreen route={{ params: { invoiceId: 'january_asha' } }} />, {
    services: { invoices, paymentGateway, ...services },
    ...options,
  });
  emitInvoice(invoice);
  return { paymentGateway, emitInvoice };
}

function pressPay() {
  fireEvent.press(screen.getByRole('button', { name: 'Pay ₹4,500' }));
}

it('stays pending after the sheet is submitted', async () => {
  await renderInvoice();
  pressPay();
  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
  expect(screen.queryByText('Paid')).toBeNull();
});

it('offers to continue after the sheet is dismissed', async () => {
  await renderInvoice({ gateway: { openSheet: async () => 'dismissed' } });
  pressPay();
  expect(await screen.findByText('A payment was started')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue payment' })).toBeOnTheScreen();
});

it('creates one order for a double tap', async () => {
  const { paymentGateway } = await renderInvoice();
  pressPay();
  pressPay();
  await screen.findByText('Confirming your payment');
  expect(paymentGateway.createOrder).toHaveBeenCalledTimes(1);
});

it('says so when no vendor is configured', async () => {
  await renderInvoice({ gateway: unconfiguredPaymentGateway });
  pressPay();
  expect(await screen.findByText(/hasn't set up online payment/)).toBeOnTheScreen();
});

it('creates no order while offline', async () => {
  const { paymentGateway } = await renderInvoice({ isOnline: false });
  pressPay();
  await waitFor(() => expect(screen.getByText(/^No connection/)).toBeOnTheScreen());
  expect(paymentGateway.createOrder).not.toHaveBeenCalled();
});

it('offers no payment on a cancelled invoice', async () => {
  await renderInvoice({ invoice: { status: 'cancelled', cancelledAt: Date.now() } });
  expect(screen.getByText('Nothing to pay')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /pay/i })).toBeNull();
});

it('offers an admin Record payment and Cancel instead of Pay', async () => {
  await renderInvoice({ profile: { role: 'admin' } });
  expect(screen.getByRole('button', { name: 'Cancel invoice' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record payment' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

it('tells the payer of a refund', async () => {
  const refund = { id: 'pay_2', reason: 'already_paid', amountPaise: 450_000, isRefunded: false };
  await renderInvoice({ refunds: [refund] });
  expect(screen.getByText(/₹4,500 is due to be refunded/)).toBeOnTheScreen();
});

it("sends the admin's method and reference", async () => {
  const callFunction = jest.fn(async () => undefined);
  await renderInvoice({ profile: { role: 'admin' }, services: { callFunction } });
  fireEvent.press(screen.getByRole('button', { name: 'Record payment' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Cheque' }));
  fireEvent.changeText(screen.getByLabelText('Reference (optional)'), ' 004512 ');

  fireEvent.press(screen.getByRole('button', { name: 'Received ₹4,500' }));

  await screen.findByText('Payment recorded.');
  expect(callFunction).toHaveBeenCalledWith('settleInvoice', {
    invoiceId: 'january_asha',
    method: 'cheque',
    reference: '004512',
  });
});
