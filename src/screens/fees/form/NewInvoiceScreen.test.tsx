import { AppError } from '@lamplight/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../../services/subscription';
import { NewInvoiceScreen } from './NewInvoiceScreen';

/** Every `issueInvoices` request times out. */
async function submitForm(amount) {
  const requests = [];
  async function callFunction(name, request) {
    if (name === 'issueInvoices') {
      requests.push(request);
    }
    throw new AppError('timeout', 'no response');
  }
  const people = {
    subscribeToContactDetails: () => createConstantSubscription({ name: 'Asha Verma' }),
  };
  await renderWithServices(<NewInvoiceScreen route={{ params: { studentId: 'asha' } }} />, {
    services: { callFunction, people },
    profile: { role: 'admin' },
  });
  fireEvent.changeText(screen.getByLabelText('What is it for?'), 'Books');
  fireEvent.changeText(screen.getByLabelText('Amount'), amount);
  pressIssue();
  return requests;
}

function pressIssue() {
  fireEvent.press(screen.getByRole('button', { name: 'Issue invoice' }));
}

it('sends the typed amount as paise', async () => {
  const requests = await submitForm('₹4,500.50');
  await screen.findByText(/taking too long/);
  expect(requests).toMatchObject([
    { recipient: { type: 'student', id: 'asha' }, amountPaise: 450_050 },
  ]);
});

it('sends nothing for an invalid amount, and keeps the text', async () => {
  const requests = await submitForm('45,50');
  await screen.findByText('Enter an amount such as 4500 or 4,500.50.');
  expect(screen.getByDisplayValue('45,50')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it('repeats the issueId after a timeout', async () => {
  const requests = await submitForm('4500');
  await screen.findByRole('button', { name: 'Issue invoice', busy: false });
  await waitFor(() => {
    pressIssue();
    expect(requests.length).toBeGreaterThan(1);
  });
  expect(requests[1].issueId).toBe(requests[0].issueId);
});

it('asks before billing a batch that has not loaded yet', async () => {
  const neverLoad = () => () => () => undefined;
  await renderWithServices(<NewInvoiceScreen route={{ params: { batchId: 'morning' } }} />, {
    services: { batches: { subscribeToBatch: neverLoad, subscribeToAllBatches: neverLoad } },
    profile: { role: 'admin' },
  });
  fireEvent.changeText(screen.getByLabelText('What is it for?'), 'Books');
  fireEvent.changeText(screen.getByLabelText('Amount for each student'), '4500');

  pressIssue();

  expect(await screen.findByText('Issue to the whole batch?')).toBeOnTheScreen();
});
