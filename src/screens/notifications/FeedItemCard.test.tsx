import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { FeedItemCard } from './FeedItemCard';

// The first press opens a screen, which takes the focus from the feed.
const mockOpenItem = jest.fn();
jest.mock('../../hooks/useFeedItems', () => ({ useOpenFeedItem: () => mockOpenItem }));
jest.mock('../../hooks/useMainNavigation', () => ({
  useMainNavigation: () => ({ isFocused: () => mockOpenItem.mock.calls.length === 0 }),
}));

it('opens its screen once on a double tap', async () => {
  const item = { kind: 'material_added', refId: 'digoxin', title: 'Digoxin', createdAt: 0 };
  await renderWithServices(<FeedItemCard item={item} />);

  fireEvent.press(screen.getByRole('button', { name: /Digoxin/ }));
  fireEvent.press(screen.getByRole('button', { name: /Digoxin/ }));

  expect(mockOpenItem).toHaveBeenCalledTimes(1);
});
