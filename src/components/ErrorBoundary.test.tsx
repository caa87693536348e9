import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../tests/support/renderWithServices';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('renders its children again after Reload', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithServices(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
