import { DAY_MS } from '@lamplight/domain';
import { screen } from '@testing-library/react-native';
import { buildInvoice } from '../../../tests/support/invoiceFactory';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { DueInvoiceRows } from './DueInvoiceRows';

function renderRows(dueInvoices, role = 'student') {
  const subscribeToStudentInvoices = (_studentIds, _filter, maxCount) =>
    createConstantSubscription(dueInvoices.slice(0, maxCount));
  return renderWithServices(<DueInvoiceRows studentId="asha" />, {
    services: { invoices: { subscribeToStudentInvoices } },
    profile: { role },
  });
}

it('says that no fees are due', async () => {
  await renderRows([]);
  expect(screen.getByText('No fees due')).toBeOnTheScreen();
});

it.each(['student', 'parent'])('offers Pay to a %s', async role => {
  await renderRows([buildInvoice()], role);
  expect(screen.getByRole('button', { name: 'Pay: January tuition' })).toBeOnTheScreen();
});

it('does not offer Pay to an admin', async () => {
  await renderRows([buildInvoice()], 'admin');
  expect(screen.getByText('January tuition')).toBeOnTheScreen();
  expect(screen.queryByText('Pay')).toBeNull();
});

it("links an admin to the student's other invoices", async () => {
  await renderRows([buildInvoice()], 'admin');
  expect(screen.getByRole('button', { name: /^See all invoices/ })).toBeOnTheScreen();
});

it('does not offer Pay while a payment is pending', async () => {
  await renderRows([buildInvoice({ status: 'pending' })]);
  expect(screen.getByText('₹4,500 · payment pending')).toBeOnTheScreen();
  expect(screen.queryByText('Pay')).toBeNull();
});

it('says in words that an invoice is overdue', async () => {
  await renderRows([buildInvoice({ dueAt: Date.now() - DAY_MS })]);
  expect(screen.getByText(/overdue since/)).toBeOnTheScreen();
});

it('shows two invoices and a link to the rest', async () => {
  await renderRows(['a', 'b', 'c', 'd'].map(id => buildInvoice({ id })));
  expect(screen.getAllByText('January tuition')).toHaveLength(2);
  expect(screen.getByText('More fees are due')).toBeOnTheScreen();
});
