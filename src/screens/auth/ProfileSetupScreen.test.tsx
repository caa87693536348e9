import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { ProfileSetupScreen } from './ProfileSetupScreen';

/** `serverAccount` reaches the app only through `reloadAccount`. */
async function renderSetup(serverFields = {}) {
  let account = { phone: null, email: 'nila@example.com', isEmailVerified: false };
  const serverAccount = { ...account, ...serverFields };
  const auth = {
    getAccount: () => account,
    async reloadAccount() {
      account = { ...serverAccount };
    },
    sendVerificationEmail: jest.fn(async () => undefined),
  };
  const { scope } = await renderWithServices(<ProfileSetupScreen onPendingChange={jest.fn()} />, {
    services: { auth },
  });

  async function returnFromBackground() {
    await act(async () => scope.connectionStore.setState({ isForeground: false }));
    await act(async () => scope.connectionStore.setState({ isForeground: true }));
  }
  return { auth, serverAccount, returnFromBackground };
}

it('stays on verification until the link is opened', async () => {
  await renderSetup();
  await screen.findByText('Check your email');

  fireEvent.press(screen.getByRole('button', { name: "I've opened the link" }));

  expect(await screen.findByText(/isn't verified yet/)).toBeOnTheScreen();
});

it('continues when the user returns with a verified email', async () => {
  const { serverAccount, returnFromBackground } = await renderSetup();
  await screen.findByText('Check your email');

  serverAccount.isEmailVerified = true;
  await returnFromBackground();

  expect(await screen.findByText('About you')).toBeOnTheScreen();
});

it('sends no second email when the user returns without verifying', async () => {
  const { auth, returnFromBackground } = await renderSetup();
  await screen.findByText('Check your email');
  await returnFromBackground();
  expect(auth.sendVerificationEmail).toHaveBeenCalledTimes(1);
});

it('sends no email when the link was opened while the app was closed', async () => {
  const { auth } = await renderSetup({ isEmailVerified: true });
  await screen.findByText('About you');
  expect(auth.sendVerificationEmail).not.toHaveBeenCalled();
});
