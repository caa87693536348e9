import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../tests/support/renderWithServices';
import { Button } from '../components';
import { useSignOut } from './useSignOut';

function SignOutButton() {
  return <Button label="Leave" onPress={useSignOut().run} />;
}

it('warns about unsent items from every source', async () => {
  const { scope } = await renderWithServices(<SignOutButton />);
  scope.unsentCountStore.setState({ outbox: 2, attempts: 1 });

  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));

  expect(await screen.findByText(/3 items haven't been sent/)).toBeOnTheScreen();
});
