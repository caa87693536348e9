import { AppError } from '@lamplight/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Users from 'lucide-react-native/icons/users';
import { renderWithServices } from '../../tests/support/renderWithServices';
import { useSubscription } from '../hooks/useSubscription';
import { StateView } from './StateView';
import { Text } from './Text';

async function renderNames(options = {}) {
  const observers = [];
  function NameList() {
    const state = useSubscription(['names'], () => observer => {
      observers.push(observer);
      return () => undefined;
    });
    return (
      <StateView state={state} empty={{ icon: Users, title: 'No names', message: 'Add one.' }}>
        {names => <Text>{names.join()}</Text>}
      </StateView>
    );
  }
  const { scope } = await renderWithServices(<NameList />, options);
  return { observers, scope };
}

it('shows a skeleton before the first result', async () => {
  await renderNames();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows the empty state for an empty result', async () => {
  const { observers } = await renderNames();
  act(() => observers[0].onData([]));
  expect(screen.getByText('No names')).toBeOnTheScreen();
});

it('shows the offline state when there is no result yet', async () => {
  await renderNames({ isOnline: false });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it('keeps its content when the connection drops', async () => {
  const { observers, scope } = await renderNames();
  act(() => observers[0].onData(['Asha']));
  act(() => scope.connectionStore.setState({ isOnline: false }));
  expect(screen.getByText('Asha')).toBeOnTheScreen();
});

it('subscribes again on Retry', async () => {
  const { observers } = await renderNames();
  act(() => observers[0].onError(new AppError('unknown', 'listener failed')));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  act(() => observers[1].onData(['Asha']));

  expect(screen.getByText('Asha')).toBeOnTheScreen();
});
