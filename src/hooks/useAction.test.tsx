import { rejectNotConfigured } from '@lamplight/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../tests/support/renderWithServices';
import { Button } from '../components';
import { useAction } from './useAction';

async function pressAction(performAction, options = {}) {
  function ActionButton() {
    return <Button label="Send" onPress={useAction(performAction).run} />;
  }
  await renderWithServices(<ActionButton />, options);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

it('runs once for a double tap', async () => {
  const performAction = jest.fn(() => new Promise(() => undefined));
  await pressAction(performAction);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() => expect(performAction).toHaveBeenCalledTimes(1));
});

it('fails without running while offline', async () => {
  const performAction = jest.fn();
  await pressAction(performAction, { isOnline: false });
  await screen.findByText(/No connection/);
  expect(performAction).not.toHaveBeenCalled();
});

it('names the service that has no vendor', async () => {
  await pressAction(() => rejectNotConfigured('sms'));
  expect(await screen.findByText(/hasn't set up SMS sign-in yet/)).toBeOnTheScreen();
});

it('hides the message of an unexpected error', async () => {
  await pressAction(() => Promise.reject(new Error('ECONNRESET')));
  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
