import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { StoredImage } from './StoredImage';

it('loads again after a reconnect when it failed offline', async () => {
  const { scope } = await renderWithServices(
    <StoredImage url="memory://photo" accessibilityLabel="Photo" isThumbnail />,
    { services: { mediaStore: { getUrl: async url => url } } },
  );
  const image = await screen.findByLabelText('Photo');
  act(() => scope.connectionStore.setState({ isOnline: false }));
  fireEvent(image, 'error');

  act(() => scope.connectionStore.setState({ isOnline: true }));

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});
